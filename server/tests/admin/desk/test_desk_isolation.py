"""Desk records belong to the branch of their offering or invoice, not that of the household."""

import pytest
from sqlalchemy import select

from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.forms import create_required_form
from dev.factories.registrations import create_registration
from dev.factories.users import create_household_head
from fieldhouse.admin.registry import VIEWS
from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.card_payments import add_payment_intent, record_charge_result
from fieldhouse.billing.gateway_calls import request_charge
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.registrations.models import FormSignature, Registration
from tests.support.admin import read_errors, read_text
from tests.support.desk import read_csv_rows

SLUGS = ["invoices", "payments", "refunds", "registrations", "rentals", "rosters", "signed-forms"]
ACTIONS = [
    (view.slug, action.slug) for view in VIEWS if view.slug in SLUGS for action in view.actions
]
LEDGER_URL = "/admin/payments/exports/ledger?first_date=2027-01-12&last_date=2027-01-12"


@pytest.fixture
async def foreign_records(session, gateway, other_branch, card, ava, request_rental):
    """One record of `other_branch` for each of SLUGS, all for a household of `branch`."""
    program = await create_program(session, other_branch)
    await create_required_form(session, program)
    registration = await create_paid_registration(session, gateway, program, card, [ava])
    invoice = await lock_invoice(session, registration.invoice_id)
    [refund] = await refund_invoice(
        session, invoice=invoice, description="Credit", amount_cents=500
    )
    return {
        "invoices": invoice,
        "payments": refund.payment,
        "refunds": refund,
        "registrations": registration,
        "rentals": await request_rental(branch=other_branch),
        "rosters": program,
        "signed-forms": await session.scalar(select(FormSignature)),
    }


@pytest.fixture
async def visitor(session, other_branch):
    """A person whose household belongs to `other_branch`."""
    user = await create_household_head(session, other_branch)
    user.person.first_name = "Noor"
    return user.person


@pytest.fixture
async def shared_payment(session, gateway, head, card, invoice, other_branch):
    """One card payment of $45.00 for `branch` and $30.00 for `other_branch`."""
    foreign_invoice = await create_open_invoice(
        session, head, branch=other_branch, description="Pottery", amount_cents=3000
    )
    payment = add_payment_intent(
        session, invoices=[invoice, foreign_invoice], card=card, amount_cents=7500
    )
    await session.flush()
    result = await request_charge(gateway, payment=payment, card=card)
    await record_charge_result(session, payment=payment, result=result)
    return payment


@pytest.mark.parametrize("slug", SLUGS)
async def test_list_leaves_out_other_branch_record(
    admin_client, global_admin_client, other_branch, foreign_records, slug
):
    url = f"/admin/{slug}/list?status=all&branch={other_branch.id}"
    link = f"/admin/{slug}/details/{foreign_records[slug].id}"

    assert link in (await global_admin_client.get(url)).text
    assert link not in (await admin_client.get(url)).text


@pytest.mark.parametrize("slug", [slug for slug in SLUGS if slug != "rosters"])
async def test_search_leaves_out_other_branch_record(
    admin_client, global_admin_client, foreign_records, slug
):
    url = f"/admin/{slug}/list?status=all&search=whitfield"
    link = f"/admin/{slug}/details/{foreign_records[slug].id}"

    assert link in (await global_admin_client.get(url)).text
    assert link not in (await admin_client.get(url)).text


@pytest.mark.parametrize("slug", SLUGS)
async def test_details_of_other_branch_record_give_404(
    admin_client, global_admin_client, foreign_records, slug
):
    url = f"/admin/{slug}/details/{foreign_records[slug].id}"

    assert (await global_admin_client.get(url)).status_code == 200
    assert (await admin_client.get(url)).status_code == 404


@pytest.mark.parametrize(("slug", "action_slug"), ACTIONS)
async def test_action_on_other_branch_record_gives_404(
    admin_client, global_admin_client, foreign_records, slug, action_slug
):
    url = f"/admin/{slug}/{foreign_records[slug].id}/{action_slug}"

    assert (await global_admin_client.get(url, follow_redirects=True)).status_code in (200, 403)
    assert (await admin_client.get(url)).status_code == 404
    assert (await admin_client.submit_form(url)).status_code == 404


async def test_export_of_other_branch_roster_gives_404(admin_client, foreign_records):
    url = f"/admin/rosters/{foreign_records['rosters'].id}/exports/roster"

    assert (await admin_client.get(url)).status_code == 404


async def test_payment_export_has_only_the_branch_share(admin_client, shared_payment):
    rows = read_csv_rows(await admin_client.get(LEDGER_URL))

    assert [(row["Branch"], row["Amount"]) for row in rows] == [("Riverside", "45.00")]


async def test_payment_export_refuses_another_branch(admin_client, other_branch):
    response = await admin_client.get(f"{LEDGER_URL}&branch_id={other_branch.id}")

    assert read_errors(response) == ["Not a valid choice."]


@pytest.mark.parametrize("path", ["list", "details/{id}"])
async def test_payment_shows_only_the_branch_share(admin_client, shared_payment, path):
    text = read_text(await admin_client.get(f"/admin/payments/{path.format(id=shared_payment.id)}"))

    assert "$45.00" in text
    assert "$75.00" not in text
    assert "Pottery" not in text


async def test_charge_cannot_be_added_for_another_branch(admin_client, household, other_branch):
    response = await admin_client.submit_form(
        f"/admin/households/{household.id}/add-charge",
        {"description": "Fee", "amount": 5, "due_date": "2027-02-01", "branch_id": other_branch.id},
    )

    assert read_errors(response) == ["Not a valid choice."]


async def test_household_of_another_branch_cannot_be_looked_up_or_registered(
    session, admin_client, program, visitor
):
    url = f"/admin/rosters/{program.id}/register?household={visitor.household.number}"

    response = await admin_client.submit_form(url, {"person_ids": [visitor.id]})

    assert read_errors(response) == ["Choose one of the matches that appear as you type."]
    assert await session.scalar(select(Registration)) is None


@pytest.mark.parametrize(
    "path",
    [
        "registrations/list?search=noor",
        "registrations/details/{registration.id}",
        "rosters/details/{registration.offering_id}",
        "rosters/{registration.offering_id}/exports/roster",
    ],
)
async def test_member_of_another_branch_is_shown_in_own_branch_offering(
    session, admin_client, program, visitor, path
):
    registration = await create_registration(session, program, [visitor])

    response = await admin_client.get(f"/admin/{path.format(registration=registration)}")

    assert "Noor" in response.text
    assert f"/admin/households/details/{visitor.household_id}" not in response.text


async def test_payment_of_several_branches_is_listed_once(global_admin_client, shared_payment):
    assert "1–1 of 1" in read_text(await global_admin_client.get("/admin/payments/list"))


@pytest.mark.parametrize("branch_index", [0, 1])
async def test_payment_of_several_branches_is_listed_under_each(
    global_admin_client, shared_payment, branch, other_branch, branch_index
):
    branch_id = [branch, other_branch][branch_index].id

    response = await global_admin_client.get(f"/admin/payments/list?branch={branch_id}")

    assert "1–1 of 1" in read_text(response)
