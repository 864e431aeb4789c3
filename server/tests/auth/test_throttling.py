import asyncio
from datetime import timedelta

import pytest

from fieldhouse.auth import sign_in
from fieldhouse.auth.throttling import Throttle


async def submit_wrong_passwords(oauth, attempt_count, *, email=None):
    for _ in range(attempt_count):
        await oauth.submit_credentials(email=email, password="wrong-password")


@pytest.fixture
def address_limit_of_one(monkeypatch):
    monkeypatch.setattr(sign_in, "ADDRESS_THROTTLE", Throttle("address", max_attempt_count=1))


async def test_ten_failures_block_even_the_correct_password(oauth):
    await submit_wrong_passwords(oauth, 10)

    response = await oauth.submit_credentials()

    assert (response.status_code, response.headers["retry-after"]) == (429, "600")
    assert "Try again in 10 min." in response.text


async def test_block_ends_after_ten_minutes(oauth, clock):
    await submit_wrong_passwords(oauth, 10)
    clock.shift(timedelta(minutes=10))

    assert (await oauth.submit_credentials()).status_code == 303


async def test_failures_of_an_expired_window_do_not_count(oauth, clock):
    await submit_wrong_passwords(oauth, 9)
    clock.shift(timedelta(minutes=10))
    await submit_wrong_passwords(oauth, 1)

    assert (await oauth.submit_credentials()).status_code == 303


async def test_sign_in_clears_earlier_failures(oauth):
    await submit_wrong_passwords(oauth, 9)
    await oauth.submit_credentials()
    await submit_wrong_passwords(oauth, 1)

    assert (await oauth.submit_credentials()).status_code == 303


async def test_unknown_email_is_throttled_like_an_account(oauth):
    await submit_wrong_passwords(oauth, 10, email="unknown@example.org")

    assert (await oauth.submit_credentials(email="unknown@example.org")).status_code == 429


async def test_blocked_account_does_not_block_another_at_the_same_address(oauth):
    await submit_wrong_passwords(oauth, 10, email="other@example.org")

    assert (await oauth.submit_credentials()).status_code == 303


@pytest.mark.usefixtures("address_limit_of_one")
async def test_failures_across_accounts_block_the_address(oauth):
    await submit_wrong_passwords(oauth, 1, email="other@example.org")

    assert (await oauth.submit_credentials()).status_code == 429


@pytest.mark.usefixtures("address_limit_of_one")
async def test_simultaneous_successful_sign_ins_are_not_throttled(oauth):
    responses = await asyncio.gather(*(oauth.submit_credentials() for _ in range(20)))

    assert {response.status_code for response in responses} == {303}


async def test_result_is_withheld_when_the_limit_is_reached_during_hashing(oauth, monkeypatch):
    verify_password = sign_in.verify_password

    async def verify_after_other_attempts(password, password_hash):
        monkeypatch.setattr(sign_in, "verify_password", verify_password)
        await submit_wrong_passwords(oauth, 10)
        return await verify_password(password, password_hash)

    monkeypatch.setattr(sign_in, "verify_password", verify_after_other_attempts)

    assert (await oauth.submit_credentials()).status_code == 429
