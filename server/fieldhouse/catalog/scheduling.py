"""Placement of occurrences in spaces."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _

# The most days from an occurrence's start date to its end date.
MAX_END_DAY_OFFSET = 14
# Exceeds any occurrence's duration, and so gives a scan of the starts_at index a lower bound.
MAX_OCCURRENCE_DURATION = timedelta(days=MAX_END_DAY_OFFSET + 2)


def match_overlapping(
    starts_at: datetime | ColumnElement[datetime], ends_at: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    """Match the occurrences that overlap the range, including cancelled ones."""
    return and_(
        Occurrence.starts_at > starts_at - MAX_OCCURRENCE_DURATION,
        Occurrence.starts_at < ends_at,
        Occurrence.ends_at > starts_at,
    )


def match_scheduled_between(starts_at: datetime, ends_at: datetime) -> ColumnElement[bool]:
    """Match the occurrences that overlap the range and are not cancelled."""
    return and_(match_overlapping(starts_at, ends_at), Occurrence.cancelled_at.is_(None))


def build_space_use_condition(
    space_id: UUID | SQLColumnExpression[UUID],
    starts_at: datetime | SQLColumnExpression[datetime],
    ends_at: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Match occurrences that use the space in the range, in the exclusion index's terms."""
    occurrence_range = func.tstzrange(Occurrence.starts_at, Occurrence.ends_at)
    return and_(
        Occurrence.space_id == space_id,
        Occurrence.cancelled_at.is_(None),
        occurrence_range.bool_op("&&")(func.tstzrange(starts_at, ends_at)),
    )


def _match_shared_sections(occurrence: Occurrence) -> ColumnElement[bool]:
    stored_range = func.int4range(Occurrence.first_section, Occurrence.last_section, "[]")
    return stored_range.bool_op("&&")(
        func.int4range(occurrence.first_section, occurrence.last_section, "[]")
    )


async def lock_spaces(session: AsyncSession, space_ids: Collection[UUID]) -> None:
    """Lock spaces before any other row: bare inserts deadlock on the exclusion constraint."""
    await session.execute(
        select(Space.id)
        .where(Space.id.in_(space_ids))
        .order_by(Space.id)
        .with_for_update(of=Space, key_share=True)
    )


async def ensure_spaces_are_free(session: AsyncSession, occurrences: Sequence[Occurrence]) -> None:
    """Raise ConflictError if another occurrence uses a space at the time of one of `occurrences`.

    The spaces must be locked. `occurrences` may be new, or changed and not yet flushed.
    """
    conditions = [
        build_space_use_condition(occurrence.space_id, occurrence.starts_at, occurrence.ends_at)
        & _match_shared_sections(occurrence)
        for occurrence in occurrences
        if occurrence.space_id is not None
    ]
    if not conditions:
        return
    stored_ids = [occurrence.id for occurrence in occurrences if occurrence.id]
    result = await session.execute(
        select(Space.name, Offering.title, Occurrence.starts_at, Branch.timezone)
        .join_from(Occurrence, Space)
        .join(Occurrence.offering)
        .join(Offering.branch)
        .where(or_(*conditions), Occurrence.id.not_in(stored_ids))
        .execution_options(autoflush=False)
    )
    conflict = min(result, key=lambda row: row.starts_at, default=None)
    if conflict is not None:
        raise ConflictError(
            "space_unavailable",
            _(
                "{space} is already in use for {title} ({time}).",
                space=conflict.name,
                title=conflict.title,
                time=format_date_time(conflict.starts_at, conflict.timezone),
            ),
        )


def update_offering_span(offering: Offering) -> None:
    """Set the offering's start and end from its loaded occurrences that are not cancelled."""
    scheduled = [item for item in offering.occurrences if item.cancelled_at is None]
    offering.starts_at = min(occurrence.starts_at for occurrence in scheduled)
    offering.ends_at = max(occurrence.ends_at for occurrence in scheduled)


async def schedule_offerings(session: AsyncSession, offerings: Sequence[Offering]) -> None:
    """Insert new offerings with their occurrences, unless one of their spaces is in use."""
    occurrences = [occurrence for offering in offerings for occurrence in offering.occurrences]
    await lock_spaces(session, {item.space_id for item in occurrences if item.space_id})
    await ensure_spaces_are_free(session, occurrences)
    for offering in offerings:
        update_offering_span(offering)
    session.add_all(offerings)
    await session.flush()


async def cancel_remaining_occurrences(session: AsyncSession, *offering_ids: UUID) -> None:
    """Free the spaces of the offerings' occurrences that have not ended."""
    now = get_current_time()
    await session.execute(
        update(Occurrence)
        .where(
            Occurrence.offering_id.in_(offering_ids),
            Occurrence.cancelled_at.is_(None),
            Occurrence.ends_at > now,
        )
        .values(cancelled_at=now)
    )
