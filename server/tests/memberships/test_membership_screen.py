from datetime import datetime

import pytest
from sqlalchemy import select

from dev.factories.billing import create_dues_consent
from fieldhouse.billing.models import Invoice
from fieldhouse.visits.models import Visit

pytestmark = pytest.mark.usefixtures("subscription")


@pytest.fixture
async def dues_consent(session, household, card):
    await create_dues_consent(session, household, card)


def add_visit(session, user, instant):
    visited_at = datetime.fromisoformat(instant)
    session.add(
        Visit(branch_id=user.home_branch_id, person_id=user.person_id, visited_at=visited_at)
    )


async def test_membership_names_everyone_covered(get_membership, ava, theo):
    assert (await get_membership())["coveredNames"] == ["Dana", "Ava", "Theo"]


async def test_membership_states_the_next_charge(get_membership):
    assert (await get_membership())["management"]["nextCharge"] == {
        "amountCents": 7900,
        "dueDate": "2027-02-04",
        "interval": "monthly",
        "periodStartsOn": "2027-02-01",
        "periodEndsOn": "2027-02-28",
    }


async def test_hold_preview_states_the_first_charge_after_it(client):
    response = await client.get("/membership/preview?action=hold&startsOn=2027-02-01&monthCount=2")

    assert response.json()["nextCharge"]["periodStartsOn"] == "2027-04-01"


async def test_visits_are_counted_by_the_month_at_the_branch(session, head, get_membership):
    add_visit(session, head, "2027-01-01T05:59:00+00:00")
    add_visit(session, head, "2027-01-01T06:00:00+00:00")
    add_visit(session, head, "2027-01-05T15:00:00+00:00")

    visits = (await get_membership())["visits"]

    assert [item["visitCount"] for item in visits] == [0, 0, 0, 0, 1, 2]


async def test_visits_of_another_adult_are_not_counted(session, spouse, get_membership):
    add_visit(session, spouse, "2027-01-05T15:00:00+00:00")

    assert (await get_membership())["visits"][-1] == {"month": "2027-01-01", "visitCount": 0}


async def test_autopay_pays_the_dues_on_the_stated_date(session, dues_consent, bill_on, run_job):
    await bill_on("2027-02-01")
    await run_job("run_autopay")
    await bill_on("2027-02-04")

    await run_job("run_autopay")

    assert await session.scalar(select(Invoice.status)) == "paid"


async def test_autopay_ends_with_the_membership(
    dues_consent, apply_change, bill_on, get_membership
):
    cancelled = await apply_change("cancel")

    await bill_on("2027-02-01")

    assert cancelled["management"]["autopayCard"] == {"brand": "visa", "last4": "4242"}
    assert (await get_membership())["management"]["autopayCard"] is None
