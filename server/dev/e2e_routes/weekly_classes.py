from datetime import timedelta

from fastapi import APIRouter

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BranchRecord, OfferingRecord, Options, PersonRecord
from dev.factories.catalog import create_class, create_empty_series
from dev.factories.registrations import create_registration
from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import convert_local_time, get_current_date, get_current_time
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person

router = APIRouter()


class WeeklyClassOptions(Options):
    branch: BranchRecord
    # Booked last week's date.
    past_participant: PersonRecord | None = None
    # Has a paused weekly booking.
    paused_person: PersonRecord | None = None


@router.post("/weekly-classes", response_model=OfferingRecord)
async def create_weekly_class(options: WeeklyClassOptions, session: DatabaseSession) -> Offering:
    """Create a series that met last week and has six more dates. Return the next, in two days."""
    branch = await load_record(session, Branch, options.branch)
    next_day = get_current_date(branch.timezone) + timedelta(days=2)
    days = [next_day + timedelta(weeks=offset) for offset in range(-1, 6)]
    series = await create_empty_series(
        session, branch, weekdays=[next_day.isoweekday()], last_date=days[-1]
    )
    past_class, next_class, *_later_classes = [
        await create_class(
            session,
            branch,
            series_id=series.id,
            start_times=[convert_local_time(day, series.start_time, branch.timezone)],
        )
        for day in days
    ]
    if options.past_participant:
        person = await load_record(session, Person, options.past_participant)
        await create_registration(session, past_class, [person])
    if options.paused_person:
        person = await load_record(session, Person, options.paused_person)
        await create_weekly_booking(session, next_class, person, paused_at=get_current_time())
    return next_class
