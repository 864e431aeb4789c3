"""The offering lock, and reads of registrations under it.

The lock order is orders, spaces, class series, offerings, persons, invoices, each by id.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.participation import SELECT_REGISTRATIONS

_LOCK_OFFERINGS = (
    select(Offering)
    .options(joinedload(Offering.branch, innerjoin=True))
    .with_for_update(of=Offering, key_share=True)
    .execution_options(populate_existing=True)
)
_LOCK_OFFERING = _LOCK_OFFERINGS.where(Offering.id == bindparam("offering_id"))
_LOCK_OFFERINGS_BY_ID = _LOCK_OFFERINGS.where(match_any_id(Offering.id, "offering_ids")).order_by(
    Offering.id
)

_HAS_REGISTRATION_ID = Registration.id == bindparam("registration_id")
_LOCK_OFFERING_OF_REGISTRATION = _LOCK_OFFERINGS.join(Registration).where(_HAS_REGISTRATION_ID)
_SELECT_REGISTRATION = SELECT_REGISTRATIONS.where(_HAS_REGISTRATION_ID)


async def lock_offering(session: AsyncSession, offering_id: UUID) -> Offering:
    """Lock the offering and return it with its branch loaded."""
    offering = await session.scalar(_LOCK_OFFERING, {"offering_id": offering_id})
    if offering is None:
        raise NotFoundError
    return offering


async def lock_offerings(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> dict[UUID, Offering]:
    """Lock the offerings in id order and return them by id, each with its branch loaded."""
    offerings = await session.scalars(_LOCK_OFFERINGS_BY_ID, {"offering_ids": list(offering_ids)})
    offerings_by_id = {offering.id: offering for offering in offerings}
    if offerings_by_id.keys() != set(offering_ids):
        raise NotFoundError
    return offerings_by_id


async def lock_registration(session: AsyncSession, registration_id: UUID) -> Registration:
    """Lock the registration's offering and return the current registration with participants."""
    parameters = {"registration_id": registration_id}
    offering = await session.scalar(_LOCK_OFFERING_OF_REGISTRATION, parameters)
    if offering is None:
        raise NotFoundError
    registration = (await session.scalars(_SELECT_REGISTRATION, parameters)).unique().one()
    set_committed_value(registration, "offering", offering)
    return registration


async def list_offering_registrations(
    session: AsyncSession,
    offering: Offering,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[Registration]:
    """Return the locked offering's matching registrations in waitlist order, with participants."""
    result = await session.scalars(
        SELECT_REGISTRATIONS.where(Registration.offering_id == offering.id, *conditions)
        .order_by(Registration.waitlist_sequence)
        .limit(limit)
    )
    registrations = list(result.unique())
    for registration in registrations:
        set_committed_value(registration, "offering", offering)
    return registrations
