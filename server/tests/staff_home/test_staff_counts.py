from datetime import timedelta

from dev.factories.incidents import create_incident
from dev.factories.staff_tasks import create_task
from fieldhouse.core.clock import get_current_time
from fieldhouse.incidents.models import IncidentStatus


async def test_counts_cover_the_callers_open_tasks(session, staff, volunteer, staff_client):
    await create_task(session, staff, due_at=get_current_time() - timedelta(hours=1))
    await create_task(session, staff, due_at=get_current_time() + timedelta(hours=1))
    await create_task(session, volunteer)

    counts = (await staff_client.get("/staff-counts")).json()

    assert (counts["openTaskCount"], counts["overdueTaskCount"]) == (2, 1)


async def test_volunteer_counts_only_their_own_unresolved_incidents(
    session, staff, volunteer, volunteer_client
):
    await create_incident(session, volunteer)
    await create_incident(session, volunteer, status=IncidentStatus.CLOSED)
    await create_incident(session, staff)

    assert (await volunteer_client.get("/staff-counts")).json()["unresolvedIncidentCount"] == 1
