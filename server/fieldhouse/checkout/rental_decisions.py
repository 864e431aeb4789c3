"""Approval and decline of rental requests, and the sweep that declines expired ones."""

from enum import StrEnum
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.card_payments import (
    charge_invoices,
)
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.invoices import issue_invoice, lock_invoice
from fieldhouse.billing.models import Card, ChargeOrigin, Invoice, PaymentStatus
from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.scheduling import cancel_remaining_occurrences
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _
from fieldhouse.core.sweep_failures import skip_failed_record
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.rentals.approval_rules import find_approval_violation
from fieldhouse.rentals.models import Rental, RentalTerms
from fieldhouse.rentals.notifications import notify_rental_approved, notify_rental_declined
from fieldhouse.rentals.requesting import RentalRequest, request_rental


class ApprovalOutcome(StrEnum):
    """What happened to the amount due on approval. The rental is approved in every case."""

    ALREADY_APPROVED = "already_approved"
    NOTHING_DUE = "nothing_due"
    DUE_AT_DESK = "due_at_desk"
    CARD_UNAVAILABLE = "card_unavailable"
    CHARGED = "charged"
    CHARGE_PENDING = "charge_pending"
    CHARGE_FAILED = "charge_failed"


_OUTCOME_BY_PAYMENT_STATUS = {
    PaymentStatus.SUCCEEDED: ApprovalOutcome.CHARGED,
    PaymentStatus.PENDING: ApprovalOutcome.CHARGE_PENDING,
    PaymentStatus.FAILED: ApprovalOutcome.CHARGE_FAILED,
}


async def approve_rental(
    session: AsyncSession, gateway: PaymentGateway | None, *, registration_id: UUID
) -> ApprovalOutcome:
    """Approve a request, issue its invoice and charge the member's card. Idempotent.

    charge_invoices commits when a card is charged; otherwise the caller commits.
    """
    registration, rental = await _lock_rental(session, registration_id)
    if registration.state is RegistrationState.APPROVED:
        return ApprovalOutcome.ALREADY_APPROVED
    _ensure_requested(registration)
    if registration.offering.starts_at <= get_current_time():
        raise ConflictError("request_expired", _("This request's start time has passed."))
    raise_violation(await find_approval_violation(session, registration))
    set_state(registration, RegistrationState.APPROVED)
    return await _collect_approval_payment(session, gateway, registration, rental)


async def approve_if_instant(
    session: AsyncSession, gateway: PaymentGateway | None, *, rental: Rental, space_id: UUID
) -> None:
    """Approve a request in the transaction that made it, if its space needs no review."""
    terms = await session.get_one(RentalTerms, space_id)
    if terms.is_approved_instantly:
        await approve_rental(session, gateway, registration_id=rental.registration_id)


async def rent_at_front_desk(session: AsyncSession, request: RentalRequest) -> Registration:
    """Make an approved rental with an open invoice. No card is charged."""
    rental = await request_rental(session, request, has_gateway=False)
    registration = rental.registration
    await approve_rental(session, None, registration_id=registration.id)
    return registration


async def decline_rental(session: AsyncSession, *, registration_id: UUID, reason: str) -> None:
    """Decline a request and free its slots. The member reads `reason`. Idempotent."""
    if not reason.strip():
        raise InvalidInputError({"reason": _("This is required.")})
    registration, rental = await _lock_rental(session, registration_id)
    if registration.state is RegistrationState.DECLINED:
        return
    _ensure_requested(registration)
    rental.decline_reason = reason.strip()
    await _decline_request(session, registration, rental)


async def decline_unanswered_rentals(session: AsyncSession) -> None:
    """Decline every request whose start time has passed."""
    registration_ids = await session.scalars(
        select(Registration.id)
        .join(Registration.offering)
        .where(
            Registration.state == RegistrationState.REQUESTED,
            Offering.starts_at <= get_current_time(),
        )
        # Offerings are locked in id order.
        .order_by(Offering.id)
    )
    for registration_id in registration_ids.all():
        with skip_failed_record(Registration, registration_id):
            async with session.begin_nested():
                registration, rental = await _lock_rental(session, registration_id)
                if registration.state is RegistrationState.REQUESTED:
                    await _decline_request(session, registration, rental)


async def _lock_rental(session: AsyncSession, registration_id: UUID) -> tuple[Registration, Rental]:
    registration = await lock_registration(session, registration_id)
    rental = await session.get(Rental, registration_id, populate_existing=True)
    if rental is None:
        raise NotFoundError
    return registration, rental


def _ensure_requested(registration: Registration) -> None:
    if registration.state is RegistrationState.APPROVED:
        raise ConflictError(
            "request_closed", _("This rental was just approved. To take that back, cancel it.")
        )
    if registration.state is not RegistrationState.REQUESTED:
        raise ConflictError(
            "request_closed", _("This request has already been answered or withdrawn.")
        )


async def _decline_request(
    session: AsyncSession, registration: Registration, rental: Rental
) -> None:
    # The invoice stays a draft, which the member never sees.
    set_state(registration, RegistrationState.DECLINED)
    await cancel_remaining_occurrences(session, registration.offering_id)
    await notify_rental_declined(session, registration, rental)


async def _collect_approval_payment(
    session: AsyncSession,
    gateway: PaymentGateway | None,
    registration: Registration,
    rental: Rental,
) -> ApprovalOutcome:
    """Issue the invoice, tell the member how the amount due is paid, and charge it if possible."""
    invoice = await _issue_rental_invoice(session, registration)
    card = await _find_rental_card(session, registration, rental)
    amount = format_currency(rental.due_on_approval_cents, registration.offering.branch.currency)
    notify_member = partial(notify_rental_approved, session, registration)

    if invoice is None or rental.due_on_approval_cents == 0:
        await notify_member(_("There is nothing to pay now."))
        return ApprovalOutcome.NOTHING_DUE
    if gateway is None:
        await notify_member(_("Please pay {amount} at the front desk.", amount=amount))
        return ApprovalOutcome.DUE_AT_DESK
    if card is None:
        await notify_member(
            _("We have no valid card to charge. Please pay {amount} in Financials.", amount=amount)
        )
        return ApprovalOutcome.CARD_UNAVAILABLE

    await notify_member(_("We're charging {amount} to your card.", amount=amount))
    # charge_invoices commits APPROVED with the payment intent, so a retry cannot charge again.
    payment = await charge_invoices(
        session,
        gateway,
        invoices=[invoice],
        card=card,
        amount_cents=rental.due_on_approval_cents,
        origin=ChargeOrigin.RENTAL_APPROVAL,
    )
    return _OUTCOME_BY_PAYMENT_STATUS[payment.status]


async def _issue_rental_invoice(
    session: AsyncSession, registration: Registration
) -> Invoice | None:
    """Lock and issue the draft invoice. A free rental has none."""
    if registration.invoice_id is None:
        return None
    invoice = await lock_invoice(session, registration.invoice_id)
    issue_invoice(invoice)
    return invoice


async def _find_rental_card(
    session: AsyncSession, registration: Registration, rental: Rental
) -> Card | None:
    """Return None when the card was removed or has expired since the request."""
    user_id, card_id = registration.created_by_user_id, rental.card_id
    if user_id is None or card_id is None:
        return None
    try:
        return await get_chargeable_card(session, user_id=user_id, card_id=card_id)
    except (NotFoundError, ConflictError):
        return None
