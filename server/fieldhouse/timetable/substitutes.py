"""A substitute instructor: the name that members see and the assignment, in one change."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Offering, StaffAssignment
from fieldhouse.catalog.notifications import build_reassignment_notices, list_assignments
from fieldhouse.notifications.sending import send_notices
from fieldhouse.timetable.locking import lock_occurrences
from fieldhouse.timetable.notifications import OccurrenceChange, build_change_notices
from fieldhouse.timetable.patterns import get_occurrence_details


async def assign_substitute(
    session: AsyncSession,
    *,
    occurrence_id: UUID,
    name: str,
    user_id: UUID | None = None,
    replaced_user_ids: Collection[UUID] = (),
    include_following: bool = False,
) -> None:
    """Notify members and staff once. `user_id` must be assignable, or None without a login.

    The class series keeps its instructor, so dates that are added later have no substitute.
    """
    selection = await lock_occurrences(session, occurrence_id, include_following=include_following)
    occurrence_ids = [occurrence.id for occurrence in selection.occurrences]
    previous = await list_assignments(session, Occurrence.id.in_(occurrence_ids))
    await session.execute(
        delete(StaffAssignment).where(
            StaffAssignment.occurrence_id.in_(occurrence_ids),
            StaffAssignment.user_id.in_(replaced_user_ids),
        )
    )
    if user_id is not None:
        await session.execute(
            insert(StaffAssignment).on_conflict_do_nothing(),
            [{"occurrence_id": item, "user_id": user_id} for item in occurrence_ids],
        )
    current = await list_assignments(session, Occurrence.id.in_(occurrence_ids))

    changes_by_offering = defaultdict(list)
    for occurrence in selection.occurrences:
        if occurrence.instructor != name:
            changes_by_offering[occurrence.offering].append(_set_substitute(occurrence, name))
    change_notices = await build_change_notices(session, changes_by_offering)
    await send_notices(session, build_reassignment_notices(previous, current) + change_notices)


async def list_remaining_staff(
    session: AsyncSession, occurrence: Occurrence
) -> Sequence[tuple[UUID, str | None]]:
    """Return each assigned user id and instructor name, for `occurrence` and the later ones."""
    series_id = occurrence.offering.series_id
    rows = await session.execute(
        select(StaffAssignment.user_id, Occurrence.instructor)
        .distinct()
        .join_from(StaffAssignment, Occurrence)
        .join(Occurrence.offering)
        .where(
            Offering.series_id == series_id if series_id else Offering.id == occurrence.offering_id,
            Occurrence.starts_at >= occurrence.starts_at,
            Occurrence.cancelled_at.is_(None),
        )
    )
    return rows.all()


def get_regular_instructor(occurrence: Occurrence) -> str | None:
    if occurrence.regular_instructor is None:
        return occurrence.instructor
    return occurrence.regular_instructor or None


def _set_substitute(occurrence: Occurrence, name: str) -> OccurrenceChange:
    previous = get_occurrence_details(occurrence, occurrence.offering.branch.timezone)
    regular_instructor = get_regular_instructor(occurrence) or ""
    occurrence.instructor = name
    occurrence.regular_instructor = None if name == regular_instructor else regular_instructor
    return OccurrenceChange(
        occurrence=occurrence,
        previous=previous,
        previous_starts_at=occurrence.starts_at,
        previous_ends_at=occurrence.ends_at,
        has_new_time=False,
        has_new_space=False,
        has_new_instructor=True,
    )
