async def test_api_response_is_not_cacheable(client):
    response = await client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
