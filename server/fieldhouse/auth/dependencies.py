"""FastAPI dependencies that authenticate the caller and check roles."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldhouse.auth.access_tokens import verify_access_token
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal, load_principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import ForbiddenError, UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    request: Request, credentials: BearerCredentials, session: DatabaseSession
) -> None:
    """The dependency of every router that is not public. It provides `CurrentPrincipal`."""
    if credentials is None:
        raise UnauthenticatedError
    token = verify_access_token(request.app.state.settings, credentials.credentials)
    request.state.principal = await load_principal(session, token.auth_subject)


# Not `Depends(authenticate_request)`, whose dependencies FastAPI would resolve for each use.
async def get_principal(request: Request) -> Principal:
    principal: Principal = request.state.principal
    return principal


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def require_staff(principal: CurrentPrincipal) -> Principal:
    if Role.STAFF not in principal.roles:
        raise ForbiddenError
    return principal


async def require_staff_or_volunteer(principal: CurrentPrincipal) -> Principal:
    if principal.roles.isdisjoint({Role.STAFF, Role.VOLUNTEER}):
        raise ForbiddenError
    return principal


StaffPrincipal = Annotated[Principal, Depends(require_staff)]
StaffOrVolunteerPrincipal = Annotated[Principal, Depends(require_staff_or_volunteer)]


async def get_client_address(request: Request) -> str:
    """Uvicorn takes the address from X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
