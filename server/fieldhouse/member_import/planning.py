"""Calculation of the changes that a member file makes. Nothing is written."""

from collections import defaultdict

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.member_import.changes import ImportPlan, Outcome, PersonChange
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.files import read_table
from fieldhouse.member_import.household_matching import match_household
from fieldhouse.member_import.household_planning import plan_household
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.problems import InvalidFileError, Problem
from fieldhouse.member_import.rows import MemberRow, parse_rows
from fieldhouse.member_import.stored_records import (
    StoredRecords,
    load_stored_records,
    normalize_number,
)


async def plan_import(
    session: AsyncSession, member_import: MemberImport, *, lock: bool
) -> ImportPlan:
    """Return the changes, or raise InvalidFileError.

    With `lock`, the file's stored households stay locked so that the plan can be written.
    """
    rows = parse_rows(read_table(member_import.file_name, member_import.content))
    _validate_unique_numbers(rows)
    stored = await load_stored_records(
        session, rows, branch_ids=member_import.branch_ids, lock=lock
    )

    rows_by_household = defaultdict(list)
    for row in rows:
        rows_by_household[normalize_number(row.household_number)].append(row)

    plan = ImportPlan(households=[], persons=[])
    problems = []
    for household_rows in rows_by_household.values():
        try:
            _add_household(plan, household_rows, stored)
        except InvalidFileError as error:
            problems += error.problems
    if problems:
        raise InvalidFileError(problems)
    plan.persons.sort(key=lambda change: change.row.row_number)
    return plan


def _validate_unique_numbers(rows: list[MemberRow]) -> None:
    first_rows: dict[str, MemberRow] = {}
    problems = []
    for row in rows:
        first_row = first_rows.setdefault(normalize_number(row.member_number), row)
        if first_row is not row:
            message = f"Row {first_row.row_number} already has {first_row.member_number}."
            problems.append(Problem(message, row.row_number, Column.MEMBER_NUMBER))
    if problems:
        raise InvalidFileError(problems)


def _add_household(plan: ImportPlan, rows: list[MemberRow], stored: StoredRecords) -> None:
    match = match_household(rows, stored)
    plan.persons.extend(
        PersonChange(id=person.id, row=row, outcome=Outcome.SKIPPED)
        for row, person in match.removed_persons_by_row.items()
    )
    if match.persons_by_row:
        household_change, person_changes = plan_household(match)
        plan.households.append(household_change)
        plan.persons.extend(person_changes)
