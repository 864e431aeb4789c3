"""The periodic jobs. Each is an idempotent sweep and needs no exactly-once delivery."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.broadcasts import send_broadcast_batch
from fieldhouse.attendance.marks import delete_old_processed_marks
from fieldhouse.auth.revocation import delete_expired_credentials
from fieldhouse.autopay.job import run_autopay
from fieldhouse.autopay.reminders import send_card_expiry_warnings, send_invoice_reminders
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.sweeps import find_late_charges, purge_cards, send_pending_refunds
from fieldhouse.checkout.purchase import resolve_payments
from fieldhouse.checkout.rental_decisions import decline_unanswered_rentals
from fieldhouse.checkout.uncovered_bookings import cancel_uncovered_bookings
from fieldhouse.core.broker import delete_consumed_messages
from fieldhouse.core.config import Settings
from fieldhouse.core.database import SessionFactory
from fieldhouse.core.sweep_batches import BatchFunction, commit_batches, create_run_deadline
from fieldhouse.idempotency.keys import delete_expired_keys
from fieldhouse.mail.delivery import delete_old_failed_mail, deliver_mail
from fieldhouse.mail.sender import MailSender
from fieldhouse.member_import.invitations import send_invitation_batch
from fieldhouse.member_import.processing import delete_unfinished_imports, process_next_import
from fieldhouse.memberships.dues import bill_due_memberships
from fieldhouse.memberships.price_changes import send_price_notices
from fieldhouse.memberships.terms import synchronize_terms
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.plan_reminders import report_opened_plans
from fieldhouse.registrations.waitlist_overlaps import report_new_overlaps
from fieldhouse.uploads.cleanup import delete_unattached_uploads
from fieldhouse.uploads.orphans import delete_orphaned_files
from fieldhouse.weekly_bookings.absences import pause_after_absences
from fieldhouse.weekly_bookings.sweep import book_due_dates


@dataclass(frozen=True, kw_only=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    mail_sender: MailSender
    payment_gateway: PaymentGateway | None = None


JobFunction = Callable[[JobContext], Awaitable[object]]


@dataclass(frozen=True)
class Job:
    name: str
    # Counted from the start of beat. Keep it to an hour or less, so restarts cannot starve the job.
    interval: timedelta
    run: JobFunction


def wrap_in_transaction(service: Callable[[AsyncSession], Awaitable[object]]) -> JobFunction:
    """Adapt a service function that takes only a session."""

    async def run_service(context: JobContext) -> None:
        async with context.session_factory.begin() as session:
            await service(session)

    return run_service


def wrap_in_batches(process_batch: BatchFunction) -> JobFunction:
    """Adapt a service that processes one batch. A run repeats it until the time limit."""

    async def run_batches(context: JobContext) -> None:
        async with context.session_factory() as session:
            await commit_batches(session, process_batch, deadline=create_run_deadline())

    return run_batches


def wrap_with_gateway(
    sweep: Callable[[AsyncSession, PaymentGateway], Awaitable[None]],
) -> JobFunction:
    """Adapt a sweep that commits around its gateway calls. Without a gateway it does not run."""

    async def run_sweep(context: JobContext) -> None:
        if context.payment_gateway is not None:
            async with context.session_factory() as session:
                await sweep(session, context.payment_gateway)

    return run_sweep


async def run_mail_delivery(context: JobContext) -> None:
    await deliver_mail(
        context.session_factory, sender=context.mail_sender, public_url=context.settings.public_url
    )


async def run_offering_reconciliation(context: JobContext) -> None:
    async with context.session_factory() as session:
        await reconcile_stale_offerings(session)
        await report_new_overlaps(session)


async def run_invoice_reminders(context: JobContext) -> None:
    has_gateway = context.payment_gateway is not None
    await wrap_in_batches(partial(send_invoice_reminders, has_gateway=has_gateway))(context)


async def run_booking_review(context: JobContext) -> None:
    async with context.session_factory() as session:
        await cancel_uncovered_bookings(session)


async def run_weekly_bookings(context: JobContext) -> None:
    async with context.session_factory() as session:
        await book_due_dates(session)


async def run_upload_cleanup(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_unattached_uploads(session, context.settings)
        await delete_orphaned_files(session, context.settings)


async def run_broadcasts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await send_broadcast_batch(session, context.settings)


async def run_member_import(context: JobContext) -> None:
    await process_next_import(context.session_factory, context.settings.secret_key)


async def run_import_invitations(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await send_invitation_batch(session, public_url=context.settings.public_url)


JOBS = [
    Job("reconcile_offerings", timedelta(seconds=15), run_offering_reconciliation),
    Job("report_opened_plans", timedelta(seconds=5), wrap_in_transaction(report_opened_plans)),
    Job("book_weekly_dates", timedelta(seconds=5), run_weekly_bookings),
    Job("pause_weekly_bookings", timedelta(minutes=10), wrap_in_transaction(pause_after_absences)),
    Job("decline_rentals", timedelta(minutes=1), wrap_in_transaction(decline_unanswered_rentals)),
    Job("resolve_payments", timedelta(seconds=15), wrap_with_gateway(resolve_payments)),
    Job("send_refunds", timedelta(seconds=30), wrap_with_gateway(send_pending_refunds)),
    Job("find_late_charges", timedelta(minutes=10), wrap_with_gateway(find_late_charges)),
    Job("run_autopay", timedelta(seconds=5), wrap_with_gateway(run_autopay)),
    Job("send_invoice_reminders", timedelta(seconds=30), run_invoice_reminders),
    Job("warn_of_card_expiry", timedelta(minutes=10), wrap_in_batches(send_card_expiry_warnings)),
    Job("purge_cards", timedelta(minutes=5), wrap_with_gateway(purge_cards)),
    Job("send_broadcasts", timedelta(seconds=5), run_broadcasts),
    Job("deliver_mail", timedelta(seconds=5), run_mail_delivery),
    Job("bill_dues", timedelta(seconds=5), wrap_in_batches(bill_due_memberships)),
    Job("send_price_notices", timedelta(seconds=30), wrap_in_batches(send_price_notices)),
    Job("cancel_uncovered_bookings", timedelta(seconds=30), run_booking_review),
    Job("record_membership_terms", timedelta(minutes=10), wrap_in_transaction(synchronize_terms)),
    Job("import_members", timedelta(seconds=3), run_member_import),
    Job("invite_imported_members", timedelta(seconds=5), run_import_invitations),
    Job("clean_up_imports", timedelta(hours=1), wrap_in_transaction(delete_unfinished_imports)),
    Job("clean_up_tokens", timedelta(hours=1), wrap_in_transaction(delete_expired_credentials)),
    Job("clean_up_idempotency_keys", timedelta(hours=1), wrap_in_transaction(delete_expired_keys)),
    Job("clean_up_mail", timedelta(hours=1), wrap_in_transaction(delete_old_failed_mail)),
    Job("clean_up_uploads", timedelta(hours=1), run_upload_cleanup),
    Job("clean_up_broker", timedelta(minutes=10), wrap_in_transaction(delete_consumed_messages)),
    Job(
        "delete_processed_marks",
        timedelta(hours=1),
        wrap_in_transaction(delete_old_processed_marks),
    ),
]
