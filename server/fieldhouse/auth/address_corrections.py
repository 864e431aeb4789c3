"""Updates invitations and queued mail after a change of Person.email, in case it was wrong."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Text, any_, exists, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.auth.password_links import PASSWORD_LINK_PATH
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage


async def apply_address_corrections(
    session: AsyncSession, *, old_emails_by_person_id: Mapping[UUID, str]
) -> None:
    """Withdraw the persons' open invitations, and send their unsent mail to the new addresses.

    A login with a password keeps its address, which only change_sign_in_email changes.
    """
    if not old_emails_by_person_id:
        return
    parameters = {"person_ids": list(old_emails_by_person_id)}
    rows = await session.execute(
        select(Person.id, Person.email).where(match_any_id(Person.id, "person_ids")), parameters
    )
    new_emails = {row.id: row.email for row in rows}
    invited_users = await session.scalars(
        select(User)
        .where(match_any_id(User.person_id, "person_ids"), User.password_hash.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True),
        parameters,
    )
    users = [user for user in invited_users if user.email != new_emails[user.person_id]]
    await _readdress_invited_users(session, users, new_emails)
    await redirect_unsent_mail(
        session,
        {email: new_emails[person_id] for person_id, email in old_emails_by_person_id.items()},
    )


async def _readdress_invited_users(
    session: AsyncSession, users: Sequence[User], new_emails: Mapping[UUID, str | None]
) -> None:
    # Clear every User.email first, so that swapping two addresses violates no unique index.
    for user in users:
        user.clear_email()
        await revoke_credentials(session, user_id=user.id)
    candidates = literal([new_emails[user.person_id] for user in users], ARRAY(Text))
    used_emails = set(
        await session.scalars(select(User.email).where(User.email == any_(candidates)))
    )
    for user in users:
        email = new_emails[user.person_id]
        # A staff login gets its address only from an invitation, which checks the admin's branch.
        if email and email not in used_emails and user.staff_branch_id is None:
            user.email = email
            used_emails.add(email)


async def redirect_unsent_mail(
    session: AsyncSession, new_emails_by_old_email: Mapping[str, str | None]
) -> None:
    """Change the recipient of queued mail whose old address is no longer in use."""
    messages = await session.scalars(
        select(OutboxMessage)
        .where(
            OutboxMessage.recipient == any_(literal(list(new_emails_by_old_email), ARRAY(Text))),
            ~exists().where(User.email == OutboxMessage.recipient),
            ~exists().where(Person.email == OutboxMessage.recipient),
        )
        .with_for_update(skip_locked=True)
    )
    for message in messages:
        new_email = new_emails_by_old_email[message.recipient]
        if new_email is None or PASSWORD_LINK_PATH in (message.action_url or ""):
            await session.delete(message)
        else:
            message.recipient = new_email
            message.restart_delivery()
