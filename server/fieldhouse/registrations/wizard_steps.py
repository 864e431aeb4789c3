"""The steps that the app's registration wizard shows for a program or an event."""

from enum import StrEnum

from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.registrations.promotion import requires_checkout


class WizardStep(StrEnum):
    PARTICIPANTS = "participants"
    FORMS = "forms"
    HEALTH = "health"
    REVIEW = "review"
    PAYMENT = "payment"


def list_wizard_steps(offering: AnyOffering, *, has_forms: bool) -> list[WizardStep]:
    """Return the steps in order. A free event has only the first."""
    is_required = {
        WizardStep.PARTICIPANTS: True,
        WizardStep.FORMS: has_forms,
        WizardStep.HEALTH: offering.kind is OfferingKind.PROGRAM,
        WizardStep.REVIEW: requires_checkout(offering),
        WizardStep.PAYMENT: not offering.is_free,
    }
    return [step for step in WizardStep if is_required[step]]
