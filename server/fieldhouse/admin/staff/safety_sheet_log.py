from typing import Any

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import contains_eager

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.search import match_every_word, match_word
from fieldhouse.households.models import Person

_NAME_COLUMNS = (Person.first_name, Person.last_name)


def _match_download_word(word: str) -> ColumnElement[bool]:
    """Match by ids, because an OR of the joined tables' columns could use no search index."""
    user_ids = select(User.id).join(User.person).where(match_word(_NAME_COLUMNS, word))
    occurrence_ids = (
        select(Occurrence.id).join(Occurrence.offering).where(match_word((Offering.title,), word))
    )
    return or_(
        SafetySheetDownload.user_id.in_(user_ids.correlate(None)),
        SafetySheetDownload.occurrence_id.in_(occurrence_ids.correlate(None)),
    )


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
    search_columns = (*_NAME_COLUMNS, Offering.title)
    filters = (BranchFilter(Offering.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_every_word(term, _match_download_word)

    def select_records(self, context: AdminContext) -> Select[Any]:
        statement = super().select_records(context).join(SafetySheetDownload.user).join(User.person)
        return statement.join(SafetySheetDownload.occurrence).join(Occurrence.offering)
