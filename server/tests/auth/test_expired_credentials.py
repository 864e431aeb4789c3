from datetime import timedelta

import pytest
from sqlalchemy import func, select

from fieldhouse.auth.models import (
    AuthorizationCode,
    PasswordLink,
    RefreshToken,
    RefreshTokenFamily,
    ThrottleCounter,
)
from fieldhouse.auth.revocation import delete_expired_credentials

pytestmark = pytest.mark.parametrize(
    "model", [AuthorizationCode, PasswordLink, RefreshToken, RefreshTokenFamily, ThrottleCounter]
)


@pytest.fixture(autouse=True)
async def credentials(oauth, browser, head):
    await oauth.request_tokens()
    await oauth.request_code()
    await browser.post("/auth/forgot-password", data={"email": head.email})


async def test_cleanup_deletes_expired_rows(session, clock, model):
    clock.shift(timedelta(days=90))

    await delete_expired_credentials(session)

    assert await session.scalar(select(func.count()).select_from(model)) == 0


async def test_cleanup_keeps_unexpired_rows(session, model):
    await delete_expired_credentials(session)

    assert await session.scalar(select(func.count()).select_from(model)) > 0
