"""One desk payment for several invoices of a household."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from starlette.datastructures import FormData

from fieldhouse.admin.billing.forms import HouseholdPaymentForm
from fieldhouse.admin.billing.revisions import (
    lock_unchanged_invoices,
)
from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.households.models import Household


class RecordHouseholdPayment(RecordAction[Household, HouseholdPaymentForm]):
    slug = "record-payment"
    label = "Record payment"
    form_class = HouseholdPaymentForm
    template = "billing/household_payment_form.html"
    is_in_header = False

    # The household's open invoices at the admin's branches, earliest due date first.
    open_invoices: Sequence[Invoice]

    def get_description(self) -> str:
        return (
            "Record a payment that you have taken. It pays the checked invoices, starting "
            "with the one that is due first. The member gets one receipt."
        )

    async def create_form(self, form_data: FormData | None) -> HouseholdPaymentForm:
        await self._load_open_invoices()
        return await super().create_form(form_data)

    async def get_initial_data(self) -> dict[str, Any]:
        return {
            "invoice_ids": [invoice.id for invoice in self.open_invoices],
            "amount": sum(invoice.balance_cents for invoice in self.open_invoices),
        }

    async def prepare_form(self, form: HouseholdPaymentForm) -> None:
        form.invoice_ids.set_choices(create_record_choices(self.open_invoices))

    async def roll_back(self) -> None:
        await super().roll_back()
        await self._load_open_invoices()

    def describe_change(self, form: HouseholdPaymentForm) -> str:
        return f"{self.context.format_money(form.amount.data)}, {form.method.data}"

    async def submit(self, form: HouseholdPaymentForm) -> None:
        invoices = await lock_unchanged_invoices(
            self.session, self.open_invoices, revision=form.revision.data
        )
        await record_desk_payment(
            self.session,
            invoices=[invoice for invoice in invoices if invoice.id in form.invoice_ids.data],
            method=form.method.data,
            amount_cents=form.amount.data,
            note=form.note.data,
            clerk_id=self.context.account.id,
        )
        self.success_message = f"Payment of {self.context.format_money(form.amount.data)} recorded."

    async def _load_open_invoices(self) -> None:
        invoices = await self.session.scalars(
            select(Invoice)
            .filter_by(household_id=self.record.id, status=InvoiceStatus.OPEN)
            .where(self.context.match_branch(Invoice.branch_id))
            .order_by(Invoice.due_date, Invoice.serial_number)
        )
        self.open_invoices = invoices.all()
