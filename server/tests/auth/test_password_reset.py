import asyncio
from datetime import timedelta

import pytest

from fieldhouse.auth import sign_in
from fieldhouse.auth.routers import passwords
from fieldhouse.auth.throttling import Throttle

NEW_PASSWORD_FORM = {"password": "a new password"}


async def request_reset(browser, email):
    return await browser.post("/auth/forgot-password", data={"email": email})


@pytest.fixture
async def reset_url(browser, head, list_mail):
    await request_reset(browser, head.email.upper())
    (mail,) = await list_mail()
    return mail.action_url


async def test_new_password_signs_in(browser, oauth, reset_url):
    await browser.post(reset_url, data=NEW_PASSWORD_FORM)

    assert (await oauth.submit_credentials(**NEW_PASSWORD_FORM)).status_code == 303


async def test_old_password_stops_working(browser, oauth, reset_url):
    await browser.post(reset_url, data=NEW_PASSWORD_FORM)

    assert (await oauth.submit_credentials()).status_code == 400


async def test_reset_revokes_access_and_refresh_tokens(browser, oauth, reset_url):
    tokens = await oauth.request_tokens()

    await browser.post(reset_url, data=NEW_PASSWORD_FORM)

    assert (await oauth.get_profile(tokens["access_token"])).status_code == 401
    assert (await oauth.refresh_tokens(tokens["refresh_token"])).status_code == 400


async def test_reset_unblocks_a_throttled_account(browser, oauth, reset_url, monkeypatch):
    throttle = Throttle(sign_in.ACCOUNT_THROTTLE.name, max_attempt_count=1)
    monkeypatch.setattr(sign_in, "ACCOUNT_THROTTLE", throttle)
    await oauth.submit_credentials(password="wrong-password")

    await browser.post(reset_url, data=NEW_PASSWORD_FORM)

    assert (await oauth.submit_credentials(**NEW_PASSWORD_FORM)).status_code == 303


async def test_opening_the_link_does_not_consume_it(browser, reset_url):
    await browser.get(reset_url)

    assert "Password saved" in (await browser.post(reset_url, data=NEW_PASSWORD_FORM)).text


async def test_link_is_single_use_for_simultaneous_requests(browser, reset_url):
    responses = await asyncio.gather(
        *(browser.post(reset_url, data=NEW_PASSWORD_FORM) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


async def test_link_expires_after_one_hour(browser, reset_url, clock):
    clock.shift(timedelta(hours=1))

    assert "This link no longer works" in (await browser.get(reset_url)).text


@pytest.mark.parametrize("length", [0, 7, 129])
async def test_password_of_invalid_length_is_refused_and_keeps_the_link(browser, reset_url, length):
    response = await browser.post(reset_url, data={"password": "p" * length})

    assert response.status_code == 422
    assert (await browser.get(reset_url)).status_code == 200


async def test_unknown_email_gets_the_same_page_as_an_account(browser, head):
    expected = await request_reset(browser, head.email)

    actual = await request_reset(browser, "unknown@example.org")

    assert actual.status_code == expected.status_code
    assert actual.text.replace("unknown@example.org", head.email) == expected.text


async def test_disabled_user_gets_no_mail(browser, head, list_mail):
    head.is_active = False

    await request_reset(browser, head.email)

    assert await list_mail() == []


async def test_account_gets_at_most_three_mails_in_a_window(browser, head, list_mail):
    await asyncio.gather(*(request_reset(browser, head.email) for _ in range(5)))

    assert len(await list_mail()) == 3


async def test_requests_from_one_address_are_throttled(browser, monkeypatch):
    monkeypatch.setattr(passwords, "RESET_ADDRESS_THROTTLE", Throttle("reset", max_attempt_count=1))
    await request_reset(browser, "first@example.org")

    assert (await request_reset(browser, "second@example.org")).status_code == 429
