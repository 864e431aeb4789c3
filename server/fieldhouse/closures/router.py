from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import SELECT_CLOSURES
from fieldhouse.closures.responses import load_closure_responses, load_upcoming_closures
from fieldhouse.closures.schemas import ClosureResponse
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError

router = APIRouter(tags=["updates"])


@router.get("/closures")
async def list_closures(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[ClosureResponse]:
    """List the next seven days' closures that are at the home branch or affect the caller."""
    return await load_upcoming_closures(session, principal)


@router.get("/closures/{id}")
async def get_closure(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ClosureResponse:
    closure = await session.scalar(SELECT_CLOSURES.where(Closure.id == id))
    if closure is None:
        raise NotFoundError
    [response] = await load_closure_responses(session, principal, [closure])
    return response
