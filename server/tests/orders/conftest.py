from datetime import timedelta

import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_program, create_program_group
from dev.factories.pricing import build_extra
from dev.fake_payment_gateway import CardNumber


@pytest.fixture
async def group(session, branch):
    return await create_program_group(session, branch)


@pytest.fixture
async def weeks(session, branch, group):
    """Three camp weeks at 215.00, with 10% off for siblings, aftercare and a 25.00 deposit."""
    return [
        await create_program(
            session,
            branch,
            title=f"Summer Day Camp: Week {number}",
            group_id=group.id,
            starts_in=timedelta(weeks=20 + number),
            price_cents=21500,
            sibling_discount_percent=10,
            extras=[build_extra("Aftercare", 4000)],
            deposit_cents=2500,
            balance_due_days=14,
        )
        for number in (1, 2, 3)
    ]


@pytest.fixture
async def declined_card(session, head):
    return await create_card(session, head, number=CardNumber.DECLINED)


@pytest.fixture
async def timeout_card(session, head):
    return await create_card(session, head, number=CardNumber.TIMEOUT)
