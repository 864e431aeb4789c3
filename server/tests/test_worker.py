import asyncio
from unittest.mock import AsyncMock, Mock

import pytest
from celery.beat import Service
from kombu import Connection, Producer
from sqlalchemy import text

from dev.mail_capture import CapturingMailSender
from dev.settings import create_development_settings
from fieldhouse.core.broker import delete_consumed_messages, get_broker_url
from fieldhouse.core.i18n import Language, _
from fieldhouse.jobs import JOBS, Job
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.monitoring.models import JobRun
from fieldhouse.worker import create_worker, run_job


@pytest.fixture
def worker(settings, tmp_path):
    return create_worker(settings, mail_sender=CapturingMailSender(tmp_path), payment_gateway=None)


async def test_task_runs_its_job_with_the_given_mail_sender(session, worker, tmp_path):
    subject = _("Password saved")
    enqueue_mail(
        session,
        recipient="dana@example.org",
        language=Language.ENGLISH,
        subject=subject,
        body=subject,
    )
    await session.commit()

    await asyncio.to_thread(worker.tasks["deliver_mail"])

    (mail_path,) = tmp_path.iterdir()
    assert "Password saved" in mail_path.read_text()


def test_every_job_message_expires_after_one_interval(worker):
    schedule = worker.conf.beat_schedule

    actual = {name: entry["options"]["expires"] for name, entry in schedule.items()}

    assert actual == {job.name: job.interval.total_seconds() for job in JOBS}


def test_beat_publishes_although_its_first_producer_is_disconnected(worker):
    worker.conf.broker_url = "memory://"
    scheduler = Service(worker, scheduler_cls=worker.conf.beat_scheduler).scheduler
    disconnected_producer = Mock(Producer, publish=Mock(side_effect=ConnectionError))

    scheduler.apply_entry(scheduler.schedule["deliver_mail"], disconnected_producer)

    with worker.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:
        assert queue.get_nowait().headers["task"] == "deliver_mail"


@pytest.mark.parametrize(
    ("broker_url", "expected"),
    [
        (None, "sqla+postgresql+psycopg://user:secret@/center?host=db"),
        ("redis://cache", "redis://cache"),
    ],
)
def test_broker_is_the_database_unless_broker_url_is_set(broker_url, expected):
    settings = create_development_settings(
        database_url="postgresql://user:secret@db/center", broker_url=broker_url
    )

    assert get_broker_url(settings) == expected


# Kombu's own models use a loader strategy that SQLAlchemy 2.1 deprecates.
@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy is deprecated")
async def test_broker_cleanup_deletes_only_consumed_messages(session, database_url):
    settings = create_development_settings(database_url=database_url, broker_url=None)
    with (
        Connection(get_broker_url(settings)) as connection,
        connection.SimpleQueue("test") as queue,
    ):
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    await delete_consumed_messages(session)

    assert (await session.scalars(text("SELECT visible FROM kombu_message"))).all() == [True]


async def test_job_is_skipped_while_it_is_running(settings, session):
    run_names = []

    async def start_further_runs(_context):
        run_names.append("slow")
        await run_job(Job("slow", None, start_further_runs), settings, None, None)
        await run_job(Job("other", None, record_other_run), settings, None, None)

    async def record_other_run(_context):
        run_names.append("other")

    await run_job(Job("slow", None, start_further_runs), settings, None, None)

    assert run_names == ["slow", "other"]


@pytest.mark.parametrize(("error", "has_failed"), [(None, False), (ValueError, True)])
async def test_outcome_of_a_run_is_recorded(settings, session, error, has_failed):
    await run_job(Job("sweep", None, AsyncMock(side_effect=error)), settings, None, None)

    assert (await session.get(JobRun, "sweep")).has_failed == has_failed
