from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.catalog.models import ClassSeries
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.households.models import Person


class WeeklyBooking(Entity):
    """A person's request for one weekday of a series. Stopping it deletes the row."""

    __tablename__ = "weekly_bookings"
    __table_args__ = (UniqueConstraint("series_id", "weekday", "person_id"),)

    series_id: Mapped[UUID] = mapped_column(ForeignKey("class_series.id", ondelete="CASCADE"))
    # The ISO number at the branch: Monday is 1.
    weekday: Mapped[int]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    # Earlier dates of the series are not booked.
    first_date: Mapped[date]
    # The order of creation, which ranks the people who have not been booked yet.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # The time of creation or of the last resumption. Only later absences count toward a pause.
    activated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    paused_at: Mapped[datetime | None]

    series: Mapped[ClassSeries] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")

    @property
    def is_paused(self) -> bool:
        return self.paused_at is not None

    def __str__(self) -> str:
        """`series` must be loaded."""
        return self.series.title


class Outcome(StrEnum):
    BOOKED = "booked"
    NOT_BOOKED = "not_booked"
    SKIPPED = "skipped"


class WeeklyBookingDecision(Base):
    """The outcome of one date for one person. Write it only under the offering's lock.

    It does not refer to WeeklyBooking, so stopping and starting again does not reset the rotation.
    """

    __tablename__ = "weekly_booking_decisions"

    offering_id: Mapped[UUID] = mapped_column(
        ForeignKey("offerings.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True, index=True)
    outcome: Mapped[Outcome]
    # The order of insertion. The person whose last BOOKED decision is oldest has priority.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
