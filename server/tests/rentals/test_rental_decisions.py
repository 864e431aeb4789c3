from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card
from dev.factories.rentals import create_rental_request
from dev.fake_payment_gateway import CardNumber, Outage
from fieldhouse.checkout.purchase import resolve_payments
from fieldhouse.checkout.rental_decisions import (
    ApprovalOutcome,
    approve_rental,
    decline_rental,
    decline_unanswered_rentals,
)
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration
from fieldhouse.rentals.models import PaymentOption, Rental
from fieldhouse.rentals.queries import IS_APPROVAL_UNPAID
from tests.support.checkout import get_registration
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import get_stored_status, post_cancellation
from tests.support.rentals import get_local_time, list_slot_hours


@pytest.fixture
async def registration_with_declined_card(session, court, head):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    return await create_rental_request(session, court, head, get_local_time(9), card=card)


@pytest.mark.parametrize(
    ("payment_option", "expected"), [(PaymentOption.DEPOSIT, 1750), (PaymentOption.FULL, 7000)]
)
async def test_approval_charges_the_chosen_amount(
    session, gateway, court, head, card, payment_option, expected
):
    registration = await create_rental_request(
        session, court, head, get_local_time(14), card=card, payment_option=payment_option
    )

    outcome = await approve_rental(session, gateway, registration_id=registration.id)

    assert (outcome, list_charged_amounts(gateway)) == (ApprovalOutcome.CHARGED, [expected])


async def test_remainder_is_due_on_the_rental_date(client, session, gateway, registration):
    await approve_rental(session, gateway, registration_id=registration.id)

    invoice = (await client.get(f"/invoices/{registration.invoice_id}")).json()

    assert (invoice["balanceCents"], invoice["dueDate"]) == (5250, "2027-01-16")


async def test_approval_notifies_the_member(session, gateway, head, registration):
    await approve_rental(session, gateway, registration_id=registration.id)

    assert await list_notification_bodies(session, head, NotificationType.RENTAL_APPROVED) == [
        "Court 2 is yours (Sat, Jan 16 at 2:00 PM). We're charging $17.50 to your card."
    ]


async def test_failed_charge_leaves_the_rental_approved_with_an_open_invoice(
    client, session, gateway, registration_with_declined_card
):
    await approve_rental(session, gateway, registration_id=registration_with_declined_card.id)

    body = await get_registration(client, registration_with_declined_card)

    assert (body["status"], body["balanceCents"]) == ("approved", 7000)


async def test_failed_charge_notifies_the_member(
    session, gateway, head, registration_with_declined_card
):
    await approve_rental(session, gateway, registration_id=registration_with_declined_card.id)

    [body] = await list_notification_bodies(session, head, NotificationType.PAYMENT_FAILED)

    assert body.startswith("$17.50 was not charged")


async def test_failed_charge_is_listed_for_the_branch(
    session, gateway, registration, registration_with_declined_card
):
    await approve_rental(session, gateway, registration_id=registration.id)
    await approve_rental(session, gateway, registration_id=registration_with_declined_card.id)

    unpaid_ids = await session.scalars(
        select(Registration.id).join(Rental).join(Registration.invoice).where(IS_APPROVAL_UNPAID)
    )

    assert unpaid_ids.all() == [registration_with_declined_card.id]


async def test_removed_card_is_not_charged(client, session, gateway, card, registration):
    await client.delete(f"/cards/{card.id}")

    outcome = await approve_rental(session, gateway, registration_id=registration.id)

    assert (outcome, list_charged_amounts(gateway)) == (ApprovalOutcome.CARD_UNAVAILABLE, [])


async def test_charge_with_a_lost_response_is_recorded_by_the_sweep(
    client, session, gateway, registration
):
    gateway.set_outage(Outage.RESPONSE_LOST)
    outcome = await approve_rental(session, gateway, registration_id=registration.id)
    gateway.set_outage(None)

    await resolve_payments(session, gateway)

    assert outcome is ApprovalOutcome.CHARGE_PENDING
    assert (await get_registration(client, registration))["paidCents"] == 1750


async def test_approval_without_a_gateway_asks_for_payment_at_the_desk(session, head, registration):
    await approve_rental(session, None, registration_id=registration.id)

    [body] = await list_notification_bodies(session, head, NotificationType.RENTAL_APPROVED)

    assert body.endswith("Please pay $17.50 at the front desk.")


async def test_free_rental_is_approved_with_nothing_due(session, gateway, terms, court, head):
    terms.hourly_cents = 0
    registration = await create_rental_request(session, court, head, get_local_time(14))

    outcome = await approve_rental(session, gateway, registration_id=registration.id)

    assert outcome is ApprovalOutcome.NOTHING_DUE


async def test_withdrawn_request_cannot_be_approved(client, session, gateway, registration):
    await post_cancellation(client, registration)

    with pytest.raises(ConflictError, match="request_closed"):
        await approve_rental(session, gateway, registration_id=registration.id)


async def test_request_cannot_be_approved_at_its_start_time(session, gateway, clock, registration):
    clock.move_to(registration.offering.starts_at)

    with pytest.raises(ConflictError, match="request_expired"):
        await approve_rental(session, gateway, registration_id=registration.id)


async def test_decline_shows_its_reason(client, session, registration):
    await decline_rental(session, registration_id=registration.id, reason="League playoffs.")

    body = await get_registration(client, registration)

    assert (body["status"], body["rental"]["declineReason"]) == ("declined", "League playoffs.")


async def test_decline_notifies_the_member(session, head, registration):
    await decline_rental(session, registration_id=registration.id, reason="League playoffs.")

    [body] = await list_notification_bodies(session, head, NotificationType.RENTAL_DECLINED)

    assert body.endswith("You haven't been charged. League playoffs.")


async def test_decline_frees_the_slots(client, session, court, registration):
    await decline_rental(session, registration_id=registration.id, reason="League playoffs.")

    assert await list_slot_hours(client, court, is_free=False) == []


async def test_decline_requires_a_reason(session, registration):
    with pytest.raises(InvalidInputError):
        await decline_rental(session, registration_id=registration.id, reason=" ")


async def test_approved_rental_cannot_be_declined(session, gateway, registration):
    await approve_rental(session, gateway, registration_id=registration.id)

    with pytest.raises(ConflictError, match="request_closed"):
        await decline_rental(session, registration_id=registration.id, reason="League playoffs.")


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, "requested"), (0, "declined")])
async def test_sweep_declines_a_request_at_its_start_time(
    session, clock, registration, offset_seconds, expected
):
    clock.move_to(registration.offering.starts_at + timedelta(seconds=offset_seconds))

    await decline_unanswered_rentals(session)

    assert await get_stored_status(session, registration) == expected


async def test_sweep_keeps_an_approved_rental(session, gateway, clock, registration):
    await approve_rental(session, gateway, registration_id=registration.id)
    clock.move_to(registration.offering.starts_at)

    await decline_unanswered_rentals(session)

    assert await get_stored_status(session, registration) == "approved"


async def test_approval_charge_is_merchant_initiated(session, gateway, registration):
    await approve_rental(session, gateway, registration_id=registration.id)

    [charge] = gateway.ledger.list_charges()
    assert gateway.ledger.find_charge_request(charge.reference).is_merchant_initiated
