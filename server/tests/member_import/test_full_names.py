import pytest

from fieldhouse.member_import.changes import Outcome
from fieldhouse.member_import.importing import preview_import
from fieldhouse.member_import.models import MemberImport
from tests.support.member_import import (
    HEAD,
    SECRET_KEY,
    format_csv,
    import_persons,
    read_problems,
    read_rows,
)


def create_name_csv(name):
    return format_csv([["Full name", "DOB"], [name, HEAD["date_of_birth"]]])


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Dana Whitfield", ("Dana", "Whitfield")),
        ("Mary Ann Smith", ("Mary Ann", "Smith")),
        ("Muñoz García, Inés", ("Inés", "Muñoz García")),
        ("Ana de la Cruz", ("Ana", "de la Cruz")),
        ("Van Nguyen", ("Van", "Nguyen")),
        ("John Smith Jr.", ("John", "Smith Jr.")),
        ("John Smith, Jr.", ("John", "Smith Jr.")),
        ("Smith, John, III", ("John", "Smith III")),
        ("Sukarno", ("Sukarno", "")),
    ],
)
def test_full_name_is_split(name, expected):
    [row] = read_rows(create_name_csv(name))

    assert (row.details.first_name, row.details.last_name) == expected


@pytest.mark.parametrize(
    ("name", "expected"), [("", "This is required"), ("Lee, Ann, Bo", "can't be split")]
)
def test_invalid_full_name_is_reported_in_its_column(name, expected):
    problems = read_problems(create_name_csv(name))

    assert problems.startswith("Row 2, Full Name: ")
    assert expected in problems


def test_separate_name_columns_take_precedence():
    grid = [["Name", "First", "Last", "DOB"], ["Inés Muñoz Gil", "Inés", "Muñoz Gil", "1954-03-24"]]

    assert read_rows(format_csv(grid))[0].details.last_name == "Muñoz Gil"


def test_name_beside_a_surname_is_not_a_full_name():
    grid = [["Name", "Surname", "DOB"], ["Mary Ann", "Smith", "1954-03-24"]]

    assert read_problems(format_csv(grid)) == "Row 1, First Name: This column is missing."


@pytest.mark.usefixtures("center")
async def test_full_name_matches_a_person_whose_name_is_split_differently(session):
    await import_persons(session, HEAD | {"first_name": "Inés", "last_name": "Muñoz García"})
    content = create_name_csv("Inés Muñoz García")

    plan = await preview_import(
        session, MemberImport(file_name="members.csv", content=content), SECRET_KEY
    )

    assert [change.outcome for change in plan.persons] == [Outcome.UNCHANGED]
