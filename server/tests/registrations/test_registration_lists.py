from datetime import timedelta

import pytest

from dev.factories.catalog import create_class, create_program
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationStatus


async def list_titles(client, path):
    return [item["title"] for item in (await client.get(path)).json()["items"]]


@pytest.fixture
async def registrations(session, branch, head):
    for title, days, status in [
        ("Next week", 7, RegistrationStatus.WAITLISTED),
        ("Tomorrow", 1, RegistrationStatus.CONFIRMED),
        ("Cancelled", 2, RegistrationStatus.CANCELLED),
        ("Yesterday", -1, RegistrationStatus.CONFIRMED),
    ]:
        offering = await create_class(session, branch, title=title, starts_in=timedelta(days=days))
        await create_registration(session, offering, [head.person], status=status)


@pytest.mark.usefixtures("registrations")
@pytest.mark.parametrize(
    ("path", "expected_titles"),
    [
        ("/registrations", ["Tomorrow", "Next week"]),
        ("/registrations?period=past", ["Cancelled", "Yesterday"]),
        ("/schedule", ["Tomorrow", "Next week"]),
    ],
)
async def test_list_holds_its_period_in_order(client, path, expected_titles):
    assert await list_titles(client, path) == expected_titles


@pytest.mark.usefixtures("registrations")
@pytest.mark.parametrize("path", ["/registrations", "/schedule"])
async def test_other_adult_sees_only_their_own(create_client, session, branch, path, spouse):
    offering = await create_class(session, branch, title="Own class")
    await create_registration(session, offering, [spouse.person])

    assert await list_titles(create_client(spouse), path) == ["Own class"]


async def test_schedule_lists_each_remaining_program_occurrence(client, session, branch, head):
    start_times = [get_current_time() + timedelta(days=days) for days in (-7, 1, 8)]
    program = await create_program(session, branch, start_times=start_times)
    await create_registration(session, program, [head.person])

    items = (await client.get("/schedule")).json()["items"]

    assert [item["startsAt"] for item in items] == ["2027-01-13T15:00:00Z", "2027-01-20T15:00:00Z"]


async def test_another_household_registration_returns_404(client, session, branch):
    registration = await create_registration(session, await create_class(session, branch))

    response = await client.get(f"/registrations/{registration.id}")

    assert response.status_code == 404
