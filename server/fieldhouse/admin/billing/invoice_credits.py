"""The actions that reduce an invoice."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from fieldhouse.admin.billing.forms import CreditForm, RefundForm, VoidForm
from fieldhouse.admin.billing.revisions import lock_unchanged_invoices
from fieldhouse.admin.core.form_page import FormT
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.billing.adjustments import credit_invoice, refund_invoice, void_invoice
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.notifications import notify_invoice_reduced
from fieldhouse.billing.shares import Shares, get_shares, split_over_shares
from fieldhouse.checkout.refunded_spots import (
    cancel_refunded_spots,
    cancel_voided_spots,
    find_current_booking,
    reprice_sibling,
)
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.withdrawals import plan_withdrawal

# The values of CreditForm.share that are not a person's id.
ALL_SHARES = "all"
OTHER_SHARE = "other"


def _get_share_value(person_id: UUID | None) -> str:
    return str(person_id or OTHER_SHARE)


class ReduceInvoice(RecordAction[Invoice, FormT]):
    permission = Permission.ISSUE_REFUNDS
    template = "billing/invoice_form.html"

    async def list_offering_ids(self, form: FormT) -> list[UUID]:
        booking = await find_current_booking(self.session, self.record.id)
        return [booking.offering_id] if booking else []

    async def prepare_spot_field(self, form: RefundForm | VoidForm) -> None:
        booking = await find_current_booking(self.session, self.record.id)
        if booking is None:
            del form.keep_spots
            return
        groups = [booking.sorted_participants]
        if isinstance(form, RefundForm) and len(booking.participants) > 1:
            groups += [[participant] for participant in booking.sorted_participants]
        hints = [str(form.keep_spots.description)]
        for group in groups:
            spot_counts = {item.person_id: item.quantity for item in group}
            repricing = (await plan_withdrawal(self.session, booking, spot_counts)).repricing
            if repricing is not None and repricing.amount_cents:
                names = " and ".join(item.person.first_name for item in group)
                hints.append(
                    f"Without {names}, {repricing.participant.person.first_name} loses the sibling"
                    f" discount and owes {self.context.format_money(repricing.amount_cents)} more."
                )
        form.keep_spots.description = " ".join(hints)

    async def prepare_share_field(self, form: CreditForm) -> None:
        shares = await get_shares(self.session, self.record.id)
        persons = await self.session.scalars(select(Person).where(Person.id.in_(shares)))
        names = {None: "Other charges"} | {person.id: str(person) for person in persons}
        choices: list[tuple[Any, str]] = [
            (_get_share_value(person_id), f"{names[person_id]}, {self.context.format_money(cents)}")
            for person_id, cents in shares.items()
            if cents > 0
        ]
        if len(choices) > 1:
            form.share.choices = [*choices, (ALL_SHARES, "The whole invoice, in proportion")]
        else:
            del form.share

    async def select_shares(self, form: CreditForm, *, full_amount_cents: int) -> Shares:
        """Only `full_amount_cents` needs no choice of a share."""
        shares = await get_shares(self.session, self.record.id)
        choice = form.data.get("share", ALL_SHARES)
        if not choice and form.amount.data < full_amount_cents:
            raise InvalidInputError({"share": _("Choose who this is for.")})
        if not choice or choice == ALL_SHARES:
            return shares
        return {key: cents for key, cents in shares.items() if _get_share_value(key) == choice}


class CreditInvoice(ReduceInvoice[CreditForm]):
    slug = "add-credit"
    label = "Add credit"
    form_class = CreditForm
    success_message = "Credit added."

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
        await self.prepare_share_field(form)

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
            shares=await self.select_shares(form, full_amount_cents=self.record.total_cents),
        )
        await notify_invoice_reduced(
            self.session, invoice=self.record, previous_balance_cents=balance_cents
        )


class RefundInvoice(ReduceInvoice[RefundForm]):
    slug = "refund"
    label = "Refund"
    form_class = RefundForm
    success_message = ""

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
        await self.prepare_share_field(form)
        await self.prepare_spot_field(form)

    def describe_change(self, form: RefundForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: RefundForm) -> None:
        shares = await self.select_shares(form, full_amount_cents=self.record.paid_cents)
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


class VoidInvoice(ReduceInvoice[VoidForm]):
    slug = "void"
    label = "Void invoice"
    form_class = VoidForm
    success_message = "Invoice voided."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.status is not InvoiceStatus.VOID

    def get_description(self) -> str:
        amount = self.context.format_money(self.record.paid_cents)
        return f"Nothing more is owed, and {amount} is refunded. This can't be undone."

    async def prepare_form(self, form: VoidForm) -> None:
        await self.prepare_spot_field(form)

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
