"""Today's events in the caller's scope, and their ticket holders."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.space_models import Space
from fieldhouse.catalog.staff_scope import IS_IN_SCOPE, get_scope_parameters
from fieldhouse.core.clock import get_current_date, get_local_date
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.core.search import match_search
from fieldhouse.households.models import Person
from fieldhouse.households.search import PERSON_NAME_COLUMNS
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import IS_TICKET_VALID

# The day on which daylight saving time ends has 25 hours.
MAX_DAY_LENGTH = timedelta(hours=25)

_TICKET_COUNT = (
    select(func.count())
    .join_from(Ticket, Registration)
    .where(Registration.offering_id == Occurrence.offering_id, IS_TICKET_VALID)
    .correlate(Occurrence)
)
_ADMITTED_COUNT = _TICKET_COUNT.where(Ticket.scanned_at.is_not(None))

_SELECT_EVENTS: Select[*tuple[Any, ...]] = (
    select(
        Offering.id, Offering.branch_id, Occurrence.starts_at, Occurrence.ends_at, Branch.timezone
    )
    .join_from(Occurrence, Occurrence.offering)
    .join(Offering.branch)
    .where(
        Offering.kind == OfferingKind.EVENT,
        Occurrence.cancelled_at.is_(None),
        Offering.starts_at < CURRENT_TIME + MAX_DAY_LENGTH,
        Offering.ends_at > CURRENT_TIME - MAX_DAY_LENGTH,
        IS_IN_SCOPE,
    )
    .order_by(Occurrence.starts_at, Offering.title)
)
_SELECT_SUMMARIES = _SELECT_EVENTS.add_columns(
    Offering.title,
    Offering.category,
    Space.name.label("space_name"),
    Space.section_unit,
    Occurrence.first_section,
    Occurrence.last_section,
    _TICKET_COUNT.label("ticket_count"),
    _ADMITTED_COUNT.label("admitted_count"),
).outerjoin(Occurrence.space)
_SELECT_EVENT_BY_ID = _SELECT_EVENTS.where(Offering.id == bindparam("event_id"))
_SELECT_SUMMARY_BY_ID = _SELECT_SUMMARIES.where(Offering.id == bindparam("event_id"))

_PAGED_TICKETS = PagedStatement(
    select(Ticket.id, Ticket.code, Ticket.scanned_at, Person.first_name, Person.last_name)
    .join(Ticket.registration)
    .join(Ticket.person)
    .where(Registration.offering_id == bindparam("event_id"), IS_TICKET_VALID),
    sort_key=(Person.last_name, Person.first_name, Ticket.id),
)

EventRow = Row[*tuple[Any, ...]]


async def list_event_summaries(session: AsyncSession, principal: Principal) -> list[EventRow]:
    """Return the events that take place on the current date of their branch, with their counts."""
    rows = await session.execute(_SELECT_SUMMARIES, get_scope_parameters(principal))
    return [row for row in rows if _is_today(row)]


async def get_event_summary(
    session: AsyncSession, principal: Principal, event_id: UUID
) -> EventRow:
    return await _get_todays_event(session, principal, _SELECT_SUMMARY_BY_ID, event_id)


async def get_event(session: AsyncSession, principal: Principal, event_id: UUID) -> EventRow:
    """Return one of today's events without counting its tickets, or raise NotFoundError."""
    return await _get_todays_event(session, principal, _SELECT_EVENT_BY_ID, event_id)


async def fetch_ticket_page(
    session: AsyncSession, *, event_id: UUID, search: str, query: PageQuery
) -> RowPage:
    """Return the event's valid tickets whose holder's name contains every word of `search`."""
    conditions = [match_search(PERSON_NAME_COLUMNS, search)] if search else []
    return await _PAGED_TICKETS.fetch_page(session, query, *conditions, event_id=event_id)


async def _get_todays_event(
    session: AsyncSession, principal: Principal, statement: Select[*tuple[Any, ...]], event_id: UUID
) -> EventRow:
    rows = await session.execute(
        statement, {"event_id": event_id, **get_scope_parameters(principal)}
    )
    event = next(filter(_is_today, rows), None)
    if event is None:
        raise NotFoundError
    return event


def _is_today(event: EventRow) -> bool:
    start_date = get_local_date(event.starts_at, event.timezone)
    end_date = get_local_date(event.ends_at, event.timezone)
    return start_date <= get_current_date(event.timezone) <= end_date
