from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.uniqueness import is_name_taken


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
