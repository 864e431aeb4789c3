from datetime import date

import pytest

from dev.factories.households import create_child
from dev.factories.memberships import create_membership_price
from fieldhouse.households.models import MembershipStatus
from tests.support.errors import get_error
from tests.support.memberships import list_billed_periods, list_terms
from tests.support.notifications import list_notification_bodies

pytestmark = pytest.mark.usefixtures("subscription")

FEBRUARY = ("2027-02-01", 7900)


async def test_type_change_applies_with_the_next_period(session, apply_change, bill_on, adult_type):
    membership = await apply_change("change_type", membershipTypeId=str(adult_type.id))

    await bill_on("2027-02-01")

    assert membership["typeName"] == "Family"
    assert await list_billed_periods(session) == [("2027-02-01", 4500)]


async def test_type_that_is_too_small_is_refused_at_its_field(request_change, adult_type, ava):
    response = await request_change("change_type", membershipTypeId=str(adult_type.id))

    assert response.json()["fieldErrors"] == {
        "membershipTypeId": "This household has more people than the Adult membership allows."
    }


async def test_household_too_large_for_its_next_type_keeps_the_current_one(
    session, household, apply_change, bill_on, adult_type
):
    await apply_change("change_type", membershipTypeId=str(adult_type.id))
    await create_child(session, household)

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == [FEBRUARY]


async def test_undone_type_change_keeps_the_price(session, apply_change, bill_on, adult_type):
    await apply_change("change_type", membershipTypeId=str(adult_type.id))
    await apply_change("undo_type_change")

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == [FEBRUARY]


@pytest.mark.parametrize(
    ("day", "expected_status"),
    [
        ("2027-01-31", "active"),
        ("2027-02-01", "on_hold"),
        ("2027-03-31", "on_hold"),
        ("2027-04-01", "active"),
    ],
)
async def test_hold_covers_whole_months(client, apply_change, bill_on, day, expected_status):
    await apply_change("hold", startsOn="2027-02-01", monthCount=2)

    await bill_on(day)

    assert (await client.get("/me")).json()["membershipStatus"] == expected_status


async def test_hold_over_a_price_change_resumes_at_the_new_price(
    session, household, apply_change, bill_on
):
    await apply_change("hold", startsOn="2027-03-01", monthCount=2)
    await create_membership_price(
        session, household.membership_type, effective_on=date(2027, 4, 1), amount_cents=8500
    )

    await bill_on("2027-05-01")

    assert await list_billed_periods(session) == [FEBRUARY, ("2027-05-01", 8500)]


@pytest.mark.parametrize(
    ("starts_on", "month_count", "expected_field"),
    [
        ("2027-01-01", 1, "startsOn"),
        ("2027-02-15", 1, "startsOn"),
        (None, 1, "startsOn"),
        ("2027-02-01", 4, "monthCount"),
        ("2027-02-01", None, "monthCount"),
    ],
)
async def test_invalid_hold_is_refused_at_its_field(
    request_change, starts_on, month_count, expected_field
):
    response = await request_change("hold", startsOn=starts_on, monthCount=month_count)

    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_earlier_holds_count_toward_the_limit(apply_change, request_change, bill_on):
    await apply_change("hold", startsOn="2027-02-01", monthCount=2)
    await bill_on("2027-04-01")

    response = await request_change("hold", startsOn="2027-06-01", monthCount=2)

    assert response.json()["message"] == "Choose a number of months from 1 to 1."


async def test_undone_hold_is_billed(session, apply_change, bill_on):
    await apply_change("hold", startsOn="2027-02-01", monthCount=2)
    await apply_change("undo_hold")

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == [FEBRUARY]


async def test_undoing_a_started_hold_resumes_with_the_next_month(session, apply_change, bill_on):
    await apply_change("hold", startsOn="2027-02-01", monthCount=3)
    await bill_on("2027-02-10")
    await apply_change("undo_hold")

    await bill_on("2027-03-01")

    assert await list_billed_periods(session) == [("2027-03-01", 7900)]


