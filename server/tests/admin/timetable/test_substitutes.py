import pytest
from sqlalchemy import select

from dev.factories.catalog import (
    create_class,
    create_staff_assignment,
)
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import (
    StaffAssignment,
)
from tests.support.admin import read_errors
from tests.support.notifications import (
    list_unread_titles,
)


@pytest.fixture
async def substitute_page(session, admin_client, branch, staff, head, volunteer):
    """The form for a class that `staff` teaches and `head` has booked."""
    staff.person.first_name, staff.person.last_name = "Rosa", "Ortiz"
    offering = await create_class(session, branch, instructor="Rosa Ortiz")
    await create_staff_assignment(session, offering.occurrences[0], staff)
    await create_registration(session, offering, [head.person])
    return await admin_client.get(f"/admin/sessions/{offering.occurrences[0].id}/substitute")


@pytest.fixture
async def substitute(admin_client, substitute_page, volunteer):
    await admin_client.submit_page(substitute_page, {"user_id": str(volunteer.id)})
    return volunteer


async def test_substitute_takes_over_the_assignment(session, substitute):
    assert list(await session.scalars(select(StaffAssignment.user_id))) == [substitute.id]


async def test_everyone_involved_is_told_once(session, substitute, staff, head):
    titles = [await list_unread_titles(session, user) for user in (substitute, staff, head)]

    assert titles == [["Your sessions: Power Cycle"]] * 2 + [["Schedule change: Power Cycle"]]


@pytest.mark.usefixtures("substitute")
async def test_class_names_both_instructors(client):
    [item] = (await client.get("/classes?date=2027-01-13")).json()

    assert (item["instructor"], item["regularInstructor"]) == ("Sam Lindqvist", "Rosa Ortiz")


async def test_substitute_needs_a_login_or_a_name(admin_client, substitute_page):
    response = await admin_client.submit_page(substitute_page)

    assert read_errors(response) == ["Choose the substitute, or type their name."]
