"""The terms on which a household registers. Each offering's branch must be loaded."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Date, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household
from fieldhouse.households.views import AnyPerson
from fieldhouse.pricing.aid import select_aid_percent
from fieldhouse.pricing.calculation import ExtraTerms, PriceTerms
from fieldhouse.pricing.models import PromoCode
from fieldhouse.pricing.quotes import ItemPrice, ParticipantPrice, Quote
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.siblings import has_first_minor, list_household_purchases
from fieldhouse.registrations.states import PURCHASED_STATES
from fieldhouse.registrations.views import AnyRegistration

_SELECT_HOUSEHOLD_RATES = select(
    Household.membership_type_id, select_aid_percent(Household.id, bindparam("today", type_=Date))
).where(Household.id == bindparam("household_id"))


@dataclass(frozen=True)
class Selection:
    person: AnyPerson
    quantity: int = 1
    extra_ids: Collection[UUID] = ()


@dataclass(frozen=True)
class QuoteItem:
    offering: AnyOffering
    selections: Sequence[Selection]
    # Ignored unless it covers the offering.
    promo_code: PromoCode | None = None


@dataclass(frozen=True)
class HouseholdRates:
    membership_type_id: UUID
    # On today's date at the branch of the first quoted offering.
    aid_percent: int
    # False if the household has no other purchase of any quoted offering.
    has_other_purchases: bool = True


@dataclass(frozen=True)
class _HouseholdTerms:
    membership_type_id: UUID | None = None
    aid_percent: int = 0
    # The earlier purchases of those quoted programs that have a sibling discount.
    purchases: Sequence[Registration] = ()


async def quote_items(
    session: AsyncSession, *, household_id: UUID, items: Sequence[QuoteItem]
) -> Quote:
    """Price `items` on today's terms, in at most two statements."""
    household = await _load_household_terms(
        session, household_id, [item.offering for item in items]
    )
    return Quote([_price_item(item, household) for item in items])


def calculate_spot_price(offering: AnyOffering, person: AnyPerson, rates: HouseholdRates) -> int:
    """Return the cents for one spot, before a sibling discount, a promo code and extras."""
    household = _HouseholdTerms(rates.membership_type_id, rates.aid_percent)
    return _price_item(QuoteItem(offering, [Selection(person)]), household).total_cents


async def quote_registrations(
    session: AsyncSession,
    registrations: Sequence[AnyRegistration],
    *,
    rates: HouseholdRates | None = None,
) -> Quote:
    """Price one household's `registrations`, whose persons are loaded, in the same order.

    Today's terms apply until checkout, and after it those agreed there. Pass the household's
    `rates` if the request has already loaded them.
    """
    if not registrations:
        return Quote([])
    household = await _load_household_terms(
        session,
        registrations[0].household_id,
        [item.offering for item in registrations if item.state not in PURCHASED_STATES],
        rates,
    )
    promo_code_ids = {item.promo_code_id for item in registrations if item.promo_code_id}
    promo_codes = {id: await session.get_one(PromoCode, id) for id in promo_code_ids}
    items = []
    for registration in registrations:
        if registration.state in PURCHASED_STATES:
            items.append(_get_agreed_price(registration))
            continue
        selections = [
            Selection(item.person, item.quantity, item.extra_ids or ())
            for item in registration.participants
        ]
        promo_code = promo_codes[registration.promo_code_id] if registration.promo_code_id else None
        items.append(
            _price_item(QuoteItem(registration.offering, selections, promo_code), household)
        )
    return Quote(items)


def select_extras(registration: Registration, person_id: UUID, extra_ids: Collection[UUID]) -> None:
    """Replace one participant's extras before checkout."""
    participants = {item.person_id: item for item in registration.participants}
    if person_id not in participants:
        raise NotFoundError
    extras = _list_extras(registration.offering, extra_ids)
    if len(extras) != len(set(extra_ids)):
        raise ConflictError(
            "extra_unavailable", _("One of these extras is no longer offered. Please review them.")
        )
    participants[person_id].extra_ids = [extra.id for extra in extras]


def ensure_expected_total(total_cents: int, expected_total_cents: int, currency: str) -> None:
    """Raise ConflictError if the total differs from the one that the member saw."""
    if total_cents != expected_total_cents:
        raise ConflictError(
            "price_changed",
            _(
                "The total is now {total}. Please review it again. You haven't been charged.",
                total=format_currency(total_cents, currency),
            ),
        )


async def _load_household_terms(
    session: AsyncSession,
    household_id: UUID,
    offerings: Sequence[AnyOffering],
    rates: HouseholdRates | None = None,
) -> _HouseholdTerms:
    if all(offering.is_free for offering in offerings):
        return _HouseholdTerms()
    if rates is None:
        today = get_current_date(offerings[0].branch.timezone)
        result = await session.execute(
            _SELECT_HOUSEHOLD_RATES, {"household_id": household_id, "today": today}
        )
        rates = HouseholdRates(*result.one())
    discounted_ids = [item.id for item in offerings if item.sibling_discount_percent]
    purchases = await list_household_purchases(
        session, household_id, discounted_ids if rates.has_other_purchases else []
    )
    return _HouseholdTerms(rates.membership_type_id, rates.aid_percent, purchases)


def _price_item(item: QuoteItem, household: _HouseholdTerms) -> ItemPrice:
    offering, promo_code = item.offering, item.promo_code
    unit_price_cents = offering.get_price_cents(household.membership_type_id)
    promo = promo_code.terms if promo_code and promo_code.covers_offering(offering) else None
    selections = sorted(item.selections, key=lambda selection: selection.person.color_index)
    minors = [
        selection
        for selection in selections
        if is_minor(selection.person.date_of_birth, offering.start_date)
    ]
    earlier_participants = [
        participant.agreed_price
        for purchase in household.purchases
        if purchase.offering_id == offering.id
        for participant in purchase.participants
    ]
    siblings = minors if has_first_minor(offering, earlier_participants) else minors[1:]
    participants = []
    for selection in selections:
        sibling_percent = offering.sibling_discount_percent if selection in siblings else 0
        terms = PriceTerms(
            unit_price_cents=unit_price_cents,
            sibling_discount_percent=sibling_percent,
            promo=promo,
            aid_percent=0 if offering.kind is OfferingKind.RENTAL else household.aid_percent,
            extras=_list_extras(offering, selection.extra_ids),
        )
        participants.append(ParticipantPrice(selection.person, selection.quantity, terms))
    return ItemPrice(offering, participants)


def _get_agreed_price(registration: AnyRegistration) -> ItemPrice:
    participants = [item.agreed_price for item in registration.sorted_participants]
    return ItemPrice(registration.offering, participants)


def _list_extras(offering: AnyOffering, extra_ids: Collection[UUID]) -> tuple[ExtraTerms, ...]:
    return tuple(
        ExtraTerms(UUID(extra["id"]), extra["name"], extra["price_cents"])
        for extra in offering.extras
        if UUID(extra["id"]) in extra_ids
    )
