"""Rules that must still hold after an offering's dates change."""

from collections.abc import Collection, Iterable
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.queries import find_closure, list_closures
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import IS_CONFIRMED_OR_HELD
from fieldhouse.registrations.overlaps import find_overlap_violations


def validate_registration_period(offering: Offering) -> None:
    if offering.registration_opens_at and offering.registration_opens_at >= offering.starts_at:
        message = _("Registration must open before the first meeting starts.")
        raise InvalidInputError({"registrationOpensAt": message})
    if offering.cancel_deadline and offering.cancel_deadline > offering.ends_at:
        message = _("The cancellation deadline can't be after the last meeting.")
        raise InvalidInputError({"cancelDeadline": message})


def ensure_occurrences_are_disjoint(occurrences: Iterable[Occurrence], timezone: str) -> None:
    scheduled = [occurrence for occurrence in occurrences if occurrence.cancelled_at is None]
    for earlier, later in pairwise(sorted(scheduled, key=lambda item: item.starts_at)):
        if later.starts_at < earlier.ends_at:
            start_time = format_date_time(later.starts_at, timezone)
            raise ConflictError(
                "meetings_overlap", _("Two meetings would overlap ({time}).", time=start_time)
            )


def validate_future_start(occurrence: Occurrence) -> None:
    if occurrence.starts_at <= get_current_time():
        raise InvalidInputError({"startTime": _("That date and time have already passed.")})


async def validate_sections(
    session: AsyncSession,
    space_id: UUID | None,
    first_section: int | None,
    last_section: int | None,
) -> None:
    if first_section is None or last_section is None:
        return
    section_count = await session.scalar(select(Space.section_count).where(Space.id == space_id))
    if section_count is None or section_count == 1:
        raise InvalidInputError({"firstSection": _("Choose a room that has lanes or sections.")})
    if not 1 <= first_section <= last_section <= section_count:
        message = _("Enter numbers from 1 to {count}, the lower one first.", count=section_count)
        raise InvalidInputError({"lastSection": message})


async def ensure_spaces_are_open(
    session: AsyncSession, occurrences: Collection[Occurrence], branch: Branch
) -> None:
    """Raise ConflictError if one of `occurrences`, which may be unflushed, is in a closure.

    Lock the branch's spaces first, as a new closure does.
    """
    if not occurrences:
        return
    ends_at = max(occurrence.ends_at for occurrence in occurrences)
    with session.no_autoflush:
        closures = await list_closures(session, branch.id, get_current_time(), ends_at)
    for item in occurrences:
        if closure := find_closure(closures, item.space_id, item.starts_at, item.ends_at):
            name = (closure.space or branch).name
            start_time = format_date_time(item.starts_at, branch.timezone)
            raise ConflictError(
                "space_closed", _("{space} is closed on {time}.", space=name, time=start_time)
            )


async def ensure_participants_are_free(session: AsyncSession, offering: Offering) -> None:
    """Raise ConflictError if an occurrence overlaps another booking of a locked participant."""
    person_ids = await session.scalars(
        select(Participant.person_id)
        .join_from(Participant, Registration)
        .where(Registration.offering_id == offering.id, IS_CONFIRMED_OR_HELD)
    )
    violations = await find_overlap_violations(session, [offering], person_ids.all())
    if overlaps := violations[offering.id]:
        # The other booking is not named, because it can belong to another branch.
        persons = await list_persons(session, overlaps.keys())
        raise ConflictError(
            "schedule_conflict",
            _(
                "That time overlaps another booking of {names}. "
                "Choose another time, or cancel one of the two bookings first.",
                names=", ".join(person.full_name for person in persons),
            ),
        )
