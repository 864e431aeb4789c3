from dataclasses import dataclass
from datetime import time

from dev.factories.rentals import ALL_WEEKDAYS
from fieldhouse.catalog.models import Category


@dataclass(frozen=True, kw_only=True)
class WeeklyClass:
    title: str
    category: Category
    description: str
    what_to_bring: str
    instructor: str
    room: str
    # The first and last section of the room. None takes all of it.
    sections: tuple[int, int] | None = None
    # ISO numbers: Monday is 1.
    weekdays: tuple[int, ...]
    start_time: time
    duration_minutes: int
    capacity: int
    # Requests beyond the capacity form the waitlist.
    request_count: int
    min_age: int | None = 14


TIMETABLE = [
    WeeklyClass(
        title="Sunrise Bootcamp",
        category=Category.FITNESS,
        description="Intervals of cardio and bodyweight work, each with an easier option.",
        what_to_bring="Training shoes, a towel and water.",
        instructor="Lena Cho",
        room="Studio B",
        weekdays=(1, 3, 5),
        start_time=time(6, 15),
        duration_minutes=45,
        capacity=18,
        request_count=7,
    ),
    WeeklyClass(
        title="Family Yoga",
        category=Category.MIND_BODY,
        description="Playful poses and partner stretches for children and their grown-ups.",
        what_to_bring="Comfortable clothes. We have mats in every size.",
        instructor="Priya Nair",
        room="Studio A",
        weekdays=(6, 7),
        start_time=time(9),
        duration_minutes=45,
        capacity=24,
        request_count=6,
        min_age=4,
    ),
    WeeklyClass(
        title="Gentle Pilates",
        category=Category.MIND_BODY,
        description="Slow mat work for balance, posture and a stronger core. A good first class.",
        what_to_bring="Grip socks. Mats are provided.",
        instructor="Priya Nair",
        room="Studio A",
        weekdays=(2, 4),
        start_time=time(9),
        duration_minutes=50,
        capacity=16,
        request_count=5,
    ),
    WeeklyClass(
        title="Aqua Fit",
        category=Category.AQUATICS,
        description="Low-impact cardio and strength in chest-deep water. No swimming needed.",
        what_to_bring="A swimsuit, a towel and a lock for your locker.",
        instructor="Rosa Ortega",
        room="Lap Pool",
        weekdays=ALL_WEEKDAYS,
        start_time=time(10, 30),
        duration_minutes=45,
        capacity=20,
        request_count=8,
    ),
    WeeklyClass(
        title="Power Cycle",
        category=Category.CYCLING,
        description="Climbs and sprints set to music. Come early and we'll help fit your bike.",
        what_to_bring="A full water bottle and a towel.",
        instructor="Jamal King",
        room="Studio B",
        weekdays=ALL_WEEKDAYS,
        start_time=time(12),
        duration_minutes=45,
        capacity=12,
        request_count=10,
    ),
    WeeklyClass(
        title="Vinyasa Yoga",
        category=Category.MIND_BODY,
        description="A steady flow that links breath and movement, and ends with a long rest.",
        what_to_bring="Your own mat, if you have one.",
        instructor="Priya Nair",
        room="Studio A",
        weekdays=ALL_WEEKDAYS,
        start_time=time(17, 30),
        duration_minutes=60,
        capacity=10,
        request_count=13,
    ),
    WeeklyClass(
        title="Strength Circuit",
        category=Category.FITNESS,
        description="Eight stations of free weights and kettlebells, coached in a small group.",
        what_to_bring="Training shoes and water.",
        instructor="Lena Cho",
        room="Studio B",
        weekdays=(2, 4, 6),
        start_time=time(18, 45),
        duration_minutes=45,
        capacity=8,
        request_count=9,
        min_age=16,
    ),
    WeeklyClass(
        title="Cardio Dance",
        category=Category.DANCE,
        description="Easy-to-follow routines to salsa, pop and hip-hop.",
        what_to_bring="Indoor shoes and water.",
        instructor="Sofia Brandt",
        room="Studio A",
        weekdays=(1, 2, 3, 4),
        start_time=time(19, 45),
        duration_minutes=45,
        capacity=25,
        request_count=9,
    ),
]
