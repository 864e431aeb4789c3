from datetime import date

import pytest

from dev.factories.households import create_membership_type
from fieldhouse.memberships.models import TermOrigin
from fieldhouse.memberships.terms import close_term, find_start_date, open_term
from tests.support.memberships import list_terms
from tests.support.reports import export_report, load_metrics, select_columns

JOINED_ON = date(2026, 12, 5)


@pytest.fixture
async def term(session, household):
    await open_term(session, household, origin=TermOrigin.SALE, starts_on=JOINED_ON)


@pytest.fixture
async def adult_type(session):
    return await create_membership_type(session, name="Adult")


@pytest.fixture
def edit_household(global_admin_client, household):
    async def edit_household(**changes):
        values = {
            "name": household.name,
            "branch_id": household.branch_id,
            "membership_type_id": household.membership_type_id,
            "membership_status": "active",
        } | changes
        await global_admin_client.submit_form(
            f"/admin/households/{household.id}/edit",
            {name: str(value) for name, value in values.items()},
        )

    return edit_household


@pytest.fixture
def list_counts(global_admin_client):
    """Return an async function that lists Joined, Cancelled, Moved and Active from December."""

    async def list_counts(**filters):
        rows = await export_report(
            global_admin_client, "membership", first_date="2026-12-01", **filters
        )
        counts = select_columns(rows, "Joined", "Cancelled", "Moved", "Active")
        return [tuple(map(int, row)) for row in counts]

    return list_counts


async def test_transfer_keeps_past_months_at_the_previous_branch(
    term, branch, other_branch, edit_household, list_counts
):
    await edit_household(branch_id=other_branch.id)

    assert await list_counts(branch_id=branch.id) == [(1, 0, 0, 1), (0, 0, -1, 0)]


async def test_transfer_counts_at_the_other_branch_from_its_date(
    term, other_branch, edit_household, list_counts
):
    await edit_household(branch_id=other_branch.id)

    assert await list_counts(branch_id=other_branch.id) == [(0, 0, 0, 0), (0, 0, 1, 1)]


async def test_type_change_keeps_past_months_under_the_previous_type(
    term, household, adult_type, edit_household, list_counts
):
    previous_type_id = household.membership_type_id

    await edit_household(membership_type_id=adult_type.id)

    assert await list_counts(membership_type_id=previous_type_id) == [(1, 0, 0, 1), (0, 0, -1, 0)]


async def test_type_change_leaves_the_unfiltered_counts(
    term, adult_type, edit_household, list_counts
):
    await edit_household(membership_type_id=adult_type.id)

    assert await list_counts() == [(1, 0, 0, 1), (0, 0, 0, 1)]


async def test_net_change_includes_transfers(
    term, global_admin_client, other_branch, edit_household
):
    await edit_household(branch_id=other_branch.id)

    metrics = await load_metrics(global_admin_client, "membership", branch_id=other_branch.id)

    assert metrics["Net change"] == "+1"


async def test_cancellation_stays_at_its_branch_after_a_transfer(
    session, term, household, branch, other_branch, edit_household, list_counts
):
    await close_term(session, household.id, ends_on=date(2026, 12, 31))

    await edit_household(branch_id=other_branch.id, membership_status="expired")

    assert await list_counts(branch_id=branch.id) == [(1, 1, 0, 0), (0, 0, 0, 0)]


async def test_transfer_keeps_the_joining_date(
    session, term, household, other_branch, edit_household
):
    await edit_household(branch_id=other_branch.id)

    assert await find_start_date(session, household.id) == JOINED_ON


async def test_edit_of_the_name_keeps_the_term(session, term, edit_household):
    await edit_household(name="García")

    assert await list_terms(session) == [("sale", "2026-12-05", None)]
