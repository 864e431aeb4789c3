async def get_toggles(client):
    response = await client.get("/notification-preferences")
    return {
        item["category"]: (item["isAlertEnabled"], item["isMailEnabled"])
        for item in response.json()
    }


async def test_every_toggle_is_on_by_default(client):
    assert await get_toggles(client) == {
        "bookings": (True, True),
        "registrations": (True, True),
        "account": (True, True),
    }


async def test_update_changes_one_toggle_of_one_category(client):
    await client.patch("/notification-preferences/account", json={"isMailEnabled": False})

    assert await get_toggles(client) == {
        "bookings": (True, True),
        "registrations": (True, True),
        "account": (True, False),
    }


async def test_update_keeps_the_stored_value_of_an_omitted_toggle(client):
    await client.patch("/notification-preferences/account", json={"isMailEnabled": False})

    await client.patch("/notification-preferences/account", json={"isAlertEnabled": False})

    assert (await get_toggles(client))["account"] == (False, False)
