"""Matching of one household's rows to stored records, within the import's branches."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.households.models import Household, MembershipType, Person
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.identification import HouseholdRows
from fieldhouse.member_import.problems import (
    InvalidCellError,
    create_cell_error,
    locate_errors,
    quote_value,
)
from fieldhouse.member_import.relationships import infer_relationships
from fieldhouse.member_import.rows import MemberRow
from fieldhouse.member_import.stored_records import RecordIndex, StoredRecords

ChoiceT = TypeVar("ChoiceT", Branch, MembershipType)


@dataclass(frozen=True, kw_only=True)
class HouseholdMatch:
    branch: Branch
    membership_type: MembershipType
    # The defaults that a new household takes, as the preview words them.
    default_choices: list[str]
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


def match_household(
    group: HouseholdRows, stored: StoredRecords, defaults: Mapping[Column, str]
) -> HouseholdMatch:
    """Return the match, or raise InvalidFileError with the household's first problem."""
    _validate_membership(group, stored)
    household = group.stored_household
    fallback_names = _get_stored_names(household, stored) if household else defaults
    branch_names = {row.row_number: row.branch_name for row in group.persons_by_row}
    type_names = {row.row_number: row.membership_type_name for row in group.persons_by_row}
    branch = _get_shared_choice(Column.HOME_BRANCH, branch_names, stored.branches, fallback_names)
    membership_type = _get_shared_choice(
        Column.MEMBERSHIP_TYPE, type_names, stored.membership_types, fallback_names
    )
    default_choices = []
    if not (household or any(branch_names.values())):
        default_choices.append(f"Default branch: {branch}")
    if not (household or any(type_names.values())):
        default_choices.append(f"Default membership type: {membership_type}")
    persons = infer_relationships(group, get_current_date(branch.timezone))
    removed_persons = {
        row: person for row, person in persons.items() if person and person.removed_at
    }
    return HouseholdMatch(
        branch=branch,
        membership_type=membership_type,
        default_choices=default_choices,
        stored_household=household,
        stored_persons=stored.persons_by_household_id.get(household.id, []) if household else [],
        persons_by_row={row: persons[row] for row in persons if row not in removed_persons},
        removed_persons_by_row=removed_persons,
    )


def _validate_membership(group: HouseholdRows, stored: StoredRecords) -> None:
    household = group.stored_household
    for row, person in group.persons_by_row.items():
        if household is not None and not stored.has_branch(household.branch_id):
            message = "This household belongs to a branch that you don't manage."
            raise create_cell_error(row.row_number, Column.HOUSEHOLD_ID, message)
        if person is not None and (household is None or person.household_id != household.id):
            identity = "number belongs" if row.member_number else "name and date of birth belong"
            message = f"This {identity} to someone in another household."
            raise create_cell_error(row.row_number, Column.MEMBER_NUMBER, message)


def _get_stored_names(household: Household, stored: StoredRecords) -> dict[Column, str]:
    branches, types = stored.branches.records.values(), stored.membership_types.records.values()
    return {
        Column.HOME_BRANCH: next(item.name for item in branches if item.id == household.branch_id),
        Column.MEMBERSHIP_TYPE: next(
            item.name for item in types if item.id == household.membership_type_id
        ),
    }


def _get_choice(name: str, choices: RecordIndex[ChoiceT]) -> ChoiceT:
    if choice := choices.find_record(name):
        return choice
    if not choices.records:
        raise InvalidCellError(f"Add {quote_value(name)} in the back office first.")
    raise InvalidCellError(f"{quote_value(name)} isn't one of: {', '.join(choices.records)}.")


def _get_shared_choice(
    column: Column,
    names_by_row_number: dict[int, str],
    choices: RecordIndex[ChoiceT],
    fallback_names: Mapping[Column, str],
) -> ChoiceT:
    """Return the one record that the household's rows name in `column`, or else the fallback."""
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
    if shared_choice is not None:
        return shared_choice
    with locate_errors(min(names_by_row_number), column):
        if column not in fallback_names:
            raise InvalidCellError("This is required on a row of the household, or as a default.")
        return _get_choice(fallback_names[column], choices)
