"""Reads of registrations, scoped to the caller."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import hide_from_planner, match_any_id
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.views import AnyParticipant, AnyRegistration


class Period(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


# The registrations that include someone whom the caller manages. A statement with this condition
# is executed with get_visibility_parameters.
IS_VISIBLE = and_(
    Registration.household_id == bindparam("household_id"),
    or_(
        hide_from_planner(bindparam("manages_whole_household", type_=Boolean)),
        Registration.participants.any(match_any_id(Participant.person_id, "managed_person_ids")),
    ),
)

WITH_PARTICIPANTS = joinedload(Registration.participants).joinedload(Participant.person)


def get_visibility_parameters(principal: Principal) -> dict[str, object]:
    return {
        "household_id": principal.household_id,
        "manages_whole_household": principal.manages_whole_household,
        "managed_person_ids": list(principal.managed_person_ids),
    }


def filter_visible_participants(
    principal: Principal, participants: Iterable[AnyParticipant]
) -> list[AnyParticipant]:
    return [item for item in participants if item.person_id not in principal.hidden_person_ids]


def can_view_registration(principal: Principal, registration: AnyRegistration) -> bool:
    """IS_VISIBLE for a loaded registration of the caller's household."""
    return principal.manages_whole_household or not registration.person_ids.isdisjoint(
        principal.managed_person_ids
    )


def can_manage_registration(principal: Principal, registration: AnyRegistration) -> bool:
    return (
        principal.manages_whole_household or registration.person_ids <= principal.managed_person_ids
    )


def get_not_managed_message(principal: Principal) -> LazyText:
    if principal.is_household_head:
        return _("Please ask the front desk to change this registration.")
    return _("Only the head of your household can change this registration.")


def ensure_registration_is_managed(principal: Principal, registration: AnyRegistration) -> None:
    if not can_manage_registration(principal, registration):
        raise ForbiddenError(get_not_managed_message(principal))


async def get_managed_registration(
    session: AsyncSession, principal: Principal, registration_id: UUID
) -> Registration:
    """Return a registration that `principal` may change, with offering and participants."""
    registrations = await session.scalars(
        select(Registration)
        .options(
            joinedload(Registration.offering).joinedload(Offering.branch),
            joinedload(Registration.participants),
        )
        .where(Registration.id == registration_id, IS_VISIBLE),
        get_visibility_parameters(principal),
    )
    registration = registrations.unique().one_or_none()
    if registration is None:
        raise NotFoundError
    ensure_registration_is_managed(principal, registration)
    return registration
