from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, true
from sqlalchemy.orm import contains_eager, joinedload
from wtforms import Form

from fieldhouse.admin.billing.search import match_invoice_search
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, HouseholdFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS
from fieldhouse.billing.models import Invoice, Refund, RefundStatus
from fieldhouse.billing.refunds import mark_refund_paid_out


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
            f"{invoice.household or 'the guest'} for {invoice.description}, "
            "then mark it as paid out."
        )

    async def submit(self, form: Form) -> None:
        await mark_refund_paid_out(
            self.session, refund_id=self.record.id, clerk_id=self.context.account.id
        )


class RefundView(RecordView[Refund]):
    model = Refund
    slug = "refunds"
    title = "Refunds"
    group = Group.BILLING
    permission = Permission.ISSUE_REFUNDS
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
    filters = (
        ConditionFilter(
            "Status",
            {
                "Due": Refund.status == RefundStatus.DUE,
                "Pending": Refund.status == RefundStatus.PENDING,
                "All": true(),
            },
        ),
        BranchFilter(Invoice.branch_id),
        HouseholdFilter(Invoice.household_id),
    )
    actions = (PayOutRefund,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Invoice.branch_id)

    def get_branch_id(self, record: Refund) -> UUID:
        return record.invoice.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(Refund.invoice)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_invoice_search(term)
