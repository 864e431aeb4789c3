"""`python -m fieldhouse worker` in a child process."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import psutil
import psycopg
import pytest

from tests.support.server_process import create_environment, wait_until

INSERT_MAIL = """
INSERT INTO outbox_messages
    (id, recipient, language, subject, body, attempt_count, next_attempt_at, created_at)
SELECT gen_random_uuid(), 'dana@example.org', 'en', 'Dues', 'Dues', 0, now(), now()
FROM generate_series(1, 900)
"""


@pytest.fixture
def execute(cluster):
    def execute(statement):
        with psycopg.connect(cluster.database_url) as connection:
            return connection.execute(statement).rowcount

    execute("TRUNCATE job_runs, outbox_messages, mail_pauses")
    return execute


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def worker(cluster, execute, tmp_path, log_path):
    """A running worker with two processes, whose mail server accepts and never answers."""
    command = [sys.executable, "-m", "fieldhouse", "worker", "--concurrency=2"]
    with socket.create_server(("127.0.0.1", 0)) as mail_socket, log_path.open("w") as log_file:
        environment = create_environment(cluster.database_url, tmp_path / "uploads") | {
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(mail_socket.getsockname()[1]),
            "MAIL_FROM": "desk@example.org",
        }
        with subprocess.Popen(
            command, env=environment, stderr=log_file, start_new_session=True
        ) as process:
            try:
                wait_until(lambda: execute("SELECT FROM job_runs"))
                yield process
            finally:
                with suppress(ProcessLookupError):
                    os.killpg(process.pid, signal.SIGKILL)


def test_mail_backlog_does_not_hold_up_other_jobs(execute, worker):
    execute(INSERT_MAIL)

    # This job is first scheduled after 15 seconds, behind three runs of deliver_mail.
    wait_until(lambda: execute("SELECT FROM job_runs WHERE job_name = 'resolve_payments'"))

    assert execute("SELECT FROM mail_pauses") == 0, "expected the first mail to be still in flight"


def has_inherited_pipe(process):
    descriptors = Path(f"/proc/{process.pid}/fd").iterdir()
    return any(int(path.name) > 2 and path.is_fifo() for path in descriptors)


def find_beat(worker):
    """Celery starts beat and the pool in either order, but only beat closes the worker's pipes."""
    children = psutil.Process(worker.pid).children()
    [beat] = [child for child in children if not has_inherited_pipe(child)]
    return beat


def test_worker_fails_when_beat_dies(worker):
    find_beat(worker).kill()

    assert worker.wait(timeout=60) == 1


def test_worker_fails_when_beat_dies_while_a_job_hangs(cluster, execute, worker):
    with psycopg.connect(cluster.database_url) as connection:
        connection.execute("LOCK TABLE job_runs")
        wait_until(lambda: execute("SELECT FROM pg_locks WHERE NOT granted"))

        find_beat(worker).kill()

        assert worker.wait(timeout=60) == 1


def test_database_outage_is_logged_briefly_and_survived(cluster, execute, worker, log_path):
    cluster.crash_server()
    try:
        wait_until(lambda: "Cannot schedule jobs" in log_path.read_text())
    finally:
        cluster.start_server()
    execute("TRUNCATE job_runs")

    wait_until(lambda: execute("SELECT FROM job_runs"))

    assert len(log_path.read_text()) < 5000, log_path.read_text()
