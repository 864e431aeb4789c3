from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.catalog.eligibility import RuleViolation, find_registration_window_violation
from fieldhouse.catalog.groups import get_program_label
from fieldhouse.catalog.occurrence_summaries import OccurrenceSummary, summarize_occurrences
from fieldhouse.checkout import ticket_returns
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.checkout.responses import load_payment_summary
from fieldhouse.checkout.schemas.changes import (
    TicketReturnQuote,
    TransferCreate,
    TransferOption,
    TransferOptions,
    TransferResult,
)
from fieldhouse.checkout.schemas.requests import PersonReference
from fieldhouse.checkout.transfer_completion import complete_transfer
from fieldhouse.checkout.transfers import (
    TransferPrice,
    TransferRequest,
    charge_transfer,
    quote_transfers,
    start_transfer,
)
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import list_persons
from fieldhouse.idempotency.dependencies import CurrentWrite, OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.registrations.participation import (
    find_violations_by_offering,
    list_household_registrations,
)
from fieldhouse.registrations.queries import get_managed_registration
from fieldhouse.registrations.responses import (
    load_registration_response,
    load_registration_responses,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.registrations.withdrawals import plan_withdrawal
from fieldhouse.search.groups import list_group_programs
from fieldhouse.search.offerings import OfferingRow

router = APIRouter()

_CHANGED_TAGS: list[str | Enum] = ["registrations", "catalog", "billing", "notifications"]


@router.get("/registrations/{id}/transfer-options")
async def get_transfer_options(
    id: UUID,
    query: Annotated[PersonReference, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> TransferOptions:
    """Return the other programs of the group, with what moving the person there costs."""
    ensure_persons_are_managed(principal, [query.person_id])
    source = await get_managed_registration(session, principal, id)
    group_id = source.offering.group_id
    if group_id is None:
        return TransferOptions(options=[])
    group_rows = await list_group_programs(session, group_id)
    rows = {row.Offering.id: row for row in group_rows if row.Offering.id != source.offering_id}
    offerings = [row.Offering for row in rows.values()]
    prices = await quote_transfers(session, source, query.person_id, offerings)
    summaries = await summarize_occurrences(session, list(rows))
    violations = await find_violations_by_offering(
        session,
        offerings,
        await list_persons(session, [query.person_id]),
        existing_registrations=await list_household_registrations(
            session, offering_ids=rows.keys(), household_id=principal.household_id
        ),
        replaced_registration_ids=[id],
    )
    options = [
        _build_transfer_option(
            row,
            summaries[offering_id],
            price,
            violations[offering_id].get(query.person_id),
            has_gateway=gateway is not None,
        )
        for (offering_id, row), price in zip(rows.items(), prices, strict=True)
    ]
    return TransferOptions(options=options)


def _build_transfer_option(
    row: OfferingRow,
    summary: OccurrenceSummary,
    price: TransferPrice,
    person_violation: RuleViolation | None,
    *,
    has_gateway: bool,
) -> TransferOption:
    offering = row.Offering
    violation = person_violation or find_registration_window_violation(offering)
    if violation is None and row.taken_spot_count >= offering.capacity:
        violation = RuleViolation("full", _("No spots left."))
    charge_cents = price.charge_cents if has_gateway else 0
    return TransferOption(
        ref_id=offering.id,
        title=offering.title,
        label=get_program_label(offering.title, offering.group.title),
        starts_at=offering.starts_at,
        ends_at=offering.ends_at,
        meeting_patterns=summary.patterns,
        disabled_reason=str(violation.message) if violation else None,
        difference_cents=price.difference_cents,
        charge_cents=charge_cents,
        refund_cents=price.refund_cents,
        balance_cents=price.balance_cents - charge_cents,
        balance_due_date=max(
            price.item.balance_due_date, get_current_date(offering.branch.timezone)
        ),
    )


async def _load_transfer_result(
    session: AsyncSession,
    principal: Principal,
    source_id: UUID,
    target_id: UUID,
    payment_id: UUID | None = None,
) -> TransferResult:
    responses = await load_registration_responses(session, principal, [source_id, target_id])
    responses_by_id = {response.id: response for response in responses}
    return TransferResult(
        source=responses_by_id[source_id],
        target=responses_by_id.get(target_id),
        payment=await load_payment_summary(session, payment_id),
    )


@router.post("/registrations/{id}/transfer", tags=_CHANGED_TAGS)
@register_result_loader(_load_transfer_result)
async def transfer_participant(
    id: UUID,
    body: TransferCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> TransferResult:
    """Move one person to another program of the group. Any failure keeps their old spot."""
    source = await get_managed_registration(session, principal, id)
    request = TransferRequest(
        registration_id=id,
        person_id=body.person_id,
        offering_id=body.ref_id,
        actor=principal.actor,
        expected_difference_cents=body.expected_difference_cents,
    )
    await session.commit()
    async with wait_in_offering_queue(source.offering_id, body.ref_id):
        transfer = (
            await start_transfer(session, request) if await write.claim_key(session) else None
        )
    if transfer is not None:
        write.record_result(id, transfer.target.id)
        if gateway is not None and transfer.price.charge_cents > 0:
            await charge_transfer(
                session, gateway, transfer, card_id=body.card_id, write=write, actor=request.actor
            )
        else:
            refunds = await complete_transfer(
                session, source=transfer.source, target=transfer.target, actor=request.actor
            )
            await send_refunds(session, gateway, refunds=refunds)
    return await _load_transfer_result(session, principal, *write.result_ids)


@router.get("/registrations/{id}/tickets/{ticket_id}/return-quote")
async def get_ticket_return_quote(
    id: UUID, ticket_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> TicketReturnQuote:
    registration = await get_managed_registration(session, principal, id)
    ticket = await ticket_returns.get_ticket(session, id, ticket_id)
    return TicketReturnQuote.model_validate(
        await plan_withdrawal(session, registration, {ticket.person_id: 1})
    )


@router.delete("/registrations/{id}/tickets/{ticket_id}", tags=_CHANGED_TAGS)
@register_result_loader(load_registration_response)
async def return_ticket(
    id: UUID,
    ticket_id: UUID,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> RegistrationResponse:
    """Cancel one ticket and refund its price. The other tickets stay valid."""
    registration = await get_managed_registration(session, principal, id)
    await session.commit()
    refunds = []
    async with wait_in_offering_queue(registration.offering_id):
        if await write.claim_key(session):
            refunds = await ticket_returns.return_ticket(
                session, id, ticket_id, actor=principal.actor
            )
            write.record_result(id)
        await session.commit()
    await send_refunds(session, gateway, refunds=refunds)
    return await load_registration_response(session, principal, id)
