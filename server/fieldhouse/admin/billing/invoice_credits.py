"""The actions that reduce an invoice."""

from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.billing.credit_fields import (
    prepare_share_field,
    prepare_spot_field,
    select_shares,
)
from fieldhouse.admin.billing.forms import CreditForm, RefundForm, VoidForm
from fieldhouse.admin.billing.revisions import lock_unchanged_invoices
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.adjustments import credit_invoice, refund_invoice, void_invoice
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.notifications import notify_invoice_reduced
from fieldhouse.billing.shares import split_over_shares
from fieldhouse.checkout.refunded_spots import (
    cancel_refunded_spots,
    cancel_voided_spots,
    find_current_booking,
    reprice_sibling,
)


async def _list_booked_offering_ids(session: AsyncSession, invoice: Invoice) -> list[UUID]:
    booking = await find_current_booking(session, invoice.id)
    return [booking.offering_id] if booking else []


class CreditInvoice(RecordAction[Invoice, CreditForm]):
    slug = "add-credit"
    label = "Add credit"
    form_class = CreditForm
    success_message = "Credit added."
    permission = Permission.ISSUE_REFUNDS
    template = "billing/invoice_form.html"

    async def list_offering_ids(self, form: CreditForm) -> list[UUID]:
        return await _list_booked_offering_ids(self.session, self.record)

    def is_available(self) -> bool:
        return self.record.status is not InvoiceStatus.VOID and self.record.total_cents > 0

    def get_description(self) -> str:
        if self.record.balance_cents == 0:
            return "The invoice is paid, so the whole credit is refunded. Nobody loses a spot."
        return (
            f"Up to {self.context.format_money(self.record.balance_cents)} comes off the balance, "
            "and anything above that is refunded. Nobody loses a spot."
        )

    async def prepare_form(self, form: CreditForm) -> None:
        await prepare_share_field(self.context, self.record, form)

    def describe_change(self, form: CreditForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: CreditForm) -> None:
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        balance_cents = self.record.balance_cents
        self.refunds = await credit_invoice(
            self.session,
            invoice=self.record,
            description=form.reason.data,
            amount_cents=form.amount.data,
            shares=await select_shares(
                self.context, self.record, form, full_amount_cents=self.record.total_cents
            ),
        )
        await notify_invoice_reduced(
            self.session, invoice=self.record, previous_balance_cents=balance_cents
        )


class RefundInvoice(RecordAction[Invoice, RefundForm]):
    slug = "refund"
    label = "Refund"
    form_class = RefundForm
    success_message = ""
    permission = Permission.ISSUE_REFUNDS
    template = "billing/invoice_form.html"

    async def list_offering_ids(self, form: RefundForm) -> list[UUID]:
        return await _list_booked_offering_ids(self.session, self.record)

    def is_available(self) -> bool:
        return self.record.paid_cents > 0

    def get_description(self) -> str:
        return (
            "Money goes back the way it came, newest payment first: to the card, or from the desk "
            "for what was paid there."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        return {"amount": self.record.paid_cents}

    async def prepare_form(self, form: RefundForm) -> None:
        await prepare_share_field(self.context, self.record, form)
        await prepare_spot_field(self.context, self.record, form)

    def describe_change(self, form: RefundForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: RefundForm) -> None:
        shares = await select_shares(
            self.context, self.record, form, full_amount_cents=self.record.paid_cents
        )
        withdrawal = None
        if not form.data.get("keep_spots"):
            amounts = split_over_shares(shares, form.amount.data)
            withdrawal = await cancel_refunded_spots(self.session, self.record, amounts)
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        self.refunds = await refund_invoice(
            self.session,
            invoice=self.record,
            description=form.reason.data,
            amount_cents=form.amount.data,
            shares=shares,
        )
        if withdrawal is not None:
            await reprice_sibling(self.session, withdrawal)
            self.success_message = "What was refunded in full is cancelled."


class VoidInvoice(RecordAction[Invoice, VoidForm]):
    slug = "void"
    label = "Void invoice"
    form_class = VoidForm
    success_message = "Invoice voided."
    is_destructive = True
    permission = Permission.ISSUE_REFUNDS
    template = "billing/invoice_form.html"

    async def list_offering_ids(self, form: VoidForm) -> list[UUID]:
        return await _list_booked_offering_ids(self.session, self.record)

    def is_available(self) -> bool:
        return self.record.status is not InvoiceStatus.VOID

    def get_description(self) -> str:
        if not self.record.paid_cents:
            return "Nothing more is owed. This can't be undone."
        amount = self.context.format_money(self.record.paid_cents)
        return f"Nothing more is owed, and {amount} is refunded. This can't be undone."

    async def prepare_form(self, form: VoidForm) -> None:
        await prepare_spot_field(self.context, self.record, form)

    def describe_change(self, form: VoidForm) -> str:
        return f"{self.context.format_money(self.record.paid_cents)} refunded"

    async def submit(self, form: VoidForm) -> None:
        withdrawal = None
        if not form.data.get("keep_spots"):
            withdrawal = await cancel_voided_spots(self.session, self.record)
        await lock_unchanged_invoices(self.session, [self.record], revision=form.revision.data)
        balance_cents = self.record.balance_cents
        self.refunds = await void_invoice(self.session, invoice=self.record)
        await notify_invoice_reduced(
            self.session, invoice=self.record, previous_balance_cents=balance_cents
        )
        if withdrawal is not None:
            await reprice_sibling(self.session, withdrawal)
