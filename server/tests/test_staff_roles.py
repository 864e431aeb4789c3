"""The status of every staff route for each kind of caller."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.catalog import create_event
from dev.factories.health import create_immunization
from dev.factories.incidents import create_guardian_summary, create_incident
from dev.factories.staff_tasks import create_task
from dev.factories.uploads import create_upload
from fieldhouse.auth.dependencies import require_staff, require_staff_or_volunteer
from fieldhouse.core.clock import get_current_time
from fieldhouse.incidents.models import IncidentPhoto
from fieldhouse.main import AUTHENTICATED_ROUTERS
from tests.support.attendance import build_mark
from tests.support.doses import build_dose
from tests.support.incidents import build_report
from tests.support.roles import CALLERS, create_caller

# Columns: member, unassigned volunteer, assigned volunteer, staff of the branch, staff of another.
# The assigned volunteer also reported the incident and is the task's assignee.
ROLE_MATRIX = {
    "GET /staff-counts": (403, 200, 200, 200, 200),
    "GET /sessions": (403, 200, 200, 200, 200),
    "GET /sessions/{id}/roster": (403, 404, 200, 200, 404),
    "GET /sessions/{id}/roster/{person_id}/history": (403, 404, 200, 200, 404),
    "GET /sessions/{id}/pickup-adults": (403, 404, 200, 403, 404),
    "GET /sessions/{id}/candidates": (403, 403, 403, 403, 404),
    "POST /sessions/{id}/admissions": (403, 403, 403, 403, 404),
    "POST /sessions/{id}/messages": (403, 403, 403, 403, 404),
    "GET /sessions/{id}/safety-sheets": (403, 404, 200, 403, 404),
    "PUT /sessions/{id}/submission": (403, 404, 200, 200, 404),
    "POST /attendance": (403, 200, 200, 200, 200),
    "GET /sessions/{id}/safety-sheets/files/{upload_id}": (403, 404, 200, 403, 404),
    "PUT /sessions/{id}/doses/{dose_id}": (403, 404, 200, 403, 404),
    "GET /incidents": (403, 200, 200, 200, 200),
    "POST /incidents": (403, 422, 201, 201, 422),
    "GET /incidents/{id}": (403, 404, 200, 200, 404),
    "GET /incidents/{id}/photos/{upload_id}": (403, 404, 200, 200, 404),
    "POST /incidents/{id}/notes": (403, 403, 403, 200, 404),
    "POST /incidents/{id}/guardian-summaries": (403, 403, 403, 200, 404),
    "GET /tasks": (403, 200, 200, 200, 200),
    "GET /tasks/{id}": (403, 404, 200, 404, 404),
    "PATCH /tasks/{id}": (403, 404, 200, 404, 404),
    "PATCH /tasks/{id}/items/{item_id}": (403, 404, 200, 404, 404),
    "POST /scanner/cards": (403, 403, 403, 200, 200),
    "GET /scanner/events": (403, 403, 403, 200, 200),
    "GET /scanner/events/{id}": (403, 403, 403, 200, 404),
    "GET /scanner/events/{id}/tickets": (403, 403, 403, 200, 404),
    "POST /scanner/events/{id}/scans": (403, 403, 403, 200, 404),
}


def has_role_check(dependant):
    return dependant.call in (require_staff, require_staff_or_volunteer) or any(
        has_role_check(dependency) for dependency in dependant.dependencies
    )


def list_staff_routes():
    """Return all routes of each router that checks a role, including one that omits the check."""
    return {
        f"{method} {route.path}"
        for router in AUTHENTICATED_ROUTERS
        if any(has_role_check(route.dependant) for route in router.routes)
        for route in router.routes
        for method in route.methods
    }


@pytest.fixture
async def occurrence(session, branch, head):
    return await create_staffed_occurrence(session, branch, persons=[head.person])


@pytest.fixture
async def users(session, occurrence):
    return {caller: await create_caller(session, caller, occurrence) for caller in CALLERS}


@pytest.fixture
async def path_parameters(session, settings, branch, occurrence, users, head, ava):
    """The parameters of each path, by its first segment."""
    owner = users["assigned_volunteer"]
    upload = await create_upload(session, settings, owner)
    incident = await create_incident(session, owner, photos=[IncidentPhoto(upload=upload, index=0)])
    await create_guardian_summary(session, incident, ava)
    await create_immunization(session, head.person, upload=upload)
    task = await create_task(session, owner, item_texts=["Front desk"])
    event = await create_event(session, branch, starts_in=timedelta(hours=1))
    return {
        "staff-counts": {},
        "sessions": {
            "id": occurrence.id,
            "person_id": head.person_id,
            "upload_id": upload.id,
            "dose_id": uuid4(),
        },
        "attendance": {},
        "incidents": {"id": incident.id, "upload_id": upload.id},
        "tasks": {"id": task.id, "item_id": task.items[0].id},
        "scanner": {"id": event.id},
    }


@pytest.fixture
def bodies(occurrence, ava, head):
    return {
        "PUT /sessions/{id}/submission": {"submittedAt": get_current_time().isoformat()},
        "POST /sessions/{id}/admissions": {"personId": str(head.person_id)},
        "POST /sessions/{id}/messages": {"text": "Pickup is at the gym."},
        "POST /attendance": {"marks": [build_mark(occurrence, head.person)]},
        "POST /incidents": build_report(sessionId=str(occurrence.id)),
        "POST /incidents/{id}/notes": {"text": "Called his father."},
        "POST /incidents/{id}/guardian-summaries": {"personId": str(ava.id), "text": "Ava fell."},
        "PUT /sessions/{id}/doses/{dose_id}": build_dose(head.person),
        "PATCH /tasks/{id}": {"status": "done"},
        "PATCH /tasks/{id}/items/{item_id}": {"done": True},
        "POST /scanner/cards": {"code": head.person.member_number},
        "POST /scanner/events/{id}/scans": {"code": "ticket-code"},
    }


@pytest.fixture
def queries(head):
    return {
        "GET /sessions/{id}/pickup-adults": {"personId": str(head.person_id)},
        "GET /sessions/{id}/candidates": {"search": "Dana"},
    }


def test_matrix_lists_every_staff_route():
    assert set(ROLE_MATRIX) == list_staff_routes()


@pytest.mark.parametrize(
    ("route", "caller", "expected_status"),
    [
        (route, caller, status)
        for route, statuses in ROLE_MATRIX.items()
        for caller, status in zip(CALLERS, statuses, strict=True)
    ],
)
async def test_route_status_by_role(
    create_client, users, path_parameters, queries, bodies, route, caller, expected_status
):
    method, path_template = route.split()
    path = path_template.format_map(path_parameters[path_template.split("/")[1]])

    response = await create_client(users[caller]).request(
        method,
        path,
        params=queries.get(route),
        json=bodies.get(route),
        headers={"Idempotency-Key": "request-1"},
    )

    assert response.status_code == expected_status
