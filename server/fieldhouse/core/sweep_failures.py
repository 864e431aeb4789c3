"""Error handling for sweeps, so that a record that fails on every run blocks no other record."""

import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.database import Base, is_database_unavailable

logger = logging.getLogger(__name__)


@contextmanager
def skip_failed_record(model: type[Base], record_id: UUID) -> Iterator[None]:
    """Log and suppress the block's exception. A database outage still ends the sweep."""
    try:
        yield
    except Exception as error:
        if is_database_unavailable(error):
            raise
        logger.exception("Sweep skipped %s %s", model.__name__, record_id)


@asynccontextmanager
async def commit_or_skip_record(
    session: AsyncSession, model: type[Base], record_id: UUID
) -> AsyncIterator[None]:
    """Commit after the block. A failure rolls back, which expires every object in `session`."""
    with skip_failed_record(model, record_id):
        try:
            yield
            await session.commit()
        except Exception:
            await session.rollback()
            raise
