import re
from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.admin import create_branch_admin
from dev.factories.attendance import create_staffed_occurrence
from dev.factories.billing import create_card_payment
from dev.factories.catalog import create_program
from fieldhouse.admin.models import AuditEntry
from fieldhouse.admin.registry import VIEWS
from fieldhouse.admin.reports import report_view
from fieldhouse.admin.reports.values import Money, format_headline
from fieldhouse.memberships.models import TermOrigin
from fieldhouse.memberships.terms import open_term
from fieldhouse.visits.models import Visit
from tests.support.admin import read_text
from tests.support.desk import read_sheet

REPORT_URLS = [view.url for view in VIEWS if isinstance(view, report_view.ReportView)]


@pytest.fixture
async def report_data(session, gateway, branch, household, ava, invoice, card):
    """One row for every report, at `branch`."""
    await create_card_payment(session, gateway, invoice, card, amount_cents=1050)
    await open_term(session, household, origin=TermOrigin.SALE, starts_on=date(2027, 1, 1))
    await create_staffed_occurrence(session, branch, persons=[ava])
    session.add(Visit(branch_id=branch.id))


async def test_every_chart_fits_the_content_security_policy(admin_client, report_data):
    for url in REPORT_URLS:
        response = await admin_client.get(url)

        assert 'class="bar"' in response.text
        assert not re.search(r"<style| style=|<script(?![^>]* src=\"/static/)", response.text)


async def test_every_report_omits_other_branches(
    session, create_admin_client, other_branch, report_data
):
    client = await create_admin_client(await create_branch_admin(session, other_branch))

    for url in REPORT_URLS:
        assert "Nothing to report" in (await client.get(url)).text


async def test_bars_have_the_color_of_their_series(admin_client, report_data):
    response = await admin_client.get("/admin/revenue-report")

    assert '<g class="color-other"><g class="bars">' in response.text


async def test_markup_in_a_chart_stays_text(admin_client, branch, report_data):
    branch.name = "<injected>"

    response = await admin_client.get("/admin/visit-report")

    assert "9 AM · &lt;injected&gt;: 1" in response.text
    assert "<injected>" not in response.text


async def test_another_branch_cannot_be_exported(admin_client, other_branch):
    response = await admin_client.get(f"/admin/revenue-report/export?branch_id={other_branch.id}")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "path",
    [
        "revenue-report?first_date=2020-01-01",
        "revenue-report?first_date=2027-02-01",
        "cash-up-report?last_date=tomorrow",
        "unpaid-report?min_days_overdue=5",
        "membership-report?membership_type_id=unknown",
        "enrollment-report?kind=rental",
        "attendance-report?category=%00",
        "visit-report?weekday=8",
    ],
)
async def test_invalid_filter_is_marked(admin_client, path):
    response = await admin_client.get(f"/admin/{path}")

    assert response.status_code == 422
    assert response.text.count('aria-invalid="true"') == 1


async def test_excel_export_has_numeric_amounts(admin_client, report_data):
    response = await admin_client.get("/admin/revenue-report/export?format=xlsx")

    assert read_sheet(response.content)["B2"].value == 10.5


async def test_export_is_audited(session, admin_client):
    await admin_client.get("/admin/cash-up-report/export")

    entry = await session.scalar(select(AuditEntry).filter_by(action="Export report"))
    assert entry.details == "Cash-up, Jan 12, 2027"


async def test_totals_cover_every_page(session, admin_client, branch, monkeypatch):
    monkeypatch.setattr(report_view, "PAGE_SIZE", 1)
    await create_program(session, branch, title="Archery", capacity=5)
    await create_program(session, branch, title="Boxing", capacity=7)

    text = read_text(await admin_client.get("/admin/enrollment-report?page=2"))

    assert "Archery" not in text
    assert "Boxing" in text
    assert "Total 12" in text


@pytest.mark.parametrize(
    ("cents", "expected_text"),
    [(999_999, "$9,999.99"), (4_123_456, "$41.2K"), (184_000_000, "$1.84M")],
)
def test_large_headline_is_abbreviated(cents, expected_text):
    assert format_headline(Money(cents), "USD") == expected_text
