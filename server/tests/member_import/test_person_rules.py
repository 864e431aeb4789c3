"""Names, duplicates and ages of imported people."""

import pytest
from sqlalchemy import select, update

from fieldhouse.households.models import Household, Person
from tests.support.member_import import CHILD, HEAD, SPOUSE, get_import_problems, import_persons

pytestmark = pytest.mark.usefixtures("center")

TWIN = CHILD | {"member_number": "00504", "first_name": "Mia"}


async def list_full_names(session):
    statement = select(Person).order_by(Person.member_number)
    return list(
        map(str, await session.scalars(statement.execution_options(populate_existing=True)))
    )


@pytest.mark.parametrize(
    ("first_name", "last_name"), [("Sukarno", ""), ("", "Sukarno"), ("Sukarno", "-")]
)
async def test_only_name_is_read_from_either_column(session, first_name, last_name):
    await import_persons(session, HEAD | {"first_name": first_name, "last_name": last_name})

    assert await list_full_names(session) == ["Sukarno"]


async def test_household_takes_the_only_name_of_its_head(session):
    await import_persons(session, HEAD | {"first_name": "Sukarno", "last_name": ""})

    assert await session.scalar(select(Household.name)) == "Sukarno"


async def test_row_without_a_name_is_refused(session):
    problems = await get_import_problems(session, HEAD | {"first_name": "", "last_name": ""})

    assert problems.startswith("Row 2, First Name: This is required.")


@pytest.mark.parametrize("column", ["first_name", "last_name"])
async def test_empty_name_cell_keeps_the_stored_name(session, column):
    await import_persons(session, HEAD)

    await import_persons(session, HEAD | {column: ""})

    assert await list_full_names(session) == ["Zoë D'Amico"]


async def test_another_spelling_is_a_duplicate(session):
    duplicate = TWIN | {"first_name": "Léna", "last_name": "Damico"}

    problems = await get_import_problems(session, HEAD, CHILD, duplicate)

    assert problems.startswith("Row 4, Member Number: Someone with this name")


async def test_stored_duplicates_can_be_imported_again(session):
    await import_persons(session, HEAD, CHILD, TWIN)
    await session.execute(update(Person).filter_by(first_name="Mia").values(first_name="Léna"))

    member_import = await import_persons(session, HEAD, CHILD, TWIN | {"first_name": "Léna"})

    assert member_import.outcome_counts["unchanged"] == 3


async def test_minor_head_is_refused(session):
    problems = await get_import_problems(session, HEAD | {"date_of_birth": "2016-02-09"})

    assert problems == "Row 2, Date of Birth: The head of a household must be an adult."


async def test_minor_spouse_is_refused(session):
    problems = await get_import_problems(session, HEAD, SPOUSE | {"date_of_birth": "2016-02-09"})

    assert problems == "Row 3, Date of Birth: A spouse or partner must be an adult."
