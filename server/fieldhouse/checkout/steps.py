"""Which registrations of an order the wizard is about, and which step they have reached."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import TypeVar

from fieldhouse.catalog.eligibility import is_awaiting_opening
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.requirements import Requirements
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState
from fieldhouse.registrations.views import AnyRegistration
from fieldhouse.registrations.wizard_steps import WizardStep, list_wizard_steps

RegistrationT = TypeVar("RegistrationT", bound=AnyRegistration)


class CheckoutStep(StrEnum):
    """The first step that is not done, or the outcome when none is left."""

    PARTICIPANTS = "participants"
    FORMS = "forms"
    HEALTH = "health"
    REVIEW = "review"
    PROCESSING = "processing"
    PLANNED = "planned"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    ENDED = "ended"


_STEP_BY_STATE = {
    RegistrationState.DRAFT: CheckoutStep.PARTICIPANTS,
    RegistrationState.OFFERED: CheckoutStep.PARTICIPANTS,
    RegistrationState.CHARGING: CheckoutStep.PROCESSING,
    RegistrationState.WAITING: CheckoutStep.WAITLISTED,
} | dict.fromkeys(ENDED_STATES, CheckoutStep.ENDED)


def select_checkout_items(
    named: RegistrationT, registrations: Sequence[RegistrationT]
) -> list[RegistrationT]:
    """Return those being charged, or else those held, or else those in the state of `named`."""
    states = {item: get_effective_state(item) for item in registrations}
    candidates = (RegistrationState.CHARGING, RegistrationState.HELD, states[named])
    selected_state = next(state for state in candidates if state in states.values())
    return [item for item in registrations if states[item] is selected_state]


def find_opening_time(items: Sequence[AnyRegistration]) -> datetime | None:
    """Return the first opening if `items` are drafts of which none can be held yet."""
    if all(
        item.state is RegistrationState.DRAFT and is_awaiting_opening(item.offering)
        for item in items
    ):
        return min(filter(None, (item.offering.registration_opens_at for item in items)))
    return None


def get_checkout_step(items: Sequence[AnyRegistration], requirements: Requirements) -> CheckoutStep:
    state = get_effective_state(items[0])
    is_plan = find_opening_time(items) is not None
    if state is not RegistrationState.HELD and not is_plan:
        return _STEP_BY_STATE.get(state, CheckoutStep.CONFIRMED)
    if requirements.find_forms_violation(items):
        return CheckoutStep.FORMS
    if requirements.find_health_violation(items):
        return CheckoutStep.HEALTH
    return CheckoutStep.PLANNED if is_plan else CheckoutStep.REVIEW


def list_order_steps(
    items: Sequence[AnyRegistration], requirements: Requirements, *, total_cents: int
) -> list[WizardStep]:
    has_forms = bool(requirements.list_required_signatures(items))
    steps = {
        step for item in items for step in list_wizard_steps(item.offering, has_forms=has_forms)
    }
    if total_cents == 0:
        steps.discard(WizardStep.PAYMENT)
    if find_opening_time(items) is not None:
        steps -= {WizardStep.REVIEW, WizardStep.PAYMENT}
    return [step for step in WizardStep if step in steps]
