"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.config import Settings

_WRITE_METHODS = frozenset({"POST", "PUT", "PATCH", "DELETE"})

EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

AUTOCOMMIT_ENDPOINTS: set[Callable[..., object]] = set()


def use_autocommit(endpoint: EndpointT) -> EndpointT:
    """Save a frequent read the round trips of BEGIN and COMMIT. It must neither write nor lock.

    At READ COMMITTED, each statement has its own snapshot inside a transaction too.
    """
    AUTOCOMMIT_ENDPOINTS.add(endpoint)
    return endpoint


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session; commit on success and roll back on an exception."""
    state = connection.app.state
    uses_autocommit = connection.scope.get("endpoint") in AUTOCOMMIT_ENDPOINTS
    session_factory = state.autocommit_session_factory if uses_autocommit else state.session_factory
    async with session_factory() as session:
        if method := connection.scope.get("method"):
            queues = state.connection_queues
            await queues.acquire_connection(session, is_write=method in _WRITE_METHODS)
        yield session
        await session.commit()


CurrentSettings = Annotated[Settings, Depends(get_settings)]

# scope="function" commits before the response is sent, so a failed commit is never reported as 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
