from datetime import timedelta
from functools import partial

import pytest

from dev.factories.households import create_person
from dev.factories.users import create_user
from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.models import Role
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import Language


@pytest.fixture
async def person(session, household):
    return await create_person(session, household, email=" Marcus@Example.org")


@pytest.fixture
def send_invitation(session, settings, person):
    return partial(invite_person, session, person_id=person.id, public_url=settings.public_url)


@pytest.fixture
async def invitation_url(send_invitation, list_mail):
    await send_invitation()
    (mail,) = await list_mail()
    return mail.action_url


async def test_invitation_creates_a_member_without_a_password(send_invitation):
    user = await send_invitation()

    assert (user.email, user.roles, user.password_hash) == (
        "marcus@example.org",
        [Role.MEMBER],
        None,
    )


async def test_invitation_is_written_in_the_given_language(send_invitation, list_mail):
    await send_invitation(language=Language.SPANISH)

    (mail,) = await list_mail()
    assert mail.body.startswith("Hola, Marcus:\n\nRiverside creó tu cuenta")


async def test_invitation_without_a_language_is_bilingual(send_invitation, list_mail):
    await send_invitation()

    (mail,) = await list_mail()
    assert mail.subject == "Your Fieldhouse account is ready / Tu cuenta de Fieldhouse está lista"
    assert "Hi Marcus," in mail.body
    assert "Hola, Marcus:" in mail.body


async def test_page_greets_the_person_with_their_name_as_text(browser, person, invitation_url):
    person.first_name = "<b>Marcus"

    assert "Welcome, &lt;b&gt;Marcus" in (await browser.get(invitation_url)).text


async def test_accepted_invitation_signs_in(browser, oauth, invitation_url):
    await browser.post(invitation_url, data={"password": "my first password"})

    response = await oauth.submit_credentials(
        email="marcus@example.org", password="my first password"
    )

    assert "code=" in response.headers["location"]


async def test_invitation_expires_after_14_days(browser, invitation_url, clock):
    clock.shift(timedelta(days=14))

    assert (await browser.get(invitation_url)).status_code == 404


async def test_inviting_a_corrected_address_invalidates_the_first_link(
    browser, person, invitation_url, send_invitation
):
    person.email = "corrected@example.org"

    await send_invitation()

    assert (await browser.get(invitation_url)).status_code == 404


async def test_person_without_an_email_is_refused(person, send_invitation):
    person.email = None

    with pytest.raises(ConflictError, match="email_missing"):
        await send_invitation()


async def test_email_of_another_user_is_refused(person, head, send_invitation):
    person.email = head.email.upper()

    with pytest.raises(ConflictError, match="email_in_use"):
        await send_invitation()


@pytest.mark.parametrize(
    ("is_active", "expected"), [(True, "invitation_accepted"), (False, "account_disabled")]
)
async def test_existing_account_is_refused(session, person, send_invitation, is_active, expected):
    await create_user(session, person, email="marcus@example.org", is_active=is_active)

    with pytest.raises(ConflictError, match=expected):
        await send_invitation()
