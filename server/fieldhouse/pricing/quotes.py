"""The price of several offerings for one household, by offering and participant."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from fieldhouse.catalog.views import AnyOffering
from fieldhouse.households.views import AnyPerson
from fieldhouse.pricing.calculation import Price, PriceTerms, calculate_price
from fieldhouse.pricing.deposits import calculate_due_at_checkout_cents, get_due_date


@dataclass(frozen=True)
class ParticipantPrice:
    person: AnyPerson
    quantity: int
    terms: PriceTerms

    @property
    def price(self) -> Price:
        return calculate_price(self.terms, self.quantity)


def build_agreed_price(
    person: AnyPerson, quantity: int, terms: PriceTerms | None
) -> ParticipantPrice:
    """`terms` are None for a booking that needed no checkout, which is free."""
    return ParticipantPrice(person, quantity, terms or PriceTerms(unit_price_cents=0))


@dataclass(frozen=True)
class ItemPrice:
    offering: AnyOffering
    # In household order.
    participants: Sequence[ParticipantPrice]

    @property
    def total_cents(self) -> int:
        return sum(participant.price.total_cents for participant in self.participants)

    @property
    def deposit_cents(self) -> int:
        """The least that checkout takes, which is the total unless a deposit is offered."""
        return sum(
            calculate_due_at_checkout_cents(self.offering, participant.price, participant.quantity)
            for participant in self.participants
        )

    @property
    def balance_due_date(self) -> date:
        return get_due_date(self.offering)


class Installment(NamedTuple):
    due_date: date
    amount_cents: int


@dataclass(frozen=True)
class Quote:
    items: Sequence[ItemPrice]

    @property
    def total_cents(self) -> int:
        return sum(item.total_cents for item in self.items)

    @property
    def deposit_cents(self) -> int:
        return sum(item.deposit_cents for item in self.items)

    @property
    def installments(self) -> list[Installment]:
        """What remains after `deposit_cents`, by date. It is empty unless a deposit is offered."""
        balances: Counter[date] = Counter()
        for item in self.items:
            balances[item.balance_due_date] += item.total_cents - item.deposit_cents
        return sorted(Installment(day, cents) for day, cents in balances.items() if cents)
