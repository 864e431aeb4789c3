from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.orm import joinedload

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
    """Match each table in its own subquery: an OR across two tables can use no index."""
    ids = select(SafetySheetDownload.id).correlate(None)
    by_user = ids.join(SafetySheetDownload.user).join(User.person)
    by_offering = ids.join(SafetySheetDownload.occurrence).join(Occurrence.offering)
    return SafetySheetDownload.id.in_(
        union_all(
            by_user.where(match_word(_NAME_COLUMNS, word)),
            by_offering.where(match_word([Offering.title], word)),
        )
    )


class SafetySheetLogView(RecordView[SafetySheetDownload]):
    model = SafetySheetDownload
    slug = "safety-sheet-log"
    title = "Safety sheet log"
    group = Group.STAFF
    permission = Permission.MANAGE_BRANCH
    list_template = "staff/safety_sheet_log.html"
    load_options = (
        joinedload(SafetySheetDownload.user).joinedload(User.person),
        joinedload(SafetySheetDownload.occurrence)
        .joinedload(Occurrence.offering)
        .joinedload(Offering.branch),
    )
    ordering = (SafetySheetDownload.downloaded_at.desc(), SafetySheetDownload.id.desc())
    search_columns = (*_NAME_COLUMNS, Offering.title)
    filters = (BranchFilter(SafetySheetDownload.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(SafetySheetDownload.branch_id)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_every_word(term, _match_download_word)
