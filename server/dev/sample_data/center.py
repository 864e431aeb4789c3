from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.core.config import Settings
from fieldhouse.households.models import Household, MembershipType, Person

TIMEZONE = "America/Chicago"


@dataclass(frozen=True)
class SampleHousehold:
    household: Household
    head: User
    adults: list[Person]
    children: list[Person]


@dataclass(frozen=True, kw_only=True)
class SampleCenter:
    """The records on which each feature's sample data builds."""

    settings: Settings
    today: date
    riverside: Branch
    northgate: Branch
    lakeview: Branch
    # Keyed by name: Family, Adult and Senior.
    membership_types: dict[str, MembershipType]
    whitfields: Household
    dana: User
    marcus: User
    ava: Person
    theo: Person
    other_head: User
    staff: User
    volunteer: User
    # Households without a test login, for filling classes, waitlists and rosters.
    households: list[SampleHousehold]

    @property
    def branches(self) -> list[Branch]:
        return [self.riverside, self.northgate, self.lakeview]

    def get_local_time(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        """Return a wall-clock time of the branches, `day_offset` days from today."""
        day = self.today + timedelta(days=day_offset)
        return datetime.combine(day, time(hour, minute), ZoneInfo(TIMEZONE))
