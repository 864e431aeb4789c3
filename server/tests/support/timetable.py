"""Input for the timetable's pages and services, and queries for what a change stored."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import select

from fieldhouse.catalog.models import Category, Occurrence
from fieldhouse.timetable.class_series import create_class_series
from fieldhouse.timetable.listings import ListingDetails
from fieldhouse.timetable.patterns import DatePattern, Schedule

# Three Wednesdays. The tests' clock is at Tuesday, January 12.
CLASS_FORM = {
    "title": "Aqua Fit",
    "category": "aquatics",
    "capacity": "12",
    "first_date": "2027-01-13",
    "last_date": "2027-01-27",
    "weekdays": ["3"],
    "start_time": "09:00",
    "end_time": "10:00",
}
PROGRAM_FORM = CLASS_FORM | {"title": "Swim Lessons", "price_cents": "45.50"}
LISTING = ListingDetails(title="Aqua Fit", category=Category.AQUATICS)


def get_record_id(response):
    """Return the id of the record to whose details `response` redirects."""
    return response.headers["location"].rpartition("/")[2]


async def list_occurrence_values(session, column):
    """Return an Occurrence or Offering column for each scheduled occurrence, in order of time."""
    values = await session.scalars(
        select(column)
        .select_from(Occurrence)
        .join(Occurrence.offering)
        .where(Occurrence.cancelled_at.is_(None))
        .order_by(Occurrence.starts_at)
    )
    return list(values)


async def list_local_times(session, branch, column=Occurrence.starts_at):
    instants = await list_occurrence_values(session, column)
    return [f"{instant.astimezone(ZoneInfo(branch.timezone)):%m-%d %H:%M}" for instant in instants]


def build_schedule(details, *, staff_user_ids=(), **date_overrides):
    """Return a schedule on the dates of CLASS_FORM."""
    dates = {"first_date": date(2027, 1, 13), "last_date": date(2027, 1, 27), "weekdays": [3]}
    return Schedule(
        dates=DatePattern(**dates | date_overrides), details=details, staff_user_ids=staff_user_ids
    )


async def create_series(session, branch, schedule, **options):
    return await create_class_series(
        session, branch=branch, listing=LISTING, schedule=schedule, capacity=1, **options
    )
