"""An eight-week camp and a group of swim lesson times."""

from datetime import time, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_program, create_program_group, create_space
from dev.factories.pricing import build_extra
from dev.sample_data.center import SampleCenter
from dev.sample_data.programs import CANCELLATION_NOTICE, create_roster, get_camp_start
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.models import Category, GroupUnit
from fieldhouse.catalog.space_models import SpaceType

CAMP_THEMES = (
    "Into the Woods",
    "Splash Week",
    "Wild Science",
    "Inventors",
    "Field Games",
    "On Stage",
    "Space Week",
    "Last Hurrah",
)
# The capacity and the number of requests of the weeks that are full or nearly full.
CAMP_DEMAND = {"Splash Week": (8, 4), "Inventors": (4, 6)}

# A name, the ISO weekday, the start time and the age limits.
SWIM_TIMES = (
    ("Tadpoles", 1, time(16, 30), (3, 6)),
    ("Minnows", 2, time(17, 30), (5, 9)),
    ("Dolphins", 3, time(18, 30), (8, 12)),
    ("Minnows", 4, time(18, 30), (5, 9)),
    ("Tadpoles", 6, time(10, 30), (3, 6)),
    ("Dolphins", 6, time(11, 15), (8, 12)),
)


async def load_program_groups(session: AsyncSession, center: SampleCenter) -> None:
    forms = await session.scalars(select(Form).filter_by(branch_id=center.riverside.id))
    forms_by_title = {form.title: form for form in forms}
    waiver = forms_by_title["Participation waiver"]
    await _create_camp(session, center, [waiver, forms_by_title["Camp permission slip"]])
    await _create_swim_lessons(session, center, [waiver, forms_by_title["Pool safety agreement"]])


async def _create_camp(session: AsyncSession, center: SampleCenter, forms: list[Form]) -> None:
    description = "Games, swimming and a new theme every week. Come for one week or all summer."
    group = await create_program_group(
        session, center.riverside, title="Summer Day Camp", description=description
    )
    lodge = await create_space(session, center.riverside, name="Camp Lodge")
    aftercare = build_extra("Aftercare", 4000)
    aftercare["pickup_time"] = "18:00"
    extras = [aftercare, build_extra("Lunch", 3000)]
    first_day_offset = (get_camp_start(center.today) - center.today).days - 7
    for index, theme in enumerate(CAMP_THEMES):
        start_times = [
            center.get_local_time(first_day_offset + 7 * index + day, 9) for day in range(5)
        ]
        capacity, request_count = CAMP_DEMAND.get(theme, (24, 0))
        week = await create_program(
            session,
            center.riverside,
            group_id=group.id,
            title=f"{group.title}: {theme}",
            category=Category.CAMPS,
            description=description,
            what_to_bring="Lunch, a water bottle, a swimsuit and sunscreen.",
            space=lodge,
            start_times=start_times,
            duration=timedelta(hours=6),
            min_age=5,
            max_age=12,
            capacity=capacity,
            price_cents=21500,
            sibling_discount_percent=10,
            extras=extras,
            deposit_cents=2500,
            balance_due_days=14,
            is_childcare=True,
            cancel_deadline=start_times[0] - CANCELLATION_NOTICE,
            forms=forms,
        )
        await create_roster(session, center, week, request_count)


async def _create_swim_lessons(
    session: AsyncSession, center: SampleCenter, forms: list[Form]
) -> None:
    description = "Six half-hour lessons in small groups. Choose the level and time that suit you."
    group = await create_program_group(
        session,
        center.riverside,
        title="Swim Lessons",
        description=description,
        unit=GroupUnit.TIME,
    )
    pool = await create_space(
        session, center.riverside, name="Warm Water Pool", type=SpaceType.POOL
    )
    for level, weekday, start_time, (min_age, max_age) in SWIM_TIMES:
        first_day_offset = 28 + weekday - center.today.isoweekday()
        start_times = [
            center.get_local_time(first_day_offset + 7 * week, start_time.hour, start_time.minute)
            for week in range(6)
        ]
        await create_program(
            session,
            center.riverside,
            group_id=group.id,
            title=f"{group.title}: {level}",
            category=Category.AQUATICS,
            description=description,
            what_to_bring="A swimsuit, goggles and a towel.",
            space=pool,
            start_times=start_times,
            duration=timedelta(minutes=30),
            min_age=min_age,
            max_age=max_age,
            capacity=6,
            price_cents=7200 if level == "Dolphins" else 6400,
            cancel_deadline=start_times[0] - CANCELLATION_NOTICE,
            forms=forms,
        )
