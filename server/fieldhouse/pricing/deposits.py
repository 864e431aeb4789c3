"""What is due at checkout, and when the rest is. The offering's branch must be loaded."""

from datetime import date, timedelta

from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_date
from fieldhouse.pricing.calculation import Price


def get_due_date(offering: AnyOffering) -> date:
    """Return the date by which a registration must be paid in full. It can be in the past."""
    return offering.start_date - timedelta(days=offering.balance_due_days or 0)


def get_current_deposit_cents(offering: AnyOffering) -> int | None:
    """Return the deposit for one spot, or None if the whole price is due at checkout."""
    is_balance_due = get_due_date(offering) <= get_current_date(offering.branch.timezone)
    return None if is_balance_due else offering.deposit_cents


def calculate_due_at_checkout_cents(offering: AnyOffering, price: Price, quantity: int) -> int:
    deposit_cents = get_current_deposit_cents(offering)
    if deposit_cents is None:
        return price.total_cents
    return min(deposit_cents * quantity, price.discounted_cents)
