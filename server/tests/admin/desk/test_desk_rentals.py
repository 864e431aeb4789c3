import re

import pytest

from dev.factories.catalog import (
    create_space,
)
from dev.factories.closures import create_holiday
from dev.factories.rentals import create_closure, create_rental_request, create_rental_terms
from fieldhouse.households.models import MembershipStatus
from tests.support.admin import read_errors, read_text
from tests.support.gateway import list_charged_amounts
from tests.support.rentals import RENTAL_DATE, get_local_time
from tests.support.timetable import (
    get_record_id,
)


@pytest.fixture
async def court(session, branch):
    return (await create_rental_terms(session, await create_space(session, branch))).space


@pytest.fixture
def rental_form(court, household):
    return {
        "household": household.number,
        "day": str(RENTAL_DATE),
        "start_time": "14:00",
        "headcount": "8",
        "purpose": "Practice",
    }


@pytest.fixture
async def request_path(session, court, head, card):
    registration = await create_rental_request(session, court, head, get_local_time(14), card=card)
    return f"/admin/rentals/{registration.id}"


async def test_desk_rental_is_approved_with_an_open_invoice(admin_client, client, rental_form):
    preview = await admin_client.preview_form("/admin/rentals/new", rental_form)

    response = await admin_client.confirm_preview(preview)

    registration = (await client.get(f"/registrations/{get_record_id(response)}")).json()
    assert (registration["status"], registration["balanceCents"]) == ("approved", 3500)


@pytest.mark.usefixtures("court")
async def test_form_offers_only_the_spaces_of_the_selected_branch(
    session, global_admin_client, other_branch
):
    other_terms = await create_rental_terms(session, await create_space(session, other_branch))

    page = await global_admin_client.get(f"/admin/rentals/new?branch={other_branch.id}")

    assert re.findall(r'href="\?space=([^"]+)"', page.text) == [str(other_terms.space_id)]


@pytest.mark.usefixtures("request_path")
async def test_taken_time_names_the_free_hours(admin_client, rental_form):
    [error] = read_errors(await admin_client.preview_form("/admin/rentals/new", rental_form))

    assert "1:00 PM, 4:00 PM" in error


async def test_time_in_a_closure_names_its_end(session, admin_client, court, rental_form):
    await create_closure(session, court, get_local_time(12), get_local_time(18))

    [error] = read_errors(await admin_client.preview_form("/admin/rentals/new", rental_form))

    assert error.startswith(f"{court.name} is closed until")
    assert error.endswith("6:00 PM.")


async def test_date_on_a_holiday_names_it(session, admin_client, branch, rental_form):
    await create_holiday(session, branch, RENTAL_DATE)

    response = await admin_client.preview_form("/admin/rentals/new", rental_form)

    assert read_errors(response) == ["That date is a holiday (Founders Day)."]


async def test_expired_household_cannot_rent_at_the_desk(admin_client, household, rental_form):
    household.membership_status = MembershipStatus.EXPIRED

    response = await admin_client.preview_form("/admin/rentals/new", rental_form)

    assert read_errors(response) == [
        "This household needs an active, paid-up membership with rentals."
    ]


async def test_request_of_an_expired_household_is_not_charged(
    admin_client, gateway, household, request_path
):
    household.membership_status = MembershipStatus.EXPIRED

    response = await admin_client.submit_form(f"{request_path}/approve")

    assert (response.status_code, list_charged_amounts(gateway)) == (422, [])


async def test_request_inside_a_closure_is_not_charged(
    session, admin_client, gateway, court, request_path
):
    await create_closure(session, court, get_local_time(15), get_local_time(18))

    response = await admin_client.submit_form(f"{request_path}/approve")

    assert (response.status_code, list_charged_amounts(gateway)) == (422, [])


async def test_approval_page_states_what_blocks_it(session, admin_client, branch, request_path):
    await create_holiday(session, branch, RENTAL_DATE)

    assert "is a holiday (Founders Day)" in read_text(
        await admin_client.get(f"{request_path}/approve")
    )


async def test_declining_an_approved_rental_leads_to_its_page(admin_client, request_path):
    await admin_client.submit_form(f"{request_path}/approve")

    response = await admin_client.submit_form(
        f"{request_path}/decline", {"reason": "Busy"}, follow_redirects=True
    )

    assert "already approved. To take that back, cancel it." in read_text(response)
