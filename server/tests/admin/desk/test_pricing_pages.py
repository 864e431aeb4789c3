from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_program
from dev.factories.checkout import create_desk_registration
from dev.factories.households import create_household
from dev.factories.pricing import create_aid_grant, create_promo_code
from dev.factories.records import insert_record
from fieldhouse.admin.core import context
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.catalog.models import GroupUnit, ProgramGroup
from fieldhouse.pricing.models import AidGrant, PromoCode
from tests.support.admin import read_errors, read_text

PROMO_CODE = {"code": "early bird", "starts_on": "2027-01-01", "ends_on": "2027-06-01"}


@pytest.fixture
def prices_path(program):
    return f"/admin/programs/{program.id}/prices"


async def test_price_rules_are_saved_and_shown(admin_client, household, prices_path):
    data = {
        f"membership_{household.membership_type_id}": "35",
        "sibling_discount_percent": "10",
        "extras-0-name": "Lunch",
        "extras-0-price_cents": "12.50",
        "deposit_cents": "25",
        "balance_due_days": "7",
        "is_childcare": "y",
    }

    text = read_text(await admin_client.submit_form(prices_path, data, follow_redirects=True))

    assert "$35.00 Siblings 10% off Extras Lunch, $12.50 Deposit $25.00, balance due" in text
    assert "Childcare Yes" in text


async def test_pickup_time_of_an_extra_returns_in_the_form(admin_client, prices_path):
    data = {
        "extras-0-name": "Aftercare",
        "extras-0-price_cents": "40",
        "extras-0-pickup_time": "17:30",
    }

    await admin_client.submit_form(prices_path, data)

    assert 'value="17:30"' in (await admin_client.get(prices_path)).text


async def test_app_lists_the_price_of_the_member_s_type(client, program, household):
    program.membership_prices = {str(household.membership_type_id): 3500}

    assert (await client.get(f"/programs/{program.id}")).json()["priceCents"] == 3500


async def test_deposit_needs_a_balance_date(admin_client, prices_path):
    response = await admin_client.submit_form(prices_path, {"deposit_cents": "25"})

    assert read_errors(response) == [
        "Enter both the deposit and when the balance is due, or neither."
    ]


async def test_price_rules_can_be_saved_for_a_whole_group(
    session, admin_client, branch, program, prices_path
):
    values = {"branch": branch, "title": "Camp", "unit": GroupUnit.WEEK}
    program.group_id = (await insert_record(session, ProgramGroup, values)).id
    other_week = await create_program(session, branch, group_id=program.group_id)

    await admin_client.submit_form(
        prices_path, {"sibling_discount_percent": "10", "include_group": "y"}
    )

    await session.refresh(other_week)
    assert other_week.sibling_discount_percent == 10


async def test_promo_code_is_stored_normalized(session, admin_client):
    data = PROMO_CODE | {"percent": "15"}

    await admin_client.submit_form("/admin/promo-codes/new", data)

    assert await session.scalar(select(PromoCode.code)) == "EARLYBIRD"


async def test_promo_code_belongs_to_the_selected_branch(
    session, global_admin_client, other_branch
):
    path = f"/admin/promo-codes/new?branch={other_branch.id}"

    await global_admin_client.submit_form(path, PROMO_CODE | {"percent": "15"})

    assert await session.scalar(select(PromoCode.branch_id)) == other_branch.id


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"amount_cents": "5"}, "Enter either a percentage or an amount."),
        ({"percent": ""}, "Enter either a percentage or an amount."),
        ({"ends_on": "2026-01-01"}, "The last day can't be before the first day."),
        ({"code": "Summer-15"}, "This is already in use."),
        ({"code": "--"}, "Use letters or digits."),
    ],
)
async def test_invalid_promo_code_is_refused(session, admin_client, branch, overrides, expected):
    await create_promo_code(session, branch)
    data = PROMO_CODE | {"percent": "15"} | overrides

    assert read_errors(await admin_client.submit_form("/admin/promo-codes/new", data)) == [expected]


@pytest.mark.parametrize(("ends_on", "expected"), [(date(2020, 1, 1), 25), (date(2090, 1, 1), 40)])
async def test_new_aid_replaces_only_an_ended_grant(
    session, admin_client, household, ends_on, expected
):
    await create_aid_grant(session, household, ends_on=ends_on)
    data = {"household": household.number, "percent": "25", "ends_on": "2090-12-31"}

    await admin_client.submit_form("/admin/financial-aid/new", data)

    assert await session.scalar(select(AidGrant.percent)) == expected


async def test_aid_cannot_end_in_the_past(admin_client, household):
    data = {"household": household.number, "percent": "25", "ends_on": "2020-12-31"}

    response = await admin_client.submit_form("/admin/financial-aid/new", data)

    assert read_errors(response) == ["Choose today or a later date."]


async def test_other_branch_s_aid_gives_404(session, admin_client, other_branch):
    grant = await create_aid_grant(session, await create_household(session, other_branch))

    assert (await admin_client.get(f"/admin/financial-aid/details/{grant.id}")).status_code == 404


async def test_admin_without_the_aid_permission_sees_one_discount_line(
    session, monkeypatch, admin_client, program, household, ava, theo
):
    monkeypatch.setattr(context, "get_permissions", lambda _account: {Permission.USE_FRONT_DESK})
    program.sibling_discount_percent = 10
    await create_aid_grant(session, household, percent=50)
    registration = await create_desk_registration(session, program, [ava, theo])

    text = read_text(await admin_client.get(f"/admin/invoices/details/{registration.invoice_id}"))

    assert "-$42.00" in text
    assert "Financial aid" not in text
