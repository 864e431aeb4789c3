"""The occurrences and registrations that a closure affects."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.checkout.offering_changes import list_open_registrations
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import find_closure
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.timetable.locking import (
    is_changeable,
    load_offerings,
    lock_branch_spaces,
    lock_offerings,
)

MAX_CLOSURE_DURATION = timedelta(days=366)
# A year of 54 sessions a day. The preview's checkboxes must fit in MAX_FORM_FIELD_COUNT.
MAX_AFFECTED_OCCURRENCE_COUNT = 20_000


class Outcome(StrEnum):
    # The offering has no other occurrence, so its registrations are cancelled and refunded.
    OFFERING_CANCELLED = "offering_cancelled"
    # The program continues with its other occurrences.
    OCCURRENCE_CANCELLED = "occurrence_cancelled"
    # The occurrence has started, so it keeps its roster and attendance.
    INTERRUPTED = "interrupted"


@dataclass(frozen=True)
class ClosureImpact:
    # In order of time. Each occurrence has its offering and branch loaded.
    outcomes: dict[Occurrence, Outcome]
    # The registrations for those offerings that have not ended, including drafts.
    registrations: list[Registration]

    @property
    def submitted_registrations(self) -> list[Registration]:
        return [item for item in self.registrations if item.state is not RegistrationState.DRAFT]

    @property
    def cancelled_offerings(self) -> set[Offering]:
        return {item.offering for item in self.list_occurrences(Outcome.OFFERING_CANCELLED)}

    @property
    def cancelled_registrations(self) -> list[Registration]:
        offerings = self.cancelled_offerings
        return [item for item in self.registrations if item.offering in offerings]

    def list_occurrences(self, outcome: Outcome) -> list[Occurrence]:
        return [occurrence for occurrence, value in self.outcomes.items() if value is outcome]


def validate_closure(closure: Closure) -> None:
    if closure.ends_at <= closure.starts_at:
        raise InvalidInputError({"endsAt": _("The end must be after the start.")})
    if closure.ends_at <= get_current_time():
        raise InvalidInputError({"endsAt": _("That date and time have already passed.")})
    if closure.ends_at - closure.starts_at > MAX_CLOSURE_DURATION:
        raise InvalidInputError({"endsAt": _("Schedule up to a year at a time.")})


async def list_affected_offering_ids(session: AsyncSession, closure: Closure) -> Sequence[UUID]:
    return (await session.scalars(select(Offering.id).where(_match_offerings(closure)))).all()


async def preview_impact(session: AsyncSession, closure: Closure) -> ClosureImpact:
    """Return what the unsaved `closure` would affect, without a lock."""
    validate_closure(closure)
    offerings = await load_offerings(session, _match_offerings(closure))
    return await _build_impact(session, closure, offerings, kept_occurrence_ids=())


async def lock_impact(
    session: AsyncSession, closure: Closure, kept_occurrence_ids: Collection[UUID]
) -> ClosureImpact:
    validate_closure(closure)
    await lock_branch_spaces(session, closure.branch_id)
    offerings = await lock_offerings(session, _match_offerings(closure))
    return await _build_impact(session, closure, offerings, kept_occurrence_ids)


def count_scheduled_occurrences(offering: Offering) -> int:
    return sum(occurrence.cancelled_at is None for occurrence in offering.occurrences)


def _match_offerings(closure: Closure) -> ColumnElement[bool]:
    starts_at = max(closure.starts_at, get_current_time())
    offering_ids = select(Occurrence.offering_id).where(
        Occurrence.space_id == closure.space_id if closure.space_id else true(),
        match_scheduled_between(starts_at, closure.ends_at),
    )
    return and_(Offering.branch_id == closure.branch_id, Offering.id.in_(offering_ids))


async def _build_impact(
    session: AsyncSession,
    closure: Closure,
    offerings: Sequence[Offering],
    kept_occurrence_ids: Collection[UUID],
) -> ClosureImpact:
    occurrences = [
        item
        for offering in offerings
        for item in offering.occurrences
        if is_changeable(item)
        and item.id not in kept_occurrence_ids
        and find_closure([closure], item.space_id, item.starts_at, item.ends_at)
    ]
    if len(occurrences) > MAX_AFFECTED_OCCURRENCE_COUNT:
        message = _("That's too many sessions for one closure. Split it into shorter periods.")
        raise InvalidInputError({"endsAt": message})
    occurrences.sort(key=lambda item: (item.starts_at, item.offering.title, item.id))
    now = get_current_time()
    cancelled_counts = Counter(item.offering for item in occurrences if item.starts_at > now)

    outcomes = {}
    for item in occurrences:
        if item.starts_at <= now:
            outcomes[item] = Outcome.INTERRUPTED
        elif cancelled_counts[item.offering] == count_scheduled_occurrences(item.offering):
            outcomes[item] = Outcome.OFFERING_CANCELLED
        else:
            outcomes[item] = Outcome.OCCURRENCE_CANCELLED
    registrations = await list_open_registrations(session, {item.offering for item in occurrences})
    return ClosureImpact(outcomes, registrations)
