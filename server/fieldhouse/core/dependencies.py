"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.config import Settings

_WRITE_METHODS = frozenset({"POST", "PUT", "PATCH", "DELETE"})


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session; commit on success and roll back on an exception."""
    async with connection.app.state.session_factory() as session:
        if method := connection.scope.get("method"):
            queues = connection.app.state.connection_queues
            await queues.acquire_connection(session, is_write=method in _WRITE_METHODS)
        yield session
        await session.commit()


CurrentSettings = Annotated[Settings, Depends(get_settings)]

# scope="function" commits before the response is sent, so a failed commit is never reported as 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
