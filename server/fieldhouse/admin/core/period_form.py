"""The dates and branch of a report or an export."""

from wtforms import Form, ValidationError

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.reports.scope import ReportScope

MAX_DAY_COUNT = 366


class ScopeForm(Form):
    """A choice of branch. The scope's only date is today."""

    branch_id = BranchField(is_required=False, blank_label="All my branches")

    def list_branches(self, context: AdminContext) -> list[Branch]:
        branch_id = self.branch_id.data
        return [context.get_branch(branch_id)] if branch_id else context.branches

    def build_scope(self, context: AdminContext) -> ReportScope:
        today = get_current_date(context.default_timezone)
        return ReportScope(self.list_branches(context), today, today)


class PeriodForm(ScopeForm):
    first_date = DateField("From")
    last_date = DateField("To")

    def validate_last_date(self, field: DateField) -> None:
        if self.first_date.data is None:
            return
        day_count = (field.data - self.first_date.data).days + 1
        if day_count < 1:
            raise ValidationError("Choose a date on or after the first one.")
        if day_count > MAX_DAY_COUNT:
            raise ValidationError(f"Choose up to {MAX_DAY_COUNT} days at a time.")

    def build_scope(self, context: AdminContext) -> ReportScope:
        return ReportScope(self.list_branches(context), self.first_date.data, self.last_date.data)
