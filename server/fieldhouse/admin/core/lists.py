"""Pagination of a list."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

PAGE_SIZE = 50
# A list counts this many rows past the start of its page, so its cost does not grow with the table.
COUNT_LOOKAHEAD = 500
MAX_PAGE_NUMBER = 100_000


@dataclass(frozen=True, kw_only=True)
class ListPage:
    records: Sequence[Any]
    # From 1.
    number: int
    row_count: int
    # Whether the count stopped at COUNT_LOOKAHEAD, so that `row_count` is a lower bound.
    is_count_limited: bool

    @property
    def offset(self) -> int:
        return (self.number - 1) * PAGE_SIZE

    @property
    def has_next(self) -> bool:
        return self.number * PAGE_SIZE < self.row_count


async def count_rows(session: AsyncSession, statement: Select[Any], *, limit: int) -> int:
    rows = statement.order_by(None).limit(limit).subquery()
    return (await session.scalars(select(func.count()).select_from(rows))).one()


async def load_list_page(
    session: AsyncSession, statement: Select[Any], page_number: int
) -> ListPage:
    """Return the page of the ordered `statement` that is nearest to `page_number`."""
    page_number = min(max(page_number, 1), MAX_PAGE_NUMBER)
    count_limit = (page_number - 1) * PAGE_SIZE + COUNT_LOOKAHEAD
    row_count = await count_rows(session, statement, limit=count_limit)
    page_number = min(page_number, max(ceil(row_count / PAGE_SIZE), 1))
    records = await session.scalars(
        statement.limit(PAGE_SIZE).offset((page_number - 1) * PAGE_SIZE)
    )
    return ListPage(
        records=records.unique().all(),
        number=page_number,
        row_count=row_count,
        is_count_limited=row_count == count_limit,
    )
