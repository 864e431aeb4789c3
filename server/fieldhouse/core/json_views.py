"""Views: read-only dataclasses that PostgreSQL builds as JSON and Pydantic parses.

One statement returns a record with its child rows, at a fraction of the CPU time of ORM objects.
"""

from dataclasses import fields
from typing import Any, TypeVar

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    cast,
    func,
    literal_column,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

ViewT = TypeVar("ViewT")

# PostgreSQL looks a zone's name up on every call, but not an offset.
_UTC: ColumnElement[str] = literal_column("INTERVAL '0'")
_EMPTY_ARRAY: ColumnElement[str] = literal_column("'[]'")


class _ViewType(TypeDecorator[Any]):
    impl = Text
    cache_ok = True

    def __init__(self, view_type: type[Any]) -> None:
        super().__init__()
        self.view_type = view_type
        self._adapter = TypeAdapter(view_type)

    def process_result_value(self, value: str | None, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_json(value)


def format_instant(instant: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return ISO 8601 in UTC. PostgreSQL's JSON has the offset of the connection's time zone."""
    # Twice as fast as to_char, and independent of DateStyle, unlike a cast to text.
    quoted_time = cast(func.to_json(func.timezone(_UTC, instant)), Text)
    return func.btrim(quoted_time, literal_column("'\"'"), type_=Text) + literal_column("'Z'", Text)


def build_json_object(
    view_type: type[Any], entity: object, /, **columns: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Return a JSON object with each field of `view_type`, a dataclass or a Pydantic model.

    A field that is not in `columns` is the attribute of the same name of `entity`, a mapped class.
    """
    arguments: list[ColumnElement[Any]] = []
    for name in _list_field_names(view_type):
        column: Any = columns[name] if name in columns else getattr(entity, name)
        if isinstance(column.type, DateTime):
            column = format_instant(column)
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments)


def _list_field_names(view_type: type[Any]) -> list[str]:
    if issubclass(view_type, BaseModel):
        return list(view_type.model_fields)
    return [field.name for field in fields(view_type)]


def select_json_array(
    element: SQLColumnExpression[Any], *order_by: SQLColumnExpression[Any]
) -> Select[Any]:
    """Select one JSON array of `element`, which is empty if no row matches."""
    return select(
        func.coalesce(func.json_agg(aggregate_order_by(element, *order_by)), _EMPTY_ARRAY)
    )


def parse_json_as(view_type: type[ViewT], value: SQLColumnExpression[Any]) -> ColumnElement[ViewT]:
    """Return a result column whose values are the JSON `value` parsed as `view_type`."""
    return type_coerce(cast(value, Text), _ViewType(view_type))
