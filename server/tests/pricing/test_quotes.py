from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from dev.factories.checkout import create_desk_registration, create_hold
from dev.factories.pricing import create_aid_grant
from fieldhouse.billing.models import Invoice, InvoiceLine
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.registrations.pricing import QuoteItem, Selection, quote_items, select_extras
from tests.support.checkout import post_checkout
from tests.support.gateway import list_charged_amounts


async def quote_persons(session, offering, persons):
    item = QuoteItem(offering, [Selection(person) for person in persons])
    return await quote_items(session, household_id=persons[0].household_id, items=[item])


def select_aftercare(week, person):
    return Selection(person, extra_ids=[UUID(week.extras[0]["id"])])


async def test_three_weeks_with_siblings_aftercare_and_deposits(session, create_week, ava, theo):
    first, second, third = [await create_week(index) for index in range(3)]
    items = [
        QuoteItem(first, [select_aftercare(first, ava), Selection(theo)]),
        QuoteItem(second, [select_aftercare(second, ava), Selection(theo)]),
        QuoteItem(third, [select_aftercare(third, ava)]),
    ]

    quote = await quote_items(session, household_id=ava.household_id, items=items)

    assert (quote.total_cents, quote.deposit_cents) == (115200, 12500)
    assert quote.installments == [
        (first.start_date - timedelta(days=14), 39850),
        (second.start_date - timedelta(days=14), 39850),
        (third.start_date - timedelta(days=14), 23000),
    ]


async def test_membership_type_price_replaces_the_regular_price(session, camp, household, ava):
    camp.membership_prices = {str(household.membership_type_id): 18000, str(uuid4()): 100}

    assert (await quote_persons(session, camp, [ava])).total_cents == 18000


async def test_sibling_discount_applies_across_orders(session, camp, ava, theo):
    await create_desk_registration(session, camp, [theo])

    assert (await quote_persons(session, camp, [ava])).total_cents == 19350


async def test_unpaid_hold_gives_no_sibling_discount(session, camp, head, ava, theo):
    await create_hold(session, camp, head, [theo])

    assert (await quote_persons(session, camp, [ava])).total_cents == 21500


async def test_adult_does_not_count_as_a_sibling(session, camp, head, ava):
    assert (await quote_persons(session, camp, [head.person, ava])).total_cents == 43000


@pytest.mark.parametrize(("days_left", "expected"), [(0, 12900), (-1, 21500)])
async def test_aid_applies_until_its_end_date(session, camp, household, ava, days_left, expected):
    ends_on = get_current_date(camp.branch.timezone) + timedelta(days=days_left)
    await create_aid_grant(session, household, ends_on=ends_on)

    assert (await quote_persons(session, camp, [ava])).total_cents == expected


async def test_deposit_is_at_most_the_discounted_price(session, camp, household, ava):
    await create_aid_grant(session, household, percent=90)
    item = QuoteItem(camp, [select_aftercare(camp, ava)])

    quote = await quote_items(session, household_id=household.id, items=[item])

    assert (quote.total_cents, quote.deposit_cents) == (6150, 2150)


@pytest.mark.parametrize(("days_to_start", "expected"), [(15, 2500), (14, 21500), (13, 21500)])
async def test_all_is_due_at_checkout_from_the_balance_date(
    session, create_week, ava, days_to_start, expected
):
    week = await create_week(starts_in=timedelta(days=days_to_start))

    assert (await quote_persons(session, week, [ava])).deposit_cents == expected


async def test_unknown_extra_is_refused(session, camp, head, ava):
    hold = await create_hold(session, camp, head, [ava])

    with pytest.raises(ConflictError):
        select_extras(hold, ava.id, [uuid4()])


async def test_checkout_writes_typed_lines_for_each_participant(
    client, session, gateway, camp, head, card, ava, theo
):
    hold = await create_hold(session, camp, head, [ava, theo])
    select_extras(hold, ava.id, [UUID(camp.extras[0]["id"])])

    await post_checkout(client, hold, card, total_cents=44850)

    lines = await session.scalars(select(InvoiceLine).order_by(InvoiceLine.id))
    assert [(line.type, line.person_id, line.amount_cents) for line in lines] == [
        ("spot", ava.id, 21500),
        ("extra", ava.id, 4000),
        ("spot", theo.id, 21500),
        ("sibling_discount", theo.id, -2150),
    ]
    assert list_charged_amounts(gateway) == [44850]


async def test_desk_registration_gets_the_same_discounts(session, camp, household, ava, theo):
    await create_aid_grant(session, household)

    registration = await create_desk_registration(session, camp, [ava, theo])

    invoice = await session.get_one(Invoice, registration.invoice_id)
    assert invoice.total_cents == 12900 + 11610
