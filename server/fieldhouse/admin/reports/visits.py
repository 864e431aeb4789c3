from collections import Counter
from datetime import time
from decimal import Decimal
from itertools import cycle

from babel.dates import format_time

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import LOCALE
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.forms import VisitForm
from fieldhouse.admin.reports.periods import Period
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.admin.reports.values import Value, calculate_percentage
from fieldhouse.reports.scope import ReportScope
from fieldhouse.visits.queries import count_visits_by_hour

_BRANCH_COLORS = ("primary", "accent", "blue", "purple", "green", "muted")


class VisitReportView(ReportView[VisitForm]):
    slug = "visit-report"
    title = "Visits"
    permission = Permission.USE_FRONT_DESK
    form_class = VisitForm
    periods = (Period.LAST_30_DAYS, Period.TODAY, Period.LAST_MONTH, Period.LAST_12_MONTHS)
    empty_text = "Nobody checked in on these dates."
    footnote = "Check-ins and day passes, by the hour at each branch."

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: VisitForm
    ) -> Report:
        weekday: int | None = form.weekday.data or None
        counts_by_branch = await _count_visits_by_branch(context, scope, weekday)
        counts = sum(counts_by_branch.values(), Counter[int]())
        hours = range(min(counts), max(counts) + 1) if counts else range(0)
        day_count = sum(weekday in (None, day.isoweekday()) for day in scope.dates)

        def list_values(visit_count: int) -> list[Value]:
            average = _calculate_daily_average(visit_count, day_count)
            return [visit_count, average, calculate_percentage(visit_count, counts.total())]

        series = [
            Series(name, color, [branch_counts[hour] for hour in hours])
            for (name, branch_counts), color in zip(counts_by_branch.items(), cycle(_BRANCH_COLORS))
        ]
        return Report(
            metrics={
                "Visits": counts.total(),
                "Daily average": _calculate_daily_average(counts.total(), day_count),
                "Busiest hour": _format_hour(counts.most_common(1)[0][0]) if counts else None,
                "Days": day_count,
            },
            chart=Chart("Visits by hour", [_format_hour(hour) for hour in hours], series),
            table=Table(
                text_headings=["Hour"],
                numeric_headings=["Visits", "Daily average", "% of visits"],
                rows=[TableRow([_format_hour(hour), *list_values(counts[hour])]) for hour in hours],
                totals=list_values(counts.total()),
            ),
        )


async def _count_visits_by_branch(
    context: AdminContext, scope: ReportScope, weekday: int | None
) -> dict[str, Counter[int]]:
    """Return the visit counts by branch name and local hour."""
    return {
        branch.name: Counter(
            await count_visits_by_hour(
                context.session,
                branch=branch,
                first_day=scope.first_date,
                last_day=scope.last_date,
                iso_weekday=weekday,
            )
        )
        for branch in scope.branches
    }


def _calculate_daily_average(visit_count: int, day_count: int) -> Decimal | None:
    return round(Decimal(visit_count) / day_count, 1) if day_count else None


def _format_hour(hour: int) -> str:
    return format_time(time(hour), "h a", locale=LOCALE)
