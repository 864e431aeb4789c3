import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from fieldhouse.admin.core import refund_reports
from tests.support.desk import submit_and_read


@pytest.fixture
async def cancel_path(session, gateway, branch, head, ava, theo):
    """The page that cancels a program with two card payments of $40.00."""
    program = await create_program(session, branch, price_cents=4000, min_age=None, max_age=None)
    card = await create_card(session, head)
    await create_paid_registration(session, gateway, program, card, [ava])
    await create_paid_registration(session, gateway, program, card, [theo])
    return f"/admin/programs/{program.id}/cancel"


async def test_request_sends_one_batch_of_refunds(admin_client, gateway, cancel_path, monkeypatch):
    monkeypatch.setattr(refund_reports, "MAX_CONCURRENT_CALLS", 2)

    text = await submit_and_read(admin_client, cancel_path, {})

    assert "$80.00 was refunded to the card." in text
    assert gateway.ledger.calculate_net_cents() == 0


async def test_request_sends_none_of_several_batches(
    admin_client, gateway, cancel_path, monkeypatch
):
    monkeypatch.setattr(refund_reports, "MAX_CONCURRENT_CALLS", 1)

    text = await submit_and_read(admin_client, cancel_path, {})

    assert "$80.00 will be refunded to members' cards in a few minutes." in text
    assert gateway.ledger.calculate_net_cents() == 8000


async def test_worker_sends_several_batches(
    admin_client, gateway, cancel_path, run_job, monkeypatch
):
    monkeypatch.setattr(refund_reports, "MAX_CONCURRENT_CALLS", 1)
    await submit_and_read(admin_client, cancel_path, {})

    await run_job("send_refunds")

    assert gateway.ledger.calculate_net_cents() == 0
