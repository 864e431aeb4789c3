from datetime import date

import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.factories.households import create_child
from dev.factories.users import create_user
from fieldhouse.households.models import Household, Person
from fieldhouse.member_import.importing import preview_import
from fieldhouse.member_import.models import MemberImport
from fieldhouse.privacy.completion import complete_deletion_request
from fieldhouse.privacy.deletion_requests import find_pending_request, request_deletion
from tests.support.member_import import CHILD, HEAD, SECRET_KEY, SPOUSE, create_csv, import_persons


@pytest.fixture
async def erase_person(session, center):
    """Import HEAD, SPOUSE and CHILD. Return a function that completes an adult's request."""
    await import_persons(session, HEAD, SPOUSE, CHILD)

    async def erase_person(row):
        person = await session.scalar(
            select(Person)
            .filter_by(member_number=row["member_number"])
            .options(joinedload(Person.household).joinedload(Household.branch))
        )
        user = await create_user(session, person)
        await request_deletion(session, user_id=user.id)
        request = await find_pending_request(session, user_id=user.id)
        await complete_deletion_request(session, request_id=request.id, secret_key=SECRET_KEY)

    return erase_person


async def test_erased_household_is_not_added_again(session, erase_person):
    await erase_person(HEAD)

    member_import = await import_persons(session, HEAD, SPOUSE, CHILD)

    assert member_import.describe_outcomes() == "3 skipped"


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"member_number": ""},
        {"member_number": "FH-00000001"},
        {"member_number": "502", "last_name": "Haddad"},
    ],
    ids=["same-row", "no-number", "generated-number", "other-name"],
)
async def test_erased_adult_is_not_added_again(session, erase_person, changes):
    await erase_person(SPOUSE)

    member_import = await import_persons(session, HEAD, SPOUSE | changes)

    assert member_import.describe_outcomes() == "1 unchanged, 1 skipped"


async def test_preview_states_why_the_row_is_skipped(session, erase_person):
    await erase_person(SPOUSE)
    member_import = MemberImport(file_name="members.csv", content=create_csv(SPOUSE))

    await preview_import(session, member_import, SECRET_KEY)

    assert member_import.preview_rows[0]["description"] == "erased by a deletion request"


async def test_other_person_with_the_erased_number_is_added(session, erase_person):
    await erase_person(SPOUSE)
    other_person = SPOUSE | {"first_name": "Idris", "date_of_birth": "1990-01-20"}

    assert (await import_persons(session, other_person)).describe_outcomes() == "1 new"


async def test_person_who_was_added_again_is_updated(session, erase_person):
    await erase_person(SPOUSE)
    await create_child(
        session,
        await session.scalar(select(Household)),
        first_name="Omar",
        last_name="D'Amico",
        date_of_birth=date(1983, 10, 14),
    )

    member_import = await import_persons(session, SPOUSE | {"member_number": ""})

    assert member_import.describe_outcomes() == "1 updated"
