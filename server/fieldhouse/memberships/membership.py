"""A household together with everything that its dues depend on, loaded in one statement."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.auth.models import User
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.i18n import Language
from fieldhouse.households.models import Household, Person
from fieldhouse.households.queries import lock_household
from fieldhouse.memberships.models import Subscription
from fieldhouse.memberships.price_list import PriceList, load_price_list
from fieldhouse.memberships.schedule import Hold, Period, Schedule, advance_schedule
from fieldhouse.pricing.models import AidGrant

# Bounds the time for which one transaction of a job holds its locks.
BATCH_SIZE = 500

_LANGUAGE = func.coalesce(User.language, Language.ENGLISH)
_MEMBER_COUNT = select(func.count()).where(
    Person.household_id == Household.id, Person.removed_at.is_(None)
)
_SELECT_MEMBERSHIPS = (
    select(Household, Subscription, AidGrant, _LANGUAGE, _MEMBER_COUNT.scalar_subquery())
    .join(Household.branch)
    .outerjoin(Subscription, Subscription.household_id == Household.id)
    .outerjoin(AidGrant, AidGrant.household_id == Household.id)
    .outerjoin(User, User.person_id == Household.primary_person_id)
    .options(contains_eager(Household.branch), joinedload(Household.membership_type))
)
_RELOAD_MEMBERSHIPS = _SELECT_MEMBERSHIPS.execution_options(populate_existing=True)


def read_schedule(household: Household, subscription: Subscription | None) -> Schedule:
    if subscription is None:
        return Schedule(status=household.membership_status, type_id=household.membership_type_id)
    hold_starts_on = subscription.hold_starts_on
    return Schedule(
        status=household.membership_status,
        type_id=household.membership_type_id,
        is_billed=subscription.is_billed,
        next_period_on=subscription.next_period_on,
        anchor_day=subscription.anchor_day,
        next_type_id=subscription.next_type_id,
        is_cancelled=subscription.is_cancelled,
        hold=Hold(hold_starts_on, subscription.hold_month_count) if hold_starts_on else None,
        held_months=tuple(subscription.held_months),
    )


@dataclass
class Membership:
    # Its branch is loaded.
    household: Household
    subscription: Subscription | None
    aid_grant: AidGrant | None
    # The language of the household's head, in which invoices are written.
    language: Language
    member_count: int
    prices: PriceList

    @property
    def today(self) -> date:
        return get_current_date(self.household.branch.timezone)

    @property
    def currency(self) -> str:
        return self.household.branch.currency

    @property
    def stored_schedule(self) -> Schedule:
        return read_schedule(self.household, self.subscription)

    @property
    def schedule(self) -> Schedule:
        """Today's schedule, which is ahead of the stored one until the dues job has run."""
        return self.advance_to_today()[0]

    @property
    def rejected_type_id(self) -> UUID | None:
        """The type of a due change, if the household now exceeds that type's size limit."""
        type_id = self.stored_schedule.get_type_id(self.today)
        is_change = type_id != self.household.membership_type_id
        return type_id if is_change and not self.fits_type(type_id) else None

    def advance_to_today(self) -> tuple[Schedule, list[Period]]:
        """Return today's schedule and the periods that have started since the stored one."""
        schedule = self.stored_schedule
        if self.rejected_type_id:
            schedule = replace(schedule, next_type_id=None)
        return advance_schedule(schedule, self.prices, until=self.today)

    def get_aid_percent(self, day: date) -> int:
        return self.aid_grant.percent if self.aid_grant and day <= self.aid_grant.ends_on else 0

    def fits_type(self, type_id: UUID) -> bool:
        return self.member_count <= self.prices.types[type_id].max_household_size

    def store_schedule(self, session: AsyncSession, schedule: Schedule) -> Subscription:
        """Write `schedule` to the locked household and its subscription."""
        self.household.membership_status = schedule.status
        self.household.membership_type_id = schedule.type_id
        subscription = self.subscription or Subscription(household_id=self.household.id)
        subscription.is_billed = schedule.is_billed
        subscription.next_period_on = schedule.next_period_on
        subscription.anchor_day = schedule.anchor_day
        subscription.next_type_id = schedule.next_type_id
        subscription.is_cancelled = schedule.is_cancelled
        subscription.hold_starts_on = schedule.hold.starts_on if schedule.hold else None
        subscription.hold_month_count = schedule.hold.month_count if schedule.hold else 0
        subscription.held_months = list(schedule.held_months)
        subscription.next_event_on = schedule.next_event_on
        session.add(subscription)
        self.subscription = subscription
        return subscription


async def load_membership(session: AsyncSession, household_id: UUID) -> Membership:
    rows = await session.execute(_SELECT_MEMBERSHIPS.where(Household.id == household_id))
    return Membership(*rows.one(), await load_price_list(session))


async def lock_membership(session: AsyncSession, household_id: UUID) -> Membership:
    await lock_household(session, household_id)
    [membership] = await reload_memberships(session, [household_id])
    return membership


async def lock_household_batch(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Lock up to BATCH_SIZE households that match, skipping those that are already locked."""
    locked_ids = await session.scalars(
        select(Household.id)
        .join(Household.branch)
        .join(Subscription, Subscription.household_id == Household.id)
        .where(*conditions)
        .limit(BATCH_SIZE)
        .with_for_update(of=(Household, Subscription), key_share=True, skip_locked=True)
    )
    return locked_ids.all()


async def reload_memberships(
    session: AsyncSession, household_ids: Sequence[UUID]
) -> list[Membership]:
    rows = await session.execute(_RELOAD_MEMBERSHIPS.where(Household.id.in_(household_ids)))
    prices = await load_price_list(session)
    return [Membership(*row, prices) for row in rows]
