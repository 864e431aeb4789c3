"""Unfinished registrations: drafts, running holds and open waitlist offers."""

from collections.abc import Sequence
from uuid import UUID

from fieldhouse.auth.actor import ActorKind
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_registration_window_violation,
    is_awaiting_opening,
    raise_violation,
)
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.cancellation_policy import find_charge_in_flight_violation
from fieldhouse.registrations.lifecycle import RegistrationRequest, get_effective_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.participation import ALREADY_REGISTERED, ALREADY_WAITLISTED
from fieldhouse.registrations.queries import can_manage_registration
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState
from fieldhouse.registrations.views import AnyRegistration, RegistrationStateView


def has_open_offer(registration: Registration | RegistrationStateView) -> bool:
    return get_effective_state(registration) is RegistrationState.OFFERED


def is_unfinished(registration: AnyRegistration) -> bool:
    return get_effective_state(registration) in (
        RegistrationState.DRAFT,
        RegistrationState.HELD,
        RegistrationState.OFFERED,
    )


def list_continuable_ids(principal: Principal, registrations: Sequence[Registration]) -> set[UUID]:
    """Return the ids of the unfinished `registrations` that `principal` can change."""
    return {
        item.id
        for item in registrations
        if is_unfinished(item) and can_manage_registration(principal, item)
    }


def can_accept_offer(principal: Principal, registration: AnyRegistration) -> bool:
    return has_open_offer(registration) and can_manage_registration(principal, registration)


def can_resume(principal: Principal, registration: AnyRegistration) -> bool:
    """A running hold can always be finished, and a draft until registration closes."""
    if not can_manage_registration(principal, registration):
        return False
    if _is_draft(registration):
        offering = registration.offering
        return is_awaiting_opening(offering) or not find_registration_window_violation(offering)
    return get_effective_state(registration) is RegistrationState.HELD


def find_resumption_violation(registration: Registration) -> RuleViolation | None:
    if is_unfinished(registration):
        return None
    state = get_effective_state(registration)
    if state is RegistrationState.OFFER_EXPIRED:
        return RuleViolation("registration_ended", _("This offer has expired."))
    if state in ENDED_STATES:
        return RuleViolation("registration_ended", _("This registration was cancelled."))
    if state is RegistrationState.WAITING:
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
    if not is_unfinished(registration) or request.transferred_from_id is not None:
        return False
    if registration.person_ids <= request.quantities.keys():
        return True
    has_common_person = not registration.person_ids.isdisjoint(request.quantities)
    if request.actor.kind is ActorKind.FRONT_DESK:
        return registration.offered_spot_count is not None and has_common_person
    # Only its creator drops people from a registration in this way. A request for other people
    # only, such as a third sibling, leaves a hold or an offer untouched.
    is_creator = (
        request.actor.kind is ActorKind.USER
        and registration.created_by_user_id == request.actor.user_id
    )
    return is_creator and (_is_draft(registration) or has_common_person)


def _is_draft(registration: AnyRegistration) -> bool:
    return get_effective_state(registration) is RegistrationState.DRAFT
