from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.models import AUDIT_SEARCH_COLUMNS, AuditEntry


class AuditLogView(RecordView[AuditEntry], model=AuditEntry):
    slug = "audit-log"
    name_plural = "Audit log"
    category = Section.SETUP
    icon = "history"
    list_template = "audit_log/list.html"
    can_view_details = False
    load_options = (joinedload(AuditEntry.account), joinedload(AuditEntry.branch))
    ordering = (AuditEntry.created_at.desc(), AuditEntry.id.desc())
    search_columns = AUDIT_SEARCH_COLUMNS
    column_filters = (BranchFilter(AuditEntry.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(AuditEntry.branch_id)
