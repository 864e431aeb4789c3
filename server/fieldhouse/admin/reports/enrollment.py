from collections.abc import Callable, Sequence

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.forms import EnrollmentForm
from fieldhouse.admin.reports.periods import Period
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.admin.reports.values import Value, calculate_percentage
from fieldhouse.reports.enrollment import Enrollment, list_enrollments
from fieldhouse.reports.scope import ReportScope


class EnrollmentReportView(ReportView[EnrollmentForm]):
    slug = "enrollment-report"
    title = "Enrollment"
    permission = Permission.USE_FRONT_DESK
    form_class = EnrollmentForm
    periods = (
        Period.NEXT_12_MONTHS,
        Period.NEXT_30_DAYS,
        Period.LAST_30_DAYS,
        Period.LAST_12_MONTHS,
    )
    empty_text = "Nothing of this type runs on these dates."
    footnote = (
        "Spots are counted as they stand now, and a class adds up its dates."
        " Drafts and anything cancelled are left out."
    )

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: EnrollmentForm
    ) -> Report:
        enrollments = await list_enrollments(
            context.session, scope, kind=form.kind.data, category=form.category.data
        )
        totals = _sum_spots(enrollments)
        return Report(
            metrics={
                label: totals[label] for label in ("Enrolled", "% full", "Open", "Waitlisted")
            },
            chart=_build_chart(enrollments),
            table=Table(
                text_headings=["Title", "Branch", "Starts"],
                numeric_headings=list(totals),
                rows=[_build_row(enrollment) for enrollment in enrollments],
                totals=list(totals.values()),
            ),
        )


def _sum_spots(enrollments: Sequence[Enrollment]) -> dict[str, Value]:
    capacity = sum(item.capacity for item in enrollments)
    enrolled_count = sum(item.enrolled_count for item in enrollments)
    return {
        "Capacity": capacity,
        "Enrolled": enrolled_count,
        "Open": sum(item.open_count for item in enrollments),
        "Waitlisted": sum(item.waitlisted_count for item in enrollments),
        "% full": calculate_percentage(enrolled_count, capacity),
    }


def _build_row(item: Enrollment) -> TableRow:
    return TableRow(
        [item.title, item.branch_name, item.starts_on, *_sum_spots([item]).values()],
        url=build_record_url("rosters", item.offering_id) if item.offering_id else None,
    )


def _build_chart(enrollments: Sequence[Enrollment]) -> Chart:
    categories = sorted({item.category for item in enrollments})

    def sum_by_category(get_count: Callable[[Enrollment], int]) -> list[int]:
        return [
            sum(get_count(item) for item in enrollments if item.category is category)
            for category in categories
        ]

    series = [
        Series("Enrolled", "primary", sum_by_category(lambda item: item.enrolled_count)),
        Series("Open", "muted", sum_by_category(lambda item: item.open_count)),
        Series("Waitlisted", "accent", sum_by_category(lambda item: item.waitlisted_count)),
    ]
    labels = [format_label(category) for category in categories]
    return Chart("Spots by category", labels, series, is_horizontal=True)
