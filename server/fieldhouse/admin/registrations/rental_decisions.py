from typing import Any

from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.fields import MultilineField
from fieldhouse.admin.core.flash_messages import Tone, add_flash_message
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_label, redirect_to
from fieldhouse.checkout.rental_decisions import ApprovalOutcome, approve_rental, decline_rental
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.rentals.approval_rules import find_approval_violation
from fieldhouse.rentals.models import Rental

_REPORT_BY_OUTCOME = {
    ApprovalOutcome.CHARGED: (
        Tone.SUCCESS,
        "Approved. {amount} was charged to the member's card.",
    ),
    ApprovalOutcome.NOTHING_DUE: (Tone.SUCCESS, "Approved. There is nothing to pay now."),
    ApprovalOutcome.DUE_AT_DESK: (Tone.SUCCESS, "Approved. The member pays {amount} at the desk."),
    ApprovalOutcome.ALREADY_APPROVED: (Tone.WARNING, "This rental was already approved."),
    ApprovalOutcome.CHARGE_PENDING: (
        Tone.WARNING,
        "Approved. The card processor hasn't confirmed the charge of {amount} yet.",
    ),
    ApprovalOutcome.CHARGE_FAILED: (
        Tone.DANGER,
        "Approved, but the charge of {amount} failed.",
    ),
    ApprovalOutcome.CARD_UNAVAILABLE: (
        Tone.DANGER,
        "Approved, but the card was removed or has expired. The member was asked to pay {amount}.",
    ),
}


def _redirect_to_answered_rental(page: RecordAction[Registration, Any]) -> Response:
    if page.record.state is RegistrationState.APPROVED:
        message = "This rental was already approved. To take that back, cancel it."
    else:
        message = f"This request was already {page.record.status}, so nothing was changed."
    add_flash_message(page.context.request, message, Tone.WARNING)
    return redirect_to(page.return_url)


class DeclineForm(Form):
    reason = MultilineField("Reason", max_length=500, description="The member reads this.")


class ApproveRental(RecordAction[Registration, Form]):
    slug = "approve"
    label = "Approve rental"
    form_class = Form
    success_message = ""
    template = "registrations/rental_form.html"

    def is_available(self) -> bool:
        return self.record.state is RegistrationState.REQUESTED

    def respond_unavailable(self) -> Response:
        return _redirect_to_answered_rental(self)

    async def load_template_values(self) -> dict[str, Any]:
        return {
            "rental": await self.session.get_one(Rental, self.record.id),
            "violation": await find_approval_violation(self.session, self.record),
        }

    def get_description(self) -> str:
        if self.context.payment_gateway is None:
            return "The member is told, and pays what is due on approval at the front desk."
        return "The member is told, and their card is charged what is due on approval."

    async def submit(self, form: Form) -> None:
        outcome = await approve_rental(
            self.session, self.context.payment_gateway, registration_id=self.record.id
        )
        rental = await self.session.get_one(Rental, self.record.id)
        amount = self.context.format_money(rental.due_on_approval_cents)
        self.audit_entry.details = f"{format_label(outcome)}: {amount}"
        tone, message = _REPORT_BY_OUTCOME[outcome]
        add_flash_message(self.context.request, message.format(amount=amount), tone)


class DeclineRental(RecordAction[Registration, DeclineForm]):
    slug = "decline"
    label = "Decline rental"
    form_class = DeclineForm
    success_message = "Declined."
    is_destructive = True
    template = "registrations/rental_form.html"

    def is_available(self) -> bool:
        return self.record.state is RegistrationState.REQUESTED

    def respond_unavailable(self) -> Response:
        return _redirect_to_answered_rental(self)

    async def load_template_values(self) -> dict[str, Any]:
        return {"rental": await self.session.get_one(Rental, self.record.id)}

    def get_description(self) -> str:
        return "Nothing is charged, and the time becomes free for others."

    async def submit(self, form: DeclineForm) -> None:
        await decline_rental(self.session, registration_id=self.record.id, reason=form.reason.data)
