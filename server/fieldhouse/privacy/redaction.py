"""Removal of erased people's names from the records that are kept."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from typing import Any

from sqlalchemy import ColumnElement, Text, and_, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.announcements.models import Announcement
from fieldhouse.attendance.models import AbsenceReport, AttendanceEvent, AttendanceRecord
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice, InvoiceLine, LineType, Payment
from fieldhouse.catalog.models import Offering
from fieldhouse.core.search import match_search
from fieldhouse.households.models import Household, Person
from fieldhouse.incidents.models import GuardianSummary, Incident, IncidentNote
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.types import NotificationType
from fieldhouse.privacy.mentions import ANONYMOUS_NAME, NameRedactor, build_name_key
from fieldhouse.registrations.models import Registration
from fieldhouse.rentals.models import Rental
from fieldhouse.staff_tasks.models import Task, TaskItem

# A condition on one table, and the text columns to redact in the rows that meet it.
RedactionTarget = tuple[ColumnElement[bool], Sequence[InstrumentedAttribute[Any]]]

# Staff receive these about people of other households.
_STAFF_NOTIFICATION_TYPES = (
    NotificationType.MARK_REPLACED,
    NotificationType.PICKUP_FLAGGED,
    NotificationType.INCIDENT_REPORTED,
)

_TYPED_LINE_TYPES = (LineType.CHARGE, LineType.CREDIT)

# The name in the description of a line with a person_id, as in "Summer Day Camp: Summer × 2".
_LINE_NAME_PATTERN = r": [^:×]*( × \d+)?$"


async def redact_references(
    session: AsyncSession, *, household: Household, persons: Sequence[Person]
) -> None:
    """Remove the names that the server wrote, which are stored with the person's id."""
    person_ids = [person.id for person in persons]
    description = InvoiceLine.description.regexp_replace(
        _LINE_NAME_PATTERN, rf": {ANONYMOUS_NAME}\1"
    )
    await session.execute(
        update(InvoiceLine)
        .where(InvoiceLine.person_id.in_(person_ids))
        .values(description=description)
    )
    user_ids = select(User.id).join(User.person).where(Person.household_id == household.id)
    await session.execute(
        delete(Notification).where(
            Notification.user_id.in_(user_ids) | Notification.type.in_(_STAFF_NOTIFICATION_TYPES),
            Notification.named_person_ids.overlap(person_ids),
        )
    )
    await session.execute(
        delete(OutboxMessage).where(OutboxMessage.named_person_ids.overlap(person_ids))
    )


async def redact_mentions(
    session: AsyncSession,
    *,
    household: Household,
    persons: Sequence[Person],
    family_names: Collection[str],
) -> None:
    """Remove the names that people typed, from the household's and its branches' records."""
    single_names = {*family_names, *(person.first_name for person in persons)} - {""}
    titles = await session.scalars(
        select(Offering.title)
        .where(or_(*(match_search([Offering.title], name) for name in single_names)))
        .distinct()
    )
    # Outside the household, only a whole name identifies a person.
    redactor = NameRedactor(
        full_names=[
            name
            for person in persons
            if person.last_name
            for name in (person.full_name, f"{person.last_name} {person.first_name}")
        ],
        single_names=[person.first_name for person in persons if not person.last_name],
        titles=titles.all(),
    )
    await _redact_targets(session, redactor, _list_branch_targets(household))
    redactor = replace(redactor, single_names=single_names)
    await _redact_targets(session, redactor, _list_household_targets(household))
    redactor = replace(redactor, matches_inside_phrases=True)
    await _redact_targets(session, redactor, _list_typed_household_targets(household))


