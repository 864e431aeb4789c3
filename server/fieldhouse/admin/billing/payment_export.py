"""The money taken and returned in a period: one row for each invoice and transaction."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    Row,
    select,
)
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.exports import (
    ExportFormat,
    convert_cents,
    create_export_response,
    get_export_format,
)
from fieldhouse.admin.core.period_form import PeriodForm
from fieldhouse.admin.core.rendering import format_date, format_label, render_page
from fieldhouse.admin.core.scoped_fields import load_scoped_fields
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import disable_generic_plans
from fieldhouse.reports.ledger import select_ledger

PAID_OUT_LABEL = "Paid out at desk"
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


async def serve_payment_export(context: CurrentContext) -> Response:
    """Return the file for valid query parameters, and otherwise the form that asks for them."""
    parameters = context.request.query_params
    today = get_current_date(context.default_timezone)
    form = PeriodForm(parameters or None, first_date=today.replace(day=1), last_date=today)
    await load_scoped_fields(form, context)
    if not parameters or not form.validate():
        return _render_form(context, form)

    export_format = get_export_format(context.request)
    scope = form.build_scope(context)
    await disable_generic_plans(context.session)
    ledger = select_ledger(scope)
    ordering = (ledger.c.occurred_at, ledger.c.invoice_number, ledger.c.amount_cents.desc())
    entries = (await context.session.execute(select(ledger).order_by(*ordering))).all()
    if export_format is ExportFormat.XLSX and len(entries) > MAX_XLSX_ROW_COUNT:
        form.last_date.errors = [
            "That's too many payments for one Excel file. Choose a shorter period, or export CSV."
        ]
        return _render_form(context, form)

    period = f"{format_date(scope.first_date)} to {format_date(scope.last_date)}"
    for branch in scope.branches:
        context.add_audit_entry("Export payments", branch_id=branch.id, details=period)
    await context.session.commit()
    name = f"payments {scope.first_date} to {scope.last_date}"
    return await create_export_response(name, HEADER, map(_format_entry, entries), export_format)


def _render_form(context: AdminContext, form: PeriodForm) -> Response:
    status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
    return render_page(context.request, "billing/payment_export.html", status, form=form)


def _format_entry(entry: Row[*tuple[Any, ...]]) -> Sequence[object]:
    local_time = entry.occurred_at.astimezone(ZoneInfo(entry.timezone))
    return (
        local_time.date(),
        f"{local_time:%H:%M}",
        format_label(entry.type),
        convert_cents(entry.amount_cents),
        entry.currency,
        # is_paid_out also covers a card refund that the processor rejected.
        PAID_OUT_LABEL if entry.is_paid_out else format_label(entry.method),
        entry.invoice_number,
        entry.description,
        entry.household_name,
        entry.number,
        entry.branch_name,
        entry.note,
        entry.gateway_charge_id,
    )
