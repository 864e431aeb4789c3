from datetime import timedelta

import pytest

from dev.factories.catalog import create_program
from dev.factories.checkout import create_desk_registration
from dev.factories.households import create_child
from fieldhouse.billing.invoices import lock_invoice


@pytest.fixture
async def camp(session, branch):
    return await create_program(
        session,
        branch,
        title="Day Camp",
        price_cents=20000,
        is_childcare=True,
        starts_in=timedelta(days=400),
    )


@pytest.fixture
async def zoe(session, household, ava):
    return await create_child(session, household, first_name="Zoë", last_name="Nguyễn-Łukasz")


@pytest.fixture
async def camp_invoice(session, camp, ava, zoe):
    """An open invoice with 20,000 cents for each of two children."""
    registration = await create_desk_registration(session, camp, [ava, zoe])
    return await lock_invoice(session, registration.invoice_id)
