import pytest
from sqlalchemy import select

from dev.factories.catalog import create_class, create_staff_assignment
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import Occurrence, StaffAssignment
from tests.support.admin import read_errors
from tests.support.notifications import list_unread_titles
from tests.support.timetable import PROGRAM_FORM, list_occurrence_values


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


@pytest.fixture(params=["classes", "programs"])
async def first_session_url(request, session, admin_client, staff):
    """The first of three weekly sessions that `staff` teaches."""
    values = {"instructor": staff.person.full_name, "staff_user_ids": [str(staff.id)]}
    await admin_client.submit_form(f"/admin/{request.param}/new", PROGRAM_FORM | values)
    return f"/admin/sessions/{(await list_occurrence_values(session, Occurrence.id))[0]}"


@pytest.fixture
def save_for_one_date_then_all(admin_client, first_session_url):
    async def save_for_one_date_then_all(action_slug, values):
        for scope in ("single", "following"):
            page = await admin_client.get(f"{first_session_url}/{action_slug}")
            await admin_client.submit_page(page, values | {"scope": scope})

    return save_for_one_date_then_all


@pytest.mark.parametrize("action_slug", ["substitute", "edit"])
async def test_substitute_of_one_date_extends_to_later_dates(
    session, save_for_one_date_then_all, action_slug
):
    await save_for_one_date_then_all(action_slug, {"instructor": "Noor"})

    assert await list_occurrence_values(session, Occurrence.instructor) == ["Noor"] * 3


async def test_extended_substitute_replaces_the_regular_instructor_on_later_dates(
    session, save_for_one_date_then_all, volunteer
):
    await save_for_one_date_then_all("substitute", {"user_id": str(volunteer.id)})

    assert list(await session.scalars(select(StaffAssignment.user_id))) == [volunteer.id] * 3
