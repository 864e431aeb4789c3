from uuid import uuid4

import pytest

from dev.factories.billing import create_card, create_open_invoice
from dev.factories.households import create_person
from dev.factories.users import create_household_head, create_user


@pytest.fixture
async def invoice(session, head):
    """An open invoice of 4,500 cents that `head` purchased."""
    return await create_open_invoice(session, head, amount_cents=4500)


@pytest.fixture
async def card(session, head):
    return await create_card(session, head)


@pytest.fixture
async def spouse(session, household):
    return await create_user(session, await create_person(session, household))


@pytest.fixture
async def other_head(session, branch):
    return await create_household_head(session, branch)


@pytest.fixture
def post_payment():
    """Return a function that pays the total of `invoices` unless `amount_cents` is given."""

    async def post_payment(client, invoices, card, *, amount_cents=None, idempotency_key=None):
        return await client.post(
            "/payments",
            json={
                "invoiceIds": [str(invoice.id) for invoice in invoices],
                "amountCents": amount_cents or sum(invoice.total_cents for invoice in invoices),
                "cardId": str(card.id),
            },
            headers={"Idempotency-Key": idempotency_key or uuid4().hex},
        )

    return post_payment
