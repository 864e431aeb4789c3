from dataclasses import dataclass
from datetime import time, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_event, create_staff_assignment
from dev.factories.registrations import create_registration
from dev.sample_data.center import SampleCenter
from dev.sample_data.purchases import create_past_purchase
from dev.sample_data.spaces import get_space
from fieldhouse.catalog.models import Category, Offering
from fieldhouse.tickets.issuing import synchronize_tickets


@dataclass(frozen=True, kw_only=True)
class EventSpec:
    title: str
    category: Category
    description: str
    what_to_bring: str = ""
    branch: str = "Riverside"
    room: str
    day_offset: int
    start_time: time
    price_cents: int = 0
    capacity: int
    household_count: int


FAMILY_SWIM = EventSpec(
    title="Family Swim Night",
    category=Category.AQUATICS,
    description="The lane ropes come out and the floats go in. Lifeguards are on duty.",
    what_to_bring="Swimsuits and towels.",
    room="Lap Pool",
    day_offset=0,
    start_time=time(18),
    capacity=60,
    household_count=7,
)

MOVIE_NIGHT = EventSpec(
    title="Family Movie Night",
    category=Category.COMMUNITY,
    description="An animated favorite on the big screen in the gym. Popcorn is included.",
    what_to_bring="Bring a blanket or a low chair.",
    room="Main Gym",
    day_offset=3,
    start_time=time(18, 30),
    price_cents=500,
    capacity=120,
    household_count=12,
)

OTHER_EVENTS = [
    EventSpec(
        title="Community Health Fair",
        category=Category.FITNESS,
        description="Blood pressure checks, short sample classes and advice from local clinics.",
        room="Main Gym",
        day_offset=8,
        start_time=time(11),
        capacity=200,
        household_count=5,
    ),
    EventSpec(
        title="Family Paint Night",
        category=Category.ARTS,
        description="Follow our artist step by step and take your canvas home.",
        what_to_bring="An old shirt. Paint and canvases are included.",
        room="Art Room",
        day_offset=13,
        start_time=time(18),
        price_cents=1200,
        capacity=24,
        household_count=4,
    ),
    EventSpec(
        title="Pancake Breakfast",
        category=Category.COMMUNITY,
        description="Pancakes, fruit and coffee. Every ticket supports camp scholarships.",
        branch="Northgate",
        room="Main Gym",
        day_offset=7,
        start_time=time(8, 30),
        price_cents=800,
        capacity=150,
        household_count=4,
    ),
    EventSpec(
        title="Salsa Social",
        category=Category.DANCE,
        description="A lesson for beginners, then an open floor. No partner needed.",
        what_to_bring="Shoes with smooth soles.",
        branch="Lakeview",
        room="Main Gym",
        day_offset=6,
        start_time=time(15),
        capacity=80,
        household_count=3,
    ),
]


async def load_events(session: AsyncSession, center: SampleCenter) -> None:
    for spec in OTHER_EVENTS:
        await _create_event(session, center, spec)

    family_swim = await _create_event(session, center, FAMILY_SWIM)
    movie_night = await _create_event(session, center, MOVIE_NIGHT)
    for event in (family_swim, movie_night):
        await create_staff_assignment(session, event.occurrences[0], center.staff)
    attendees = [center.dana.person, center.ava, center.theo]
    await create_past_purchase(session, center, movie_night, attendees, day_offset=-4)


async def _create_event(session: AsyncSession, center: SampleCenter, spec: EventSpec) -> Offering:
    branch = next(branch for branch in center.branches if branch.name == spec.branch)
    starts_at = center.get_local_time(spec.day_offset, spec.start_time.hour, spec.start_time.minute)
    event = await create_event(
        session,
        branch,
        title=spec.title,
        category=spec.category,
        description=spec.description,
        what_to_bring=spec.what_to_bring,
        space=await get_space(session, branch, spec.room),
        start_times=[starts_at],
        duration=timedelta(hours=2),
        price_cents=spec.price_cents,
        capacity=spec.capacity,
        cancel_deadline=starts_at - timedelta(days=1) if spec.price_cents else None,
    )
    households = [item for item in center.households if item.household.branch_id == branch.id]
    for household in Random(spec.title).sample(households, spec.household_count):
        attendees = [household.adults[0], *household.children]
        await synchronize_tickets(session, await create_registration(session, event, attendees))
    return event
