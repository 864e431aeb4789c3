from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.factories.billing import create_card_payment
from dev.factories.catalog import create_class, create_program, create_space
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_rental_terms
from fieldhouse.billing.models import Invoice
from fieldhouse.registrations.models import Registration
from tests.support.errors import get_error

pytestmark = pytest.mark.usefixtures("subscription")


@pytest.fixture
def book_class(session, branch, head, client):
    async def book_class(**overrides):
        offering = await create_class(session, branch, **overrides)
        return await client.post(
            "/registrations",
            json={"refId": str(offering.id), "participants": [{"personId": str(head.person_id)}]},
            headers={"Idempotency-Key": uuid4().hex},
        )

    return book_class


@pytest.fixture
async def february_booking(session, branch, head):
    offering = await create_class(session, branch, starts_in=timedelta(days=25))
    return await create_registration(session, offering, [head.person])


@pytest.fixture
async def paid_registration(session, branch, head):
    offering = await create_program(session, branch, starts_in=timedelta(days=30))
    return await create_registration(session, offering, [head.person])


@pytest.fixture
def get_state_on(session, bill_on, run_job):
    """Return an async function that runs the jobs on a day and reads a registration's state."""

    async def get_state_on(day, registration):
        await bill_on(day)
        await run_job("cancel_uncovered_bookings")
        return await session.scalar(select(Registration.state).filter_by(id=registration.id))

    return get_state_on


@pytest.fixture
async def overdue_invoice(session, clock, bill_on):
    """Due on February 4, and one day past the grace period."""
    await bill_on("2027-02-01")
    clock.move_to("2027-03-07T06:00:00+00:00")
    return await session.scalar(select(Invoice).options(joinedload(Invoice.branch)))


async def test_unpaid_dues_allow_a_booking_on_the_last_day_of_grace(
    clock, overdue_invoice, book_class
):
    clock.shift(timedelta(minutes=-1))

    assert (await book_class()).status_code == 201


async def test_unpaid_dues_block_a_booking_after_the_grace_period(overdue_invoice, book_class):
    assert get_error(await book_class()) == (409, "dues_overdue")


async def test_branch_can_extend_the_grace_period(branch, overdue_invoice, book_class):
    branch.dues_grace_days = 31

    assert (await book_class()).status_code == 201


async def test_payment_restores_booking_at_once(
    session, gateway, card, overdue_invoice, book_class
):
    await create_card_payment(session, gateway, overdue_invoice, card)

    assert (await book_class()).status_code == 201


async def test_other_overdue_invoice_blocks_nothing(clock, invoice, book_class):
    clock.shift(timedelta(days=90))

    assert (await book_class()).status_code == 201


async def test_unpaid_dues_block_a_rental(session, branch, client, overdue_invoice):
    space = await create_space(session, branch)
    await create_rental_terms(session, space)

    response = await client.get(f"/spaces/{space.id}")

    assert response.json()["requestDisabledReason"].startswith("Membership dues are overdue.")


async def test_other_adult_sees_arrears_without_an_amount(create_client, spouse, overdue_invoice):
    membership = (await create_client(spouse).get("/membership")).json()

    assert (membership["isInArrears"], membership["management"]) == (True, None)


async def test_head_sees_what_to_pay(overdue_invoice, get_membership):
    unpaid_dues = (await get_membership())["management"]["unpaidDues"]

    assert unpaid_dues == {
        "amountCents": 7900,
        "dueDate": "2027-02-04",
        "invoiceIds": [str(overdue_invoice.id)],
    }


async def test_arrears_keep_an_existing_booking(
    session, branch, head, overdue_invoice, get_state_on
):
    booking = await create_registration(session, await create_class(session, branch), [head.person])

    assert await get_state_on("2027-03-07", booking) == "confirmed"


async def test_class_after_the_last_day_cannot_be_booked(apply_change, book_class):
    await apply_change("cancel")

    assert get_error(await book_class(starts_in=timedelta(days=20))) == (409, "membership_ended")


async def test_class_within_a_scheduled_hold_cannot_be_booked(apply_change, book_class):
    await apply_change("hold", startsOn="2027-02-01", monthCount=1)

    assert get_error(await book_class(starts_in=timedelta(days=20))) == (409, "membership_on_hold")


async def test_preview_lists_what_is_cancelled_and_what_stays(
    client, book_class, february_booking, paid_registration
):
    await book_class(title="January class")

    preview = (await client.get("/membership/preview?action=cancel")).json()

    assert [(item["title"], item["willBeCancelled"]) for item in preview["bookings"]] == [
        ("Power Cycle", True),
        ("Winter Basketball", False),
    ]


@pytest.mark.parametrize(
    ("day", "expected_state"), [("2027-01-31", "confirmed"), ("2027-02-01", "cancelled")]
)
async def test_free_booking_is_cancelled_when_the_hold_starts(
    apply_change, february_booking, get_state_on, day, expected_state
):
    await apply_change("hold", startsOn="2027-02-01", monthCount=1)

    assert await get_state_on(day, february_booking) == expected_state


async def test_booking_after_the_hold_stays(session, branch, head, apply_change, get_state_on):
    offering = await create_class(session, branch, starts_in=timedelta(days=50))
    booking = await create_registration(session, offering, [head.person])
    await apply_change("hold", startsOn="2027-02-01", monthCount=1)

    assert await get_state_on("2027-02-01", booking) == "confirmed"


async def test_paid_registration_stays_after_the_membership_ends(
    apply_change, paid_registration, get_state_on
):
    await apply_change("cancel")

    assert await get_state_on("2027-02-01", paid_registration) == "confirmed"


async def test_type_change_cancels_a_class_that_it_excludes(
    apply_change, adult_type, february_booking, get_state_on
):
    adult_type.features = []
    await apply_change("change_type", membershipTypeId=str(adult_type.id))

    assert await get_state_on("2027-02-01", february_booking) == "cancelled"
