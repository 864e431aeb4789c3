from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Person
from fieldhouse.registrations.eligibility import IS_REQUESTED_OFFERING, load_eligibility
from fieldhouse.registrations.pricing import QuoteItem, Selection, quote_items
from fieldhouse.registrations.schemas.eligibility import OfferingEligibility
from fieldhouse.registrations.schemas.registrations import (
    EligibilityQuery,
    OfferingQuote,
    OfferingQuoteQuery,
)

router = APIRouter(tags=["catalog", "family"])


@router.get("/offerings/{id}/eligibility")
async def list_eligibility(
    id: UUID,
    query: Annotated[EligibilityQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> list[OfferingEligibility]:
    """Tell for each person whom the caller manages whether they can take part, and the price."""
    return await load_eligibility(session, principal, id, is_additional=query.is_additional)


@router.get("/offerings/{id}/quote")
async def get_offering_quote(
    id: UUID,
    query: Annotated[OfferingQuoteQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> OfferingQuote:
    """Return the price of `spotCount` spots for the caller, whether or not they are free."""
    offering = await session.scalar(
        select(Offering).options(joinedload(Offering.branch)).where(IS_REQUESTED_OFFERING),
        {"offering_id": id},
    )
    if offering is None:
        raise NotFoundError
    selection = Selection(await session.get_one(Person, principal.person_id), query.spot_count)
    quote = await quote_items(
        session, household_id=principal.household_id, items=[QuoteItem(offering, [selection])]
    )
    return OfferingQuote(total_cents=quote.total_cents)
