from abc import abstractmethod
from typing import Any, TypeVar

from fieldhouse.admin.billing.forms import InvoiceForm, LineForm, PaymentForm, RefundForm
from fieldhouse.admin.billing.refunds import send_and_report_refunds
from fieldhouse.admin.billing.revisions import ensure_revision_is_current, get_revision
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.adjustments import add_charge, refund_invoice, void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import LineItem, lock_invoice
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.notifications import notify_invoice_issued

InvoiceFormT = TypeVar("InvoiceFormT", bound=InvoiceForm)


class InvoiceAction(RecordAction[Invoice, InvoiceFormT]):
    """Changes the locked invoice, unless its amounts differ from those that the form showed."""

    template = "billing/invoice_form.html"

    @property
    def revision(self) -> str:
        return get_revision([self.record])

    async def get_initial_data(self) -> dict[str, Any]:
        return {"revision": self.revision}

    @abstractmethod
    async def change_invoice(self, form: InvoiceFormT) -> None: ...

    async def submit(self, form: InvoiceFormT) -> None:
        self.record = await lock_invoice(self.session, self.record.id)
        ensure_revision_is_current(form, [self.record])
        await self.change_invoice(form)


class RecordPayment(InvoiceAction[PaymentForm]):
    slug = "record-payment"
    label = "Record payment"
    form_class = PaymentForm

    def is_available(self) -> bool:
        return self.record.status is InvoiceStatus.OPEN

    def get_description(self) -> str:
        return "Record cash or a check that you have taken. The member gets a receipt."

    async def get_initial_data(self) -> dict[str, Any]:
        return await super().get_initial_data() | {"amount": self.record.balance_cents}

    def describe_change(self, form: PaymentForm) -> str:
        return f"{self.context.format_money(form.amount.data)}, {form.method.data}"

    async def change_invoice(self, form: PaymentForm) -> None:
        await record_desk_payment(
            self.session,
            invoices=[self.record],
            method=form.method.data,
            amount_cents=form.amount.data,
            note=form.note.data,
        )
        self.success_message = f"Payment of {self.context.format_money(form.amount.data)} recorded."


class AddLine(InvoiceAction[LineForm]):
    slug = "add-charge"
    label = "Add charge"
    form_class = LineForm
    success_message = "Charge added."

    def is_available(self) -> bool:
        return self.record.status is not InvoiceStatus.VOID and not self.record.household.is_closed

    def get_description(self) -> str:
        return "The charge is added to this invoice, and the member is told."

    def describe_change(self, form: LineForm) -> str:
        return self.context.format_money(form.amount.data)

    async def change_invoice(self, form: LineForm) -> None:
        line_item = LineItem(form.description.data, form.amount.data)
        add_charge(self.session, invoice=self.record, line_item=line_item)
        await notify_invoice_issued(self.session, invoice=self.record)


class RefundInvoice(InvoiceAction[RefundForm]):
    slug = "refund"
    label = "Refund"
    form_class = RefundForm
    success_message = ""

    def is_available(self) -> bool:
        return self.record.paid_cents > 0

    def get_description(self) -> str:
        return (
            "Money goes back the way it came, newest payment first: to the card, or from the desk "
            "for cash and checks. A refund doesn't cancel a registration."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        return await super().get_initial_data() | {"amount": self.record.paid_cents}

    def describe_change(self, form: RefundForm) -> str:
        return self.context.format_money(form.amount.data)

    async def change_invoice(self, form: RefundForm) -> None:
        refunds = await refund_invoice(
            self.session,
            invoice=self.record,
            description=form.reason.data,
            amount_cents=form.amount.data,
        )
        await send_and_report_refunds(self.context, refunds)


class VoidInvoice(InvoiceAction[InvoiceForm]):
    slug = "void"
    label = "Void invoice"
    form_class = InvoiceForm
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

    async def change_invoice(self, form: InvoiceForm) -> None:
        refunds = await void_invoice(self.session, invoice=self.record)
        await send_and_report_refunds(self.context, refunds)
