from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from dev.factories.uploads import create_file_content, create_upload
from fieldhouse.households.models import PersonPhoto


@pytest.fixture
def save_photo(session, settings, client, head, ava):
    async def save_photo(file_format="PNG"):
        content = create_file_content(file_format)
        upload = await create_upload(session, settings, head, content=content)
        return await client.put(
            f"/persons/{ava.id}/photo", json={"fileUrl": f"/uploads/{upload.id}"}
        )

    return save_photo


async def get_photo_uri(client, person):
    return (await client.get(f"/persons/{person.id}")).json()["photoUri"]


async def test_photo_is_stored_as_a_square_thumbnail(client, ava, save_photo):
    await save_photo()

    image = Image.open(BytesIO(b64decode((await get_photo_uri(client, ava)).partition(",")[2])))
    assert (image.format, image.size) == ("JPEG", (240, 240))


async def test_pdf_is_rejected(save_photo):
    assert (await save_photo("PDF")).json()["code"] == "unsupported_file_type"


async def test_photo_can_be_removed(client, ava, save_photo):
    await save_photo()

    await client.delete(f"/persons/{ava.id}/photo")

    assert await get_photo_uri(client, ava) is None


async def test_removing_a_person_deletes_their_photo(session, client, ava, save_photo):
    await save_photo()

    await client.delete(f"/persons/{ava.id}")

    assert await session.get(PersonPhoto, ava.id) is None
