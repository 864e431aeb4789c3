"""Resolution of a card payment whose result the processor has not reported."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from wtforms import Form

from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.gateway import ChargeResult, FailedCharge, FailureReason, SuccessfulCharge
from fieldhouse.billing.models import Payment, PaymentStatus
from fieldhouse.checkout.purchase import record_checkout_result
from fieldhouse.core.clock import get_current_time

LONG_PENDING_DURATION = timedelta(minutes=15)


def _is_long_pending(payment: Payment) -> bool:
    age = get_current_time() - payment.created_at
    return payment.status is PaymentStatus.PENDING and age >= LONG_PENDING_DURATION


async def _record_result(session: AsyncSession, payment: Payment, result: ChargeResult) -> None:
    # The view has loaded only the allocations of the admin's branches.
    await session.get_one(
        Payment, payment.id, options=[selectinload(Payment.allocations)], populate_existing=True
    )
    await record_checkout_result(session, payment=payment, result=result)


class ChargeForm(Form):
    charge_id = TextField(
        "Processor's transaction ID", description="Refunds of this payment are sent to this ID."
    )


class MarkPaymentCharged(RecordAction[Payment, ChargeForm]):
    slug = "mark-charged"
    label = "Mark as charged"
    permission = Permission.ISSUE_REFUNDS
    form_class = ChargeForm
    success_message = "Payment marked as charged."

    def is_available(self) -> bool:
        return _is_long_pending(self.record)

    def get_description(self) -> str:
        return (
            f"Find the reference {self.record.id} in the processor's dashboard. If the charge "
            "succeeded, this confirms the purchase and sends the receipt."
        )

    async def submit(self, form: ChargeForm) -> None:
        await _record_result(self.session, self.record, SuccessfulCharge(form.charge_id.data))


class MarkPaymentNotCharged(RecordAction[Payment, Form]):
    slug = "mark-not-charged"
    label = "Mark as not charged"
    permission = Permission.ISSUE_REFUNDS
    form_class = Form
    success_message = "Payment marked as not charged."

    def is_available(self) -> bool:
        return _is_long_pending(self.record)

    def get_description(self) -> str:
        return (
            f"Check that the processor's dashboard has no charge with the reference "
            f"{self.record.id}. The member can then pay again. If the charge appears later, it is "
            "applied to what is still due and the rest is refunded."
        )

    async def submit(self, form: Form) -> None:
        await _record_result(self.session, self.record, FailedCharge(FailureReason.NOT_PROCESSED))
