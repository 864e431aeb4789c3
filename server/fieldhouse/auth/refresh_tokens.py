"""Rotating refresh tokens. These functions are synchronous because Authlib calls them."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from fieldhouse.auth.models import RefreshToken, RefreshTokenFamily, User
from fieldhouse.auth.opaque_tokens import hash_token
from fieldhouse.core.clock import get_current_time

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def store_refresh_token(
    session: Session, *, token: str, user: User, parent: RefreshToken | None = None
) -> RefreshTokenFamily:
    """Store `token` as a successor of `parent`, or as the first token of a new family."""
    if parent is None:
        family = RefreshTokenFamily(id=uuid4(), user_id=user.id)
    else:
        family = parent.family
        family.last_used_token_hash = parent.token_hash
    session.add(
        RefreshToken(
            token_hash=hash_token(token),
            family=family,
            parent_token_hash=family.last_used_token_hash,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    return family


def lock_refresh_token(session: Session, token: str) -> RefreshToken | None:
    """Return the unexpired record of `token` with its family locked."""
    return session.scalar(
        select(RefreshToken)
        .join(RefreshToken.family)
        .options(contains_eager(RefreshToken.family))
        .where(
            RefreshToken.token_hash == hash_token(token),
            RefreshToken.expires_at > get_current_time(),
        )
        .with_for_update(of=RefreshTokenFamily)
    )


def is_superseded(token: RefreshToken) -> bool:
    """Return whether a later token of the family has been used, which indicates token theft.

    The last used token stays valid until one of its successors is used, so a client that never
    received the response can retry at any time.
    """
    return token.family.last_used_token_hash not in (token.token_hash, token.parent_token_hash)
