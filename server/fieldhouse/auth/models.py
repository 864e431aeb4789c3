from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.models import Branch
from fieldhouse.database import Entity, create_enum_type
from fieldhouse.households.models import Person
from fieldhouse.i18n import Language


class Role(StrEnum):
    MEMBER = "member"
    STAFF = "staff"
    VOLUNTEER = "volunteer"


class User(Entity):
    """A person's login for the app."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(btrim(email))", name="normalized_email"),)

    # The `sub` claim of the user's access tokens.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: str(uuid4()))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), unique=True)
    email: Mapped[str] = mapped_column(unique=True)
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

    person: Mapped[Person] = relationship(lazy="raise")
    home_branch: Mapped[Branch] = relationship(foreign_keys=home_branch_id, lazy="raise")
    staff_branch: Mapped[Branch | None] = relationship(foreign_keys=staff_branch_id, lazy="raise")

    def __str__(self) -> str:
        return self.email
