import asyncio
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dev.fake_payment_gateway import Outage
from fieldhouse.billing.gateway_calls import MISSING_CHARGE_GRACE_PERIOD, look_up_charge
from fieldhouse.billing.models import Payment
from fieldhouse.billing.sweeps import send_pending_refunds
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.checkout.purchase import record_checkout_result, resolve_payments
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from tests.support.checkout import get_checkout, get_registration, post_checkout, put_participants
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies
from tests.support.races import run_interleaved
from tests.support.registrations import post_cancellation


@pytest.fixture
def late_charge(monkeypatch, session_factory, clock, gateway, hold, waitlist_entry):
    """Make the next charge span the hold's expiry and return after an expiry sweep."""
    charge_card = gateway.charge_card

    async def charge_card_after_delay(**arguments):
        clock.shift(timedelta(seconds=2))
        async with session_factory() as session:
            await reconcile_stale_offerings(session)
        return await charge_card(**arguments)

    monkeypatch.setattr(gateway, "charge_card", charge_card_after_delay)
    clock.shift(timedelta(minutes=14, seconds=59))


@pytest.fixture
async def suspended_hold(client, hold, timeout_card):
    """A hold whose charge succeeded at the gateway and is still pending in the database."""
    await post_checkout(client, hold, timeout_card, total_cents=8000, idempotency_key="first")
    return hold


@pytest.fixture
def competing_operations(gateway, program, suspended_hold):
    """Recording the successful charge and cancelling its program, as functions of a session."""

    async def record_success(session):
        payment = await session.scalar(select(Payment).options(selectinload(Payment.allocations)))
        result = await look_up_charge(gateway, payment=payment)
        await record_checkout_result(session, payment=payment, result=result)

    return {"record": record_success, "cancel": partial(cancel_offering, offering_id=program.id)}


@pytest.mark.usefixtures("late_charge")
async def test_charge_that_ends_after_the_expiry_keeps_the_spots_from_the_waitlist(
    client, other_client, hold, waitlist_entry, card
):
    result = (await post_checkout(client, hold, card, total_cents=8000)).json()

    assert result["registration"]["status"] == "confirmed"
    assert (await get_registration(other_client, waitlist_entry))["waitlistPosition"] == 1


@pytest.mark.usefixtures("late_charge")
async def test_decline_after_the_expiry_offers_the_spots_to_the_waitlist(
    client, other_client, hold, waitlist_entry, declined_card
):
    result = (await post_checkout(client, hold, declined_card, total_cents=8000)).json()

    assert result["registration"]["status"] == "draft"
    assert (await get_registration(other_client, waitlist_entry))["canAcceptOffer"]


async def test_charge_holds_no_database_connection(monkeypatch, app, client, gateway, hold, card):
    charge_card, connection_counts = gateway.charge_card, []

    async def count_connections(**arguments):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await charge_card(**arguments)

    monkeypatch.setattr(gateway, "charge_card", count_connections)

    await post_checkout(client, hold, card, total_cents=8000)

    assert connection_counts == [0]


async def test_unknown_outcome_suspends_the_expiry(client, clock, program, suspended_hold):
    clock.shift(timedelta(hours=1))

    assert (await get_checkout(client, suspended_hold))["step"] == "processing"
    assert (await client.get(f"/programs/{program.id}")).json()["spotsLeft"] == 0


async def test_suspended_hold_refuses_a_second_charge(client, suspended_hold, card):
    response = await post_checkout(client, suspended_hold, card, total_cents=8000)

    assert get_error(response) == (409, "payment_pending")


async def test_suspended_hold_refuses_cancellation(client, suspended_hold):
    assert get_error(await post_cancellation(client, suspended_hold)) == (409, "payment_pending")


async def test_suspended_hold_refuses_other_participants(client, suspended_hold, ava):
    response = await put_participants(client, suspended_hold, [ava])

    assert get_error(response) == (409, "payment_pending")


async def test_retry_with_the_same_key_confirms_without_a_second_charge(
    client, gateway, suspended_hold, timeout_card
):
    response = await post_checkout(
        client, suspended_hold, timeout_card, total_cents=8000, idempotency_key="first"
    )

    assert response.json()["registration"]["status"] == "confirmed"
    assert list_charged_amounts(gateway) == [8000]


async def test_sweep_confirms_a_charge_whose_response_was_lost(
    client, session, gateway, suspended_hold
):
    await resolve_payments(session, gateway)

    registration = await get_registration(client, suspended_hold)
    assert (registration["status"], registration["paidCents"]) == ("confirmed", 8000)


async def test_sweep_and_retry_at_once_confirm_once(
    client, session, session_factory, gateway, head, suspended_hold, timeout_card
):
    async with session_factory() as sweep_session:
        await asyncio.gather(
            resolve_payments(sweep_session, gateway),
            post_checkout(
                client, suspended_hold, timeout_card, total_cents=8000, idempotency_key="first"
            ),
        )

    bodies = await list_notification_bodies(session, head, NotificationType.REGISTRATION_CONFIRMED)
    assert len(bodies) == 1


async def test_sweep_restores_the_hold_of_a_charge_that_never_arrived(
    client, session, clock, gateway, hold, card
):
    gateway.set_outage(Outage.UNREACHABLE)
    await post_checkout(client, hold, card, total_cents=8000)
    gateway.set_outage(None)
    clock.shift(MISSING_CHARGE_GRACE_PERIOD)

    await resolve_payments(session, gateway)

    state = await get_checkout(client, hold)
    assert (state["step"], state["holdExpiresAt"]) == ("review", "2027-01-12T15:15:00Z")


async def test_charge_that_succeeds_after_the_branch_cancelled_is_refunded(
    client, session, gateway, program, suspended_hold
):
    await cancel_offering(session, offering_id=program.id)

    await resolve_payments(session, gateway)
    await send_pending_refunds(session, gateway)

    assert (await get_registration(client, suspended_hold))["status"] == "cancelled"
    assert gateway.ledger.calculate_net_cents() == 0


@pytest.mark.parametrize(("first", "second"), [("record", "cancel"), ("cancel", "record")])
async def test_charge_recorded_while_the_branch_cancels_is_refunded(
    client, session, session_factory, gateway, suspended_hold, competing_operations, first, second
):
    await run_interleaved(
        session_factory, competing_operations[first], competing_operations[second]
    )
    await send_pending_refunds(session, gateway)

    assert (await get_registration(client, suspended_hold))["status"] == "cancelled"
    assert gateway.ledger.calculate_net_cents() == 0
