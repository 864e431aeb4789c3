"""Cancellation of the spots that the front desk refunds in full.

Cancel before locking the invoice, which is last in the lock order. After the refund, pass the
returned withdrawal to `reprice_sibling`.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.notifications import notify_invoice_issued
from fieldhouse.billing.shares import Shares, get_shares
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.cancellation import cancel_registration, release_spots
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import use_language
from fieldhouse.registrations.invoicing import get_invoice_language
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_cancelled
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.states import BOOKED_STATES
from fieldhouse.registrations.withdrawal_credits import Withdrawal
from fieldhouse.registrations.withdrawals import end_sibling_discount, plan_withdrawal


async def find_current_booking(session: AsyncSession, invoice_id: UUID) -> Registration | None:
    """Return the invoice's registration if it is booked and its offering has not ended."""
    return await session.scalar(
        select(Registration)
        .join(Registration.offering)
        .options(
            contains_eager(Registration.offering).joinedload(Offering.branch), WITH_PARTICIPANTS
        )
        .where(
            Registration.invoice_id == invoice_id,
            Registration.state.in_(BOOKED_STATES),
            Offering.ends_at > get_current_time(),
        )
    )


async def cancel_voided_spots(session: AsyncSession, invoice: Invoice) -> Withdrawal | None:
    booking = await find_current_booking(session, invoice.id)
    if booking is None:
        return None
    registration = await lock_registration(session, booking.id)
    if registration.state not in BOOKED_STATES:
        return None
    withdrawal = await plan_withdrawal(session, registration, registration.quantities)
    await cancel_registration(session, booking.id, actor=FRONT_DESK_ACTOR, should_refund=False)
    await _lock_repriced_invoices(session, invoice, withdrawal)
    return withdrawal


async def cancel_refunded_spots(
    session: AsyncSession, invoice: Invoice, amounts: Shares
) -> Withdrawal | None:
    """Cancel each participant whose whole share is in `amounts`. Return None if there is none."""
    booking = await find_current_booking(session, invoice.id)
    if booking is None:
        return None
    registration = await lock_registration(session, booking.id)
    shares = await get_shares(session, invoice.id)
    is_whole_invoice = sum(amounts.values()) == invoice.total_cents
    if registration.offering.kind is OfferingKind.RENTAL:
        # A rental's lines have no participant.
        spot_counts = registration.quantities if is_whole_invoice else {}
    else:
        spot_counts = {
            person_id: quantity
            for person_id, quantity in registration.quantities.items()
            if person_id in amounts
            and (is_whole_invoice or amounts[person_id] == shares[person_id])
        }
    if not spot_counts or registration.state not in BOOKED_STATES:
        return None
    await notify_cancelled(
        session, [registration], actor=FRONT_DESK_ACTOR, person_ids=list(spot_counts)
    )
    withdrawal = await plan_withdrawal(session, registration, spot_counts)
    await release_spots(session, registration, spot_counts)
    await _lock_repriced_invoices(session, invoice, withdrawal)
    return withdrawal


async def reprice_sibling(session: AsyncSession, withdrawal: Withdrawal) -> None:
    """Add the sibling discount that `withdrawal` ends, if any, to the household's balance."""
    if withdrawal.basis is None or withdrawal.repricing is None:
        return
    household_id = withdrawal.basis.registration.household_id
    with use_language(await get_invoice_language(session, household_id, FRONT_DESK_ACTOR)):
        await end_sibling_discount(session, withdrawal.repricing)
    if withdrawal.lost_discount_cents:
        invoice = await session.get_one(Invoice, withdrawal.repricing.invoice_id)
        await notify_invoice_issued(session, invoice=invoice)


async def _lock_repriced_invoices(
    session: AsyncSession, invoice: Invoice, withdrawal: Withdrawal
) -> None:
    # One statement locks both in id order, which prevents a deadlock with a payment of both.
    if withdrawal.repricing is not None:
        await lock_invoices(session, {invoice.id, withdrawal.repricing.invoice_id})
