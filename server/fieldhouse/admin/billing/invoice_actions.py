from typing import Any

from fieldhouse.admin.billing.childcare_field import (
    find_selected_child,
    list_invoice_children,
    prepare_child_field,
)
from fieldhouse.admin.billing.forms import LineForm, PaymentForm
from fieldhouse.admin.billing.revisions import (
    lock_unchanged_invoices,
)
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.adjustments import add_charge
from fieldhouse.billing.desk_charges import build_charge_line
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.notifications import notify_invoice_issued


class RecordPayment(RecordAction[Invoice, PaymentForm]):
    slug = "record-payment"
    label = "Record payment"
    form_class = PaymentForm
    template = "billing/invoice_form.html"

    def is_available(self) -> bool:
        return self.record.status is InvoiceStatus.OPEN

    def get_description(self) -> str:
        return "Record a payment that you have taken at the desk. The member gets a receipt."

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

    async def prepare_form(self, form: LineForm) -> None:
        prepare_child_field(form, await list_invoice_children(self.session, self.record))

    def describe_change(self, form: LineForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: LineForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        child = await find_selected_child(self.session, form)
        line_item = build_charge_line(form.description.data, form.amount.data, child)
        add_charge(self.session, invoice=self.record, line_item=line_item)
        await notify_invoice_issued(self.session, invoice=self.record)
