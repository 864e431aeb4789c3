import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

from sqlalchemy import func, select, text

from fieldhouse.checkout.offering_queue import CONCURRENCY_PER_OFFERING, wait_in_offering_queue


@asynccontextmanager
async def block_offering_queue(offering_id):
    """Take every slot of the offering's queue."""
    async with AsyncExitStack() as stack:
        for _ in range(CONCURRENCY_PER_OFFERING):
            await stack.enter_async_context(wait_in_offering_queue(offering_id))
        yield


async def run_interleaved(session_factory, first_operation, second_operation):
    """Start the second operation while the first is uncommitted, then commit both."""
    async with session_factory() as first_session, session_factory() as second_session:
        second_pid = await second_session.scalar(select(func.pg_backend_pid()))
        first_result = await first_operation(first_session)
        second_task = asyncio.create_task(second_operation(second_session))
        is_blocked = False
        while not (is_blocked or second_task.done()):
            is_blocked = await first_session.scalar(select(func.pg_blocking_pids(second_pid)))
        await first_session.commit()
        second_result = await second_task
        await second_session.commit()
    return first_result, second_result


async def wait_for_lock_waiters(session, expected_count):
    """Return when `expected_count` transactions in this database wait for an advisory lock."""
    statement = text(
        "SELECT count(*) FROM pg_locks JOIN pg_database ON oid = database"
        " WHERE datname = current_database() AND NOT granted"
    )
    waiter_count = 0
    while waiter_count < expected_count:
        waiter_count = await session.scalar(statement)
