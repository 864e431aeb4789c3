import pytest
from sqlalchemy import insert

from dev.factories.billing import create_open_invoice
from dev.factories.households import create_child
from dev.factories.users import create_household_head
from fieldhouse.admin.core.lists import COUNT_LOOKAHEAD
from fieldhouse.branches.models import BranchUpdate
from tests.support.admin import read_text


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("jose garcia", True),
        ("GARCÍA, José", True),
        ("arci", True),
        ("007", True),
        ("jo g", True),
        ("os", False),
        ("jose whitfield", False),
        ("%", False),
        ("j_se", False),
    ],
)
async def test_search_matches_every_word_ignoring_case_and_accents(
    session, admin_client, household, search, expected
):
    await create_child(
        session, household, first_name="José", last_name="García", member_number="007"
    )

    response = await admin_client.get("/admin/people/list", params={"search": search})

    assert ("José García" in read_text(response)) is expected


@pytest.mark.parametrize(("page", "expected"), [(1, "1–50 of 500 or more"), (11, "501–520 of 520")])
async def test_count_stops_a_fixed_distance_past_the_page(
    session, admin_client, branch, page, expected
):
    row = {"branch_id": branch.id, "title": "Update", "body": "Text"}
    await session.execute(insert(BranchUpdate), [row] * (COUNT_LOOKAHEAD + 20))

    response = await admin_client.get("/admin/updates/list", params={"page": page})

    assert expected in read_text(response)


@pytest.mark.parametrize("slug", ["households", "people", "logins"])
async def test_statement_count_does_not_grow_with_the_rows(
    session, admin_client, branch, head, record_statements, slug
):
    with record_statements() as statements_for_one_row:
        await admin_client.get(f"/admin/{slug}/list")
    await create_household_head(session, branch)

    with record_statements() as statements_for_two_rows:
        await admin_client.get(f"/admin/{slug}/list")

    assert len(statements_for_two_rows) == len(statements_for_one_row)


async def test_search_covers_every_status_by_default(session, admin_client, head):
    invoice = await create_open_invoice(session, head, amount_cents=4500)
    page = await admin_client.get(f"/admin/invoices/{invoice.id}/record-payment")
    await admin_client.submit_page(page)

    response = await admin_client.get("/admin/invoices/list", params={"search": invoice.number})

    assert "Paid $45.00 $0.00" in read_text(response)


async def test_markup_in_a_name_stays_text(admin_client, head, household):
    head.person.first_name = household.name = "<b>Dana</b>"

    response = await admin_client.get(f"/admin/households/details/{household.id}")

    assert "&lt;b&gt;Dana" in response.text
    assert "<b>" not in response.text
