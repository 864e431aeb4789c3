"""Reads and locks of the registrations of an order."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import EditConflictError, NotFoundError
from fieldhouse.households.models import Household
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations.details import (
    AID_PERCENT,
    HAS_OTHER_PURCHASE,
    SELECT_DETAILS,
    RegistrationDetails,
)
from fieldhouse.registrations.lifecycle import attach_persons
from fieldhouse.registrations.locking import lock_in_arrival_order, lock_offerings
from fieldhouse.registrations.models import Order, Registration
from fieldhouse.registrations.occupancy import match_states
from fieldhouse.registrations.participation import SELECT_REGISTRATIONS
from fieldhouse.registrations.pricing import HouseholdRates
from fieldhouse.registrations.queries import (
    can_manage_registration,
    can_view_registration,
    ensure_registration_is_managed,
)
from fieldhouse.registrations.requirement_views import REQUIREMENTS, RequirementsView
from fieldhouse.registrations.requirements import Requirements, build_requirements
from fieldhouse.registrations.resumption import can_accept_offer, can_resume, is_unfinished
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState

_named = aliased(Registration)
_IS_NAMED_OR_IN_SAME_ORDER = or_(
    match_any_id(Registration.id, "registration_ids"),
    and_(
        Registration.order_id.in_(
            select(_named.order_id).where(match_any_id(_named.id, "registration_ids"))
        ),
        ~match_states(Registration.state, ENDED_STATES),
    ),
)
_SELECT_ORDER_DETAILS = (
    SELECT_DETAILS.add_columns(REQUIREMENTS)
    .where(Registration.household_id == bindparam("household_id"), _IS_NAMED_OR_IN_SAME_ORDER)
    .order_by(Offering.starts_at, Registration.id)
)

_SELECT_HOUSEHOLD_REGISTRATIONS = SELECT_REGISTRATIONS.options(
    joinedload(Registration.offering).joinedload(Offering.branch)
).where(Registration.household_id == bindparam("household_id"))
_SELECT_REGISTRATIONS_BY_ID = SELECT_REGISTRATIONS.where(
    match_any_id(Registration.id, "registration_ids")
)
_SELECT_REGISTRATIONS_WITH_RATES = (
    _SELECT_REGISTRATIONS_BY_ID.add_columns(
        Household.membership_type_id, AID_PERCENT, HAS_OTHER_PURCHASE.label("has_other_purchase")
    )
    .join(Registration.household)
    .join(Registration.offering)
    .join(Offering.branch)
    .order_by(Offering.starts_at, Registration.id)
)


@dataclass(frozen=True)
class OrderDetails:
    """The order that a route reaches through one of its registrations. Nothing is locked."""

    named_registration: RegistrationDetails
    # `named_registration` and the others that have not ended and that the caller manages, by
    # start time.
    registrations: list[RegistrationDetails]
    # The registrations for people whom the caller does not manage.
    other_registrations: list[RegistrationDetails]
    # Those of `registrations`.
    requirements: Requirements


async def list_unfinished_registrations(
    session: AsyncSession, principal: Principal, order_id: UUID
) -> list[Registration]:
    """Return the order's drafts, holds and offers, or raise if `principal` may not change one."""
    registrations = await _list_order_registrations(session, principal, order_id)
    unfinished = [item for item in registrations if is_unfinished(item)]
    for registration in unfinished:
        ensure_registration_is_managed(principal, registration)
    return unfinished


async def load_order_details(
    session: AsyncSession, principal: Principal, *registration_ids: UUID
) -> OrderDetails:
    """Raise unless `principal` may change the first unfinished one of `registration_ids`."""
    result = await session.execute(
        _SELECT_ORDER_DETAILS,
        {"registration_ids": list(registration_ids), "household_id": principal.household_id},
    )
    requirement_views: dict[RegistrationDetails, RequirementsView | None] = dict(result.all())
    registrations = list(requirement_views)
    candidates = [
        item
        for item in registrations
        if item.id in registration_ids and can_view_registration(principal, item)
    ]
    if not candidates:
        raise NotFoundError
    named = next(filter(is_unfinished, candidates), candidates[0])
    ensure_registration_is_managed(principal, named)
    managed = [item for item in registrations if can_manage_registration(principal, item)]
    return OrderDetails(
        named,
        managed,
        [item for item in registrations if item not in managed],
        build_requirements([view for item in managed if (view := requirement_views[item])]),
    )


