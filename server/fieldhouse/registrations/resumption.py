"""Unfinished registrations: drafts, running holds and open waitlist offers."""

from collections.abc import Sequence

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_registration_window_violation,
    raise_violation,
)
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.cancellation import find_charge_in_flight_violation
from fieldhouse.registrations.lifecycle import (
    ENDED_STATUSES,
    RegistrationRequest,
    get_effective_status,
)
from fieldhouse.registrations.models import Registration, RegistrationStatus
from fieldhouse.registrations.participation import ALREADY_REGISTERED, ALREADY_WAITLISTED
from fieldhouse.registrations.queries import can_manage_registration


def has_open_offer(registration: Registration) -> bool:
    is_waitlisted = get_effective_status(registration) is RegistrationStatus.WAITLISTED
    return is_waitlisted and registration.waitlist_offer_expires_at is not None


def is_unfinished(registration: Registration) -> bool:
    is_draft = registration.status is RegistrationStatus.DRAFT
    return is_draft or registration.hold_expires_at is not None or has_open_offer(registration)


def can_accept_offer(principal: Principal, registration: Registration) -> bool:
    return has_open_offer(registration) and can_manage_registration(principal, registration)


def can_resume(principal: Principal, registration: Registration) -> bool:
    """A running hold can always be finished, and a draft while registration is open."""
    if not can_manage_registration(principal, registration):
        return False
    if _is_draft(registration):
        return find_registration_window_violation(registration.offering) is None
    return registration.hold_expires_at is not None


def find_resumption_violation(registration: Registration) -> RuleViolation | None:
    if is_unfinished(registration):
        return None
    status = get_effective_status(registration)
    if status in ENDED_STATUSES:
        return RuleViolation(
            "registration_ended", _("This registration was cancelled or its offer expired.")
        )
    if status is RegistrationStatus.WAITLISTED:
        return ALREADY_WAITLISTED
    return find_charge_in_flight_violation(registration) or ALREADY_REGISTERED


def find_resumed_registration(
    registrations: Sequence[Registration], request: RegistrationRequest
) -> Registration | None:
    """Return the one of the household's `registrations` that `request` continues, if any."""
    if request.registration_id is None:
        candidates = [item for item in registrations if _is_continued_by(item, request)]
        # A hold or an offer takes precedence over a draft.
        return min(candidates, key=_is_draft, default=None)
    for registration in registrations:
        if registration.id == request.registration_id:
            raise_violation(find_resumption_violation(registration))
            return registration
    raise NotFoundError


def _is_continued_by(registration: Registration, request: RegistrationRequest) -> bool:
    if not is_unfinished(registration):
        return False
    if registration.person_ids <= request.quantities.keys():
        return True
    # Only its creator drops people from a registration in this way. A request for other people
    # only, such as a third sibling, leaves a hold or an offer untouched.
    is_creator = (
        not request.is_from_front_desk and registration.created_by_user_id == request.user_id
    )
    has_common_person = not registration.person_ids.isdisjoint(request.quantities)
    return is_creator and (_is_draft(registration) or has_common_person)


def _is_draft(registration: Registration) -> bool:
    return get_effective_status(registration) is RegistrationStatus.DRAFT
