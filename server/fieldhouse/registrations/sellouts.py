"""The refusal of a sold-out order from one read, without the offerings' locks or queues."""

from collections.abc import Sequence

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.eligibility import is_awaiting_opening, raise_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.idempotency.models import IdempotencyKey
from fieldhouse.registrations.allocation import build_full_violation
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import IS_EXPIRED, TAKEN_SPOT_SUM
from fieldhouse.registrations.order_rules import find_window_violation, validate_requests

# An expired hold or offer needs reconciliation, and the household can continue its own hold.
_NEEDS_LOCK = IS_EXPIRED | (Registration.household_id == bindparam("household_id"))
_IS_SOLD_OUT = (
    select((Offering.capacity <= TAKEN_SPOT_SUM) & (func.count().filter(_NEEDS_LOCK) == 0))
    .select_from(Registration)
    .where(Registration.offering_id == Offering.id)
    .correlate(Offering)
    .scalar_subquery()
)
_IS_KEY_STORED = exists().where(
    IdempotencyKey.user_id == bindparam("user_id"), IdempotencyKey.key == bindparam("key")
)
_SELECT_SOLD_OUT_OFFERINGS = (
    select(Offering)
    .options(joinedload(Offering.branch, innerjoin=True))
    .where(match_any_id(Offering.id, "offering_ids"), _IS_SOLD_OUT, ~_IS_KEY_STORED)
)


async def refuse_sold_out_order(
    session: AsyncSession, requests: Sequence[RegistrationRequest], write: IdempotentWrite
) -> None:
    """Raise ConflictError if every item is full. Otherwise allocate_orders decides."""
    if any(request.join_waitlist for request in requests):
        return
    parameters = {
        "offering_ids": [request.offering_id for request in requests],
        "household_id": requests[0].household_id,
        "user_id": write.user_id,
        "key": write.key,
    }
    result = await session.scalars(_SELECT_SOLD_OUT_OFFERINGS, parameters)
    offerings = {offering.id: offering for offering in result}
    if len(offerings) < len(requests):
        return
    validate_requests(requests, offerings)
    if any(
        item.plan_if_not_open and is_awaiting_opening(offerings[item.offering_id])
        for item in requests
    ):
        return
    offering = offerings[requests[0].offering_id]
    raise_violation(
        find_window_violation(offering, requests[0]) or build_full_violation(offering, 0)
    )
