"""A space and what renting it needs. Existing rentals keep their time and prices."""

from collections.abc import Collection, Sequence
from dataclasses import asdict, dataclass
from datetime import time
from itertools import combinations, pairwise
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import lock_spaces
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import has_same_words
from fieldhouse.core.uniqueness import is_name_taken
from fieldhouse.rentals.models import Extra, ExtraSnapshot, OpeningHours


@dataclass(frozen=True, order=True)
class OpeningPeriod:
    weekday: int
    opens_at: time
    closes_at: time

    @property
    def end_time(self) -> time:
        """`closes_at` for comparisons, in which 00:00 is the end of the day."""
        return time.max if self.closes_at == time.min else self.closes_at


async def list_spaces(session: AsyncSession, branch_id: UUID) -> Sequence[Space]:
    statement = select(Space).filter_by(branch_id=branch_id).order_by(Space.name)
    return (await session.scalars(statement)).all()


async def ensure_space_name_is_unused(
    session: AsyncSession, *, branch_id: UUID, name: str, excluded_id: UUID | None = None
) -> None:
    is_at_branch = Space.branch_id == branch_id
    if await is_name_taken(session, Space.name, name, is_at_branch, excluded_id=excluded_id):
        raise InvalidInputError({"name": _("This branch already has a space with that name.")})


async def validate_section_count(
    session: AsyncSession, *, space_id: UUID, section_count: int
) -> None:
    """Refuse a count below a section that an upcoming occurrence uses. Lock the space first."""
    highest_section = await session.scalar(
        select(func.max(Occurrence.last_section)).where(
            Occurrence.space_id == space_id,
            Occurrence.cancelled_at.is_(None),
            Occurrence.ends_at > get_current_time(),
        )
    )
    if highest_section is not None and highest_section > section_count:
        message = _(
            "An upcoming session uses number {number}. Move it first.", number=highest_section
        )
        raise InvalidInputError({"sectionCount": message})


async def delete_space(session: AsyncSession, *, space_id: UUID) -> None:
    await lock_spaces(session, [space_id])
    if await session.scalar(select(exists().where(Occurrence.space_id == space_id))):
        raise ConflictError(
            "space_in_use", _("A space with past or upcoming sessions can't be deleted.")
        )
    await session.execute(delete(Space).filter_by(id=space_id))


async def replace_opening_hours(
    session: AsyncSession, *, space_id: UUID, periods: Collection[OpeningPeriod]
) -> None:
    if any(period.end_time <= period.opens_at for period in periods):
        raise InvalidInputError({"periods": _("The end must be after the start.")})
    for earlier, later in pairwise(sorted(periods)):
        if earlier.weekday == later.weekday and later.opens_at < earlier.end_time:
            raise InvalidInputError({"periods": _("Two sets of hours overlap on the same day.")})

    await lock_spaces(session, [space_id])
    await session.execute(delete(OpeningHours).filter_by(space_id=space_id))
    session.add_all(OpeningHours(space_id=space_id, **asdict(period)) for period in periods)


async def replace_extras(
    session: AsyncSession, *, space_id: UUID, extras: Sequence[ExtraSnapshot]
) -> None:
    """An extra with an unchanged name keeps its id, which a member's open form refers to."""
    await lock_spaces(session, [space_id])
    stored_extras = await session.scalars(select(Extra).filter_by(space_id=space_id))
    unused_extras = {extra.name: extra for extra in stored_extras}
    for first, second in combinations([extra["name"] for extra in extras], 2):
        is_stored_pair = first != second and {first, second} <= unused_extras.keys()
        if has_same_words(first, second) and not is_stored_pair:
            raise InvalidInputError({"extras": _("Give each extra a different name.")})

    for values in extras:
        extra = unused_extras.pop(values["name"], Extra(space_id=space_id, name=values["name"]))
        extra.price_cents = values["price_cents"]
        session.add(extra)
    for extra in unused_extras.values():
        await session.delete(extra)
