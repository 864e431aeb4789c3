from tests.support.errors import get_error


async def test_unknown_path_returns_the_error_body(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_validation_error_names_the_field_without_echoing_input(client):
    response = await client.patch("/me", json={"homeBranchId": "4242424242424242"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_input",
        "message": "This isn't a valid value.",
        "fieldErrors": {"homeBranchId": "This isn't a valid value."},
    }


async def test_error_message_follows_accept_language(create_client):
    response = await create_client().get("/me", headers={"Accept-Language": "es-MX"})

    assert response.json()["message"] == "Vuelve a iniciar sesión."
