"""Confirmed bookings that overlap a waitlist entry and so prevent its promotion."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.core.sweep_failures import commit_or_skip_record
from fieldhouse.households.models import Person
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, IS_WAITING
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.views import AnyRegistration
from fieldhouse.registrations.waitlist_notifications import notify_overlap

# The unaliased entities are the booking's.
_entry_participant = aliased(Participant)
_entry_occurrence = aliased(Occurrence)

_SELECT_OVERLAPPED_ENTRY_IDS = (
    select(_entry_participant.registration_id.label("entry_id"))
    .select_from(_entry_participant)
    .join(Participant, Participant.person_id == _entry_participant.person_id)
    .join(Registration, Registration.id == Participant.registration_id)
    .join(Occurrence, Occurrence.offering_id == Registration.offering_id)
    .join(_entry_occurrence, _entry_occurrence.offering_id == _entry_participant.offering_id)
    .where(
        Registration.state == RegistrationState.CONFIRMED,
        Occurrence.cancelled_at.is_(None),
        _entry_occurrence.cancelled_at.is_(None),
        Occurrence.starts_at < _entry_occurrence.ends_at,
        _entry_occurrence.starts_at < Occurrence.ends_at,
    )
)
_SELECT_OVERLAPS = (
    _SELECT_OVERLAPPED_ENTRY_IDS.add_columns(
        Participant.registration_id.label("booking_id"),
        Participant.person_id,
        Person.first_name,
        Offering.title,
        Occurrence.starts_at,
        Branch.timezone,
    )
    .join(Participant.person)
    .join(Registration.offering)
    .join(Offering.branch)
    .where(Offering.ends_at > CURRENT_TIME)
    .order_by(Person.color_index, Occurrence.starts_at, Offering.title, Registration.id)
)

_overlapped = _SELECT_OVERLAPPED_ENTRY_IDS.subquery("overlapped")
# A column for a query on Registration. Where it is false, load_overlap_warnings finds nothing.
HAS_OVERLAP = and_(
    Registration.waitlist_sequence.is_not(None),
    exists().where(_overlapped.c.entry_id == Registration.id),
)

_SELECT_PROMOTABLE_IDS = (
    select(Registration.id)
    .join(Registration.offering)
    .where(
        Registration.waitlist_sequence.is_not(None),
        IS_WAITING,
        Offering.registration_closes_at > CURRENT_TIME,
    )
    .correlate(None)
)

_SELECT_MEMBER_OVERLAPS = _SELECT_OVERLAPS.where(
    match_any_id(_entry_participant.registration_id, "entry_ids"),
    match_any_id(_entry_participant.person_id, "person_ids"),
)


@dataclass(frozen=True)
class _Overlap:
    booking_id: UUID
    warning: LazyText


async def load_overlap_warnings(
    session: AsyncSession, principal: Principal, registrations: Iterable[AnyRegistration]
) -> dict[UUID, str]:
    """Return the warnings about the people whom `principal` manages, by registration id."""
    entry_ids = [
        item.id
        for item in registrations
        if get_effective_state(item) is RegistrationState.WAITING
        and item.offering.registration_closes_at > get_current_time()
    ]
    if not entry_ids:
        return {}
    rows = await session.execute(
        _SELECT_MEMBER_OVERLAPS,
        {"entry_ids": entry_ids, "person_ids": list(principal.managed_person_ids)},
    )
    return {
        entry_id: " ".join(str(overlap.warning) for overlap in overlaps_by_person.values())
        for entry_id, overlaps_by_person in _group_overlaps(rows).items()
    }


async def report_new_overlaps(session: AsyncSession) -> None:
    """Notify once of each overlap, whether a booking, a promotion or a changed time caused it."""
    rows = await session.execute(
        _SELECT_OVERLAPS.where(_entry_participant.registration_id.in_(_SELECT_PROMOTABLE_IDS))
    )
    overlaps = _group_overlaps(rows)
    reported_ids = await session.execute(
        select(Registration.id, Registration.reported_overlap_id).where(
            Registration.id.in_(list(overlaps))
        )
    )
    for entry_id, reported_overlap_id in reported_ids.all():
        booking_ids = [overlap.booking_id for overlap in overlaps[entry_id].values()]
        if reported_overlap_id in booking_ids:
            continue
        async with commit_or_skip_record(session, Registration, entry_id):
            entry = await lock_registration(session, entry_id)
            if (
                entry.state is RegistrationState.WAITING
                and entry.reported_overlap_id not in booking_ids
            ):
                entry.reported_overlap_id = booking_ids[0]
                warnings = {
                    person_id: item.warning for person_id, item in overlaps[entry_id].items()
                }
                await notify_overlap(session, entry, warnings)


def _group_overlaps(rows: Iterable[Row[*tuple[Any, ...]]]) -> dict[UUID, dict[UUID, _Overlap]]:
    """Return each person's earliest overlap, by entry id and person id."""
    overlaps: dict[UUID, dict[UUID, _Overlap]] = defaultdict(dict)
    for row in rows:
        warning = _(
            "{name} is booked for {title} ({time}), which overlaps. "
            "This waitlist will skip {name} unless you cancel that booking.",
            name=row.first_name,
            title=row.title,
            time=format_date_time(row.starts_at, row.timezone),
        )
        overlaps[row.entry_id].setdefault(row.person_id, _Overlap(row.booking_id, warning))
    return overlaps
