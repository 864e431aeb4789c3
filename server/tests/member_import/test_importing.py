from datetime import date

import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from dev.factories.branches import create_branch
from dev.factories.users import create_user
from fieldhouse.households.models import Household, Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.privacy.deletion_requests import request_deletion
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.privacy.removal import remove_person
from tests.support.member_import import CHILD, HEAD, SPOUSE, get_import_problems, import_persons

pytestmark = pytest.mark.usefixtures("center")


async def list_values(session, column):
    return list(await session.scalars(select(column).order_by(column)))


async def test_import_stores_the_persons_values(session):
    await import_persons(session, HEAD)

    person = await session.scalar(select(Person))
    assert (person.member_number, person.full_name, person.date_of_birth) == (
        "00501",
        "Zoë D'Amico",
        date(1985, 6, 23),
    )
    assert (person.email, person.phone) == ("zoe@example.org", "(312) 555-0111")


async def test_household_is_headed_by_and_named_for_the_self_row(session):
    await import_persons(session, CHILD | {"last_name": "Haddad"}, HEAD)

    household = await session.scalar(select(Household))
    head = await session.get(Person, household.primary_person_id)
    assert (str(household), head.first_name) == ("D'Amico (H-77)", "Zoë")


async def test_branch_and_membership_type_are_needed_on_one_row_only(session, branch):
    await import_persons(session, CHILD | {"home_branch": "", "membership_type": ""}, HEAD)

    assert await list_values(session, Household.branch_id) == [branch.id]


async def test_branch_matches_in_any_letter_case(session, branch):
    await import_persons(session, HEAD | {"home_branch": "RIVERSIDE."})

    assert await list_values(session, Household.branch_id) == [branch.id]


async def test_import_sends_no_mail(session):
    await import_persons(session, HEAD)

    assert await list_values(session, OutboxMessage.recipient) == []


async def test_duplicate_import_changes_nothing(session):
    await import_persons(session, HEAD, CHILD)

    member_import = await import_persons(session, HEAD, CHILD)

    assert member_import.describe_outcomes() == "2 unchanged"


async def test_duplicate_import_updates_by_member_number(session):
    await import_persons(session, HEAD, CHILD)

    await import_persons(session, CHILD | {"first_name": "Helena"})

    assert await list_values(session, Person.first_name) == ["Helena", "Zoë"]


async def test_duplicate_import_moves_the_household_to_another_branch(session):
    northgate = await create_branch(session, name="Northgate")
    await import_persons(session, HEAD)

    await import_persons(session, HEAD | {"home_branch": "Northgate"})

    assert await list_values(session, Household.branch_id) == [northgate.id]


async def test_pending_deletion_request_moves_with_its_household(session):
    northgate = await create_branch(session, name="Northgate")
    await import_persons(session, HEAD)
    person = await session.scalar(select(Person).options(joinedload(Person.household)))
    user = await create_user(session, person)
    await request_deletion(session, user_id=user.id)

    await import_persons(session, HEAD | {"home_branch": "Northgate"})

    assert await list_values(session, DeletionRequest.branch_id) == [northgate.id]


@pytest.mark.parametrize(("first", "second"), [("00501", "501"), ("501", "00501")])
async def test_number_matches_without_its_leading_zeros_and_keeps_them(session, first, second):
    await import_persons(session, HEAD | {"member_number": first})

    await import_persons(session, HEAD | {"member_number": second})

    assert await list_values(session, Person.member_number) == ["00501"]


async def test_empty_cell_keeps_the_stored_value(session):
    await import_persons(session, HEAD)

    await import_persons(session, HEAD | {"email": ""})

    assert await list_values(session, Person.email) == ["zoe@example.org"]


async def test_person_added_to_a_stored_household_gets_the_next_color(session):
    await import_persons(session, HEAD, SPOUSE)

    await import_persons(session, CHILD)

    assert await list_values(session, Person.color_index) == [0, 1, 2]


