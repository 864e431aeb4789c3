"""When a member may cancel. The registration's offering and its branch must be loaded."""

from datetime import datetime, timedelta

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.states import BOOKED_STATES, RegistrationState
from fieldhouse.registrations.views import AnyRegistration

CLASS_CANCEL_CUTOFF = timedelta(hours=2)


def get_cancel_deadline(offering: AnyOffering) -> datetime:
    if offering.kind is OfferingKind.CLASS:
        return offering.starts_at - CLASS_CANCEL_CUTOFF
    return offering.cancel_deadline or offering.starts_at


def is_past_cancel_deadline(offering: AnyOffering) -> bool:
    return get_current_time() > get_cancel_deadline(offering)


def is_late_promotion(registration: AnyRegistration) -> bool:
    """Whether the waitlist confirmed the registration when it could no longer be cancelled."""
    promoted_at = registration.promoted_at
    return promoted_at is not None and promoted_at > get_cancel_deadline(registration.offering)


def is_declinable(registration: AnyRegistration) -> bool:
    """Whether it is an open partial offer, or a late promotion that has not started."""
    match get_effective_state(registration):
        case RegistrationState.OFFERED:
            return registration.offered_spot_count is not None
        case RegistrationState.CONFIRMED:
            has_started = registration.offering.starts_at <= get_current_time()
            return is_late_promotion(registration) and not has_started
        case _:
            return False


def find_charge_in_flight_violation(registration: AnyRegistration) -> RuleViolation | None:
    if registration.state is RegistrationState.CHARGING:
        return RuleViolation(
            "payment_pending", _("We're still confirming your payment. Please check back shortly.")
        )
    return None


def find_cancel_deadline_violation(registration: AnyRegistration) -> RuleViolation | None:
    """A draft, a hold, a waitlist entry and a rental request have no deadline."""
    offering = registration.offering
    is_booked = registration.state in BOOKED_STATES
    if not is_booked or not is_past_cancel_deadline(offering):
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


def find_member_cancellation_violation(registration: AnyRegistration) -> RuleViolation | None:
    return find_charge_in_flight_violation(registration) or find_cancel_deadline_violation(
        registration
    )
