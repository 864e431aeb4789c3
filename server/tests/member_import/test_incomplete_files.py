"""Files without numbers, households, relationships, branches or membership types."""

import pytest
from sqlalchemy import select

from dev.factories.branches import create_branch
from fieldhouse.households.models import Household, Person
from tests.support.member_import import CHILD, HEAD, SPOUSE, get_import_problems, import_persons

pytestmark = pytest.mark.usefixtures("center")

NO_NUMBER = {"member_number": ""}
NO_RELATIONSHIP = {"relationship": ""}
NO_IDENTIFIERS = NO_NUMBER | NO_RELATIONSHIP | {"household_id": ""}
NO_CHOICES = {"home_branch": "", "membership_type": ""}


async def get_relationships(session):
    rows = await session.execute(select(Person.first_name, Person.relationship))
    return dict(rows.all())


async def test_missing_member_number_is_generated_with_the_reserved_prefix(session):
    await import_persons(session, HEAD | NO_NUMBER)

    assert (await session.scalar(select(Person.member_number))).startswith("FH-")


async def test_person_without_a_number_is_matched_by_name_and_birth_date(session):
    await import_persons(session, HEAD | NO_IDENTIFIERS)

    member_import = await import_persons(session, HEAD | NO_IDENTIFIERS | {"first_name": "ZOE"})

    assert member_import.describe_outcomes() == "1 updated"


async def test_each_adult_without_a_household_heads_their_own(session):
    await import_persons(session, HEAD | NO_IDENTIFIERS, SPOUSE | {"household_id": ""})

    assert await get_relationships(session) == {"Zoë": "self", "Omar": "self"}


async def test_first_adult_is_the_head_without_relationships(session):
    await import_persons(
        session, CHILD | NO_RELATIONSHIP, SPOUSE | NO_RELATIONSHIP, HEAD | NO_RELATIONSHIP
    )

    assert await get_relationships(session) == {"Lena": "child", "Omar": "self", "Zoë": "other"}


async def test_stored_household_keeps_its_head_without_relationships(session):
    await import_persons(session, HEAD)

    await import_persons(session, SPOUSE | NO_RELATIONSHIP, HEAD | NO_RELATIONSHIP)

    assert await get_relationships(session) == {"Zoë": "self", "Omar": "other"}


async def test_defaults_do_not_change_a_stored_household(session):
    await create_branch(session, name="Northgate")
    await import_persons(session, HEAD)
    defaults = {"Home Branch": "Northgate", "Membership Type": "Adult"}

    member_import = await import_persons(session, HEAD | NO_CHOICES, defaults=defaults)

    assert member_import.describe_outcomes() == "1 unchanged"


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("40117", "M0040117", "M0040117"),
        ("40117", "004-0117", "004-0117"),
        ("M0040117", "40117", "M0040117"),
        ("", "501", "501"),
    ],
)
async def test_corrected_numbers_match_the_earlier_import(session, first, second, expected):
    await import_persons(session, HEAD | {"member_number": first, "household_id": first})

    await import_persons(session, HEAD | {"member_number": second, "household_id": second})

    statement = select(Person.member_number, Household.number).join(Person.household)
    assert (await session.execute(statement)).all() == [(expected, expected)]


async def test_twin_with_a_similar_number_is_a_new_person(session):
    await import_persons(session, HEAD, CHILD)
    twin = CHILD | {"first_name": "Mia", "member_number": "00503-B"}

    assert (await import_persons(session, twin)).describe_outcomes() == "1 new"


@pytest.mark.parametrize(
    ("persons", "expected"),
    [
        ([CHILD | NO_IDENTIFIERS], "Row 2, Household ID: A minor can't be a household alone."),
        ([HEAD | NO_IDENTIFIERS] * 2, "Row 3, Member Number: Row 2 already has this name"),
        ([HEAD | {"member_number": "FH-00000001"}], "Row 2, Member Number: Only the import"),
    ],
)
async def test_row_that_cannot_be_identified_is_refused(session, persons, expected):
    assert (await get_import_problems(session, *persons)).startswith(expected)
