"""Invitation of an import's adults, which an admin starts separately from the import."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import Uuid, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.models import PasswordLink, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.sweep_failures import skip_failed_record
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person, Relationship
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.member_import.models import ImportStatus, MemberImport

BATCH_SIZE = 50


async def filter_invitee_ids(
    session: AsyncSession, person_ids: list[UUID], *, branch_ids: list[UUID] | None
) -> list[UUID]:
    """Return the adults of `person_ids` who have an email address and no password or link.

    Heads come first, so that an address which a couple shares goes to the head.
    """
    is_excluded_login = or_(
        User.password_hash.is_not(None),
        ~User.is_active,
        exists().where(PasswordLink.user_id == User.id, PasswordLink.recipient == User.email),
    )
    if branch_ids is not None:
        is_excluded_login |= User.staff_branch_id.not_in(branch_ids)
    statement = (
        select(Person.id, Person.date_of_birth, Branch.timezone)
        .join(Person.household)
        .join(Household.branch)
        .where(
            Person.id.in_(select(func.unnest(literal(person_ids, ARRAY(Uuid))))),
            Person.removed_at.is_(None),
            Person.email.is_not(None),
            ~exists().where(User.person_id == Person.id, is_excluded_login),
        )
        .order_by(Person.relationship != Relationship.SELF, Person.member_number)
    )
    if branch_ids is not None:
        statement = statement.where(Branch.id.in_(branch_ids))
    return [
        person_id
        for person_id, date_of_birth, timezone in await session.execute(statement)
        if not is_minor(date_of_birth, get_current_date(timezone))
    ]


async def send_invitation_batch(session: AsyncSession, *, public_url: str) -> None:
    """Invite the next BATCH_SIZE persons of the oldest import that is INVITING."""
    due_mail_count = await session.scalar(
        select(func.count()).where(
            OutboxMessage.failed_at.is_(None), OutboxMessage.next_attempt_at <= get_current_time()
        )
    )
    # Limits the outbox to about BATCH_SIZE, so that no link expires while its mail waits.
    if due_mail_count and due_mail_count >= BATCH_SIZE:
        return
    member_import = await session.scalar(
        select(MemberImport)
        .where(MemberImport.status == ImportStatus.INVITING)
        .options(undefer(MemberImport.pending_invitee_ids))
        .order_by(MemberImport.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if member_import is None:
        return
    batch = member_import.pending_invitee_ids[:BATCH_SIZE]
    for person_id in await filter_invitee_ids(session, batch, branch_ids=member_import.branch_ids):
        # An ApplicationError, such as for an address in use, is expected and is not logged.
        with skip_failed_record(Person, person_id), suppress(ApplicationError):
            async with session.begin_nested():
                await invite_person(
                    session, person_id=person_id, public_url=public_url, is_bulk=True
                )
            member_import.invitation_count += 1

    remaining_ids = member_import.pending_invitee_ids[BATCH_SIZE:]
    member_import.pending_invitee_ids = remaining_ids
    if remaining_ids:
        processed_count = member_import.invitee_count - len(remaining_ids)
        member_import.progress_percent = 100 * processed_count // member_import.invitee_count
    else:
        member_import.status = ImportStatus.INVITED
