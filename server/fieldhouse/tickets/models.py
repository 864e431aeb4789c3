import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import User
from fieldhouse.core.database import Entity
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration

TICKET_CODE_BYTES = 18


def generate_ticket_code() -> str:
    return secrets.token_urlsafe(TICKET_CODE_BYTES)


class Ticket(Entity):
    """Exists from the creation of its registration, and is valid only while that is confirmed."""

    __tablename__ = "tickets"

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), index=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"))
    code: Mapped[str] = mapped_column(unique=True, default=generate_ticket_code)
    scanned_at: Mapped[datetime | None]
    scanned_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Set when the registration continues without this ticket.
    cancelled_at: Mapped[datetime | None]

    registration: Mapped[Registration] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    scanned_by_user: Mapped[User | None] = relationship(lazy="raise")

    def __str__(self) -> str:
        return "Ticket"
