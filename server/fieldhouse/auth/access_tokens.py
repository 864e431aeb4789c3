"""Access tokens: short-lived JWTs that identify the user and carry no permissions."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache

import jwt
from pydantic import SecretStr

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.core.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"
_AUDIENCE = "fieldhouse-api"


@dataclass(frozen=True)
class AccessToken:
    auth_subject: str
    expires_at: datetime


def create_access_token(settings: Settings, auth_subject: str) -> str:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    claims = {"sub": auth_subject, "aud": _AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), _ALGORITHM)


def verify_access_token(settings: Settings, access_token: str) -> AccessToken:
    """Return the claims of a valid, unexpired token, or raise UnauthenticatedError."""
    token = _decode_access_token(settings.secret_key, access_token)
    if token.expires_at <= get_current_time():
        raise UnauthenticatedError
    return token


# A phone sends one token with every request for 15 minutes. A failure is not cached.
@lru_cache(maxsize=4096)
def _decode_access_token(secret_key: SecretStr, access_token: str) -> AccessToken:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(secret_key),
            algorithms=[_ALGORITHM],
            audience=_AUDIENCE,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    return AccessToken(claims["sub"], datetime.fromtimestamp(claims["exp"], UTC))


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
