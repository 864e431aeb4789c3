from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.checkout.rental_decisions import approve_if_instant
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page
from fieldhouse.households.queries import list_persons
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.registrations.responses import load_registration_response
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.rentals.queries import get_listed_terms
from fieldhouse.rentals.quotes import calculate_quote
from fieldhouse.rentals.requesting import RentalRequest, request_rental
from fieldhouse.rentals.responses import build_space_detail
from fieldhouse.rentals.schemas import (
    AvailabilityQuery,
    RentalCreate,
    RentalDay,
    RentalQuote,
    RentalSelection,
    SpaceDetail,
    SpaceFilters,
    SpaceResponse,
)
from fieldhouse.rentals.slots import list_availability
from fieldhouse.rentals.space_list import load_space_page

router = APIRouter(tags=["catalog"])


@router.get("/spaces")
async def list_spaces(
    filters: Annotated[SpaceFilters, Query()], session: DatabaseSession
) -> Page[SpaceResponse]:
    """List the spaces that are for rent, by name."""
    return await load_space_page(session, filters)


@router.get("/spaces/{id}")
async def get_space(id: UUID, principal: CurrentPrincipal, session: DatabaseSession) -> SpaceDetail:
    terms = await get_listed_terms(session, id)
    [renter] = await list_persons(session, [principal.person_id])
    return await build_space_detail(session, terms, renter)


@router.get("/spaces/{id}/availability")
async def list_space_availability(
    id: UUID, query: Annotated[AvailabilityQuery, Query()], session: DatabaseSession
) -> list[RentalDay]:
    """List the hourly slots of consecutive days in the branch's time zone."""
    days = await list_availability(
        session,
        id,
        first_date=query.date_from,
        day_count=query.day_count,
        section_count=query.section_count,
        requires_listing=True,
    )
    return [RentalDay.model_validate(day) for day in days]


@router.get("/spaces/{id}/quote")
async def get_rental_quote(
    id: UUID, selection: Annotated[RentalSelection, Query()], session: DatabaseSession
) -> RentalQuote:
    """Price a rental. A quote neither checks nor reserves its time."""
    terms = await get_listed_terms(session, id)
    return RentalQuote.model_validate(calculate_quote(terms, **dict(selection)))


@router.post("/rentals", status_code=201, tags=["registrations", "billing", "notifications"])
@register_result_loader(load_registration_response)
async def create_rental(
    body: RentalCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> RegistrationResponse:
    """Request a rental for the caller. It is charged on approval, which can be instant."""
    request = RentalRequest(user_id=principal.user_id, person_id=principal.person_id, **dict(body))
    if await write.claim_key(session):
        rental = await request_rental(session, request, has_gateway=gateway is not None)
        write.record_result(rental.registration_id)
        await approve_if_instant(session, gateway, rental=rental, space_id=request.space_id)
    return await load_registration_response(session, principal, *write.result_ids)
