"""Each kind of DATABASE_URL, with every part of the server that connects."""

from contextlib import asynccontextmanager
from io import StringIO
from uuid import uuid4

import pytest
from alembic import command
from click.testing import CliRunner
from httpx import ASGITransport, AsyncClient
from kombu import Connection
from sqlalchemy import text

from dev.settings import create_development_settings
from fieldhouse.cli import cli
from fieldhouse.core.broker import get_broker_url
from fieldhouse.core.database import open_session_factory
from fieldhouse.jobs import Job
from fieldhouse.main import create_app
from fieldhouse.migrations.runner import create_alembic_config
from fieldhouse.worker import run_job
from tests.support.server_process import find_free_port
from tests.support.tls import write_certificate

URL_TEMPLATES = {
    "require": "{url}?sslmode=require",
    "verify-full": "{url}?sslmode=verify-full&sslrootcert={certificate_path}",
    "channel-binding": "{url}?sslmode=require&channel_binding=require",
    "tuning": "{url}?connect_timeout=10&keepalives_idle=30&gssencmode=disable&application_name=app"
    "&target_session_attrs=read-write&options=-c%20lock_timeout%3D1min",
    "socket": "postgresql://{login}@/postgres?host={directory}&port={port}",
    "two-hosts": "postgres://{login}@127.0.0.1:{closed_port},127.0.0.1:{port}/postgres",
    "pgbouncer": "{pgbouncer_url}",
}


@pytest.fixture
def build_url(cluster, pgbouncer_url, monkeypatch):
    certificate_path = cluster.directory / "data" / "server.crt"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return lambda template: template.format(
        url=cluster.database_url,
        login=f"fieldhouse:{cluster.password}",
        directory=cluster.directory,
        port=cluster.port,
        closed_port=find_free_port(),
        certificate_path=certificate_path,
        pgbouncer_url=pgbouncer_url,
    )


@pytest.fixture(params=URL_TEMPLATES)
def url_settings(request, build_url):
    database_url = build_url(URL_TEMPLATES[request.param])
    return create_development_settings(database_url=database_url, broker_url=None)


@asynccontextmanager
async def run_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


async def fetch_value(session_factory, statement):
    async with session_factory() as session:
        return await session.scalar(text(statement))


def test_migrations_connect(url_settings):
    config = create_alembic_config(url_settings.database_url)
    config.stdout = StringIO()

    command.current(config)

    assert "(head)" in config.stdout.getvalue()


async def test_api_and_its_listener_connect(url_settings):
    async with (
        run_app(url_settings) as app,
        app.state.event_listener.subscribe(uuid4()),
        AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client,
    ):
        assert (await client.get("/healthz")).status_code == 200


async def test_job_connects(url_settings):
    values = []

    async def store_value(context):
        values.append(await fetch_value(context.session_factory, "SELECT 1"))

    await run_job(Job("store_value", None, store_value), url_settings, None, None)

    assert values == [1]


@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy is deprecated")
def test_broker_connects(url_settings):
    with (
        Connection(get_broker_url(url_settings)) as connection,
        connection.SimpleQueue("test", no_ack=True) as queue,
    ):
        queue.put("ping")

        assert queue.get_nowait().payload == "ping"


async def test_planner_settings_apply_behind_pgbouncer(pgbouncer_url):
    async with run_app(create_development_settings(database_url=pgbouncer_url)) as app:
        # The rollback at the end of a session must not undo them.
        await fetch_value(app.state.session_factory, "SELECT 1")

        assert await fetch_value(app.state.session_factory, "SHOW random_page_cost") == "1.1"


@pytest.mark.parametrize(
    ("query", "expected"),
    [("sslmode=require", True), ("sslrootcert=system", True), ("sslmode=disable", False)],
)
async def test_url_decides_whether_tls_is_used(build_url, query, expected):
    statement = "SELECT ssl FROM pg_stat_ssl WHERE pid = pg_backend_pid()"

    async with open_session_factory(build_url(f"{{url}}?{query}")) as session_factory:
        assert await fetch_value(session_factory, statement) == expected


def test_untrusted_certificate_is_refused_by_name(cluster, tmp_path):
    write_certificate(tmp_path / "other.crt", tmp_path / "other.key")
    url = f"{cluster.database_url}?sslmode=verify-full&sslrootcert={tmp_path / 'other.crt'}"

    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": url})

    assert "certificate verify failed" in result.output


def test_wrong_password_is_reported_in_one_line(cluster):
    url = cluster.database_url.replace(cluster.password, "wrong")

    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": url})

    assert result.output == (
        "Error: Cannot use the database at DATABASE_URL:"
        ' password authentication failed for user "fieldhouse"\n'
    )
