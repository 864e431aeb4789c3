"""Relationships for the rows that have none."""

from dataclasses import replace
from datetime import date

from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Person, Relationship
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.identification import HouseholdRows
from fieldhouse.member_import.problems import create_cell_error
from fieldhouse.member_import.rows import MemberRow

_CHOICES = {
    Relationship.SELF: "Head of the household, as its first adult",
    Relationship.CHILD: "Relationship set to child, by age",
    Relationship.OTHER: "Relationship set to other",
}


def infer_relationships(group: HouseholdRows, today: date) -> dict[MemberRow, Person | None]:
    """Return `group.persons_by_row` with completed rows. A stored person keeps the relationship."""
    needs_head = not (group.stored_household or any(row.is_head for row in group.persons_by_row))
    persons_by_row = {}
    for row, person in group.persons_by_row.items():
        is_child = is_minor(row.details.date_of_birth, today)
        if is_child and not (row.household_number or person):
            message = "A minor can't be a household alone. Enter a parent's household ID."
            raise create_cell_error(row.row_number, Column.HOUSEHOLD_ID, message)
        # The only member of a household is its head, whatever they are to anyone else.
        is_open = not row.has_relationship or (needs_head and not row.household_number)
        if not is_open:
            persons_by_row[row] = person
        elif person:
            persons_by_row[_set_relationship(row, person.relationship)] = person
        else:
            relationship = Relationship.CHILD if is_child else Relationship.OTHER
            if needs_head and not is_child:
                relationship, needs_head = Relationship.SELF, False
            inferred_row = _set_relationship(row, relationship).add_choices(_CHOICES[relationship])
            persons_by_row[inferred_row] = None
    return persons_by_row


def _set_relationship(row: MemberRow, relationship: Relationship) -> MemberRow:
    return replace(row, details=replace(row.details, relationship=relationship))
