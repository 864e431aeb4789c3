import pytest

from dev.factories.admin import create_branch_admin
from dev.factories.branches import create_branch
from dev.factories.health import create_contact
from tests.support.attendance import build_mark, get_pickup, sync_marks
from tests.support.notifications import list_mail_subjects, list_unread_titles

HOUSEHOLD_ALERT = "Urgent: Ava left with someone not on the pickup list"
BRANCH_ALERT = "Urgent: Ava Whitfield left with someone not on the pickup list"


@pytest.fixture
async def revoked_pickup(session, occurrence, ava):
    """An unsent pickup, without the adult's name, by a contact who has no pickup right."""
    contact = await create_contact(session, ava, name="Victor Hale", is_pickup=False)
    return build_mark(occurrence, ava, pickup_adult=contact)


@pytest.mark.usefixtures("revoked_pickup", "june")
async def test_check_before_release_lists_only_authorized_adults(volunteer_client, occurrence, ava):
    response = await volunteer_client.get(
        f"/sessions/{occurrence.id}/pickup-adults", params={"personId": str(ava.id)}
    )

    [pickup_list] = response.json()
    assert [adult["name"] for adult in pickup_list["adults"]] == ["Dana Whitfield", "June Okafor"]


async def test_check_before_release_omits_a_child_who_is_not_on_the_roster(
    volunteer_client, occurrence, ava, theo
):
    response = await volunteer_client.get(
        f"/sessions/{occurrence.id}/pickup-adults", params={"personId": [str(theo.id), str(ava.id)]}
    )

    assert [item["personId"] for item in response.json()] == [str(ava.id)]


async def test_pickup_without_a_right_is_stored_and_flagged(
    volunteer_client, occurrence, revoked_pickup
):
    await sync_marks(volunteer_client, revoked_pickup)

    pickup = await get_pickup(volunteer_client, occurrence)
    assert (pickup["adultName"], pickup["isFlagged"]) == ("Victor Hale", True)


async def test_right_for_a_sibling_does_not_count(session, volunteer_client, occurrence, ava, theo):
    contact = await create_contact(session, theo, is_pickup=True)

    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=contact))

    assert (await get_pickup(volunteer_client, occurrence))["isFlagged"]


async def test_typed_name_of_an_authorized_adult_is_flagged(
    volunteer_client, occurrence, ava, june
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickupAdultName=june.name))

    assert (await get_pickup(volunteer_client, occurrence))["isFlagged"]


async def test_flagged_pickup_alerts_the_household(session, head, volunteer_client, revoked_pickup):
    await sync_marks(volunteer_client, revoked_pickup)

    assert await list_unread_titles(session, head) == [HOUSEHOLD_ALERT]


async def test_alert_is_mailed_although_mail_is_turned_off(
    session, head, client, volunteer_client, revoked_pickup
):
    response = await client.patch(
        "/notification-preferences/registrations", json={"isMailEnabled": False}
    )
    response.raise_for_status()

    await sync_marks(volunteer_client, revoked_pickup)

    assert await list_mail_subjects(session, head.email) == [HOUSEHOLD_ALERT]


async def test_flagged_pickup_alerts_the_staff_of_the_branch(
    session, staff, volunteer_client, revoked_pickup
):
    await sync_marks(volunteer_client, revoked_pickup)

    assert await list_unread_titles(session, staff) == [BRANCH_ALERT]


async def test_flagged_pickup_is_mailed_only_to_the_admins_of_the_branch(
    session, branch, volunteer_client, revoked_pickup
):
    admin = await create_branch_admin(session, branch)
    other_admin = await create_branch_admin(session, await create_branch(session))

    await sync_marks(volunteer_client, revoked_pickup)

    assert await list_mail_subjects(session, admin.email) == [BRANCH_ALERT]
    assert await list_mail_subjects(session, other_admin.email) == []
