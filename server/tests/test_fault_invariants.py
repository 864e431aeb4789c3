"""The check that follows each fault scenario reports a broken invariant."""

import json
from functools import partial
from types import SimpleNamespace
from uuid import uuid4

import pytest

from benchmarks.faults.invariants import list_violations
from benchmarks.faults.spike import RetryingClient
from benchmarks.faults.system import System
from benchmarks.load import Response
from dev.factories.billing import create_card_payment
from dev.factories.catalog import create_class, create_program
from dev.factories.registrations import create_registration
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.states import RegistrationState


def build_response(status, body):
    return Response(status, {}, json.dumps(body).encode(), duration_seconds=0)


@pytest.fixture
async def registration(session, branch, ava, invoice):
    program = await create_program(session, branch, price_cents=invoice.total_cents)
    return await create_registration(session, program, [ava])


@pytest.fixture
async def spike_client(session, gateway, registration, invoice, card):
    """A client whose checkout of `registration` was acknowledged."""
    payment = await create_card_payment(session, gateway, invoice, card)
    body = {
        "payment": {"id": str(payment.id), "status": "succeeded"},
        "checkout": {"items": [{"registrationId": str(registration.id)}]},
    }
    response = build_response(200, body)
    path = f"/registrations/{registration.id}/checkout"
    return RetryingClient(session=None, acknowledgements=[(path, response)])


@pytest.fixture
def system(database_url, gateway, head):
    """The parts of System that the check reads, with one receipt delivered to `head`."""
    system = SimpleNamespace(
        deployment=SimpleNamespace(database_url=database_url),
        gateway=gateway,
        smtp_server=SimpleNamespace(
            recipients=[head.email], messages=[{"Subject": "Payment received"}]
        ),
    )
    system.fetch_rows = partial(System.fetch_rows, system)
    return system


@pytest.fixture
def report_violations(session, system, spike_client):
    async def report_violations():
        await session.commit()
        return "\n".join(list_violations(system, spike_client))

    return report_violations


async def test_paid_registration_has_no_violation(report_violations):
    assert await report_violations() == ""


async def test_oversold_class_is_reported(session, branch, report_violations):
    await create_registration(session, await create_class(session, branch, capacity=0))

    assert "has 1 spots taken of 0" in await report_violations()


async def test_lost_registration_is_reported(spike_client, report_violations):
    lost_id = str(uuid4())
    response = build_response(201, [{"id": lost_id, "status": "waitlisted"}])
    spike_client.acknowledgements.append(("/registrations", response))

    assert f"record {lost_id} is missing" in await report_violations()


async def test_lost_order_item_is_reported(registration, spike_client, report_violations):
    lost_id = str(uuid4())
    body = {"registrations": [{"id": str(registration.id)}, {"id": lost_id}]}
    spike_client.acknowledgements.append(("/orders", build_response(201, body)))

    assert f"record {lost_id} is missing" in await report_violations()


async def test_unrequested_cancellation_is_reported(registration, report_violations):
    set_state(registration, RegistrationState.CANCELLED)

    assert f"record {registration.id} is missing" in await report_violations()


async def test_requested_cancellation_is_no_lost_write(
    registration, spike_client, report_violations
):
    set_state(registration, RegistrationState.CANCELLED)
    path = f"/registrations/{registration.id}/cancel"
    spike_client.acknowledgements.append((path, build_response(200, {})))

    assert "is missing" not in await report_violations()


async def test_charge_without_a_payment_is_reported(gateway, report_violations):
    gateway.ledger.insert_charge(str(uuid4()), 4500, failure_reason=None)

    assert "only the gateway's ledger has" in await report_violations()


async def test_payment_without_a_charge_is_reported(gateway, report_violations):
    gateway.ledger.clear()

    assert "only the database has" in await report_violations()


async def test_payment_above_the_price_is_reported(registration, report_violations):
    registration.offering.price_cents -= 100

    assert "paid +100 cents" in await report_violations()


async def test_undelivered_receipt_is_reported(system, head, report_violations):
    system.smtp_server = SimpleNamespace(recipients=[], messages=[])

    assert await report_violations() == f"a receipt was not delivered to {head.email}"


@pytest.mark.parametrize(
    ("status", "code"),
    [(401, "unauthenticated"), (409, "already_registered"), (500, "internal_error")],
)
async def test_unexpected_response_is_reported(spike_client, report_violations, status, code):
    spike_client.responses.append(build_response(status, {"code": code}))

    assert f"returned {status}" in await report_violations()


async def test_sold_out_response_is_no_violation(spike_client, report_violations):
    spike_client.responses.append(build_response(409, {"code": "full"}))

    assert await report_violations() == ""
