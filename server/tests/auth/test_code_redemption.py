import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def code(oauth):
    return await oauth.request_code()


@pytest.fixture
def redeem_simultaneously(oauth, session_factory):
    """Return a function that lets no redemption commit until all have reached the database."""

    async def wait_until_blocked(connection_count):
        blocked_count = 0
        while blocked_count < connection_count:
            async with session_factory() as session:
                blocked_count = await session.scalar(COUNT_BLOCKED_CONNECTIONS)

    async def redeem_simultaneously(code, request_count):
        async with session_factory.begin() as session:
            await session.execute(text("LOCK TABLE refresh_token_families"))
            responses = asyncio.gather(*(oauth.redeem_code(code) for _ in range(request_count)))
            await asyncio.wait_for(wait_until_blocked(request_count), timeout=30)
        return sorted(response.status_code for response in await responses)

    return redeem_simultaneously


async def test_code_gives_an_access_token_for_the_user(oauth, code, head):
    tokens = (await oauth.redeem_code(code)).json()

    assert (await oauth.get_profile(tokens["access_token"])).json()["id"] == str(head.id)


async def test_token_response_follows_rfc_6749(oauth, code):
    response = await oauth.redeem_code(code)

    assert response.json().keys() == {"token_type", "access_token", "expires_in", "refresh_token"}
    assert response.headers["cache-control"] == "no-store"


async def test_code_is_single_use(oauth, code):
    await oauth.redeem_code(code)

    response = await oauth.redeem_code(code)

    assert response.status_code == 400
    assert response.json() == {
        "error": "invalid_grant",
        "code": "invalid_grant",
        "message": "Please sign in again.",
    }


async def test_code_expires_after_five_minutes(oauth, code, clock):
    clock.shift(timedelta(minutes=5))

    assert (await oauth.redeem_code(code)).json()["error"] == "invalid_grant"


async def test_code_of_a_user_disabled_meanwhile_is_refused(oauth, code, head):
    head.is_active = False

    assert (await oauth.redeem_code(code)).json()["error"] == "invalid_grant"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"code_verifier": "x" * 43}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"code_verifier": "\x00"}, "invalid_request"),
        ({"redirect_uri": "fieldhouse://other"}, "invalid_grant"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
        ({"grant_type": '"é'}, "unsupported_grant_type"),
    ],
)
async def test_invalid_token_request_is_refused(oauth, code, overrides, expected):
    response = await oauth.redeem_code(code, **overrides)

    assert (response.status_code, response.json()["error"]) == (400, expected)


async def test_five_simultaneous_redemptions_give_one_token(code, redeem_simultaneously):
    assert await redeem_simultaneously(code, 5) == [200, 400, 400, 400, 400]


async def test_five_simultaneous_redemptions_give_five_tokens_without_the_lock(
    code, redeem_simultaneously, remove_lock
):
    remove_lock("authorization_codes")

    assert await redeem_simultaneously(code, 5) == [200, 200, 200, 200, 200]


async def test_reused_code_revokes_its_refresh_tokens(oauth, code):
    first_token = (await oauth.redeem_code(code)).json()["refresh_token"]
    rotated_token = await oauth.rotate_token(first_token)

    await oauth.redeem_code(code)

    assert (await oauth.refresh_tokens(rotated_token)).status_code == 400


async def test_reused_code_revokes_its_access_token(oauth, code):
    access_token = (await oauth.redeem_code(code)).json()["access_token"]

    await oauth.redeem_code(code)

    assert (await oauth.get_profile(access_token)).status_code == 401


async def test_reused_code_leaves_other_devices_signed_in(oauth, code):
    other_token = (await oauth.request_tokens())["refresh_token"]
    await oauth.redeem_code(code)

    await oauth.redeem_code(code)

    assert (await oauth.refresh_tokens(other_token)).status_code == 200


async def test_reused_code_without_its_verifier_revokes_nothing(oauth, code):
    access_token = (await oauth.redeem_code(code)).json()["access_token"]

    await oauth.redeem_code(code, code_verifier="a" * 43)

    assert (await oauth.get_profile(access_token)).status_code == 200
