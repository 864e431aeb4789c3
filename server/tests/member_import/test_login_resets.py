import pytest
from sqlalchemy import delete, select

from dev.factories.branches import create_branch
from fieldhouse.auth.administration import assign_role, change_sign_in_email
from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.models import Role
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.member_import.importing import preview_import
from fieldhouse.member_import.models import MemberImport
from tests.support.member_import import HEAD, SECRET_KEY, create_csv, import_persons

WRONG_EMAIL = "stranger@example.org"


@pytest.fixture(autouse=True)
async def user(session, settings, center):
    """A login whose invitation was accepted at WRONG_EMAIL."""
    await import_persons(session, HEAD | {"email": WRONG_EMAIL})
    person_id = await session.scalar(select(Person.id).filter_by(email=WRONG_EMAIL))
    user = await invite_person(session, person_id=person_id, public_url=settings.public_url)
    user.password_hash = "hash"
    await session.execute(delete(OutboxMessage))
    return user


async def test_login_moves_to_the_corrected_address_without_its_password(session, user):
    await import_persons(session, HEAD)

    assert (user.email, user.password_hash) == (HEAD["email"], None)


async def test_correction_revokes_access_tokens(session, user):
    previous_subject = user.auth_subject

    await import_persons(session, HEAD)

    assert user.auth_subject != previous_subject


async def test_both_addresses_are_told(session):
    await import_persons(session, HEAD)

    recipients = await session.scalars(select(OutboxMessage.recipient))
    assert sorted(recipients) == sorted([WRONG_EMAIL, HEAD["email"]])


async def test_reset_login_is_counted_and_can_be_invited(session):
    member_import = await import_persons(session, HEAD)

    assert (member_import.reset_login_count, member_import.invitee_count) == (1, 1)


async def test_preview_names_the_address_that_is_signed_out(session):
    member_import = MemberImport(file_name="members.csv", content=create_csv(HEAD))

    await preview_import(session, member_import, SECRET_KEY)

    assert member_import.preview_rows[0]["login_note"].startswith(f"Signs out {WRONG_EMAIL}.")


async def test_unchanged_address_keeps_its_password(session, user):
    await import_persons(session, HEAD | {"email": WRONG_EMAIL, "phone": "312-555-0199"})

    assert user.password_hash == "hash"


async def test_outdated_file_does_not_undo_a_correction_at_the_desk(session, user):
    await change_sign_in_email(session, user=user, email=HEAD["email"])

    await import_persons(session, HEAD | {"email": WRONG_EMAIL})

    assert (user.email, user.password_hash) == (HEAD["email"], "hash")


async def test_staff_of_an_unmanaged_branch_keep_their_login(session, branch, user):
    other_branch = await create_branch(session, name="Lakeview")
    assign_role(user, role=Role.STAFF, staff_branch_id=other_branch.id)

    await import_persons(session, HEAD, branch_ids=[branch.id])

    assert (user.email, user.password_hash) == (WRONG_EMAIL, "hash")
