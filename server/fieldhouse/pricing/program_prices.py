"""A program's price rules. A change leaves the agreed terms of its registrations as they are."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import time
from uuid import UUID, uuid4

from fieldhouse.catalog.models import Offering, ProgramExtra
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import build_text_key


@dataclass(frozen=True, kw_only=True)
class ExtraDetails:
    name: str
    price_cents: int
    pickup_time: time | None


@dataclass(frozen=True, kw_only=True)
class PriceRules:
    membership_prices: Mapping[UUID, int]
    extras: Sequence[ExtraDetails]
    sibling_discount_percent: int
    deposit_cents: int | None
    balance_due_days: int | None
    is_childcare: bool


def get_pickup_time(extra: ProgramExtra) -> time | None:
    return time.fromisoformat(extra["pickup_time"]) if "pickup_time" in extra else None


def set_price_rules(offering: Offering, rules: PriceRules) -> None:
    """An extra with an unchanged name keeps its id, which an open checkout refers to."""
    _validate_rules(rules)
    extra_ids = {build_text_key(extra["name"]): extra["id"] for extra in offering.extras}
    offering.extras = [
        _build_extra(extra_ids.get(build_text_key(details.name), str(uuid4())), details)
        for details in rules.extras
    ]
    offering.membership_prices = {str(id): cents for id, cents in rules.membership_prices.items()}
    offering.sibling_discount_percent = rules.sibling_discount_percent
    offering.deposit_cents = rules.deposit_cents
    offering.balance_due_days = rules.balance_due_days
    offering.is_childcare = rules.is_childcare


def _build_extra(extra_id: str, details: ExtraDetails) -> ProgramExtra:
    extra = ProgramExtra(id=extra_id, name=details.name, price_cents=details.price_cents)
    if details.pickup_time is not None:
        extra["pickup_time"] = details.pickup_time.isoformat("minutes")
    return extra


def _validate_rules(rules: PriceRules) -> None:
    if len({build_text_key(extra.name) for extra in rules.extras}) < len(rules.extras):
        raise InvalidInputError({"extras": _("Give each extra a different name.")})
    if (rules.deposit_cents is None) != (rules.balance_due_days is None):
        field_name = "depositCents" if rules.deposit_cents is None else "balanceDueDays"
        message = _("Enter both the deposit and when the balance is due, or neither.")
        raise InvalidInputError({field_name: message})
