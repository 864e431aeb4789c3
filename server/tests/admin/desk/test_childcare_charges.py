import pytest
from sqlalchemy import select

from dev.factories.billing import create_card_payment
from dev.factories.catalog import create_program
from dev.factories.checkout import create_desk_registration
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import Invoice
from fieldhouse.documents.childcare import list_childcare_payments
from tests.support.admin import read_errors, read_text

CHARGE = {"description": "After care", "amount": "15"}


@pytest.fixture
def charge_household(admin_client, branch, household):
    return lambda child_id: admin_client.submit_form(
        f"/admin/households/{household.id}/add-charge",
        CHARGE | {"due_date": "2027-01-31", "branch_id": str(branch.id), "child_id": str(child_id)},
    )


@pytest.fixture
def pay_and_list_entries(session, gateway, household, card):
    async def pay_and_list_entries():
        invoice = await lock_invoice(session, await session.scalar(select(Invoice.id)))
        await create_card_payment(session, gateway, invoice, card)
        entries = await list_childcare_payments(session, household_id=household.id)
        return [(entry.child.first_name, entry.amount_cents) for entry in entries]

    return pay_and_list_entries


async def create_charge_path(session, branch, child, *, is_childcare):
    program = await create_program(session, branch, price_cents=20000, is_childcare=is_childcare)
    registration = await create_desk_registration(session, program, [child])
    return f"/admin/invoices/{registration.invoice_id}/add-charge"


async def test_household_charge_for_care_is_counted(ava, charge_household, pay_and_list_entries):
    await charge_household(ava.id)

    assert await pay_and_list_entries() == [("Ava", 1500)]


@pytest.mark.usefixtures("ava")
async def test_unmarked_household_charge_is_omitted(charge_household, pay_and_list_entries):
    await charge_household("")

    assert await pay_and_list_entries() == []


@pytest.mark.usefixtures("ava")
async def test_charge_for_the_care_of_an_adult_is_refused(head, charge_household):
    assert read_errors(await charge_household(head.person_id)) == ["Not a valid choice."]


async def test_charge_for_care_on_a_camp_invoice_is_counted(
    session, admin_client, branch, ava, pay_and_list_entries
):
    path = await create_charge_path(session, branch, ava, is_childcare=True)

    await admin_client.submit_form(path, CHARGE | {"child_id": str(ava.id)})

    assert await pay_and_list_entries() == [("Ava", 21500)]


async def test_invoice_of_another_program_offers_no_child(session, admin_client, branch, ava):
    path = await create_charge_path(session, branch, ava, is_childcare=False)

    assert "Childcare for" not in read_text(await admin_client.get(path))
