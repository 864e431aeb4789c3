"""Reads of registrations, scoped to the caller."""

from collections.abc import Collection, Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Boolean, Row, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_EXPIRED_HOLD,
    HAS_EXPIRED_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
)
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState
from fieldhouse.registrations.views import AnyParticipant, AnyRegistration


class Period(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


# The registrations that include someone whom the caller manages. A statement with this condition
# is executed with get_visibility_parameters.
IS_VISIBLE = and_(
    Registration.household_id == bindparam("household_id"),
    or_(
        bindparam("manages_whole_household", type_=Boolean),
        Registration.participants.any(match_any_id(Participant.person_id, "managed_person_ids")),
    ),
)

WITH_PARTICIPANTS = joinedload(Registration.participants).joinedload(Participant.person)

_with_offering = contains_eager(Registration.offering)
_SELECT_DETAILS = (
    select(Registration, WAITLIST_POSITION)
    .join(Registration.offering)
    .join(Offering.branch)
    .options(
        _with_offering.contains_eager(Offering.branch),
        _with_offering.joinedload(Offering.group),
        WITH_PARTICIPANTS,
        joinedload(Registration.invoice),
    )
    .where(IS_VISIBLE)
)
SELECT_CURRENT_DETAILS = _SELECT_DETAILS.options(
    _with_offering.joinedload(Offering.occurrences).joinedload(Occurrence.space)
).execution_options(populate_existing=True)
_SELECT_DETAILS_BY_ID = SELECT_CURRENT_DETAILS.where(
    Registration.id.in_(bindparam("registration_ids"))
)
# For a whole page, a second joined collection would multiply the rows.
_SELECT_LISTED_DETAILS = _SELECT_DETAILS.options(
    _with_offering.selectinload(Offering.occurrences).joinedload(Occurrence.space)
)

_HAS_NO_SPOT = or_(Registration.state == RegistrationState.DRAFT, HAS_EXPIRED_HOLD, IS_WAITING)
_IS_PAST = or_(
    # After registration closes, a draft cannot be resumed or a waitlist entry promoted.
    and_(Offering.registration_closes_at <= CURRENT_TIME, _HAS_NO_SPOT),
    Offering.ends_at <= CURRENT_TIME,
    Registration.state.in_(ENDED_STATES),
    HAS_EXPIRED_OFFER,
)
_SORT_KEY = (Offering.starts_at, Registration.id)
_STATEMENTS_BY_PERIOD = {
    Period.UPCOMING: PagedStatement(_SELECT_LISTED_DETAILS.where(~_IS_PAST), sort_key=_SORT_KEY),
    Period.PAST: PagedStatement(
        _SELECT_LISTED_DETAILS.where(_IS_PAST), sort_key=_SORT_KEY, descending=True
    ),
}


def get_visibility_parameters(principal: Principal) -> dict[str, object]:
    return {
        "household_id": principal.household_id,
        "manages_whole_household": principal.manages_whole_household,
        "managed_person_ids": list(principal.managed_person_ids),
    }


def list_visible_participants(
    principal: Principal, registration: AnyRegistration
) -> list[AnyParticipant]:
    return [
        participant
        for participant in registration.sorted_participants
        if participant.person_id not in principal.hidden_person_ids
    ]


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


async def list_registration_details(
    session: AsyncSession, principal: Principal, registration_ids: Collection[UUID]
) -> Sequence[Row[Registration, int | None]]:
    """Return the visible registrations, loaded for a response, with their waitlist positions.

    Raise NotFoundError if none is visible.
    """
    result = await session.execute(
        _SELECT_DETAILS_BY_ID,
        {"registration_ids": list(registration_ids), **get_visibility_parameters(principal)},
    )
    rows = result.unique().all()
    if not rows:
        raise NotFoundError
    return rows


async def fetch_registration_page(
    session: AsyncSession, principal: Principal, *, period: Period, query: PageQuery
) -> RowPage:
    statement = _STATEMENTS_BY_PERIOD[period]
    return await statement.fetch_page(session, query, **get_visibility_parameters(principal))
