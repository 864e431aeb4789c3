"""The money taken and returned. The payment export and the money reports all read these rows."""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    false,
    func,
    literal,
    select,
    union_all,
)

from fieldhouse.billing.models import (
    Invoice,
    Payment,
    PaymentAllocation,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Household
from fieldhouse.reports.scope import ReportScope


class EntryType(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    REVERSAL = "reversal"


def select_ledger(scope: ReportScope) -> Subquery:
    """Return one row for each invoice and transaction. Refunds and reversals are negative."""
    payments = (
        _select_entries(scope, EntryType.PAYMENT, PaymentAllocation, Payment.created_at)
        .add_columns(PaymentAllocation.amount_cents, Payment.clerk_id, false().label("is_paid_out"))
        .where(Payment.status.in_([PaymentStatus.SUCCEEDED, PaymentStatus.REVERSED]))
    )
    refunds = _select_entries(scope, EntryType.REFUND, Refund, Refund.completed_at).add_columns(
        -Refund.amount_cents, Refund.payout_clerk_id, Refund.status == RefundStatus.PAID_OUT
    )
    # A reversal has the `clerk_id` of the payment that it reverses.
    reversals = _select_entries(
        scope, EntryType.REVERSAL, PaymentAllocation, Payment.reversed_at
    ).add_columns(-PaymentAllocation.amount_cents, Payment.clerk_id, false())
    return union_all(payments, refunds, reversals).subquery("ledger")


def sum_entries(ledger: Subquery, *entry_types: EntryType) -> ColumnElement[int]:
    """Return the signed sum in cents of the rows of `ledger` that have one of `entry_types`."""
    return func.coalesce(func.sum(ledger.c.amount_cents).filter(ledger.c.type.in_(entry_types)), 0)


def _select_entries(
    scope: ReportScope,
    entry_type: EntryType,
    model: type[PaymentAllocation] | type[Refund],
    occurred_at: SQLColumnExpression[Any],
) -> Select[*tuple[Any, ...]]:
    return (
        select(occurred_at.label("occurred_at"), literal(entry_type.value).label("type"))
        .add_columns(Payment.id.label("payment_id"), Invoice.revenue_category)
        .add_columns(Payment.currency, Payment.method, Payment.note, Payment.gateway_charge_id)
        .add_columns(Invoice.number.label("invoice_number"), Invoice.description)
        .add_columns(Household.name.label("household_name"), Household.number)
        .add_columns(Branch.name.label("branch_name"), Branch.timezone)
        .select_from(model)
        .join(model.payment)
        .join(model.invoice)
        .outerjoin(Invoice.household)
        .join(Invoice.branch)
        .where(scope.match_instant(Invoice.branch_id, occurred_at))
    )
