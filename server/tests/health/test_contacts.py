import pytest

from dev.factories.health import create_contact, create_pickup_restriction
from dev.factories.households import create_child
from tests.support.errors import get_error

JUNE = {
    "name": "June Okafor",
    "phone": "312 555 0142",
    "relationship": "Grandmother",
    "isEmergency": False,
    "isPickup": True,
}


@pytest.fixture
async def sibling(session, household):
    return await create_child(session, household, first_name="Theo")


async def list_contact_values(client, person, field):
    response = await client.get(f"/persons/{person.id}")
    return [contact[field] for contact in response.json()["contacts"]]


async def test_create_applies_to_a_sibling(client, ava, sibling):
    body = JUNE | {"otherPersonIds": [str(sibling.id)]}

    await client.post(f"/persons/{ava.id}/contacts", json=body)

    assert await list_contact_values(client, sibling, "phone") == ["(312) 555-0142"]


async def test_adding_an_emergency_contact_as_pickup_gives_both_roles(client, session, ava):
    await create_contact(session, ava, is_emergency=True, is_pickup=False)

    await client.post(f"/persons/{ava.id}/contacts", json=JUNE)

    assert await list_contact_values(client, ava, "isEmergency") == [True]
    assert await list_contact_values(client, ava, "isPickup") == [True]


