"""Optimistic concurrency control for the records that people edit."""

from typing import Any

from sqlalchemy import inspect, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from fieldhouse.core.database import Base
from fieldhouse.core.errors import EditConflictError, NotFoundError

# The version of a default that has no row yet. The first save stores version 1.
UNSAVED_VERSION = 0


class Versioned(Base):
    """A table whose `version` increases with each UPDATE, from a flush or from `update()`.

    Lock a row with `lock_for_edit` or a `select`. With `with_for_update`, `Session.get` raises
    StaleDataError when the loaded record is outdated, instead of reloading it.
    """

    __abstract__ = True

    @declared_attr
    @classmethod
    def version(cls) -> Mapped[int]:
        # A flush sets the column itself, so `onupdate` applies to `update()` statements only.
        return mapped_column(
            server_default="1", onupdate=literal_column(f"{cls.__tablename__}.version + 1")
        )

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.version}

    def increment_version(self) -> None:
        """Increment `version` after a change to a child row, such as a task's item."""
        self.version += 1


def ensure_current_version(record: Versioned, expected_version: int | None) -> None:
    """Raise EditConflictError if `record`, read under a lock, is not at `expected_version`.

    An `expected_version` of None makes the edit unconditional.
    """
    if expected_version is not None and record.version != expected_version:
        raise EditConflictError


async def lock_for_edit(
    session: AsyncSession, record: Versioned, expected_version: int | None = None
) -> None:
    """Lock `record`, reload its columns if they are outdated, and check `expected_version`."""
    await session.flush()
    model, state = type(record), inspect(record)
    stored_version = await session.scalar(
        select(model.version)
        .where(tuple_(*state.mapper.primary_key) == state.identity)
        .with_for_update(of=model, key_share=True)
    )
    if stored_version is None:
        raise NotFoundError
    if stored_version != state.dict.get("version"):
        await session.refresh(record, state.mapper.column_attrs.keys())
    ensure_current_version(record, expected_version)
