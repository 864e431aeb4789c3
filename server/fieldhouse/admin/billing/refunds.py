from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqladmin import Flash
from sqlalchemy import ColumnElement, Select, true
from sqlalchemy.orm import contains_eager, joinedload
from wtforms import Form

from fieldhouse.admin.billing.search import match_invoice_search
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS
from fieldhouse.billing.models import Invoice, Refund, RefundStatus
from fieldhouse.billing.refunds import mark_refund_paid_out, send_refunds

_REPORT_BY_STATUS = {
    RefundStatus.SUCCEEDED: (Flash.success, "{amount} was refunded to the card."),
    RefundStatus.PENDING: (
        Flash.warning,
        "The card processor hasn't confirmed the refund of {amount} yet. We'll keep trying.",
    ),
    RefundStatus.DUE: (Flash.warning, "{amount} is due to the member. Pay it out under Refunds."),
}


async def send_and_report_refunds(context: AdminContext, refunds: Sequence[Refund]) -> None:
    """Commit, send the card refunds among `refunds` and flash the total of each outcome."""
    await send_refunds(context.session, context.payment_gateway, refunds=refunds)
    for status, (flash_message, message) in _REPORT_BY_STATUS.items():
        if total_cents := sum(item.amount_cents for item in refunds if item.status is status):
            flash_message(context.request, message.format(amount=context.format_money(total_cents)))


class PayOutRefund(RecordAction[Refund, Form]):
    slug = "pay-out"
    label = "Pay out refund"
    submit_label = "Mark as paid out"
    form_class = Form
    success_message = "Refund paid out."

    def __init__(self, context: AdminContext, view: RecordView[Refund], record: Refund) -> None:
        super().__init__(context, view, record)
        self.return_url = build_record_url("invoices", record.invoice_id)
        self.return_label = str(record.invoice)

    def is_available(self) -> bool:
        return self.record.status is RefundStatus.DUE

    def get_description(self) -> str:
        invoice = self.record.invoice
        return (
            f"Give {self.context.format_money(self.record.amount_cents)} back to "
            f"{invoice.household} for {invoice.description}, then mark it as paid out."
        )

    async def submit(self, form: Form) -> None:
        await mark_refund_paid_out(self.session, refund_id=self.record.id)


class RefundView(RecordView[Refund], model=Refund):
    slug = "refunds"
    name_plural = "Refunds"
    category = Section.FRONT_DESK
    icon = "receipt-refund"
    list_template = "billing/refund_list.html"
    details_template = "billing/refund_details.html"
    load_options = (
        contains_eager(Refund.invoice).options(
            joinedload(Invoice.household), joinedload(Invoice.branch)
        ),
        joinedload(Refund.payment),
    )
    ordering = (Refund.created_at.desc(), Refund.id.desc())
    search_columns = INVOICE_SEARCH_COLUMNS
    column_filters = (
        ConditionFilter(
            "Status",
            {
                "Due": Refund.status == RefundStatus.DUE,
                "Pending": Refund.status == RefundStatus.PENDING,
                "All": true(),
            },
        ),
        BranchFilter(Invoice.branch_id),
    )
    actions = (PayOutRefund,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Invoice.branch_id)

    def get_branch_id(self, record: Refund) -> UUID:
        return record.invoice.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(Refund.invoice)

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(match_invoice_search(term))
