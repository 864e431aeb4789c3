"""The offering lock, and reads of registrations under it.

The lock order is orders, spaces, class series, offerings, persons, invoices, each by id.
"""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ColumnElement, Function, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.participation import SELECT_REGISTRATIONS

_SELECT_OFFERINGS = (
    select(Offering)
    .options(joinedload(Offering.branch, innerjoin=True))
    .execution_options(populate_existing=True)
)
_SELECT_OFFERINGS_BY_ID = _SELECT_OFFERINGS.where(
    match_any_id(Offering.id, "offering_ids")
).order_by(Offering.id)
_LOCK_OFFERINGS = _SELECT_OFFERINGS_BY_ID.with_for_update(of=Offering, key_share=True)


def _select_after_advisory_locks(lock_function_name: str) -> Select[Offering]:
    """The subquery is uncorrelated, so PostgreSQL completes it before it returns or locks a row."""
    keys = func.unnest(bindparam("lock_keys", type_=ARRAY(BigInteger))).column_valued()
    lock_count = select(func.count(Function(lock_function_name, keys))).scalar_subquery()
    return _SELECT_OFFERINGS_BY_ID.where(lock_count > 0)


_LOCK_IN_ARRIVAL_ORDER = _select_after_advisory_locks("pg_advisory_xact_lock").with_for_update(
    of=Offering, key_share=True
)
_SHARE_IN_ARRIVAL_ORDER = _select_after_advisory_locks(
    "pg_advisory_xact_lock_shared"
).with_for_update(of=Offering, read=True)


async def lock_offering(session: AsyncSession, offering_id: UUID) -> Offering:
    """Lock the offering and return it with its branch loaded."""
    return (await lock_offerings(session, [offering_id]))[offering_id]


async def lock_offerings(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> dict[UUID, Offering]:
    """Lock the offerings in id order and return them by id, each with its branch loaded."""
    offerings = await session.scalars(_LOCK_OFFERINGS, {"offering_ids": list(offering_ids)})
    return _index_offerings(offerings, offering_ids)


async def lock_in_arrival_order(
    session: AsyncSession, offering_ids: Collection[UUID], *, is_shared: bool = False
) -> dict[UUID, Offering]:
    """Like lock_offerings, after an advisory lock each. Hold no lock but the idempotency key's.

    A shared lock only keeps others from taking or freeing spots. Its holder may do neither.
    PostgreSQL grants a shared row lock ahead of a waiting exclusive one, so a stream of checkouts
    would starve new orders. It grants advisory locks in order of arrival. They protect no data.
    """
    offerings = await session.scalars(
        _SHARE_IN_ARRIVAL_ORDER if is_shared else _LOCK_IN_ARRIVAL_ORDER,
        {
            "offering_ids": list(offering_ids),
            "lock_keys": sorted(offering_id.int % 2**63 for offering_id in offering_ids),
        },
    )
    return _index_offerings(offerings, offering_ids)


def _index_offerings(
    offerings: Iterable[Offering], expected_ids: Collection[UUID]
) -> dict[UUID, Offering]:
    offerings_by_id = {offering.id: offering for offering in offerings}
    if offerings_by_id.keys() != set(expected_ids):
        raise NotFoundError
    return offerings_by_id


async def lock_registration(session: AsyncSession, registration_id: UUID) -> Registration:
    """Lock the registration's offering and return the current registration with participants."""
    has_id = Registration.id == registration_id
    offering = await session.scalar(
        _SELECT_OFFERINGS.join(Registration)
        .where(has_id)
        .with_for_update(of=Offering, key_share=True)
    )
    if offering is None:
        raise NotFoundError
    [registration] = await list_offering_registrations(session, offering, has_id)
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
