from dataclasses import replace
from datetime import date, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.forms import complete_requirements
from dev.factories.registrations import create_registration
from dev.sample_data.center import SampleCenter
from dev.sample_data.forms import create_forms_by_category
from dev.sample_data.program_specs import (
    OTHER_PROGRAMS,
    POTTERY,
    SUMMER_CAMP,
    SWIM_LESSONS,
    ProgramSpec,
)
from dev.sample_data.purchases import create_past_purchase
from dev.sample_data.spaces import get_space
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import find_age_violation
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.models import Offering
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import RegistrationStatus

CANCELLATION_NOTICE = timedelta(days=7)
DAYS_UNTIL_CAMP_OPENS = 9


async def load_programs(session: AsyncSession, center: SampleCenter) -> None:
    weekday = center.today.isoweekday()
    specs = [
        replace(SWIM_LESSONS, weekdays=(weekday, weekday % 7 + 1)),
        replace(SUMMER_CAMP, day_offset=(get_camp_start(center.today) - center.today).days),
        POTTERY,
        *OTHER_PROGRAMS,
    ]
    programs = {}
    for branch in center.branches:
        forms = await create_forms_by_category(session, branch)
        for spec in (spec for spec in specs if spec.branch == branch.name):
            program = await _create_program(session, center, branch, spec, forms[spec.category])
            await create_roster(session, center, program, spec.request_count)
            programs[spec.title] = program

    camp = programs[SUMMER_CAMP.title]
    camp.registration_opens_at = center.get_local_time(DAYS_UNTIL_CAMP_OPENS, 7)

    swim_lessons = programs[SWIM_LESSONS.title]
    for occurrence in swim_lessons.occurrences:
        await create_staff_assignment(session, occurrence, center.staff)
        await create_staff_assignment(session, occurrence, center.volunteer)
    await create_past_purchase(session, center, swim_lessons, [center.ava], day_offset=-24)

    pottery = programs[POTTERY.title]
    await create_registration(
        session,
        pottery,
        [center.ava],
        status=RegistrationStatus.WAITLISTED,
        created_by_user_id=center.dana.id,
    )
    await reconcile_offering(session, pottery)


def get_camp_start(today: date) -> date:
    """Return the Monday of ISO week 25, this year while it is over a month away."""
    start = date.fromisocalendar(today.year, 25, 1)
    return start if (start - today).days > 30 else date.fromisocalendar(today.year + 1, 25, 1)


async def _create_program(
    session: AsyncSession,
    center: SampleCenter,
    branch: Branch,
    spec: ProgramSpec,
    forms: list[Form],
) -> Offering:
    daily_start_times = [
        center.get_local_time(spec.day_offset + day, spec.start_time.hour, spec.start_time.minute)
        for day in range(7 * spec.week_count)
    ]
    start_times = [start for start in daily_start_times if start.isoweekday() in spec.weekdays]
    min_age, max_age = spec.ages
    return await create_program(
        session,
        branch,
        title=spec.title,
        category=spec.category,
        description=spec.description,
        what_to_bring=spec.what_to_bring,
        instructor=spec.instructor,
        space=await get_space(session, branch, spec.room),
        start_times=start_times,
        duration=timedelta(minutes=spec.duration_minutes),
        min_age=min_age,
        max_age=max_age,
        price_cents=spec.price_cents,
        capacity=spec.capacity,
        cancel_deadline=start_times[0] - CANCELLATION_NOTICE,
        forms=forms,
    )


async def create_roster(
    session: AsyncSession, center: SampleCenter, program: Offering, request_count: int
) -> None:
    candidates = [
        (sample.head, person)
        for sample in center.households
        if sample.household.branch_id == program.branch_id
        for person in [*sample.adults, *sample.children]
        if find_age_violation(program, person) is None
    ]
    Random(program.title).shuffle(candidates)
    for head, person in candidates[: min(request_count, program.capacity)]:
        registration = await create_registration(session, program, [person])
        await complete_requirements(session, registration, head)
    for _head, person in candidates[program.capacity : request_count]:
        await create_registration(session, program, [person], status=RegistrationStatus.WAITLISTED)
