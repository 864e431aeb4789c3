import pytest

from fieldhouse.core.middleware.body_limit import MAX_BODY_BYTES, MAX_FILE_BODY_BYTES
from tests.support.errors import get_error


async def stream_content(content):
    yield content


@pytest.mark.parametrize(
    ("path", "size", "code"),
    [
        ("/persons", MAX_BODY_BYTES + 1, "request_too_large"),
        ("/uploads", MAX_FILE_BODY_BYTES + 1, "file_too_large"),
        ("/admin/import", MAX_FILE_BODY_BYTES + 1, "file_too_large"),
    ],
)
async def test_body_over_the_limit_returns_413(client, path, size, code):
    response = await client.post(path, content=bytes(size))

    assert get_error(response) == (413, code)


async def test_body_declared_over_the_limit_is_not_read(client):
    stream = stream_content(b"unread")

    await client.post(
        "/uploads", content=stream, headers={"Content-Length": str(MAX_FILE_BODY_BYTES + 1)}
    )

    assert await anext(stream) == b"unread"


async def test_chunked_body_over_the_limit_returns_413(client):
    response = await client.post("/persons", content=stream_content(bytes(MAX_BODY_BYTES + 1)))

    assert get_error(response) == (413, "request_too_large")


async def test_browser_gets_a_page_for_a_file_over_the_limit(client):
    response = await client.post(
        "/admin/member-import/new",
        content=bytes(MAX_FILE_BODY_BYTES + 1),
        headers={"Accept": "text/html"},
    )

    assert response.headers["content-type"].startswith("text/html")
    assert "Choose one up to 10 MB." in response.text
