"""The single-use links of invitation and password reset mail."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.models import PasswordLink, PasswordLinkPurpose, User
from fieldhouse.auth.opaque_tokens import generate_token, hash_token
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.auth.sign_in import ACCOUNT_THROTTLE
from fieldhouse.auth.users import USER_IS_ENABLED
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.versioning import lock_for_edit

PASSWORD_LINK_PATH = "/auth/password"


def create_password_link(
    session: AsyncSession,
    *,
    user: User,
    purpose: PasswordLinkPurpose,
    lifetime: timedelta,
    public_url: str,
) -> str:
    """Store a new link and return its URL."""
    token = generate_token()
    session.add(
        PasswordLink(
            token_hash=hash_token(token),
            user=user,
            purpose=purpose,
            recipient=user.email,
            expires_at=get_current_time() + lifetime,
        )
    )
    return f"{public_url}{PASSWORD_LINK_PATH}?token={token}"


async def find_password_link(session: AsyncSession, token: str) -> PasswordLink | None:
    """Return the link of `token`, with its user and person, if it is still valid."""
    links = await session.scalars(
        select(PasswordLink)
        .join(PasswordLink.user)
        .options(contains_eager(PasswordLink.user).joinedload(User.person))
        .where(
            PasswordLink.token_hash == hash_token(token),
            PasswordLink.expires_at > get_current_time(),
            PasswordLink.recipient == User.email,
            USER_IS_ENABLED,
        )
    )
    return links.first()


async def redeem_password_link(
    session: AsyncSession, *, link: PasswordLink, password_hash: str
) -> None:
    """Set the password and end all sessions. Raise NotFoundError if `link` was used meanwhile."""
    user = await session.get_one(User, link.user_id)
    await lock_for_edit(session, user)
    if not await session.scalar(select(exists().where(PasswordLink.token_hash == link.token_hash))):
        raise NotFoundError
    user.password_hash = password_hash
    await revoke_credentials(session, user_id=user.id)
    await ACCOUNT_THROTTLE.clear_attempts(session, user.email)
