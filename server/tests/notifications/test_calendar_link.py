from datetime import timedelta

import pytest

from fieldhouse.auth.models import PasswordLinkPurpose
from fieldhouse.auth.password_links import create_password_link
from fieldhouse.calendars.subscriptions import create_subscription
from tests.support.notifications import list_mail_subjects


@pytest.fixture
def reset_password(session, settings, create_client, head):
    async def reset_password():
        url = create_password_link(
            session,
            user=head,
            purpose=PasswordLinkPurpose.RESET,
            lifetime=timedelta(hours=1),
            public_url=settings.public_url,
        )
        response = await create_client().post(url, data={"password": "a new long passphrase"})
        response.raise_for_status()

    return reset_password


async def test_password_reset_announces_the_ended_calendar_link(session, head, reset_password):
    await create_subscription(session, user_id=head.id)

    await reset_password()

    assert await list_mail_subjects(session, head.email) == ["Your calendar has stopped updating"]


async def test_password_reset_without_a_calendar_link_announces_nothing(
    session, head, reset_password
):
    await reset_password()

    assert await list_mail_subjects(session, head.email) == []
