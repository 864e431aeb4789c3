"""Exclusive runs of a job, and the record of their outcomes."""

from collections.abc import Awaitable, Callable

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from fieldhouse.core.clock import get_current_time
from fieldhouse.monitoring.models import JobRun


async def run_exclusively(
    engine: AsyncEngine, job_name: str, run_job: Callable[[], Awaitable[object]]
) -> None:
    """Call `run_job` and record its outcome, unless any worker is already running the job.

    A slow job thus occupies one of the worker's processes, however often it is scheduled.
    """
    lock_key = func.hashtextextended(f"job:{job_name}", 0)
    # Autocommit, because a transaction that stayed open during the job would hold back vacuum.
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
            return
        has_failed = True
        try:
            await run_job()
            has_failed = False
        finally:
            await connection.execute(select(func.pg_advisory_unlock(lock_key)))
            await _record_run(connection, job_name, has_failed=has_failed)


async def _record_run(connection: AsyncConnection, job_name: str, *, has_failed: bool) -> None:
    values = {"finished_at": get_current_time(), "has_failed": has_failed}
    await connection.execute(
        insert(JobRun)
        .values(job_name=job_name, **values)
        .on_conflict_do_update(index_elements=[JobRun.job_name], set_=values)
    )
