import pytest
from httpx import ASGITransport, AsyncClient
from starlette.responses import StreamingResponse

from fieldhouse.core.middleware.compression import CompressionMiddleware

GZIP = {"Accept-Encoding": "gzip"}


@pytest.mark.parametrize(
    ("path", "expected_encoding"),
    [("/openapi.json", "gzip"), ("/healthz", None), ("/auth/forgot-password", None)],
)
async def test_only_a_large_response_that_is_not_a_page_is_compressed(
    client, path, expected_encoding
):
    response = await client.get(path, headers=GZIP)

    assert response.headers.get("Content-Encoding") == expected_encoding


async def test_streamed_response_decompresses_to_its_chunks():
    chunks = [b"first," * 1000, b"second," * 1000]
    app = CompressionMiddleware(StreamingResponse(iter(chunks), media_type="text/csv"))

    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        response = await client.get("/", headers=GZIP)

    assert (response.headers["Content-Encoding"], response.content) == ("gzip", b"".join(chunks))


async def test_client_without_gzip_gets_the_plain_body(client):
    response = await client.get("/openapi.json", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
