import pytest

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
