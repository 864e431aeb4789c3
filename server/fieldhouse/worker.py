"""The Celery application factory, with one task and one beat entry for each job."""

import asyncio
import logging
from functools import partial

from celery import Celery

from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.core.broker import get_broker_url
from fieldhouse.core.config import Settings
from fieldhouse.core.database import (
    create_session_factory,
    describe_database_outage,
    is_database_unavailable,
    open_engine,
)
from fieldhouse.core.logging_config import assign_request_id
from fieldhouse.jobs import JOBS, Job, JobContext
from fieldhouse.mail.sender import MailSender
from fieldhouse.monitoring.job_runs import run_exclusively
from fieldhouse.scheduler import BeatWatchdog

logger = logging.getLogger(__name__)


async def run_job(
    job: Job, settings: Settings, mail_sender: MailSender, payment_gateway: PaymentGateway | None
) -> None:
    try:
        async with open_engine(settings.database_url) as engine:
            context = JobContext(
                settings=settings,
                session_factory=create_session_factory(engine),
                mail_sender=mail_sender,
                payment_gateway=payment_gateway,
            )
            await run_exclusively(engine, job.name, partial(job.run, context))
    except Exception as error:
        if is_database_unavailable(error):
            logger.warning("Database unavailable: %s", describe_database_outage(error))
        else:
            # Celery's own log line would include the exception's message.
            logger.exception("Job %s failed", job.name)


def create_worker(
    settings: Settings, *, mail_sender: MailSender, payment_gateway: PaymentGateway | None = None
) -> Celery:
    worker = Celery("fieldhouse", broker=get_broker_url(settings))
    worker.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        # It affects no job. Left unset, it logs a deprecation warning on every reconnection.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_prefetch_multiplier=1,
        beat_scheduler="fieldhouse.scheduler:ReconnectingScheduler",
    )
    worker.steps["worker"].add(BeatWatchdog)

    def register_job(job: Job) -> None:
        @worker.task(name=job.name, shared=False)
        def run_task() -> None:
            assign_request_id()
            asyncio.run(run_job(job, settings, mail_sender, payment_gateway))

        worker.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval,
            # A message expires after job.interval, so worker downtime leaves no backlog.
            "options": {"expires": job.interval.total_seconds()},
        }

    for job in JOBS:
        register_job(job)
    return worker
