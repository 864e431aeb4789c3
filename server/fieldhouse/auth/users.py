"""Sign-in addresses, and the condition under which a user may sign in."""

from sqlalchemy import and_

from fieldhouse.auth.models import User
from fieldhouse.errors import InvalidInputError
from fieldhouse.households.models import Person
from fieldhouse.i18n import _

MAX_EMAIL_LENGTH = 254

USER_IS_ENABLED = and_(User.is_active, User.person.has(Person.removed_at.is_(None)))


def normalize_email(email: str) -> str:
    """Return `email` in the form of User.email, or raise InvalidInputError."""
    email = email.strip().lower()
    if "@" not in email or not email.isprintable() or len(email) > MAX_EMAIL_LENGTH:
        raise InvalidInputError({"email": _("Enter an email address, like name@example.com.")})
    return email
