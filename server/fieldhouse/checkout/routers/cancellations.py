from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId
from fieldhouse.auth.principal import Principal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.checkout import cancellation
from fieldhouse.checkout.declining import decline_spots
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.checkout.responses import (
    load_registration_list,
)
from fieldhouse.checkout.schemas.requests import (
    CancellationRequest,
)
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.registrations.queries import get_managed_registration
from fieldhouse.registrations.responses import (
    load_registration_response,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse

router = APIRouter(tags=["registrations"])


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
