from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import class_mapper, immediateload

from dev.e2e_routes.schemas import BaseRecord
from dev.factories.records import ModelT


async def load_record(session: AsyncSession, model: type[ModelT], record: BaseRecord) -> ModelT:
    # Factories follow their arguments' relationships, which raise unless loaded.
    options = [
        immediateload(relationship.class_attribute)
        for relationship in class_mapper(model).relationships
        if relationship.lazy != "write_only"
    ]
    return await session.get_one(model, record.id, options=options)


async def load_records(
    session: AsyncSession, model: type[ModelT], records: Sequence[BaseRecord]
) -> list[ModelT]:
    return [await load_record(session, model, record) for record in records]
