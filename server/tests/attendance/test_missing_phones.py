from dev.factories.health import create_contact


async def list_flagged_names(client):
    alerts = (await client.get("/household/safety-alerts")).json()
    return [child["firstName"] for child in alerts["childrenWithoutPhone"]]


async def test_only_an_enrolled_child_is_flagged(client, occurrence, theo):
    assert await list_flagged_names(client) == ["Ava"]


async def test_own_phone_clears_the_flag(client, occurrence):
    await client.put("/me/phone", json={"phone": "312 555 0111"})

    assert await list_flagged_names(client) == []


async def test_contacts_phone_clears_the_flag(session, client, occurrence, ava):
    await create_contact(session, ava)

    assert await list_flagged_names(client) == []


async def test_incomplete_phone_is_refused(client):
    response = await client.put("/me/phone", json={"phone": "555"})

    assert list(response.json()["fieldErrors"]) == ["phone"]
