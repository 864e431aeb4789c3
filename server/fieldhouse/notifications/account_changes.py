"""Notifications about households and users, whose domains are below this one."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.database import match_any_id
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.models import Household, MembershipStatus, MembershipType, Person
from fieldhouse.notifications.notices import Audience, Notice, format_contact_line
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType

_STATUS_NAMES = {
    MembershipStatus.ACTIVE: _("active"),
    MembershipStatus.ON_HOLD: _("on hold"),
    MembershipStatus.EXPIRED: _("expired"),
}


@dataclass(frozen=True)
class _MembershipSnapshot:
    status: MembershipStatus
    type_name: str
    branch: Branch


@asynccontextmanager
async def notify_if_memberships_change(
    session: AsyncSession, household_ids: Sequence[UUID]
) -> AsyncIterator[None]:
    """Notify the adults of each household whose status, type or branch the block changes."""
    previous = await _load_snapshots(session, household_ids)
    yield
    await session.flush()
    current = await _load_snapshots(session, household_ids)
    notices = [
        Notice(
            type=NotificationType.MEMBERSHIP_CHANGED,
            audience=Audience(household_id=household_id, includes_all_adults=True),
            title=_("Your membership has changed"),
            body=body,
            postscript=format_contact_line(snapshot.branch),
            target="family",
        )
        for household_id, snapshot in current.items()
        for body in _describe_changes(previous[household_id], snapshot)
    ]
    await send_notices(session, notices)


async def notify_head_changed(session: AsyncSession, *, head: Person) -> None:
    notice = Notice(
        type=NotificationType.MEMBERSHIP_CHANGED,
        audience=Audience(household_id=head.household_id, includes_all_adults=True),
        title=_("Your membership has changed"),
        body=_(
            "{name} is now the head of your household and manages its records, bookings and"
            " invoices.",
            name=head.full_name,
        ),
        postscript=await _load_contact_line(session, head),
        target="family",
    )
    await send_notices(session, [notice])


async def notify_removed(session: AsyncSession, *, user: User, person: Person) -> None:
    """Call it before the removal, after which `user` is no longer a recipient."""
    notice = Notice(
        type=NotificationType.MEMBERSHIP_CHANGED,
        audience=Audience(user_ids=[user.id]),
        title=_("Your membership has changed"),
        body=_("You were removed from your household's membership, so you can no longer sign in."),
        postscript=await _load_contact_line(session, person),
        target="family",
    )
    await send_notices(session, [notice])


@asynccontextmanager
async def notify_if_access_changes(session: AsyncSession, user: User) -> AsyncIterator[None]:
    """Notify `user` if the block changes their role or their right to book for dependents."""
    previous_roles, could_book_for_dependents = list(user.roles), user.can_book_for_dependents
    yield
    bodies = []
    if set(user.roles) != set(previous_roles):
        bodies.append(
            _(
                "Your role is now {current} (was {previous}).",
                current=_describe_roles(user.roles),
                previous=_describe_roles(previous_roles),
            )
        )
    if user.can_book_for_dependents and not could_book_for_dependents:
        bodies.append(_("You can now book for the children in your household."))
    if could_book_for_dependents and not user.can_book_for_dependents:
        bodies.append(_("You can no longer book for the children in your household."))
    notices = [
        Notice(
            type=NotificationType.ACCOUNT_CHANGED,
            audience=Audience(user_ids=[user.id]),
            title=_("Your account has changed"),
            body=body,
            target="family",
        )
        for body in bodies
    ]
    await send_notices(session, notices)


async def _load_snapshots(
    session: AsyncSession, household_ids: Sequence[UUID]
) -> dict[UUID, _MembershipSnapshot]:
    rows = await session.execute(
        select(Household.id, Household.membership_status, MembershipType.name, Branch)
        .join(Household.membership_type)
        .join(Household.branch)
        .where(match_any_id(Household.id, "household_ids")),
        {"household_ids": household_ids},
    )
    return {
        household_id: _MembershipSnapshot(status, type_name, branch)
        for household_id, status, type_name, branch in rows
    }


def _describe_changes(
    previous: _MembershipSnapshot, current: _MembershipSnapshot
) -> list[LazyText]:
    values: list[tuple[LazyText | str, LazyText | str]] = [
        (_STATUS_NAMES[previous.status], _STATUS_NAMES[current.status]),
        (previous.type_name, current.type_name),
    ]
    bodies = [
        _("Your membership is now {current} (was {previous}).", current=new, previous=old)
        for old, new in values
        if new != old
    ]
    if current.branch is not previous.branch:
        bodies.append(
            _(
                "Your membership moved from {previous} to {current}.",
                previous=previous.branch.name,
                current=current.branch.name,
            )
        )
    return bodies


async def _load_contact_line(session: AsyncSession, person: Person) -> LazyText:
    household = await session.get_one(Household, person.household_id)
    return format_contact_line(await session.get_one(Branch, household.branch_id))


def _describe_roles(roles: list[Role]) -> LazyText:
    if Role.STAFF in roles:
        return _("staff")
    return _("volunteer") if Role.VOLUNTEER in roles else _("member")
