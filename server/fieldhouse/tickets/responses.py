from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.section_labels import format_room
from fieldhouse.core.pagination import Page, RowPage
from fieldhouse.households.names import format_full_name
from fieldhouse.tickets.queries import EventRow
from fieldhouse.tickets.scanning import ScanOutcome, ScanResult, get_admission
from fieldhouse.tickets.schemas import (
    PreviousScan,
    ScannedTicket,
    ScannerEventResponse,
    ScannerTicket,
    ScanResponse,
)
from fieldhouse.visits.responses import find_check_in_response


def build_event_response(summary: EventRow) -> ScannerEventResponse:
    room = summary.space_name and format_room(
        summary.space_name, summary.section_unit, summary.first_section, summary.last_section
    )
    return ScannerEventResponse(
        id=summary.id,
        title=summary.title,
        category=summary.category,
        room=room,
        starts_at=summary.starts_at,
        ends_at=summary.ends_at,
        timezone=summary.timezone,
        ticket_count=summary.ticket_count,
        admitted_count=summary.admitted_count,
    )


def build_ticket_page(page: RowPage) -> Page[ScannerTicket]:
    tickets = [
        ScannerTicket(
            id=id,
            code=code,
            holder_name=format_full_name(first_name, last_name),
            scanned_at=scanned_at,
        )
        for id, code, scanned_at, first_name, last_name, *_sort_key in page.rows
    ]
    return Page[ScannerTicket](items=tickets, next_cursor=page.next_cursor)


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
