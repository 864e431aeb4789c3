"""Calculation of the changes that a member file makes. Nothing is written."""

from uuid import uuid4

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.member_import.changes import ImportPlan, Outcome, PersonChange
from fieldhouse.member_import.erased_rows import find_erased_rows
from fieldhouse.member_import.files import read_table
from fieldhouse.member_import.household_matching import HouseholdMatch, match_household
from fieldhouse.member_import.household_planning import plan_household
from fieldhouse.member_import.identification import group_rows
from fieldhouse.member_import.mapping import FileMapping, describe_layout, map_rows
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.problems import InvalidFileError
from fieldhouse.member_import.rows import parse_rows
from fieldhouse.member_import.stored_records import (
    StoredRecords,
    load_stored_records,
)


async def plan_import(
    session: AsyncSession, member_import: MemberImport, secret_key: SecretStr, *, lock: bool
) -> ImportPlan:
    """Return the changes, or raise InvalidFileError.

    With `lock`, the file's stored households stay locked so that the plan can be written.
    """
    mapping = FileMapping.model_validate(member_import.mapping or {})
    table = read_table(member_import.file_name, member_import.content)
    if not lock:
        # Only for a preview: updating the row would block an import's progress reports.
        member_import.layout = describe_layout(table, mapping).model_dump(mode="json")
    rows = parse_rows(map_rows(table, mapping))
    stored = await load_stored_records(
        session, rows, branch_ids=member_import.branch_ids, lock=lock
    )
    erased_rows = await find_erased_rows(session, rows, stored, secret_key)

    plan = ImportPlan(households=[], persons=[])
    plan.persons.extend(
        PersonChange(id=uuid4(), row=row, outcome=Outcome.SKIPPED, is_erased=True)
        for row in erased_rows
    )
    problems = []
    for group in group_rows([row for row in rows if row not in erased_rows], stored):
        try:
            _add_household(plan, match_household(group, stored, mapping.defaults), stored)
        except InvalidFileError as error:
            problems += error.problems
    if problems:
        raise InvalidFileError(problems)
    plan.persons.sort(key=lambda change: change.row.row_number)
    return plan


def _add_household(plan: ImportPlan, match: HouseholdMatch, stored: StoredRecords) -> None:
    plan.persons.extend(
        PersonChange(id=person.id, row=row, outcome=Outcome.SKIPPED)
        for row, person in match.removed_persons_by_row.items()
    )
    if match.persons_by_row:
        household_change, person_changes = plan_household(match, stored.generated_numbers)
        plan.households.append(household_change)
        plan.persons.extend(person_changes)
