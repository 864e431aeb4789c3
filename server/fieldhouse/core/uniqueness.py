"""The duplicate check for names that an admin gives, such as those of branches and spaces."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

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
