"""FastAPI dependencies that authenticate the caller and check roles."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldhouse.auth.access_tokens import verify_access_token
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal, load_principal
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import ForbiddenError, UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    credentials: BearerCredentials, settings: CurrentSettings, session: DatabaseSession
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError
    return await load_principal(session, verify_access_token(settings, credentials.credentials))


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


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
