from dataclasses import dataclass
from datetime import time

from fieldhouse.catalog.models import Category


@dataclass(frozen=True, kw_only=True)
class ProgramSpec:
    title: str
    category: Category
    description: str
    what_to_bring: str
    instructor: str
    branch: str = "Riverside"
    room: str
    # The first occurrence is on one of `weekdays`, at least this many days from today.
    day_offset: int
    # ISO numbers: Monday is 1.
    weekdays: tuple[int, ...]
    week_count: int = 8
    start_time: time
    duration_minutes: int = 60
    ages: tuple[int, int | None]
    price_cents: int
    capacity: int
    # Requests beyond the capacity form the waitlist.
    request_count: int


# programs.py schedules SWIM_LESSONS on the weekdays of today and tomorrow.
SWIM_LESSONS = ProgramSpec(
    title="Swim Lessons 3",
    category=Category.AQUATICS,
    description="Front crawl with side breathing, backstroke and first dives from the edge.",
    what_to_bring="A swimsuit, goggles and a towel.",
    instructor="Rosa Ortega",
    room="Teaching Pool",
    day_offset=-14,
    weekdays=(),
    week_count=4,
    start_time=time(16),
    duration_minutes=45,
    ages=(7, 11),
    price_cents=7200,
    capacity=8,
    request_count=7,
)

# programs.py schedules SUMMER_CAMP in the coming June.
SUMMER_CAMP = ProgramSpec(
    title="Summer Adventure Camp",
    category=Category.CAMPS,
    description="A week of field games, crafts and a daily swim, with a cookout on Friday.",
    what_to_bring="A packed lunch, water, sunscreen, a hat and a swimsuit.",
    instructor="Maya Brooks",
    room="Court 1",
    day_offset=0,
    weekdays=(1, 2, 3, 4, 5),
    week_count=1,
    start_time=time(9),
    duration_minutes=360,
    ages=(5, 12),
    price_cents=21500,
    capacity=60,
    request_count=0,
)

# Ava has a waitlist offer for the last spot of POTTERY.
POTTERY = ProgramSpec(
    title="Pottery for Kids",
    category=Category.ARTS,
    description="Pinch, coil and glaze. Every potter takes home a mug, a bowl and a creature.",
    what_to_bring="Clothes that can get muddy. Clay and firing are included.",
    instructor="Iris Novak",
    room="Art Room",
    day_offset=24,
    weekdays=(4,),
    week_count=6,
    start_time=time(17),
    ages=(5, 12),
    price_cents=6000,
    capacity=10,
    request_count=9,
)

OTHER_PROGRAMS = [
    ProgramSpec(
        title="Winter Basketball",
        category=Category.SPORTS,
        description="Dribbling, passing and team play in small groups, with a game each week.",
        what_to_bring="Indoor shoes and a water bottle. We provide balls and jerseys.",
        instructor="Jamal King",
        room="Main Gym",
        day_offset=10,
        weekdays=(6,),
        start_time=time(9),
        ages=(6, 12),
        price_cents=4000,
        capacity=20,
        request_count=17,
    ),
    ProgramSpec(
        title="Water Safety",
        category=Category.AQUATICS,
        description="Floating, treading water, safe entries and how to call for help.",
        what_to_bring="A swimsuit and a towel.",
        instructor="Rosa Ortega",
        room="Teaching Pool",
        day_offset=17,
        weekdays=(1, 3),
        week_count=4,
        start_time=time(17, 30),
        duration_minutes=45,
        ages=(4, 10),
        price_cents=4000,
        capacity=16,
        request_count=5,
    ),
    ProgramSpec(
        title="Junior Gymnastics",
        category=Category.SPORTS,
        description="Rolls, cartwheels and the low beam, with one coach for every four gymnasts.",
        what_to_bring="Close-fitting clothes and a hair tie.",
        instructor="Lena Cho",
        room="Main Gym",
        day_offset=24,
        weekdays=(2,),
        start_time=time(16, 30),
        ages=(5, 10),
        price_cents=8500,
        capacity=12,
        request_count=14,
    ),
    ProgramSpec(
        title="Pickleball Basics",
        category=Category.SPORTS,
        description="Serves, scoring and doubles play for adults who are new to the game.",
        what_to_bring="Court shoes. Paddles are provided.",
        instructor="Jamal King",
        room="Court 1",
        day_offset=28,
        weekdays=(3,),
        week_count=6,
        start_time=time(19),
        ages=(18, None),
        price_cents=5500,
        capacity=12,
        request_count=6,
    ),
    ProgramSpec(
        title="Homework Club",
        category=Category.COMMUNITY,
        description="A quiet hour with volunteer tutors and a snack.",
        what_to_bring="This week's homework and a book.",
        instructor="Ben Lindqvist",
        room="Art Room",
        day_offset=30,
        weekdays=(5,),
        start_time=time(15, 30),
        ages=(7, 14),
        price_cents=0,
        capacity=18,
        request_count=7,
    ),
    ProgramSpec(
        title="Indoor Soccer",
        category=Category.SPORTS,
        description="Ball skills and five-a-side games in which everyone plays every position.",
        what_to_bring="Indoor shoes, shin guards and water.",
        instructor="Tomás Rivera",
        branch="Northgate",
        room="Main Gym",
        day_offset=12,
        weekdays=(7,),
        start_time=time(10),
        ages=(5, 11),
        price_cents=4500,
        capacity=20,
        request_count=6,
    ),
    ProgramSpec(
        title="Teen Leaders",
        category=Category.COMMUNITY,
        description="Plan a service project together and earn volunteer hours for school.",
        what_to_bring="A notebook.",
        instructor="Maya Brooks",
        branch="Northgate",
        room="Art Room",
        day_offset=18,
        weekdays=(2,),
        start_time=time(18),
        ages=(12, 17),
        price_cents=0,
        capacity=15,
        request_count=3,
    ),
    ProgramSpec(
        title="Hip-Hop Juniors",
        category=Category.DANCE,
        description="Learn one routine step by step and perform it for families in the last week.",
        what_to_bring="Clean sneakers and water.",
        instructor="Sofia Brandt",
        branch="Lakeview",
        room="Main Gym",
        day_offset=11,
        weekdays=(4,),
        start_time=time(17),
        ages=(7, 13),
        price_cents=5000,
        capacity=16,
        request_count=8,
    ),
    ProgramSpec(
        title="Adult Learn to Swim",
        category=Category.AQUATICS,
        description="From first floats to a full length, in warm and shallow water.",
        what_to_bring="A swimsuit, goggles and a towel.",
        instructor="Owen Hart",
        branch="Lakeview",
        room="Teaching Pool",
        day_offset=20,
        weekdays=(1,),
        start_time=time(19),
        ages=(18, None),
        price_cents=6500,
        capacity=8,
        request_count=6,
    ),
]
