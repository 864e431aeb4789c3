from datetime import date

import pytest
from sqlalchemy import func, select

from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_class
from dev.factories.households import create_child, create_membership_type
from dev.factories.registrations import create_registration
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.privacy.deletion_requests import request_deletion
from fieldhouse.privacy.models import DeletionRequest
from tests.support.admin import read_errors, read_text

PERSON_DATA = {"first_name": "Inés", "last_name": "García", "date_of_birth": "1985-03-04"}


@pytest.fixture
def form_data(household):
    return {
        "name": "García",
        "branch_id": str(household.branch_id),
        "membership_type_id": str(household.membership_type_id),
        "membership_status": "active",
    }


async def test_new_household_is_created_with_its_head(session, admin_client, form_data):
    await admin_client.submit_form(
        "/admin/households/new", form_data | PERSON_DATA | {"member_number": "0042"}
    )

    result = await session.execute(
        select(Person.date_of_birth, Person.member_number)
        .join_from(Household, Household.head)
        .where(Household.name == "García")
    )
    assert result.one() == (date(1985, 3, 4), "0042")


async def test_refused_head_leaves_no_empty_household(session, admin_client, form_data):
    response = await admin_client.submit_form(
        "/admin/households/new", form_data | PERSON_DATA | {"date_of_birth": "2030-01-01"}
    )

    assert read_errors(response) == ["A date of birth can't be in the future."]
    assert await session.scalar(select(func.count()).where(Household.name == "García")) == 0


async def test_household_number_must_be_unused(admin_client, household, form_data):
    response = await admin_client.submit_form(
        "/admin/households/new", form_data | PERSON_DATA | {"number": household.number}
    )

    assert read_errors(response) == ["This is already in use."]


async def test_membership_can_be_put_on_hold(session, admin_client, household, form_data):
    await admin_client.submit_form(
        f"/admin/households/{household.id}/edit", form_data | {"membership_status": "on_hold"}
    )

    assert await session.scalar(select(Household.membership_status)) is MembershipStatus.ON_HOLD


async def test_membership_type_must_fit_the_household(session, admin_client, household, form_data):
    await create_child(session, household)
    adult_type = await create_membership_type(session, name="Adult", max_household_size=1)

    response = await admin_client.submit_form(
        f"/admin/households/{household.id}/edit",
        form_data | {"membership_type_id": str(adult_type.id)},
    )

    assert read_errors(response) == [
        "This household has more people than the Adult membership allows."
    ]


async def test_pending_deletion_request_moves_with_its_household(
    session, global_admin_client, head, household, other_branch, form_data
):
    await request_deletion(session, user_id=head.id)

    await global_admin_client.submit_form(
        f"/admin/households/{household.id}/edit", form_data | {"branch_id": str(other_branch.id)}
    )

    assert await session.scalar(select(DeletionRequest.branch_id)) == other_branch.id


async def test_added_person_appears_on_the_household_page(admin_client, household):
    response = await admin_client.submit_form(
        f"/admin/households/{household.id}/add-person",
        PERSON_DATA | {"relationship": "spouse"},
        follow_redirects=True,
    )

    assert "Inés García Spouse Mar 4, 1985" in read_text(response)


async def test_household_page_shows_the_balance_in_dollars(session, admin_client, head, household):
    await create_open_invoice(session, head, amount_cents=4500)
    await create_open_invoice(session, head, amount_cents=1050)

    response = await admin_client.get(f"/admin/households/details/{household.id}")

    assert "Balance due at your branches $55.50" in read_text(response)


async def test_household_page_shows_registrations_in_branch_time(
    session, admin_client, branch, head, household
):
    offering = await create_class(session, branch, title="Aqua Fit")
    await create_registration(session, offering, [head.person])

    response = await admin_client.get(f"/admin/households/details/{household.id}")

    assert "Aqua Fit Class · Jan 13, 2027, 9:00 AM Dana Confirmed" in read_text(response)


async def test_household_is_found_by_a_childs_name(session, admin_client, household):
    await create_child(session, household, first_name="Theo", last_name="Park")

    response = await admin_client.get("/admin/households/list", params={"search": "theo park"})

    assert household.number in read_text(response)


@pytest.mark.parametrize("field_name", ["number", "member_number"])
@pytest.mark.parametrize("number", ["1001 (old)", "Ñ-12", "1" * 31])
async def test_number_in_an_invalid_format_is_refused(admin_client, form_data, field_name, number):
    response = await admin_client.submit_form(
        "/admin/households/new", form_data | PERSON_DATA | {field_name: number}
    )

    assert read_errors(response) == ["Use up to 30 digits, letters from A to Z and hyphens."]
