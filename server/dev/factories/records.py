from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.database import Base

ModelT = TypeVar("ModelT", bound=Base)


async def insert_record(
    session: AsyncSession, model: type[ModelT], values: dict[str, Any]
) -> ModelT:
    record = model(**values)
    session.add(record)
    await session.flush()
    return record


def generate_unique_suffix() -> str:
    """Return ten random digits, for a default value in a unique column."""
    return f"{uuid4().int % 10**10:010}"
