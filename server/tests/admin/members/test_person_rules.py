import pytest
from sqlalchemy import select

from dev.factories.households import create_person
from fieldhouse.auth.models import PasswordLink
from fieldhouse.households.models import Person
from tests.support.admin import read_errors, read_text


@pytest.fixture
def add_household(admin_client, branch, household):
    async def add_household(**overrides):
        data = {
            "name": "Sukarno",
            "branch_id": branch.id,
            "membership_type_id": household.membership_type_id,
            "membership_status": "active",
            "first_name": "Sukarno",
            "date_of_birth": "1985-03-04",
        }
        return await admin_client.submit_form("/admin/households/new", data | overrides)

    return add_household


async def test_head_may_have_one_name(session, add_household):
    await add_household()

    assert str(await session.scalar(select(Person).filter_by(last_name=""))) == "Sukarno"


async def test_minor_cannot_head_a_new_household(add_household):
    response = await add_household(date_of_birth="2016-02-09")

    assert read_errors(response) == ["The head of a household must be an adult."]


async def test_corrected_address_withdraws_the_invitation(session, admin_client, household):
    person = await create_person(session, household, email="stranger@example.org")
    await admin_client.submit_form(f"/admin/people/{person.id}/invite", {"language": "en"})
    assert await session.scalar(select(PasswordLink.recipient)) == "stranger@example.org"
    data = {"first_name": "Marcus", "date_of_birth": "1985-03-04", "relationship": "spouse"}

    await admin_client.submit_form(
        f"/admin/people/{person.id}/edit", data | {"email": "marcus@example.org"}
    )

    assert await session.scalar(select(PasswordLink.recipient)) is None


@pytest.mark.parametrize(
    ("email", "is_warned"), [("stranger@example.org", False), ("marcus@example.org", True)]
)
async def test_person_page_warns_of_a_withdrawn_invitation(
    session, admin_client, household, email, is_warned
):
    person = await create_person(session, household, email="stranger@example.org")
    await admin_client.submit_form(f"/admin/people/{person.id}/invite", {"language": "en"})
    data = {"first_name": "Marcus", "date_of_birth": "1985-03-04", "relationship": "spouse"}

    await admin_client.submit_form(f"/admin/people/{person.id}/edit", data | {"email": email})

    text = read_text(await admin_client.get(f"/admin/people/details/{person.id}"))
    assert ("Send a new one" in text) == is_warned


async def test_page_of_a_person_without_an_address_opens(admin_client, ava):
    response = await admin_client.get(f"/admin/people/details/{ava.id}")

    assert "Children don't need a login" in read_text(response)
