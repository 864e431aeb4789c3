"""Every view of the back office. Within a section, the sidebar keeps this order."""

from typing import Any

from fieldhouse.admin.accounts.own_account import OwnAccountView
from fieldhouse.admin.accounts.views import AdminAccountView
from fieldhouse.admin.audit_log.views import AuditLogView
from fieldhouse.admin.branches.branches import BranchView
from fieldhouse.admin.branches.membership_types import MembershipTypeView
from fieldhouse.admin.branches.updates import BranchUpdateView
from fieldhouse.admin.core.views import PageView, RecordView

VIEWS: list[type[RecordView[Any]] | type[PageView]] = [
    BranchUpdateView,
    BranchView,
    MembershipTypeView,
    AdminAccountView,
    AuditLogView,
    OwnAccountView,
]
