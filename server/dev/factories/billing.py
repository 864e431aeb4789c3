from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.factories.records import insert_record
from dev.fake_payment_gateway import CardNumber, tokenize_number
from fieldhouse.auth.models import User
from fieldhouse.autopay.consents import create_invoice_consent
from fieldhouse.autopay.models import AutopayConsent, ConsentScope
from fieldhouse.billing.card_payments import add_payment_intent, record_charge_result
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.gateway_calls import request_charge
from fieldhouse.billing.invoices import LineItem, create_invoice
from fieldhouse.billing.models import Card, CardState, Invoice, Payment
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Household, Person


async def create_card(
    session: AsyncSession, user: User, *, number: str = CardNumber.SUCCESS, **overrides: Any
) -> Card:
    """Save a card that FakePaymentGateway can charge."""
    tokenized_card = tokenize_number(number)
    defaults = {
        "user_id": user.id,
        "state": CardState.SAVED,
        "provider_token": tokenized_card.token,
        "brand": tokenized_card.brand,
        "last4": number[-4:],
        "exp_month": 8,
        "exp_year": get_current_time().year + 2,
    }
    return await insert_record(session, Card, defaults | overrides)


async def create_open_invoice(
    session: AsyncSession,
    user: User,
    *,
    amount_cents: int = 4500,
    description: str = "Swim Lessons 3",
    **overrides: Any,
) -> Invoice:
    """Create an invoice purchased by `user`. `overrides` are arguments of `create_invoice`."""
    household = (
        await session.scalars(
            select(Household)
            .join(Person, Person.household_id == Household.id)
            .where(Person.id == user.person_id)
            .options(joinedload(Household.branch))
        )
    ).one()
    defaults: dict[str, Any] = {
        "household_id": household.id,
        "branch": household.branch,
        "user_id": user.id,
        "description": description,
        "line_items": [LineItem(description, amount_cents)],
    }
    return await create_invoice(session, **(defaults | overrides))


async def create_card_payment(
    session: AsyncSession,
    gateway: PaymentGateway,
    invoice: Invoice,
    card: Card,
    *,
    amount_cents: int | None = None,
) -> Payment:
    """Charge `card` for `invoice`, by default for its whole balance."""
    payment = add_payment_intent(
        session, invoices=[invoice], card=card, amount_cents=amount_cents or invoice.balance_cents
    )
    await session.flush()
    if result := await request_charge(gateway, payment=payment, card=card):
        await record_charge_result(session, payment=payment, result=result)
    await session.flush()
    return payment


async def create_purchase_consent(
    session: AsyncSession, card: Card, *invoices: Invoice
) -> AutopayConsent:
    return await create_invoice_consent(
        session, card=card, invoices=invoices, description="Summer Day Camp"
    )


async def create_dues_consent(
    session: AsyncSession, household: Household, card: Card
) -> AutopayConsent:
    values = {
        "household_id": household.id,
        "user_id": card.user_id,
        "card_id": card.id,
        "scope": ConsentScope.DUES,
    }
    return await insert_record(session, AutopayConsent, values)
