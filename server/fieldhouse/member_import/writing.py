"""Bulk writing of an import plan in the caller's transaction."""

from collections.abc import Awaitable, Callable
from itertools import groupby
from typing import Any

from sqlalchemy import Insert, Update, bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.transfers import TRANSFER_HOME_BRANCHES
from fieldhouse.households.models import Household, Person
from fieldhouse.member_import.changes import ImportPlan, Outcome

BATCH_SIZE = 2000

# Called with the percentage of the plan that has been written.
ProgressCallback = Callable[[int], Awaitable[None]]

# A statement with the parameters of each of its rows.
Write = tuple[Insert | Update, list[dict[str, Any]]]


def _list_updates(model: type[Household | Person], rows: list[dict[str, Any]]) -> list[Write]:
    """Return one write for each run of `rows` that have a `record_id` and the same columns."""
    # The ORM's bulk update would send a separate statement for each versioned row.
    statement = (
        update(model)
        .where(model.id == bindparam("record_id"))
        .execution_options(dml_strategy="core_only")
    )
    return [(statement, list(group)) for _columns, group in groupby(rows, key=frozenset)]


def _list_writes(plan: ImportPlan) -> list[Write]:
    """Return each statement with its rows, in the order that the foreign keys require."""
    households = [change for change in plan.households if change.values]
    # Updating persons in id order prevents a deadlock with lock_persons.
    persons = sorted(
        (change for change in plan.persons if change.values), key=lambda change: change.id
    )
    new_households = [{"id": change.id, **change.values} for change in households if change.is_new]
    updated_households = [
        {"record_id": change.id, **change.values} for change in households if not change.is_new
    ]
    new_persons = [
        {"id": change.id, **change.values} for change in persons if change.outcome == Outcome.NEW
    ]
    updated_persons = [
        {"record_id": change.id, **change.values}
        for change in persons
        if change.outcome != Outcome.NEW
    ]
    new_heads = [
        {"record_id": change.id, "primary_person_id": change.new_head_id}
        for change in plan.households
        if change.new_head_id
    ]
    transfers = [
        {"transferred_household_id": row["record_id"], "new_branch_id": row["branch_id"]}
        for row in updated_households
        if "branch_id" in row
    ]
    return [
        (insert(Household), new_households),
        # Without render_nulls, each change in the set of empty cells starts a new statement.
        (insert(Person).execution_options(render_nulls=True), new_persons),
        *_list_updates(Person, updated_persons),
        (TRANSFER_HOME_BRANCHES, transfers),
        *_list_updates(Household, updated_households),
        *_list_updates(Household, new_heads),
    ]


async def write_plan(
    session: AsyncSession, plan: ImportPlan, *, report_progress: ProgressCallback | None = None
) -> None:
    writes = _list_writes(plan)
    total_count = sum(len(rows) for _statement, rows in writes)
    written_count = 0
    for statement, rows in writes:
        for start in range(0, len(rows), BATCH_SIZE):
            batch = rows[start : start + BATCH_SIZE]
            await session.execute(statement, batch)
            written_count += len(batch)
            if report_progress is not None:
                await report_progress(100 * written_count // total_count)
