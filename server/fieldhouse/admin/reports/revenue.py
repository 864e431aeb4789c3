from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.period_form import PeriodForm
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.periods import Period, format_interval_labels
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.admin.reports.values import Money, Value, calculate_percentage
from fieldhouse.reports.revenue import Revenue, load_revenue, sum_balances, sum_discounts
from fieldhouse.reports.scope import ReportScope


class RevenueReportView(ReportView[PeriodForm]):
    slug = "revenue-report"
    title = "Revenue"
    permission = Permission.READ_FINANCES
    form_class = PeriodForm
    periods = (Period.LAST_12_MONTHS, Period.LAST_30_DAYS, Period.LAST_MONTH, Period.LAST_YEAR)
    empty_text = "No money was taken or refunded on these dates."
    footnote = (
        "Collected is payments less reversals, and Net equals the total of the payment export."
        " A transfer moves money between categories on its own date."
        " Aid, discounts and unpaid amounts are those of the invoices issued on these dates."
    )

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: PeriodForm
    ) -> Report:
        revenues = await load_revenue(context.session, scope)
        total = Revenue(
            collected_cents=sum(revenue.collected_cents for revenue in revenues.values()),
            refunded_cents=sum(revenue.refunded_cents for revenue in revenues.values()),
        )
        series, rows = [], []
        for category, revenue in revenues.items():
            label = format_label(category)
            cents = [revenue.net_cents_by_interval.get(day, 0) for day in scope.interval_starts]
            series.append(Series(label, category, cents))
            rows.append(TableRow([label, *_list_amounts(revenue, total)], color=category))
        return Report(
            metrics={
                "Collected": Money(total.collected_cents),
                "Refunded": Money(total.refunded_cents),
                "Aid and discounts": Money(await sum_discounts(context.session, scope)),
                "Unpaid": Money(await sum_balances(context.session, scope)),
            },
            chart=Chart("Net revenue", format_interval_labels(scope), series, is_money=True),
            table=Table(
                text_headings=["Category"],
                numeric_headings=["Collected", "Refunded", "Net", "% of net"],
                rows=rows,
                totals=_list_amounts(total, total),
            ),
        )


def _list_amounts(revenue: Revenue, total: Revenue) -> list[Value]:
    return [
        Money(revenue.collected_cents),
        Money(revenue.refunded_cents),
        Money(revenue.net_cents),
        calculate_percentage(revenue.net_cents, total.net_cents),
    ]
