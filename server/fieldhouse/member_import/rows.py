"""Conversion of table rows to typed values, without the database."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date
from typing import Any

from fieldhouse.households.members import PersonDetails
from fieldhouse.households.models import Relationship
from fieldhouse.member_import import cells
from fieldhouse.member_import.birth_dates import BirthDateParser
from fieldhouse.member_import.columns import NAME_PART_COLUMNS, Column
from fieldhouse.member_import.problems import InvalidCellError, InvalidFileError, Problem
from fieldhouse.member_import.tables import Cell, TableRow


@dataclass(frozen=True, kw_only=True)
class MemberRow:
    row_number: int
    # Either number is empty if the file has none.
    household_number: str
    member_number: str
    details: PersonDetails
    # True if both names come from one cell.
    is_name_split: bool
    # If False, details.relationship is OTHER until infer_relationships replaces it.
    has_relationship: bool
    email: str | None
    phone: str | None
    # membership_type_name and branch_name may be empty.
    membership_type_name: str
    branch_name: str
    # What the import decided in place of an empty cell, as the preview words it.
    choices: tuple[str, ...] = ()

    @property
    def is_head(self) -> bool:
        return self.details.relationship == Relationship.SELF

    def list_name_variants(self) -> list[PersonDetails]:
        """Return `details`, and for a split name each other possible split."""
        words = self.details.full_name.split() if self.is_name_split else []
        variants = [
            replace(
                self.details, first_name=" ".join(words[:index]), last_name=" ".join(words[index:])
            )
            for index in range(1, len(words) + 1)
        ]
        return [self.details, *variants]

    def add_choices(self, *choices: str) -> "MemberRow":
        return replace(self, choices=(*self.choices, *choices)) if choices else self


def _create_parsers(rows: list[TableRow]) -> dict[Column, Callable[[Cell], object]]:
    date_parser = BirthDateParser([row.cells[Column.DATE_OF_BIRTH] for row in rows])

    def parse_birth_date(cell: Cell) -> date:
        is_date_cell = isinstance(cell, date)
        return date_parser.parse_cell(cell if is_date_cell else cells.parse_required_text(cell))

    parsers: dict[Column, Callable[[Cell], object]] = {
        Column.HOUSEHOLD_ID: cells.parse_number,
        Column.MEMBER_NUMBER: cells.parse_number,
        Column.FIRST_NAME: cells.parse_name,
        Column.LAST_NAME: cells.parse_name,
        Column.FULL_NAME: cells.parse_full_name,
        Column.DATE_OF_BIRTH: parse_birth_date,
        Column.RELATIONSHIP: cells.parse_relationship,
        Column.EMAIL: cells.parse_email,
        Column.PHONE: cells.parse_optional_text,
        Column.MEMBERSHIP_TYPE: cells.parse_text,
        Column.HOME_BRANCH: cells.parse_text,
    }
    has_full_name = Column.FULL_NAME in rows[0].cells
    unused_columns = NAME_PART_COLUMNS if has_full_name else [Column.FULL_NAME]
    return {column: parser for column, parser in parsers.items() if column not in unused_columns}


def _create_member_row(row_number: int, values: dict[Column, Any]) -> MemberRow:
    names = values.get(Column.FULL_NAME) or [values[column] for column in NAME_PART_COLUMNS]
    # A person's only name can be in either column.
    first_name, last_name = names
    return MemberRow(
        row_number=row_number,
        household_number=values[Column.HOUSEHOLD_ID],
        member_number=values[Column.MEMBER_NUMBER],
        details=PersonDetails(
            first_name=first_name or last_name,
            last_name=last_name if first_name else "",
            date_of_birth=values[Column.DATE_OF_BIRTH],
            relationship=values[Column.RELATIONSHIP] or Relationship.OTHER,
        ),
        is_name_split=Column.FULL_NAME in values,
        has_relationship=values[Column.RELATIONSHIP] is not None,
        email=values[Column.EMAIL],
        phone=values[Column.PHONE],
        membership_type_name=values[Column.MEMBERSHIP_TYPE],
        branch_name=values[Column.HOME_BRANCH],
    )


def _get_family_key(row: TableRow) -> tuple[Cell, Cell]:
    return row.cells[Column.HOUSEHOLD_ID], row.cells[Column.LAST_NAME]


def parse_rows(rows: list[TableRow]) -> list[MemberRow]:
    """Return the parsed rows, or raise InvalidFileError with a problem for each invalid cell."""
    parsers = _create_parsers(rows)
    family_sizes = Counter(map(_get_family_key, rows))
    member_rows = []
    problems = []
    for row in rows:
        values = {}
        for column, parse_cell in parsers.items():
            try:
                values[column] = parse_cell(row.cells[column])
            except InvalidCellError as error:
                problems.append(Problem(str(error), row.number, column))
        # LAST_NAME counts as a person's only name if no other row of the household shares it.
        may_be_only_name = values.get(Column.LAST_NAME) and family_sizes[_get_family_key(row)] == 1
        if values.get(Column.FIRST_NAME) == "" and not may_be_only_name:
            message = "This is required. If the person has one name, put it here."
            problems.append(Problem(message, row.number, Column.FIRST_NAME))
        if not problems:
            member_rows.append(_create_member_row(row.number, values))
    if problems:
        raise InvalidFileError(problems)
    return member_rows
