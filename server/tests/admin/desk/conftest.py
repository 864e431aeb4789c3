from datetime import timedelta

import pytest

from dev.factories.billing import create_card_payment
from dev.factories.catalog import create_program, create_space
from dev.factories.rentals import create_rental_request, create_rental_terms
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import PaymentMethod
from fieldhouse.core.clock import get_current_time


@pytest.fixture
async def card_payment(session, gateway, invoice, card):
    return await create_card_payment(session, gateway, invoice, card)


@pytest.fixture
async def cash_payment(session, invoice):
    return await record_desk_payment(
        session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=invoice.total_cents
    )


@pytest.fixture
async def program(session, branch):
    """Winter Basketball, at $40.00 a spot."""
    return await create_program(session, branch)


@pytest.fixture
def request_rental(session, branch, head):
    """Return an async function that requests a rental of $70.00 with a deposit of $17.50."""

    async def request_rental(*, card=None, branch=branch):
        space = await create_space(session, branch)
        await create_rental_terms(session, space)
        starts_at = get_current_time() + timedelta(days=3)
        return await create_rental_request(session, space, head, starts_at, card=card)

    return request_rental