async def lock_order(session: AsyncSession, order_id: UUID) -> Order:
    """Serialize the changes to the order's set of registrations and to its hold."""
    return await session.get_one(
        Order, order_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def ensure_items_are_unchanged(
    session: AsyncSession,
    principal: Principal,
    order_id: UUID,
    expected_items: Collection[tuple[UUID, dict[UUID, int]]],
) -> None:
    """Lock the order, and raise EditConflictError if an item was added, changed or cancelled.

    Each of `expected_items` is an offering's id with the quantities by person id. An item that has
    expired or closed is no conflict.
    """
    await lock_order(session, order_id)
    registrations = await _list_order_registrations(session, principal, order_id)
    has_unexpected_item = any(
        (item.offering_id, item.quantities) not in expected_items
        for item in registrations
        if can_resume(principal, item) or can_accept_offer(principal, item)
    )
    remaining_ids = {
        item.offering_id for item in registrations if item.state is not RegistrationState.CANCELLED
    }
    expected_ids = {offering_id for offering_id, _quantities in expected_items}
    if has_unexpected_item or not expected_ids <= remaining_ids:
        raise EditConflictError


async def lock_registrations(
    session: AsyncSession, registrations: Sequence[Registration]
) -> list[Registration]:
    """Lock the offerings of `registrations`, and return those that are still in the same order."""
    offerings = await lock_offerings(session, {item.offering_id for item in registrations})
    order_ids = {item.id: item.order_id for item in registrations}
    result = await session.scalars(
        _SELECT_REGISTRATIONS_BY_ID, {"registration_ids": list(order_ids)}
    )
    current = [item for item in result.unique() if item.order_id == order_ids[item.id]]
    for registration in current:
        set_committed_value(registration, "offering", offerings[registration.offering_id])
    return sorted(current, key=lambda item: (item.offering.starts_at, item.id))


async def lock_for_checkout(
    session: AsyncSession, registrations: Sequence[Registration | RegistrationDetails]
) -> dict[Registration, HouseholdRates]:
    """Like lock_registrations, with persons loaded. Map each result to the household's rates.

    A checkout takes and frees no spot, so it shares the offerings' locks. Locking the household's
    persons orders it with another checkout of the same holds or of a sibling's. It also keeps an
    overlapping booking from seeing a hold as expired while the checkout suspends its expiry.
    """
    offering_ids = {item.offering_id for item in registrations}
    offerings = await lock_in_arrival_order(session, offering_ids, is_shared=True)
    persons = await lock_persons(
        session,
        {person_id for item in registrations for person_id in item.person_ids},
        household_id=registrations[0].household_id,
    )
    order_ids = {item.id: item.order_id for item in registrations}
    result = await session.execute(
        _SELECT_REGISTRATIONS_WITH_RATES, {"registration_ids": list(order_ids)}
    )
    rows = result.unique().all()
    has_other_purchases = any(row.has_other_purchase for row in rows)
    rates_by_registration = {}
    for registration, membership_type_id, aid_percent, _has_other_purchase in rows:
        if registration.order_id == order_ids[registration.id]:
            set_committed_value(registration, "offering", offerings[registration.offering_id])
            attach_persons(registration, persons)
            rates_by_registration[registration] = HouseholdRates(
                membership_type_id, aid_percent, has_other_purchases
            )
    return rates_by_registration


async def _list_order_registrations(
    session: AsyncSession, principal: Principal, order_id: UUID
) -> Sequence[Registration]:
    result = await session.scalars(
        _SELECT_HOUSEHOLD_REGISTRATIONS.where(Registration.order_id == order_id),
        {"household_id": principal.household_id},
    )
    registrations = result.unique().all()
    if not registrations:
        raise NotFoundError
    return registrations
