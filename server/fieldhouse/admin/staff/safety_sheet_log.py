from typing import Any

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import contains_eager

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.households.models import Person


class SafetySheetLogView(RecordView[SafetySheetDownload]):
    model = SafetySheetDownload
    slug = "safety-sheet-log"
    title = "Safety sheet log"
    group = Group.STAFF
    permission = Permission.MANAGE_BRANCH
    list_template = "staff/safety_sheet_log.html"
    load_options = (
        contains_eager(SafetySheetDownload.user).contains_eager(User.person),
        contains_eager(SafetySheetDownload.occurrence)
        .contains_eager(Occurrence.offering)
        .joinedload(Offering.branch),
    )
    ordering = (SafetySheetDownload.downloaded_at.desc(), SafetySheetDownload.id.desc())
    search_columns = (Person.first_name, Person.last_name, Offering.title)
    filters = (BranchFilter(Offering.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def select_records(self, context: AdminContext) -> Select[Any]:
        statement = super().select_records(context).join(SafetySheetDownload.user).join(User.person)
        return statement.join(SafetySheetDownload.occurrence).join(Occurrence.offering)
