import pytest
from sqlalchemy import select

from dev.factories.catalog import create_class
from dev.factories.households import create_child, create_person
from dev.factories.registrations import create_registration
from fieldhouse.households.models import Household, Person, Relationship
from fieldhouse.mail.models import OutboxMessage
from tests.support.admin import read_errors, read_text

PERSON_DATA = {"first_name": "Dana", "last_name": "Whitfield", "date_of_birth": "1985-03-04"}


@pytest.fixture
async def spouse(session, household):
    return await create_person(session, household, email="marcus@example.org")


async def test_edit_normalizes_the_email_and_phone(admin_client, head):
    response = await admin_client.submit_form(
        f"/admin/people/{head.person_id}/edit",
        PERSON_DATA | {"email": " Dana@Example.org", "phone": "312.555.0142"},
        follow_redirects=True,
    )

    assert "Email dana@example.org Phone (312) 555-0142" in read_text(response)


async def test_member_number_must_be_unused(admin_client, head, spouse):
    response = await admin_client.submit_form(
        f"/admin/people/{head.person_id}/edit",
        PERSON_DATA | {"member_number": spouse.member_number},
    )

    assert read_errors(response) == ["This is already in use."]


async def test_invitation_is_mailed_in_the_chosen_language(session, admin_client, spouse):
    await admin_client.submit_form(f"/admin/people/{spouse.id}/invite", {"language": "es"})

    result = await session.execute(select(OutboxMessage.recipient, OutboxMessage.language))
    assert result.one() == ("marcus@example.org", "es")


async def test_invitation_needs_an_email_address(session, admin_client, household):
    child = await create_child(session, household)

    response = await admin_client.submit_form(f"/admin/people/{child.id}/invite")

    assert read_errors(response) == ["Add an email address for this person first."]


async def test_spouse_made_head_swaps_relationships_with_the_former_head(
    session, admin_client, head, spouse
):
    await admin_client.submit_form(f"/admin/people/{spouse.id}/make-head")

    result = await session.execute(select(Person.id, Person.relationship))
    assert dict(result.all()) == {spouse.id: Relationship.SELF, head.person_id: Relationship.SPOUSE}
    assert await session.scalar(select(Household.primary_person_id)) == spouse.id


async def test_child_cannot_be_made_head(session, admin_client, household):
    child = await create_child(session, household)

    response = await admin_client.submit_form(f"/admin/people/{child.id}/make-head")

    assert response.status_code == 403


async def test_removed_person_leaves_the_household_page(admin_client, spouse):
    response = await admin_client.submit_form(
        f"/admin/people/{spouse.id}/remove", follow_redirects=True
    )

    assert "Dana Whitfield" in read_text(response)
    assert "Marcus Whitfield" not in read_text(response)


async def test_person_with_an_upcoming_registration_is_not_removed(
    session, admin_client, branch, spouse
):
    offering = await create_class(session, branch, title="Aqua Fit")
    await create_registration(session, offering, [spouse])

    response = await admin_client.submit_form(f"/admin/people/{spouse.id}/remove")

    assert "Marcus is still signed up for Aqua Fit." in read_errors(response)[0]