async def test_removed_person_is_not_restored(session):
    await import_persons(session, HEAD, CHILD)
    child_id = await session.scalar(select(Person.id).filter_by(first_name="Lena"))
    await remove_person(session, person_id=child_id)

    member_import = await import_persons(session, HEAD, CHILD)

    assert member_import.describe_outcomes() == "1 unchanged, 1 skipped"


async def test_one_invalid_household_prevents_the_whole_import(session):
    await get_import_problems(session, HEAD, CHILD | {"household_id": "H-78"})

    assert await session.scalar(select(func.count(Household.id))) == 0


@pytest.mark.parametrize(
    ("persons", "expected"),
    [
        ([CHILD], "Row 2, Relationship: The household has no head"),
        ([HEAD, SPOUSE | {"relationship": "self"}], "Row 3, Relationship: Row 2 is already"),
        ([HEAD, CHILD | {"member_number": "501"}], "Row 3, Member Number: Row 2 already has"),
        ([HEAD, CHILD, CHILD | {"member_number": "9"}], "Row 4, Member Number: Someone with"),
        ([HEAD | {"home_branch": "Hilltop"}], "Row 2, Home Branch: “Hilltop” isn't one of"),
        ([HEAD | {"home_branch": ""}], "Row 2, Home Branch: This is required"),
        ([HEAD, CHILD | {"membership_type": "Adult"}], "Row 3, Membership Type: An earlier row"),
        ([HEAD | {"date_of_birth": "2027-01-13"}], "Row 2, Date of Birth: A date of birth can't"),
        ([HEAD | {"phone": "555-0111"}], "Row 2, Phone: Enter a full phone number"),
    ],
)
async def test_invalid_new_household_is_refused(session, persons, expected):
    assert (await get_import_problems(session, *persons)).startswith(expected)


@pytest.mark.parametrize(
    ("person", "expected"),
    [
        (HEAD | {"household_id": "H-78"}, "someone in another household"),
        (HEAD | {"membership_type": "Adult"}, "2 people, and the Adult membership allows 1"),
        (HEAD | {"relationship": "other"}, "already has a head"),
        (SPOUSE | {"relationship": "self"}, "already has a head"),
        (
            SPOUSE | {"member_number": CHILD["member_number"]},
            "another first name and date of birth",
        ),
        (CHILD | {"member_number": "9"}, "is already in the household"),
    ],
)
async def test_row_that_conflicts_with_a_stored_household_is_refused(session, person, expected):
    await import_persons(session, HEAD, CHILD)

    assert expected in await get_import_problems(session, person)


async def test_import_into_a_branch_out_of_scope_is_refused(session):
    northgate = await create_branch(session, name="Northgate")

    problems = await get_import_problems(session, HEAD, branch_ids=[northgate.id])

    assert problems == "Row 2, Home Branch: “Riverside” isn't one of: Northgate."


@pytest.mark.parametrize(
    ("person", "expected"),
    [
        (HEAD, "Household ID: This household belongs to a branch that you don't manage."),
        (CHILD, "Household ID: This household belongs to a branch that you don't manage."),
        (
            HEAD | {"household_id": "H-78"},
            "Member Number: This number belongs to someone in another household.",
        ),
    ],
)
async def test_household_out_of_scope_cannot_be_changed(session, person, expected):
    northgate = await create_branch(session, name="Northgate")
    await import_persons(session, HEAD)

    problems = await get_import_problems(
        session, person | {"home_branch": "Northgate"}, branch_ids=[northgate.id]
    )

    assert problems == f"Row 2, {expected}"


def create_households(numbers):
    return [
        person | {"household_id": f"H-{number}", "member_number": f"{number}-{index}"}
        for number in numbers
        for index, person in enumerate([HEAD, CHILD])
    ]


async def test_statement_count_does_not_grow_with_the_row_count(app, record_statements):
    async with app.state.session_factory() as session:
        with record_statements() as small_import_statements:
            await import_persons(session, *create_households(range(1, 3)))
        with record_statements() as large_import_statements:
            await import_persons(session, *create_households(range(3, 100)))

    assert len(large_import_statements) == len(small_import_statements)
