from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.pricing import build_extra
from dev.factories.registrations import create_registration
from tests.support.attendance import build_mark, sync_marks

# 4:00 PM at the branch.
NOW = datetime(2027, 1, 12, 22, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_clock(clock):
    clock.move_to(NOW)


@pytest.fixture
async def camp(session, branch):
    aftercare = build_extra() | {"pickup_time": "17:30"}
    return await create_program(
        session, branch, start_times=[NOW - timedelta(hours=3)], extras=[aftercare]
    )


@pytest.fixture
async def occurrence(session, camp, volunteer):
    await create_staff_assignment(session, camp.occurrences[0], volunteer)
    return camp.occurrences[0]


@pytest.fixture
async def registration(session, camp, ava, theo):
    """Only Ava has aftercare."""
    registration = await create_registration(session, camp, [ava, theo])
    registration.participants[0].extra_ids = [UUID(camp.extras[0]["id"])]
    return registration


@pytest.mark.usefixtures("registration")
async def test_roster_has_a_later_pickup_only_for_aftercare(volunteer_client, occurrence):
    roster = (await volunteer_client.get(f"/sessions/{occurrence.id}/roster")).json()

    assert [item["aftercareEndsAt"] for item in roster["persons"]] == ["2027-01-12T23:30:00Z", None]


async def test_child_in_aftercare_is_still_here(
    client, volunteer_client, occurrence, registration, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava))

    day = (await client.get(f"/registrations/{registration.id}/participants/{ava.id}/day")).json()

    assert day["status"] == "here"
