from io import BytesIO

import pytest
from PIL import Image

from dev.factories.catalog import create_program
from dev.factories.uploads import create_upload
from tests.support.errors import get_error
from tests.support.full_disk import create_noise_image, limit_file_size


async def upload_pdf(client, size):
    with limit_file_size():
        return await client.post("/uploads", files={"file": ("a.pdf", b"%PDF-" + bytes(size))})


# Starlette buffers a file over 1 MB in the temporary directory.
@pytest.mark.parametrize("size", [500_000, 2_000_000])
async def test_full_disk_returns_507(client, size):
    assert get_error(await upload_pdf(client, size)) == (507, "storage_full")


async def test_full_disk_leaves_no_partial_file(client, settings):
    expected_paths = set(settings.upload_directory.iterdir())

    await upload_pdf(client, 500_000)

    assert set(settings.upload_directory.iterdir()) == expected_paths


async def test_cover_is_served_when_it_cannot_be_stored(session, settings, client, branch, head):
    upload = await create_upload(session, settings, head, content=create_noise_image((1200, 640)))
    program = await create_program(session, branch, photo_id=upload.id)

    with limit_file_size():
        response = await client.get(f"/programs/{program.id}/photos/{upload.id}")

    assert Image.open(BytesIO(response.content)).size == (1200, 640)
    assert list(settings.upload_directory.glob(f"{upload.id}.cover*")) == []
