import asyncio
from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select

from fieldhouse.auth.models import RefreshToken


@pytest.fixture
async def refresh_token(oauth):
    return (await oauth.request_tokens())["refresh_token"]


async def test_refresh_gives_a_working_access_token(oauth, refresh_token, clock):
    clock.shift(timedelta(days=1))

    tokens = (await oauth.refresh_tokens(refresh_token)).json()

    assert (await oauth.get_profile(tokens["access_token"])).status_code == 200


async def test_used_access_token_expires_after_15_minutes(oauth, clock):
    access_token = (await oauth.request_tokens())["access_token"]
    (await oauth.get_profile(access_token)).raise_for_status()

    clock.shift(timedelta(minutes=15))

    assert (await oauth.get_profile(access_token)).status_code == 401


async def test_refresh_rotates_the_token(oauth, refresh_token):
    assert await oauth.rotate_token(refresh_token) != refresh_token


async def test_token_is_stored_hashed(session, refresh_token):
    expected = sha256(refresh_token.encode()).hexdigest()

    assert await session.scalar(select(RefreshToken.token_hash)) == expected


async def test_retry_days_after_a_lost_response_keeps_the_session(oauth, refresh_token, clock):
    await oauth.rotate_token(refresh_token)
    clock.shift(timedelta(days=3))

    retried_token = await oauth.rotate_token(refresh_token)

    assert (await oauth.refresh_tokens(retried_token)).status_code == 200


@pytest.mark.parametrize("index", [0, 1])
async def test_either_result_of_overlapping_refreshes_is_valid(oauth, refresh_token, index):
    tokens = await asyncio.gather(
        oauth.rotate_token(refresh_token),
        oauth.rotate_token(refresh_token),
    )

    assert (await oauth.refresh_tokens(tokens[index])).status_code == 200


async def test_token_is_refused_once_its_successor_was_used(oauth, refresh_token):
    await oauth.rotate_token(await oauth.rotate_token(refresh_token))

    assert (await oauth.refresh_tokens(refresh_token)).json()["error"] == "invalid_grant"


async def test_token_is_refused_once_its_sibling_was_used(oauth, refresh_token):
    unused_token = await oauth.rotate_token(refresh_token)
    await oauth.rotate_token(await oauth.rotate_token(refresh_token))

    assert (await oauth.refresh_tokens(unused_token)).json()["error"] == "invalid_grant"


async def test_reuse_revokes_the_family(oauth, refresh_token):
    newest_token = await oauth.rotate_token(await oauth.rotate_token(refresh_token))

    await oauth.refresh_tokens(refresh_token)

    assert (await oauth.refresh_tokens(newest_token)).json()["error"] == "invalid_grant"


async def test_token_expires_after_90_days(oauth, refresh_token, clock):
    clock.shift(timedelta(days=90))

    assert (await oauth.refresh_tokens(refresh_token)).json()["error"] == "invalid_grant"


async def test_disabled_user_cannot_refresh(oauth, refresh_token, head):
    head.is_active = False

    assert (await oauth.refresh_tokens(refresh_token)).json()["error"] == "invalid_grant"


async def test_revocation_covers_the_whole_family(oauth, refresh_token):
    await oauth.revoke_token(await oauth.rotate_token(refresh_token))

    assert (await oauth.refresh_tokens(refresh_token)).json()["error"] == "invalid_grant"


async def test_revocation_keeps_other_devices_signed_in(oauth, refresh_token):
    other_device_tokens = await oauth.request_tokens()

    await oauth.revoke_token(refresh_token)

    assert (await oauth.refresh_tokens(other_device_tokens["refresh_token"])).status_code == 200


async def test_revoking_an_unknown_token_succeeds(oauth):
    assert (await oauth.revoke_token("unknown")).status_code == 200
