from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import is_published
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.order_rules import list_ticket_purchases
from fieldhouse.registrations.participation import (
    find_participation_violations,
    find_waitlist_warnings,
    list_household_registrations,
)
from fieldhouse.registrations.pricing import QuoteItem, Selection, quote_items
from fieldhouse.registrations.responses import build_eligibility
from fieldhouse.registrations.resumption import list_continuable_ids
from fieldhouse.registrations.schemas.registrations import (
    EligibilityQuery,
    OfferingQuote,
    OfferingQuoteQuery,
    PersonEligibility,
)

router = APIRouter(tags=["catalog", "family"])


@router.get("/offerings/{id}/eligibility")
async def list_eligibility(
    id: UUID,
    query: Annotated[EligibilityQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> list[PersonEligibility]:
    """Tell for each person whom the caller manages whether they can take part, or why not."""
    offering = await _get_offering(session, id)
    persons = await list_persons(session, principal.managed_person_ids)
    registrations = await list_household_registrations(
        session, offering_ids=[offering.id], household_id=principal.household_id
    )
    ignored_ids = list_continuable_ids(principal, registrations)
    if query.is_additional:
        ignored_ids |= {item.id for item in list_ticket_purchases(offering, registrations)}
    blocking_registrations = [item for item in registrations if item.id not in ignored_ids]
    violations = await find_participation_violations(
        session, offering, persons, existing_registrations=blocking_registrations
    )
    warnings = await find_waitlist_warnings(session, offering, persons)
    return [
        build_eligibility(offering, person, violations.get(person.id), warnings.get(person.id))
        for person in persons
    ]


@router.get("/offerings/{id}/quote")
async def get_offering_quote(
    id: UUID,
    query: Annotated[OfferingQuoteQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> OfferingQuote:
    """Return the price of `spotCount` spots for the caller, whether or not they are free."""
    offering = await _get_offering(session, id)
    selection = Selection(await session.get_one(Person, principal.person_id), query.spot_count)
    quote = await quote_items(
        session, household_id=principal.household_id, items=[QuoteItem(offering, [selection])]
    )
    return OfferingQuote(total_cents=quote.total_cents)


async def _get_offering(session: AsyncSession, offering_id: UUID) -> Offering:
    offering = await session.get(Offering, offering_id, options=[joinedload(Offering.branch)])
    if offering is None or offering.kind is OfferingKind.RENTAL or not is_published(offering):
        raise NotFoundError
    return offering