def _list_branch_targets(household: Household) -> list[RedactionTarget]:
    branch_ids = (
        select(Offering.branch_id)
        .join_from(Registration, Offering)
        .where(Registration.household_id == household.id)
        .union(select(Household.branch_id).filter_by(id=household.id))
    )
    incident_ids = select(Incident.id).where(Incident.branch_id.in_(branch_ids))
    task_ids = select(Task.id).where(Task.branch_id.in_(branch_ids))
    return [
        (
            Announcement.branch_id.in_(branch_ids),
            [
                Announcement.subject,
                Announcement.spanish_subject,
                Announcement.body,
                Announcement.spanish_body,
            ],
        ),
        (Incident.branch_id.in_(branch_ids), [Incident.people_involved, Incident.description]),
        (IncidentNote.incident_id.in_(incident_ids), [IncidentNote.text]),
        (GuardianSummary.incident_id.in_(incident_ids), [GuardianSummary.text]),
        (Task.branch_id.in_(branch_ids), [Task.title, Task.description]),
        (TaskItem.task_id.in_(task_ids), [TaskItem.text]),
        (AttendanceEvent.undone_pickup_id.is_not(None), [AttendanceEvent.reason]),
        (Notification.type.in_(_STAFF_NOTIFICATION_TYPES), [Notification.body]),
    ]


def _list_household_targets(household: Household) -> list[RedactionTarget]:
    person_ids = select(Person.id).where(Person.household_id == household.id)
    user_ids = select(User.id).where(User.person_id.in_(person_ids))
    emails = select(User.email).where(User.person_id.in_(person_ids))
    invoice_ids = select(Invoice.id).where(Invoice.household_id == household.id)
    is_typed_line = InvoiceLine.person_id.is_(None) | InvoiceLine.type.in_(_TYPED_LINE_TYPES)
    return [
        (Invoice.household_id == household.id, [Invoice.description]),
        (InvoiceLine.invoice_id.in_(invoice_ids) & is_typed_line, [InvoiceLine.description]),
        (AbsenceReport.person_id.in_(person_ids), [AbsenceReport.note]),
        (
            AttendanceEvent.person_id.in_(person_ids),
            [AttendanceEvent.adult_name, AttendanceEvent.reason],
        ),
        (AttendanceRecord.person_id.in_(person_ids), [AttendanceRecord.pickup_adult_name]),
        (Notification.user_id.in_(user_ids), [Notification.title, Notification.body]),
        (OutboxMessage.recipient.in_(emails), [OutboxMessage.subject, OutboxMessage.body]),
    ]


def _list_typed_household_targets(household: Household) -> list[RedactionTarget]:
    """Return the texts of which no part is an offering's stored title or a formatted date."""
    registration_ids = select(Registration.id).where(Registration.household_id == household.id)
    registration_invoice_ids = select(Registration.invoice_id).where(
        Registration.household_id == household.id, Registration.invoice_id.is_not(None)
    )
    is_desk_charge = and_(
        Invoice.household_id == household.id,
        Invoice.id.not_in(registration_invoice_ids),
        ~Invoice.lines.any(
            InvoiceLine.person_id.is_not(None) & InvoiceLine.type.not_in(_TYPED_LINE_TYPES)
        ),
    )
    charge_ids = select(Invoice.id).where(is_desk_charge)
    return [
        (is_desk_charge, [Invoice.description]),
        (InvoiceLine.invoice_id.in_(charge_ids), [InvoiceLine.description]),
        (Payment.household_id == household.id, [Payment.note, Payment.reversal_reason]),
        (Rental.registration_id.in_(registration_ids), [Rental.purpose, Rental.decline_reason]),
    ]


async def _redact_targets(
    session: AsyncSession, redactor: NameRedactor, targets: Sequence[RedactionTarget]
) -> None:
    keys = map(build_name_key, [*redactor.full_names, *redactor.single_names])
    pattern = "|".join(filter(None, keys))
    for condition, columns in targets:
        letters = func.fold_text(func.concat(*columns), type_=Text).regexp_replace(r"\s", "", "g")
        records = await session.scalars(
            select(columns[0].class_)
            .where(condition, letters.regexp_match(pattern))
            .with_for_update(key_share=True)
        )
        for record in records:
            for column in columns:
                if text := getattr(record, column.key):
                    setattr(record, column.key, redactor.redact_text(text))
