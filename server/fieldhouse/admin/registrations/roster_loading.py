"""An offering's participants, waitlist and attendance, in a fixed number of statements."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.admin.registrations.views import IS_ACTIVE
from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.ages import calculate_age
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import WAITLIST_POSITION
from fieldhouse.registrations.requirements import load_roster_forms
from fieldhouse.registrations.states import WAITLIST_STATES, RegistrationState, RegistrationStatus
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import IS_TICKET_VALID

_WAS_ACTIVE_AT_CANCELLATION = Registration.state_at_offering_cancellation != RegistrationState.DRAFT


@dataclass(frozen=True, kw_only=True)
class RosterRow:
    person: Person
    # On the offering's start date.
    age: int
    registration: Registration
    quantity: int
    waitlist_position: int | None
    has_signed_forms: bool
    scanned_ticket_count: int
    # By occurrence id.
    attendance: Mapping[UUID, AttendanceRecord]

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
    # The participants by last name, then the waitlist in its order.
    rows: Sequence[RosterRow]
    # The occurrences that have started or have a mark. An event has tickets instead.
    attendance_occurrences: Sequence[Occurrence]

    @property
    def taken_spot_count(self) -> int:
        return sum(row.quantity for row in self.rows if row.waitlist_position is None)


async def load_roster(session: AsyncSession, offering: Offering) -> Roster:
    """`offering.branch` must be loaded."""
    is_listed = IS_ACTIVE if offering.cancelled_at is None else _WAS_ACTIVE_AT_CANCELLATION
    participants = await session.execute(
        select(Person, Registration, Participant.quantity, WAITLIST_POSITION)
        .join_from(Participant, Registration)
        .join(Participant.person)
        .options(
            joinedload(Registration.household).joinedload(Household.head),
            joinedload(Registration.invoice),
        )
        .where(Registration.offering_id == offering.id, is_listed)
        .order_by(
            Registration.waitlist_sequence.nulls_first(),
            func.fold_text(Person.last_name),
            func.fold_text(Person.first_name),
            Person.id,
        )
    )
    forms = await load_roster_forms(session, offering.id)
    scanned_ticket_counts = await _count_scanned_tickets(session, offering)
    attendance = await _load_attendance(session, offering)
    rows = [
        RosterRow(
            person=person,
            age=calculate_age(person.date_of_birth, offering.start_date),
            registration=registration,
            quantity=quantity,
            waitlist_position=waitlist_position,
            has_signed_forms=forms.is_complete(person.id),
            scanned_ticket_count=scanned_ticket_counts[person.id],
            attendance=attendance[person.id],
        )
        for person, registration, quantity, waitlist_position in participants
    ]
    return Roster(rows, await _list_attendance_occurrences(session, offering))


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
    session: AsyncSession, offering: Offering
) -> defaultdict[UUID, dict[UUID, AttendanceRecord]]:
    """Return the records by person id and occurrence id."""
    records = await session.scalars(
        select(AttendanceRecord)
        .join(AttendanceRecord.occurrence)
        .where(Occurrence.offering_id == offering.id)
    )
    attendance: defaultdict[UUID, dict[UUID, AttendanceRecord]] = defaultdict(dict)
    for record in records:
        attendance[record.person_id][record.occurrence_id] = record
    return attendance


async def _list_attendance_occurrences(
    session: AsyncSession, offering: Offering
) -> Sequence[Occurrence]:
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
