"""FastAPI dependencies that authenticate and authorize a back office request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, params
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.csrf import verify_csrf_token
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.sessions import find_signed_in_account
from fieldhouse.core.errors import ForbiddenError, UnauthenticatedError
from fieldhouse.core.file_limits import convert_full_storage_error

# A closure's preview and the list of drafts have a checkbox in each row.
MAX_FORM_FIELD_COUNT = 25_000


async def open_uncommitted_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a session that is rolled back unless the route commits it."""
    async with request.app.state.session_factory() as session:
        yield session


UncommittedSession = Annotated[AsyncSession, Depends(open_uncommitted_session, scope="function")]


async def authenticate_admin(request: Request, session: UncommittedSession) -> AdminContext:
    account = await find_signed_in_account(session, request)
    if account is None:
        raise UnauthenticatedError
    context = AdminContext(
        request=request,
        session=session,
        settings=request.app.state.settings,
        payment_gateway=request.app.state.payment_gateway,
        account=account,
    )
    await context.load_branches()
    request.state.admin_context = context
    # Releases the connection before reading a body that may arrive slowly.
    await session.commit()
    # Later calls of request.form return this result.
    with convert_full_storage_error():
        await request.form(max_fields=MAX_FORM_FIELD_COUNT)
    await verify_csrf_token(request)
    return context


CurrentContext = Annotated[AdminContext, Depends(authenticate_admin)]


def require_permission(permission: Permission) -> params.Depends:
    """Return a dependency that admits only a signed-in admin who has `permission`."""

    async def ensure_permission(context: CurrentContext) -> None:
        if not context.has_permission(permission):
            raise ForbiddenError

    return params.Depends(ensure_permission)
