"""Duplicate checks for names, numbers and email addresses."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import has_same_words


async def is_name_taken(
    session: AsyncSession,
    column: InstrumentedAttribute[str],
    name: str,
    *conditions: ColumnElement[bool],
    excluded_id: UUID | None = None,
) -> bool:
    """Return whether another of the few records that meet `conditions` has a spelling of `name`.

    The record `excluded_id` may keep its stored name, so that a stored duplicate stays editable.
    """
    rows = await session.execute(select(column.class_.id, column).where(*conditions))
    names_by_id = {row[0]: row[1] for row in rows}
    if names_by_id.pop(excluded_id, None) == name:
        return False
    return any(has_same_words(name, other_name) for other_name in names_by_id.values())


async def ensure_unique(
    session: AsyncSession,
    column: InstrumentedAttribute[str],
    value: str,
    *,
    excluded_id: UUID | None = None,
) -> None:
    """Raise InvalidInputError for the field named like `column` if `value` exists in any case."""
    is_taken = exists().where(
        func.lower(column) == func.lower(value), column.class_.id != excluded_id
    )
    if await session.scalar(select(is_taken)):
        raise InvalidInputError({column.key: _("This is already in use.")})


async def ensure_unique_name(
    session: AsyncSession,
    column: InstrumentedAttribute[str],
    name: str,
    *,
    excluded_id: UUID | None = None,
) -> None:
    """Like `ensure_unique`, but another spelling of `name` counts too."""
    if await is_name_taken(session, column, name, excluded_id=excluded_id):
        raise InvalidInputError({column.key: _("This is already in use.")})
