"""Today's events and their ticket holders. `scope` matches the caller's occurrences."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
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

_SELECT_EVENTS = (
    select(Occurrence, _TICKET_COUNT.scalar_subquery(), _ADMITTED_COUNT.scalar_subquery())
    .join(Occurrence.offering)
    .where(
        Offering.kind == OfferingKind.EVENT,
        Occurrence.cancelled_at.is_(None),
        Offering.starts_at < CURRENT_TIME + MAX_DAY_LENGTH,
        Offering.ends_at > CURRENT_TIME - MAX_DAY_LENGTH,
    )
    .options(
        contains_eager(Occurrence.offering).joinedload(Offering.branch),
        joinedload(Occurrence.space),
    )
    .order_by(Occurrence.starts_at, Offering.title)
)
_PAGED_TICKETS = PagedStatement(
    select(Ticket)
    .join(Ticket.registration)
    .join(Ticket.person)
    .where(Registration.offering_id == bindparam("event_id"), IS_TICKET_VALID)
    .options(contains_eager(Ticket.person)),
    sort_key=(Person.last_name, Person.first_name, Ticket.id),
)


@dataclass(frozen=True)
class ScannerEvent:
    """An event's occurrence, with its space, offering and branch loaded."""

    occurrence: Occurrence
    ticket_count: int
    admitted_count: int


async def list_todays_events(
    session: AsyncSession, *, scope: ColumnElement[bool]
) -> list[ScannerEvent]:
    """Return the events that take place on the current date of their branch."""
    rows = await session.execute(_SELECT_EVENTS.where(scope))
    events = [ScannerEvent(*row) for row in rows]
    return [event for event in events if _is_today(event.occurrence)]


async def get_todays_event(
    session: AsyncSession, event_id: UUID, *, scope: ColumnElement[bool]
) -> ScannerEvent:
    events = await list_todays_events(session, scope=scope & (Offering.id == event_id))
    if not events:
        raise NotFoundError
    return events[0]


async def fetch_ticket_page(
    session: AsyncSession, *, event_id: UUID, search: str, query: PageQuery
) -> RowPage:
    """Return the event's valid tickets whose holder's name contains every word of `search`."""
    conditions = [match_search(PERSON_NAME_COLUMNS, search)] if search else []
    return await _PAGED_TICKETS.fetch_page(session, query, *conditions, event_id=event_id)


def _is_today(occurrence: Occurrence) -> bool:
    timezone = occurrence.offering.branch.timezone
    start_date = get_local_date(occurrence.starts_at, timezone)
    end_date = get_local_date(occurrence.ends_at, timezone)
    return start_date <= get_current_date(timezone) <= end_date
