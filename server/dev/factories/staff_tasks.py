from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.core.clock import get_current_time
from fieldhouse.staff_tasks.models import Task, TaskItem


async def create_task(
    session: AsyncSession,
    assignee: User,
    *,
    due_in: timedelta = timedelta(days=1),
    item_texts: Sequence[str] = (),
    done_item_count: int = 0,
    **overrides: Any,
) -> Task:
    defaults = {
        "branch_id": assignee.staff_branch_id,
        "assignee_id": assignee.id,
        "title": "Restock the first aid kits",
        "due_at": get_current_time() + due_in,
        "items": [
            TaskItem(index=index, text=text, is_done=index < done_item_count)
            for index, text in enumerate(item_texts)
        ],
    }
    return await insert_record(session, Task, defaults | overrides)
