import pytest
from sqlalchemy import delete

from fieldhouse.announcements.models import Announcement
from fieldhouse.announcements.sending import Delivery, send_announcement
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.notices import Audience
from tests.support.notifications import list_mail_subjects

TEXT = {"author_name": "Morgan", "subject": "Open house", "body": "Bring a friend."}


@pytest.fixture
def send_broadcast(session, branch, run_job):
    async def send_broadcast():
        session.add(Announcement(branch_id=branch.id, is_pending=True, **TEXT))
        await run_job("send_broadcasts")

    return send_broadcast


@pytest.fixture
async def unsubscribe_url(session, head, send_broadcast):
    """The link in a branch-wide mail to `head`, which has left the outbox."""
    await send_broadcast()
    return await session.scalar(delete(OutboxMessage).returning(OutboxMessage.unsubscribe_url))


async def test_one_click_request_stops_branch_mail(
    session, create_client, head, unsubscribe_url, send_broadcast
):
    await create_client().post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    await send_broadcast()

    assert await list_mail_subjects(session, head.email) == []


async def test_opening_the_link_does_not_unsubscribe(
    session, create_client, head, unsubscribe_url, send_broadcast
):
    await create_client().get(unsubscribe_url)

    await send_broadcast()

    assert await list_mail_subjects(session, head.email) == ["Open house"]


async def test_address_can_subscribe_again(
    session, create_client, head, unsubscribe_url, send_broadcast
):
    await create_client().post(unsubscribe_url)
    await create_client().post(unsubscribe_url, data={"is_subscribed": "true"})

    await send_broadcast()

    assert await list_mail_subjects(session, head.email) == ["Open house"]


async def test_unsubscribed_address_still_gets_roster_mail(
    session, create_client, branch, head, unsubscribe_url
):
    await create_client().post(unsubscribe_url)
    delivery = Delivery(Audience(user_ids=[head.id]), "notifications")

    await send_announcement(session, Announcement(branch_id=branch.id, **TEXT), [delivery])

    assert await list_mail_subjects(session, head.email) == ["Open house"]


async def test_altered_token_is_refused(create_client, unsubscribe_url):
    response = await create_client().post(unsubscribe_url.replace("token=", "token=é"))

    assert response.status_code == 404
