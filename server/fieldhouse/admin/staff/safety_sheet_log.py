from typing import Any

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import contains_eager

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.households.models import Person


class SafetySheetLogView(RecordView[SafetySheetDownload], model=SafetySheetDownload):
    slug = "safety-sheet-log"
    name_plural = "Safety sheet log"
    category = Section.SETUP
    icon = "first-aid-kit"
    list_template = "staff/safety_sheet_log.html"
    can_view_details = False
    load_options = (
        contains_eager(SafetySheetDownload.user).contains_eager(User.person),
        contains_eager(SafetySheetDownload.occurrence)
        .contains_eager(Occurrence.offering)
        .joinedload(Offering.branch),
    )
    ordering = (SafetySheetDownload.downloaded_at.desc(), SafetySheetDownload.id.desc())
    search_columns = (Person.first_name, Person.last_name, Offering.title)
    column_filters = (BranchFilter(Offering.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def select_records(self, context: AdminContext) -> Select[Any]:
        statement = super().select_records(context).join(SafetySheetDownload.user).join(User.person)
        return statement.join(SafetySheetDownload.occurrence).join(Occurrence.offering)
