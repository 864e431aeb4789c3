import asyncio
import logging

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldhouse.core.errors import RequestTimeoutError

STALL_TIMEOUT_SECONDS = 30.0
BODY_TIMEOUT_SECONDS = 10 * 60.0

logger = logging.getLogger(__name__)


class _StalledResponseError(Exception):
    """The client has stopped reading the response."""


class TransferTimeoutMiddleware:
    """End a request whose client stops sending its body or reading the response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        loop = asyncio.get_running_loop()
        body_deadline = loop.time() + BODY_TIMEOUT_SECONDS
        is_body_complete = False

        async def receive_in_time() -> Message:
            nonlocal is_body_complete
            if is_body_complete:
                # This waits for a disconnect, for as long as the response takes.
                return await receive()
            try:
                async with asyncio.timeout(min(STALL_TIMEOUT_SECONDS, body_deadline - loop.time())):
                    message = await receive()
            except TimeoutError:
                # FastAPI turns any other exception from reading a body into a 400.
                error = RequestTimeoutError()
                raise HTTPException(error.status_code, str(error.message), error.headers) from None
            is_body_complete = not message.get("more_body", False)
            return message

        async def send_in_time(message: Message) -> None:
            try:
                async with asyncio.timeout(STALL_TIMEOUT_SECONDS):
                    await send(message)
            except TimeoutError:
                raise _StalledResponseError from None

        try:
            await self.app(scope, receive_in_time, send_in_time)
        except* _StalledResponseError:
            logger.warning("The client read nothing for %d seconds", STALL_TIMEOUT_SECONDS)
