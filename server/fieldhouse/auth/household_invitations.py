"""Invitations that the head of a household sends to its other adults."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.address_corrections import apply_address_corrections
from fieldhouse.auth.invitations import get_available_email, invite_person
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.auth.throttling import Throttle
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons

INVITATION_THROTTLE = Throttle("household_invitation", max_attempt_count=10)


class LoginStatus(StrEnum):
    NOT_INVITED = "not_invited"
    INVITED = "invited"
    ACTIVE = "active"
    # Only the front desk can invite the person or enable their login.
    DESK_ONLY = "desk_only"


async def get_login_status(
    session: AsyncSession, principal: Principal, person: Person
) -> LoginStatus | None:
    """Return None unless `principal` is the head and `person` is another adult."""
    if not principal.is_household_head or person.id == principal.person_id:
        return None
    if is_minor(person.date_of_birth, get_current_date(principal.timezone)):
        return None
    user = await session.scalar(select(User).filter_by(person_id=person.id))
    if user and user.is_active and user.password_hash:
        return LoginStatus.ACTIVE
    # The head chooses the address, so the login must grant nothing that the head lacks.
    if user and (not user.is_active or user.staff_branch_id or user.has_verified_email):
        return LoginStatus.DESK_ONLY
    if await _has_restricted_member(session, principal):
        return LoginStatus.DESK_ONLY
    return LoginStatus.INVITED if user and user.has_email else LoginStatus.NOT_INVITED


async def invite_household_adult(
    session: AsyncSession, principal: Principal, *, person_id: UUID, email: str, public_url: str
) -> None:
    person = (await lock_persons(session, [person_id]))[person_id]
    status = await get_login_status(session, principal, person)
    if status not in (LoginStatus.NOT_INVITED, LoginStatus.INVITED):
        raise ConflictError(
            "invitation_unavailable",
            _("This person can't be invited from the app. Ask at your branch's front desk."),
        )
    old_email, person.email = person.email, normalize_email(email)
    try:
        await get_available_email(session, person)
    except ConflictError as error:
        raise InvalidInputError({"email": error.message}) from error
    if old_email and old_email != person.email:
        await apply_address_corrections(session, old_emails_by_person_id={person.id: old_email})
    await invite_person(session, person_id=person.id, public_url=public_url)


async def _has_restricted_member(session: AsyncSession, principal: Principal) -> bool:
    """Return whether a do-not-release list hides a member of the household from its head."""
    is_hidden = exists().where(
        Person.household_id == principal.household_id,
        Person.removed_at.is_(None),
        Person.id.not_in(principal.managed_person_ids),
    )
    return bool(await session.scalar(select(is_hidden)))
