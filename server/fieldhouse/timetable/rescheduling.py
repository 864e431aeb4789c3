"""The dates that follow an offering's start: its cancellation deadline and its invoices' dates."""

from datetime import UTC, date
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice, InvoiceLine, LineType
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.scheduling import update_offering_span
from fieldhouse.pricing.deposits import get_due_date
from fieldhouse.registrations.models import Registration

# These lines' dates record when they were added, so they do not follow the offering.
_ADJUSTMENT_TYPES = (LineType.CHARGE, LineType.CREDIT, LineType.WITHDRAWAL)


async def move_offering(session: AsyncSession, offering: Offering) -> None:
    """Update the locked offering's span from its occurrences, and the dates that follow it.

    An earlier start keeps the deadline that members agreed to.
    """
    zone = ZoneInfo(offering.branch.timezone)
    previous_start = offering.starts_at.astimezone(zone)
    update_offering_span(offering)
    # Arithmetic within one zone is in wall-clock time, which holds across daylight saving changes.
    new_start = offering.starts_at.astimezone(zone)
    if offering.cancel_deadline is not None and new_start > previous_start:
        deadline = offering.cancel_deadline.astimezone(zone) + (new_start - previous_start)
        offering.cancel_deadline = min(deadline.astimezone(UTC), offering.ends_at)
    if offering.kind is OfferingKind.CLASS:
        regular_date = offering.regular_date or previous_start.date()
        offering.regular_date = None if regular_date == new_start.date() else regular_date
    elif new_start.date() != previous_start.date():
        await _move_invoice_dates(session, offering, previous_start.date())


async def _move_invoice_dates(
    session: AsyncSession, offering: Offering, previous_start_date: date
) -> None:
    invoice_ids = select(Registration.invoice_id).filter_by(offering_id=offering.id)
    locked_invoice_ids = (
        select(Invoice.id)
        .where(Invoice.id.in_(invoice_ids))
        .order_by(Invoice.id)
        .with_for_update(key_share=True)
    )
    if offering.start_date > previous_start_date:
        due_date = func.greatest(Invoice.due_date, get_due_date(offering))
    else:
        due_date = func.least(Invoice.due_date, offering.start_date)
    await session.execute(
        update(Invoice).where(Invoice.id.in_(locked_invoice_ids)).values(due_date=due_date)
    )
    await session.execute(
        update(InvoiceLine)
        .where(
            InvoiceLine.invoice_id.in_(invoice_ids),
            InvoiceLine.date == previous_start_date,
            InvoiceLine.type.not_in(_ADJUSTMENT_TYPES),
        )
        .values(date=offering.start_date)
    )
