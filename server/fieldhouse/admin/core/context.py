"""The signed-in admin and the resources of their request."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_parent
from starlette.requests import Request

from fieldhouse.admin.core.permissions import Permission, get_permissions
from fieldhouse.admin.core.urls import get_view_slug
from fieldhouse.admin.models import AdminAccount, AuditEntry
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.branches.models import Branch
from fieldhouse.core.config import Settings
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.formatting import format_currency


@dataclass(kw_only=True)
class AdminContext:
    request: Request
    # Rolled back at the end of the request unless the page commits it.
    session: AsyncSession
    settings: Settings
    payment_gateway: PaymentGateway | None
    account: AdminAccount
    # The branches that the admin manages, by name. Empty in a new installation.
    branches: list[Branch] = field(default_factory=list)

    @property
    def branch_ids(self) -> list[UUID]:
        return [branch.id for branch in self.branches]

    @property
    def currency(self) -> str:
        return self.branches[0].currency if self.branches else "USD"

    @property
    def default_timezone(self) -> str:
        """The zone for a time that belongs to no branch."""
        return self.branches[0].timezone if self.branches else "UTC"

    def format_money(self, amount_cents: int) -> str:
        return str(format_currency(amount_cents, self.currency))

    def has_permission(self, permission: Permission) -> bool:
        return permission in get_permissions(self.account)

    @property
    def can_read_safety_sheets(self) -> bool:
        return self.has_permission(Permission.READ_SAFETY_SHEETS)

    def match_branch(self, branch_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
        """Return the condition that the column `branch_id` is one of the admin's branches."""
        if self.account.has_all_branches:
            return true()
        return branch_id.in_(self.branch_ids)

    def has_branch(self, branch_id: UUID | None) -> bool:
        return any(branch.id == branch_id for branch in self.branches)

    def get_branch(self, branch_id: UUID) -> Branch:
        """Return one of the admin's branches, or raise NotFoundError."""
        for branch in self.branches:
            if branch.id == branch_id:
                return branch
        raise NotFoundError

    def get_selected_branch(self, default_id: UUID | None = None) -> Branch:
        """Return the branch of the `branch` query parameter, else `default_id`, else the first."""
        requested_id = self.request.query_params.get("branch")
        if requested_id is None and default_id is not None:
            return self.get_branch(default_id)
        for branch in self.branches:
            if requested_id in (None, str(branch.id)):
                return branch
        raise NotFoundError

    def can_open_view(self, url: str) -> bool:
        """Return whether the admin has the permission of the view that `url` belongs to."""
        slug = get_view_slug(url)
        views = self.request.app.state.admin_views
        return any(view.slug == slug and self.has_permission(view.permission) for view in views)

    def add_audit_entry(self, action: str, **values: object) -> None:
        """Log a download. A FormPage logs its own change."""
        self.session.add(AuditEntry(account_id=self.account.id, action=action, **values))

    async def load_branches(self) -> None:
        statement = select(Branch).order_by(Branch.name)
        if not self.account.has_all_branches:
            statement = statement.where(with_parent(self.account, AdminAccount.branches))
        self.branches = list(await self.session.scalars(statement))

    async def roll_back(self) -> None:
        """Discard the changes, and reload the account and branches, which a rollback expires."""
        await self.session.rollback()
        await self.session.refresh(self.account)
        await self.load_branches()


def get_context(request: Request) -> AdminContext:
    """Return the context of an authenticated request."""
    context: AdminContext = request.state.admin_context
    return context
