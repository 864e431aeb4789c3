from collections import Counter
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from fieldhouse.admin.billing.payment_export import PAID_OUT_LABEL
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.period_form import PeriodForm
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.admin.models import AdminAccount
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.periods import Period
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.admin.reports.values import Money, Value
from fieldhouse.billing.models import PaymentMethod
from fieldhouse.reports.cash_up import ClerkTotals, list_clerk_totals
from fieldhouse.reports.scope import ReportScope

_COLOR_BY_METHOD = {
    PaymentMethod.CARD: "primary",
    PaymentMethod.CASH: "accent",
    PaymentMethod.CHECK: "blue",
    PaymentMethod.CARD_TERMINAL: "purple",
    None: "muted",
}


class CashUpReportView(ReportView[PeriodForm]):
    slug = "cash-up-report"
    title = "Cash-up"
    permission = Permission.USE_FRONT_DESK
    form_class = PeriodForm
    periods = (Period.TODAY, Period.YESTERDAY, Period.LAST_30_DAYS, Period.LAST_MONTH)
    empty_text = "There are no takings to count on these dates."
    footnote = (
        "A refund paid out at the desk counts for whoever paid it out, and a reversal for whoever"
        " took the payment. Only finance and administrators see other clerks' takings."
    )

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: PeriodForm
    ) -> Report:
        clerk_id = None if context.has_permission(Permission.READ_FINANCES) else context.account.id
        clerk_totals = await list_clerk_totals(context.session, scope, clerk_id=clerk_id)
        accounts = await context.session.execute(select(AdminAccount.id, AdminAccount.name))
        names = {account.id: account.name for account in accounts}
        clerk_totals.sort(key=lambda item: _format_clerk(item, names))
        totals = _sum_clerk_totals(clerk_totals)
        rows = []
        for item in clerk_totals:
            labels = [_format_clerk(item, names), _format_method(item.method)]
            rows.append(TableRow([*labels, *_sum_clerk_totals([item]).values()]))
        return Report(
            metrics={label: totals[label] for label in ("Net", "Taken", "Refunded", "Reversed")},
            chart=_build_chart(clerk_totals, names),
            table=Table(
                text_headings=["Clerk", "Method"],
                numeric_headings=list(totals),
                rows=rows,
                totals=list(totals.values()),
            ),
        )


def _sum_clerk_totals(clerk_totals: Sequence[ClerkTotals]) -> dict[str, Value]:
    return {
        "Payments": sum(item.payment_count for item in clerk_totals),
        "Taken": Money(sum(item.taken_cents for item in clerk_totals)),
        "Refunded": Money(sum(item.refunded_cents for item in clerk_totals)),
        "Reversed": Money(sum(item.reversed_cents for item in clerk_totals)),
        "Net": Money(sum(item.net_cents for item in clerk_totals)),
    }


def _build_chart(clerk_totals: Sequence[ClerkTotals], names: Mapping[UUID, str]) -> Chart:
    cents: Counter[tuple[str, PaymentMethod | None]] = Counter()
    for item in clerk_totals:
        cents[_format_clerk(item, names), item.method] += item.net_cents
    clerks = sorted({clerk for clerk, _method in cents})
    series = [
        Series(_format_method(method), color, [cents[clerk, method] for clerk in clerks])
        for method, color in _COLOR_BY_METHOD.items()
        if any(item.method == method for item in clerk_totals)
    ]
    return Chart("Net takings by clerk", clerks, series, is_money=True, is_horizontal=True)


def _format_clerk(clerk_totals: ClerkTotals, names: Mapping[UUID, str]) -> str:
    if clerk_totals.clerk_id:
        return names[clerk_totals.clerk_id]
    return "Online" if clerk_totals.method == PaymentMethod.CARD else "Not recorded"


def _format_method(method: PaymentMethod | None) -> str:
    return format_label(method) if method else PAID_OUT_LABEL
