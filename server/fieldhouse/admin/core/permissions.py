"""What a view, form page or route requires, and which accounts have it."""

from enum import Enum, auto

from fieldhouse.admin.models import AdminAccount, AdminRole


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
    # Money across households, such as the payment export.
    READ_FINANCES = auto()
    EXPORT_DATA = auto()
    # A branch's settings, imports, deletion requests and logs.
    MANAGE_BRANCH = auto()
    # What every branch shares: admins, membership types and new branches.
    MANAGE_INSTALLATION = auto()


# A new permission belongs to administrators only until it is listed for another role.
PERMISSIONS_BY_ROLE = {
    AdminRole.FRONT_DESK: {Permission.USE_FRONT_DESK},
    AdminRole.PROGRAM_MANAGER: {
        Permission.USE_FRONT_DESK,
        Permission.MANAGE_CATALOG,
        Permission.MANAGE_STAFF,
        Permission.SEND_MESSAGES,
        Permission.READ_INCIDENTS,
        Permission.READ_SAFETY_SHEETS,
        Permission.EXPORT_DATA,
    },
    AdminRole.FINANCE: {
        Permission.USE_FRONT_DESK,
        Permission.ISSUE_REFUNDS,
        Permission.MANAGE_FINANCIAL_AID,
        Permission.READ_FINANCES,
        Permission.EXPORT_DATA,
    },
    AdminRole.ADMINISTRATOR: set(Permission),
}


def get_permissions(account: AdminAccount) -> set[Permission]:
    """Return what `account` may do. `AdminContext.match_branch` limits it to their branches."""
    permissions = PERMISSIONS_BY_ROLE[account.role]
    if account.has_all_branches:
        return permissions
    return permissions - {Permission.MANAGE_INSTALLATION}
