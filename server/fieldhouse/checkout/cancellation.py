"""Cancellation of a registration and withdrawal of one participant.

Each function returns refund intents, which the caller passes to `send_refunds`.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.eligibility import RuleViolation, raise_violation
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.scheduling import cancel_remaining_occurrences
from fieldhouse.core.i18n import use_language
from fieldhouse.registrations import notifications
from fieldhouse.registrations.cancellation_policy import (
    find_charge_in_flight_violation,
    find_member_cancellation_violation,
)
from fieldhouse.registrations.invoicing import get_invoice_language
from fieldhouse.registrations.lifecycle import set_participants, set_state
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import (
    ENDED_STATES,
    WAITLIST_STATES,
    RegistrationState,
)
from fieldhouse.registrations.withdrawals import apply_withdrawal, plan_withdrawal
from fieldhouse.tickets.issuing import synchronize_tickets
from fieldhouse.tickets.validity import find_scanned_ticket_violation, list_valid_tickets


async def cancel_registration(
    session: AsyncSession,
    registration_id: UUID,
    *,
    actor: Actor,
    person_id: UUID | None = None,
    should_refund: bool = True,
) -> list[Refund]:
    """Cancel for everyone, or withdraw only `person_id`. Idempotent.

    The deadline applies only if `actor` is a user. Without `should_refund`, the invoice is kept.
    """
    registration = await lock_registration(session, registration_id)
    if _is_already_cancelled(registration, person_id):
        return []
    raise_violation(await _find_cancellation_violation(session, registration, actor))
    await notifications.notify_cancelled(
        session, [registration], actor=actor, person_ids=[person_id] if person_id else []
    )
    quantities = registration.quantities
    spot_counts = {person_id: quantities[person_id]} if person_id else quantities
    if not should_refund:
        await release_spots(session, registration, spot_counts)
        return []
    return await _withdraw_spots(session, registration, spot_counts, actor)


async def cancel_registrations(
    session: AsyncSession, registration_ids: Sequence[UUID], *, actor: Actor
) -> list[Refund]:
    """Cancel several registrations of one offering, or none if one of them is refused."""
    registrations = [await lock_registration(session, item) for item in set(registration_ids)]
    registrations = [item for item in registrations if item.state not in ENDED_STATES]
    for registration in registrations:
        raise_violation(await _find_cancellation_violation(session, registration, actor))
    await notifications.notify_cancelled(session, registrations, actor=actor)
    refunds = []
    # Waitlist entries go first, so that a freed spot cannot promote someone who is also leaving.
    for registration in sorted(registrations, key=lambda item: item.state not in WAITLIST_STATES):
        refunds += await _withdraw_spots(session, registration, registration.quantities, actor)
    return refunds


async def release_spots(
    session: AsyncSession, registration: Registration, spot_counts: Mapping[UUID, int]
) -> None:
    """Free `spot_counts` by person id, and cancel the locked `registration` if none remain."""
    has_new_spots = _releases_new_spots(registration)
    remaining_quantities = Counter(registration.quantities) - Counter(spot_counts)
    if remaining_quantities:
        set_participants(registration, remaining_quantities)
        await synchronize_tickets(session, registration)
    else:
        set_state(registration, RegistrationState.CANCELLED)
    if registration.offering.kind is OfferingKind.RENTAL:
        await cancel_remaining_occurrences(session, registration.offering_id)
    else:
        await reconcile_offering(session, registration.offering, has_new_spots=has_new_spots)


async def _withdraw_spots(
    session: AsyncSession, registration: Registration, spot_counts: Mapping[UUID, int], actor: Actor
) -> list[Refund]:
    withdrawal = await plan_withdrawal(session, registration, spot_counts)
    await release_spots(session, registration, spot_counts)
    if withdrawal.basis is not None:
        with use_language(await get_invoice_language(session, registration.household_id, actor)):
            return await apply_withdrawal(session, withdrawal)
    if registration.invoice_id is None or registration.state is not RegistrationState.CANCELLED:
        return []
    # A rental's draft invoice can have a pending payment, which is refunded if it succeeds.
    return await void_invoice(session, invoice=await lock_invoice(session, registration.invoice_id))


async def _find_cancellation_violation(
    session: AsyncSession, registration: Registration, actor: Actor
) -> RuleViolation | None:
    if actor.kind is not ActorKind.USER:
        return find_charge_in_flight_violation(registration)
    tickets = (await list_valid_tickets(session, [registration]))[registration.id]
    violation = find_member_cancellation_violation(registration)
    return violation or find_scanned_ticket_violation(tickets)


def _is_already_cancelled(registration: Registration, person_id: UUID | None) -> bool:
    is_withdrawn = person_id is not None and person_id not in registration.person_ids
    return is_withdrawn or registration.state in ENDED_STATES


def _releases_new_spots(registration: Registration) -> bool:
    """The spots of an offer, accepted or not, were already offered to every earlier entry."""
    has_spots = registration.state in (RegistrationState.CONFIRMED, RegistrationState.HELD)
    return has_spots and registration.waitlist_sequence is None
