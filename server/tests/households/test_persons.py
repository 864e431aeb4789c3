import asyncio
from datetime import date

import pytest

from dev.factories.households import create_child, create_membership_type, create_person
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.members import PersonDetails, add_person, create_household
from fieldhouse.households.models import Relationship
from tests.support.errors import get_error

THEO = {
    "firstName": "Theo",
    "lastName": "Whitfield",
    "dateOfBirth": "2021-03-04",
    "relationship": "child",
}


async def list_first_names(client):
    response = await client.get("/household")
    return [person["firstName"] for person in response.json()["persons"]]


async def test_created_person_is_listed_last(client):
    await client.post("/persons", json=THEO)

    assert await list_first_names(client) == ["Dana", "Theo"]


async def test_created_person_gets_a_ten_digit_member_number(client):
    response = await client.post("/persons", json=THEO)

    assert 10**9 <= int(response.json()["memberNumber"]) < 10**10


async def test_color_index_of_a_removed_person_is_not_reused(client, session, household):
    await create_child(session, household, removed_at=get_current_time())

    response = await client.post("/persons", json=THEO)

    assert response.json()["colorIndex"] == 2


async def test_duplicate_create_returns_the_same_person(client):
    first = await client.post("/persons", json=THEO)

    second = await client.post("/persons", json=THEO)

    assert second.json()["id"] == first.json()["id"]


async def test_create_with_the_name_and_birth_date_of_a_member_returns_409(client):
    await client.post("/persons", json=THEO)

    response = await client.post("/persons", json=THEO | {"relationship": "other"})

    assert get_error(response) == (409, "duplicate_person")


async def test_concurrent_creates_respect_the_size_limit(client, household):
    household.membership_type.max_household_size = 2

    responses = await asyncio.gather(
        client.post("/persons", json=THEO),
        client.post("/persons", json=THEO | {"firstName": "Ava"}),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_removed_person_does_not_count_toward_the_size_limit(client, session, household):
    household.membership_type.max_household_size = 2
    await create_child(session, household, removed_at=get_current_time())

    response = await client.post("/persons", json=THEO)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("dateOfBirth", "2027-01-13"), ("relationship", "self"), ("firstName", " ")],
)
async def test_create_person_names_the_invalid_field(client, field, value):
    response = await client.post("/persons", json=THEO | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_updated_date_of_birth_reads_back_unchanged(client, session, household):
    child = await create_child(session, household)

    await client.put(f"/persons/{child.id}", json=THEO)

    person = (await client.get(f"/persons/{child.id}")).json()
    assert (person["dateOfBirth"], person["age"]) == ("2021-03-04", 5)


async def test_update_into_a_duplicate_returns_409(client, session, household):
    child = await create_child(session, household)
    await client.post("/persons", json=THEO)

    response = await client.put(f"/persons/{child.id}", json=THEO)

    assert get_error(response) == (409, "duplicate_person")


async def test_head_cannot_become_a_minor(client, head):
    response = await client.put(f"/persons/{head.person_id}", json=THEO | {"relationship": "self"})

    assert list(response.json()["fieldErrors"]) == ["dateOfBirth"]


async def test_siblings_are_the_other_minors(client, session, household, spouse):
    child = await create_child(session, household)
    await create_child(session, household, first_name="Theo")

    response = await client.get(f"/persons/{child.id}")

    assert [sibling["firstName"] for sibling in response.json()["siblings"]] == ["Theo"]


async def test_another_adult_cannot_create_a_person(create_client, spouse):
    response = await create_client(spouse).post("/persons", json=THEO)

    assert response.status_code == 403


async def test_another_adult_sees_only_themselves(create_client, session, household, spouse):
    await create_child(session, household)

    assert await list_first_names(create_client(spouse)) == ["Marcus"]


async def test_permitted_adult_sees_dependents(client, create_client, session, household, spouse):
    await create_child(session, household)

    await client.put(
        f"/persons/{spouse.person_id}/permissions", json={"canBookForDependents": True}
    )

    assert await list_first_names(create_client(spouse)) == ["Marcus", "Ava"]


async def test_another_adult_cannot_set_their_own_permissions(create_client, spouse):
    response = await create_client(spouse).put(
        f"/persons/{spouse.person_id}/permissions", json={"canBookForDependents": True}
    )

    assert response.status_code == 403


async def test_household_statement_count_does_not_depend_on_its_size(
    client, session, household, record_statements
):
    with record_statements() as statements_for_one:
        await client.get("/household")
    await create_person(session, household)
    await create_child(session, household)

    with record_statements() as statements_for_three:
        await client.get("/household")

    assert len(statements_for_three) == len(statements_for_one)


async def test_first_person_of_a_new_household_becomes_its_head(session, branch):
    membership_type = await create_membership_type(session)
    household = await create_household(
        session, name="Okafor", branch_id=branch.id, membership_type_id=membership_type.id
    )
    details = PersonDetails(
        first_name="June",
        last_name="Okafor",
        date_of_birth=date(1956, 8, 2),
        relationship=Relationship.SELF,
    )

    person = await add_person(session, household_id=household.id, details=details)

    assert household.primary_person_id == person.id
