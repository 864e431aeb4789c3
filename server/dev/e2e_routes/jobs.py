"""The worker's checkout jobs, applied to one household so that parallel tests stay independent."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from fieldhouse.billing.dependencies import RequiredGateway
from fieldhouse.billing.gateway_calls import look_up_charge
from fieldhouse.billing.models import Payment, PaymentStatus
from fieldhouse.checkout.purchase import record_checkout_result
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState

router = APIRouter()


@router.post("/households/{household_id}/expire-holds", status_code=204)
async def expire_holds(household_id: UUID, session: DatabaseSession) -> None:
    await session.execute(
        update(Registration)
        .where(
            Registration.household_id == household_id, Registration.state == RegistrationState.HELD
        )
        .values(hold_expires_at=get_current_time())
    )
    await session.commit()
    await reconcile_stale_offerings(session)


@router.post("/households/{household_id}/resolve-payment", status_code=204)
async def resolve_payment(
    household_id: UUID, session: DatabaseSession, gateway: RequiredGateway
) -> None:
    payments = await session.scalars(
        select(Payment)
        .filter_by(household_id=household_id, status=PaymentStatus.PENDING)
        .options(selectinload(Payment.allocations))
    )
    payment = payments.one()
    if result := await look_up_charge(gateway, payment=payment):
        await record_checkout_result(session, payment=payment, result=result)
