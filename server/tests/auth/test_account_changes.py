from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.users import DEFAULT_PASSWORD
from fieldhouse.notifications.models import Device

NEW_EMAIL = "dana.new@example.org"
NEW_PASSWORD = "another password"
CURRENT_PASSWORD = {"current_password": DEFAULT_PASSWORD}


async def get_account(client):
    return (await client.get("/me/account")).json()


@pytest.fixture
async def confirmation_url(client, list_mail):
    await client.post("/me/email-change", json={"email": NEW_EMAIL})
    return (await list_mail())[0].action_url


@pytest.fixture
def change_password(browser, head):
    form = CURRENT_PASSWORD | {"email": head.email, "password": NEW_PASSWORD}
    return lambda **overrides: browser.post("/auth/change-password", data=form | overrides)


@pytest.fixture
def sign_out_others(client):
    return lambda tokens, **body: client.post(
        "/me/sign-out-others", json={"refreshToken": tokens["refresh_token"], **body}
    )


async def test_phone_is_saved_formatted(client):
    await client.put("/me/phone", json={"phone": "3125550188"})

    assert (await get_account(client))["phone"] == "(312) 555-0188"


async def test_incomplete_phone_is_a_field_error(client):
    response = await client.put("/me/phone", json={"phone": "555"})

    assert list(response.json()["fieldErrors"]) == ["phone"]


async def test_malformed_email_is_a_field_error(client):
    response = await client.post("/me/email-change", json={"email": "dana"})

    assert list(response.json()["fieldErrors"]) == ["email"]


async def test_opening_the_link_changes_nothing(client, browser, head, confirmation_url):
    (await browser.get(confirmation_url)).raise_for_status()

    account = await get_account(client)
    assert (account["email"], account["pendingEmail"]) == (head.email, NEW_EMAIL)


async def test_confirmation_changes_the_address(client, browser, confirmation_url):
    await browser.post(confirmation_url, data=CURRENT_PASSWORD)

    account = await get_account(client)
    assert (account["email"], account["pendingEmail"]) == (NEW_EMAIL, None)


async def test_old_address_gets_a_notice(browser, head, confirmation_url, list_mail):
    await browser.post(confirmation_url, data=CURRENT_PASSWORD)

    assert {mail.recipient: mail.subject for mail in await list_mail()} == {
        NEW_EMAIL: "Confirm your new email",
        head.email: "Your Fieldhouse email has changed",
    }


async def test_confirmation_needs_the_password(client, browser, head, confirmation_url):
    response = await browser.post(confirmation_url, data={"current_password": "wrong"})

    assert (response.status_code, (await get_account(client))["email"]) == (422, head.email)


async def test_address_in_use_saves_nothing(session, browser, head, other_head, confirmation_url):
    other_head.email = NEW_EMAIL

    response = await browser.post(confirmation_url, data=CURRENT_PASSWORD)

    await session.refresh(head.person)
    assert "Someone else already signs in" in response.text
    assert head.person.email != NEW_EMAIL


async def test_link_expires(browser, clock, confirmation_url):
    clock.shift(timedelta(hours=24))

    assert (await browser.get(confirmation_url)).status_code == 404


async def test_cancellation_revokes_the_link(client, browser, confirmation_url):
    await client.delete("/me/email-change")

    assert (await browser.get(confirmation_url)).status_code == 404


async def test_changed_password_signs_in(oauth, change_password):
    await change_password()

    assert (await oauth.submit_credentials(password=NEW_PASSWORD)).is_redirect


async def test_password_change_ends_every_session(client, change_password):
    await change_password()

    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize("field_name", ["current_password", "password"])
async def test_invalid_password_is_a_field_error(oauth, change_password, field_name):
    response = await change_password(**{field_name: "short"})

    assert f'id="{field_name}-description" class="field-error"' in response.text
    assert (await oauth.submit_credentials()).is_redirect


async def test_other_device_loses_both_tokens(oauth, sign_out_others):
    own_tokens, other_tokens = await oauth.request_tokens(), await oauth.request_tokens()

    await sign_out_others(own_tokens)

    assert (await oauth.get_profile(other_tokens["access_token"])).status_code == 401
    assert (await oauth.refresh_tokens(other_tokens["refresh_token"])).status_code == 400


async def test_current_device_stays_signed_in(oauth, sign_out_others):
    tokens = await oauth.request_tokens()

    await sign_out_others(tokens)

    new_tokens = (await oauth.refresh_tokens(tokens["refresh_token"])).json()
    assert (await oauth.get_profile(new_tokens["access_token"])).status_code == 200


async def test_other_device_tokens_are_deleted(session, client, oauth, sign_out_others):
    await client.post("/devices", json={"token": "own"})
    await client.post("/devices", json={"token": "other"})

    await sign_out_others(await oauth.request_tokens(), deviceToken="own")

    assert (await session.scalars(select(Device.token))).all() == ["own"]
