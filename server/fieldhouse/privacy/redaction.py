"""Replacement of erased people's names in the records that are kept."""

import re
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice, InvoiceLine, Payment
from fieldhouse.catalog.models import Offering
from fieldhouse.health.models import Contact
from fieldhouse.households.models import Household, Person
from fieldhouse.incidents.models import Incident, IncidentNote
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification
from fieldhouse.registrations.models import Registration
from fieldhouse.rentals.models import Rental

ANONYMOUS_NAME = "Deleted member"

# A condition on one table, and the text columns to redact in the rows that meet it.
RedactionTarget = tuple[ColumnElement[bool], Sequence[InstrumentedAttribute[Any]]]


async def redact_mentions(
    session: AsyncSession, *, household: Household, persons: Sequence[Person]
) -> None:
    """Remove the names of `persons` from household records and their branches' incidents."""
    full_names = {person.full_name for person in persons}
    first_names = {person.first_name for person in persons}
    await redact_household_text(session, household_id=household.id, names=full_names | first_names)

    # Only a full name identifies a person among contacts and in incident reports.
    pattern = f"(?i){_build_name_pattern(full_names)}"
    person_ids = select(Person.id).where(Person.household_id == household.id)
    await session.execute(
        delete(Contact).where(Contact.person_id.in_(person_ids), Contact.name.regexp_match(pattern))
    )
    visited_branch_ids = (
        select(Offering.branch_id)
        .join_from(Registration, Offering)
        .where(Registration.household_id == household.id)
    )
    is_at_branch = or_(
        Incident.branch_id == household.branch_id, Incident.branch_id.in_(visited_branch_ids)
    )
    incident_ids = select(Incident.id).where(is_at_branch)
    targets: list[RedactionTarget] = [
        (is_at_branch, [Incident.people_involved, Incident.description]),
        (IncidentNote.incident_id.in_(incident_ids), [IncidentNote.text]),
    ]
    await _replace_pattern(session, pattern, targets)


async def redact_household_text(
    session: AsyncSession, *, household_id: UUID, names: set[str]
) -> None:
    """Replace `names` case-sensitively, so that the name Will leaves the word "will" intact."""
    person_ids = select(Person.id).where(Person.household_id == household_id)
    user_ids = select(User.id).where(User.person_id.in_(person_ids))
    emails = select(User.email).where(User.person_id.in_(person_ids))
    invoice_ids = select(Invoice.id).where(Invoice.household_id == household_id)
    registration_ids = select(Registration.id).where(Registration.household_id == household_id)
    targets: list[RedactionTarget] = [
        (Invoice.household_id == household_id, [Invoice.description]),
        (InvoiceLine.invoice_id.in_(invoice_ids), [InvoiceLine.description]),
        (Payment.household_id == household_id, [Payment.note]),
        (Rental.registration_id.in_(registration_ids), [Rental.purpose, Rental.decline_reason]),
        (AttendanceRecord.person_id.in_(person_ids), [AttendanceRecord.pickup_adult_name]),
        (Notification.user_id.in_(user_ids), [Notification.title, Notification.body]),
        (OutboxMessage.recipient.in_(emails), [OutboxMessage.subject, OutboxMessage.body]),
    ]
    # The longest match wins, so ANONYMOUS_NAME keeps an earlier replacement from being repeated.
    await _replace_pattern(session, _build_name_pattern(names | {ANONYMOUS_NAME}), targets)


def _build_name_pattern(names: Collection[str]) -> str:
    """Return a PostgreSQL regular expression that matches any of `names` as whole words."""
    return rf"(?<!\w)({'|'.join(map(re.escape, names))})(?!\w)"


async def _replace_pattern(
    session: AsyncSession, pattern: str, targets: Sequence[RedactionTarget]
) -> None:
    for condition, columns in targets:
        await session.execute(
            update(columns[0].class_)
            .where(condition, or_(*(column.regexp_match(pattern) for column in columns)))
            .values(
                {column: column.regexp_replace(pattern, ANONYMOUS_NAME, "g") for column in columns}
            )
        )
