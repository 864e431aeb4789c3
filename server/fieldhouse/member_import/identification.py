"""Identification of each row's stored person, and grouping of the rows into households."""

from dataclasses import dataclass, field, replace

from fieldhouse.households.models import Household, Person
from fieldhouse.households.numbers import normalize_number
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.numbers import (
    GENERATED_PREFIX,
    can_replace_number,
    is_generated,
)
from fieldhouse.member_import.person_index import build_name_key
from fieldhouse.member_import.problems import (
    InvalidCellError,
    InvalidFileError,
    Problem,
    locate_errors,
)
from fieldhouse.member_import.rows import MemberRow
from fieldhouse.member_import.stored_records import StoredRecords

_RESERVED_MESSAGE = (
    f"Only the import can give out a new number that starts with {GENERATED_PREFIX}."
)


@dataclass
class HouseholdRows:
    stored_household: Household | None
    # None for a new person.
    persons_by_row: dict[MemberRow, Person | None] = field(default_factory=dict)


def group_rows(rows: list[MemberRow], stored: StoredRecords) -> list[HouseholdRows]:
    """Return the file's households, or raise InvalidFileError."""
    persons = {}
    # By normalized number.
    households: dict[str, Household | None] = {}
    problems = []
    for row in (_adopt_stored_split(row, stored) for row in rows):
        try:
            persons[row] = _find_person(row, stored)
            if row.household_number:
                households[normalize_number(row.household_number)] = _find_household(row, stored)
        except InvalidFileError as error:
            problems += error.problems
    if problems := problems + _list_duplicate_persons(persons):
        raise InvalidFileError(problems)
    _add_renumbered_households(households, persons, stored)

    groups: dict[object, HouseholdRows] = {}
    for row, person in persons.items():
        number = normalize_number(row.household_number)
        if row.household_number:
            household = households[number]
        else:
            household = stored.households_by_id[person.household_id] if person else None
        key = household or (number if row.household_number else row)
        groups.setdefault(key, HouseholdRows(household)).persons_by_row[row] = person
    return list(groups.values())


def has_stored_person(row: MemberRow, stored: StoredRecords) -> bool:
    """Return False also if the row is ambiguous or has an unknown generated number."""
    try:
        return _find_person(_adopt_stored_split(row, stored), stored) is not None
    except InvalidFileError:
        return False


def _adopt_stored_split(row: MemberRow, stored: StoredRecords) -> MemberRow:
    """Split a full name as it is stored for the person with that name and date of birth."""
    if row.is_name_split:
        for details in row.list_name_variants():
            if stored.person_index.list_namesakes(details):
                return replace(row, details=details)
    return row


def _find_household(row: MemberRow, stored: StoredRecords) -> Household | None:
    with locate_errors(row.row_number, Column.HOUSEHOLD_ID):
        household = stored.households.find_record(row.household_number)
        if household is None and is_generated(row.household_number):
            raise InvalidCellError(_RESERVED_MESSAGE)
    return household


def _find_person(row: MemberRow, stored: StoredRecords) -> Person | None:
    with locate_errors(row.row_number, Column.MEMBER_NUMBER):
        if row.member_number and (person := stored.persons.find_record(row.member_number)):
            return person
        if is_generated(row.member_number):
            raise InvalidCellError(_RESERVED_MESSAGE)
        if row.member_number:
            matches = stored.person_index.list_renumberable(row.details, row.member_number)
        else:
            matches = stored.person_index.list_namesakes(row.details)
        if len(matches) > 1:
            household = _find_household(row, stored) if row.household_number else None
            matches = [
                match
                for match in matches
                if not match.removed_at and (not household or match.household_id == household.id)
            ]
            if len(matches) != 1:
                raise InvalidCellError(
                    "Several members have this name and date of birth. "
                    "Enter the member number that the back office shows."
                )
    return matches[0] if matches else None


def _list_duplicate_persons(persons: dict[MemberRow, Person | None]) -> list[Problem]:
    """A row without a number must differ by name or birth date, which identify it next time."""
    rows_by_identity: dict[object, MemberRow] = {}
    problems = []
    for row in sorted(persons, key=lambda row: not row.member_number):
        namesake_row = rows_by_identity.setdefault(build_name_key(row.details), row)
        if persons[row] or row.member_number:
            identity = persons[row] or normalize_number(row.member_number)
            first_row = rows_by_identity.setdefault(identity, row)
        else:
            first_row = namesake_row
        if first_row is not row:
            value = first_row.member_number if row.member_number else "this name and date of birth"
            message = f"Row {first_row.row_number} already has {value}."
            problems.append(Problem(message, row.row_number, Column.MEMBER_NUMBER))
    return problems


def _add_renumbered_households(
    households: dict[str, Household | None],
    persons: dict[MemberRow, Person | None],
    stored: StoredRecords,
) -> None:
    """Resolve an unknown household number through a person whose household it can renumber."""
    matched_households = set(households.values())
    for row, person in persons.items():
        number = normalize_number(row.household_number)
        if person is None or not row.household_number or households[number]:
            continue
        household = stored.households_by_id[person.household_id]
        is_replaceable = can_replace_number(household.number, row.household_number)
        if is_replaceable and household not in matched_households:
            households[number] = household
            matched_households.add(household)
