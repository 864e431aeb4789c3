"""Reads of registrations, scoped to the caller."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.errors import ForbiddenError, NotFoundError
from fieldhouse.i18n import _
from fieldhouse.pagination import PageQuery, RowPage, fetch_page
from fieldhouse.registrations.lifecycle import ENDED_STATUSES
from fieldhouse.registrations.models import Participant, Registration, RegistrationStatus
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_EXPIRED_HOLD,
    HAS_EXPIRED_OFFER,
    IS_WAITING,
    WAITLIST_POSITION,
)

NOT_MANAGED_MESSAGE = _("Only the head of your household can change this registration.")


class Period(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


def build_visibility_condition(principal: Principal) -> ColumnElement[bool]:
    """Match the registrations that include someone whom `principal` manages."""
    is_in_household = Registration.household_id == principal.household_id
    if principal.is_household_head:
        return is_in_household
    is_managed_person = Participant.person_id.in_(principal.managed_person_ids)
    return and_(is_in_household, Registration.participants.any(is_managed_person))


def can_manage_registration(principal: Principal, registration: Registration) -> bool:
    return principal.is_household_head or registration.person_ids <= principal.managed_person_ids


def ensure_registration_is_managed(principal: Principal, registration: Registration) -> None:
    if not can_manage_registration(principal, registration):
        raise ForbiddenError(NOT_MANAGED_MESSAGE)


async def get_managed_registration(
    session: AsyncSession, principal: Principal, registration_id: UUID
) -> Registration:
    """Return a registration that `principal` may change, with offering and participants."""
    registrations = await session.scalars(
        select(Registration)
        .options(joinedload(Registration.offering), joinedload(Registration.participants))
        .where(Registration.id == registration_id, build_visibility_condition(principal))
    )
    registration = registrations.unique().one_or_none()
    if registration is None:
        raise NotFoundError
    ensure_registration_is_managed(principal, registration)
    return registration


def select_registration_details(principal: Principal) -> Select[Registration, int | None]:
    """Select visible registrations, loaded for a response, with their waitlist position."""
    return (
        select(Registration, WAITLIST_POSITION)
        .join(Registration.offering)
        .join(Offering.branch)
        .options(
            contains_eager(Registration.offering).options(
                contains_eager(Offering.branch),
                selectinload(Offering.occurrences).joinedload(Occurrence.space),
            ),
            selectinload(Registration.participants).joinedload(Participant.person, innerjoin=True),
            joinedload(Registration.invoice),
        )
        .where(build_visibility_condition(principal))
        .execution_options(populate_existing=True)
    )


async def fetch_registration_page(
    session: AsyncSession, principal: Principal, *, period: Period, query: PageQuery
) -> RowPage:
    # After the start, a draft cannot be resumed and nobody is promoted.
    has_no_spot = or_(
        Registration.status == RegistrationStatus.DRAFT, HAS_EXPIRED_HOLD.is_(True), IS_WAITING
    )
    is_past = or_(
        and_(Offering.starts_at <= CURRENT_TIME, has_no_spot),
        Offering.ends_at <= CURRENT_TIME,
        Registration.status.in_(ENDED_STATUSES),
        HAS_EXPIRED_OFFER.is_(True),
    )
    return await fetch_page(
        session,
        select_registration_details(principal).where(
            is_past if period is Period.PAST else ~is_past
        ),
        query=query,
        sort_key=(Offering.starts_at, Registration.id),
        descending=period is Period.PAST,
    )
