from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import StaffPrincipal
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.tickets.queries import (
    fetch_ticket_page,
    get_event,
    get_event_summary,
    list_event_summaries,
)
from fieldhouse.tickets.responses import (
    build_event_response,
    build_scan_response,
    build_ticket_page,
    load_admission_response,
)
from fieldhouse.tickets.scanning import ScanOutcome, admit_ticket
from fieldhouse.tickets.schemas import (
    ScanInput,
    ScannerEventResponse,
    ScannerTicket,
    ScannerTicketQuery,
    ScanResponse,
)
from fieldhouse.visits.check_in import check_in_person, find_card_holder
from fieldhouse.visits.responses import build_check_in_response

router = APIRouter(prefix="/scanner", tags=["scanner"])


@router.get("/events")
async def list_scanner_events(
    principal: StaffPrincipal, session: DatabaseSession
) -> list[ScannerEventResponse]:
    """Today's events at the caller's branch, and those elsewhere to which they are assigned."""
    return [build_event_response(row) for row in await list_event_summaries(session, principal)]


@router.get("/events/{id}")
async def get_scanner_event(
    id: UUID, principal: StaffPrincipal, session: DatabaseSession
) -> ScannerEventResponse:
    return build_event_response(await get_event_summary(session, principal, id))


@router.get("/events/{id}/tickets")
async def list_scanner_tickets(
    id: UUID,
    query: Annotated[ScannerTicketQuery, Query()],
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> Page[ScannerTicket]:
    event = await get_event(session, principal, id)
    page = await fetch_ticket_page(session, event_id=event.id, search=query.search, query=query)
    return build_ticket_page(page)


@router.post("/events/{id}/scans")
@register_result_loader(load_admission_response)
async def scan_ticket(
    id: UUID,
    body: ScanInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> ScanResponse:
    """A refused ticket is a 200 response whose outcome gives the reason."""
    event = await get_event(session, principal, id)
    if not await write.claim_key(session):
        return await load_admission_response(session, principal, *write.result_ids)
    result = await admit_ticket(
        session, event_id=event.id, code=body.code, user_id=principal.user_id
    )
    if result.outcome is ScanOutcome.UNKNOWN_CODE:
        branch = await session.get_one(Branch, event.branch_id)
        return await _scan_card(session, write, branch, body.code)
    if result.ticket and result.outcome is ScanOutcome.ADMITTED:
        write.record_result(result.ticket.id)
    else:
        await write.release_key(session)
    return build_scan_response(result)


@router.post("/cards")
@register_result_loader(load_admission_response)
async def scan_member_card(
    body: ScanInput, write: CurrentWrite, principal: StaffPrincipal, session: DatabaseSession
) -> ScanResponse:
    """Check the card's holder in at the caller's branch. A denial is a 200 response."""
    if not await write.claim_key(session):
        return await load_admission_response(session, principal, *write.result_ids)
    branch = await session.get_one(Branch, principal.staff_branch_id)
    return await _scan_card(session, write, branch, body.code)


async def _scan_card(
    session: AsyncSession, write: IdempotentWrite, branch: Branch, code: str
) -> ScanResponse:
    holder = await find_card_holder(session, code)
    if holder is None:
        await write.release_key(session)
        return ScanResponse(outcome=ScanOutcome.UNKNOWN_CODE)
    check_in = await check_in_person(session, person_id=holder.id, branch=branch)
    if check_in.visit:
        write.record_result(check_in.visit.id)
    else:
        await write.release_key(session)
    return ScanResponse(
        outcome=ScanOutcome.MEMBER_CARD,
        check_in=await build_check_in_response(session, check_in, branch),
    )
