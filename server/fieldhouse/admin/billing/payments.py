"""One card payment can cover invoices of several branches. An admin sees only their own share."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select, true
from sqlalchemy.orm import aliased, joinedload, selectinload
from starlette.responses import Response

from fieldhouse.admin.billing.payment_export import serve_payment_export
from fieldhouse.admin.billing.pending_payments import MarkPaymentCharged, MarkPaymentNotCharged
from fieldhouse.admin.billing.reversals import ReversePayment
from fieldhouse.admin.billing.search import match_invoice_search
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext, require_permission
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, HouseholdFilter, match_id
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS, AdminAccount
from fieldhouse.billing.models import Invoice, Payment, PaymentAllocation, PaymentStatus
from fieldhouse.documents.delivery import create_pdf_response
from fieldhouse.documents.receipts import build_receipt

_BRANCH_FILTER = BranchFilter(Invoice.branch_id)
_SELECT_PAYMENT_IDS = select(PaymentAllocation.payment_id).join(PaymentAllocation.invoice)


def _match_any_invoice(condition: SQLColumnExpression[bool]) -> ColumnElement[bool]:
    return Payment.id.in_(_SELECT_PAYMENT_IDS.where(condition).correlate(None))


class PaymentView(RecordView[Payment]):
    model = Payment
    slug = "payments"
    title = "Payments"
    group = Group.BILLING
    permission = Permission.USE_FRONT_DESK
    list_template = "billing/payment_list.html"
    details_template = "billing/payment_details.html"
    load_options = (joinedload(Payment.household),)
    ordering = (Payment.created_at.desc(), Payment.id.desc())
    search_columns = INVOICE_SEARCH_COLUMNS
    filters = (
        ConditionFilter(
            "Status",
            {
                "All": true(),
                "Failed": Payment.status == PaymentStatus.FAILED,
                "Pending": Payment.status == PaymentStatus.PENDING,
                "Reversed": Payment.status == PaymentStatus.REVERSED,
            },
        ),
        _BRANCH_FILTER,
        HouseholdFilter(Payment.household_id),
    )
    actions = (MarkPaymentCharged, MarkPaymentNotCharged, ReversePayment)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return _match_any_invoice(context.match_branch(Invoice.branch_id))

    def select_records(self, context: AdminContext) -> Select[Any]:
        is_in_scope = PaymentAllocation.invoice.has(context.match_branch(Invoice.branch_id))
        load_allocations = (
            selectinload(Payment.allocations.and_(is_in_scope))
            .joinedload(PaymentAllocation.invoice)
            .joinedload(Invoice.branch)
        )
        return super().select_records(context).options(load_allocations)

    def select_listed_ids(self, context: AdminContext) -> Select[Any]:
        """Join each payment to the first of its invoices at the listed branches.

        With IN, the count would collect all of a branch's payments before its limit applies.
        `_BRANCH_FILTER` narrows the joined invoice, so the subquery must repeat it.
        """
        branch_value = _BRANCH_FILTER.get_value(context.request.query_params)
        allocation, invoice = aliased(PaymentAllocation), aliased(Invoice)
        earlier_allocations = (
            select(allocation.invoice_id)
            .join(invoice, invoice.id == allocation.invoice_id)
            .where(
                allocation.payment_id == PaymentAllocation.payment_id,
                allocation.invoice_id < PaymentAllocation.invoice_id,
                context.match_branch(invoice.branch_id),
                match_id(invoice.branch_id, branch_value),
            )
        )
        return (
            select(Payment.id)
            .join(Payment.allocations)
            .join(PaymentAllocation.invoice)
            .where(context.match_branch(Invoice.branch_id), ~earlier_allocations.exists())
        )

    async def load_details(self, context: AdminContext, record: Payment) -> dict[str, Any]:
        clerks = await context.session.scalars(
            select(AdminAccount).where(
                AdminAccount.id.in_([record.clerk_id, record.reversal_clerk_id])
            )
        )
        return {"clerks": {clerk.id: clerk for clerk in clerks}}

    def match_search(self, term: str) -> ColumnElement[bool]:
        return _match_any_invoice(match_invoice_search(term))

    async def serve_receipt(self, context: CurrentContext, record_id: UUID) -> Response:
        receipt = await build_receipt(context.session, await self.get_record(context, record_id))
        return await create_pdf_response(context.session, receipt)

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/{record_id:uuid}/receipt", self.serve_receipt)
        router.add_api_route(
            "/exports/ledger",
            serve_payment_export,
            dependencies=[require_permission(Permission.READ_FINANCES)],
        )
