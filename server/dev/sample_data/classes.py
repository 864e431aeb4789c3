from datetime import datetime, timedelta
from random import Random
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import build_offering, create_empty_series, create_staff_assignment
from dev.factories.registrations import build_roster, create_registration
from dev.sample_data.center import SampleCenter
from dev.sample_data.class_timetable import TIMETABLE, WeeklyClass
from dev.sample_data.season_classes import SEASON_CLASSES
from dev.sample_data.spaces import get_space
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.registrations.states import RegistrationStatus

DAY_OFFSETS = range(-3, 21)
BOOKED_DAY_COUNT = 5


async def load_classes(session: AsyncSession, center: SampleCenter) -> None:
    weekly_classes = [*TIMETABLE, *SEASON_CLASSES]
    for branch, timetable in [
        (center.northgate, weekly_classes[::2]),
        (center.lakeview, weekly_classes[1::2]),
    ]:
        for weekly_class in timetable:
            await _create_series(session, center, branch, weekly_class)

    series_by_title = {}
    for weekly_class in weekly_classes:
        series = await _create_series(session, center, center.riverside, weekly_class)
        _add_bookings(session, center, weekly_class, series)
        series_by_title[weekly_class.title] = series

    aqua_fit = series_by_title["Aqua Fit"]
    for offering in aqua_fit:
        await create_staff_assignment(session, offering.occurrences[0], center.staff)
    for offering in (aqua_fit[0], _get_next_date(aqua_fit)):
        await create_registration(session, offering, [center.dana.person])
    await create_registration(
        session,
        _get_next_date(series_by_title["Strength Circuit"]),
        [center.marcus.person],
        status=RegistrationStatus.WAITLISTED,
    )


def _get_next_date(series: list[Offering]) -> Offering:
    return next(offering for offering in series if offering.starts_at > get_current_time())


async def _create_series(
    session: AsyncSession, center: SampleCenter, branch: Branch, weekly_class: WeeklyClass
) -> list[Offering]:
    start_time = weekly_class.start_time
    duration = timedelta(minutes=weekly_class.duration_minutes)
    daily_start_times = [
        center.get_local_time(offset, start_time.hour, start_time.minute) for offset in DAY_OFFSETS
    ]
    last_date = get_local_date(daily_start_times[-1], branch.timezone)
    shared_values: dict[str, Any] = {
        "title": weekly_class.title,
        "category": weekly_class.category,
        "description": weekly_class.description,
        "what_to_bring": weekly_class.what_to_bring,
        "instructor": weekly_class.instructor,
        "space": await get_space(session, branch, weekly_class.room),
        "capacity": weekly_class.capacity,
        "min_age": weekly_class.min_age,
    }
    first_section, last_section = weekly_class.sections or (None, None)
    series = await create_empty_series(
        session,
        branch,
        weekdays=sorted(weekly_class.weekdays),
        start_time=start_time,
        end_time=(datetime.combine(last_date, start_time) + duration).time(),
        last_date=last_date,
        first_section=first_section,
        last_section=last_section,
        **shared_values,
    )
    offerings = [
        build_offering(
            branch,
            kind=OfferingKind.CLASS,
            sections=weekly_class.sections,
            series_id=series.id,
            start_times=[starts_at],
            duration=duration,
            **shared_values,
        )
        for starts_at in daily_start_times
        if starts_at.isoweekday() in weekly_class.weekdays
    ]
    session.add_all(offerings)
    await session.flush()
    return offerings


def _add_bookings(
    session: AsyncSession, center: SampleCenter, weekly_class: WeeklyClass, series: list[Offering]
) -> None:
    adults = [adult for household in center.households for adult in household.adults]
    attendees = Random(weekly_class.title).sample(adults, weekly_class.request_count)
    first_time, last_time = center.get_local_time(0, 0), center.get_local_time(BOOKED_DAY_COUNT, 0)
    for offering in series:
        if first_time <= offering.starts_at < last_time:
            session.add_all(build_roster(offering, attendees))
