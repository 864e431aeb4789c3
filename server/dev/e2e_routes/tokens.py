import time_machine
from fastapi import APIRouter

from dev.e2e_routes.schemas import Options, UserRecord
from fieldhouse.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from fieldhouse.auth.models import User
from fieldhouse.auth.oauth.schemas import TokenResponse
from fieldhouse.auth.oauth.server import OAuthServer
from fieldhouse.auth.refresh_tokens import store_refresh_token
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession

router = APIRouter()


class TokenOptions(Options):
    user: UserRecord


@router.post("/tokens")
async def create_tokens(
    options: TokenOptions, settings: CurrentSettings, session: DatabaseSession
) -> TokenResponse:
    """Issue tokens for a test that starts signed in."""
    user = await session.get_one(User, options.user.id)
    tokens = OAuthServer(session.sync_session, settings).create_token_pair(user=user)
    await session.run_sync(store_refresh_token, token=tokens["refresh_token"], user=user)
    return TokenResponse(**tokens)


@router.post("/expired-access-tokens")
async def create_expired_access_token(
    options: TokenOptions, settings: CurrentSettings, session: DatabaseSession
) -> str:
    user = await session.get_one(User, options.user.id)
    # The block has no `await`, so no other request on the event loop sees the shifted clock.
    with time_machine.travel(get_current_time() - 2 * ACCESS_TOKEN_LIFETIME):
        return create_access_token(settings, user.auth_subject)
