"""Admission of a ticket at an event's entrance."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import IS_TICKET_VALID

_SELECT_TICKET = (
    select(Ticket, IS_TICKET_VALID)
    .join(Ticket.registration)
    .options(
        contains_eager(Ticket.registration)
        .joinedload(Registration.offering)
        .joinedload(Offering.branch),
        joinedload(Ticket.person),
        joinedload(Ticket.scanned_by_user).joinedload(User.person),
    )
)


class ScanOutcome(StrEnum):
    ADMITTED = "admitted"
    ALREADY_SCANNED = "already_scanned"
    CANCELLED = "cancelled"
    WRONG_EVENT = "wrong_event"
    UNKNOWN_CODE = "unknown_code"
    # The code is a member number, which admits to the building and not to an event.
    MEMBER_CARD = "member_card"


@dataclass(frozen=True)
class ScanResult:
    outcome: ScanOutcome
    # None for UNKNOWN_CODE.
    ticket: Ticket | None


async def admit_ticket(
    session: AsyncSession, *, event_id: UUID, code: str, user_id: UUID
) -> ScanResult:
    # The offering's lock orders this scan against other scans and against a cancellation.
    await lock_offering(session, event_id)
    row = (await session.execute(_SELECT_TICKET.where(Ticket.code == code))).first()
    if row is None:
        return ScanResult(ScanOutcome.UNKNOWN_CODE, None)
    ticket, is_valid = row
    if not is_valid:
        return ScanResult(ScanOutcome.CANCELLED, ticket)
    if ticket.registration.offering_id != event_id:
        return ScanResult(ScanOutcome.WRONG_EVENT, ticket)

    if ticket.scanned_at is not None:
        return ScanResult(ScanOutcome.ALREADY_SCANNED, ticket)
    ticket.scanned_at = get_current_time()
    ticket.scanned_by_user_id = user_id
    return ScanResult(ScanOutcome.ADMITTED, ticket)


async def get_admission(session: AsyncSession, *, ticket_id: UUID, user_id: UUID) -> ScanResult:
    """Return the result of the scan by which `user_id` admitted the ticket."""
    ticket = await session.scalar(
        _SELECT_TICKET.where(Ticket.id == ticket_id, Ticket.scanned_by_user_id == user_id)
    )
    if ticket is None:
        raise NotFoundError
    return ScanResult(ScanOutcome.ADMITTED, ticket)
