"""Builders of member files, and calls of the import services."""

import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import Workbook
from pydantic import SecretStr

from fieldhouse.member_import.columns import TEMPLATE_COLUMNS
from fieldhouse.member_import.files import read_table
from fieldhouse.member_import.importing import apply_import
from fieldhouse.member_import.mapping import FileMapping, map_rows
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.problems import InvalidFileError
from fieldhouse.member_import.rows import parse_rows

SECRET_KEY = SecretStr("import-secret-key-of-at-least-32-characters")
HEADINGS = [column.value for column in TEMPLATE_COLUMNS]
HEAD = {
    "household_id": "H-77",
    "member_number": "00501",
    "first_name": "Zoë",
    "last_name": "D'Amico",
    "date_of_birth": "1985-06-23",
    "relationship": "self",
    "email": "zoe@example.org",
    "phone": "312-555-0111",
    "membership_type": "Family",
    "home_branch": "Riverside",
}
SPOUSE = HEAD | {
    "member_number": "00502",
    "first_name": "Omar",
    "date_of_birth": "1983-10-14",
    "relationship": "spouse",
    "email": "omar@example.org",
}
CHILD = HEAD | {
    "member_number": "00503",
    "first_name": "Lena",
    "date_of_birth": "2016-02-09",
    "relationship": "child",
    "email": "",
    "phone": "",
}


def create_grid(*persons):
    return [HEADINGS, *(list(person.values()) for person in persons)]


def format_csv(grid, **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(grid)
    return output.getvalue().encode()


def create_csv(*persons):
    return format_csv(create_grid(*persons))


def create_workbook(**grids_by_title):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, grid in grids_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in grid:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_rows(content, file_name="members.csv"):
    return parse_rows(map_rows(read_table(file_name, content), FileMapping()))


def read_problems(content, file_name="members.csv"):
    with pytest.raises(InvalidFileError) as raised:
        read_rows(content, file_name)
    return "\n".join(map(str, raised.value.problems))


async def import_persons(session, *persons, branch_ids=None, **mapping):
    member_import = MemberImport(
        file_name="members.csv",
        content=create_csv(*persons),
        branch_ids=branch_ids,
        mapping=mapping,
    )
    await apply_import(session, member_import, SECRET_KEY)
    session.add(member_import)
    await session.commit()
    return member_import


async def get_import_problems(session, *persons, branch_ids=None):
    with pytest.raises(InvalidFileError) as raised:
        await import_persons(session, *persons, branch_ids=branch_ids)
    return "\n".join(map(str, raised.value.problems))
