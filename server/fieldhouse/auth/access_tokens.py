"""Access tokens: short-lived JWTs that identify the user and carry no permissions."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any

import jwt
from pydantic import SecretStr

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.core.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"
_AUDIENCE = "fieldhouse-api"


def create_access_token(settings: Settings, auth_subject: str) -> str:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    claims = {"sub": auth_subject, "aud": _AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), _ALGORITHM)


def verify_access_token(settings: Settings, access_token: str) -> str:
    """Return the token's subject, or raise UnauthenticatedError."""
    return str(_decode_claims(settings, access_token)["sub"])


def get_access_token_expiry(settings: Settings, access_token: str) -> datetime:
    return datetime.fromtimestamp(_decode_claims(settings, access_token)["exp"], UTC)


def _decode_claims(settings: Settings, access_token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            access_token,
            _load_signing_key(settings.secret_key),
            algorithms=[_ALGORITHM],
            audience=_AUDIENCE,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
