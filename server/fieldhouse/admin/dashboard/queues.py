"""The records that wait for an admin."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.admin.billing.pending_payments import LONG_PENDING_DURATION
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.lists import count_rows
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.staff.incidents import IS_UNRESOLVED
from fieldhouse.admin.staff.pickup_alerts import PickupAlertView
from fieldhouse.attendance.models import AttendanceEvent
from fieldhouse.auth.models import User
from fieldhouse.autopay.coverage import HAS_EXHAUSTED_RETRIES
from fieldhouse.autopay.models import InvoiceCollection
from fieldhouse.billing.models import (
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.incidents.models import Incident
from fieldhouse.privacy.deletion_requests import IS_PENDING
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.rentals.models import Rental
from fieldhouse.rentals.queries import IS_APPROVAL_UNPAID

PREVIEW_COUNT = 4
MAX_COUNT = 99
FLAGGED_PICKUP_WINDOW = timedelta(days=3)
FAILED_PAYMENT_WINDOW = timedelta(days=14)
# These queues are empty for an admin without the permission.
_PERMISSION_BY_QUEUE_NAME = {
    "flagged_pickups": Permission.READ_INCIDENTS,
    "incidents": Permission.READ_INCIDENTS,
    "pending_payments": Permission.ISSUE_REFUNDS,
    "refunds": Permission.ISSUE_REFUNDS,
    "deletion_requests": Permission.MANAGE_BRANCH,
}


@dataclass(frozen=True)
class Queue:
    first_records: Sequence[Any]
    # Counted up to MAX_COUNT + 1.
    count: int

    @property
    def count_label(self) -> str:
        return f"{MAX_COUNT}+" if self.count > MAX_COUNT else str(self.count)


async def load_queues(context: AdminContext) -> dict[str, Queue]:
    statements: dict[str, Select[Any]] = {
        "flagged_pickups": _select_flagged_pickups(context),
        "rentals": _select_rental_requests(context),
        "incidents": _select_open_incidents(context),
        "failed_payments": _select_invoices_with_failed_payment(context),
        "failed_autopay": _select_invoices_with_failed_autopay(context),
        "pending_payments": _select_long_pending_payments(context),
        "unpaid_rentals": _select_invoices_of_unpaid_rentals(context),
        "refunds": _select_due_refunds(context),
        "deletion_requests": _select_deletion_requests(context),
    }
    queues = dict.fromkeys(statements, Queue([], 0))
    for name, statement in statements.items():
        if context.has_permission(_PERMISSION_BY_QUEUE_NAME.get(name, Permission.USE_FRONT_DESK)):
            queues[name] = await _load_queue(context, statement)
    return queues


async def _load_queue(context: AdminContext, statement: Select[Any]) -> Queue:
    count = await count_rows(context.session, statement, limit=MAX_COUNT + 1)
    records = await context.session.scalars(statement.limit(PREVIEW_COUNT))
    return Queue(records.all(), count)


def _select_flagged_pickups(context: AdminContext) -> Select[AttendanceEvent]:
    view = PickupAlertView()
    is_recent = AttendanceEvent.occurred_at > get_current_time() - FLAGGED_PICKUP_WINDOW
    return (
        view.select_records(context)
        .where(AttendanceEvent.is_flagged, is_recent)
        .order_by(*view.ordering)
    )


def _select_rental_requests(context: AdminContext) -> Select[Registration]:
    return (
        select(Registration)
        .join(Registration.offering)
        .options(contains_eager(Registration.offering), joinedload(Registration.household))
        .where(
            Registration.state == RegistrationState.REQUESTED,
            context.match_branch(Offering.branch_id),
        )
        .order_by(Offering.starts_at)
    )


def _select_open_incidents(context: AdminContext) -> Select[Incident]:
    return (
        select(Incident)
        .where(IS_UNRESOLVED, context.match_branch(Incident.branch_id))
        .order_by(Incident.occurred_at.desc())
    )


def _select_invoices_with_failed_payment(context: AdminContext) -> Select[Invoice]:
    """Select only open invoices, because a failure followed by a payment needs no action."""
    invoice_ids = (
        select(PaymentAllocation.invoice_id)
        .join(PaymentAllocation.payment)
        .where(
            Payment.status == PaymentStatus.FAILED,
            Payment.created_at > get_current_time() - FAILED_PAYMENT_WINDOW,
        )
    )
    return _select_open_invoices(context, invoice_ids)


def _select_invoices_with_failed_autopay(context: AdminContext) -> Select[Invoice]:
    invoice_ids = select(InvoiceCollection.invoice_id).where(HAS_EXHAUSTED_RETRIES)
    return _select_open_invoices(context, invoice_ids)


def _select_long_pending_payments(context: AdminContext) -> Select[Payment]:
    is_in_scope = PaymentAllocation.invoice.has(context.match_branch(Invoice.branch_id))
    return (
        select(Payment)
        .options(joinedload(Payment.household))
        .where(
            Payment.status == PaymentStatus.PENDING,
            Payment.created_at <= get_current_time() - LONG_PENDING_DURATION,
            Payment.allocations.any(is_in_scope),
        )
        .order_by(Payment.created_at)
    )


def _select_invoices_of_unpaid_rentals(context: AdminContext) -> Select[Invoice]:
    invoice_ids = (
        select(Invoice.id)
        .select_from(Rental)
        .join(Rental.registration)
        .join(Registration.invoice)
        .where(IS_APPROVAL_UNPAID)
        .correlate(None)
    )
    return _select_open_invoices(context, invoice_ids)


def _select_open_invoices(context: AdminContext, invoice_ids: Select[UUID]) -> Select[Invoice]:
    return (
        select(Invoice)
        .options(joinedload(Invoice.household))
        .where(
            Invoice.id.in_(invoice_ids),
            Invoice.status == InvoiceStatus.OPEN,
            context.match_branch(Invoice.branch_id),
        )
        .order_by(Invoice.due_date)
    )


def _select_due_refunds(context: AdminContext) -> Select[Refund]:
    return (
        select(Refund)
        .join(Refund.invoice)
        .options(contains_eager(Refund.invoice).joinedload(Invoice.household))
        .where(Refund.status == RefundStatus.DUE, context.match_branch(Invoice.branch_id))
        .order_by(Refund.created_at)
    )


def _select_deletion_requests(context: AdminContext) -> Select[DeletionRequest]:
    return (
        select(DeletionRequest)
        .options(joinedload(DeletionRequest.user).joinedload(User.person))
        .where(IS_PENDING, context.match_branch(DeletionRequest.branch_id))
        .order_by(DeletionRequest.requested_at)
    )
