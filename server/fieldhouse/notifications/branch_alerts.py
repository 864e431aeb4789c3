"""Urgent notices for everyone who works at a branch."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Boolean, Select, Uuid, column, or_, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.auth.models import Role, User
from fieldhouse.core.i18n import Language
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.notifications.notices import Notice
from fieldhouse.notifications.sending import send_notices

# The roles that may read incidents.
ALERTED_ADMIN_ROLES = ("program_manager", "administrator")

# The models of these tables belong to the back office, which this layer cannot import.
_accounts = table(
    "admin_accounts",
    column("id", Uuid),
    column("email"),
    column("role"),
    column("is_active", Boolean),
    column("has_all_branches", Boolean),
)
_account_branches = table(
    "admin_account_branches", column("account_id", Uuid), column("branch_id", Uuid)
)


def select_branch_staff_ids(branch_id: UUID) -> Select[UUID]:
    return select(User.id).where(
        User.staff_branch_id == branch_id, User.roles.contains([Role.STAFF]), User.is_active
    )


async def send_branch_alert(
    session: AsyncSession, branch_id: UUID, notice: Notice, *, actor: Actor = SYSTEM_ACTOR
) -> None:
    """Send `notice` to its audience and the branch's staff, and mail it to the branch's admins."""
    staff_ids = await session.scalars(select_branch_staff_ids(branch_id))
    audience = replace(notice.audience, user_ids={*notice.audience.user_ids, *staff_ids})
    await send_notices(session, [replace(notice, audience=audience)], actor=actor)
    for email in await _list_admin_emails(session, branch_id):
        enqueue_mail(
            session,
            recipient=email,
            language=Language.ENGLISH,
            subject=notice.title,
            body=notice.mail_body or notice.body,
            named_person_ids=notice.named_person_ids,
            is_urgent=True,
        )


async def _list_admin_emails(session: AsyncSession, branch_id: UUID) -> list[str]:
    account_ids = select(_account_branches.c.account_id).where(
        _account_branches.c.branch_id == branch_id
    )
    emails = await session.scalars(
        select(_accounts.c.email).where(
            _accounts.c.is_active,
            _accounts.c.role.in_(ALERTED_ADMIN_ROLES),
            or_(_accounts.c.has_all_branches, _accounts.c.id.in_(account_ids)),
        )
    )
    return list(emails)
