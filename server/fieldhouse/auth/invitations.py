"""Creation of logins. The branch invites a person, who then chooses a password."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.models import PasswordLink, PasswordLinkPurpose, User
from fieldhouse.auth.password_links import create_password_link
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import Language, _, join_translations
from fieldhouse.households.models import Household, Person
from fieldhouse.mail.outbox import MailAction, enqueue_mail

INVITATION_LIFETIME = timedelta(days=14)


async def invite_person(
    session: AsyncSession,
    *,
    person_id: UUID,
    public_url: str,
    language: Language | None = None,
    is_bulk: bool = False,
) -> User:
    """Create the person's user if needed and queue an invitation to Person.email.

    Until the invitation is accepted it can be resent, also after correcting the address.
    Without `language`, the mail is written in every supported language.
    """
    person = await session.scalar(
        select(Person)
        .where(Person.id == person_id, Person.removed_at.is_(None))
        .options(joinedload(Person.household).joinedload(Household.branch))
        .with_for_update(of=Person, key_share=True)
    )
    if person is None:
        raise NotFoundError
    user = await session.scalar(select(User).where(User.person_id == person.id))
    if user is None:
        user = User(person=person, home_branch_id=person.household.branch_id)
    elif not user.is_active:
        raise ConflictError("account_disabled", _("This person's account is disabled."))
    elif user.password_hash is not None:
        raise ConflictError("invitation_accepted", _("This person has already set a password."))
    user.email = await get_available_email(session, person)
    if language is not None:
        user.language = language
    session.add(user)
    await session.flush()
    languages = [language] if language else list(Language)
    _enqueue_invitation(session, user, person, public_url, languages, is_bulk=is_bulk)
    return user


async def has_open_invitation(session: AsyncSession, user: User) -> bool:
    """Return whether an unexpired password link was mailed to the user's current address."""
    is_open = exists().where(
        PasswordLink.user_id == user.id,
        PasswordLink.recipient == user.email,
        PasswordLink.expires_at > get_current_time(),
    )
    return bool(await session.scalar(select(is_open)))


async def get_available_email(session: AsyncSession, person: Person) -> str:
    if not person.email:
        raise ConflictError("email_missing", _("Add an email address for this person first."))
    email = normalize_email(person.email)
    if await session.scalar(
        select(exists().where(User.email == email, User.person_id != person.id))
    ):
        raise ConflictError("email_in_use", _("Someone else already signs in with this email."))
    return email


def _enqueue_invitation(
    session: AsyncSession,
    user: User,
    person: Person,
    public_url: str,
    languages: list[Language],
    *,
    is_bulk: bool,
) -> None:
    url = create_password_link(
        session,
        user=user,
        purpose=PasswordLinkPurpose.INVITATION,
        lifetime=INVITATION_LIFETIME,
        public_url=public_url,
    )
    body = _(
        "Hi {name},\n\n{branch} has set up your account for the Fieldhouse app, where you can"
        " book classes, register for programs and pay.\n\nChoose a password within {days} days"
        " to get started.",
        name=person.first_name,
        branch=person.household.branch.name,
        days=INVITATION_LIFETIME.days,
    )
    enqueue_mail(
        session,
        recipient=user.email,
        language=user.language,
        subject=join_translations(_("Your Fieldhouse account is ready"), languages, " / "),
        body=join_translations(body, languages, "\n\n* * *\n\n"),
        action=MailAction(join_translations(_("Choose a password"), languages, " / "), url),
        is_urgent=not is_bulk,
        is_bulk=is_bulk,
    )
