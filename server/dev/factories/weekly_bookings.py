from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.catalog.models import Offering
from fieldhouse.households.models import Person
from fieldhouse.weekly_bookings.models import WeeklyBooking


async def create_weekly_booking(
    session: AsyncSession, first_class: Offering, person: Person, **overrides: Any
) -> WeeklyBooking:
    """Request the weekday of `first_class`, from its date on, without booking any date."""
    defaults = {
        "series_id": first_class.series_id,
        "weekday": first_class.start_date.isoweekday(),
        "first_date": first_class.start_date,
        "person_id": person.id,
    }
    return await insert_record(session, WeeklyBooking, defaults | overrides)