async def test_cancellation_keeps_the_paid_period(apply_change):
    membership = await apply_change("cancel")

    assert (membership["status"], membership["endsOn"]) == ("active", "2027-01-31")


async def test_cancelled_membership_expires_unbilled(session, client, apply_change, bill_on):
    await apply_change("cancel")

    await bill_on("2027-04-01")

    assert (await client.get("/me")).json()["membershipStatus"] == "expired"
    assert await list_billed_periods(session) == []


async def test_household_in_arrears_can_cancel(apply_change, bill_on):
    await bill_on("2027-02-01")
    await bill_on("2027-03-20")

    membership = await apply_change("cancel")

    assert (membership["isInArrears"], membership["endsOn"]) == (True, "2027-03-31")


async def test_household_without_dues_ends_with_the_month(session, subscription, apply_change):
    await session.delete(subscription)

    assert (await apply_change("cancel"))["endsOn"] == "2027-01-31"


async def test_undone_cancellation_starts_no_dues(session, subscription, apply_change, bill_on):
    await session.delete(subscription)
    await apply_change("cancel")
    await apply_change("undo_cancellation")

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == []


async def test_undone_cancellation_is_billed(session, apply_change, bill_on):
    await apply_change("cancel")
    await apply_change("undo_cancellation")

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == [FEBRUARY]


async def test_cancellation_cannot_be_undone_after_its_date(clock, apply_change, request_change):
    await apply_change("cancel")
    clock.move_to("2027-02-01T06:00:00+00:00")

    response = await request_change("undo_cancellation")

    assert get_error(response) == (409, "membership_action_unavailable")


async def test_change_during_downtime_bills_the_started_period(session, clock, apply_change):
    clock.move_to("2027-02-02T18:00:00+00:00")

    await apply_change("cancel")

    assert await list_billed_periods(session) == [FEBRUARY]


async def test_renewal_bills_the_rest_of_the_month_without_a_joining_fee(
    session, price, apply_change, bill_on
):
    price.joining_fee_cents = 5000
    await apply_change("cancel")
    await bill_on("2027-03-20")

    membership = await apply_change("renew")

    assert membership["status"] == "active"
    assert await list_billed_periods(session) == [("2027-03-20", 3058)]


async def test_renewal_within_a_billed_period_bills_nothing(session, household, apply_change):
    household.membership_status = MembershipStatus.EXPIRED

    await apply_change("renew")

    assert await list_billed_periods(session) == []


@pytest.mark.parametrize(
    "expectation", [{"expectedChargeCents": 7000}, {"expectedEffectiveOn": "2027-03-01"}]
)
async def test_outdated_preview_is_refused(request_change, expectation):
    response = await request_change("hold", startsOn="2027-02-01", monthCount=1, **expectation)

    assert get_error(response) == (409, "preview_outdated")


async def test_other_adult_cannot_change_the_membership(create_client, spouse):
    response = await create_client(spouse).post("/membership/changes", json={"action": "cancel"})

    assert response.status_code == 403


async def test_other_adult_is_told_of_a_change(session, spouse, apply_change):
    await apply_change("cancel")

    assert await list_notification_bodies(session, spouse) == [
        "Your membership ends on Jan 31, 2027."
    ]


async def test_terms_record_a_cancellation_and_a_renewal(session, run_job, apply_change, bill_on):
    await run_job("record_membership_terms")
    await apply_change("cancel")
    await bill_on("2027-03-20")

    await apply_change("renew")

    assert await list_terms(session) == [
        ("existing", "2027-01-12", "2027-01-31"),
        ("renewal", "2027-03-20", None),
    ]


async def test_terms_record_a_status_that_the_branch_set(session, household, clock, run_job):
    await run_job("record_membership_terms", run_count=2)
    clock.move_to("2027-01-20T18:00:00+00:00")
    household.membership_status = MembershipStatus.EXPIRED

    await run_job("record_membership_terms")

    assert await list_terms(session) == [("existing", "2027-01-12", "2027-01-20")]
