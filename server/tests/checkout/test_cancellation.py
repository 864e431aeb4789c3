from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_offering, create_space
from dev.factories.registrations import create_registration
from fieldhouse.auth.actor import Actor
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import PaymentMethod, Refund, RefundStatus
from fieldhouse.catalog.models import Category, Occurrence, OfferingKind
from fieldhouse.catalog.scheduling import build_space_use_condition
from fieldhouse.checkout.purchase import confirm_without_payment
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import delete_participant, get_registration
from tests.support.errors import get_error
from tests.support.registrations import post_cancellation


@pytest.fixture
async def unpaid_registration(session, head, hold):
    await confirm_without_payment(session, hold, actor=Actor.from_user(head))
    return hold


async def test_registration_states_the_refunds_before_cancelling(client, paid_registration):
    registration = await get_registration(client, paid_registration)

    assert (registration["cancelRefundCents"], registration["canWithdraw"]) == (8000, True)
    assert [item["withdrawalRefundCents"] for item in registration["participants"]] == [4000, 4000]


async def test_cancellation_refunds_the_card(client, gateway, paid_registration):
    response = await post_cancellation(client, paid_registration)

    assert (response.json()["status"], response.json()["paidCents"]) == ("cancelled", 0)
    assert gateway.ledger.calculate_net_cents() == 0


async def test_cancellation_after_the_deadline_names_the_branch_phone(
    client, program, paid_registration
):
    program.cancel_deadline = get_current_time() - timedelta(seconds=1)

    response = await post_cancellation(client, paid_registration)

    assert get_error(response) == (409, "cancel_deadline_passed")
    assert response.json()["message"].endswith("Please call Riverside at (312) 555-0100.")


async def test_cancellation_of_an_unpaid_registration_clears_its_balance(
    client, unpaid_registration
):
    assert (await post_cancellation(client, unpaid_registration)).json()["balanceCents"] == 0


async def test_desk_payment_becomes_a_refund_due(client, session, unpaid_registration):
    invoice = await lock_invoice(session, unpaid_registration.invoice_id)
    await record_desk_payment(
        session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=8000
    )

    await post_cancellation(client, unpaid_registration)

    refund = await session.scalar(select(Refund))
    assert (refund.status, refund.amount_cents) == (RefundStatus.DUE, 8000)


async def test_withdrawal_keeps_the_other_participant(client, paid_registration, ava, theo):
    registration = (await delete_participant(client, paid_registration, theo)).json()

    assert (registration["status"], registration["participantIds"]) == ("confirmed", [str(ava.id)])


async def test_withdrawal_refunds_the_price_paid(client, gateway, program, paid_registration, theo):
    program.price_cents = 7000

    await delete_participant(client, paid_registration, theo)

    assert gateway.ledger.calculate_net_cents() == 4000


async def test_duplicate_withdrawal_refunds_once(client, gateway, paid_registration, theo):
    await delete_participant(client, paid_registration, theo)

    response = await delete_participant(client, paid_registration, theo)

    assert response.json()["status"] == "confirmed"
    assert gateway.ledger.calculate_net_cents() == 4000


async def test_withdrawal_from_an_unpaid_registration_lowers_its_balance(
    client, unpaid_registration, theo
):
    response = await delete_participant(client, unpaid_registration, theo)

    assert response.json()["balanceCents"] == 4000


async def test_withdrawal_of_the_last_participant_cancels(client, paid_registration, ava, theo):
    await delete_participant(client, paid_registration, theo)

    response = await delete_participant(client, paid_registration, ava)

    assert response.json()["status"] == "cancelled"


async def test_withdrawal_offers_the_spot_to_the_waitlist(
    client, other_client, paid_registration, waitlist_entry, theo
):
    await delete_participant(client, paid_registration, theo)

    assert (await get_registration(other_client, waitlist_entry))["canAcceptOffer"]


async def test_withdrawal_is_refused_after_the_deadline(client, program, paid_registration, theo):
    program.cancel_deadline = get_current_time() - timedelta(seconds=1)

    response = await delete_participant(client, paid_registration, theo)

    assert get_error(response) == (409, "cancel_deadline_passed")


async def test_cancelled_rental_frees_its_space(client, session, branch, head):
    space = await create_space(session, branch)
    rental = await create_offering(
        session,
        branch,
        kind=OfferingKind.RENTAL,
        title="Party",
        category=Category.COMMUNITY,
        space=space,
    )
    request = await create_registration(
        session, rental, [head.person], status=RegistrationStatus.REQUESTED
    )

    await post_cancellation(client, request)

    is_in_slot = build_space_use_condition(space.id, rental.starts_at, rental.ends_at)
    assert await session.scalar(select(Occurrence.id).where(is_in_slot)) is None
