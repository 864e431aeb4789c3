"""The order and the pages of the program and event lists.

A subquery orders and counts the matches by a few columns, so that states are
read only for one page. Each row has a `total_count` and a `rank`, which is the first
sort key and 0 for the featured program.
"""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, false, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from fieldhouse.catalog.models import Offering, ProgramGroup
from fieldhouse.core.pagination import PagedStatement
from fieldhouse.core.search import NATURAL_ORDER, match_search
from fieldhouse.registrations.occupancy import CURRENT_TIME, OFFERING_OCCUPANCY
from fieldhouse.search.groups import SELECT_PROGRAM_STATES
from fieldhouse.search.offerings import (
    SELECT_STATES,
    EventFilters,
    ProgramFilters,
    build_event_conditions,
    build_program_conditions,
)

# Building one of these statements takes longer than running it.
STATEMENT_CACHE_SIZE = 128

# The programs of a group are one entry of the list.
_ENTRY_ID = func.coalesce(Offering.group_id, Offering.id)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_program_statement(
    filters: ProgramFilters, first_branch_id: UUID | None = None
) -> PagedStatement:
    """Order by name, with the first matching program of each group standing for the group."""
    conditions = build_program_conditions(filters)
    rank = (
        _rank_first(_select_featured_entry_id(conditions) == _ENTRY_ID)
        if filters.is_featured_first
        else _rank_by_relevance(filters.search, first_branch_id)
    )
    name = func.coalesce(ProgramGroup.title, Offering.title).collate(NATURAL_ORDER)
    matches = (
        select(rank.label("rank"), name.label("name"), Offering.starts_at, Offering.id)
        .join(Offering.branch)
        .outerjoin(Offering.group)
        .where(*conditions)
        .ext(distinct_on(_ENTRY_ID))
        .order_by(_ENTRY_ID, Offering.starts_at, Offering.id)
    )
    return _build_paged_statement(SELECT_PROGRAM_STATES, matches)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_event_statement(
    filters: EventFilters, first_branch_id: UUID | None = None
) -> PagedStatement:
    """Order by start."""
    rank = _rank_by_relevance(filters.search, first_branch_id)
    matches = (
        select(rank.label("rank"), Offering.starts_at, Offering.id)
        .join(Offering.branch)
        .where(*build_event_conditions(filters))
    )
    return _build_paged_statement(SELECT_STATES, matches)


def get_total_count(rows: Sequence[Row[*tuple[Any, ...]]]) -> int:
    return rows[0].total_count if rows else 0


def _rank_first(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return case((condition, 0), else_=1)


def _rank_by_relevance(term: str, first_branch_id: UUID | None) -> ColumnElement[int]:
    """Rank by branch and then by a match in the title. Without a branch, all rows rank equally."""
    if first_branch_id is None:
        return _rank_first(false())
    branch_rank = _rank_first(Offering.branch_id == first_branch_id)
    return 2 * branch_rank + _rank_first(match_search([Offering.title], term))


def _select_featured_entry_id(conditions: Sequence[ColumnElement[bool]]) -> ColumnElement[UUID]:
    """Select the entry whose registration opens next, or else the next to start with a spot."""
    entries = select(_ENTRY_ID).join(Offering.branch).where(*conditions).correlate(None).limit(1)
    next_to_open = entries.where(Offering.registration_opens_at > CURRENT_TIME).order_by(
        Offering.registration_opens_at, Offering.starts_at, Offering.id
    )
    next_to_start = (
        entries.join(OFFERING_OCCUPANCY, true())
        .where(OFFERING_OCCUPANCY.c.taken_spot_count < Offering.capacity)
        .order_by(Offering.starts_at, Offering.id)
    )
    return func.coalesce(next_to_open.scalar_subquery(), next_to_start.scalar_subquery())


def _build_paged_statement(
    statement: Select[*tuple[Any, ...]], matches: Select[*tuple[Any, ...]]
) -> PagedStatement:
    """Limit `statement` to `matches`, whose columns are the sort key."""
    # Inlined, a constant rank hides the order of `entries` from the planner, which then computes
    # the occupancy of every match and sorts again.
    keys = matches.cte("matches").prefix_with("MATERIALIZED").c
    entries = select(*keys, func.count().over().label("total_count")).order_by(*keys).subquery()
    return PagedStatement(
        statement.join(entries, entries.c.id == Offering.id).add_columns(
            entries.c.rank, entries.c.total_count
        ),
        sort_key=[entries.c[key.name] for key in keys],
        hides_limit=True,
    )
