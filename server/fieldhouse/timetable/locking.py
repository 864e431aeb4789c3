"""Locks for a change to the timetable, in the order spaces, class series, offerings, persons."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering
from fieldhouse.catalog.scheduling import lock_spaces
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations.models import Participant

_SELECT_OFFERINGS = (
    select(Offering)
    .options(
        joinedload(Offering.branch, innerjoin=True),
        selectinload(Offering.forms),
        selectinload(Offering.occurrences),
    )
    .order_by(Offering.id)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class OccurrenceSelection:
    # In order of time, starting with the selected one. Each has its offering and branch loaded.
    occurrences: list[Occurrence]
    # Set when the selection is the rest of a class series, whose later dates inherit the change.
    series: ClassSeries | None

    @property
    def offerings(self) -> list[Offering]:
        return list(dict.fromkeys(occurrence.offering for occurrence in self.occurrences))

    @property
    def timezone(self) -> str:
        return self.occurrences[0].offering.branch.timezone


async def lock_branch_spaces(session: AsyncSession, branch_id: UUID) -> None:
    """Lock every space of the branch: those in use are known only after locking the offerings."""
    space_ids = await session.scalars(select(Space.id).filter_by(branch_id=branch_id))
    await lock_spaces(session, space_ids.all())


async def lock_series(session: AsyncSession, series_id: UUID) -> ClassSeries:
    series = await session.scalars(
        select(ClassSeries)
        .where(ClassSeries.id == series_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return series.one()


async def load_offerings(session: AsyncSession, condition: ColumnElement[bool]) -> list[Offering]:
    """Return the matching offerings with branch, forms and occurrences loaded."""
    return await _fetch_offerings(session, _SELECT_OFFERINGS.where(condition))


async def lock_offerings(session: AsyncSession, condition: ColumnElement[bool]) -> list[Offering]:
    """Like load_offerings, and lock them."""
    statement = _SELECT_OFFERINGS.where(condition).with_for_update(of=Offering, key_share=True)
    return await _fetch_offerings(session, statement)


async def _fetch_offerings(session: AsyncSession, statement: Select[Offering]) -> list[Offering]:
    offerings = list(await session.scalars(statement))
    for offering in offerings:
        for occurrence in offering.occurrences:
            set_committed_value(occurrence, "offering", offering)
    return offerings


async def lock_remaining_class_dates(session: AsyncSession, series_id: UUID) -> list[Offering]:
    return await lock_offerings(session, _match_remaining_class_dates(series_id))


async def list_remaining_class_date_ids(session: AsyncSession, series_id: UUID) -> Sequence[UUID]:
    """Return the ids of the offerings that lock_remaining_class_dates locks, without a lock."""
    statement = select(Offering.id).where(_match_remaining_class_dates(series_id))
    return (await session.scalars(statement)).all()


def _match_remaining_class_dates(series_id: UUID) -> ColumnElement[bool]:
    return and_(Offering.series_id == series_id, Offering.ends_at > get_current_time())


async def lock_participants(session: AsyncSession, offerings: Collection[Offering]) -> None:
    """Lock all participants in one statement, so that reconcile_offering needs no further lock."""
    person_ids = await session.scalars(
        select(Participant.person_id).where(
            Participant.offering_id.in_(offering.id for offering in offerings),
            Participant.is_active,
        )
    )
    await lock_persons(session, set(person_ids))


def is_changeable(record: Occurrence | Offering) -> bool:
    return record.cancelled_at is None and record.ends_at > get_current_time()


async def lock_occurrences(
    session: AsyncSession, occurrence_id: UUID, *, include_following: bool
) -> OccurrenceSelection:
    """Lock an occurrence and optionally the later ones of its class series or program."""
    offering = (
        await session.scalars(
            select(Offering).join(Offering.occurrences).where(Occurrence.id == occurrence_id)
        )
    ).one()
    await lock_branch_spaces(session, offering.branch_id)
    if include_following and offering.series_id is not None:
        series = await lock_series(session, offering.series_id)
        offerings = await lock_remaining_class_dates(session, offering.series_id)
    else:
        series = None
        offerings = await lock_offerings(session, Offering.id == offering.id)

    occurrences = sorted(
        (item for offering in offerings for item in offering.occurrences if is_changeable(item)),
        key=lambda occurrence: occurrence.starts_at,
    )
    occurrence_ids = [occurrence.id for occurrence in occurrences]
    if occurrence_id not in occurrence_ids:
        raise ConflictError("session_closed", _("This session has ended or was cancelled."))
    remaining = occurrences[occurrence_ids.index(occurrence_id) :]
    return OccurrenceSelection(remaining if include_following else remaining[:1], series)
