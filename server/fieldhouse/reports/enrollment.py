"""Confirmed and waitlisted spots of the published offerings that run in a period."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Category, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import WAITLIST_STATES, RegistrationState
from fieldhouse.reports.scope import ReportScope


@dataclass(frozen=True, kw_only=True)
class Enrollment:
    """The spots of one offering, or the sum over the dates of one class."""

    # None for a class series.
    offering_id: UUID | None
    title: str
    category: Category
    branch_name: str
    starts_on: date
    capacity: int
    enrolled_count: int
    waitlisted_count: int

    @property
    def open_count(self) -> int:
        return max(self.capacity - self.enrolled_count, 0)


async def list_enrollments(
    session: AsyncSession, scope: ReportScope, *, kind: OfferingKind, category: Category | None
) -> list[Enrollment]:
    spots = (
        select(
            _sum_spots(Registration.state == RegistrationState.CONFIRMED).label("enrolled"),
            _sum_spots(Registration.state.in_(WAITLIST_STATES)).label("waitlisted"),
        )
        .where(Registration.offering_id == Offering.id)
        .lateral()
    )
    listing_id = func.coalesce(Offering.series_id, Offering.id).label("listing_id")
    keys = (listing_id, Offering.series_id, Offering.title, Offering.category, Branch.name)
    local_date = cast(func.timezone(Branch.timezone, Offering.starts_at), Date)
    statement = (
        select(*keys)
        .add_columns(
            func.min(local_date).label("starts_on"),
            func.sum(Offering.capacity).label("capacity"),
            func.sum(spots.c.enrolled).label("enrolled"),
            func.sum(spots.c.waitlisted).label("waitlisted"),
        )
        .select_from(Offering)
        .join(Offering.branch)
        .join(spots, true())
        .where(Offering.kind == kind, IS_PUBLISHED, Offering.cancelled_at.is_(None))
        .where(scope.match_overlap(Offering.branch_id, Offering.starts_at, Offering.ends_at))
        .group_by(*keys)
        .order_by("starts_on", Offering.title, listing_id)
    )
    if category:
        statement = statement.where(Offering.category == category)
    return [
        Enrollment(
            offering_id=None if row.series_id else row.listing_id,
            title=row.title,
            category=row.category,
            branch_name=row.name,
            starts_on=row.starts_on,
            capacity=row.capacity,
            enrolled_count=int(row.enrolled),
            waitlisted_count=int(row.waitlisted),
        )
        for row in await session.execute(statement)
    ]


def _sum_spots(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Registration.spot_count).filter(condition), 0)
