"""The money taken and returned in a period: one row for each invoice and transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from http import HTTPStatus
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    Executable,
    Row,
    Select,
    SQLColumnExpression,
    desc,
    false,
    literal,
    or_,
    select,
    union_all,
)
from starlette.responses import Response
from wtforms import Form, ValidationError

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.exports import (
    ExportFormat,
    convert_cents,
    create_export_response,
    get_export_format,
)
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.rendering import format_date, format_label, render_page
from fieldhouse.admin.core.scoped_fields import BranchField, load_scoped_fields
from fieldhouse.billing.models import (
    Invoice,
    Payment,
    PaymentAllocation,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import convert_local_time, get_current_date
from fieldhouse.households.models import Household

MAX_DAY_COUNT = 366
# openpyxl writes about 2,000 rows a second.
MAX_XLSX_ROW_COUNT = 20_000
HEADER = (
    "Date",
    "Time",
    "Type",
    "Amount",
    "Currency",
    "Method",
    "Invoice",
    "Description",
    "Household",
    "Household number",
    "Branch",
    "Note",
    "Processor reference",
)


class PaymentExportForm(Form):
    first_date = DateField("From")
    last_date = DateField("To")
    branch_id = BranchField(is_required=False, blank_label="All my branches")

    def validate_last_date(self, field: DateField) -> None:
        if self.first_date.data is None:
            return
        day_count = (field.data - self.first_date.data).days + 1
        if day_count < 1:
            raise ValidationError("Choose a date on or after the first one.")
        if day_count > MAX_DAY_COUNT:
            raise ValidationError(f"Export up to {MAX_DAY_COUNT} days at a time.")


@dataclass(frozen=True)
class LedgerQuery:
    branches: Sequence[Branch]
    # Inclusive, and local to each branch.
    first_date: date
    last_date: date


async def serve_payment_export(context: CurrentContext) -> Response:
    """Return the file for valid query parameters, and otherwise the form that asks for them."""
    parameters = context.request.query_params
    today = get_current_date(context.default_timezone)
    form = PaymentExportForm(parameters or None, first_date=today.replace(day=1), last_date=today)
    await load_scoped_fields(form, context)
    if not parameters or not form.validate():
        return _render_form(context, form)

    export_format = get_export_format(context.request)
    branch_id = form.branch_id.data
    branches = [context.get_branch(branch_id)] if branch_id else context.branches
    query = LedgerQuery(branches, form.first_date.data, form.last_date.data)
    entries = (await context.session.execute(_select_ledger(query))).all()
    if export_format is ExportFormat.XLSX and len(entries) > MAX_XLSX_ROW_COUNT:
        form.last_date.errors = [
            "That's too many payments for one Excel file. Choose a shorter period, or export CSV."
        ]
        return _render_form(context, form)

    period = f"{format_date(query.first_date)} to {format_date(query.last_date)}"
    for branch in branches:
        context.add_audit_entry("Export payments", branch_id=branch.id, details=period)
    await context.session.commit()
    name = f"payments {query.first_date} to {query.last_date}"
    return await create_export_response(name, HEADER, map(_format_entry, entries), export_format)


def _render_form(context: AdminContext, form: PaymentExportForm) -> Response:
    status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
    return render_page(context.request, "billing/payment_export.html", status, form=form)


def _select_ledger(query: LedgerQuery) -> Executable:
    payments = (
        _select_entries(query, PaymentAllocation, Payment.created_at)
        .add_columns(literal("Payment").label("type"), PaymentAllocation.amount_cents)
        .add_columns(false().label("is_paid_out"))
        .where(Payment.status.in_([PaymentStatus.SUCCEEDED, PaymentStatus.REVERSED]))
    )
    refunds = _select_entries(query, Refund, Refund.completed_at).add_columns(
        literal("Refund"), -Refund.amount_cents, Refund.status == RefundStatus.PAID_OUT
    )
    reversals = _select_entries(query, PaymentAllocation, Payment.reversed_at).add_columns(
        literal("Reversal"), -PaymentAllocation.amount_cents, false()
    )
    return union_all(payments, refunds, reversals).order_by(
        "occurred_at", "invoice_number", desc("amount_cents")
    )


def _select_entries(
    query: LedgerQuery,
    model: type[PaymentAllocation] | type[Refund],
    occurred_at: SQLColumnExpression[Any],
) -> Select[*tuple[Any, ...]]:
    branch_periods = (
        (Invoice.branch_id == branch.id)
        & (occurred_at >= _get_day_start(query.first_date, branch))
        & (occurred_at < _get_day_start(query.last_date + timedelta(days=1), branch))
        for branch in query.branches
    )
    return (
        select(occurred_at.label("occurred_at"))
        .add_columns(Payment.currency, Payment.method, Payment.note, Payment.gateway_charge_id)
        .add_columns(Invoice.number.label("invoice_number"), Invoice.description)
        .add_columns(Household.name.label("household_name"), Household.number)
        .add_columns(Branch.name.label("branch_name"), Branch.timezone)
        .select_from(model)
        .join(model.payment)
        .join(model.invoice)
        .outerjoin(Invoice.household)
        .join(Invoice.branch)
        .where(or_(false(), *branch_periods))
    )


def _get_day_start(day: date, branch: Branch) -> datetime:
    return convert_local_time(day, time.min, branch.timezone)


def _format_entry(entry: Row[*tuple[Any, ...]]) -> Sequence[object]:
    local_time = entry.occurred_at.astimezone(ZoneInfo(entry.timezone))
    return (
        local_time.date(),
        f"{local_time:%H:%M}",
        entry.type,
        convert_cents(entry.amount_cents),
        entry.currency,
        # is_paid_out also covers a card refund that the processor rejected.
        "Paid out at desk" if entry.is_paid_out else format_label(entry.method),
        entry.invoice_number,
        entry.description,
        entry.household_name,
        entry.number,
        entry.branch_name,
        entry.note,
        entry.gateway_charge_id,
    )
