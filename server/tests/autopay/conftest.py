from datetime import UTC, date, datetime

import pytest

from dev.factories.billing import create_open_invoice, create_purchase_consent
from fieldhouse.billing.models import RevenueCategory


@pytest.fixture
async def invoice(session, head):
    return await create_open_invoice(
        session, head, description="Camp week 1", amount_cents=39850, due_date=date(2027, 1, 20)
    )


@pytest.fixture
async def dues_invoice(session, head):
    return await create_open_invoice(
        session,
        head,
        user_id=None,
        description="January dues",
        amount_cents=7900,
        due_date=date(2027, 1, 20),
        revenue_category=RevenueCategory.MEMBERSHIPS,
    )


@pytest.fixture
async def consent(session, card, invoice):
    return await create_purchase_consent(session, card, invoice)


@pytest.fixture
def run_on_days(clock, run_job):
    """Return a function that runs a job on each of the given days of January 2027."""

    async def run_on_days(*days, job_name="run_autopay", run_count=1):
        for day in days:
            clock.move_to(datetime(2027, 1, day, 15, tzinfo=UTC))
            await run_job(job_name, run_count=run_count)

    return run_on_days
