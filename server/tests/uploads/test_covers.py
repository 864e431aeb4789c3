from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.factories.uploads import create_file_content, create_upload
from fieldhouse.uploads.cleanup import delete_unattached_uploads
from fieldhouse.uploads.covers import serve_cover
from fieldhouse.uploads.storage import get_upload_path

ROTATED_90_DEGREES = 6


@pytest.fixture
def load_cover(session, settings, head):
    async def load_cover(image, file_format, **save_options):
        file = BytesIO()
        image.save(file, file_format, **save_options)
        upload = await create_upload(session, settings, head, content=file.getvalue())
        response = await serve_cover(settings, upload)
        with Image.open(response.path) as cover:
            return cover.copy()

    return load_cover


@pytest.mark.parametrize(
    ("mode", "file_format", "size"),
    [
        ("RGB", "JPEG", (4000, 3000)),
        ("CMYK", "JPEG", (300, 400)),
        ("L", "JPEG", (9000, 10)),
        ("P", "PNG", (1, 1)),
        ("LA", "PNG", (300, 200)),
    ],
)
async def test_cover_has_a_fixed_size(load_cover, mode, file_format, size):
    cover = await load_cover(Image.new(mode, size), file_format)

    assert cover.size == (1200, 640)


@pytest.mark.parametrize("file_format", ["JPEG", "PNG"])
async def test_cover_is_upright(load_cover, file_format):
    image = Image.new("RGB", (640, 1200), "white")
    image.paste("black", (0, 0, 320, 1200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    cover = await load_cover(image, file_format, exif=exif)

    assert [cover.getpixel((10, y)) for y in (10, 630)] == [(0, 0, 0), (255, 255, 255)]


async def test_transparency_becomes_white(load_cover):
    cover = await load_cover(Image.new("RGBA", (40, 30)), "PNG")

    assert cover.getpixel((0, 0)) == (255, 255, 255)


async def test_second_request_does_not_read_the_original(session, settings, head):
    upload = await create_upload(session, settings, head, content=create_file_content())
    first_response = await serve_cover(settings, upload)
    get_upload_path(settings, upload).unlink()

    assert (await serve_cover(settings, upload)).path == first_response.path


async def test_cover_is_deleted_with_its_upload(session, settings, clock, head):
    upload = await create_upload(session, settings, head)
    await serve_cover(settings, upload)
    clock.shift(timedelta(days=2))

    await delete_unattached_uploads(session, settings)

    assert list(settings.upload_directory.glob(f"{upload.id}*")) == []
