import pytest

from dev.factories.health import create_health_record


@pytest.fixture
def health_path(ava):
    return f"/persons/{ava.id}/health"


async def test_person_without_a_record_has_an_empty_one(client, ava, health_path):
    response = await client.get(health_path)

    assert response.json() == {
        "personId": str(ava.id),
        "allergies": [],
        "medications": [],
        "conditions": "",
        "version": 0,
        "updatedAt": None,
    }


async def test_update_keeps_the_omitted_parts(client, session, ava, health_path):
    await create_health_record(session, ava, allergies=["Peanuts"])
    medications = [{"name": "Albuterol", "dose": "2 puffs"}]

    await client.patch(health_path, json={"medications": medications})

    record = (await client.get(health_path)).json()
    assert (record["allergies"], record["medications"]) == (["Peanuts"], medications)


async def test_limit_counts_code_points(client, health_path):
    response = await client.patch(health_path, json={"allergies": ["🥜" * 500]})

    assert response.json()["allergies"] == ["🥜" * 500]


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"allergies": ["x" * 501]}, "allergies.0"),
        ({"medications": [{"name": "x" * 501, "dose": ""}]}, "medications.0.name"),
        ({"medications": [{"name": "Albuterol", "dose": "x" * 501}]}, "medications.0.dose"),
        ({"conditions": "x" * 501}, "conditions"),
    ],
)
async def test_501_characters_give_a_field_error(client, health_path, body, field):
    response = await client.patch(health_path, json=body)

    assert response.json()["fieldErrors"] == {field: "Use 500 characters or fewer."}


async def test_refused_update_saves_nothing(client, health_path):
    await client.patch(health_path, json={"allergies": ["x" * 501], "conditions": "Asthma"})

    assert (await client.get(health_path)).json()["updatedAt"] is None


async def test_second_adults_stale_list_does_not_replace_the_first_allergy(client, ava):
    url = f"/persons/{ava.id}/health"
    version = (await client.get(url)).json()["version"]
    await client.patch(url, json={"allergies": ["Peanuts"], "version": version})

    await client.patch(url, json={"allergies": ["Bee stings"], "version": version})

    assert (await client.get(url)).json()["allergies"] == ["Peanuts"]


async def test_update_returns_the_new_version(client, ava):
    url = f"/persons/{ava.id}/health"
    first_response = await client.patch(url, json={"allergies": ["Peanuts"]})

    second_response = await client.patch(url, json={"conditions": "Asthma"})

    assert (first_response.json()["version"], second_response.json()["version"]) == (1, 2)
