"""A household's agenda: each occurrence of everything that it is signed up or waiting for."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.views import BRANCH_JSON, BranchView
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.views import OCCURRENCE_JSON, OccurrenceView
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.json_views import build_json_object, parse_json_as
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_OPEN_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
    match_states,
)
from fieldhouse.registrations.queries import IS_VISIBLE, get_visibility_parameters
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.views import (
    PARTICIPANTS_JSON,
    ParticipantView,
    RegistrationStateView,
)

STREAM_BATCH_SIZE = 100

_SCHEDULED_STATES = (
    RegistrationState.CONFIRMED,
    RegistrationState.REQUESTED,
    RegistrationState.APPROVED,
)


@dataclass(frozen=True, eq=False)
class AgendaEntry(RegistrationStateView):
    """One occurrence of one registration."""

    registration_id: UUID
    offering_id: UUID
    kind: OfferingKind
    title: str
    category: Category
    what_to_bring: str
    branch: BranchView
    occurrence: OccurrenceView
    participants: list[ParticipantView]
    spot_count: int
    waitlist_position: int | None


_ENTRY_JSON = build_json_object(
    AgendaEntry,
    Registration,
    registration_id=Registration.id,
    kind=Offering.kind,
    title=Offering.title,
    category=Offering.category,
    what_to_bring=Offering.what_to_bring,
    branch=BRANCH_JSON,
    occurrence=OCCURRENCE_JSON,
    participants=PARTICIPANTS_JSON,
    waitlist_position=WAITLIST_POSITION,
)
_SELECT_AGENDA = (
    select(parse_json_as(AgendaEntry, _ENTRY_JSON))
    .select_from(Registration)
    .join(Registration.offering)
    .join(Offering.branch)
    .join(Offering.occurrences)
    .outerjoin(Occurrence.space)
    .where(
        IS_VISIBLE,
        Occurrence.ends_at > bindparam("ends_after"),
        Occurrence.cancelled_at.is_(None),
        or_(
            match_states(Registration.state, _SCHEDULED_STATES),
            HAS_OPEN_OFFER,
            # A waitlist entry cannot be promoted after Offering.starts_at.
            and_(IS_WAITING, Offering.starts_at > CURRENT_TIME),
        ),
    )
)
_SORT_KEY = (Occurrence.starts_at, Occurrence.id, Registration.id)
_STREAMED_AGENDA = _SELECT_AGENDA.order_by(*_SORT_KEY).execution_options(
    yield_per=STREAM_BATCH_SIZE
)
_PAGED_AGENDA = PagedStatement(_SELECT_AGENDA, sort_key=_SORT_KEY)


async def stream_agenda(
    session: AsyncSession, principal: Principal, *, ends_after: datetime
) -> AsyncIterator[AgendaEntry]:
    """Yield the entries in order of time. Other requests run between its batches."""
    result = await session.stream_scalars(
        _STREAMED_AGENDA, {"ends_after": ends_after, **get_visibility_parameters(principal)}
    )
    async for entries in result.partitions():
        for entry in entries:
            yield entry


async def fetch_agenda_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> RowPage:
    """Return a page whose `entities` are the AgendaEntry of each occurrence that has not ended."""
    return await _PAGED_AGENDA.fetch_page(
        session, query, ends_after=get_current_time(), **get_visibility_parameters(principal)
    )
