from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import SELECT_CLOSURES
from fieldhouse.closures.schemas import AffectedSession, ClosureResponse
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState

NOTICE_PERIOD = timedelta(days=7)

_SELECT_AFFECTED_SESSIONS = (
    select(
        Occurrence.closure_id,
        Registration.id.label("registration_id"),
        Offering.title,
        Occurrence.starts_at,
        Occurrence.ends_at,
        Occurrence.cancelled_at.is_not(None).label("is_cancelled"),
        func.array_agg(aggregate_order_by(Person.first_name, Person.color_index)).label(
            "first_names"
        ),
    )
    .join_from(Occurrence, Offering)
    .join(Registration, Registration.offering_id == Offering.id)
    .join(Registration.participants)
    .join(Participant.person)
    .where(
        match_any_id(Closure.id, "closure_ids"),
        Closure.id == Occurrence.closure_id,
        match_any_id(Participant.person_id, "person_ids"),
        or_(
            Participant.is_active,
            Registration.state_at_offering_cancellation != RegistrationState.DRAFT,
        ),
    )
    .group_by(Occurrence.id, Offering.id, Registration.id)
    .order_by(Occurrence.starts_at, Registration.id)
)


async def load_closure_responses(
    session: AsyncSession, principal: Principal, closures: Sequence[Closure]
) -> list[ClosureResponse]:
    if not closures:
        return []
    rows = await session.execute(
        _SELECT_AFFECTED_SESSIONS,
        {
            "closure_ids": [closure.id for closure in closures],
            "person_ids": list(principal.managed_person_ids),
        },
    )
    sessions_by_closure_id = defaultdict(list)
    for row in rows:
        sessions_by_closure_id[row.closure_id].append(AffectedSession.model_validate(row))
    return [
        ClosureResponse(
            id=closure.id,
            branch=closure.branch,
            space_name=closure.space.name if closure.space else None,
            starts_at=closure.starts_at,
            ends_at=closure.ends_at,
            reason=closure.reason,
            affected_sessions=sessions_by_closure_id[closure.id],
        )
        for closure in closures
    ]


async def load_upcoming_closures(
    session: AsyncSession, principal: Principal
) -> list[ClosureResponse]:
    now = get_current_time()
    closures = await session.scalars(
        SELECT_CLOSURES.where(Closure.ends_at > now, Closure.starts_at < now + NOTICE_PERIOD)
    )
    return [
        closure
        for closure in await load_closure_responses(session, principal, closures.all())
        if closure.branch.id == principal.home_branch_id or closure.affected_sessions
    ]
