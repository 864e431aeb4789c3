"""Sockets connect to a second app instance, which shares only the database with `client`."""

import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from fieldhouse.auth.access_tokens import create_access_token
from fieldhouse.main import create_app
from tests.support.live_connection import receive_message


@pytest.fixture(scope="module")
def second_app(settings):
    return create_app(settings)


@pytest.fixture(scope="module")
async def socket_url(second_app):
    server = uvicorn.Server(uvicorn.Config(second_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        serve_task = asyncio.create_task(server.serve([server_socket]))
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/notifications/live"
        server.should_exit = True
        await serve_task


@pytest.fixture
async def open_socket(socket_url, session):
    async with AsyncExitStack() as exit_stack:

        async def open_socket():
            await session.commit()
            return await exit_stack.enter_async_context(connect(socket_url, proxy=None))

        yield open_socket


@pytest.fixture
def connect_user(open_socket, settings):
    async def connect_user(user):
        websocket = await open_socket()
        await websocket.send(create_access_token(settings, user.auth_subject))
        assert (await receive_message(websocket))["type"] == "ready"
        return websocket

    return connect_user


@pytest.fixture
async def websocket(connect_user, head):
    return await connect_user(head)
