"""The handling of too many requests in flight and of an unavailable database."""

import asyncio
import logging
from functools import partial

from sqlalchemy.exc import DBAPIError
from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldhouse.core.database import describe_database_outage, is_database_unavailable
from fieldhouse.core.error_handlers import handle_application_error
from fieldhouse.core.errors import ServerBusyError
from fieldhouse.core.hosted_pages import PageRenderer

# A 503 from /healthz would put the app offline, and the 503 page loads its CSS from /static/.
UNLIMITED_PATH_PREFIXES = ("/healthz", "/static/")
# Several times the requests that a process works on at once, so it indicates a backlog.
BACKLOG_REQUEST_COUNT = 50
MAX_WRITE_STARTS_PER_ITERATION = 5

logger = logging.getLogger(__name__)


async def _create_busy_response(request: Request) -> Response:
    if "text/html" in request.headers.get("accept", ""):
        pages = PageRenderer(request, request.app.state.settings)
        return pages.render_page("busy", error=ServerBusyError())
    return await handle_application_error(request, ServerBusyError())


def _is_safe_to_retry(request: Request, error: Exception) -> bool:
    """A POST whose COMMIT got no reply may be stored, so it needs an idempotency key."""
    is_commit_unconfirmed = (
        isinstance(error, DBAPIError) and error.connection_invalidated and error.statement is None
    )
    is_idempotent = request.method != "POST" or "idempotency-key" in request.headers
    return is_idempotent or not is_commit_unconfirmed


class RequestLimitMiddleware:
    """Answer 503 at once while `max_request_count` requests are in flight in this process.

    With a backlog, it starts few writes in each iteration of the event loop, so that a read does
    not wait for the routing and parsing of a whole burst. It also closes each connection after its
    response: one process can accept most of a burst, and only a new connection reaches another.
    """

    def __init__(self, app: ASGIApp, max_request_count: int) -> None:
        self.app = app
        self.max_request_count = max_request_count
        self.request_count = 0
        self._write_start_semaphore = asyncio.Semaphore(MAX_WRITE_STARTS_PER_ITERATION)

    @property
    def _has_backlog(self) -> bool:
        return self.request_count > BACKLOG_REQUEST_COUNT

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(UNLIMITED_PATH_PREFIXES):
            await self.app(scope, receive, send)
        elif self.request_count >= self.max_request_count:
            response = await _create_busy_response(Request(scope))
            await response(scope, receive, send)
        else:
            self.request_count += 1
            try:
                if self._has_backlog and scope["method"] != "GET":
                    async with self._write_start_semaphore:
                        await asyncio.sleep(0)
                await self.app(scope, receive, partial(self._send_message, send))
            finally:
                self.request_count -= 1

    async def _send_message(self, send: Send, message: Message) -> None:
        if self._has_backlog and message["type"] == "http.response.start":
            MutableHeaders(scope=message)["Connection"] = "close"
        await send(message)


class DatabaseOutageMiddleware:
    """Answer 503 when a request gets no database connection or loses it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            request = Request(scope)
            can_retry = is_database_unavailable(error) and _is_safe_to_retry(request, error)
            if has_response_started or not can_retry:
                raise
            logger.warning("Database unavailable: %s", describe_database_outage(error))
            response = await _create_busy_response(request)
            await response(scope, receive, send)
