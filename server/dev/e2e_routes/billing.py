from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, Options, UserRecord
from dev.factories import billing, catalog, checkout
from dev.fake_payment_gateway import FakePaymentGateway
from fieldhouse.auth.models import User
from fieldhouse.billing.card_payments import charge_invoices
from fieldhouse.billing.models import Card, Invoice, Payment
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person, Relationship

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


class CampBalanceOptions(Options):
    user: UserRecord


@router.post("/camp-balances", status_code=204)
async def create_camp_balance(
    options: CampBalanceOptions, request: Request, session: DatabaseSession
) -> None:
    """Register the user's children for three camp weeks, with deposits paid and autopay on."""
    user = await load_record(session, User, options.user)
    branch = await session.get_one(Branch, user.home_branch_id)
    parent = await session.get_one(Person, user.person_id)
    result = await session.scalars(
        select(Person).filter_by(household_id=parent.household_id, relationship=Relationship.CHILD)
    )
    children = result.all()
    invoices = []
    for week in (1, 2, 3):
        program = await catalog.create_program(
            session,
            branch,
            title=f"Summer Day Camp, week {week}",
            price_cents=21500,
            is_childcare=True,
            starts_in=timedelta(weeks=20 + week),
        )
        registration = await checkout.create_desk_registration(session, program, children)
        invoices.append(
            await session.get_one(
                Invoice, registration.invoice_id, options=[joinedload(Invoice.branch)]
            )
        )
    card = await billing.create_card(session, user)
    await billing.create_purchase_consent(session, card, *invoices)
    deposits = {invoice.id: 2500 * len(children) for invoice in invoices}
    await charge_invoices(
        session,
        request.app.state.payment_gateway,
        invoices=invoices,
        card=card,
        amount_cents=sum(deposits.values()),
        limits=deposits,
    )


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
