"""Validation of one household's rows against the stored records and the household rules."""

from typing import Any
from uuid import uuid4

from fieldhouse.core.phones import normalize_phone
from fieldhouse.core.text import is_same_text
from fieldhouse.households.members import (
    PersonDetails,
    ensure_not_duplicate,
    get_next_color_index,
    is_same_person,
    validate_date_of_birth,
)
from fieldhouse.households.models import Household, Person
from fieldhouse.member_import.changes import HouseholdChange, Outcome, PersonChange
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.household_matching import HouseholdMatch
from fieldhouse.member_import.numbers import choose_number, generate_number
from fieldhouse.member_import.problems import create_cell_error, locate_errors
from fieldhouse.member_import.rows import MemberRow


def plan_household(
    match: HouseholdMatch, generated_numbers: set[str]
) -> tuple[HouseholdChange, list[PersonChange]]:
    """Return the changes, or raise InvalidFileError with the household's first problem."""
    _validate_head(match)
    _validate_size(match)
    _ensure_no_duplicates(match)

    household_id = match.stored_household.id if match.stored_household else uuid4()
    household_values = _get_household_values(match, generated_numbers)
    color_index = get_next_color_index(match.stored_persons)
    new_head_id = None
    changes = []
    for row, person in match.persons_by_row.items():
        if person is None:
            values = _get_person_values(match, row)
            values |= {"household_id": household_id, "color_index": color_index}
            values["member_number"] = row.member_number or generate_number(generated_numbers)
            described_row = row.add_choices(*_list_choices(match, row))
            change = PersonChange(id=uuid4(), row=described_row, outcome=Outcome.NEW, values=values)
            color_index += 1
            if row.is_head:
                new_head_id = change.id
        else:
            change = _plan_stored_person(match, row, person, household_values)
        changes.append(change)
    household_change = HouseholdChange(
        id=household_id,
        is_new=match.stored_household is None,
        values=household_values,
        new_head_id=new_head_id,
    )
    return household_change, changes


def _list_choices(match: HouseholdMatch, new_row: MemberRow) -> list[str]:
    """The choices that concern the whole household are listed with its head."""
    choices = [] if new_row.member_number else ["Member number generated"]
    if not new_row.household_number:
        choices.append("A household of their own")
    return choices + match.default_choices if new_row.is_head else choices


def _validate_head(match: HouseholdMatch) -> None:
    stored_head_id = match.stored_household and match.stored_household.primary_person_id
    if stored_head_id:
        for row, person in match.persons_by_row.items():
            if row.is_head != (person is not None and person.id == stored_head_id):
                message = "The household already has a head (self), and an import can't change it."
                raise create_cell_error(row.row_number, Column.RELATIONSHIP, message)
        return
    head_rows = [row for row in match.rows if row.is_head]
    if not head_rows:
        message = "The household has no head. It needs an adult with the relationship self."
        raise create_cell_error(match.rows[0].row_number, Column.RELATIONSHIP, message)
    if len(head_rows) > 1:
        message = f"Row {head_rows[0].row_number} is already the head (self) of this household."
        raise create_cell_error(head_rows[1].row_number, Column.RELATIONSHIP, message)


def _validate_size(match: HouseholdMatch) -> None:
    membership_type = match.membership_type
    # A stored household can exceed a size limit that was lowered later. Only growth is rejected.
    is_unaffected = (
        match.stored_household is not None
        and match.stored_household.membership_type_id == membership_type.id
        and all(match.persons_by_row.values())
    )
    size = len(match.rows) + len(match.unlisted_persons)
    if size > membership_type.max_household_size and not is_unaffected:
        message = (
            f"The household would have {size:,} people, and the {membership_type.name} "
            f"membership allows {membership_type.max_household_size}."
        )
        raise create_cell_error(match.rows[0].row_number, Column.MEMBERSHIP_TYPE, message)


def _ensure_no_duplicates(match: HouseholdMatch) -> None:
    """Rows that keep a stored name and date are not checked, so stored duplicates still import."""
    members: list[Person | PersonDetails] = [*match.unlisted_persons]
    changed_rows = []
    for row, person in match.persons_by_row.items():
        if person is not None and is_same_person(row.details, person):
            members.append(person)
        else:
            changed_rows.append(row)
    for row in changed_rows:
        with locate_errors(row.row_number, Column.MEMBER_NUMBER):
            ensure_not_duplicate(row.details, members)
        members.append(row.details)


def _select_changed_values(record: Household | Person, values: dict[str, Any]) -> dict[str, Any]:
    """Return the values that differ from the record's. An empty cell erases nothing."""
    return {
        name: value for name, value in values.items() if value not in (None, getattr(record, name))
    }


def _get_household_values(match: HouseholdMatch, generated_numbers: set[str]) -> dict[str, Any]:
    values: dict[str, Any] = {
        "branch_id": match.branch.id,
        "membership_type_id": match.membership_type.id,
    }
    if match.stored_household is not None:
        file_number = max((row.household_number for row in match.rows), key=len)
        values["number"] = choose_number(match.stored_household.number, file_number)
        return _select_changed_values(match.stored_household, values)
    head_row = next(row for row in match.rows if row.is_head)
    name = head_row.details.last_name or head_row.details.first_name
    number = head_row.household_number or generate_number(generated_numbers)
    return {"number": number, "name": name, **values}


def _get_person_values(match: HouseholdMatch, row: MemberRow) -> dict[str, Any]:
    timezone = match.branch.timezone
    with locate_errors(row.row_number, Column.DATE_OF_BIRTH):
        validate_date_of_birth(row.details, stored=match.persons_by_row[row], timezone=timezone)
    with locate_errors(row.row_number, Column.PHONE):
        phone = normalize_phone(row.phone, timezone=timezone) if row.phone else None
    return {
        "member_number": row.member_number,
        "first_name": row.details.first_name,
        "last_name": row.details.last_name,
        "date_of_birth": row.details.date_of_birth,
        "relationship": row.details.relationship,
        "email": row.email,
        "phone": phone,
    }


def _plan_stored_person(
    match: HouseholdMatch, row: MemberRow, person: Person, household_values: dict[str, Any]
) -> PersonChange:
    member_number = choose_number(person.member_number, row.member_number)
    values = _select_changed_values(
        person, _get_person_values(match, row) | {"member_number": member_number}
    )
    if not row.details.last_name:
        # An empty name cell must not overwrite the stored last_name.
        values.pop("last_name", None)
        if is_same_text(row.details.first_name, person.last_name):
            values.pop("first_name", None)
    first_name = values.get("first_name", person.first_name)
    if "date_of_birth" in values and not is_same_text(first_name, person.first_name):
        # Updating `person` would transfer their health records and login to a different person.
        message = (
            "This number belongs to someone with another first name and date of birth. "
            "Check the number, or correct that person in the back office first."
        )
        raise create_cell_error(row.row_number, Column.MEMBER_NUMBER, message)
    changed_attributes = (*values, *household_values)
    return PersonChange(
        id=person.id,
        row=row,
        outcome=Outcome.UPDATED if changed_attributes else Outcome.UNCHANGED,
        values=values,
        changed_attributes=changed_attributes,
        replaced_email=person.email if "email" in values else None,
    )
