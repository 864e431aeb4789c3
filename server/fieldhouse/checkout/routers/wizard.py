"""The wizard's steps after the first. Each acts on the whole order of the named registration."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header, Response
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sheet_updates import publish_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.checkout.purchase import PurchaseRequest, purchase_order
from fieldhouse.checkout.responses import (
    build_checkout_state,
    build_signed_form,
    load_checkout_result,
    load_checkout_state,
)
from fieldhouse.checkout.schemas.requests import (
    CheckoutRequest,
    FormResponsesCreate,
    HealthConfirmationInput,
    ParticipantHealthInput,
)
from fieldhouse.checkout.schemas.state import CheckoutResult, CheckoutState, SignedForms
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health.models import HealthRecord
from fieldhouse.health.records import renew_health_record, update_health_record
from fieldhouse.idempotency.dependencies import CurrentWrite, OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.pricing.quotes import Installment
from fieldhouse.registrations.details import list_registration_details
from fieldhouse.registrations.orders import OrderDetails, load_order_details
from fieldhouse.registrations.queries import ensure_registration_is_managed
from fieldhouse.registrations.requirements import record_health_confirmations
from fieldhouse.registrations.signed_forms import list_latest_signatures
from fieldhouse.registrations.signing import FormSubmission, record_signatures
from fieldhouse.registrations.states import HOLD_STATES, RegistrationState

router = APIRouter()

_RETURN_STATE = "return=representation"
PreferHeader = Annotated[
    str,
    Header(
        alias="Prefer",
        max_length=100,
        description=f"`{_RETURN_STATE}` gives 200 with the wizard's state in place of 204.",
    ),
]
_NO_CONTENT: dict[int | str, dict[str, Any]] = {204: {"description": "Without the Prefer header"}}


@router.get("/registrations/{id}/checkout", tags=["registrations"])
async def get_checkout(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession, gateway: OptionalGateway
) -> CheckoutState:
    """Return the whole state of the registration wizard."""
    return await load_checkout_state(session, principal, id, has_gateway=gateway is not None)


@router.get("/registrations/{id}/form-responses")
async def get_signed_forms(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> SignedForms:
    """Return the forms as they were signed, for the participants whom the caller manages."""
    [registration] = await list_registration_details(session, principal, [id])
    person_ids = registration.person_ids & principal.managed_person_ids
    signatures = await list_latest_signatures(session, registration, person_ids)
    return SignedForms(forms=[build_signed_form(signature) for signature in signatures])


@router.post(
    "/registrations/{id}/form-responses", response_model=CheckoutState, responses=_NO_CONTENT
)
@register_result_loader(load_checkout_state, depends_on_gateway=True)
async def sign_forms(
    id: UUID,
    body: FormResponsesCreate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
    prefer: PreferHeader = "",
) -> CheckoutState | Response:
    """Sign some or all of the forms. It also works after the hold has expired."""
    is_new = await write.claim_key(session, id)
    order = await load_order_details(session, principal, id)
    if is_new:
        requirements = await record_signatures(
            session,
            registrations=order.registrations,
            user_id=principal.user_id,
            submissions=[FormSubmission(**dict(response)) for response in body.responses],
            requirements=order.requirements,
        )
        order = replace(order, requirements=requirements)
        if _can_appear_on_safety_sheets(order):
            await publish_sheet_changes(session, principal.household_id)
    if prefer != _RETURN_STATE:
        return Response(status_code=204)
    return await build_checkout_state(session, principal, order, has_gateway=gateway is not None)


@router.put("/registrations/{id}/health", response_model=CheckoutState, responses=_NO_CONTENT)
@register_result_loader(load_checkout_state, depends_on_gateway=True)
async def confirm_health(
    id: UUID,
    body: HealthConfirmationInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
    prefer: PreferHeader = "",
) -> CheckoutState | Response:
    """Confirm health details and save them to each profile."""
    is_new = await write.claim_key(session, id)
    order = await load_order_details(session, principal, id)
    if is_new:
        await record_health_confirmations(
            session,
            registrations=order.registrations,
            person_ids=[participant.person_id for participant in body.participants],
        )
        records = await _save_health_records(session, principal.household_id, body.participants)
        requirements = order.requirements.apply_health_confirmations(order.registrations, records)
        order = replace(order, requirements=requirements)
    if prefer != _RETURN_STATE:
        return Response(status_code=204)
    return await build_checkout_state(session, principal, order, has_gateway=gateway is not None)


@router.post("/registrations/{id}/checkout")
@register_result_loader(load_checkout_result, depends_on_gateway=True)
async def complete_checkout(
    id: UUID,
    body: CheckoutRequest,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> CheckoutResult:
    """Pay for the order's holds and confirm them. A declined card gives a `failed` payment."""
    request = PurchaseRequest(
        user_id=principal.user_id,
        write=write,
        expected_total_cents=body.expected_total_cents,
        card_id=body.card_id,
        autopay_installments=[Installment(**dict(item)) for item in body.autopay_installments],
    )
    order = await load_order_details(session, principal, id)
    for registration in order.other_registrations:
        if registration.state in HOLD_STATES:
            ensure_registration_is_managed(principal, registration)
    await purchase_order(session, gateway, order=order, request=request, actor=principal.actor)
    return await load_checkout_result(
        session, principal, *write.result_ids, has_gateway=gateway is not None
    )


def _can_appear_on_safety_sheets(order: OrderDetails) -> bool:
    """Only a confirmed registration is on a roster, but an annual form also covers other ones."""
    signatures = order.requirements.list_required_signatures(order.registrations)
    has_annual_form = any(item.version.form.is_annual for item in signatures)
    states = {item.state for item in order.registrations}
    return has_annual_form or RegistrationState.CONFIRMED in states


async def _save_health_records(
    session: AsyncSession, household_id: UUID, participants: Sequence[ParticipantHealthInput]
) -> list[HealthRecord]:
    """Save or renew each record. Publish a safety sheet change unless all were only renewed."""
    records = []
    is_any_record_updated = False
    # Sorted by person_id, the lock order, because both functions lock the person.
    for item in sorted(participants, key=lambda item: item.person_id):
        record = None
        if not item.has_edits:
            record = await renew_health_record(
                session, person_id=item.person_id, version=item.version
            )
        # Also after a failed renewal: this creates a missing record, or raises the reason.
        if record is None:
            record = await update_health_record(session, **item.model_dump())
            is_any_record_updated = True
        records.append(record)
    if is_any_record_updated:
        await publish_sheet_changes(session, household_id)
    return records
