from dataclasses import astuple

from sqlalchemy import select

from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.reports.content import Chart, Report, Series, Table, TableRow
from fieldhouse.admin.reports.forms import MembershipForm
from fieldhouse.admin.reports.periods import Period, format_interval_labels
from fieldhouse.admin.reports.report_view import ReportView
from fieldhouse.households.models import MembershipType
from fieldhouse.reports.memberships import list_membership_counts
from fieldhouse.reports.scope import ReportScope


class MembershipReportView(ReportView[MembershipForm]):
    slug = "membership-report"
    title = "Memberships"
    permission = Permission.USE_FRONT_DESK
    form_class = MembershipForm
    periods = (Period.LAST_12_MONTHS, Period.LAST_30_DAYS, Period.LAST_MONTH, Period.LAST_YEAR)
    empty_text = "No household was a member on these dates."
    footnote = (
        "Joined counts sales and renewals. Added counts households that were imported or entered"
        " without a sale. A membership counts as cancelled on its last day. Moved counts changes of"
        " branch or type into this selection, less those out of it. Active includes holds."
    )

    async def prepare_form(self, context: AdminContext, form: MembershipForm) -> None:
        await super().prepare_form(context, form)
        types = await context.session.scalars(select(MembershipType).order_by(MembershipType.name))
        form.membership_type_id.set_choices(create_record_choices(types))

    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: MembershipForm
    ) -> Report:
        counts = await list_membership_counts(
            context.session, scope, membership_type_id=form.membership_type_id.data
        )
        joined_count = sum(item.joined_count for item in counts)
        added_count = sum(item.added_count for item in counts)
        cancelled_count = sum(item.cancelled_count for item in counts)
        moved_count = sum(item.moved_count for item in counts)
        active_count = counts[-1].active_count
        existing_counts = [max(item.active_count - item.joined_count, 0) for item in counts]
        series = [
            Series("Existing", "primary", existing_counts),
            Series("Joined", "blue", [item.joined_count for item in counts]),
            Series("Cancelled", "accent", [-item.cancelled_count for item in counts]),
        ]
        rows = [
            TableRow([start if scope.is_daily else format_date(start, "MMMM y"), *astuple(item)])
            for start, item in zip(scope.interval_starts, counts, strict=True)
        ]
        return Report(
            metrics={
                "Active": active_count,
                "Joined": joined_count,
                "Cancelled": cancelled_count,
                "Net change": f"{joined_count + added_count - cancelled_count + moved_count:+,}",
            },
            chart=Chart("Member households", format_interval_labels(scope), series),
            table=Table(
                text_headings=["Date" if scope.is_daily else "Month"],
                numeric_headings=["Joined", "Added", "Cancelled", "Moved", "Active"],
                rows=rows if any(any(astuple(item)) for item in counts) else [],
                totals=[joined_count, added_count, cancelled_count, moved_count, active_count],
            ),
        )
