"""Four months of visits, with a morning and an after-work peak on weekdays."""

from random import Random

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.center import SampleCenter
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from fieldhouse.visits.models import Visit

DAY_COUNT = 120
DAILY_VISIT_PROBABILITY = 0.35
# An hour's share of the visits is its share of the entries.
WEEKDAY_HOURS = (
    6,
    7,
    7,
    8,
    8,
    9,
    9,
    9,
    10,
    10,
    11,
    12,
    12,
    13,
    14,
    15,
    16,
    16,
    17,
    17,
    17,
    18,
    18,
    19,
)
WEEKEND_HOURS = (7, 8, 9, 9, 9, 10, 10, 10, 10, 11, 11, 11, 12, 12, 13, 14, 14, 15, 16, 17, 18)


async def load_visits(session: AsyncSession, center: SampleCenter) -> None:
    random = Random(0)
    branch_ids_by_person_id = {
        adult.id: sample.household.branch_id
        for sample in center.households
        if sample.household.membership_status is MembershipStatus.ACTIVE
        for adult in sample.adults
    } | {user.person_id: center.riverside.id for user in (center.dana, center.marcus)}

    now = get_current_time()
    rows = []
    for day_offset in range(-DAY_COUNT, 1):
        is_weekend = center.get_local_time(day_offset, 12).isoweekday() in (6, 7)
        hours = WEEKEND_HOURS if is_weekend else WEEKDAY_HOURS
        for person_id, branch_id in branch_ids_by_person_id.items():
            visited_at = center.get_local_time(
                day_offset, random.choice(hours), random.randrange(60)
            )
            if random.random() < DAILY_VISIT_PROBABILITY and visited_at < now:
                rows.append(
                    {"branch_id": branch_id, "person_id": person_id, "visited_at": visited_at}
                )
    await session.execute(insert(Visit), rows)
