from collections import Counter

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.forms import CategoryForm
from fieldhouse.admin.reports.periods import Period, format_interval_labels
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.admin.reports.values import Value, calculate_percentage
from fieldhouse.reports.attendance import Outcome, count_attendance
from fieldhouse.reports.scope import ReportScope

_LABEL_AND_COLOR_BY_OUTCOME = {
    Outcome.ATTENDED: ("Attended", "primary"),
    Outcome.EXCUSED: ("Excused", "blue"),
    Outcome.NO_SHOW: ("No-shows", "accent"),
    Outcome.UNMARKED: ("Not marked", "muted"),
}


class AttendanceReportView(ReportView[CategoryForm]):
    slug = "attendance-report"
    title = "Attendance"
    permission = Permission.USE_FRONT_DESK
    form_class = CategoryForm
    periods = (Period.LAST_30_DAYS, Period.TODAY, Period.LAST_MONTH, Period.LAST_12_MONTHS)
    empty_text = "Nobody was expected at a class or program on these dates."
    footnote = (
        "Attended includes late arrivals. An absence is excused if the household reported it, and"
        " a no-show otherwise. The percentage leaves out people who were not marked."
    )

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: CategoryForm
    ) -> Report:
        counts = await count_attendance(context.session, scope, category=form.category.data)
        totals = _summarize_outcomes(sum(counts.by_interval.values(), Counter[Outcome]()))
        series = [
            Series(label, color, [outcomes[outcome] for outcomes in counts.by_interval.values()])
            for outcome, (label, color) in _LABEL_AND_COLOR_BY_OUTCOME.items()
        ]
        metric_labels = ("% attended", "Attended", "No-shows", "Not marked")
        return Report(
            metrics={label: totals[label] for label in metric_labels},
            chart=Chart("People expected", format_interval_labels(scope), series),
            table=Table(
                text_headings=["Title", "Branch"],
                numeric_headings=list(totals),
                rows=[
                    TableRow([title, branch_name, *_summarize_outcomes(outcomes).values()])
                    for (title, branch_name), outcomes in counts.by_offering.items()
                ],
                totals=list(totals.values()),
            ),
        )


def _summarize_outcomes(outcomes: Counter[Outcome]) -> dict[str, Value]:
    known_count = outcomes.total() - outcomes[Outcome.UNMARKED]
    return {
        "Expected": outcomes.total(),
        **{label: outcomes[key] for key, (label, _color) in _LABEL_AND_COLOR_BY_OUTCOME.items()},
        "% attended": calculate_percentage(outcomes[Outcome.ATTENDED], known_count),
    }
