"""When a member may cancel. The registration's offering and its branch must be loaded."""

from datetime import datetime, timedelta

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import BOOKED_STATES, RegistrationState

CLASS_CANCEL_CUTOFF = timedelta(hours=2)


def get_cancel_deadline(offering: Offering) -> datetime:
    if offering.kind is OfferingKind.CLASS:
        return offering.starts_at - CLASS_CANCEL_CUTOFF
    return offering.cancel_deadline or offering.starts_at


def find_charge_in_flight_violation(registration: Registration) -> RuleViolation | None:
    if registration.state is RegistrationState.CHARGING:
        return RuleViolation(
            "payment_pending", _("We're still confirming your payment. Please check back shortly.")
        )
    return None


def find_cancel_deadline_violation(registration: Registration) -> RuleViolation | None:
    """A draft, a hold, a waitlist entry and a rental request have no deadline."""
    offering = registration.offering
    is_booked = registration.state in BOOKED_STATES
    if not is_booked or get_current_time() <= get_cancel_deadline(offering):
        return None
    if offering.kind is OfferingKind.CLASS:
        message = _("A class can be cancelled up to 2 hours before it starts.")
    else:
        message = _(
            "The cancellation deadline has passed. Please call {branch} at {phone}.",
            branch=offering.branch.name,
            phone=offering.branch.phone,
        )
    return RuleViolation("cancel_deadline_passed", message)


def find_member_cancellation_violation(registration: Registration) -> RuleViolation | None:
    return find_charge_in_flight_violation(registration) or find_cancel_deadline_violation(
        registration
    )
