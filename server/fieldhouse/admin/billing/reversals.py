from wtforms import Form

from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.models import Payment
from fieldhouse.billing.reversals import is_reversible, reverse_payment


class ReversalForm(Form):
    reason = TextField(
        "Reason",
        max_length=200,
        description="Such as a bounced check or the wrong invoice. Members don't see it.",
    )


class ReversePayment(RecordAction[Payment, ReversalForm]):
    slug = "reverse"
    label = "Reverse payment"
    permission = Permission.ISSUE_REFUNDS
    form_class = ReversalForm
    success_message = "Payment reversed."
    is_destructive = True

    def is_available(self) -> bool:
        # The view loads only the allocations at the admin's branches.
        visible_cents = sum(allocation.amount_cents for allocation in self.record.allocations)
        return is_reversible(self.record) and visible_cents == self.record.amount_cents

    def get_description(self) -> str:
        refunded_cents = sum(allocation.refunded_cents for allocation in self.record.allocations)
        reopened_amount = self.context.format_money(self.record.amount_cents - refunded_cents)
        sentences = [f"{reopened_amount} becomes due again, and the member is told."]
        if refunded_cents:
            sentences.append(
                f"The refund of {self.context.format_money(refunded_cents)} is cancelled, or "
                "invoiced if it was already paid out."
            )
        return " ".join([*sentences, "No money is returned. This can't be undone."])

    def describe_change(self, form: ReversalForm) -> str:
        return self.context.format_money(self.record.amount_cents)

    async def submit(self, form: ReversalForm) -> None:
        self.audit_entry.branch_id = self.record.allocations[0].invoice.branch_id
        await reverse_payment(
            self.session,
            payment_id=self.record.id,
            reason=form.reason.data,
            clerk_id=self.context.account.id,
        )
