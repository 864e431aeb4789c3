"""Cancellation of a registration and withdrawal of one participant.

Each function returns refund intents, which the caller passes to `send_refunds`.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.auth.models import User
from fieldhouse.billing.adjustments import credit_invoice, void_invoice
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.eligibility import RuleViolation, raise_violation
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.catalog.scheduling import cancel_remaining_occurrences
from fieldhouse.core.i18n import Language, _, get_language, use_language
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations import notifications
from fieldhouse.registrations.cancellation_policy import (
    find_charge_in_flight_violation,
    find_member_cancellation_violation,
)
from fieldhouse.registrations.lifecycle import set_participants, set_state
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.pricing import calculate_withdrawal_credit_cents
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import (
    ENDED_STATES,
    WAITLIST_STATES,
    RegistrationState,
)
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
    withdrawn_person = await _find_withdrawn_person(session, registration, person_id)
    await notifications.notify_cancelled(
        session, [registration], actor=actor, person_ids=[person_id] if person_id else []
    )
    invoice_id = registration.invoice_id if should_refund else None
    if withdrawn_person is None:
        return await _end_registration(session, registration, invoice_id)
    with use_language(await _get_invoice_language(session, registration, actor)):
        return await _withdraw_participant(session, registration, withdrawn_person, invoice_id)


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
        refunds += await _end_registration(session, registration, registration.invoice_id)
    return refunds


async def _find_cancellation_violation(
    session: AsyncSession, registration: Registration, actor: Actor
) -> RuleViolation | None:
    if actor.kind is not ActorKind.USER:
        return find_charge_in_flight_violation(registration)
    tickets = (await list_valid_tickets(session, [registration]))[registration.id]
    violation = find_member_cancellation_violation(registration)
    return violation or find_scanned_ticket_violation(tickets)


async def _get_invoice_language(
    session: AsyncSession, registration: Registration, actor: Actor
) -> Language:
    """Return the request's language for a user, and otherwise that of the household's head."""
    if actor.kind is ActorKind.USER:
        return get_language()
    language = await session.scalar(
        select(User.language)
        .join(Household, Household.primary_person_id == User.person_id)
        .where(Household.id == registration.household_id)
    )
    return language or Language.ENGLISH


def _is_already_cancelled(registration: Registration, person_id: UUID | None) -> bool:
    is_withdrawn = person_id is not None and person_id not in registration.person_ids
    return is_withdrawn or registration.state in ENDED_STATES


async def _find_withdrawn_person(
    session: AsyncSession, registration: Registration, person_id: UUID | None
) -> Person | None:
    """Return None when the whole registration ends, as it does with its last participant."""
    if person_id is None or len(registration.participants) == 1:
        return None
    return await session.get_one(Person, person_id)


async def _end_registration(
    session: AsyncSession, registration: Registration, invoice_id: UUID | None
) -> list[Refund]:
    has_new_spots = _releases_new_spots(registration)
    set_state(registration, RegistrationState.CANCELLED)
    if registration.offering.kind is OfferingKind.RENTAL:
        await cancel_remaining_occurrences(session, registration.offering_id)
    else:
        await reconcile_offering(session, registration.offering, has_new_spots=has_new_spots)
    if invoice_id is None:
        return []
    return await void_invoice(session, invoice=await lock_invoice(session, invoice_id))


async def _withdraw_participant(
    session: AsyncSession, registration: Registration, person: Person, invoice_id: UUID | None
) -> list[Refund]:
    remaining = {item.person_id: item for item in registration.participants}
    participant = remaining.pop(person.id)
    set_participants(registration, {item.person_id: item.quantity for item in remaining.values()})
    await synchronize_tickets(session, registration)
    await reconcile_offering(
        session, registration.offering, has_new_spots=_releases_new_spots(registration)
    )
    if invoice_id is None:
        return []
    invoice = await lock_invoice(session, invoice_id)
    credit_cents = calculate_withdrawal_credit_cents(registration, participant, invoice)
    if credit_cents == 0:
        return []
    description = str(_("Withdrawal: {name}", name=person.first_name))
    return await credit_invoice(
        session,
        invoice=invoice,
        description=description,
        amount_cents=credit_cents,
        person_id=person.id,
    )


def _releases_new_spots(registration: Registration) -> bool:
    """The spots of an offer, accepted or not, were already offered to every earlier entry."""
    has_spots = registration.state in (RegistrationState.CONFIRMED, RegistrationState.HELD)
    return has_spots and registration.waitlist_sequence is None
