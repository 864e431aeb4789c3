from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.branches import create_branch_update
from dev.sample_data.center import SampleCenter
from fieldhouse.core.clock import get_current_time

# The age, title and body of each update, by branch name.
UPDATES = {
    "Riverside": [
        (
            timedelta(hours=2),
            "Lap pool opens early from Monday",
            "Four lanes from 5:30 AM on weekdays.\n\n"
            "You asked for more time in the water before work, and two new lifeguards have made "
            "it possible. Lanes are first come, first served, and the other four open at 7:00 AM."
            "\n\nPlease circle swim when three or more people share a lane.",
        ),
        (
            timedelta(days=2),
            "New rowers on the fitness floor",
            "Six machines have arrived, by the river windows.\n\n"
            "Never rowed before? Ask any coach in an orange shirt for a free ten-minute lesson.",
        ),
        (
            timedelta(days=5),
            "East parking lot is being repaved",
            "Use the River Road lot for the next two weeks.\n\n"
            "Accessible spaces and camp drop-off move to the main entrance while the crew works. "
            "The bike racks stay open.",
        ),
        (
            timedelta(days=12),
            "Volunteer coaches needed",
            "Youth basketball is looking for four more coaches.\n\n"
            "It takes about two hours a week, and we provide the training. "
            "Leave your name at the front desk.",
        ),
    ],
    "Northgate": [
        (
            timedelta(hours=20),
            "The sauna is open again",
            "New benches, a new heater and the same hours.\n\nThank you for waiting.",
        ),
        (
            timedelta(days=8),
            "Food drive total: 1,140 pounds",
            "Everything went to the neighborhood pantry.\n\nThank you to all who brought a bag.",
        ),
    ],
    "Lakeview": [
        (
            timedelta(days=1),
            "Family changing rooms are ready",
            "Five private rooms now open onto the pool deck.\n\n"
            "Each has a shower, a bench and a changing table.",
        ),
    ],
}


async def load_branch_updates(session: AsyncSession, center: SampleCenter) -> None:
    now = get_current_time()
    for branch in center.branches:
        for age, title, body in UPDATES[branch.name]:
            await create_branch_update(session, branch, title=title, body=body, posted_at=now - age)
    await create_branch_update(
        session,
        center.riverside,
        title="Hot tub closed for repairs",
        body="It reopens within two days.\n\nA pump is being replaced. The pools stay open.",
        posted_at=now - timedelta(days=1),
        urgent_until=now + timedelta(days=2),
    )
