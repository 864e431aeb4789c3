"""Verification of an email address and password."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.auth.passwords import verify_password
from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import normalize_email
from fieldhouse.errors import ApplicationError, InvalidInputError
from fieldhouse.i18n import _

# Both count failures only, because everyone on a center's Wi-Fi shares one client address.
ACCOUNT_THROTTLE = Throttle("sign_in_account", max_attempt_count=10)
ADDRESS_THROTTLE = Throttle("sign_in_address", max_attempt_count=100)


class InvalidCredentialsError(ApplicationError):
    status_code = 400

    def __init__(self) -> None:
        super().__init__(
            "invalid_credentials", _("That email and password don't match. Please try again.")
        )


async def verify_credentials(
    session: AsyncSession, *, email: str, password: str, client_address: str
) -> User:
    """Return the matching user, who may be disabled. An unknown `email` takes the same path.

    Commits `session` before hashing, to release its connection, and after recording a failure.
    """
    email = normalize_email(email)
    if not password:
        raise InvalidInputError({"password": _("Enter your password.")})
    await _check_limits(session, email, client_address)
    password_hash = await session.scalar(select(User.password_hash).where(User.email == email))
    await session.commit()

    is_password_valid = await verify_password(password, password_hash)

    # Simultaneous guesses all pass the first check; this one withholds the excess results.
    await _check_limits(session, email, client_address)
    if not is_password_valid:
        await ACCOUNT_THROTTLE.record_attempt(session, email)
        await ADDRESS_THROTTLE.record_attempt(session, client_address)
        await session.commit()
        raise InvalidCredentialsError

    # The password may have been reset during hashing; the lock defers a later reset.
    user = await session.scalar(
        select(User)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if user is None:
        raise InvalidCredentialsError
    await ACCOUNT_THROTTLE.clear_attempts(session, email)
    return user


async def _check_limits(session: AsyncSession, email: str, client_address: str) -> None:
    await ACCOUNT_THROTTLE.check_limit(session, email)
    await ADDRESS_THROTTLE.check_limit(session, client_address)
