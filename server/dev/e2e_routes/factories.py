"""Access to every `create_*` function of dev.factories."""

from collections.abc import Awaitable, Callable
from functools import cache
from importlib import import_module
from inspect import getmembers, isclass, iscoroutinefunction
from pkgutil import iter_modules
from typing import Any, get_args, get_type_hints
from uuid import UUID

from fastapi import APIRouter
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel, to_snake
from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import immediateload

from dev import factories
from fieldhouse.core.database import Base
from fieldhouse.core.dependencies import DatabaseSession

Factory = Callable[..., Awaitable[Base]]

router = APIRouter()


@router.post("/factories/{name}")
async def call_factory(name: str, body: dict[str, Any], session: DatabaseSession) -> dict[str, Any]:
    """Call the factory `name` and return the record's columns. Pass a record as `{id}`."""
    factory = discover_factories()[name]
    arguments = {}
    for key, value in body.items():
        annotation = get_argument_type(factory, to_snake(key))
        arguments[to_snake(key)] = await parse_argument(session, annotation, value)
    record = await factory(session, **arguments)
    await session.refresh(record)
    return serialize_record(record)


@cache
def discover_factories() -> dict[str, Factory]:
    return {
        name: function
        for module in iter_modules(factories.__path__, prefix="dev.factories.")
        for name, function in getmembers(import_module(module.name), iscoroutinefunction)
    }


def get_argument_type(factory: Factory, name: str) -> Any:
    """Return the type of the parameter `name` or, for an override, of the model's attribute."""
    model = get_type_hints(factory)["return"]
    # A factory can forward its overrides to another factory of the same model.
    for parameter_types in map(get_type_hints, [factory, *discover_factories().values()]):
        if parameter_types.get("return") is model and name in parameter_types:
            return parameter_types[name]
    (attribute_type,) = get_args(get_type_hints(model)[name])
    return attribute_type


def find_model(annotation: Any) -> type[Base] | None:
    """Return the model in an annotation such as `Person`, `Person | None` or `list[Person]`."""
    if isclass(annotation) and issubclass(annotation, Base):
        return annotation
    return next(filter(None, map(find_model, get_args(annotation))), None)


async def parse_argument(session: AsyncSession, annotation: Any, value: Any) -> Any:
    model = find_model(annotation)
    if model is None:
        return TypeAdapter(annotation).validate_python(value)
    if value is None:
        return None
    if isinstance(value, list):
        return [await parse_argument(session, model, item) for item in value]
    # Factories follow their arguments' relationships, which raise unless loaded.
    return await session.get_one(model, UUID(value["id"]), options=[immediateload("*")])


def serialize_record(record: Base) -> dict[str, Any]:
    columns = inspect(type(record)).column_attrs
    return {to_camel(column.key): getattr(record, column.key) for column in columns}
