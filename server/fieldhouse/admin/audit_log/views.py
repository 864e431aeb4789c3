from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AUDIT_SEARCH_COLUMNS, AuditEntry


class AuditLogView(RecordView[AuditEntry]):
    model = AuditEntry
    slug = "audit-log"
    title = "Audit log"
    group = Group.SETUP
    permission = Permission.MANAGE_BRANCH
    list_template = "audit_log/list.html"
    load_options = (joinedload(AuditEntry.account), joinedload(AuditEntry.branch))
    ordering = (AuditEntry.created_at.desc(), AuditEntry.id.desc())
    search_columns = AUDIT_SEARCH_COLUMNS
    filters = (BranchFilter(AuditEntry.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(AuditEntry.branch_id)
