from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.fake_payment_gateway import FakePaymentGateway
from fieldhouse.billing.models import Payment
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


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
