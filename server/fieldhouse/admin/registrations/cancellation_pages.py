from collections.abc import Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form, RadioField

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import INACTIVE_STATES, RegistrationState
from fieldhouse.registrations.withdrawal_credits import calculate_withdrawal, load_credit_bases

# A REQUESTED rental ends through decline_rental, which sends the member a reason.
_NON_CANCELLABLE_STATES = INACTIVE_STATES | {RegistrationState.REQUESTED}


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


def _is_cancellable(registration: Registration) -> bool:
    return get_effective_state(registration) not in _NON_CANCELLABLE_STATES


def _has_charge(registration: Registration) -> bool:
    invoice = registration.invoice
    return invoice is not None and invoice.status not in (InvoiceStatus.DRAFT, InvoiceStatus.VOID)


async def _load_withdrawals(
    session: AsyncSession, registration: Registration, groups: Sequence[Sequence[Participant]]
) -> dict[str, Any]:
    """Return the template's table of what withdrawing each of `groups` would credit."""
    basis = (await load_credit_bases(session, [registration])).get(registration.id)
    withdrawals = [
        (group, calculate_withdrawal(basis, {item.person_id: item.quantity for item in group}))
        for group in groups
    ]
    return {"withdrawals": withdrawals}


class CancelRegistration(RecordAction[Registration, CancellationForm]):
    slug = "cancel"
    form_class = CancellationForm
    template = "registrations/cancellation_form.html"
    success_message = "Cancelled."
    is_destructive = True

    def __init__(
        self, context: AdminContext, view: RecordView[Registration], record: Registration
    ) -> None:
        super().__init__(context, view, record)
        is_rental = record.offering.kind is OfferingKind.RENTAL
        self.label = "Cancel rental" if is_rental else "Cancel registration"

    def is_available(self) -> bool:
        return _is_cancellable(self.record)

    def get_description(self) -> str:
        return "The member is told, and what they booked goes to others. This can't be undone."

    async def prepare_form(self, form: CancellationForm) -> None:
        if not _has_charge(self.record):
            del form.charge

    async def load_template_values(self) -> dict[str, Any]:
        return await _load_withdrawals(self.session, self.record, [self.record.sorted_participants])

    def describe_change(self, form: CancellationForm) -> str:
        return "" if form.should_refund else "Charge kept"

    async def submit(self, form: CancellationForm) -> None:
        self.refunds = await cancel_registration(
            self.session,
            self.record.id,
            actor=FRONT_DESK_ACTOR,
            person_id=None,
            should_refund=form.should_refund,
        )


class WithdrawParticipant(RecordAction[Registration, WithdrawalForm]):
    slug = "withdraw"
    label = "Withdraw one person"
    submit_label = "Withdraw"
    form_class = WithdrawalForm
    template = "registrations/cancellation_form.html"
    success_message = "Withdrawn."
    is_destructive = True

    def is_available(self) -> bool:
        return _is_cancellable(self.record) and len(self.record.participants) > 1

    def get_description(self) -> str:
        return "The others stay registered, on the terms that they agreed to."

    async def prepare_form(self, form: WithdrawalForm) -> None:
        persons = (participant.person for participant in self.record.sorted_participants)
        form.person_id.set_choices(create_record_choices(persons))
        if not _has_charge(self.record):
            del form.charge

    async def load_template_values(self) -> dict[str, Any]:
        groups = [[participant] for participant in self.record.sorted_participants]
        return await _load_withdrawals(self.session, self.record, groups)

    def describe_change(self, form: WithdrawalForm) -> str:
        return "" if form.should_refund else "Charge kept"

    async def submit(self, form: WithdrawalForm) -> None:
        self.refunds = await cancel_registration(
            self.session,
            self.record.id,
            actor=FRONT_DESK_ACTOR,
            person_id=form.person_id.data,
            should_refund=form.should_refund,
        )
