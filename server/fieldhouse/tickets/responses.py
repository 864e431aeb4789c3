from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.tickets.queries import ScannerEvent
from fieldhouse.tickets.scanning import ScanOutcome, ScanResult, get_admission
from fieldhouse.tickets.schemas import (
    PreviousScan,
    ScannedTicket,
    ScannerEventResponse,
    ScanResponse,
)
from fieldhouse.visits.responses import find_check_in_response


def build_event_response(event: ScannerEvent) -> ScannerEventResponse:
    occurrence, offering = event.occurrence, event.occurrence.offering
    return ScannerEventResponse(
        id=offering.id,
        title=offering.title,
        category=offering.category,
        room=occurrence.room,
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        timezone=offering.branch.timezone,
        ticket_count=event.ticket_count,
        admitted_count=event.admitted_count,
    )


def build_scan_response(result: ScanResult) -> ScanResponse:
    ticket = result.ticket
    if ticket is None:
        return ScanResponse(outcome=result.outcome)
    offering = ticket.registration.offering
    is_already_scanned = result.outcome is ScanOutcome.ALREADY_SCANNED
    return ScanResponse(
        outcome=result.outcome,
        ticket=ScannedTicket(
            holder_name=ticket.person.full_name,
            event_title=offering.title,
            event_starts_at=offering.starts_at,
            branch_name=offering.branch.name,
            timezone=offering.branch.timezone,
        ),
        previous_scan=PreviousScan.model_validate(ticket) if is_already_scanned else None,
    )


async def load_admission_response(
    session: AsyncSession, principal: Principal, record_id: UUID
) -> ScanResponse:
    """`record_id` identifies the visit of a member card, or else a ticket."""
    if check_in := await find_check_in_response(session, record_id):
        return ScanResponse(outcome=ScanOutcome.MEMBER_CARD, check_in=check_in)
    result = await get_admission(session, ticket_id=record_id, user_id=principal.user_id)
    return build_scan_response(result)
