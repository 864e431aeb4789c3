"""The price of a rental: hours × the hourly price + extras."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.pricing.calculation import calculate_percentage
from fieldhouse.rentals.models import Extra, PaymentOption, RentalTerms
from fieldhouse.rentals.slots import SLOT_DURATION


@dataclass(frozen=True, kw_only=True)
class Quote:
    starts_at: datetime
    ends_at: datetime
    hour_count: int
    hourly_cents: int
    # The price of the hours alone.
    space_cents: int
    extras: list[Extra]
    total_cents: int
    deposit_percent: int
    deposit_cents: int
    cancel_deadline: datetime

    @property
    def remainder_cents(self) -> int:
        return self.total_cents - self.deposit_cents

    @property
    def due_on_approval_cents(self) -> dict[PaymentOption, int]:
        return {PaymentOption.DEPOSIT: self.deposit_cents, PaymentOption.FULL: self.total_cents}


def calculate_quote(
    terms: RentalTerms,
    *,
    starts_at: datetime,
    hour_count: int,
    extra_ids: Collection[UUID],
    section_count: int | None = None,
) -> Quote:
    """Price a rental without checking that its time is free. `terms.extras` must be loaded."""
    extras = [extra for extra in terms.extras if extra.id in extra_ids]
    if len(extras) != len(set(extra_ids)):
        raise ConflictError(
            "extra_unavailable", _("One of these extras is no longer offered. Please review them.")
        )
    hourly_cents = _calculate_hourly_cents(terms, section_count)
    space_cents = hour_count * hourly_cents
    total_cents = space_cents + sum(extra.price_cents for extra in extras)
    return Quote(
        starts_at=starts_at,
        ends_at=starts_at + hour_count * SLOT_DURATION,
        hour_count=hour_count,
        hourly_cents=hourly_cents,
        space_cents=space_cents,
        extras=extras,
        total_cents=total_cents,
        deposit_percent=terms.deposit_percent,
        deposit_cents=calculate_percentage(total_cents, terms.deposit_percent),
        cancel_deadline=starts_at - timedelta(hours=terms.cancel_cutoff_hours),
    )


def _calculate_hourly_cents(terms: RentalTerms, section_count: int | None) -> int:
    """A `section_count` of None is the whole space, whose price also caps that of sections."""
    if section_count is None:
        return terms.hourly_cents
    if terms.section_hourly_cents is None or section_count >= terms.space.section_count:
        message = _("That part of this space isn't for rent. Choose the whole space.")
        raise InvalidInputError({"sectionCount": message})
    return min(section_count * terms.section_hourly_cents, terms.hourly_cents)
