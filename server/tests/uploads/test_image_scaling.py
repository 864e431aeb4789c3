from io import BytesIO

import pytest
from PIL import Image

from dev.factories.uploads import create_file_content
from fieldhouse.uploads.images import strip_metadata
from fieldhouse.uploads.models import MediaType
from tests.support.errors import get_error


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (4000, 3000)), ((6000, 4000), (3000, 2000)), ((30000, 2000), (15000, 1000))],
)
async def test_jpeg_is_scaled_by_its_pixel_count(size, expected_size):
    source = BytesIO(create_file_content(size=size, progressive=True))
    destination = BytesIO()

    await strip_metadata(source, destination, MediaType.JPEG)

    assert Image.open(destination).size == expected_size


async def test_progressive_jpeg_without_subsampling_has_a_lower_limit(client):
    content = create_file_content(size=(15001, 2000), progressive=True, subsampling="4:4:4")

    response = await client.post("/uploads", files={"file": content})

    assert get_error(response) == (413, "image_too_large")
    assert response.json()["message"] == (
        "That photo has more than 30 megapixels. Upload a screenshot of it or a smaller copy."
    )
