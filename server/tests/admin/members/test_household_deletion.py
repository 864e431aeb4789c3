from sqlalchemy import select

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.households.models import Household
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.admin import read_errors, read_text


async def test_household_without_history_is_deleted(
    session, admin_client, household, spouse, ava, other_head, run_job
):
    await run_job("record_membership_terms")

    await admin_client.submit_form(f"/admin/households/{household.id}/delete")

    assert list(await session.scalars(select(Household.id))) == [other_head.person.household_id]


async def test_deleted_household_is_signed_out(admin_client, household, client):
    await admin_client.submit_form(f"/admin/households/{household.id}/delete")

    assert (await client.get("/notifications")).status_code == 401


async def test_invoice_prevents_the_deletion(admin_client, household, invoice):
    response = await admin_client.submit_form(f"/admin/households/{household.id}/delete")

    assert "it has history" in read_errors(response)[0]


async def test_cancelled_registration_prevents_the_deletion(session, admin_client, branch, ava):
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava], status=RegistrationStatus.CANCELLED)

    response = await admin_client.submit_form(f"/admin/households/{ava.household_id}/delete")

    assert "it has history" in read_errors(response)[0]


async def test_page_states_the_refusal_before_it_is_submitted(admin_client, household, invoice):
    text = read_text(await admin_client.get(f"/admin/households/{household.id}/delete"))

    assert "it has history" in text
    assert "will be deleted" not in text
