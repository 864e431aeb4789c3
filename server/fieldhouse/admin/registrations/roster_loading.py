"""An offering's participants, waitlist and attendance, in a fixed number of statements."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.admin.registrations.views import IS_ACTIVE
from fieldhouse.attendance.models import AttendanceRecord, Mark
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.ages import calculate_age
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations.models import Participant, PastEnrollment, Registration
from fieldhouse.registrations.occupancy import WAITLIST_POSITION
from fieldhouse.registrations.requirements import load_roster_forms
from fieldhouse.registrations.states import WAITLIST_STATES, RegistrationState, RegistrationStatus
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import IS_TICKET_VALID

ATTENDANCE_PARTITION_SIZE = 3000

_WAS_ACTIVE_AT_CANCELLATION = Registration.state_at_offering_cancellation != RegistrationState.DRAFT
_REGISTRATION_LOAD_OPTIONS = (
    joinedload(Registration.household).joinedload(Household.head),
    joinedload(Registration.invoice),
)


class Attendance(NamedTuple):
    """The displayed columns of an AttendanceRecord. A year's export has tens of thousands."""

    mark: Mark | None
    picked_up_at: datetime | None
    pickup_adult_name: str | None
    is_pickup_flagged: bool

    @property
    def label(self) -> str:
        return self.mark.capitalize() if self.mark else ""


@dataclass(frozen=True, kw_only=True)
class RosterRow:
    person: Person
    # On the offering's start date.
    age: int
    registration: Registration
    quantity: int
    extra_names: Sequence[str]
    waitlist_position: int | None
    has_signed_forms: bool
    scanned_ticket_count: int
    # By occurrence id.
    attendance: Mapping[UUID, Attendance]
    # The first and last start among the attendance occurrences with the person on their roster.
    enrolled_span: tuple[datetime, datetime] | None
    has_withdrawn: bool

    def was_enrolled_for(self, occurrence: Occurrence) -> bool:
        span = self.enrolled_span
        return span is not None and span[0] <= occurrence.starts_at <= span[1]

    @property
    def contact(self) -> Person:
        return self.registration.household.head or self.person

    @property
    def is_confirmed(self) -> bool:
        return self.registration.state is RegistrationState.CONFIRMED

    @property
    def is_waitlisted(self) -> bool:
        return self.registration.status is RegistrationStatus.WAITLISTED

    @property
    def was_waitlisted(self) -> bool:
        return self.registration.state_at_offering_cancellation in WAITLIST_STATES

    @property
    def is_payment_due(self) -> bool:
        invoice = self.registration.invoice
        return invoice is not None and invoice.status is InvoiceStatus.OPEN


@dataclass(frozen=True)
class Roster:
    # The participants by last name, the waitlist in its order, then those who withdrew after
    # an occurrence.
    rows: Sequence[RosterRow]
    attendance_occurrences: Sequence[Occurrence]

    @property
    def extra_counts(self) -> Counter[str]:
        return Counter(name for row in self.rows for name in row.extra_names)

    @property
    def signed_up_spot_count(self) -> int:
        return sum(row.quantity for row in self.rows if not row.is_waitlisted)

    @property
    def offered_spot_count(self) -> int:
        return sum(
            row.quantity for row in self.rows if row.registration.state is RegistrationState.OFFERED
        )


async def load_roster(
    session: AsyncSession, offering: Offering, occurrences: Sequence[Occurrence]
) -> Roster:
    """Return the roster with its attendance at `occurrences`. `offering.branch` must be loaded."""
    is_listed = IS_ACTIVE if offering.cancelled_at is None else _WAS_ACTIVE_AT_CANCELLATION
    result = await session.execute(
        select(Person, Registration, Participant, WAITLIST_POSITION)
        .join_from(Participant, Registration)
        .join(Participant.person)
        .options(*_REGISTRATION_LOAD_OPTIONS)
        .where(Registration.offering_id == offering.id, is_listed)
        .order_by(
            Registration.waitlist_sequence.nulls_first(),
            func.fold_text(Person.last_name),
            func.fold_text(Person.first_name),
            Person.id,
        )
    )
    participants = result.all()
    spans = await _load_enrolled_spans(session, occurrences)
    withdrawn_ids = spans.keys() - {row.Person.id for row in participants}
    withdrawals = await _list_withdrawals(session, offering, withdrawn_ids)
    entries = [
        *participants,
        *((person, registration, None, None) for person, registration in withdrawals),
    ]
    forms = await load_roster_forms(session, offering.id)
    scanned_ticket_counts = await _count_scanned_tickets(session, offering)
    attendance = await _load_attendance(session, occurrences)
    rows = [
        RosterRow(
            person=person,
            age=calculate_age(person.date_of_birth, offering.start_date),
            registration=registration,
            quantity=participant.quantity if participant else 0,
            extra_names=participant.extra_names if participant else [],
            waitlist_position=waitlist_position,
            has_signed_forms=forms.is_complete(person.id),
            scanned_ticket_count=scanned_ticket_counts[person.id],
            attendance=attendance[person.id],
            enrolled_span=spans.get(person.id),
            has_withdrawn=person.id in withdrawn_ids,
        )
        for person, registration, participant, waitlist_position in entries
    ]
    return Roster(rows, occurrences)


