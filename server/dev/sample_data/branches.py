from datetime import time

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.branches import create_branch
from dev.sample_data.center import TIMEZONE
from fieldhouse.branches.models import Branch
from fieldhouse.branches.weekly_hours import build_weekly_period, set_weekly_hours

BRANCHES = [
    {
        "name": "Riverside",
        "address": "400 River Road, Chicago, IL 60607",
        "phone": "(312) 555-0140",
    },
    {
        "name": "Northgate",
        "address": "2150 Northgate Avenue, Chicago, IL 60645",
        "phone": "(773) 555-0162",
    },
    {
        "name": "Lakeview",
        "address": "88 Harbor Drive, Chicago, IL 60657",
        "phone": "(773) 555-0185",
        "hours": "Mon–Fri 6:00 AM – 9:00 PM\nSat 7:00 AM – 7:00 PM\nSun 9:00 AM – 5:00 PM",
    },
]
WORKDAYS = (1, 2, 3, 4, 5)
WEEKEND = (6, 7)
# Lakeview has only free-text hours.
WEEKLY_HOURS = {
    "Riverside": [(WORKDAYS, time(5, 30), time(22)), (WEEKEND, time(7), time(20))],
    "Northgate": [(WORKDAYS, time(6), time(21)), (WEEKEND, time(8), time(18))],
}


async def create_sample_branches(session: AsyncSession) -> dict[str, Branch]:
    branches = {
        values["name"]: await create_branch(session, timezone=TIMEZONE, **values)
        for values in BRANCHES
    }
    for name, rows in WEEKLY_HOURS.items():
        periods = [
            build_weekly_period(weekday, opens_at, closes_at)
            for weekdays, opens_at, closes_at in rows
            for weekday in weekdays
        ]
        set_weekly_hours(branches[name], periods)
    return branches
