from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.branches import create_branch
from dev.sample_data.center import TIMEZONE
from fieldhouse.branches.models import Branch

BRANCHES = [
    {
        "name": "Riverside",
        "address": "400 River Road, Chicago, IL 60607",
        "phone": "(312) 555-0140",
        "hours": "Mon–Fri 5:30 AM – 10:00 PM\nSat–Sun 7:00 AM – 8:00 PM",
    },
    {
        "name": "Northgate",
        "address": "2150 Northgate Avenue, Chicago, IL 60645",
        "phone": "(773) 555-0162",
        "hours": "Mon–Fri 6:00 AM – 9:00 PM\nSat–Sun 8:00 AM – 6:00 PM",
    },
    {
        "name": "Lakeview",
        "address": "88 Harbor Drive, Chicago, IL 60657",
        "phone": "(773) 555-0185",
        "hours": "Mon–Fri 6:00 AM – 9:00 PM\nSat 7:00 AM – 7:00 PM\nSun 9:00 AM – 5:00 PM",
    },
]


async def create_sample_branches(session: AsyncSession) -> dict[str, Branch]:
    return {
        values["name"]: await create_branch(session, timezone=TIMEZONE, **values)
        for values in BRANCHES
    }
