"""A user's own change of their sign-in address, which they confirm at the new one."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.invitations import get_available_email
from fieldhouse.auth.models import EmailChange, User
from fieldhouse.auth.opaque_tokens import generate_token, hash_token
from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import lock_user, normalize_email
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Person
from fieldhouse.mail.outbox import MailAction, enqueue_mail

EMAIL_CHANGE_LIFETIME = timedelta(hours=24)
EMAIL_CHANGE_THROTTLE = Throttle("email_change", max_attempt_count=5)


async def start_email_change(
    session: AsyncSession, *, user: User, email: str, public_url: str
) -> str:
    """Replace any pending change, mail its link to `email` and return the link's token."""
    email = normalize_email(email)
    if email == user.email:
        raise InvalidInputError({"email": _("You already sign in with this email.")})
    await EMAIL_CHANGE_THROTTLE.consume_attempt(session, str(user.id))
    await delete_email_change(session, user_id=user.id)
    token = generate_token()
    session.add(
        EmailChange(
            token_hash=hash_token(token),
            user_id=user.id,
            email=email,
            expires_at=get_current_time() + EMAIL_CHANGE_LIFETIME,
        )
    )
    enqueue_mail(
        session,
        recipient=email,
        language=user.language,
        is_urgent=True,
        subject=_("Confirm your new email"),
        body=_(
            "Use this link within 24 hours to start signing in to Fieldhouse with this address."
            " If you didn't ask for it, you can ignore this email."
        ),
        action=MailAction(_("Confirm email"), f"{public_url}/auth/email?token={token}"),
    )
    return token


async def delete_email_change(session: AsyncSession, *, user_id: UUID) -> None:
    await lock_user(session, user_id)
    await session.execute(delete(EmailChange).filter_by(user_id=user_id))


async def find_pending_email(session: AsyncSession, *, user_id: UUID) -> str | None:
    return await session.scalar(
        select(EmailChange.email).where(
            EmailChange.user_id == user_id, EmailChange.expires_at > get_current_time()
        )
    )


async def find_email_change(session: AsyncSession, token: str) -> EmailChange | None:
    """Return the unexpired change of `token`, with its user."""
    return await session.scalar(
        select(EmailChange)
        .options(joinedload(EmailChange.user))
        .where(
            EmailChange.token_hash == hash_token(token), EmailChange.expires_at > get_current_time()
        )
    )


async def complete_email_change(session: AsyncSession, *, user: User, token: str) -> None:
    """Apply the change and notify the old address. Raise NotFoundError if `token` is used up."""
    person = await session.get_one(Person, user.person_id)
    await lock_for_edit(session, person)
    await lock_for_edit(session, user)
    change = await find_email_change(session, token)
    if change is None:
        raise NotFoundError
    old_email = user.email
    person.email = change.email
    user.email = await get_available_email(session, person)
    user.has_verified_email = True
    await session.delete(change)
    enqueue_mail(
        session,
        recipient=old_email,
        language=user.language,
        subject=_("Your Fieldhouse email has changed"),
        body=_(
            "You now sign in to Fieldhouse as {email}. If you didn't make this change, call your"
            " branch right away.",
            email=user.email,
        ),
        named_person_ids=[person.id],
        is_urgent=True,
    )
