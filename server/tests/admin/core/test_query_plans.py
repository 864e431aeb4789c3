import pytest
from sqlalchemy import text

from fieldhouse.core.database import disable_generic_plans


@pytest.mark.parametrize(
    "path",
    [
        "/admin/sessions/list",
        "/admin/revenue-report",
        "/admin/revenue-report/export?format=csv",
        "/admin/payments/exports/ledger?format=csv&first_date=2027-01-01&last_date=2027-01-31",
    ],
)
@pytest.mark.usefixtures("branch")
async def test_filtered_page_disables_generic_plans(admin_client, record_statements, path):
    with record_statements() as statements:
        await admin_client.get(path)

    assert any("force_custom_plan" in statement for statement in statements)


async def test_generic_plans_are_disabled_in_the_transaction(session):
    await disable_generic_plans(session)

    assert await session.scalar(text("SHOW plan_cache_mode")) == "force_custom_plan"
