from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.features import BOOKING_FEATURES, Feature
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity, create_enum_type
from fieldhouse.core.versioning import Versioned


class WeeklyPeriod(TypedDict):
    # The ISO weekday on which it opens: Monday is 1.
    weekday: int
    # Local times as HH:MM. A closing time that is not after the opening is on the next day.
    opens_at: str
    closes_at: str


class Branch(Entity, Versioned):
    __tablename__ = "branches"

    name: Mapped[str] = mapped_column(unique=True)
    # An IANA name, such as America/Chicago.
    timezone: Mapped[str]
    # An ISO 4217 code, the same for every branch of an installation.
    currency: Mapped[str] = mapped_column(default="USD")
    address: Mapped[str]
    phone: Mapped[str]
    # One line for each range of days: free text, or `weekly_hours` in English once there are any.
    hours: Mapped[str] = mapped_column(default="")
    # In order of time. Change them with set_weekly_hours.
    weekly_hours: Mapped[list[WeeklyPeriod]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    features: Mapped[list[Feature]] = mapped_column(
        ARRAY(create_enum_type(Feature)), default=lambda: list(BOOKING_FEATURES)
    )
    # The days after their due date for which unpaid dues do not block bookings.
    dues_grace_days: Mapped[int] = mapped_column(default=30, server_default="30")
    # The months for which a membership can be on hold within any 12 months.
    max_hold_months: Mapped[int] = mapped_column(default=3, server_default="3")
    # The share of a class's capacity that weekly bookings can take.
    weekly_booking_percent: Mapped[int] = mapped_column(default=50, server_default="50")

    def __str__(self) -> str:
        return self.name


def get_first_line(text: str) -> str:
    return text.strip().partition("\n")[0].strip()


class BranchUpdate(Entity, Versioned):
    __tablename__ = "branch_updates"
    __table_args__ = (Index(None, "branch_id", "posted_at", "id"),)

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    title: Mapped[str]
    body: Mapped[str]
    # An update with a future posted_at is hidden until then.
    posted_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Until this time, the app shows the update as a notice at the top of Home.
    urgent_until: Mapped[datetime | None]

    branch: Mapped[Branch] = relationship(lazy="raise")

    @property
    def summary(self) -> str:
        return get_first_line(self.body)

    def __str__(self) -> str:
        return self.title
