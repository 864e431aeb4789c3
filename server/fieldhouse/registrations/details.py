"""Everything that a registration's response reads, in one statement."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, and_, cast, exists, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.views import INVOICE_JSON, InvoiceView
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.views import (
    GROUP_JSON,
    OCCURRENCES_JSON,
    OFFERING_JSON,
    OccurrenceView,
    ProgramGroupView,
)
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.json_views import build_json_object, parse_json_as, select_json_array
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.households.models import Person
from fieldhouse.pricing.aid import select_aid_percent
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_EXPIRED_HOLD,
    HAS_EXPIRED_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
    match_states,
)
from fieldhouse.registrations.queries import IS_VISIBLE, Period, get_visibility_parameters
from fieldhouse.registrations.states import ENDED_STATES, PURCHASED_STATES, RegistrationState
from fieldhouse.registrations.views import PARTICIPANTS_JSON, RegistrationView
from fieldhouse.registrations.waitlist_overlaps import HAS_OVERLAP
from fieldhouse.rentals.models import Rental
from fieldhouse.rentals.views import RENTAL_JSON, RentalView
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import IS_TICKET_VALID
from fieldhouse.tickets.views import TICKET_JSON, TicketView


@dataclass(frozen=True, eq=False)
class RegistrationDetails(RegistrationView):
    order_id: UUID | None
    is_planned: bool
    created_at: datetime
    group: ProgramGroupView | None
    occurrences: list[OccurrenceView]
    # The valid tickets, in household order.
    tickets: list[TicketView]
    rental: RentalView | None
    invoice: InvoiceView | None
    # The household's aid on today's date at the offering's branch.
    aid_percent: int
    # Whether the household has another purchase of this program, on which sibling discounts depend.
    has_other_purchase: bool
    # When false, no confirmed booking overlaps a waitlist entry, so no warning has to be loaded.
    may_overlap: bool


_VALID_TICKETS_JSON = (
    select_json_array(TICKET_JSON, Person.color_index, Ticket.id)
    .join_from(Ticket, Person, Ticket.person)
    .where(Ticket.registration_id == Registration.id, IS_TICKET_VALID)
    .correlate(Registration)
    .scalar_subquery()
)
_BRANCH_DATE = cast(func.timezone(Branch.timezone, CURRENT_TIME), Date)
_purchase = aliased(Registration)

# Columns for a query on Registration that joins its offering and the offering's branch.
AID_PERCENT = select_aid_percent(Registration.household_id, _BRANCH_DATE)
HAS_OTHER_PURCHASE = and_(
    Offering.kind == OfferingKind.PROGRAM,
    exists().where(
        _purchase.household_id == Registration.household_id,
        _purchase.offering_id == Registration.offering_id,
        _purchase.id != Registration.id,
        match_states(_purchase.state, PURCHASED_STATES),
    ),
)


def _select_details(*, may_overlap: ColumnElement[bool]) -> Select[RegistrationDetails]:
    # Subqueries, unlike joins, run only for the rows that a page's limit keeps.
    rental = select(RENTAL_JSON).where(Rental.registration_id == Registration.id)
    invoice = select(INVOICE_JSON).where(Invoice.id == Registration.invoice_id)
    details = build_json_object(
        RegistrationDetails,
        Registration,
        offering=OFFERING_JSON,
        participants=PARTICIPANTS_JSON,
        waitlist_position=WAITLIST_POSITION,
        group=GROUP_JSON,
        occurrences=OCCURRENCES_JSON,
        tickets=_VALID_TICKETS_JSON,
        rental=rental.scalar_subquery(),
        invoice=invoice.scalar_subquery(),
        aid_percent=AID_PERCENT,
        has_other_purchase=HAS_OTHER_PURCHASE,
        may_overlap=may_overlap,
    )
    return (
        select(parse_json_as(RegistrationDetails, details))
        .select_from(Registration)
        .join(Registration.offering)
        .join(Offering.branch)
    )


# HAS_OVERLAP saves a statement but doubles the planning time, so only the list uses it.
SELECT_DETAILS = _select_details(may_overlap=true())
_SELECT_LISTED_DETAILS = _select_details(may_overlap=HAS_OVERLAP).where(IS_VISIBLE)
_SELECT_DETAILS_BY_ID = SELECT_DETAILS.where(
    match_any_id(Registration.id, "registration_ids"), IS_VISIBLE
)

_HAS_NO_SPOT = or_(Registration.state == RegistrationState.DRAFT, HAS_EXPIRED_HOLD, IS_WAITING)
_IS_PAST = or_(
    # After registration closes, a draft cannot be resumed or a waitlist entry promoted.
    and_(Offering.registration_closes_at <= CURRENT_TIME, _HAS_NO_SPOT),
    Offering.ends_at <= CURRENT_TIME,
    match_states(Registration.state, ENDED_STATES),
    HAS_EXPIRED_OFFER,
)
_SORT_KEY = (Offering.starts_at, Registration.id)
_STATEMENTS_BY_PERIOD = {
    Period.UPCOMING: PagedStatement(_SELECT_LISTED_DETAILS.where(~_IS_PAST), sort_key=_SORT_KEY),
    Period.PAST: PagedStatement(
        _SELECT_LISTED_DETAILS.where(_IS_PAST), sort_key=_SORT_KEY, descending=True
    ),
}


async def list_registration_details(
    session: AsyncSession, principal: Principal, registration_ids: Collection[UUID]
) -> Sequence[RegistrationDetails]:
    """Return the visible registrations, or raise NotFoundError if none is visible."""
    result = await session.scalars(
        _SELECT_DETAILS_BY_ID,
        {"registration_ids": list(registration_ids), **get_visibility_parameters(principal)},
    )
    registrations = result.all()
    if not registrations:
        raise NotFoundError
    return registrations


async def fetch_registration_page(
    session: AsyncSession, principal: Principal, *, period: Period, query: PageQuery
) -> RowPage:
    """Return a page whose `entities` are RegistrationDetails."""
    statement = _STATEMENTS_BY_PERIOD[period]
    return await statement.fetch_page(session, query, **get_visibility_parameters(principal))
