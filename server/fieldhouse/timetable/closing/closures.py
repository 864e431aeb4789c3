"""Closing a branch or a space: its cancellations, refunds and notices."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Refund
from fieldhouse.catalog.models import Occurrence
from fieldhouse.checkout.offering_changes import cancel_locked_offerings, void_registration_invoices
from fieldhouse.closures.models import Closure
from fieldhouse.core.clock import get_current_time
from fieldhouse.timetable.closing.impact import (
    Outcome,
    lock_impact,
)
from fieldhouse.timetable.closing.notifications import notify_closure
from fieldhouse.timetable.closing.refunds import credit_occurrences
from fieldhouse.timetable.rescheduling import move_offering


async def apply_closure(
    session: AsyncSession,
    closure: Closure,
    *,
    should_credit_occurrences: bool = False,
    kept_occurrence_ids: Collection[UUID] = (),
) -> list[Refund]:
    """Store `closure` and cancel what it covers. Pass the returned refunds to `send_refunds`.

    `should_credit_occurrences` credits each continuing program for its cancelled dates.
    """
    impact = await lock_impact(session, closure, kept_occurrence_ids)
    session.add(closure)
    await session.flush()
    await session.refresh(closure, ["branch", "space"])
    await notify_closure(session, closure, impact)

    registrations = impact.cancelled_registrations
    await cancel_locked_offerings(session, impact.cancelled_offerings, registrations)
    refunds = await credit_occurrences(session, impact) if should_credit_occurrences else []
    refunds += await void_registration_invoices(session, registrations)
    await _cancel_program_occurrences(
        session, impact.list_occurrences(Outcome.OCCURRENCE_CANCELLED)
    )
    await session.execute(
        update(Occurrence)
        .where(Occurrence.id.in_([occurrence.id for occurrence in impact.outcomes]))
        .values(closure_id=closure.id)
    )
    return refunds


async def _cancel_program_occurrences(
    session: AsyncSession, occurrences: Collection[Occurrence]
) -> None:
    await session.execute(
        update(Occurrence)
        .where(Occurrence.id.in_([occurrence.id for occurrence in occurrences]))
        .values(cancelled_at=get_current_time())
    )
    # This executes SQL only if the first or last occurrence was cancelled.
    for program in {occurrence.offering for occurrence in occurrences}:
        await move_offering(session, program)
