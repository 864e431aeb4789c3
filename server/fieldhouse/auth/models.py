from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, TokenMixin
from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.opaque_tokens import generate_token
from fieldhouse.branches.models import Branch
from fieldhouse.core.database import Base, Entity, create_enum_type
from fieldhouse.core.i18n import Language
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.models import Person

UNADDRESSED_EMAIL_SUFFIX = "@unaddressed.invalid"


class Role(StrEnum):
    MEMBER = "member"
    STAFF = "staff"
    VOLUNTEER = "volunteer"


class User(Entity, Versioned):
    """A person's login for the app."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(btrim(email))", name="normalized_email"),)

    # The `sub` claim of the user's access tokens. Replacing it revokes them.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: str(uuid4()))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    # Whether `email` was set by the user, or by an admin who checked their identity.
    has_verified_email: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    roles: Mapped[list[Role]] = mapped_column(
        ARRAY(create_enum_type(Role)), default=lambda: [Role.MEMBER]
    )
    home_branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    # The scope of a staff or volunteer role. Unlike home_branch_id, the user cannot change it.
    staff_branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"), index=True)
    can_book_for_dependents: Mapped[bool] = mapped_column(default=False)
    # The language of the user's notifications and mail.
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # Until the app has set `language` once, it may replace it with the phone's language.
    has_chosen_language: Mapped[bool] = mapped_column(server_default="false")

    person: Mapped[Person] = relationship(lazy="raise")
    home_branch: Mapped[Branch] = relationship(foreign_keys=home_branch_id, lazy="raise")
    staff_branch: Mapped[Branch | None] = relationship(foreign_keys=staff_branch_id, lazy="raise")

    @property
    def has_email(self) -> bool:
        return not self.email.endswith(UNADDRESSED_EMAIL_SUFFIX)

    def clear_email(self) -> None:
        """Leave the login without an address until its next invitation."""
        self.email = f"{self.id}{UNADDRESSED_EMAIL_SUFFIX}"
        self.has_verified_email = False

    def __str__(self) -> str:
        return self.email if self.has_email else "Needs a new invitation"


class HashedToken(Base):
    """A table of expiring secrets, of which only the SHA-256 digest is stored."""

    __abstract__ = True

    token_hash: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthorizationCode(HashedToken, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    # The RefreshTokenFamily that the code was exchanged for, which may have been deleted since.
    issued_family_id: Mapped[UUID | None]

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> None:
        return None


class RefreshTokenFamily(Entity):
    """The refresh tokens that descend from one sign-in. Deleting the row revokes them all."""

    __tablename__ = "refresh_token_families"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null until the first refresh.
    last_used_token_hash: Mapped[str | None]


class RefreshToken(HashedToken, TokenMixin):
    __tablename__ = "refresh_tokens"

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("refresh_token_families.id", ondelete="CASCADE"), index=True
    )
    # The token that was exchanged for this one; null for the first of a family.
    parent_token_hash: Mapped[str | None]

    family: Mapped[RefreshTokenFamily] = relationship(lazy="raise")

    def check_client(self, client: object) -> bool:
        """Every token belongs to the app, which is the only client."""
        return True

    def get_scope(self) -> None:
        return None


class PasswordLinkPurpose(StrEnum):
    INVITATION = "invitation"
    RESET = "reset"


class PasswordLink(HashedToken):
    """A mailed link with which a user sets a password once."""

    __tablename__ = "password_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[PasswordLinkPurpose]
    # The link is valid only while this is still the user's address.
    recipient: Mapped[str]

    user: Mapped[User] = relationship(lazy="raise")


class EmailChange(HashedToken):
    """A sign-in address that the user has asked for and not yet confirmed."""

    __tablename__ = "email_changes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    email: Mapped[str]

    user: Mapped[User] = relationship(lazy="raise")


class EventRevision(TypedDict):
    digest: str
    sequence: int


class CalendarSubscription(Base):
    """Grants read access to a user's schedule to whoever knows `token`."""

    __tablename__ = "calendar_subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Not hashed, because the app shows the address again for each calendar that the user adds.
    token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # By UID, for the events that the feed last served.
    event_revisions: Mapped[dict[str, EventRevision]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )


class ThrottleCounter(Base):
    """The number of attempts in a fixed window that ends at `expires_at`."""

    __tablename__ = "throttle_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
