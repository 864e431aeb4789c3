import pytest

from dev.factories.health import create_contact, create_immunization
from dev.factories.households import create_child
from dev.factories.uploads import create_upload

# Valid for every route below: each schema ignores the fields of the others.
BODY = {
    "firstName": "Theo",
    "lastName": "Whitfield",
    "dateOfBirth": "2021-03-04",
    "relationship": "child",
    "canBookForDependents": True,
    "name": "June Okafor",
    "phone": "3125550142",
    "isEmergency": True,
    "isPickup": True,
    "vaccine": "MMR",
    "date": "2022-05-09",
}


@pytest.fixture
async def records(session, settings, head, household):
    person = await create_child(session, household)
    upload = await create_upload(session, settings, head)
    return {
        "person": person,
        "contact": await create_contact(session, person),
        "immunization": await create_immunization(session, person, upload=upload),
    }


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/persons/{person.id}"),
        ("PUT", "/persons/{person.id}"),
        ("DELETE", "/persons/{person.id}"),
        ("PUT", "/persons/{person.id}/permissions"),
        ("GET", "/persons/{person.id}/health"),
        ("PATCH", "/persons/{person.id}/health"),
        ("POST", "/persons/{person.id}/contacts"),
        ("POST", "/persons/{person.id}/immunizations"),
        ("PUT", "/contacts/{contact.id}"),
        ("DELETE", "/contacts/{contact.id}"),
        ("PUT", "/immunizations/{immunization.id}"),
        ("DELETE", "/immunizations/{immunization.id}"),
        ("GET", "{immunization.file_url}"),
    ],
)
async def test_another_household_gets_404(records, method, path, other_client):
    response = await other_client.request(method, path.format(**records), json=BODY)

    assert response.status_code == 404
