from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.form_page import FORM_METHODS
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.urls import build_view_url
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.forms import UnpaidForm
from fieldhouse.admin.reports.reminders import SendReminders
from fieldhouse.admin.reports.report_view import ReportView, get_filter_parameters
from fieldhouse.admin.reports.values import Money, Value
from fieldhouse.core.errors import NotFoundError
from fieldhouse.reports.scope import ReportScope
from fieldhouse.reports.unpaid import HouseholdBalance, UnpaidFilter, list_balances

# In the order of HouseholdBalance.cents_by_age.
AGE_LABELS = ("Not yet due", "1–30 days", "31–60 days", "61–90 days", "Over 90 days")


class UnpaidReportView(ReportView[UnpaidForm]):
    slug = "unpaid-report"
    title = "Unpaid"
    permission = Permission.READ_FINANCES
    form_class = UnpaidForm
    empty_text = "No unpaid invoice matches these filters."
    footnote = "Balances are as of today, by days past the due date, with the oldest first."

    def add_routes(self, router: APIRouter) -> None:
        super().add_routes(router)
        router.add_api_route("/remind", self.serve_reminders, methods=FORM_METHODS)

    async def serve_reminders(
        self, context: CurrentContext, household_id: UUID | None = None
    ) -> Response:
        form = await self.load_form(context)
        if not form.validate():
            raise NotFoundError
        branch_ids = form.build_scope(context).branch_ids
        unpaid_filter = UnpaidFilter(branch_ids, form.min_days_overdue.data, household_id)
        return_url = f"{self.url}?{urlencode(get_filter_parameters(form))}"
        return await SendReminders(context, unpaid_filter, return_url).handle_request()

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: UnpaidForm
    ) -> Report:
        unpaid_filter = UnpaidFilter(scope.branch_ids, form.min_days_overdue.data)
        balances = await list_balances(context.session, unpaid_filter)
        cents_by_age = [
            sum(balance.cents_by_age[index] for balance in balances)
            for index in range(len(AGE_LABELS))
        ]
        current_cents, *overdue_cents = cents_by_age
        series = [
            Series("Not yet due", "primary", [current_cents] + [0] * len(overdue_cents)),
            Series("Overdue", "accent", [0, *overdue_cents]),
        ]
        can_remind = any(balance.can_be_reminded for balance in balances)
        return Report(
            metrics={
                "Overdue": Money(sum(overdue_cents)),
                "Over 90 days": Money(overdue_cents[-1]),
                "Not yet due": Money(current_cents),
                "Households": sum(balance.household_id is not None for balance in balances),
            },
            chart=Chart("Unpaid by age", AGE_LABELS, series, is_money=True, is_horizontal=True),
            table=Table(
                text_headings=["Household", "Number", "Reminded"],
                numeric_headings=[*AGE_LABELS, "Balance"],
                rows=[self._build_row(balance, form) for balance in balances],
                totals=[*map(Money, cents_by_age), Money(sum(cents_by_age))],
            ),
            action=("Send reminders", self._build_reminder_url(form)) if can_remind else None,
        )

    def _build_row(self, balance: HouseholdBalance, form: UnpaidForm) -> TableRow:
        values: list[Value] = [
            balance.name or "Guests",
            balance.number,
            balance.reminder_date,
            *map(Money, balance.cents_by_age),
            Money(sum(balance.cents_by_age)),
        ]
        if balance.household_id is None:
            return TableRow(values)
        reminder_url = self._build_reminder_url(form, household_id=balance.household_id)
        return TableRow(
            values,
            url=build_view_url("invoices", household_id=balance.household_id),
            action=("Remind", reminder_url) if balance.can_be_reminded else None,
        )

    def _build_reminder_url(self, form: UnpaidForm, **query: UUID) -> str:
        return build_view_url(self.slug, "remind", **get_filter_parameters(form), **query)
