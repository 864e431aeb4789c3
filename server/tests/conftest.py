"""Fixtures for every test: a migrated database, the app, API clients and a frozen clock."""

import asyncio
import gc
import re
from contextlib import AsyncExitStack, contextmanager
from datetime import UTC, datetime

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import Engine, event, text

from dev.databases import create_temporary_database
from dev.factories.billing import create_card, create_open_invoice
from dev.factories.branches import create_branch
from dev.factories.households import create_child, create_person
from dev.factories.users import create_household_head, create_staff_user, create_user
from dev.fake_payment_gateway import FakePaymentGateway
from dev.settings import create_development_settings
from fieldhouse.auth.access_tokens import create_access_token
from fieldhouse.auth.models import Role
from fieldhouse.core.database import Base, create_engine, create_session_factory
from fieldhouse.jobs import JOBS, JobContext
from fieldhouse.main import create_app
from fieldhouse.migrations.runner import migrate_database

# Tuesday, 9:00 AM in the factories' time zone, America/Chicago.
FROZEN_TIME = datetime(2027, 1, 12, 15, 0, tzinfo=UTC)

# At the default threshold of 700, the collector keeps rescanning the app's models and routes.
gc.set_threshold(100_000)


@pytest.fixture(autouse=True)
def clock():
    """Freeze time; a test advances it with `clock.shift(...)` or `clock.move_to(...)`."""
    with time_machine.travel(FROZEN_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return create_development_settings(
        database_url=database_url, upload_directory=tmp_path_factory.mktemp("uploads")
    )


@pytest.fixture(scope="session")
async def session_factory(database_url):
    engine = create_engine(database_url, pool_size=2, max_overflow=6)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
async def session(session_factory):
    """The test's own session. Every table is emptied afterwards."""
    async with session_factory() as session:
        yield session
    # One statement satisfies the foreign keys in any table order and is much faster than TRUNCATE.
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables
    )
    async with session_factory.begin() as cleanup_session:
        await cleanup_session.execute(text(f"WITH {deletions} SELECT"))


@pytest.fixture(scope="session", autouse=True)
def data_directory(tmp_path_factory):
    """Keep the sample data's charges out of the development gateway's ledger."""
    directory = tmp_path_factory.mktemp("var")
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("dev.fake_payment_gateway.DATA_DIRECTORY", directory)
        yield directory


@pytest.fixture(scope="session")
def shared_gateway(tmp_path_factory):
    return FakePaymentGateway(tmp_path_factory.mktemp("gateway") / "ledger.sqlite3")


@pytest.fixture(autouse=True)
def gateway(shared_gateway):
    """The gateway of `app`, with an empty ledger, no latency and no outage."""
    shared_gateway.ledger.clear()
    shared_gateway.latency_seconds = 0
    return shared_gateway


@pytest.fixture(scope="session")
async def app(settings, shared_gateway):
    app = create_app(settings, payment_gateway=shared_gateway)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def app_without_gateway(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def create_client(app, settings, session):
    """Return a function that creates an API client, signed in as `user` when one is given.

    Each request first commits `session`, so that the app sees the test's records, and carries a
    new access token, so that moving the clock does not sign the client out.
    """
    async with AsyncExitStack() as exit_stack:
        commit_lock = asyncio.Lock()

        def create_client(user=None, *, app=app):
            auth_subject = user and user.auth_subject

            async def prepare_request(request):
                async with commit_lock:
                    await session.commit()
                if auth_subject:
                    access_token = create_access_token(settings, auth_subject)
                    request.headers["Authorization"] = f"Bearer {access_token}"

            client = AsyncClient(
                transport=ASGITransport(app),
                base_url=settings.public_url,
                event_hooks={"request": [prepare_request]},
            )
            exit_stack.push_async_callback(client.aclose)
            return client

        yield create_client


@pytest.fixture
async def branch(session):
    return await create_branch(session, name="Riverside")


@pytest.fixture
async def head(session, branch):
    """The user who heads `household`."""
    return await create_household_head(session, branch)


@pytest.fixture
def household(head):
    return head.person.household


@pytest.fixture
async def spouse(session, household):
    return await create_user(session, await create_person(session, household))


@pytest.fixture
async def ava(session, household):
    return await create_child(session, household)


@pytest.fixture
async def theo(session, household, ava):
    """Depends on `ava`, so that he follows her in household order."""
    return await create_child(session, household, first_name="Theo", age=5)


@pytest.fixture
async def other_head(session, branch):
    return await create_household_head(session, branch)


@pytest.fixture
async def card(session, head):
    return await create_card(session, head)


@pytest.fixture
async def invoice(session, head):
    """An open invoice of 4,500 cents that `head` purchased."""
    return await create_open_invoice(session, head, amount_cents=4500)


@pytest.fixture
def client(create_client, head):
    """An API client signed in as `head`."""
    return create_client(head)


@pytest.fixture
def other_client(create_client, other_head):
    return create_client(other_head)


@pytest.fixture
def client_without_gateway(create_client, head, app_without_gateway):
    """Like `client`, for a server that has no payment gateway."""
    return create_client(head, app=app_without_gateway)


@pytest.fixture
async def volunteer(session, branch):
    user = await create_staff_user(session, branch, role=Role.VOLUNTEER)
    user.person.first_name, user.person.last_name = "Sam", "Lindqvist"
    return user


@pytest.fixture
def volunteer_client(create_client, volunteer):
    return create_client(volunteer)


@pytest.fixture
async def staff(session, branch):
    return await create_staff_user(session, branch)


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)


@pytest.fixture
def record_statements(app):
    """Return a context manager that yields the list of SQL statements that the app executes."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        engine = app.state.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def run_job(settings, session, session_factory, gateway):
    """Return an async function that commits `session` and runs a job `run_count` times at once."""
    context = JobContext(
        settings=settings,
        session_factory=session_factory,
        mail_sender=None,
        payment_gateway=gateway,
    )

    async def run_job(name, *, run_count=1):
        job = next(job for job in JOBS if job.name == name)
        await session.commit()
        await asyncio.gather(*(job.run(context) for _ in range(run_count)))

    return run_job


@pytest.fixture
def remove_lock():
    """Return a function that strips one table's locking clause from every later statement."""
    table_names = []

    def strip_clauses(_connection, _cursor, statement, parameters, _context, _executemany):
        for table_name in table_names:
            statement = re.sub(f"FOR (NO KEY )?UPDATE OF {table_name}", "", statement)
        return statement, parameters

    event.listen(Engine, "before_cursor_execute", strip_clauses, retval=True)
    yield table_names.append
    event.remove(Engine, "before_cursor_execute", strip_clauses)
