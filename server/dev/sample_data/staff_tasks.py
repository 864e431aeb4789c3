from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.staff_tasks import create_task
from dev.sample_data.center import SampleCenter
from fieldhouse.staff_tasks.models import TaskStatus


async def load_tasks(session: AsyncSession, center: SampleCenter) -> None:
    await create_task(
        session,
        center.staff,
        title="Restock the first aid kits",
        description="Supplies are in the storeroom behind the front desk. Check expiry dates too.",
        due_at=center.get_local_time(-1, 17),
        item_texts=["Front desk", "Pool office", "Main Gym", "Studios A and B", "Camp backpacks"],
        done_item_count=2,
    )
    await create_task(
        session,
        center.staff,
        title="Set up for Family Swim Night",
        due_at=center.get_local_time(0, 17, 30),
        item_texts=["Take out the lane ropes", "Inflate the floats", "Set up the check-in table"],
    )
    await create_task(
        session,
        center.staff,
        title="Test the projector for Family Movie Night",
        description="The spare HDMI cable is in the Party Room cabinet.",
        due_at=center.get_local_time(2, 12),
    )
    await create_task(
        session,
        center.staff,
        title="Monthly AED check",
        due_at=center.get_local_time(-4, 17),
        item_texts=["Battery light is green", "Pads are sealed and in date", "Sign the log"],
        done_item_count=3,
        status=TaskStatus.DONE,
        completed_at=center.get_local_time(-4, 10, 20),
    )
    await create_task(
        session,
        center.volunteer,
        title="Sort the pool's lost and found",
        due_at=center.get_local_time(1, 18),
        item_texts=["Match goggles and caps to names", "Bag anything older than 30 days"],
    )
