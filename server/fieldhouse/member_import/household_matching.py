"""Matching of one household's rows to stored records, within the import's branches."""

from dataclasses import dataclass
from typing import TypeVar

from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Household, MembershipType, Person
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.problems import (
    InvalidCellError,
    create_cell_error,
    locate_errors,
    quote_value,
)
from fieldhouse.member_import.rows import MemberRow
from fieldhouse.member_import.stored_records import RecordIndex, StoredRecords

ChoiceT = TypeVar("ChoiceT", Branch, MembershipType)


@dataclass(frozen=True, kw_only=True)
class HouseholdMatch:
    branch: Branch
    membership_type: MembershipType
    stored_household: Household | None
    # Everyone who is or was in stored_household.
    stored_persons: list[Person]
    # The rows to import, with None for a new person.
    persons_by_row: dict[MemberRow, Person | None]
    removed_persons_by_row: dict[MemberRow, Person]

    @property
    def rows(self) -> list[MemberRow]:
        return list(self.persons_by_row)

    @property
    def unlisted_persons(self) -> list[Person]:
        """The current members who are not in the file. They stay in the household."""
        persons = set(self.stored_persons).difference(self.persons_by_row.values())
        return [person for person in persons if person.removed_at is None]


def match_household(rows: list[MemberRow], stored: StoredRecords) -> HouseholdMatch:
    """Return the match, or raise InvalidFileError with the household's first problem."""
    household = _find_household(rows[0], stored)
    persons = {row: _find_person(row, household, stored) for row in rows}
    removed_persons = {
        row: person for row, person in persons.items() if person and person.removed_at
    }
    branch_names = {row.row_number: row.branch_name for row in rows}
    type_names = {row.row_number: row.membership_type_name for row in rows}
    return HouseholdMatch(
        branch=_get_shared_choice(Column.HOME_BRANCH, branch_names, stored.branches),
        membership_type=_get_shared_choice(
            Column.MEMBERSHIP_TYPE, type_names, stored.membership_types
        ),
        stored_household=household,
        stored_persons=stored.persons_by_household_id.get(household.id, []) if household else [],
        persons_by_row={row: persons[row] for row in rows if row not in removed_persons},
        removed_persons_by_row=removed_persons,
    )


def _find_household(row: MemberRow, stored: StoredRecords) -> Household | None:
    with locate_errors(row.row_number, Column.HOUSEHOLD_ID):
        household = stored.households.find_record(row.household_number)
        if household is not None and not stored.has_branch(household.branch_id):
            raise InvalidCellError("This household belongs to a branch that you don't manage.")
    return household


def _find_person(
    row: MemberRow, household: Household | None, stored: StoredRecords
) -> Person | None:
    with locate_errors(row.row_number, Column.MEMBER_NUMBER):
        person = stored.persons.find_record(row.member_number)
        if person is not None and (household is None or person.household_id != household.id):
            raise InvalidCellError("This number belongs to someone in another household.")
    return person


def _get_choice(name: str, choices: RecordIndex[ChoiceT]) -> ChoiceT:
    if choice := choices.find_record(name):
        return choice
    if not choices.records:
        raise InvalidCellError(f"Add {quote_value(name)} in the back office first.")
    raise InvalidCellError(f"{quote_value(name)} isn't one of: {', '.join(choices.records)}.")


def _get_shared_choice(
    column: Column, names_by_row_number: dict[int, str], choices: RecordIndex[ChoiceT]
) -> ChoiceT:
    """Return the one record that the household's rows name in `column`."""
    shared_choice = None
    for row_number, name in names_by_row_number.items():
        if not name:
            continue
        with locate_errors(row_number, column):
            choice = _get_choice(name, choices)
            if shared_choice not in (None, choice):
                raise InvalidCellError(
                    f"An earlier row of this household says {shared_choice}. They must agree."
                )
        shared_choice = choice
    if shared_choice is None:
        message = "This is required on at least one row of the household."
        raise create_cell_error(min(names_by_row_number), column, message)
    return shared_choice
