import pytest

from fieldhouse.auth.models import Role
from tests.support.attendance import build_mark, list_rejection_codes, sync_marks
from tests.support.roles import create_caller


@pytest.mark.parametrize(
    ("caller", "expected_codes"),
    [
        ("unassigned_volunteer", ["session_unavailable"]),
        ("assigned_volunteer", []),
        ("branch_staff", []),
        ("other_branch_staff", ["session_unavailable"]),
    ],
)
async def test_mark_is_rejected_outside_the_callers_scope(
    session, create_client, occurrence, ava, caller, expected_codes
):
    client = create_client(await create_caller(session, caller, occurrence))

    result = await sync_marks(client, build_mark(occurrence, ava))

    assert list_rejection_codes(result) == expected_codes


async def test_sync_reveals_no_record_outside_the_callers_scope(
    session, create_client, volunteer_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava))
    other_client = create_client(await create_caller(session, "other_branch_staff", occurrence))

    result = await sync_marks(other_client, build_mark(occurrence, ava))

    assert result["attendance"] == []


async def test_assignment_grants_nothing_after_the_role_is_removed(
    volunteer_client, volunteer, occurrence
):
    volunteer.roles = [Role.MEMBER]

    response = await volunteer_client.get(f"/sessions/{occurrence.id}/safety-sheets")

    assert response.status_code == 403
