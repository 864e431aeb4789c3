"""What a view, form page or route requires, and which accounts have it."""

from enum import Enum, auto

from fieldhouse.admin.models import AdminAccount


class Permission(Enum):
    # Members, sessions, registrations, rosters, invoices and desk payments.
    USE_FRONT_DESK = auto()
    MANAGE_CATALOG = auto()
    MANAGE_STAFF = auto()
    SEND_MESSAGES = auto()
    READ_INCIDENTS = auto()
    # Health details, contacts and the do-not-release list.
    READ_SAFETY_SHEETS = auto()
    ISSUE_REFUNDS = auto()
    # Without it, aid appears only within one combined Discount line.
    MANAGE_FINANCIAL_AID = auto()
    EXPORT_DATA = auto()
    # A branch's settings, imports, deletion requests and logs.
    MANAGE_BRANCH = auto()
    # What every branch shares: admins, membership types and new branches.
    MANAGE_INSTALLATION = auto()


def get_permissions(account: AdminAccount) -> set[Permission]:
    """Return what `account` may do. `AdminContext.match_branch` limits it to their branches."""
    if account.has_all_branches:
        return set(Permission)
    return set(Permission) - {Permission.MANAGE_INSTALLATION}
