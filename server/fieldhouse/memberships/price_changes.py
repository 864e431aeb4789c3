"""Setting a membership type's price, and the notice that its members get."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.formatting import format_full_date
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Household, MembershipStatus, MembershipType
from fieldhouse.memberships.membership import lock_household_batch, reload_memberships
from fieldhouse.memberships.models import MembershipPrice, Subscription
from fieldhouse.memberships.notifications import build_price_notice
from fieldhouse.memberships.price_list import load_price_list
from fieldhouse.notifications.sending import send_notices

PRICE_NOTICE_PERIOD = timedelta(days=30)


async def get_latest_branch_date(session: AsyncSession) -> date:
    """Return today's date at the easternmost branch, because every branch shares the prices."""
    return await session.scalar(select(func.max(select_branch_date()))) or get_current_time().date()


async def count_billed_households(session: AsyncSession, type_id: UUID) -> int:
    return (await session.scalars(select(func.count()).where(_match_billed_type(type_id)))).one()


async def set_price(session: AsyncSession, price: MembershipPrice) -> int:
    """Add `price` in place of any upcoming one, and return how many households get a notice."""
    type_id = price.membership_type_id
    await lock_for_edit(session, await session.get_one(MembershipType, type_id))
    today = await get_latest_branch_date(session)
    prices = await load_price_list(session)
    current_price = prices.find_price(type_id, today)
    upcoming_price = prices.find_upcoming_price(type_id, today)
    household_count = await count_billed_households(session, type_id)
    changes_dues = _has_different_dues(price, current_price)
    _validate_date(price.effective_on, today, needs_notice=changes_dues and household_count > 0)

    await session.execute(
        delete(MembershipPrice).where(
            MembershipPrice.membership_type_id == type_id,
            (MembershipPrice.effective_on > today)
            | (MembershipPrice.effective_on == price.effective_on),
        )
    )
    session.add(price)
    withdraws_change = upcoming_price and _has_different_dues(upcoming_price, current_price)
    if not (changes_dues or withdraws_change):
        return 0
    await session.execute(
        update(Subscription)
        .where(_match_billed_type(type_id))
        .values(needs_price_notice=True)
        .execution_options(synchronize_session=False)
    )
    return household_count


async def send_price_notices(session: AsyncSession) -> int:
    """Tell one batch of heads the newest price of the type that they are billed for next."""
    household_ids = await lock_household_batch(session, Subscription.needs_price_notice.expression)
    notices = []
    for membership in await reload_memberships(session, household_ids):
        schedule = membership.stored_schedule
        membership.store_schedule(session, schedule).needs_price_notice = False
        if prices := membership.prices.list_prices(schedule.next_type_id or schedule.type_id):
            notices.append(build_price_notice(membership, prices[0]))
    await send_notices(session, notices)
    return len(household_ids)


def _match_billed_type(type_id: UUID) -> ColumnElement[bool]:
    return and_(
        Subscription.household_id == Household.id,
        Subscription.is_billed,
        Household.membership_status != MembershipStatus.EXPIRED,
        func.coalesce(Subscription.next_type_id, Household.membership_type_id) == type_id,
    )


def _has_different_dues(price: MembershipPrice, other: MembershipPrice | None) -> bool:
    if other is None:
        return True
    return (price.amount_cents, price.interval) != (other.amount_cents, other.interval)


def _validate_date(effective_on: date, today: date, *, needs_notice: bool) -> None:
    if needs_notice and effective_on < today + PRICE_NOTICE_PERIOD:
        message = _(
            "Members get {days} days' notice, so choose {day} or later.",
            days=PRICE_NOTICE_PERIOD.days,
            day=format_full_date(today + PRICE_NOTICE_PERIOD),
        )
        raise InvalidInputError({"effectiveOn": message})
    if effective_on < today:
        raise InvalidInputError(
            {"effectiveOn": _("Choose {day} or later.", day=format_full_date(today))}
        )
