"""The effect of a charge's result on the hold that the charge suspended."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.billing.card_payments import record_charge_result
from fieldhouse.billing.gateway import ChargeResult, FailedCharge, PaymentGateway, SuccessfulCharge
from fieldhouse.billing.models import Payment
from fieldhouse.billing.sweeps import resolve_pending_payments
from fieldhouse.catalog.models import Offering
from fieldhouse.checkout.offering_queue import begin_offering_transaction
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import get_notification_target, notify_confirmed
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import RegistrationState

_IS_SUSPENDED = and_(
    Registration.invoice_id.in_(bindparam("invoice_ids")),
    Registration.state == RegistrationState.CHARGING,
)
_LOCK_SUSPENDED_REGISTRATION = (
    select(Registration)
    .options(joinedload(Registration.offering).joinedload(Offering.branch), WITH_PARTICIPANTS)
    .where(_IS_SUSPENDED)
    .with_for_update(of=Registration, key_share=True)
    .execution_options(populate_existing=True)
)


async def record_checkout_result(
    session: AsyncSession, *, payment: Payment, result: ChargeResult
) -> None:
    """Record `result` once, and confirm or restore the hold that `payment` suspended, if any."""
    if isinstance(result, SuccessfulCharge):
        await _record_success(session, payment, result)
    else:
        await _record_failure(session, payment, result)


async def resolve_payments(session: AsyncSession, gateway: PaymentGateway) -> None:
    """Resolve every pending payment, including those that belong to no checkout."""
    await resolve_pending_payments(session, gateway, record_result=record_checkout_result)


async def _record_success(
    session: AsyncSession, payment: Payment, result: SuccessfulCharge
) -> None:
    # Confirming a suspended hold takes and frees no spot, so it needs no offering lock.
    registration = await _lock_suspended_registration(session, payment)
    await record_charge_result(session, payment=payment, result=result)
    if registration is not None:
        set_state(registration, RegistrationState.CONFIRMED)
        await notify_confirmed(session, registration)


async def _record_failure(session: AsyncSession, payment: Payment, result: FailedCharge) -> None:
    offering_id = await session.scalar(
        select(Registration.offering_id).where(_IS_SUSPENDED), _get_suspension_parameters(payment)
    )
    if offering_id is None:
        await record_charge_result(session, payment=payment, result=result)
        return
    async with begin_offering_transaction(session, offering_id):
        offering = await lock_offering(session, offering_id)
        target = None
        if registration := await _lock_suspended_registration(session, payment):
            target = get_notification_target(registration)
            set_state(registration, RegistrationState.HELD)
            registration.agreed_price_cents = None
            # The restored hold can already be past its expiry.
            await reconcile_offering(session, offering)
        await record_charge_result(session, payment=payment, result=result, failure_target=target)


async def _lock_suspended_registration(
    session: AsyncSession, payment: Payment
) -> Registration | None:
    """Return None when the registration was cancelled or another caller recorded the result."""
    registrations = await session.scalars(
        _LOCK_SUSPENDED_REGISTRATION, _get_suspension_parameters(payment)
    )
    return registrations.unique().one_or_none()


def _get_suspension_parameters(payment: Payment) -> dict[str, list[UUID]]:
    return {"invoice_ids": [allocation.invoice_id for allocation in payment.allocations]}
