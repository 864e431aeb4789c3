from datetime import timedelta

from dev.factories.branches import create_branch
from dev.factories.incidents import create_incident
from fieldhouse.incidents.models import IncidentStatus
from tests.support.incidents import list_incident_ids


async def test_staff_see_the_reports_of_their_branch_newest_first(
    session, staff_client, staff, volunteer, clock
):
    older_incident = await create_incident(session, volunteer)
    clock.shift(timedelta(hours=1))
    newer_incident = await create_incident(session, staff)

    assert await list_incident_ids(staff_client) == [str(newer_incident.id), str(older_incident.id)]


async def test_staff_do_not_see_the_reports_of_another_branch(session, staff_client, volunteer):
    await create_incident(session, volunteer, branch_id=(await create_branch(session)).id)

    assert await list_incident_ids(staff_client) == []


async def test_volunteer_sees_only_their_own_reports(session, volunteer_client, volunteer, staff):
    own_incident = await create_incident(session, volunteer)
    await create_incident(session, staff)

    assert await list_incident_ids(volunteer_client) == [str(own_incident.id)]


async def test_status_filters_the_list(session, staff_client, staff):
    await create_incident(session, staff)
    closed_incident = await create_incident(session, staff, status=IncidentStatus.CLOSED)

    assert await list_incident_ids(staff_client, status="closed") == [str(closed_incident.id)]


async def test_list_executes_two_statements(
    session, staff_client, staff, volunteer, record_statements
):
    await create_incident(session, staff)
    await create_incident(session, volunteer)

    with record_statements() as statements:
        await list_incident_ids(staff_client)

    assert len(statements) == 2
