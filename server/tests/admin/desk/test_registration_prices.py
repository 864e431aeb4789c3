import pytest
from sqlalchemy import select

from dev.factories.pricing import build_extra, create_promo_code
from fieldhouse.billing.models import Invoice
from tests.support.admin import read_text
from tests.support.desk import read_csv_rows


@pytest.fixture
async def quoted_page(session, admin_client, branch, program, household, ava):
    """The desk's form after choosing Ava, a $10.00 lunch and 15% off $40.00."""
    program.extras = [build_extra("Lunch", 1000)]
    await create_promo_code(session, branch)
    page = await admin_client.get(
        f"/admin/rosters/{program.id}/register?household={household.number}"
    )
    choices = {
        "person_ids": str(ava.id),
        "extras": f"{ava.id}/{program.extras[0]['id']}",
        "promo_code": "summer15",
    }
    return await admin_client.submit_page(page, choices)


async def test_desk_states_a_different_total_before_registering(session, quoted_page):
    assert "Total $44.00" in read_text(quoted_page)
    assert await session.scalar(select(Invoice)) is None


async def test_desk_invoices_the_stated_total(session, admin_client, quoted_page):
    await admin_client.submit_page(quoted_page)

    assert await session.scalar(select(Invoice.total_cents)) == 4400


async def test_roster_shows_extras(admin_client, program, quoted_page):
    await admin_client.submit_page(quoted_page)

    page = await admin_client.get(f"/admin/rosters/details/{program.id}")
    export = await admin_client.get(f"/admin/rosters/{program.id}/exports/roster")

    assert "Lunch: 1" in read_text(page)
    assert [row["Extras"] for row in read_csv_rows(export)] == ["Lunch"]
