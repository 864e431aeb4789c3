from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.checkout.cancellation import cancel_as_member
from fieldhouse.checkout.offering_queue import begin_offering_transaction
from fieldhouse.checkout.schemas import RegistrationCreate
from fieldhouse.dependencies import DatabaseSession, IdempotencyKey
from fieldhouse.registrations.allocation import allocate_spots
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.queries import ensure_persons_are_managed, get_managed_registration
from fieldhouse.registrations.responses import (
    load_registration_response,
    load_registration_responses,
)
from fieldhouse.registrations.schemas.registrations import RegistrationResponse

router = APIRouter(tags=["registrations", "catalog"])


@router.post("/registrations", status_code=201)
async def create_registrations(
    body: RegistrationCreate,
    idempotency_key: IdempotencyKey,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> list[RegistrationResponse]:
    """Create one registration per person for a class, and one for all of them otherwise."""
    request = RegistrationRequest(
        offering_id=body.ref_id,
        household_id=principal.household_id,
        user_id=principal.user_id,
        idempotency_key=idempotency_key,
        quantities={item.person_id: item.quantity for item in body.participants},
        join_waitlist=body.join_waitlist,
    )
    ensure_persons_are_managed(principal, request.quantities)
    async with begin_offering_transaction(session, request.offering_id):
        registrations = await allocate_spots(session, request)
    return await load_registration_responses(
        session, principal, [registration.id for registration in registrations]
    )


@router.post("/registrations/{id}/cancel")
async def cancel_registration(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> RegistrationResponse:
    registration = await get_managed_registration(session, principal, id)
    async with begin_offering_transaction(session, registration.offering_id):
        await cancel_as_member(session, id)
    return await load_registration_response(session, principal, id)
