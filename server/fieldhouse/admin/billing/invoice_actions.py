from typing import Any

from fieldhouse.admin.billing.forms import InvoiceForm, LineForm, PaymentForm, RefundForm
from fieldhouse.admin.billing.revisions import (
    lock_unchanged_invoices,
)
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.adjustments import add_charge, refund_invoice, void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.notifications import notify_invoice_issued, notify_invoice_reduced


class RecordPayment(RecordAction[Invoice, PaymentForm]):
    slug = "record-payment"
    label = "Record payment"
    form_class = PaymentForm
    template = "billing/invoice_form.html"

    def is_available(self) -> bool:
        return self.record.status is InvoiceStatus.OPEN

    def get_description(self) -> str:
        return "Record cash or a check that you have taken. The member gets a receipt."

    async def get_initial_data(self) -> dict[str, Any]:
        return {"amount": self.record.balance_cents}

    def describe_change(self, form: PaymentForm) -> str:
        return f"{self.context.format_money(form.amount.data)}, {form.method.data}"

    async def submit(self, form: PaymentForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        await record_desk_payment(
            self.session,
            invoices=[self.record],
            method=form.method.data,
            amount_cents=form.amount.data,
            note=form.note.data,
            clerk_id=self.context.account.id,
        )
        self.success_message = f"Payment of {self.context.format_money(form.amount.data)} recorded."


class AddLine(RecordAction[Invoice, LineForm]):
    slug = "add-charge"
    label = "Add charge"
    form_class = LineForm
    template = "billing/invoice_form.html"
    success_message = "Charge added."

    def is_available(self) -> bool:
        household = self.record.household
        is_member_invoice = household is not None and not household.is_closed
        return is_member_invoice and self.record.status is not InvoiceStatus.VOID

    def get_description(self) -> str:
        return "The charge is added to this invoice, and the member is told."

    def describe_change(self, form: LineForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: LineForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        line_item = LineItem(form.description.data, form.amount.data)
        add_charge(self.session, invoice=self.record, line_item=line_item)
        await notify_invoice_issued(self.session, invoice=self.record)


class RefundInvoice(RecordAction[Invoice, RefundForm]):
    slug = "refund"
    label = "Refund"
    permission = Permission.ISSUE_REFUNDS
    form_class = RefundForm
    template = "billing/invoice_form.html"
    success_message = ""

    def is_available(self) -> bool:
        return self.record.paid_cents > 0

    def get_description(self) -> str:
        return (
            "Money goes back the way it came, newest payment first: to the card, or from the desk "
            "for cash and checks. A refund doesn't cancel a registration."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        return {"amount": self.record.paid_cents}

    def describe_change(self, form: RefundForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: RefundForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        self.refunds = await refund_invoice(
            self.session,
            invoice=self.record,
            description=form.reason.data,
            amount_cents=form.amount.data,
        )


class VoidInvoice(RecordAction[Invoice, InvoiceForm]):
    slug = "void"
    label = "Void invoice"
    permission = Permission.ISSUE_REFUNDS
    form_class = InvoiceForm
    template = "billing/invoice_form.html"
    success_message = "Invoice voided."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.status is not InvoiceStatus.VOID

    def get_description(self) -> str:
        return (
            "Nothing more is owed, and whatever was paid is refunded. This can't be undone. "
            "To free a member's spot as well, cancel the registration instead."
        )

    def describe_change(self, form: InvoiceForm) -> str:
        return f"{self.context.format_money(self.record.paid_cents)} refunded"

    async def submit(self, form: InvoiceForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        balance_cents = self.record.balance_cents
        self.refunds = await void_invoice(self.session, invoice=self.record)
        await notify_invoice_reduced(
            self.session, invoice=self.record, previous_balance_cents=balance_cents
        )