async def test_create_for_a_person_of_another_household_returns_404(client, ava, other_head):
    body = JUNE | {"otherPersonIds": [str(other_head.person_id)]}

    response = await client.post(f"/persons/{ava.id}/contacts", json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(("field", "value"), [("phone", "555-0142"), ("isPickup", False)])
async def test_create_names_the_invalid_field(client, ava, field, value):
    response = await client.post(f"/persons/{ava.id}/contacts", json=JUNE | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_create_past_the_limit_returns_409(client, session, ava, monkeypatch):
    monkeypatch.setattr("fieldhouse.health.contacts.MAX_CONTACTS_PER_PERSON", 1)
    await create_contact(session, ava, name="Marcus Whitfield")

    response = await client.post(f"/persons/{ava.id}/contacts", json=JUNE)

    assert get_error(response) == (409, "too_many_contacts")


async def test_contact_lists_the_siblings_who_share_it(client, session, ava, sibling):
    contact = await create_contact(session, ava)
    await create_contact(session, sibling, contact=contact.contact)

    assert await list_contact_values(client, ava, "otherPersonIds") == [[str(sibling.id)]]


async def test_contact_with_other_roles_is_not_shared(client, session, ava, sibling):
    contact = await create_contact(session, ava, is_pickup=True)
    await create_contact(session, sibling, contact=contact.contact, is_pickup=False)

    assert await list_contact_values(client, ava, "otherPersonIds") == [[]]


async def test_new_phone_applies_to_every_linked_child(client, session, ava, sibling):
    contact = await create_contact(session, ava)
    await create_contact(session, sibling, contact=contact.contact)
    body = JUNE | {"phone": "3125550199"}

    await client.put(f"/contacts/{contact.id}", json=body)

    assert await list_contact_values(client, sibling, "phone") == ["(312) 555-0199"]


async def test_update_into_a_duplicate_returns_409(client, session, ava):
    await create_contact(session, ava)
    contact = await create_contact(session, ava, name="Marcus Whitfield")

    response = await client.put(f"/contacts/{contact.id}", json=JUNE)

    assert get_error(response) == (409, "duplicate_contact")


async def test_delete_removes_the_link_of_a_named_sibling(client, session, ava, sibling):
    contact = await create_contact(session, ava)
    await create_contact(session, sibling, contact=contact.contact)

    await client.delete(f"/contacts/{contact.id}", params={"otherPersonIds": str(sibling.id)})

    assert await list_contact_values(client, sibling, "name") == []


async def test_delete_keeps_the_link_of_an_unnamed_sibling(client, session, ava, sibling):
    contact = await create_contact(session, ava)
    await create_contact(session, sibling, contact=contact.contact)

    await client.delete(f"/contacts/{contact.id}")

    assert await list_contact_values(client, ava, "name") == []
    assert await list_contact_values(client, sibling, "name") == ["June Okafor"]


@pytest.fixture
async def stale_edit(session, ava, sibling):
    """The contact's link for `sibling`, and an edit of both links that is based on version 1."""
    contact = await create_contact(session, ava, is_pickup=True)
    sibling_link = await create_contact(session, sibling, contact=contact.contact, is_pickup=True)
    body = JUNE | {"relationship": "Nana", "otherPersonIds": [str(sibling.id)], "version": 1}
    return sibling_link, {"url": f"/contacts/{contact.id}", "json": body}


async def test_stale_edit_does_not_restore_a_siblings_pickup_right(client, sibling, stale_edit):
    sibling_link, request = stale_edit
    revocation = JUNE | {"isEmergency": True, "isPickup": False}
    await client.put(f"/contacts/{sibling_link.id}", json=revocation)

    response = await client.put(**request)

    assert get_error(response) == (409, "edit_conflict")
    assert await list_contact_values(client, sibling, "isPickup") == [False]


async def test_stale_edit_does_not_recreate_a_siblings_deleted_contact(client, sibling, stale_edit):
    sibling_link, request = stale_edit
    await client.delete(f"/contacts/{sibling_link.id}")

    response = await client.put(**request)

    assert get_error(response) == (409, "edit_conflict")
    assert await list_contact_values(client, sibling, "name") == []


@pytest.fixture
async def shared_link(session, ava, sibling):
    """Ava's link to a contact who may pick up both children."""
    link = await create_contact(session, ava, is_emergency=False, is_pickup=True)
    await create_contact(session, sibling, contact=link.contact, is_emergency=False, is_pickup=True)
    return link


async def test_sibling_left_out_of_an_update_loses_the_contact(client, sibling, shared_link):
    await client.put(f"/contacts/{shared_link.id}", json=JUNE | {"otherPersonIds": []})

    assert await list_contact_values(client, sibling, "name") == []


async def test_rights_are_set_for_each_child(client, ava, sibling, shared_link):
    rights = {"personId": str(sibling.id), "isEmergency": True, "isPickup": False}

    await client.put(f"/contacts/{shared_link.id}", json=JUNE | {"otherRights": [rights]})

    assert await list_contact_values(client, ava, "isPickup") == [True]
    assert await list_contact_values(client, ava, "otherRights") == [[rights]]


async def test_adding_a_siblings_contact_reuses_the_record(client, session, ava, sibling):
    link = await create_contact(session, sibling)

    await client.post(f"/persons/{ava.id}/contacts", json=JUNE)

    assert await list_contact_values(client, ava, "contactId") == [str(link.contact_id)]


async def test_household_adult_follows_their_own_name_and_phone(client, ava, spouse):
    spouse.person.phone = "(312) 555-0187"
    body = JUNE | {"adultPersonId": str(spouse.person_id), "name": None, "phone": None}
    await client.post(f"/persons/{ava.id}/contacts", json=body)

    spouse.person.last_name, spouse.person.phone = "Reed", "(312) 555-0188"

    assert await list_contact_values(client, ava, "name") == ["Marcus Reed"]
    assert await list_contact_values(client, ava, "phone") == ["(312) 555-0188"]


@pytest.mark.parametrize("name", ["Marcus Whitfield", "whitfield, márcus"])
async def test_removed_spouse_is_no_longer_a_pickup(client, ava, spouse, name):
    await client.post(f"/persons/{ava.id}/contacts", json=JUNE | {"name": name})

    await client.delete(f"/persons/{spouse.person_id}")

    assert await list_contact_values(client, ava, "name") == []


async def test_renaming_a_contact_leaves_it_unchanged_for_an_unmanaged_person(
    client, create_client, session, head, ava, spouse
):
    spouse.can_book_for_dependents = True
    link = await create_contact(session, ava)
    await create_contact(session, head.person, contact=link.contact)

    await create_client(spouse).put(f"/contacts/{link.id}", json=JUNE | {"name": "Lee Park"})

    assert await list_contact_values(client, ava, "name") == ["Lee Park"]
    assert await list_contact_values(client, head.person, "name") == ["June Okafor"]


async def test_household_adults_and_siblings_contacts_can_be_chosen(client, session, ava, sibling):
    await create_contact(session, sibling)

    person = (await client.get(f"/persons/{ava.id}")).json()

    assert [adult["name"] for adult in person["knownAdults"]] == ["Dana Whitfield", "June Okafor"]


async def test_caregivers_list_a_restricted_contact_separately(client, session, ava):
    await create_contact(session, ava, name="June Okafor")
    await create_contact(session, ava, name="Victor Castillo")
    await create_pickup_restriction(session, ava, name="Victor Castillo")

    body = (await client.get(f"/persons/{ava.id}/caregivers")).json()

    assert [contact["name"] for contact in body["contacts"]] == ["June Okafor"]
    assert [contact["name"] for contact in body["restrictedContacts"]] == ["Victor Castillo"]
