from datetime import timedelta

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_class, create_staff_assignment
from dev.factories.households import create_child
from dev.factories.memberships import create_subscription
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from tests.support.registrations import create_waitlist_entry


@pytest.fixture
async def offering(session, branch, staff):
    """A class that starts now, with `staff` assigned."""
    offering = await create_class(session, branch, starts_in=timedelta())
    await create_staff_assignment(session, offering.occurrences[0], staff)
    return offering


@pytest.fixture
def search(staff, staff_client, offering):
    staff.person.last_name = "Ortiz"

    async def search(term):
        path = f"/sessions/{offering.occurrences[0].id}/candidates"
        return (await staff_client.get(path, params={"search": term})).json()

    return search


@pytest.fixture
def get_reason(search, head):
    async def get_reason():
        [candidate] = await search(head.person.member_number)
        return candidate["ineligibleReason"]

    return get_reason


@pytest.mark.usefixtures("ava", "theo")
@pytest.mark.parametrize(
    ("term", "expected_names"),
    [
        ("whitfield", ["Ava", "Dana", "Theo"]),
        ("WHÍT, av", ["Ava"]),
        ("whit va", []),
        ("+1 312 555 0142", ["Dana"]),
        ("%_%", []),
        ("(,)", []),
    ],
)
async def test_search_matches_every_word_or_a_phone_number(head, search, term, expected_names):
    head.person.phone = "(312) 555-0142"

    assert [item["firstName"] for item in await search(term)] == expected_names


async def test_search_returns_the_first_ten_current_members_by_name(session, head, search):
    household = head.person.household
    await create_child(session, household, first_name="Kid", removed_at=get_current_time())
    for letter in "KJIHGFEDCBA":
        await create_child(session, household, first_name=f"Kid {letter}")

    names = [item["firstName"] for item in await search("kid")]

    assert names == [f"Kid {letter}" for letter in "ABCDEFGHIJ"]


async def test_waitlisted_member_can_join(session, offering, head, get_reason):
    await create_waitlist_entry(session, offering, [head.person])

    assert await get_reason() is None


async def test_overlapping_booking_is_named(session, branch, head, get_reason):
    yoga = await create_class(session, branch, title="Yoga", starts_in=timedelta(minutes=59))
    await create_registration(session, yoga, [head.person])

    assert (await get_reason()).startswith("This overlaps with Yoga")


async def test_overlapping_booking_at_another_branch_is_not_named(session, head, get_reason):
    yoga = await create_class(session, await create_branch(session), starts_in=timedelta())
    await create_registration(session, yoga, [head.person])

    assert await get_reason() == "This overlaps with a booking at another branch."


async def test_inactive_membership_is_a_reason(head, get_reason):
    head.person.household.membership_status = MembershipStatus.EXPIRED

    assert (await get_reason()).startswith("Your membership isn't active.")


async def test_membership_that_ends_before_the_class_is_a_reason(session, head, get_reason):
    yesterday = get_current_time().date() - timedelta(days=1)
    household = head.person.household
    subscription = await create_subscription(session, household, next_period_on=yesterday)
    subscription.is_cancelled = True

    assert await get_reason() == "Your membership ends before that day."


async def test_search_with_a_booked_member_uses_a_fixed_number_of_statements(
    session, offering, head, ava, search, record_statements
):
    for person in (head.person, ava):
        await create_registration(session, offering, [person])

    with record_statements() as statements:
        await search("whitfield")

    assert len(statements) == 5
