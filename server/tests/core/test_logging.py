import asyncio
import logging
import re
from datetime import timedelta
from types import SimpleNamespace
from unittest.mock import Mock

import psycopg
import pytest
from sqlalchemy.exc import IntegrityError
from websockets.sync.client import connect

from dev.databases import create_temporary_database
from dev.factories.users import create_household_head
from fieldhouse import worker
from fieldhouse.core.logging_config import RedactingFormatter
from fieldhouse.jobs import Job
from fieldhouse.migrations.runner import migrate_database
from tests.support.server_process import create_environment, run_server

SECRET = "secret-value"
CLIENT_ADDRESS = "203.0.113.7"


@pytest.fixture(scope="module")
def server_run(tmp_path_factory, pytestconfig):
    """The production API's log, and its responses, for requests that have SECRET in their URLs."""
    directory = tmp_path_factory.mktemp("server")
    log_path = directory / "server.log"
    headers = {"X-Forwarded-For": CLIENT_ADDRESS}
    with create_temporary_database() as database_url, log_path.open("w") as log_file:
        migrate_database(database_url)
        with psycopg.connect(database_url) as connection:
            # Makes /auth/password fail with a database error.
            connection.execute("DROP TABLE password_links")
        environment = create_environment(database_url, directory)
        options = {"cwd": pytestconfig.rootpath, "stdout": log_file, "stderr": log_file}
        with run_server(environment, **options) as client:
            feed_response = client.get(f"/calendars/{SECRET}.ics", headers=headers)
            client.get(f"/admin/people/details/{SECRET}?search={SECRET}", headers=headers)
            client.get(f"/static/{SECRET}", headers=headers)
            client.get(f"/{SECRET}", headers=headers)
            url = f"ws://127.0.0.1:{client.base_url.port}/notifications/live?{SECRET}"
            with connect(url, additional_headers=headers, proxy=None):
                pass
            # Last, because Uvicorn closes the connection after an unhandled exception.
            error_response = client.get(f"/auth/password?token={SECRET}", headers=headers)
    return SimpleNamespace(
        log=log_path.read_text(), feed_response=feed_response, error_response=error_response
    )


@pytest.fixture
def redacted_log(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())
    return caplog


def test_request_is_logged_with_its_id_and_route_template(server_run):
    request_id = server_run.feed_response.headers["X-Request-ID"]

    assert f"[{request_id}] fieldhouse.requests: GET /calendars/{{token}}.ics 404" in server_run.log


def test_unhandled_exception_is_logged_with_the_id_of_its_response(server_run):
    request_id = server_run.error_response.headers["X-Request-ID"]

    assert f"ERROR [{request_id}] uvicorn.error: Exception" in server_run.log


@pytest.mark.parametrize("value", [SECRET, CLIENT_ADDRESS])
def test_api_log_has_no_url_value_or_client_address(server_run, value):
    assert value not in server_run.log


async def test_database_error_is_logged_with_its_constraint_and_without_its_values(
    session, branch, head, redacted_log
):
    email = head.email
    with pytest.raises(IntegrityError) as raised:
        await create_household_head(session, branch, email=email)

    logging.getLogger(__name__).error("Insert failed", exc_info=raised.value)

    assert "sqlstate=23505 table_name=users constraint_name=uq_users_email" in redacted_log.text
    assert email not in redacted_log.text


def test_exception_group_is_logged_without_its_messages(redacted_log):
    error = ExceptionGroup(SECRET, [KeyError(SECRET)])

    logging.getLogger(__name__).error("Tasks failed", exc_info=error)

    assert "builtins.KeyError" in redacted_log.text
    assert SECRET not in redacted_log.text


@pytest.fixture
def run_failing_task(settings, monkeypatch):
    async def fail_job(_context):
        raise ValueError(SECRET)

    monkeypatch.setattr(worker, "JOBS", [Job("failing_job", timedelta(hours=1), fail_job)])
    task = worker.create_worker(settings, mail_sender=Mock()).tasks["failing_job"]
    return lambda: asyncio.to_thread(task.apply)


async def test_failed_job_is_logged_without_the_exception_message(run_failing_task, redacted_log):
    await run_failing_task()

    assert "builtins.ValueError" in redacted_log.text
    assert SECRET not in redacted_log.text


async def test_each_run_of_a_job_has_its_own_id(run_failing_task, redacted_log):
    await run_failing_task()
    await run_failing_task()

    run_ids = re.findall(r"\[(\w{32})\] fieldhouse.worker: Job failing_job", redacted_log.text)
    assert len(set(run_ids)) == 2
