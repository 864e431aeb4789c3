"""Publication and deletion of programs, events and class series that members cannot see yet."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering, OfferingKind, ProgramGroup
from fieldhouse.catalog.notifications import (
    build_reassignment_notices,
    build_staff_cancellation_notices,
    list_assignments,
)
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.notifications.sending import send_notices
from fieldhouse.timetable.locking import lock_branch_spaces


async def list_unpublished_listings(
    session: AsyncSession, branch_id: UUID
) -> list[Offering | ClassSeries]:
    """Return the drafts, and the listings whose publishing time has not come, with `branch`."""
    offerings = await session.scalars(
        select(Offering)
        .filter_by(branch_id=branch_id)
        .where(Offering.kind.in_([OfferingKind.PROGRAM, OfferingKind.EVENT]), ~IS_PUBLISHED)
        .options(joinedload(Offering.branch))
        .order_by(Offering.starts_at, Offering.title)
    )
    series = await session.scalars(
        select(ClassSeries)
        .filter_by(branch_id=branch_id)
        .where(or_(ClassSeries.is_draft, ClassSeries.publishes_at > get_current_time()))
        .options(joinedload(ClassSeries.branch))
        .order_by(ClassSeries.title, ClassSeries.start_time)
    )
    return [*offerings, *series]


async def publish_listings(
    session: AsyncSession,
    *,
    branch_id: UUID,
    listing_ids: Collection[UUID],
    publishes_at: datetime | None = None,
) -> None:
    """Publish at `publishes_at`, by default now. Assigned staff are notified now in either case."""
    if publishes_at is not None and publishes_at <= get_current_time():
        raise InvalidInputError({"publishesAt": _("That date and time have already passed.")})
    await _lock_unpublished_listings(session, branch_id, listing_ids)
    is_selected = _match_offerings(listing_ids)
    previous_assignments = await list_assignments(session, is_selected)
    values = {"is_draft": False, "publishes_at": publishes_at}
    await session.execute(update(ClassSeries).where(ClassSeries.id.in_(listing_ids)).values(values))
    await session.execute(update(Offering).where(is_selected).values(values))
    assignments = await list_assignments(session, is_selected)
    await send_notices(session, build_reassignment_notices(previous_assignments, assignments))


async def delete_unpublished_listings(
    session: AsyncSession, *, branch_id: UUID, listing_ids: Collection[UUID]
) -> None:
    """Delete the listings with their occurrences, and the program groups that become empty."""
    await _lock_unpublished_listings(session, branch_id, listing_ids)
    is_selected = _match_offerings(listing_ids)
    assignments = await list_assignments(session, is_selected)
    await send_notices(session, build_staff_cancellation_notices(assignments, reason=""))
    offering_ids = select(Offering.id).where(is_selected)
    await session.execute(delete(Occurrence).where(Occurrence.offering_id.in_(offering_ids)))
    group_ids = await session.scalars(
        delete(Offering).where(is_selected).returning(Offering.group_id)
    )
    is_empty = ~exists().where(Offering.group_id == ProgramGroup.id)
    await session.execute(delete(ProgramGroup).where(ProgramGroup.id.in_(set(group_ids)), is_empty))
    await session.execute(delete(ClassSeries).where(ClassSeries.id.in_(listing_ids)))


def _match_offerings(listing_ids: Collection[UUID]) -> ColumnElement[bool]:
    return or_(Offering.id.in_(listing_ids), Offering.series_id.in_(listing_ids))


async def _lock_unpublished_listings(
    session: AsyncSession, branch_id: UUID, listing_ids: Collection[UUID]
) -> None:
    await lock_branch_spaces(session, branch_id)
    series_ids = select(ClassSeries.id).where(ClassSeries.id.in_(listing_ids))
    await session.execute(series_ids.order_by(ClassSeries.id).with_for_update(key_share=True))
    offering_ids = select(Offering.id).where(_match_offerings(listing_ids))
    await session.execute(offering_ids.order_by(Offering.id).with_for_update(key_share=True))
    unpublished_ids = {item.id for item in await list_unpublished_listings(session, branch_id)}
    if not unpublished_ids.issuperset(listing_ids):
        raise ConflictError(
            "not_a_draft",
            _("One of these was just published or deleted. Check the list and try again."),
        )
