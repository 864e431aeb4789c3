"""Clients that stall, against Uvicorn with room for one request."""

import asyncio
import logging
import socket
from contextlib import closing

import pytest
import uvicorn
from fastapi.responses import StreamingResponse
from httpx import AsyncClient

from fieldhouse.core.middleware import transfer_timeout
from fieldhouse.main import create_app

UPLOAD_HEAD = (
    b"POST /uploads HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100000\r\n"
    b"Content-Type: multipart/form-data; boundary=b\r\n\r\n--b\r\n"
    b'Content-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-'
)
SIGN_IN_HEAD = UPLOAD_HEAD.replace(b"/uploads", b"/admin/login")


@pytest.fixture(scope="module")
async def address(settings):
    app = create_app(settings.model_copy(update={"max_requests_in_flight": 1}))

    @app.get("/endless")
    async def stream_endlessly():
        return StreamingResponse(iter(lambda: bytes(100_000), None))

    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()
        server.should_exit = True
        await task


@pytest.fixture
async def connection(address):
    reader, writer = await asyncio.open_connection(*address)
    with closing(writer):
        yield reader, writer


async def wait_until_served(address):
    async with asyncio.timeout(60), AsyncClient(trust_env=False) as client:
        while True:
            response = await client.get("http://{}:{}/me".format(*address))
            if response.status_code != 503:
                return response


@pytest.mark.parametrize("timeout_name", ["STALL_TIMEOUT_SECONDS", "BODY_TIMEOUT_SECONDS"])
async def test_unfinished_upload_gets_408_and_is_closed(connection, monkeypatch, timeout_name):
    monkeypatch.setattr(transfer_timeout, timeout_name, 0.2)
    reader, writer = connection

    writer.write(UPLOAD_HEAD)

    assert (await asyncio.wait_for(reader.read(), 20)).startswith(b"HTTP/1.1 408")


@pytest.mark.parametrize(
    "head", [UPLOAD_HEAD, b"GET /endless HTTP/1.1\r\nHost: localhost\r\n\r\n"], ids=["up", "down"]
)
async def test_stalled_transfer_frees_its_slot(address, connection, monkeypatch, head):
    monkeypatch.setattr(transfer_timeout, "STALL_TIMEOUT_SECONDS", 0.2)
    reader, writer = connection
    writer.write(head)
    await reader.readline()

    response = await wait_until_served(address)

    assert response.status_code == 401


async def test_unfinished_back_office_form_gets_a_408_page(connection, monkeypatch):
    monkeypatch.setattr(transfer_timeout, "STALL_TIMEOUT_SECONDS", 0.2)
    reader, writer = connection

    writer.write(SIGN_IN_HEAD)

    response = await asyncio.wait_for(reader.read(), 20)
    assert response.startswith(b"HTTP/1.1 408")
    assert b"connection: close" in response
    assert b'<p class="prose">That took too long to send.' in response


async def test_cancelled_back_office_upload_is_not_a_server_error(address, connection, caplog):
    caplog.set_level(logging.INFO, "fieldhouse.requests")
    reader, writer = connection
    writer.write(SIGN_IN_HEAD.replace(b"Host:", b"Expect: 100-continue\r\nHost:"))
    await reader.readline()

    writer.close()

    await wait_until_served(address)
    assert "POST /admin/login 400" in caplog.text
