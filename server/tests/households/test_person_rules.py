"""Names, duplicates and ages of the people whom a head adds or edits."""

from datetime import date

import pytest

from dev.factories.households import create_child
from fieldhouse.households.models import Relationship

BIRTH_DATE = date(2019, 3, 4)
NORA = {
    "firstName": "Nora",
    "lastName": "O'Brien",
    "dateOfBirth": str(BIRTH_DATE),
    "relationship": "child",
}


async def create_nora(session, household, **overrides):
    defaults = {"first_name": "Nora", "last_name": "O'Brien", "date_of_birth": BIRTH_DATE}
    return await create_child(session, household, **(defaults | overrides))


@pytest.mark.parametrize(
    ("first_name", "last_name"),
    [("Nora", "O’Brien"), ("Nóra", "obrien"), ("Nora", "O Brien"), ("O'Brien", "Nora")],
)
async def test_another_spelling_is_a_duplicate(client, session, household, first_name, last_name):
    await create_nora(session, household)

    body = NORA | {"firstName": first_name, "lastName": last_name}
    response = await client.post("/persons", json=body)

    assert response.json()["code"] == "duplicate_person"


async def test_twins_may_have_mirrored_first_names(client, session, household):
    await create_nora(session, household, first_name="María José")

    response = await client.post("/persons", json=NORA | {"firstName": "José María"})

    assert response.status_code == 201


async def test_stored_duplicate_stays_editable(client, session, household):
    nora = await create_nora(session, household)
    await create_nora(session, household, last_name="O’Brien")

    response = await client.put(f"/persons/{nora.id}", json=NORA | {"gender": "Girl"})

    assert response.json()["gender"] == "Girl"


async def test_person_may_have_one_name(client):
    response = await client.post("/persons", json=NORA | {"lastName": " "})

    assert (response.status_code, response.json()["lastName"]) == (201, "")


async def test_minor_cannot_be_added_as_spouse(client):
    response = await client.post("/persons", json=NORA | {"relationship": "spouse"})

    assert list(response.json()["fieldErrors"]) == ["dateOfBirth"]


async def test_child_cannot_become_a_spouse(client, session, household):
    nora = await create_nora(session, household)

    response = await client.put(f"/persons/{nora.id}", json=NORA | {"relationship": "spouse"})

    assert response.json()["message"] == "A spouse or partner must be an adult."


async def test_stored_minor_spouse_stays_editable(client, session, household):
    nora = await create_nora(session, household, relationship=Relationship.SPOUSE)

    body = NORA | {"relationship": "spouse", "firstName": "Norah"}
    response = await client.put(f"/persons/{nora.id}", json=body)

    assert response.status_code == 200
