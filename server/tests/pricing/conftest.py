from datetime import timedelta

import pytest

from dev.factories.catalog import create_program
from dev.factories.pricing import build_extra


@pytest.fixture
def create_week(session, branch):
    async def create(week_index=0, **overrides):
        defaults = {
            "title": "Day Camp",
            "starts_in": timedelta(weeks=20 + week_index),
            "price_cents": 21500,
            "sibling_discount_percent": 10,
            "extras": [build_extra("Aftercare", 4000)],
            "deposit_cents": 2500,
            "balance_due_days": 14,
        }
        return await create_program(session, branch, **(defaults | overrides))

    return create


@pytest.fixture
async def camp(create_week):
    return await create_week()
