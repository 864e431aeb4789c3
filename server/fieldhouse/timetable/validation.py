"""Rules that must still hold after an offering's dates change."""

from collections.abc import Collection, Iterable
from itertools import pairwise, product

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.closures.models import Closure
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import IS_CONFIRMED_OR_HELD
from fieldhouse.registrations.participation import find_overlap_violations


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


async def ensure_spaces_are_open(
    session: AsyncSession, occurrences: Collection[Occurrence], timezone: str
) -> None:
    """Raise ConflictError if one of `occurrences`, which may be unflushed, is in a closure."""
    space_ids = {occurrence.space_id for occurrence in occurrences}
    closures = await session.scalars(
        select(Closure)
        .options(joinedload(Closure.space))
        .where(Closure.space_id.in_(space_ids), Closure.ends_at > get_current_time())
        .execution_options(autoflush=False)
    )
    for occurrence, closure in product(occurrences, closures):
        if closure.starts_at < occurrence.ends_at and occurrence.starts_at < closure.ends_at:
            start_time = format_date_time(occurrence.starts_at, timezone)
            raise ConflictError(
                "space_closed",
                _("{space} is closed on {time}.", space=closure.space.name, time=start_time),
            )


async def ensure_participants_are_free(session: AsyncSession, offering: Offering) -> None:
    """Raise ConflictError if an occurrence overlaps another booking of a locked participant."""
    person_ids = await session.scalars(
        select(Participant.person_id)
        .join_from(Participant, Registration)
        .where(Registration.offering_id == offering.id, IS_CONFIRMED_OR_HELD)
    )
    overlaps = await find_overlap_violations(session, offering, person_ids.all())
    if overlaps:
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
