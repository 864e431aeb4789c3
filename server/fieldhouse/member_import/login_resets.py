"""Logins that were accepted at an address which an import replaces, possibly by a stranger."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.address_corrections import apply_address_corrections
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.core.database import match_any_id
from fieldhouse.core.i18n import Language, _
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.member_import.changes import ImportPlan


async def list_outdated_logins(
    session: AsyncSession, plan: ImportPlan, *, lock: bool
) -> list[User]:
    """Return the logins with a password whose person gets a different address from `plan`."""
    new_emails = {item.id: item.row.email for item in plan.persons if item.replaced_email}
    statement = (
        select(User)
        .options(joinedload(User.home_branch, innerjoin=True))
        .where(match_any_id(User.person_id, "person_ids"), User.password_hash.is_not(None))
        .order_by(User.id)
        .execution_options(populate_existing=True)
    )
    if lock:
        statement = statement.with_for_update(of=User, key_share=True)
    users = await session.scalars(statement, {"person_ids": list(new_emails)})
    return [user for user in users if user.email != new_emails[user.person_id]]


def can_reset_login(user: User, branch_ids: Collection[UUID] | None) -> bool:
    """A file overrides neither an address that an admin verified nor another branch's staff."""
    is_managed = branch_ids is None or user.staff_branch_id in (None, *branch_ids)
    return is_managed and not user.has_verified_email


def describe_login_change(user: User, branch_ids: Collection[UUID] | None) -> str:
    if can_reset_login(user, branch_ids):
        return f"Signs out {user.email}. They will need a new invitation."
    return f"Their login and mail stay at {user.email}."


async def apply_address_changes(
    session: AsyncSession, plan: ImportPlan, *, branch_ids: Collection[UUID] | None
) -> int:
    """Move logins and mail to the written plan's addresses. Return the number of logins reset."""
    new_emails = {item.id: item.row.email for item in plan.persons}
    users = [
        user
        for user in await list_outdated_logins(session, plan, lock=True)
        if can_reset_login(user, branch_ids)
    ]
    mails = [
        (email, user.language, user.home_branch)
        for user in users
        for email in (user.email, new_emails[user.person_id])
        if email and user.is_active
    ]
    for user in users:
        user.password_hash = None
    old_emails = {item.id: item.replaced_email for item in plan.persons if item.replaced_email}
    await apply_address_corrections(session, old_emails_by_person_id=old_emails)
    # Queued last, because apply_address_corrections redirects mail for the old addresses.
    for email, language, branch in mails:
        _enqueue_reset_mail(session, email, language, branch)
    return len(users)


def _enqueue_reset_mail(
    session: AsyncSession, email: str, language: Language, branch: Branch
) -> None:
    """The text names neither the person nor an address, because a stranger may read it."""
    enqueue_mail(
        session,
        recipient=email,
        language=language,
        subject=_("Your Fieldhouse sign-in has changed"),
        body=_(
            "The email address on your membership was changed, so your old sign-in no longer works."
            " To get back in, use the invitation that we send to the new address, or call {branch}"
            " at {phone}.",
            branch=branch.name,
            phone=branch.phone,
        ),
    )
