from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.factories.catalog import create_class, create_empty_series
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant

WEEK = timedelta(weeks=1)


async def create_weekly_dates(session, branch, *, first_start=None, week_count=6, **overrides):
    """Create a series, by default of Wednesdays at 9:00 AM from tomorrow, and return its dates."""
    series = await create_empty_series(session, branch)
    first_start = first_start or get_current_time() + timedelta(days=1)
    return [
        await create_class(
            session,
            branch,
            series_id=series.id,
            start_times=[first_start + index * WEEK],
            **overrides,
        )
        for index in range(week_count)
    ]


async def list_booked_names(session, offering):
    names = await session.scalars(
        select(Person.first_name)
        .join(Participant)
        .where(Participant.offering_id == offering.id, Participant.is_active)
    )
    return sorted(names)


async def send_change(client, method, path="", json=None):
    headers = {"Idempotency-Key": str(uuid4())}
    return await client.request(method, f"/weekly-bookings{path}", json=json, headers=headers)


async def post_weekly_booking(client, offering, *persons):
    body = {"classId": str(offering.id), "personIds": [str(person.id) for person in persons]}
    return await send_change(client, "POST", json=body)


async def list_date_statuses(client):
    [weekly_booking] = (await client.get("/weekly-bookings")).json()
    return [date["status"] for date in weekly_booking["dates"]]
