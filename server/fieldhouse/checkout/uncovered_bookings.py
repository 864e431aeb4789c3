"""Bookings that a hold, a cancellation or a type change leaves without a membership."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.actor import SYSTEM_ACTOR
from fieldhouse.catalog.eligibility import is_included_in_type
from fieldhouse.catalog.models import Offering
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.sweep_failures import commit_or_skip_record
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.membership import Membership, load_membership
from fieldhouse.memberships.models import Subscription
from fieldhouse.memberships.price_list import PriceList
from fieldhouse.memberships.schedule import Schedule
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.states import BOOKED_STATES, WAITLIST_STATES

BATCH_SIZE = 50


def is_paid(registration: Registration) -> bool:
    """A paid registration stays, whatever happens to the membership."""
    has_price = registration.invoice_id is not None or not registration.offering.is_free
    return registration.state in BOOKED_STATES and has_price


async def list_newly_uncovered_registrations(
    session: AsyncSession, membership: Membership, new_schedule: Schedule
) -> list[Registration]:
    """Return the upcoming registrations that are covered now but not under `new_schedule`."""
    schedule, prices = membership.schedule, membership.prices
    return [
        registration
        for registration in await _list_upcoming_registrations(session, membership.household.id)
        if _is_covered(registration.offering, schedule, prices)
        and not _is_covered(registration.offering, new_schedule, prices)
    ]


async def cancel_uncovered_bookings(session: AsyncSession) -> None:
    """Cancel the free bookings and waitlist entries of a batch of changed memberships."""
    household_ids = await session.scalars(
        select(Subscription.household_id).where(Subscription.needs_booking_review).limit(BATCH_SIZE)
    )
    for household_id in household_ids.all():
        async with commit_or_skip_record(session, Household, household_id):
            await _review_bookings(session, household_id)


async def _review_bookings(session: AsyncSession, household_id: UUID) -> None:
    membership = await load_membership(session, household_id)
    # A change that has not applied yet can be undone, so it cancels nothing.
    schedule = membership.schedule.remove_pending_changes()
    registration_ids = [
        registration.id
        for registration in await _list_upcoming_registrations(session, household_id)
        if not (
            is_paid(registration) or _is_covered(registration.offering, schedule, membership.prices)
        )
    ]
    for registration_id in registration_ids:
        await cancel_registration(session, registration_id, actor=SYSTEM_ACTOR)
        # Releases the offering's lock before the next one is taken.
        await session.commit()
    await session.execute(
        update(Subscription).filter_by(household_id=household_id).values(needs_booking_review=False)
    )


def _is_covered(offering: Offering, schedule: Schedule, prices: PriceList) -> bool:
    day = offering.start_date
    is_active = schedule.get_status(day) is MembershipStatus.ACTIVE
    return is_active and is_included_in_type(offering, prices.types[schedule.get_type_id(day)])


async def _list_upcoming_registrations(
    session: AsyncSession, household_id: UUID
) -> Sequence[Registration]:
    registrations = await session.scalars(
        select(Registration)
        .join(Registration.offering)
        .options(
            contains_eager(Registration.offering).joinedload(Offering.branch), WITH_PARTICIPANTS
        )
        .where(
            Registration.household_id == household_id,
            Registration.state.in_(BOOKED_STATES | WAITLIST_STATES),
            Offering.starts_at > get_current_time(),
        )
        .order_by(Offering.starts_at, Registration.id)
    )
    return registrations.unique().all()
