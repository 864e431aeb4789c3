"""Pagination of a list."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from math import ceil
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.database import disable_generic_plans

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
    size: int = PAGE_SIZE

    @property
    def offset(self) -> int:
        return (self.number - 1) * self.size

    @property
    def has_next(self) -> bool:
        return self.number * self.size < self.row_count


def slice_page(records: Sequence[Any], page_parameter: str, size: int) -> ListPage:
    """Return the page of `records` whose number is `page_parameter`, or else the first."""
    numbers = {str(number): number for number in range(1, ceil(len(records) / size) + 1)}
    number = numbers.get(page_parameter, 1)
    return ListPage(
        records=records[(number - 1) * size : number * size],
        number=number,
        row_count=len(records),
        is_count_limited=False,
        size=size,
    )


async def count_rows(session: AsyncSession, statement: Select[Any], *, limit: int) -> int:
    rows = statement.order_by(None).limit(limit).subquery()
    return (await session.scalars(select(func.count()).select_from(rows))).one()


async def load_list_page(
    session: AsyncSession,
    ids: Select[Any],
    page_number: int,
    *,
    select_records: Callable[[Select[Any]], Select[Any]],
) -> ListPage:
    """Return the page of the ordered `ids` that is nearest to `page_number`.

    Only ids are counted and sorted. `select_records` receives the page's, so the joins that load a
    record run for those rows alone.
    """
    await disable_generic_plans(session)
    page_number = min(max(page_number, 1), MAX_PAGE_NUMBER)
    count_limit = (page_number - 1) * PAGE_SIZE + COUNT_LOOKAHEAD
    row_count = await count_rows(session, ids, limit=count_limit)
    if row_count == 0:
        return ListPage(records=[], number=1, row_count=0, is_count_limited=False)
    page_number = min(page_number, ceil(row_count / PAGE_SIZE))
    page_ids = ids.limit(PAGE_SIZE).offset((page_number - 1) * PAGE_SIZE).correlate(None)
    records = await session.scalars(select_records(page_ids))
    return ListPage(
        records=records.unique().all(),
        number=page_number,
        row_count=row_count,
        is_count_limited=row_count == count_limit,
    )
