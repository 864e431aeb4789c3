from uuid import uuid4

import pytest

from fieldhouse.pricing.calculation import ExtraTerms, PriceTerms, PromoTerms, calculate_price


def test_each_discount_applies_to_the_remainder():
    terms = PriceTerms(
        unit_price_cents=19999,
        sibling_discount_percent=10,
        promo=PromoTerms("SUMMER15", percent=15),
        aid_percent=40,
    )

    price = calculate_price(terms)

    discounts = (price.sibling_discount_cents, price.promo_discount_cents, price.aid_cents)
    assert (discounts, price.total_cents) == ((2000, 2700, 6120), 9179)


@pytest.mark.parametrize(("price_cents", "expected"), [(104, 10), (105, 11), (125, 13)])
def test_discount_is_rounded_half_up(price_cents, expected):
    terms = PriceTerms(unit_price_cents=price_cents, aid_percent=10)

    assert calculate_price(terms).aid_cents == expected


def test_promo_amount_applies_to_each_spot():
    terms = PriceTerms(unit_price_cents=1000, promo=PromoTerms("THREE", amount_cents=300))

    assert calculate_price(terms, quantity=3).total_cents == 2100


def test_promo_amount_stops_at_zero():
    terms = PriceTerms(unit_price_cents=1000, promo=PromoTerms("FIFTY", amount_cents=5000))

    assert calculate_price(terms).total_cents == 0


def test_extras_are_not_discounted():
    lunch = ExtraTerms(uuid4(), "Lunch", 2500)
    terms = PriceTerms(unit_price_cents=1000, aid_percent=100, extras=(lunch,))

    assert calculate_price(terms).total_cents == 2500
