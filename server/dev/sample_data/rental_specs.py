from dataclasses import dataclass
from datetime import time

from dev.factories.rentals import ALL_WEEKDAYS


@dataclass(frozen=True, kw_only=True)
class RentalSpaceSpec:
    name: str
    description: str
    hourly_cents: int
    max_headcount: int
    # The price in cents by name.
    extras: dict[str, int]
    section_hourly_cents: int | None = None
    deposit_percent: int = 25
    cancel_cutoff_hours: int = 48
    weekdays: tuple[int, ...] = ALL_WEEKDAYS
    opens_at: time = time(8)
    closes_at: time = time(20)


RENTAL_SPACE_SPECS = [
    RentalSpaceSpec(
        name="Court 2",
        description="A full hardwood court, lined for basketball, volleyball and pickleball.",
        hourly_cents=3500,
        max_headcount=20,
        extras={"Basketballs and pinnies": 500, "Scoreboard": 1500, "Volleyball net": 1000},
        cancel_cutoff_hours=24,
    ),
    RentalSpaceSpec(
        name="Main Gym",
        description="Two courts with bleachers, for tournaments, practices and large gatherings.",
        hourly_cents=9000,
        section_hourly_cents=5000,
        max_headcount=150,
        extras={"Scoreboard": 1500, "Sound system": 4000, "Tables and chairs": 6000},
        deposit_percent=50,
        cancel_cutoff_hours=168,
        closes_at=time(22),
    ),
    RentalSpaceSpec(
        name="Party Room",
        description="A bright room with tables, a sink and a fridge. Outside food is welcome.",
        hourly_cents=4500,
        max_headcount=30,
        extras={"Cleanup": 2500, "Decorations": 2000, "Party host": 5000},
        opens_at=time(10),
        closes_at=time(19),
    ),
    RentalSpaceSpec(
        name="Teaching Pool",
        description="Warm, shallow water for swim parties. Two lifeguards are included.",
        hourly_cents=12000,
        max_headcount=25,
        extras={"Floats and pool toys": 1500, "Towel service": 2000},
        cancel_cutoff_hours=72,
        weekdays=(5, 6, 7),
        opens_at=time(12),
        closes_at=time(18),
    ),
]
