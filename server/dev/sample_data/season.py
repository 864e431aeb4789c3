"""The programs of this season and the next, read from CSV files and inserted in batches."""

import csv
from datetime import time, timedelta
from pathlib import Path
from random import Random
from typing import Annotated

from pydantic import BaseModel, BeforeValidator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import build_offering, create_program_group
from dev.factories.registrations import build_roster
from dev.sample_data.center import SampleCenter
from dev.sample_data.programs import CANCELLATION_NOTICE
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import find_age_violation
from fieldhouse.catalog.models import Category, GroupUnit, Offering, OfferingKind, ProgramGroup
from fieldhouse.catalog.space_models import Space
from fieldhouse.households.models import Person

# The weeks in which each file's programs meet, counted from this one. They share no week, so
# both files can use a room at the same time of day.
WEEKS_BY_FILE_NAME = {"running_programs.csv": range(-2, 3), "season_programs.csv": range(3, 11)}

GROUP_DESCRIPTIONS = {
    "Gymnastics": "Eight weeks on floor, beam and bars. Choose the level and time that suit you.",
    "Youth Tennis": "Eight lessons with a ball and a court that fit the player's age.",
}
WHAT_TO_BRING = {
    Category.AQUATICS: "A swimsuit, goggles and a towel.",
    Category.SPORTS: "Sports clothes and a water bottle.",
    Category.FITNESS: "Training shoes and a water bottle.",
    Category.DANCE: "Clothes that you can move in.",
}


class SeasonProgram(BaseModel):
    """A row of a file. `weekdays` holds ISO numbers, and a program without a room is outdoors."""

    title: str
    group: str = ""
    category: Category
    branch: str
    room: str = ""
    instructor: str
    weekdays: Annotated[list[int], BeforeValidator(str.split)]
    start_time: time
    duration_minutes: int
    min_age: int
    max_age: int | None = None
    price_cents: int
    capacity: int
    # Requests beyond the capacity form the waitlist.
    request_count: int
    description: str


async def load_season_programs(session: AsyncSession, center: SampleCenter) -> None:
    branches = {branch.name: branch for branch in center.branches}
    spaces = {(item.branch_id, item.name): item for item in await session.scalars(select(Space))}
    groups = {
        title: await create_program_group(
            session, center.riverside, title=title, description=description, unit=GroupUnit.TIME
        )
        for title, description in GROUP_DESCRIPTIONS.items()
    }
    specs, programs = [], []
    for file_name, weeks in WEEKS_BY_FILE_NAME.items():
        for spec in _read_programs(file_name):
            branch = branches[spec.branch]
            space = spaces[branch.id, spec.room] if spec.room else None
            group = groups.get(spec.group)
            specs.append(spec)
            programs.append(_build_program(center, spec, weeks, branch, space, group))
    session.add_all(programs)
    await session.flush()
    for spec, program in zip(specs, programs, strict=True):
        session.add_all(build_roster(program, _choose_persons(center, program, spec.request_count)))
    await session.flush()


def _read_programs(file_name: str) -> list[SeasonProgram]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        return [
            SeasonProgram.model_validate({name: value for name, value in row.items() if value})
            for row in csv.DictReader(file)
        ]


def _build_program(
    center: SampleCenter,
    spec: SeasonProgram,
    weeks: range,
    branch: Branch,
    space: Space | None,
    group: ProgramGroup | None,
) -> Offering:
    start_times = [
        center.get_local_time(
            7 * week + weekday - center.today.isoweekday(),
            spec.start_time.hour,
            spec.start_time.minute,
        )
        for week in weeks
        for weekday in spec.weekdays
    ]
    return build_offering(
        branch,
        kind=OfferingKind.PROGRAM,
        group=group,
        space=space,
        start_times=start_times,
        duration=timedelta(minutes=spec.duration_minutes),
        what_to_bring=WHAT_TO_BRING.get(spec.category, ""),
        cancel_deadline=start_times[0] - CANCELLATION_NOTICE,
        **spec.model_dump(
            include={"title", "category", "description", "instructor"}
            | {"min_age", "max_age", "price_cents", "capacity"}
        ),
    )


def _choose_persons(center: SampleCenter, program: Offering, count: int) -> list[Person]:
    candidates = [
        person
        for sample in center.households
        if sample.household.branch_id == program.branch_id
        for person in [*sample.adults, *sample.children]
        if find_age_violation(program, person) is None
    ]
    Random(program.description).shuffle(candidates)
    return candidates[:count]
