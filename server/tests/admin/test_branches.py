import pytest
from sqlalchemy import select

from dev.factories.billing import create_open_invoice
from fieldhouse.branches.models import Branch
from tests.support.admin import read_errors, read_text

BRANCH_DATA = {
    "name": "Lakeview",
    "address": "12 Shore Drive",
    "phone": "3125550199",
    "timezone": "America/Chicago",
    "currency": "usd",
    "features": ["classes", "events"],
}


async def test_first_branch_can_be_added_to_an_empty_database(session, global_admin_client):
    await global_admin_client.submit_form("/admin/branches/new", BRANCH_DATA)

    result = await session.execute(select(Branch.phone, Branch.currency, Branch.features))
    assert result.one() == ("(312) 555-0199", "USD", ["classes", "events"])


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"currency": "CAD"}, "The other branches use USD, so this one must too."),
        ({"currency": "JPY"}, "Enter the code of a currency that has cents, like USD or CAD."),
        ({"name": "RIVERSIDE"}, "This is already in use."),
        ({"timezone": "Mars/Olympus"}, "Not a valid choice."),
        ({"phone": "555"}, "Enter a full phone number, with its area code."),
    ],
)
async def test_invalid_branch_is_refused(global_admin_client, branch, overrides, expected):
    response = await global_admin_client.submit_form("/admin/branches/new", BRANCH_DATA | overrides)

    assert read_errors(response) == [expected]


async def test_currency_is_fixed_once_there_are_invoices(session, admin_client, branch, head):
    await create_open_invoice(session, head)

    response = await admin_client.submit_form(
        f"/admin/branches/{branch.id}/edit", BRANCH_DATA | {"currency": "CAD"}
    )

    assert read_errors(response) == ["The currency can't change once the branch has invoices."]


async def test_unticking_every_feature_switches_them_all_off(session, admin_client, branch):
    await admin_client.submit_form(
        f"/admin/branches/{branch.id}/edit", BRANCH_DATA | {"features": []}
    )

    assert await session.scalar(select(Branch.features)) == []


async def test_membership_type_can_be_added(global_admin_client):
    response = await global_admin_client.submit_form(
        "/admin/membership-types/new",
        {"name": "Senior", "max_household_size": "2", "features": ["classes"]},
        follow_redirects=True,
    )

    assert "Household size Up to 2 Members can book Classes" in read_text(response)