async def _load_enrolled_spans(
    session: AsyncSession, occurrences: Sequence[Occurrence]
) -> dict[UUID, tuple[datetime, datetime]]:
    rows = await session.execute(
        select(
            ENROLLMENTS.c.person_id, func.min(Occurrence.starts_at), func.max(Occurrence.starts_at)
        )
        .join_from(Occurrence, ENROLLMENTS, true())
        .where(Occurrence.id.in_([item.id for item in occurrences]), IS_ON_ROSTER)
        .group_by(ENROLLMENTS.c.person_id)
    )
    return {person_id: (first_start, last_start) for person_id, first_start, last_start in rows}


async def _list_withdrawals(
    session: AsyncSession, offering: Offering, person_ids: Collection[UUID]
) -> list[tuple[Person, Registration]]:
    """Return each person with the registration that they left last."""
    rows = await session.execute(
        select(Person, Registration)
        .join_from(PastEnrollment, Registration)
        .join(Person, Person.id == PastEnrollment.person_id)
        .options(*_REGISTRATION_LOAD_OPTIONS)
        .where(PastEnrollment.offering_id == offering.id, Person.id.in_(person_ids))
        .order_by(func.fold_text(Person.last_name), Person.id, PastEnrollment.ended_at)
    )
    return list({row.Person: row.Registration for row in rows}.items())


async def _count_scanned_tickets(session: AsyncSession, offering: Offering) -> Counter[UUID]:
    person_ids = await session.scalars(
        select(Ticket.person_id)
        .join(Ticket.registration)
        .where(
            Registration.offering_id == offering.id, IS_TICKET_VALID, Ticket.scanned_at.is_not(None)
        )
    )
    return Counter(person_ids)


async def _load_attendance(
    session: AsyncSession, occurrences: Sequence[Occurrence]
) -> defaultdict[UUID, dict[UUID, Attendance]]:
    """Return the attendance by person id and occurrence id."""
    rows = await session.stream(
        select(
            AttendanceRecord.person_id,
            AttendanceRecord.occurrence_id,
            AttendanceRecord.mark,
            AttendanceRecord.picked_up_at,
            AttendanceRecord.pickup_adult_name,
            AttendanceRecord.is_pickup_flagged,
        ).where(AttendanceRecord.occurrence_id.in_([item.id for item in occurrences]))
    )
    attendance: defaultdict[UUID, dict[UUID, Attendance]] = defaultdict(dict)
    # The process serves other requests while it waits for the next partition.
    async for partition in rows.partitions(ATTENDANCE_PARTITION_SIZE):
        for person_id, occurrence_id, *values in partition:
            attendance[person_id][occurrence_id] = Attendance._make(values)
    return attendance


async def list_attendance_occurrences(
    session: AsyncSession, offering: Offering
) -> Sequence[Occurrence]:
    """Return the occurrences that have started or have a mark. An event has tickets instead."""
    if offering.kind is OfferingKind.EVENT:
        return []
    has_started = Occurrence.cancelled_at.is_(None) & (Occurrence.starts_at <= get_current_time())
    has_mark = exists().where(AttendanceRecord.occurrence_id == Occurrence.id)
    occurrences = await session.scalars(
        select(Occurrence)
        .where(Occurrence.offering_id == offering.id, has_started | has_mark)
        .order_by(Occurrence.starts_at)
    )
    return occurrences.all()
