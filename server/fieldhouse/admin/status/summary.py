from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.mail.models import MailPause, OutboxMessage
from fieldhouse.monitoring.models import JobRun

# Several jobs run every few seconds, and a restart takes less than this.
WORKER_SILENCE_LIMIT = timedelta(minutes=2)
# Longer than any job's interval, so that only a job that a release has removed drops out.
JOB_FAILURE_RETENTION = timedelta(hours=2)


@dataclass(frozen=True)
class StatusSummary:
    last_run_at: datetime | None
    failing_job_names: list[str] | None
    waiting_count: int
    oldest_waiting_at: datetime | None
    undeliverable_count: int
    paused_at: datetime | None
    pause_reason: str | None

    @property
    def is_worker_stopped(self) -> bool:
        cutoff = get_current_time() - WORKER_SILENCE_LIMIT
        return self.last_run_at is None or self.last_run_at < cutoff

    @property
    def is_mail_paused(self) -> bool:
        return self.paused_at is not None and self.waiting_count > 0


async def load_status_summary(session: AsyncSession) -> StatusSummary:
    is_waiting = OutboxMessage.failed_at.is_(None)
    is_failing = JobRun.has_failed & (
        JobRun.finished_at > get_current_time() - JOB_FAILURE_RETENTION
    )
    result = await session.execute(
        select(
            select(func.max(JobRun.finished_at)).scalar_subquery().label("last_run_at"),
            select(func.array_agg(JobRun.job_name))
            .where(is_failing)
            .scalar_subquery()
            .label("failing_job_names"),
            func.count().filter(is_waiting).label("waiting_count"),
            func.min(OutboxMessage.created_at).filter(is_waiting).label("oldest_waiting_at"),
            func.count(OutboxMessage.failed_at).label("undeliverable_count"),
            select(MailPause.started_at).scalar_subquery().label("paused_at"),
            select(MailPause.reason).scalar_subquery().label("pause_reason"),
        )
    )
    return StatusSummary(**result.one()._asdict())
