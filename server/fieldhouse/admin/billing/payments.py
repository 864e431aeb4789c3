"""One card payment can cover invoices of several branches. An admin sees only their own share."""

from typing import Any

from sqladmin import expose
from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import joinedload, selectinload
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.billing.payment_export import serve_payment_export
from fieldhouse.admin.billing.search import match_invoice_search
from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS
from fieldhouse.billing.models import Invoice, Payment, PaymentAllocation, PaymentStatus

_SELECT_PAYMENT_IDS = select(PaymentAllocation.payment_id).join(PaymentAllocation.invoice)


def _match_any_invoice(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return Payment.id.in_(_SELECT_PAYMENT_IDS.where(condition))


class PaymentBranchFilter(BranchFilter):
    async def get_filtered_query(self, query: Select[Any], value: Any, model: Any) -> Select[Any]:
        payment_ids = await super().get_filtered_query(_SELECT_PAYMENT_IDS, value, model)
        return query.where(Payment.id.in_(payment_ids)) if value else query


class PaymentView(RecordView[Payment], model=Payment):
    slug = "payments"
    name_plural = "Payments"
    category = Section.FRONT_DESK
    icon = "cash"
    list_template = "billing/payment_list.html"
    details_template = "billing/payment_details.html"
    load_options = (joinedload(Payment.household),)
    ordering = (Payment.created_at.desc(), Payment.id.desc())
    search_columns = INVOICE_SEARCH_COLUMNS
    column_filters = (
        ConditionFilter(
            "Status",
            {
                "All": true(),
                "Failed": Payment.status == PaymentStatus.FAILED,
                "Pending": Payment.status == PaymentStatus.PENDING,
            },
        ),
        PaymentBranchFilter(Invoice.branch_id),
    )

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

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(_match_any_invoice(match_invoice_search(term)))

    @expose("/exports/ledger")
    async def export_payments(self, request: Request) -> Response:
        return await serve_payment_export(get_context(request))
