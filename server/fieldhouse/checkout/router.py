from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId, ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.checkout import cancellation
from fieldhouse.checkout.declining import decline_spots
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.checkout.purchase import PurchaseRequest, purchase_registration
from fieldhouse.checkout.registering import register_participants
from fieldhouse.checkout.responses import (
    load_checkout_result,
    load_checkout_state,
    load_registration_list,
)
from fieldhouse.checkout.schemas import (
    CancellationRequest,
    CheckoutRequest,
    CheckoutResult,
    CheckoutState,
    FormResponsesCreate,
    HealthConfirmationInput,
    ParticipantsUpdate,
    RegistrationCreate,
)
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.health.records import update_health_record
from fieldhouse.idempotency.dependencies import CurrentWrite, OptionalKeyWrite
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.queries import get_managed_registration
from fieldhouse.registrations.requirements import record_health_confirmations
from fieldhouse.registrations.responses import (
    load_registration_response,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.registrations.signing import FormSubmission, record_signatures

router = APIRouter(tags=["registrations"])


@router.post("/registrations", status_code=201, tags=["catalog", "notifications"])
@register_result_loader(load_registration_list)
async def create_registrations(
    body: RegistrationCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> list[RegistrationResponse]:
    """Create one registration per person for a class, and one for all of them otherwise."""
    ensure_persons_are_managed(principal, body.quantities)
    request = RegistrationRequest(
        offering_id=body.ref_id,
        household_id=principal.household_id,
        actor=principal.actor,
        quantities=body.quantities,
        join_waitlist=body.join_waitlist,
    )
    await session.commit()
    async with wait_in_offering_queue(request.offering_id):
        if await write.claim_key(session):
            registrations = await register_participants(session, request)
            write.record_result(*(registration.id for registration in registrations))
        await session.commit()
    return await load_registration_list(session, principal, *write.result_ids)


@router.put("/registrations/{id}/participants", tags=["catalog"])
@register_result_loader(load_registration_response)
async def update_participants(
    id: UUID,
    body: ParticipantsUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> RegistrationResponse:
    """Resume a draft, accept a waitlist offer, or change a hold without extending it."""
    ensure_persons_are_managed(principal, body.quantities)
    registration = await get_managed_registration(session, principal, id)
    request = RegistrationRequest(
        offering_id=registration.offering_id,
        household_id=principal.household_id,
        actor=principal.actor,
        quantities=body.quantities,
        join_waitlist=body.join_waitlist,
        registration_id=id,
    )
    await session.commit()
    async with wait_in_offering_queue(request.offering_id):
        if await write.claim_key(session):
            await register_participants(session, request)
            write.record_result(id)
        await session.commit()
    return await load_registration_response(session, principal, id)


@router.get("/registrations/{id}/checkout", tags=["family"])
async def get_checkout(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession, gateway: OptionalGateway
) -> CheckoutState:
    """Return the whole state of the registration wizard."""
    return await load_checkout_state(session, principal, id, has_gateway=gateway is not None)


@router.post("/registrations/{id}/form-responses", status_code=204)
async def sign_forms(
    id: UUID, body: FormResponsesCreate, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    """Sign some or all of the forms. It also works after the hold has expired."""
    await record_signatures(
        session,
        registration=await get_managed_registration(session, principal, id),
        user_id=principal.user_id,
        submissions=[FormSubmission(**dict(response)) for response in body.responses],
    )


@router.put("/registrations/{id}/health", status_code=204, tags=["family"])
async def confirm_health(
    id: UUID, body: HealthConfirmationInput, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    """Confirm health details and save them to each profile."""
    await record_health_confirmations(
        session,
        registration=await get_managed_registration(session, principal, id),
        person_ids=[participant.person_id for participant in body.participants],
    )
    # Sorted by person_id, the lock order, because update_health_record locks each person.
    for participant in sorted(body.participants, key=lambda item: item.person_id):
        await update_health_record(session, **participant.model_dump())


@router.post("/registrations/{id}/checkout", tags=["catalog", "billing", "notifications"])
@register_result_loader(load_checkout_result)
async def complete_checkout(
    id: UUID,
    body: CheckoutRequest,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> CheckoutResult:
    """Pay for a hold and confirm it. A declined card gives a payment with the status `failed`."""
    request = PurchaseRequest(
        user_id=principal.user_id,
        write=write,
        expected_total_cents=body.expected_total_cents,
        card_id=body.card_id,
    )
    registration = await get_managed_registration(session, principal, id)
    await purchase_registration(
        session, gateway, registration=registration, request=request, actor=principal.actor
    )
    return await load_checkout_result(session, principal, *write.result_ids)


@router.post("/registrations/{id}/cancel", tags=["catalog", "billing", "notifications"])
@register_result_loader(load_registration_response)
async def cancel_registration(
    id: UUID,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> RegistrationResponse:
    """Cancel a registration of any kind and refund what was paid."""
    return await _cancel_and_refund(session, gateway, principal, write, registration_id=id)


@router.delete(
    "/registrations/{id}/participants/{person_id}", tags=["catalog", "billing", "notifications"]
)
@register_result_loader(load_registration_response)
async def withdraw_participant(
    id: UUID,
    person_id: ManagedPersonId,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> RegistrationResponse:
    """Cancel for one person and refund their share. The others keep their spots."""
    return await _cancel_and_refund(
        session, gateway, principal, write, registration_id=id, person_id=person_id
    )


@router.post("/registrations/cancel", tags=["catalog", "billing", "notifications"])
@register_result_loader(load_registration_list)
async def cancel_registrations(
    body: CancellationRequest,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> list[RegistrationResponse]:
    """Cancel several registrations of one offering, or none of them if one is refused."""
    registrations = [
        await get_managed_registration(session, principal, item) for item in body.registration_ids
    ]
    offering_id, *other_offering_ids = {item.offering_id for item in registrations}
    if other_offering_ids:
        raise InvalidInputError(
            {"registrationIds": _("Choose bookings for one activity at a time.")}
        )
    await session.commit()
    refunds = []
    async with wait_in_offering_queue(offering_id):
        if await write.claim_key(session):
            refunds = await cancellation.cancel_registrations(
                session, body.registration_ids, actor=principal.actor
            )
            write.record_result(*body.registration_ids)
        await session.commit()
    await send_refunds(session, gateway, refunds=refunds)
    return await load_registration_list(session, principal, *write.result_ids)


@router.post("/registrations/{id}/decline", tags=["catalog", "notifications"])
@register_result_loader(load_registration_response)
async def decline_promotion(
    id: UUID, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> RegistrationResponse:
    """Decline a partial offer, or a spot that was given after the cancellation deadline."""
    registration = await get_managed_registration(session, principal, id)
    await session.commit()
    async with wait_in_offering_queue(registration.offering_id):
        if await write.claim_key(session):
            await decline_spots(session, id, actor=principal.actor)
            write.record_result(id)
        await session.commit()
    return await load_registration_response(session, principal, id)


async def _cancel_and_refund(
    session: AsyncSession,
    gateway: PaymentGateway | None,
    principal: Principal,
    write: IdempotentWrite,
    *,
    registration_id: UUID,
    person_id: UUID | None = None,
) -> RegistrationResponse:
    registration = await get_managed_registration(session, principal, registration_id)
    await session.commit()
    refunds = []
    async with wait_in_offering_queue(registration.offering_id):
        if await write.claim_key(session):
            refunds = await cancellation.cancel_registration(
                session, registration_id, actor=principal.actor, person_id=person_id
            )
            write.record_result(registration_id)
        await session.commit()
    await send_refunds(session, gateway, refunds=refunds)
    return await load_registration_response(session, principal, registration_id)
