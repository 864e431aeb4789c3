"""The statements of each wizard step, which a spike multiplies by the number of households."""

from types import SimpleNamespace

import pytest

from dev.factories.forms import create_form
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.health.records import update_health_record
from tests.support.checkout import post_checkout, post_signature, put_health
from tests.support.orders import build_item, post_order

# Each count includes authentication. An order of one offering runs one statement less, because it
# needs no read of the overlaps between its items.
EXPECTED_STATEMENT_COUNTS = {"order": 14, "forms": 4, "health": 5, "checkout": 24}


@pytest.fixture
async def form(session, branch, weeks):
    form = await create_form(session, branch)
    session.add_all(OfferingForm(offering_id=week.id, form_id=form.id) for week in weeks)
    return form


@pytest.fixture(autouse=True)
async def health_record(session, ava):
    await update_health_record(session, person_id=ava.id, allergies=["Peanuts"])


@pytest.mark.parametrize("week_count", [2, 3])
async def test_the_counts_do_not_grow_with_the_order(
    client, weeks, form, ava, card, record_statements, week_count
):
    client.headers["Prefer"] = "return=representation"
    counts = {}

    async def run_step(name, request):
        with record_statements() as statements:
            response = (await request).raise_for_status()
        counts[name] = len(statements)
        return response.json()

    items = [build_item(week, ava) for week in weeks[:week_count]]
    state = await run_step("order", post_order(client, *items))
    hold = SimpleNamespace(**state["registration"])
    await run_step("forms", post_signature(client, hold, ava, form))
    await run_step("health", put_health(client, hold, ava))
    await run_step("checkout", post_checkout(client, hold, card, total_cents=state["totalCents"]))

    assert counts == EXPECTED_STATEMENT_COUNTS
