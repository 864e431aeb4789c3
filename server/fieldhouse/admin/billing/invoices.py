from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.admin.billing.invoice_actions import AddLine, RecordPayment
from fieldhouse.admin.billing.invoice_credits import CreditInvoice, RefundInvoice, VoidInvoice
from fieldhouse.admin.billing.search import match_invoice_search
from fieldhouse.admin.billing.visible_lines import list_visible_lines
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, HouseholdFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS
from fieldhouse.billing.models import (
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    Refund,
)
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Household
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME

_IS_OPEN = Invoice.status == InvoiceStatus.OPEN
_BRANCH_DATE = func.date(func.timezone(Branch.timezone, CURRENT_TIME))


class InvoiceView(RecordView[Invoice]):
    model = Invoice
    slug = "invoices"
    title = "Invoices"
    group = Group.BILLING
    permission = Permission.USE_FRONT_DESK
    list_template = "billing/invoice_list.html"
    details_template = "billing/invoice_details.html"
    load_options = (
        contains_eager(Invoice.branch),
        joinedload(Invoice.household).joinedload(Household.head),
    )
    ordering = (Invoice.serial_number.desc(),)
    search_columns = INVOICE_SEARCH_COLUMNS
    filters = (
        ConditionFilter(
            "Status",
            {
                "Open": _IS_OPEN,
                "Overdue": _IS_OPEN & (Invoice.due_date < _BRANCH_DATE),
                "Paid": Invoice.status == InvoiceStatus.PAID,
                "Void": Invoice.status == InvoiceStatus.VOID,
                "All": true(),
            },
        ),
        BranchFilter(Invoice.branch_id),
        HouseholdFilter(Invoice.household_id),
    )
    actions = (RecordPayment, AddLine, CreditInvoice, RefundInvoice, VoidInvoice)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Invoice.branch_id) & (Invoice.status != InvoiceStatus.DRAFT)

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(Invoice.branch)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_invoice_search(term)

    async def load_details(self, context: AdminContext, record: Invoice) -> dict[str, Any]:
        session = context.session
        lines = await session.scalars(
            select(InvoiceLine).filter_by(invoice_id=record.id).order_by(InvoiceLine.id)
        )
        allocations = await session.scalars(
            select(PaymentAllocation)
            .filter_by(invoice_id=record.id)
            .join(PaymentAllocation.payment)
            .options(contains_eager(PaymentAllocation.payment))
            .order_by(Payment.created_at)
        )
        refunds = await session.scalars(
            select(Refund)
            .filter_by(invoice_id=record.id)
            .options(joinedload(Refund.payment))
            .order_by(Refund.created_at)
        )
        registration = await session.scalar(
            select(Registration)
            .filter_by(invoice_id=record.id)
            .options(joinedload(Registration.offering))
        )
        return {
            "lines": list_visible_lines(context, lines.all()),
            "allocations": allocations.all(),
            "refunds": refunds.all(),
            "registration": registration,
        }
