from uuid import uuid4

import pytest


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
