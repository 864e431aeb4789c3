from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.admins import load_admins
from dev.sample_data.attendance import load_attendance
from dev.sample_data.billing import load_billing
from dev.sample_data.branch_updates import load_branch_updates
from dev.sample_data.center import SampleCenter
from dev.sample_data.classes import load_classes
from dev.sample_data.events import load_events
from dev.sample_data.health import load_health_data
from dev.sample_data.incidents import load_incidents
from dev.sample_data.members import create_sample_center
from dev.sample_data.memberships import load_memberships
from dev.sample_data.messages import load_messages
from dev.sample_data.notifications import load_notifications
from dev.sample_data.pricing import load_discounts
from dev.sample_data.program_groups import load_program_groups
from dev.sample_data.programs import load_programs
from dev.sample_data.rentals import load_rentals
from dev.sample_data.routines import load_routines
from dev.sample_data.season import load_season_programs
from dev.sample_data.spaces import load_spaces
from dev.sample_data.staff_tasks import load_tasks
from dev.sample_data.visits import load_visits
from fieldhouse.core.config import Settings

# Run in order, so a loader can query what an earlier one created.
LOADERS: list[Callable[[AsyncSession, SampleCenter], Awaitable[None]]] = [
    load_admins,
    load_health_data,
    load_branch_updates,
    load_billing,
    load_memberships,
    load_spaces,
    load_classes,
    load_routines,
    load_programs,
    load_program_groups,
    load_season_programs,
    load_events,
    load_attendance,
    load_rentals,
    load_messages,
    load_notifications,
    load_incidents,
    load_tasks,
    load_discounts,
    load_visits,
]


async def load_sample_data(session: AsyncSession, settings: Settings) -> None:
    center = await create_sample_center(session, settings)
    for load_feature_data in LOADERS:
        await load_feature_data(session, center)
