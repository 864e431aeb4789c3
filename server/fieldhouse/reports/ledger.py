"""The money taken and returned. The payment export and the money reports all read these rows."""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    cast,
    exists,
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
    PaymentReallocation,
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
    TRANSFER = "transfer"


# Each reallocation as a positive row for its target invoice and a negative one for its source.
_TRANSFERS = union_all(
    *(
        select(
            PaymentReallocation.payment_id,
            invoice_id.label("invoice_id"),
            amount_cents.label("amount_cents"),
            PaymentReallocation.created_at,
        )
        for invoice_id, amount_cents in (
            (PaymentReallocation.target_invoice_id, PaymentReallocation.amount_cents),
            (PaymentReallocation.source_invoice_id, -PaymentReallocation.amount_cents),
        )
    )
).subquery("transfers")
_NET_TRANSFERS = (
    select(_TRANSFERS.c.payment_id, _TRANSFERS.c.invoice_id)
    .add_columns(func.sum(_TRANSFERS.c.amount_cents).label("amount_cents"))
    .group_by(_TRANSFERS.c.payment_id, _TRANSFERS.c.invoice_id)
    .subquery("net_transfers")
)


def select_ledger(scope: ReportScope) -> Subquery:
    """Return one row for each invoice and transaction. Refunds and reversals are negative.

    A payment stays with the invoices that it first paid, so that past rows never change. A later
    reallocation is a pair of TRANSFER rows, which sum to zero.
    """
    refunds = _select_entries(
        scope, EntryType.REFUND, Refund.__table__, Refund.completed_at
    ).add_columns(
        -Refund.amount_cents, Refund.payout_clerk_id, Refund.status == RefundStatus.PAID_OUT
    )
    # A reversal corrects the takings of the clerk who recorded the payment.
    reversals = _select_entries(
        scope, EntryType.REVERSAL, PaymentAllocation.__table__, Payment.reversed_at
    ).add_columns(-PaymentAllocation.amount_cents, Payment.clerk_id, false())
    transfers = _select_entries(
        scope, EntryType.TRANSFER, _TRANSFERS, _TRANSFERS.c.created_at
    ).add_columns(_TRANSFERS.c.amount_cents, Payment.clerk_id, false())
    return union_all(*_select_payments(scope), refunds, reversals, transfers).subquery("ledger")


def sum_entries(ledger: Subquery, *entry_types: EntryType) -> ColumnElement[int]:
    """Return the signed sum in cents of the rows of `ledger` that have one of `entry_types`."""
    return func.coalesce(func.sum(ledger.c.amount_cents).filter(ledger.c.type.in_(entry_types)), 0)


def _select_payments(scope: ReportScope) -> list[Select[*tuple[Any, ...]]]:
    """Select the allocations less their transfers, then those that a transfer has deleted."""
    is_transferred = and_(
        _NET_TRANSFERS.c.payment_id == PaymentAllocation.payment_id,
        _NET_TRANSFERS.c.invoice_id == PaymentAllocation.invoice_id,
    )
    stored = _select_entries(
        scope, EntryType.PAYMENT, PaymentAllocation.__table__, Payment.created_at
    ).outerjoin(_NET_TRANSFERS, is_transferred)
    deleted = _select_entries(scope, EntryType.PAYMENT, _NET_TRANSFERS, Payment.created_at).where(
        ~exists().where(is_transferred)
    )
    transferred_cents = func.coalesce(_NET_TRANSFERS.c.amount_cents, 0)
    return [
        statement.add_columns(
            cast(amount_cents, Integer).label("amount_cents"),
            Payment.clerk_id,
            false().label("is_paid_out"),
        ).where(
            amount_cents != 0,
            Payment.status.in_([PaymentStatus.SUCCEEDED, PaymentStatus.REVERSED]),
        )
        for statement, amount_cents in (
            (stored, PaymentAllocation.amount_cents - transferred_cents),
            (deleted, -transferred_cents),
        )
    ]


def _select_entries(
    scope: ReportScope,
    entry_type: EntryType,
    source: FromClause,
    occurred_at: SQLColumnExpression[Any],
) -> Select[*tuple[Any, ...]]:
    return (
        select(occurred_at.label("occurred_at"), literal(entry_type.value).label("type"))
        .add_columns(Payment.id.label("payment_id"), Invoice.revenue_category)
        .add_columns(Payment.currency, Payment.method, Payment.note, Payment.gateway_charge_id)
        .add_columns(Invoice.number.label("invoice_number"), Invoice.description)
        .add_columns(Household.name.label("household_name"), Household.number)
        .add_columns(Branch.name.label("branch_name"), Branch.timezone)
        .select_from(source)
        .join(Payment, Payment.id == source.c.payment_id)
        .join(Invoice, Invoice.id == source.c.invoice_id)
        .outerjoin(Invoice.household)
        .join(Invoice.branch)
        .where(scope.match_instant(Invoice.branch_id, occurred_at))
    )
