"""What a registration costs. Its offering must be loaded."""

from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState


def get_unit_price_cents(registration: Registration) -> int:
    """Return the price of one spot: the offering's until checkout, then the one agreed there."""
    if registration.agreed_price_cents is not None:
        return registration.agreed_price_cents
    # A CONFIRMED registration has no stored price only if its offering was free.
    if registration.state is RegistrationState.CONFIRMED:
        return 0
    return registration.offering.price_cents


def calculate_line_cents(registration: Registration, participant: Participant) -> int:
    return get_unit_price_cents(registration) * participant.quantity


def calculate_total_cents(registration: Registration) -> int:
    return get_unit_price_cents(registration) * registration.spot_count


def calculate_quote_cents(offering: Offering, spot_count: int) -> int:
    """Return the total of a registration that has not been made yet."""
    return offering.price_cents * spot_count


def ensure_expected_total(total_cents: int, expected_total_cents: int, currency: str) -> None:
    """Raise ConflictError if the total is higher than the one that the member saw."""
    if total_cents > expected_total_cents:
        raise ConflictError(
            "price_changed",
            _(
                "The total is now {total}. Please review it again. You haven't been charged.",
                total=format_currency(total_cents, currency),
            ),
        )


def calculate_withdrawal_credit_cents(
    registration: Registration, participant: Participant, invoice: Invoice
) -> int:
    """Return the participant's price, limited to what front desk credits left of `invoice`."""
    if invoice.status not in (InvoiceStatus.OPEN, InvoiceStatus.PAID):
        return 0
    return min(calculate_line_cents(registration, participant), invoice.total_cents)


def calculate_withdrawal_refund_cents(
    registration: Registration, participant: Participant, invoice: Invoice
) -> int:
    """Return the part of the withdrawal's credit that exceeds the unpaid balance."""
    credit_cents = calculate_withdrawal_credit_cents(registration, participant, invoice)
    return max(credit_cents - invoice.balance_cents, 0)
