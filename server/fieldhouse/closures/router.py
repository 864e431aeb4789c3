from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import SELECT_CLOSURES
from fieldhouse.closures.responses import load_closure_responses
from fieldhouse.closures.schemas import ClosureResponse
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError

NOTICE_PERIOD = timedelta(days=7)

router = APIRouter(tags=["updates"])


@router.get("/closures")
async def list_closures(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[ClosureResponse]:
    """List the next seven days' closures that are at the home branch or affect the caller."""
    now = get_current_time()
    closures = await session.scalars(
        SELECT_CLOSURES.where(Closure.ends_at > now, Closure.starts_at < now + NOTICE_PERIOD)
    )
    return [
        closure
        for closure in await load_closure_responses(session, principal, closures.all())
        if closure.branch.id == principal.home_branch_id or closure.affected_sessions
    ]


@router.get("/closures/{id}")
async def get_closure(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ClosureResponse:
    closure = await session.scalar(SELECT_CLOSURES.where(Closure.id == id))
    if closure is None:
        raise NotFoundError
    [response] = await load_closure_responses(session, principal, [closure])
    return response
