"""A record that fails in a sweep is rolled back, and the sweep continues with the others."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.factories.catalog import create_program, create_space
from dev.factories.checkout import create_hold
from dev.factories.households import create_child
from dev.factories.rentals import create_rental_request, create_rental_terms
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing import sweeps
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.models import Payment, Refund
from fieldhouse.checkout import purchase, rental_decisions
from fieldhouse.core.sweep_failures import skip_failed_record
from fieldhouse.registrations import expiry
from fieldhouse.registrations.models import Registration
from tests.support.failures import fail_first_call
from tests.support.rentals import get_local_time


async def list_statuses(session, model):
    return sorted(await session.scalars(select(model.status)))


async def create_charged_invoice(session, gateway, user, card_number):
    invoice = await create_open_invoice(session, user)
    card = await create_card(session, user, number=card_number)
    await create_card_payment(session, gateway, invoice, card)
    return invoice


async def create_pending_refund(session, gateway, user):
    invoice = await create_charged_invoice(session, gateway, user, CardNumber.SUCCESS)
    [refund] = await void_invoice(session, invoice=invoice)
    return refund


async def test_payment_sweep_continues_after_a_database_error(
    session, gateway, head, staff, monkeypatch, run_job
):
    await create_charged_invoice(session, gateway, head, CardNumber.TIMEOUT)
    await create_charged_invoice(session, gateway, staff, CardNumber.TIMEOUT)
    fail_first_call(monkeypatch, purchase, "store_charge_result")

    await run_job("resolve_payments")

    assert await list_statuses(session, Payment) == ["pending", "succeeded"]


async def test_refund_sweep_continues_after_a_database_error(
    session, gateway, head, staff, monkeypatch, run_job
):
    await create_pending_refund(session, gateway, head)
    await create_pending_refund(session, gateway, staff)
    fail_first_call(monkeypatch, sweeps, "record_refund_result")

    await run_job("send_refunds")

    assert await list_statuses(session, Refund) == ["pending", "succeeded"]


async def test_refund_sweep_continues_after_an_invalid_request(
    session, gateway, head, staff, run_job
):
    invalid_refund = await create_pending_refund(session, gateway, head)
    invalid_refund.payment.gateway_charge_id = None
    await create_pending_refund(session, gateway, staff)

    await run_job("send_refunds")

    assert await list_statuses(session, Refund) == ["pending", "succeeded"]


async def test_offering_sweep_continues_after_a_database_error(
    session, clock, branch, head, household, monkeypatch, run_job
):
    child = await create_child(session, household, age=9)
    await create_hold(session, await create_program(session, branch), head, [head.person])
    await create_hold(session, await create_program(session, branch), head, [child])
    clock.shift(timedelta(hours=1))
    fail_first_call(monkeypatch, expiry, "reconcile_offering")

    await run_job("reconcile_offerings")

    assert await list_statuses(session, Registration) == ["draft", "pending_payment"]


async def test_rental_sweep_continues_after_a_database_error(
    session, clock, branch, head, monkeypatch, run_job
):
    terms = await create_rental_terms(session, await create_space(session, branch))
    await create_rental_request(session, terms.space, head, get_local_time(9))
    await create_rental_request(session, terms.space, head, get_local_time(14))
    clock.move_to(get_local_time(14))
    fail_first_call(monkeypatch, rental_decisions, "notify_rental_declined")

    await run_job("decline_rentals")

    assert await list_statuses(session, Registration) == ["declined", "requested"]


def test_skipped_record_is_logged_with_its_id(caplog):
    record_id = uuid4()

    with skip_failed_record(Payment, record_id):
        raise ValueError("invalid payment")

    assert caplog.messages == [f"Sweep skipped Payment {record_id}"]


def test_database_outage_ends_the_sweep():
    with pytest.raises(ConnectionError), skip_failed_record(Payment, uuid4()):
        raise ConnectionError
