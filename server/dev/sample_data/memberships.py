"""Prices, joining dates, and three months of dues from the real job."""

from datetime import date, time

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.factories.billing import create_card, create_card_payment, create_dues_consent
from dev.factories.memberships import create_membership_price, create_subscription
from dev.fake_payment_gateway import CardNumber, create_development_gateway
from dev.sample_data.billing import silence_backdated_notices
from dev.sample_data.center import TIMEZONE, SampleCenter
from fieldhouse.billing.models import Card, Invoice
from fieldhouse.core.clock import convert_local_time
from fieldhouse.core.months import add_months
from fieldhouse.households.models import Household
from fieldhouse.memberships.access import IS_UNPAID_DUES
from fieldhouse.memberships.dues import bill_due_memberships
from fieldhouse.memberships.models import BillingInterval, TermOrigin
from fieldhouse.memberships.terms import open_term, synchronize_terms

# The interval, the price and the joining fee of each type.
PRICES = {
    "Family": (BillingInterval.MONTHLY, 7900, 5000),
    "Adult": (BillingInterval.MONTHLY, 4500, 2500),
    "Senior": (BillingInterval.YEARLY, 39000, 0),
}
BILLED_HOUSEHOLD_COUNT = 12


async def load_memberships(session: AsyncSession, center: SampleCenter) -> None:
    for name, (interval, amount_cents, joining_fee_cents) in PRICES.items():
        await create_membership_price(
            session,
            center.membership_types[name],
            interval=interval,
            amount_cents=amount_cents,
            joining_fee_cents=joining_fee_cents,
        )
    await _load_terms(session, center)

    *earlier_months, this_month = [add_months(center.today, count, day=1) for count in (-2, -1, 0)]
    cards = {center.whitfields: await _turn_on_autopay(session, center)}
    await create_subscription(session, center.whitfields, next_period_on=earlier_months[0])
    for month in earlier_months:
        await _bill_and_charge(session, cards, month)
    for index, sample in enumerate(center.households[:BILLED_HOUSEHOLD_COUNT]):
        number = CardNumber.DECLINED if index % 5 == 0 else CardNumber.SUCCESS
        cards[sample.household] = await create_card(session, sample.head, number=number)
        await create_subscription(session, sample.household, next_period_on=this_month)
    await _bill_and_charge(session, cards, this_month)
    await silence_backdated_notices(session)


async def _load_terms(session: AsyncSession, center: SampleCenter) -> None:
    start_dates = {center.whitfields: date(2019, 9, 1)} | {
        sample.household: add_months(center.today, -1 - index // 2, day=1 + index)
        for index, sample in enumerate(center.households)
    }
    for household, starts_on in start_dates.items():
        await open_term(session, household, origin=TermOrigin.SALE, starts_on=starts_on)
    await synchronize_terms(session)


async def _turn_on_autopay(session: AsyncSession, center: SampleCenter) -> Card:
    cards = await session.scalars(select(Card).filter_by(user_id=center.dana.id, last4="4242"))
    card = cards.one()
    await create_dues_consent(session, center.whitfields, card)
    return card


async def _bill_and_charge(session: AsyncSession, cards: dict[Household, Card], day: date) -> None:
    gateway = create_development_gateway()
    with time_machine.travel(convert_local_time(day, time.min, TIMEZONE), tick=False):
        await bill_due_memberships(session)
        for household, card in cards.items():
            invoices = await session.scalars(
                select(Invoice)
                .options(joinedload(Invoice.branch))
                .where(Invoice.household_id == household.id, IS_UNPAID_DUES)
            )
            await create_card_payment(session, gateway, invoices.one(), card)
