"""Which of the caller's people can take part in one offering, and at what price."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Date, bindparam, cast, exists, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Household, Person
from fieldhouse.memberships.access import SELECT_DUES_STATUS, find_dues_violation
from fieldhouse.pricing.aid import select_aid_percent
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.registrations.order_rules import list_ticket_purchases
from fieldhouse.registrations.overlaps import HAS_OVERLAPS, find_overlaps
from fieldhouse.registrations.participation import (
    find_person_violation,
    get_covered_date,
    list_household_registrations,
)
from fieldhouse.registrations.pricing import HouseholdRates, calculate_spot_price
from fieldhouse.registrations.responses import build_eligibility
from fieldhouse.registrations.resumption import list_continuable_ids
from fieldhouse.registrations.schemas.eligibility import OfferingEligibility

# Rentals have their own quote and rules.
IS_REQUESTED_OFFERING = (
    (Offering.id == bindparam("offering_id"))
    & (Offering.kind != OfferingKind.RENTAL)
    & IS_PUBLISHED
)

# SELECT_DUES_STATUS joins Branch as the household's branch.
_offering_branch = aliased(Branch)
_OFFERING_BRANCH_DATE = cast(func.timezone(_offering_branch.timezone, CURRENT_TIME), Date)

# One row for each person. Every other column is the same in all rows. Most households have no
# registration for the offering and no overlap, and the two flags then save a statement each.
_SELECT_CANDIDATES = (
    SELECT_DUES_STATUS.add_columns(
        Person,
        Offering,
        select_aid_percent(Household.id, _OFFERING_BRANCH_DATE).label("aid_percent"),
        exists()
        .where(Registration.offering_id == Offering.id, Registration.household_id == Household.id)
        .label("has_registrations"),
        HAS_OVERLAPS.label("has_overlaps"),
    )
    .join(Household.membership_type)
    .join(Person, Person.household_id == Household.id)
    .join(Offering, IS_REQUESTED_OFFERING)
    .join(_offering_branch, Offering.branch)
    .options(
        contains_eager(Person.household).contains_eager(Household.membership_type),
        contains_eager(Offering.branch.of_type(_offering_branch)),
    )
    .where(match_any_id(Person.id, "person_ids"))
    .order_by(Person.color_index)
)


async def load_eligibility(
    session: AsyncSession, principal: Principal, offering_id: UUID, *, is_additional: bool
) -> list[OfferingEligibility]:
    """Return an entry for each person whom `principal` manages, or raise NotFoundError."""
    result = await session.execute(
        _SELECT_CANDIDATES,
        {
            "offering_id": offering_id,
            "offering_ids": [offering_id],
            "person_ids": list(principal.managed_person_ids),
        },
    )
    rows = result.all()
    if not rows:
        raise NotFoundError
    first_row = rows[0]
    offering, household = first_row.Offering, first_row.Person.household
    persons = [row.Person for row in rows]
    registrations: Sequence[Registration] = ()
    if first_row.has_registrations:
        registrations = await _list_blocking_registrations(
            session, principal, offering, is_additional=is_additional
        )
    overlap_violations, waitlist_warnings = (
        await find_overlaps(session, offering, persons) if first_row.has_overlaps else ({}, {})
    )
    dues_violation = find_dues_violation(
        household, first_row, covered_on=get_covered_date(offering)
    )
    rates = HouseholdRates(household.membership_type_id, first_row.aid_percent)
    # Without a sibling discount, everyone in the household pays the same.
    price_cents = calculate_spot_price(offering, persons[0], rates)

    entries = []
    for person in persons:
        violation = find_person_violation(
            offering,
            person,
            registrations=registrations,
            dues_violation=dues_violation,
            overlap_violation=overlap_violations.get(person.id),
        )
        entry = build_eligibility(offering, person, violation, waitlist_warnings.get(person.id))
        entries.append(OfferingEligibility(**entry.model_dump(), spot_price_cents=price_cents))
    return entries


async def _list_blocking_registrations(
    session: AsyncSession, principal: Principal, offering: Offering, *, is_additional: bool
) -> list[Registration]:
    """Omit the registrations that a new request would continue or add tickets to."""
    registrations = await list_household_registrations(
        session, offering_ids=[offering.id], household_id=principal.household_id
    )
    ignored_ids = list_continuable_ids(principal, registrations)
    if is_additional:
        ignored_ids |= {item.id for item in list_ticket_purchases(offering, registrations)}
    return [item for item in registrations if item.id not in ignored_ids]
