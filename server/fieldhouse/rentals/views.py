from dataclasses import dataclass

from fieldhouse.core.json_views import build_json_object
from fieldhouse.rentals.models import ExtraSnapshot, PaymentOption, Rental


@dataclass(frozen=True)
class RentalView:
    purpose: str
    headcount: int
    hour_count: int
    hourly_cents: int
    extras: list[ExtraSnapshot]
    payment_option: PaymentOption
    due_on_approval_cents: int
    decline_reason: str | None


RENTAL_JSON = build_json_object(RentalView, Rental)
