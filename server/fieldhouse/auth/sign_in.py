"""Verification of an email address and password."""

from typing import Any, Protocol, TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.passwords import verify_password
from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.errors import ApplicationError, InvalidInputError
from fieldhouse.core.i18n import _

# Both count failures only, because everyone on a center's Wi-Fi shares one client address.
ACCOUNT_THROTTLE = Throttle("sign_in_account", max_attempt_count=10)
ADDRESS_THROTTLE = Throttle("sign_in_address", max_attempt_count=100)


class Account(Protocol):
    """A model of logins: the app's users or the back office's admins."""

    email: Any
    password_hash: Any


AccountT = TypeVar("AccountT", bound=Account)


class InvalidCredentialsError(ApplicationError):
    status_code = 400

    def __init__(self) -> None:
        super().__init__(
            "invalid_credentials", _("That email and password don't match. Please try again.")
        )


async def verify_credentials(
    session: AsyncSession,
    model: type[AccountT],
    *,
    email: str,
    password: str,
    client_address: str,
    account_throttle: Throttle,
) -> AccountT:
    """Return the matching account, which may be disabled. An unknown `email` takes the same path.

    Commits `session` before hashing, to release its connection, and after recording a failure.
    """
    email = normalize_email(email)
    if not password:
        raise InvalidInputError({"password": _("Enter your password.")})
    await _ensure_not_throttled(session, account_throttle, email, client_address)
    password_hash = await session.scalar(select(model.password_hash).where(model.email == email))
    await session.commit()

    is_password_valid = await verify_password(password, password_hash)

    # Concurrent attempts all pass the throttle before hashing, so it is checked again.
    await _ensure_not_throttled(session, account_throttle, email, client_address)
    if not is_password_valid:
        await account_throttle.record_attempt(session, email)
        await ADDRESS_THROTTLE.record_attempt(session, client_address)
        await session.commit()
        raise InvalidCredentialsError

    # Reload under a row lock, because password_hash can have changed during hashing.
    account = await session.scalar(
        select(model)
        .where(model.email == email, model.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if account is None:
        raise InvalidCredentialsError
    await account_throttle.clear_attempts(session, email)
    return account


async def _ensure_not_throttled(
    session: AsyncSession, account_throttle: Throttle, email: str, client_address: str
) -> None:
    await account_throttle.ensure_below_limit(session, email)
    await ADDRESS_THROTTLE.ensure_below_limit(session, client_address)
