"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.core.database import hide_from_planner
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.schemas import BoundedDate, BoundedDatetime, RequestModel, ResponseModel, Text

ItemT = TypeVar("ItemT")
SortKey = Sequence[InstrumentedAttribute[Any] | ColumnElement[Any]]

_CURSOR_ADAPTER = TypeAdapter(list[str | int])
_KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    date: TypeAdapter(BoundedDate),
    datetime: TypeAdapter(BoundedDatetime),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    str: TypeAdapter(Text),
}


class PageQuery(RequestModel):
    """Query parameters of a paginated list. A list with filters subclasses it."""

    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None

    @property
    def entities(self) -> list[Any]:
        """The first column of each row."""
        return [row[0] for row in self.rows]


class PagedStatement:
    """A statement in keyset order. A module constant saves building it for each request.

    `sort_key` must be unique and not null, so it usually ends with the id. `hides_limit` suits a
    statement that is slow to plan and whose plan should not depend on the page size.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        sort_key: SortKey,
        descending: bool = False,
        hides_limit: bool = False,
    ) -> None:
        row_limit = bindparam("row_limit", type_=Integer)
        self._sort_key = sort_key
        self._descending = descending
        self._has_orm_entity = any(
            isinstance(column["type"], type) for column in statement.column_descriptions
        )
        self._select_first_page = (
            statement.add_columns(*(column.label(None) for column in sort_key))
            .order_by(*(column.desc() if descending else column for column in sort_key))
            .limit(hide_from_planner(row_limit) if hides_limit else row_limit)
        )

    async def fetch_page(
        self,
        session: AsyncSession,
        query: PageQuery,
        *conditions: ColumnElement[bool],
        **parameters: object,
    ) -> RowPage:
        """Return one page, with the columns of the sort key appended to each row."""
        statement = self._select_first_page
        if conditions:
            statement = statement.where(*conditions)
        if query.cursor:
            key, last_key = tuple_(*self._sort_key), _decode_cursor(query.cursor, self._sort_key)
            statement = statement.where(key < last_key if self._descending else key > last_key)
        parameters["row_limit"] = query.limit + 1
        if self._has_orm_entity:
            # A joined collection repeats its parent's row.
            rows = (await session.execute(statement, parameters)).unique(self._get_key_values).all()
        else:
            # The session would process each row a second time.
            connection = await session.connection()
            rows = (await connection.execute(statement, parameters)).all()
        if len(rows) <= query.limit:
            return RowPage(rows, None)
        cursor = urlsafe_b64encode(to_json(self._get_key_values(rows[query.limit - 1]))).decode()
        return RowPage(rows[: query.limit], cursor)

    def _get_key_values(self, row: Row[*tuple[Any, ...]]) -> Sequence[Any]:
        return row[-len(self._sort_key) :]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    query: PageQuery,
    sort_key: SortKey,
    descending: bool = False,
) -> RowPage:
    """Return one page of a statement that is built for one request. See PagedStatement."""
    paged_statement = PagedStatement(statement, sort_key=sort_key, descending=descending)
    return await paged_statement.fetch_page(session, query)


def _decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    try:
        values = _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return tuple(
            _KEY_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(sort_key, values, strict=True)
        )
    except ValueError:
        raise InvalidInputError({"cursor": _("This isn't a valid value.")}) from None
