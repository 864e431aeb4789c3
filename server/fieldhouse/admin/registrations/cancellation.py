from typing import TypeVar
from uuid import UUID

from wtforms import Form, RadioField

from fieldhouse.admin.billing.refunds import send_and_report_refunds
from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.checkout.cancellation import cancel_for_member
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import INACTIVE_STATES, RegistrationStatus

# A rental request is declined instead, which gives the member a reason.
_NON_CANCELLABLE_STATES = INACTIVE_STATES | {RegistrationStatus.REQUESTED}


class CancellationForm(Form):
    charge = RadioField(
        "The charge",
        choices=[("remove", "Remove it and refund what was paid"), ("keep", "Keep it, no refund")],
        default="remove",
    )

    @property
    def should_refund(self) -> bool:
        return "charge" not in self or self.charge.data == "remove"


class WithdrawalForm(CancellationForm):
    person_id = RecordField("Who is leaving")


CancellationFormT = TypeVar("CancellationFormT", bound=CancellationForm)


class CancellationAction(RecordAction[Registration, CancellationFormT]):
    template = "registrations/cancellation_form.html"
    is_destructive = True

    def is_available(self) -> bool:
        return get_effective_state(self.record) not in _NON_CANCELLABLE_STATES

    async def prepare_form(self, form: CancellationFormT) -> None:
        invoice = self.record.invoice
        if invoice is None or invoice.status in (InvoiceStatus.DRAFT, InvoiceStatus.VOID):
            del form.charge

    def describe_change(self, form: CancellationFormT) -> str:
        return "" if form.should_refund else "Charge kept"

    async def release_spots(self, form: CancellationFormT, *, person_id: UUID | None) -> None:
        refunds = await cancel_for_member(
            self.session, self.record.id, person_id=person_id, should_refund=form.should_refund
        )
        await send_and_report_refunds(self.context, refunds)


class CancelRegistration(CancellationAction[CancellationForm]):
    slug = "cancel"
    label = "Cancel registration"
    form_class = CancellationForm
    success_message = "Cancelled. The member has been told."

    def get_description(self) -> str:
        return "The member is told, and what they booked goes to others. This can't be undone."

    async def submit(self, form: CancellationForm) -> None:
        await self.release_spots(form, person_id=None)


class CancelRental(CancelRegistration):
    label = "Cancel rental"


class WithdrawParticipant(CancellationAction[WithdrawalForm]):
    slug = "withdraw"
    label = "Withdraw one person"
    submit_label = "Withdraw"
    form_class = WithdrawalForm
    success_message = "Withdrawn. The member has been told."

    def is_available(self) -> bool:
        return super().is_available() and len(self.record.participants) > 1

    def get_description(self) -> str:
        return "The others stay registered. Only this person's share of the invoice can change."

    async def prepare_form(self, form: WithdrawalForm) -> None:
        await super().prepare_form(form)
        persons = (participant.person for participant in self.record.sorted_participants)
        form.person_id.set_choices(create_record_choices(persons))

    async def submit(self, form: WithdrawalForm) -> None:
        await self.release_spots(form, person_id=form.person_id.data)
