"""The Celery application factory, with one task and one beat entry for each job."""

import asyncio
import logging

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer

from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.core.broker import get_broker_url
from fieldhouse.core.config import Settings
from fieldhouse.core.database import open_session_factory
from fieldhouse.core.logging_config import assign_request_id
from fieldhouse.jobs import JOBS, Job, JobContext
from fieldhouse.mail.sender import MailSender

logger = logging.getLogger(__name__)


class ReconnectingScheduler(Scheduler):
    """An in-memory scheduler that publishes each message on a new broker connection.

    Beat's own long-lived producer stays disconnected for good after a PostgreSQL outage.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))


def create_worker(
    settings: Settings, *, mail_sender: MailSender, payment_gateway: PaymentGateway | None = None
) -> Celery:
    worker = Celery("fieldhouse", broker=get_broker_url(settings))
    worker.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        beat_scheduler="fieldhouse.worker:ReconnectingScheduler",
    )

    async def run_job(job: Job) -> None:
        async with open_session_factory(str(settings.database_url)) as session_factory:
            context = JobContext(
                settings=settings,
                session_factory=session_factory,
                mail_sender=mail_sender,
                payment_gateway=payment_gateway,
            )
            await job.run(context)

    def register_job(job: Job) -> None:
        @worker.task(name=job.name, shared=False)
        def run_task() -> None:
            assign_request_id()
            try:
                asyncio.run(run_job(job))
            except Exception:
                # Celery's own log line would include the exception's message.
                logger.exception("Job %s failed", job.name)

        worker.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval,
            # A message expires after job.interval, so worker downtime leaves no backlog.
            "options": {"expires": job.interval.total_seconds()},
        }

    for job in JOBS:
        register_job(job)
    return worker
