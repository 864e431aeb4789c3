import asyncio

import pytest
from PIL import ExifTags, Image

from dev.factories.uploads import create_file_content, create_upload
from fieldhouse.auth.throttling import Throttle
from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.uploads.storage import get_upload_path
from tests.support.errors import get_error

ROTATED_90_DEGREES = 6
LOCATION = b"400 River Road"


@pytest.fixture
def store_file(session, settings, head):
    async def store_file(content):
        upload = await create_upload(session, settings, head, content=content)
        return get_upload_path(settings, upload)

    return store_file


@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "PDF"])
async def test_supported_bytes_are_accepted_under_any_name(client, file_format):
    file = ("notes.txt", create_file_content(file_format), "text/plain")

    response = await client.post("/uploads", files={"file": file})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "unsupported_file_type", id="empty"),
        pytest.param(b"<html></html>", "unsupported_file_type", id="html"),
        pytest.param(create_file_content("GIF"), "unsupported_file_type", id="gif"),
        pytest.param(create_file_content("JPEG")[:300], "damaged_image", id="truncated jpeg"),
        pytest.param(create_file_content("PNG")[:60], "damaged_image", id="truncated png"),
    ],
)
async def test_other_bytes_named_as_a_photo_return_415(client, content, code):
    response = await client.post("/uploads", files={"file": ("card.jpg", content, "image/jpeg")})

    assert get_error(response) == (415, code)


@pytest.mark.parametrize(("size", "status"), [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413)])
async def test_file_size_limit_is_exact(client, size, status):
    content = create_file_content("PDF").ljust(size)

    response = await client.post("/uploads", files={"file": content})

    assert response.status_code == status


async def test_image_over_the_pixel_limit_returns_413(client, tmp_path):
    path = tmp_path / "large.png"
    Image.new("1", (8000, 7501)).save(path)

    response = await client.post("/uploads", files={"file": path.read_bytes()})

    assert get_error(response) == (413, "image_too_large")


async def test_upload_past_the_rate_limit_returns_429(client, monkeypatch):
    monkeypatch.setattr("fieldhouse.uploads.router.UPLOAD_THROTTLE", Throttle("upload", 1))
    await client.post("/uploads", files={"file": create_file_content()})

    response = await client.post("/uploads", files={"file": create_file_content()})

    assert response.status_code == 429


@pytest.mark.parametrize("file_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    "tiff_hex",
    [
        pytest.param("0000000000000000", id="no header"),
        pytest.param("4d4d002a00", id="truncated header"),
        pytest.param("4d4d002a00000008 0001 0112 0003 00000000 00060000 00000000", id="empty tag"),
    ],
)
async def test_photo_with_damaged_exif_is_accepted(client, file_format, tiff_hex):
    content = create_file_content(file_format, exif=b"Exif\0\0" + bytes.fromhex(tiff_hex))

    response = await client.post("/uploads", files={"file": content})

    assert response.status_code == 201


async def test_simultaneous_uploads_respect_the_rate_limit(client, monkeypatch):
    monkeypatch.setattr("fieldhouse.uploads.router.UPLOAD_THROTTLE", Throttle("upload", 1))
    files = {"file": create_file_content()}

    responses = await asyncio.gather(*(client.post("/uploads", files=files) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]


async def test_upload_url_serves_nothing(client):
    upload = (await client.post("/uploads", files={"file": create_file_content()})).json()

    assert (await client.get(upload["url"])).status_code == 404


@pytest.mark.parametrize("file_format", ["JPEG", "PNG"])
async def test_stored_exif_holds_only_the_orientation(store_file, file_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 52.0, 55.0)}

    path = await store_file(create_file_content(file_format, exif=exif))

    with Image.open(path) as image:
        assert dict(image.getexif()) == {ExifTags.Base.Orientation: ROTATED_90_DEGREES}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_file_content(xmp=LOCATION), id="xmp"),
        pytest.param(create_file_content(comment=LOCATION), id="comment"),
        pytest.param(create_file_content() + LOCATION, id="trailer"),
    ],
)
async def test_location_outside_exif_is_removed(store_file, content):
    path = await store_file(content)

    assert LOCATION not in path.read_bytes()
