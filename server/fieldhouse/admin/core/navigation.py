"""The sidebar's groups, and the tabs of the group that a request belongs to."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum
from typing import TYPE_CHECKING

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.urls import get_view_slug

if TYPE_CHECKING:
    from fieldhouse.admin.core.views import View


class Group(Enum):
    """In the sidebar's order. `icon` is the id of a symbol in static/admin/icons.svg."""

    TODAY = "Today", "home-outline"
    CHECK_IN = "Check-in", "barcode-scan"
    MEMBERS = "Members", "account-multiple-outline"
    CALENDAR = "Calendar", "calendar-blank-outline"
    CATALOG = "Catalog", "whistle-outline"
    REGISTRATIONS = "Registrations", "clipboard-text-outline"
    BILLING = "Billing", "credit-card-outline"
    MESSAGES = "Messages", "bullhorn-outline"
    STAFF = "Staff", "badge-account-outline"
    REPORTS = "Reports", "chart-bar"
    SETUP = "Setup", "cog-outline"

    def __init__(self, label: str, icon: str) -> None:
        self.label = label
        self.icon = icon


@dataclass(frozen=True)
class Navigation:
    # The views that the admin may open.
    views: Sequence["View"]
    current_view: "View"

    @property
    def groups(self) -> list[Group]:
        return [group for group in Group if self.list_tabs(group)]

    def list_tabs(self, group: Group | None) -> list["View"]:
        return [view for view in self.views if group and view.group is group]


def build_navigation(context: AdminContext) -> Navigation:
    all_views: Sequence[View] = context.request.app.state.admin_views
    slug = get_view_slug(context.request.url.path)
    return Navigation(
        views=[view for view in all_views if context.has_permission(view.permission)],
        current_view=next(view for view in all_views if view.slug == slug),
    )
