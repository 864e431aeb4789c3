"""A household's agenda: each occurrence of everything that it is signed up or waiting for."""

from collections.abc import AsyncIterator
from datetime import datetime

from sqlalchemy import Row, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_OPEN_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
)
from fieldhouse.registrations.queries import (
    IS_VISIBLE,
    WITH_PARTICIPANTS,
    get_visibility_parameters,
)
from fieldhouse.registrations.states import RegistrationState

STREAM_BATCH_SIZE = 100

_SCHEDULED_STATES = (
    RegistrationState.CONFIRMED,
    RegistrationState.REQUESTED,
    RegistrationState.APPROVED,
)

_SELECT_AGENDA = (
    select(Registration, Occurrence, WAITLIST_POSITION)
    .join(Registration.offering)
    .join(Offering.branch)
    .join(Offering.occurrences)
    .options(
        contains_eager(Registration.offering).contains_eager(Offering.branch),
        joinedload(Occurrence.space),
    )
    .where(
        IS_VISIBLE,
        Occurrence.ends_at > bindparam("ends_after"),
        Occurrence.cancelled_at.is_(None),
        or_(
            Registration.state.in_(_SCHEDULED_STATES),
            HAS_OPEN_OFFER,
            # A waitlist entry cannot be promoted after Offering.starts_at.
            and_(IS_WAITING, Offering.starts_at > CURRENT_TIME),
        ),
    )
)
_SORT_KEY = (Occurrence.starts_at, Occurrence.id, Registration.id)
_STREAMED_AGENDA = (
    _SELECT_AGENDA.options(selectinload(Registration.participants).joinedload(Participant.person))
    .order_by(*_SORT_KEY)
    .execution_options(yield_per=STREAM_BATCH_SIZE)
)
_PAGED_AGENDA = PagedStatement(_SELECT_AGENDA.options(WITH_PARTICIPANTS), sort_key=_SORT_KEY)


async def stream_agenda(
    session: AsyncSession, principal: Principal, *, ends_after: datetime
) -> AsyncIterator[Row[Registration, Occurrence, int | None]]:
    """Yield the rows in order of time. Other requests run between its batches."""
    result = await session.stream(
        _STREAMED_AGENDA, {"ends_after": ends_after, **get_visibility_parameters(principal)}
    )
    async for rows in result.partitions():
        for row in rows:
            yield row


async def fetch_agenda_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> RowPage:
    """Return a page of the occurrences that have not ended."""
    return await _PAGED_AGENDA.fetch_page(
        session, query, ends_after=get_current_time(), **get_visibility_parameters(principal)
    )
