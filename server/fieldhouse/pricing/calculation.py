"""The price of one participant. Checkout, the front desk and withdrawals all use it."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class ExtraTerms:
    id: UUID
    name: str
    price_cents: int


@dataclass(frozen=True)
class PromoTerms:
    """Exactly one of `percent` and `amount_cents` is positive."""

    code: str
    percent: int = 0
    amount_cents: int = 0


@dataclass(frozen=True, kw_only=True)
class PriceTerms:
    """The inputs of one participant's price. Checkout stores them, so later edits don't apply."""

    unit_price_cents: int
    # 0 for an adult and for the household's first minor.
    sibling_discount_percent: int = 0
    promo: PromoTerms | None = None
    aid_percent: int = 0
    extras: tuple[ExtraTerms, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Price:
    """The discounts are positive amounts."""

    base_cents: int
    sibling_discount_cents: int
    promo_discount_cents: int
    aid_cents: int
    extras_cents: int

    @property
    def discount_cents(self) -> int:
        return self.sibling_discount_cents + self.promo_discount_cents + self.aid_cents

    @property
    def discounted_cents(self) -> int:
        return self.base_cents - self.discount_cents

    @property
    def total_cents(self) -> int:
        return self.discounted_cents + self.extras_cents


def calculate_price(terms: PriceTerms, quantity: int = 1) -> Price:
    """Price `quantity` spots. Each discount applies to what the previous one left of one spot."""
    remaining_cents = terms.unit_price_cents
    sibling_cents = calculate_percentage(remaining_cents, terms.sibling_discount_percent)
    remaining_cents -= sibling_cents
    promo_cents = _calculate_promo_discount(remaining_cents, terms.promo)
    remaining_cents -= promo_cents
    aid_cents = calculate_percentage(remaining_cents, terms.aid_percent)
    return Price(
        base_cents=terms.unit_price_cents * quantity,
        sibling_discount_cents=sibling_cents * quantity,
        promo_discount_cents=promo_cents * quantity,
        aid_cents=aid_cents * quantity,
        extras_cents=sum(extra.price_cents for extra in terms.extras) * quantity,
    )


def calculate_percentage(amount_cents: int, percent: int) -> int:
    """Return `percent` of the non-negative `amount_cents`, rounded half up."""
    return (amount_cents * percent + 50) // 100


def _calculate_promo_discount(amount_cents: int, promo: PromoTerms | None) -> int:
    if promo is None:
        return 0
    if promo.percent:
        return calculate_percentage(amount_cents, promo.percent)
    return min(promo.amount_cents, amount_cents)
