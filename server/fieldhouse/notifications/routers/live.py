"""The WebSocket that tells a connected app about its user's notifications."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, Depends, HTTPException, WebSocket, WebSocketDisconnect, status

from fieldhouse.auth.access_tokens import verify_access_token
from fieldhouse.auth.dependencies import authenticate_request
from fieldhouse.auth.principal import load_principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import SessionFactory, is_database_unavailable
from fieldhouse.core.errors import UnauthenticatedError
from fieldhouse.core.schemas import ErrorResponse
from fieldhouse.notifications.events import EventListener
from fieldhouse.notifications.responses import build_ready_message
from fieldhouse.notifications.schemas import LiveMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHENTICATED = 4401

router = APIRouter(tags=["notifications"])


# OpenAPI omits WebSocket routes, so this route documents the protocol and its message type.
@router.get(
    "/notifications/live",
    dependencies=[Depends(authenticate_request)],
    status_code=426,
    response_model=ErrorResponse,
    responses={"1XX": {"model": LiveMessage}},
)
async def open_live_connection() -> None:
    """Upgrade to a WebSocket, then send an access token as the first and only text message.

    The server closes with code 4401 when the token is invalid, expires or is revoked, and with
    1013 when it may have missed a change. Reconnect after either.
    """
    raise HTTPException(status.HTTP_426_UPGRADE_REQUIRED, headers={"Upgrade": "websocket"})


@router.websocket("/notifications/live")
async def serve_live_connection(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _stream_until_closed(websocket, await _receive_access_token(websocket))
        except UnauthenticatedError:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED)
        except Exception as error:
            if not (isinstance(error, TimeoutError) or is_database_unavailable(error)):
                raise
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_access_token(websocket: WebSocket) -> str:
    try:
        return await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
    # Starlette raises KeyError for a binary message.
    except (KeyError, TimeoutError):
        raise UnauthenticatedError from None


async def _stream_until_closed(websocket: WebSocket, access_token: str) -> None:
    """Return when the client disconnects; raise UnauthenticatedError when the token expires."""
    token = verify_access_token(websocket.app.state.settings, access_token)

    receive_task = asyncio.create_task(websocket.receive())
    forward_task = asyncio.create_task(_forward_events(websocket, token.auth_subject))
    try:
        finished_tasks, _ = await asyncio.wait(
            [receive_task, forward_task],
            timeout=(token.expires_at - get_current_time()).total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        receive_task.cancel()
        forward_task.cancel()
        await asyncio.gather(receive_task, forward_task, return_exceptions=True)
    if not finished_tasks:
        raise UnauthenticatedError
    if receive_task not in finished_tasks:
        forward_task.result()


async def _forward_events(websocket: WebSocket, auth_subject: str) -> None:
    """Send the user's events. A pool connection is needed only until `ready`."""
    session_factory: SessionFactory = websocket.app.state.session_factory
    event_listener: EventListener = websocket.app.state.event_listener

    async with session_factory() as session:
        user_id = (await load_principal(session, auth_subject)).user_id
    async with event_listener.subscribe(user_id) as queue:
        async with session_factory() as session:
            # This checks the token again, because a revocation between the first check and the
            # subscription is not in `queue`.
            message = await build_ready_message(session, auth_subject=auth_subject)
        await _send_message(websocket, message)
        while isinstance(item := await queue.get(), LiveMessage):
            await _send_message(websocket, item)
    raise item


async def _send_message(websocket: WebSocket, message: LiveMessage) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))
