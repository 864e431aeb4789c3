from sqlalchemy import select

from fieldhouse.mail.models import OutboxMessage


async def test_user_has_no_address_before_subscribing(client):
    response = await client.get("/calendar-subscription")

    assert response.json() == {"url": None}


async def test_address_serves_a_calendar_without_sign_in(create_client, feed_url):
    response = await create_client().get(feed_url)

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


async def test_subscribing_again_keeps_the_address(create_feed_url, head, feed_url):
    assert await create_feed_url(head) == feed_url


async def test_revoked_address_returns_404(client, create_client, feed_url):
    await client.delete("/calendar-subscription")

    assert (await create_client().get(feed_url)).status_code == 404


async def test_subscribing_after_revocation_creates_a_new_address(
    client, create_feed_url, head, feed_url
):
    await client.delete("/calendar-subscription")

    assert await create_feed_url(head) not in {feed_url, None}


async def test_address_of_a_disabled_user_returns_404(create_client, head, feed_url):
    head.is_active = False

    assert (await create_client().get(feed_url)).status_code == 404


async def test_password_reset_revokes_the_address(session, create_client, head, feed_url):
    browser = create_client()
    await browser.post("/auth/forgot-password", data={"email": head.email})
    reset_url = await session.scalar(select(OutboxMessage.action_url))

    await browser.post(reset_url, data={"password": "a new password"})

    assert (await browser.get(feed_url)).status_code == 404


async def test_token_with_a_nul_character_returns_422(create_client):
    assert (await create_client().get("/calendars/a%00b.ics")).status_code == 422
