from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, Options, UserRecord
from dev.factories import billing
from dev.fake_payment_gateway import FakePaymentGateway
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Card, Invoice, Payment
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


class CardOptions(Options):
    user: UserRecord
    number: str | None = None


@router.post("/cards", response_model=BaseRecord)
async def create_card(options: CardOptions, session: DatabaseSession) -> Card:
    user = await load_record(session, User, options.user)
    return await billing.create_card(session, user, **options.get_overrides(exclude={"user"}))


class InvoiceOptions(Options):
    user: UserRecord
    description: str | None = None
    amount_cents: int | None = None


@router.post("/invoices", response_model=BaseRecord)
async def create_open_invoice(options: InvoiceOptions, session: DatabaseSession) -> Invoice:
    user = await load_record(session, User, options.user)
    overrides = options.get_overrides(exclude={"user"})
    return await billing.create_open_invoice(session, user, **overrides)


@router.get("/households/{household_id}/charges")
async def list_charged_amounts(
    household_id: UUID, request: Request, session: DatabaseSession
) -> list[int]:
    """Return the cents of each of the household's successful charges in the gateway's ledger."""
    gateway: FakePaymentGateway = request.app.state.payment_gateway
    payment_ids = await session.scalars(select(Payment.id).filter_by(household_id=household_id))
    references = set(map(str, payment_ids))
    charges = gateway.ledger.list_charges()
    return [charge.amount_cents for charge in charges if charge.reference in references]
