"""The order in which a burst of requests gets the pool's connections."""

import asyncio

import pytest
from sqlalchemy import func, select

from fieldhouse.core import connection_queues
from fieldhouse.core.connection_queues import MAX_READS_WAITING_IN_POOL, ConnectionQueues
from fieldhouse.core.database import create_engine, create_session_factory
from fieldhouse.core.errors import ServerBusyError


@pytest.fixture(autouse=True)
def count_long_writes(monkeypatch):
    monkeypatch.setattr(connection_queues, "MAX_COUNTED_WRITE_SECONDS", 60)


@pytest.fixture
async def single_connection_factory(settings):
    engine = create_engine(str(settings.database_url), pool_size=1, max_overflow=0)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.mark.parametrize("is_burst_of_writes", [True, False])
async def test_a_request_does_not_wait_behind_a_burst_of_the_other_kind(
    single_connection_factory, is_burst_of_writes
):
    queues = ConnectionQueues(timeout_seconds=60, pool_size=1)
    served_names = []

    async def run_request(name, *, is_write):
        async with single_connection_factory() as session:
            await queues.acquire_connection(session, is_write=is_write)
            served_names.append(name)

    burst = [run_request("burst", is_write=is_burst_of_writes) for _ in range(10)]
    await asyncio.gather(*burst, run_request("other", is_write=not is_burst_of_writes))

    assert served_names.index("other") <= MAX_READS_WAITING_IN_POOL + 1


async def test_a_read_that_gets_no_connection_in_time_is_refused(single_connection_factory):
    queues = ConnectionQueues(timeout_seconds=0.01, pool_size=1)

    async with single_connection_factory() as holder, single_connection_factory() as session:
        await holder.connection()
        with pytest.raises(ServerBusyError):
            await queues.acquire_connection(session, is_write=False)


async def test_a_new_write_waits_while_writes_hold_their_share(session_factory):
    queues = ConnectionQueues(timeout_seconds=1, pool_size=2)

    async with session_factory() as first_session, session_factory() as second_session:
        await queues.acquire_connection(first_session, is_write=True)
        with pytest.raises(ServerBusyError):
            await queues.acquire_connection(second_session, is_write=True)


async def test_a_long_transaction_stops_counting_against_the_share(session_factory, monkeypatch):
    monkeypatch.setattr(connection_queues, "MAX_COUNTED_WRITE_SECONDS", 0.01)
    queues = ConnectionQueues(timeout_seconds=10, pool_size=2)

    async with session_factory() as first_session, session_factory() as second_session:
        await queues.acquire_connection(first_session, is_write=True)
        await queues.acquire_connection(second_session, is_write=True)

        assert second_session.in_transaction()


async def test_a_cancelled_write_admits_the_next(session_factory):
    queues = ConnectionQueues(timeout_seconds=10, pool_size=2)
    connected_event = asyncio.Event()

    async def run_slow_write():
        async with session_factory() as slow_session:
            await queues.acquire_connection(slow_session, is_write=True)
            connected_event.set()
            await slow_session.execute(select(func.pg_sleep(60)))

    task = asyncio.create_task(run_slow_write())
    await connected_event.wait()
    task.cancel()

    async with session_factory() as session:
        await queues.acquire_connection(session, is_write=True)

        assert session.in_transaction()


async def test_a_read_does_not_wait_for_the_share_of_writes(session_factory):
    queues = ConnectionQueues(timeout_seconds=10, pool_size=2)

    async with session_factory() as write_session, session_factory() as read_session:
        await queues.acquire_connection(write_session, is_write=True)
        await queues.acquire_connection(read_session, is_write=False)

        assert read_session.in_transaction()


@pytest.mark.parametrize("method_name", ["commit", "rollback", "close", "invalidate"])
async def test_the_end_of_a_transaction_admits_the_next_write(session_factory, method_name):
    queues = ConnectionQueues(timeout_seconds=10, pool_size=2)

    async with session_factory() as first_session, session_factory() as second_session:
        await queues.acquire_connection(first_session, is_write=True)
        await asyncio.gather(
            queues.acquire_connection(second_session, is_write=True),
            getattr(first_session, method_name)(),
        )

        assert second_session.in_transaction()
