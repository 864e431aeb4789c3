"""Sign-in addresses, the condition under which a user may sign in, and the user lock."""

import re
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person

MAX_EMAIL_LENGTH = 254
# A domain needs no dot, because a back office account can have an address such as admin@localhost.
_EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s.]+(\.[^@\s.]+)*")

USER_IS_ENABLED = and_(User.is_active, User.person.has(Person.removed_at.is_(None)))


def normalize_email(email: str) -> str:
    """Return `email` in the form of User.email, or raise InvalidInputError."""
    email = email.strip().lower()
    if len(email) > MAX_EMAIL_LENGTH or not (
        email.isprintable() and _EMAIL_PATTERN.fullmatch(email)
    ):
        raise InvalidInputError({"email": _("Enter an email address, like name@example.com.")})
    return email


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
