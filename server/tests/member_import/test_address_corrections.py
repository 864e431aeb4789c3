import pytest
from sqlalchemy import select, text, update

from fieldhouse.auth.administration import assign_role
from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.models import Role
from fieldhouse.auth.password_reset import send_password_reset
from fieldhouse.core.i18n import Language, _
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from tests.support.member_import import HEAD, SPOUSE, import_persons
from tests.support.migrations import import_migration

pytestmark = pytest.mark.usefixtures("invited_user")

WRONG_EMAIL = "stranger@example.org"


async def invite_by_email(session, settings, email):
    person_id = await session.scalar(select(Person.id).filter_by(email=email))
    return await invite_person(session, person_id=person_id, public_url=settings.public_url)


async def list_recipients(session):
    return (await session.scalars(select(OutboxMessage.recipient))).all()


@pytest.fixture
async def invited_user(session, settings, center):
    await import_persons(session, HEAD | {"email": WRONG_EMAIL}, SPOUSE)
    return await invite_by_email(session, settings, WRONG_EMAIL)


@pytest.fixture
async def is_link_valid(session, create_client, invited_user):
    url = await session.scalar(select(OutboxMessage.action_url))

    async def is_link_valid():
        return "Welcome, Zoë" in (await create_client().get(url)).text

    return is_link_valid


async def test_correction_voids_the_old_link(session, is_link_valid):
    await import_persons(session, HEAD)

    assert not await is_link_valid()


async def test_unchanged_address_keeps_its_link(session, is_link_valid):
    await import_persons(session, HEAD | {"email": WRONG_EMAIL, "phone": "312-555-0199"})

    assert await is_link_valid()


async def test_invited_login_takes_the_corrected_address(session, invited_user):
    await import_persons(session, HEAD)

    assert invited_user.email == HEAD["email"]


async def test_old_address_gets_neither_the_invitation_nor_a_reset(session, settings):
    await import_persons(session, HEAD)

    await send_password_reset(session, email=WRONG_EMAIL, public_url=settings.public_url)

    assert await list_recipients(session) == []


async def test_unsent_mail_goes_to_the_corrected_address(session):
    content = {"subject": _("Receipt"), "body": _("Thank you.")}
    enqueue_mail(session, recipient=WRONG_EMAIL, language=Language.ENGLISH, **content)

    await import_persons(session, HEAD)

    assert await list_recipients(session) == [HEAD["email"]]


async def test_corrected_person_can_be_invited_from_the_import(session):
    member_import = await import_persons(session, HEAD)

    assert member_import.invitee_count == 1


async def test_address_of_another_login_is_not_taken(session, settings, invited_user):
    await invite_by_email(session, settings, SPOUSE["email"])

    await import_persons(session, HEAD | {"email": SPOUSE["email"]})

    assert not invited_user.has_email


async def test_staff_login_waits_for_a_new_invitation(session, branch, invited_user):
    assign_role(invited_user, role=Role.STAFF, staff_branch_id=branch.id)

    await import_persons(session, HEAD)

    assert not invited_user.has_email


async def test_migration_voids_the_link_of_an_earlier_correction(session, is_link_valid):
    migration = import_migration("withdraw_invitations_to_corrected_addresses")
    await session.execute(update(Person).filter_by(email=WRONG_EMAIL).values(email=HEAD["email"]))

    await session.execute(text(migration.WITHDRAW_INVITATIONS))

    assert not await is_link_valid()


async def test_notice_for_a_login_without_an_address_goes_to_the_person(
    session, branch, invited_user
):
    assign_role(invited_user, role=Role.STAFF, staff_branch_id=branch.id)
    await import_persons(session, HEAD)
    notice = Notice(
        type=NotificationType.TASK_ASSIGNED,
        audience=Audience(user_ids=[invited_user.id]),
        title="New task",
        body="Check the pool.",
        target="tasks",
    )

    await send_notices(session, [notice])

    assert await list_recipients(session) == [HEAD["email"]]
