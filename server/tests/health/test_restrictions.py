import pytest

from dev.factories.health import create_contact, create_pickup_restriction
from dev.factories.notifications import create_notification
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies


async def post_restriction(client, person, **body):
    return await client.post(f"/persons/{person.id}/pickup-restrictions", json=body)


async def list_names(client, person, field):
    return [item["name"] for item in (await client.get(f"/persons/{person.id}")).json()[field]]


def build_notice(*children):
    return Notice(
        type=NotificationType.CHILD_PICKED_UP,
        audience=Audience(
            household_id=children[0].household_id, person_ids=[child.id for child in children]
        ),
        title="Picked up",
        body=PERSON_NAMES,
        target="family",
    )


@pytest.fixture
def parent_client(create_client, spouse):
    spouse.can_book_for_dependents = True
    return create_client(spouse)


@pytest.mark.parametrize("name", ["June Okafor", "okafor, júne", "June A. Okafor"])
async def test_entry_overrides_a_pickup_right(client, session, ava, name):
    await create_contact(session, ava, is_pickup=True)

    await post_restriction(client, ava, name=name)

    assert await list_names(client, ava, "pickupAdults") == ["Dana Whitfield"]


async def test_entry_overrides_the_heads_right(parent_client, session, ava, head):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    assert await list_names(parent_client, ava, "pickupAdults") == []


async def test_entry_applies_to_the_named_siblings(client, ava, theo):
    await post_restriction(client, ava, name="Victor Castillo", otherPersonIds=[str(theo.id)])

    assert await list_names(client, theo, "pickupRestrictions") == ["Victor Castillo"]


async def test_duplicate_entry_is_stored_once(client, ava):
    await post_restriction(client, ava, name="Victor Castillo")

    await post_restriction(client, ava, name="victor castillo")

    assert await list_names(client, ava, "pickupRestrictions") == ["Victor Castillo"]


async def test_only_the_head_adds_an_entry(parent_client, ava):
    assert (await post_restriction(parent_client, ava, name="Dana Whitfield")).status_code == 403


@pytest.mark.parametrize("name", [None, "Dana Whitfield"], ids=["missing", "own"])
async def test_invalid_name_is_reported_at_its_field(client, ava, name):
    response = await post_restriction(client, ava, name=name)

    assert list(response.json()["fieldErrors"]) == ["name"]


async def test_adult_has_no_list(client, spouse):
    response = await post_restriction(client, spouse.person, name="Victor Castillo")

    assert get_error(response) == (409, "not_a_minor")


@pytest.mark.parametrize(("is_from_desk", "expected_status"), [(False, 204), (True, 403)])
async def test_head_removes_only_the_households_entry(
    client, session, ava, is_from_desk, expected_status
):
    entry = await create_pickup_restriction(session, ava, is_from_desk=is_from_desk)

    response = await client.delete(f"/pickup-restrictions/{entry.id}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("name", ["Whitfield Marcus", "Marcus J. Whitfield"])
async def test_named_adult_sees_only_the_other_children(client, parent_client, ava, theo, name):
    await post_restriction(client, ava, name=name)

    household = (await parent_client.get("/household")).json()

    assert [person["firstName"] for person in household["persons"]] == ["Marcus", "Theo"]


async def test_entry_without_a_person_id_hides_the_child_from_the_named_head(client, session, ava):
    await create_pickup_restriction(session, ava, name="dana whitfield")

    assert (await client.get(f"/persons/{ava.id}")).status_code == 404


async def test_named_head_gets_no_notice_about_the_child(session, head, ava):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    await send_notices(session, [build_notice(ava)])

    assert await list_notification_bodies(session, head) == []


async def test_notice_about_siblings_omits_the_hidden_child(session, head, ava, theo):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    await send_notices(session, [build_notice(ava, theo)])

    assert await list_notification_bodies(session, head) == ["Theo"]


async def test_entry_deletes_the_adults_earlier_notifications_about_the_child(
    client, session, spouse, ava
):
    await create_notification(session, spouse, named_person_ids=[ava.id])

    await post_restriction(client, ava, adultPersonId=str(spouse.person_id))

    assert await list_notification_bodies(session, spouse) == []
