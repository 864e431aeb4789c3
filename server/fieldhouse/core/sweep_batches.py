"""Sweeps over backlogs that are too large for one transaction or one run."""

import time
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.database import Base, is_database_unavailable
from fieldhouse.core.sweep_failures import skip_failed_record

ResultT = TypeVar("ResultT")

# After this time a run starts no further batch, which frees its worker process for other jobs.
RUN_TIME_LIMIT_SECONDS = 3

# Processes one batch and returns its size.
BatchFunction = Callable[[AsyncSession], Awaitable[int]]


def create_run_deadline() -> float:
    """Return the `time.monotonic` value at which a run that starts now must stop."""
    return time.monotonic() + RUN_TIME_LIMIT_SECONDS


async def commit_batches(
    session: AsyncSession, process_batch: BatchFunction, *, deadline: float
) -> None:
    """Commit one batch, and further ones until a batch is empty or `deadline` has passed."""
    while True:
        record_count = await process_batch(session)
        await session.commit()
        if record_count == 0 or time.monotonic() >= deadline:
            return


async def process_or_bisect(
    session: AsyncSession,
    model: type[Base],
    record_ids: Sequence[UUID],
    process_records: Callable[[AsyncSession, Sequence[UUID]], Awaitable[list[ResultT]]],
) -> list[ResultT]:
    """Process `record_ids` in one savepoint. After a failure, retry each half on its own.

    A record that fails alone is logged and skipped. `process_records` must load its records
    anew, because a rollback expires them.
    """
    if not record_ids:
        return []
    try:
        async with session.begin_nested():
            return await process_records(session, record_ids)
    except Exception as error:
        if len(record_ids) == 1 or is_database_unavailable(error):
            with skip_failed_record(model, record_ids[0]):
                raise
            return []
    middle = len(record_ids) // 2
    return [
        *await process_or_bisect(session, model, record_ids[:middle], process_records),
        *await process_or_bisect(session, model, record_ids[middle:], process_records),
    ]
