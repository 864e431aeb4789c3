"""The 503 for too many requests in flight and for an unavailable database."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
from fastapi import Request
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from fieldhouse import main
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.middleware import overload
from tests.support.admin import AdminClient
from tests.support.server_process import find_free_port

BUSY_MESSAGE = "Fieldhouse is busy right now. Please try again in a moment."
TERMINATION_TIMEOUT_MS = 30_000


@pytest.fixture
async def create_test_app(settings):
    async with AsyncExitStack() as exit_stack:

        def create_test_app(**overrides):
            app = main.create_app(settings.model_copy(update=overrides))
            exit_stack.push_async_callback(app.state.engine.dispose)
            return app

        yield create_test_app


@pytest.fixture
def limited_client(create_client, create_test_app, head):
    return create_client(head, app=create_test_app(max_requests_in_flight=1))


@pytest.fixture
def app_without_database(create_test_app):
    return create_test_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/fieldhouse")


@pytest.fixture
async def disconnecting_client(create_test_app, session):
    """A client for POST /disconnect, which loses its connection before a query or its commit."""
    app = create_test_app()

    @app.post("/disconnect")
    async def lose_connection(request_session: DatabaseSession, should_query: bool = False):
        process_id = await request_session.scalar(func.pg_backend_pid())
        await session.execute(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS))
        if should_query:
            await request_session.execute(select(1))

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@asynccontextmanager
async def keep_request_in_flight(client):
    """Start a request whose body arrives only when the block ends."""
    has_started, can_finish = asyncio.Event(), asyncio.Event()

    async def stream_body():
        has_started.set()
        await can_finish.wait()
        yield b"{}"

    task = asyncio.create_task(client.patch("/me", content=stream_body()))
    await has_started.wait()
    yield
    can_finish.set()
    await task


async def test_request_past_the_limit_returns_503_with_retry_after(limited_client):
    async with keep_request_in_flight(limited_client):
        response = await limited_client.get("/me")

    assert (response.status_code, response.headers["retry-after"]) == (503, "1")
    assert response.json() == {"code": "server_busy", "message": BUSY_MESSAGE}


async def test_browser_past_the_limit_gets_a_page_that_keeps_the_query(limited_client):
    async with keep_request_in_flight(limited_client):
        response = await limited_client.get(
            "/auth/authorize?state=1", headers={"Accept": "text/html"}
        )

    assert response.status_code == 503
    assert 'href="?state=1">Try again' in response.text


@pytest.mark.parametrize("path", ["/healthz", "/static/brand.css"])
async def test_unlimited_path_is_served_past_the_limit(limited_client, path):
    async with keep_request_in_flight(limited_client):
        response = await limited_client.get(path)

    assert response.status_code == 200


async def test_finished_request_no_longer_counts(limited_client):
    await limited_client.get("/me")

    assert (await limited_client.get("/me")).status_code == 200


async def test_refused_connection_returns_503(create_client, head, app_without_database):
    response = await create_client(head, app=app_without_database).get("/me")

    assert (response.status_code, response.headers["retry-after"]) == (503, "1")


async def test_back_office_without_a_database_shows_the_busy_message(app_without_database):
    transport = ASGITransport(app_without_database, raise_app_exceptions=False)

    async with AdminClient(transport=transport, base_url="http://localhost") as client:
        response = await client.sign_in("admin@example.org")

    assert response.status_code == 503
    assert BUSY_MESSAGE in response.text


async def test_process_with_a_backlog_closes_the_connection(client, monkeypatch):
    monkeypatch.setattr(overload, "BACKLOG_REQUEST_COUNT", 1)

    async with keep_request_in_flight(client):
        response = await client.post("/notifications/read")

    assert response.headers["Connection"] == "close"


async def test_read_starts_before_the_writes_of_a_backlog():
    started_methods = []

    async def record_start(scope, _receive, _send):
        started_methods.append(scope["method"])
        await asyncio.sleep(0)

    middleware = overload.RequestLimitMiddleware(record_start, max_request_count=1000)
    methods = ["POST"] * 2 * overload.BACKLOG_REQUEST_COUNT + ["GET"]

    await asyncio.gather(
        *(middleware({"type": "http", "path": "/", "method": item}, None, None) for item in methods)
    )

    assert started_methods.index("GET") == overload.BACKLOG_REQUEST_COUNT


async def test_process_without_a_backlog_keeps_the_connection(client):
    response = await client.post("/notifications/read")

    assert "Connection" not in response.headers


async def test_exhausted_pool_returns_503(create_client, create_test_app, head, monkeypatch):
    monkeypatch.setattr(main, "POOL_TIMEOUT_SECONDS", 0.01)
    app = create_test_app(database_pool_size=1)

    async with app.state.engine.connect():
        response = await create_client(head, app=app).get("/me")

    assert response.status_code == 503


async def test_write_that_gets_no_connection_in_time_returns_503(
    create_client, create_test_app, head, monkeypatch
):
    monkeypatch.setattr(main, "POOL_TIMEOUT_SECONDS", 0.01)
    app = create_test_app(database_pool_size=1)

    async with app.state.engine.connect():
        response = await create_client(head, app=app).post("/notifications/read")

    assert response.status_code == 503


async def test_read_gets_a_connection_before_earlier_queued_writes(create_test_app):
    app = create_test_app(database_pool_size=1)
    served_methods = []

    @app.api_route("/query", methods=["GET", "POST"])
    async def record_method(request: Request, request_session: DatabaseSession):
        await request_session.execute(select(1))
        served_methods.append(request.method)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        await asyncio.gather(*map(client.post, ["/query"] * 10), client.get("/query"))

    assert served_methods[-5:] == ["POST"] * 5


async def test_connection_lost_before_a_query_returns_503(disconnecting_client):
    response = await disconnecting_client.post("/disconnect?should_query=true")

    assert response.status_code == 503


async def test_unconfirmed_commit_with_an_idempotency_key_returns_503(disconnecting_client):
    response = await disconnecting_client.post("/disconnect", headers={"Idempotency-Key": "key-1"})

    assert response.status_code == 503


async def test_unconfirmed_commit_without_an_idempotency_key_returns_500(disconnecting_client):
    assert (await disconnecting_client.post("/disconnect")).status_code == 500
