"""Responses built from RegistrationDetails and from the agenda."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.billing.views import InvoiceView
from fieldhouse.catalog.eligibility import RuleViolation, is_awaiting_opening
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.motifs import get_motif
from fieldhouse.catalog.views import AnyOccurrence, AnyOffering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.ages import calculate_age
from fieldhouse.households.models import Person
from fieldhouse.pricing.quotes import Quote
from fieldhouse.registrations.agenda import AgendaEntry
from fieldhouse.registrations.cancellation_policy import (
    find_member_cancellation_violation,
    get_cancel_deadline,
    is_declinable,
)
from fieldhouse.registrations.details import RegistrationDetails, list_registration_details
from fieldhouse.registrations.lifecycle import get_effective_state, get_effective_status
from fieldhouse.registrations.pricing import HouseholdRates, quote_registrations
from fieldhouse.registrations.queries import (
    can_manage_registration,
    filter_visible_participants,
    get_not_managed_message,
)
from fieldhouse.registrations.resumption import can_accept_offer, can_resume, has_open_offer
from fieldhouse.registrations.schemas.registrations import (
    Meeting,
    ParticipantResponse,
    PersonEligibility,
    PlanResponse,
    RegistrationParticipant,
    RegistrationResponse,
    ScheduleItem,
    WaitlistOutcome,
)
from fieldhouse.registrations.states import (
    ENDED_STATES,
    PURCHASED_STATES,
    STATUS_BY_STATE,
    RegistrationState,
)
from fieldhouse.registrations.views import AnyParticipant, AnyRegistration, RegistrationStateView
from fieldhouse.registrations.waitlist_overlaps import load_overlap_warnings
from fieldhouse.registrations.withdrawal_credits import (
    CreditBasis,
    calculate_withdrawal,
    load_detail_credit_bases,
)
from fieldhouse.rentals.responses import build_rental_details
from fieldhouse.tickets.validity import find_scanned_ticket_violation


async def load_registration_responses(
    session: AsyncSession, principal: Principal, registration_ids: Collection[UUID]
) -> list[RegistrationResponse]:
    """Return the responses in household order, or raise NotFoundError if none is visible."""
    registrations = await list_registration_details(session, principal, registration_ids)
    responses = await build_registration_responses(session, principal, registrations)
    return sorted(responses, key=lambda response: response.participants[0].color_index)


async def load_registration_response(
    session: AsyncSession, principal: Principal, registration_id: UUID
) -> RegistrationResponse:
    [response] = await load_registration_responses(session, principal, [registration_id])
    return response


async def build_registration_responses(
    session: AsyncSession,
    principal: Principal,
    registrations: Sequence[RegistrationDetails],
    *,
    quoted_totals: Mapping[UUID, int] | None = None,
) -> list[RegistrationResponse]:
    """`quoted_totals` are the totals, by registration id, that the caller has already quoted."""
    entries = [item for item in registrations if item.may_overlap]
    warnings = await load_overlap_warnings(session, principal, entries)
    credit_bases = await load_detail_credit_bases(session, registrations)
    totals = await _load_totals(session, principal, registrations, quoted_totals or {})
    return [
        _build_registration_response(
            principal, item, warnings.get(item.id), totals[item.id], credit_bases.get(item.id)
        )
        for item in registrations
    ]


async def quote_details(
    session: AsyncSession, principal: Principal, registrations: Sequence[RegistrationDetails]
) -> Quote:
    """quote_registrations on the rates that `registrations` were loaded with."""
    unpurchased = [item for item in registrations if item.state not in PURCHASED_STATES]
    rates = HouseholdRates(
        principal.membership_type_id,
        aid_percent=unpurchased[0].aid_percent if unpurchased else 0,
        has_other_purchases=any(item.has_other_purchase for item in unpurchased),
    )
    return await quote_registrations(session, registrations, rates=rates)


async def _load_totals(
    session: AsyncSession,
    principal: Principal,
    registrations: Sequence[RegistrationDetails],
    quoted_totals: Mapping[UUID, int],
) -> dict[UUID, int]:
    """Return the total of each registration's issued invoice, or else its quote."""
    totals = dict(quoted_totals) | {
        item.id: invoice.total_cents
        for item in registrations
        if (invoice := _get_issued_invoice(item))
    }
    uninvoiced = [item for item in registrations if item.id not in totals]
    quote = await quote_details(session, principal, uninvoiced)
    prices = zip(uninvoiced, quote.items, strict=True)
    return totals | {registration.id: price.total_cents for registration, price in prices}


def _build_registration_response(
    principal: Principal,
    registration: RegistrationDetails,
    waitlist_warning: str | None,
    total_cents: int,
    credit_basis: CreditBasis | None,
) -> RegistrationResponse:
    offering, tickets, rental = registration.offering, registration.tickets, registration.rental
    state = get_effective_state(registration)
    waitlist_outcome = get_waitlist_outcome(registration)
    has_ended = (
        state in ENDED_STATES
        or waitlist_outcome is not None
        or offering.ends_at <= get_current_time()
    )
    cancel_disabled_reason = _get_cancel_disabled_reason(principal, registration)
    can_cancel = not has_ended and cancel_disabled_reason is None
    invoice = _get_issued_invoice(registration)
    participants = [
        _build_registration_participant(item, credit_basis)
        for item in filter_visible_participants(principal, registration.participants)
    ]
    cancellation = calculate_withdrawal(
        credit_basis if can_cancel else None, registration.quantities
    )
    return RegistrationResponse(
        id=registration.id,
        household_id=registration.household_id,
        kind=offering.kind,
        ref_id=offering.id,
        order_id=registration.order_id,
        group=registration.group,
        plan=_build_plan(offering) if registration.is_planned else None,
        status=STATUS_BY_STATE[state],
        title=offering.title,
        category=offering.category,
        motif=get_motif(offering),
        branch=offering.branch,
        starts_at=offering.starts_at,
        ends_at=offering.ends_at,
        meetings=build_occurrence_responses(registration.occurrences),
        what_to_bring=offering.what_to_bring,
        participant_ids=[participant.id for participant in participants],
        participants=participants,
        tickets=[ticket for ticket in tickets if ticket.person_id in principal.managed_person_ids],
        rental=build_rental_details(registration, rental) if rental else None,
        invoice_id=invoice.id
        if invoice and _can_open_invoice(principal, registration, invoice)
        else None,
        total_cents=total_cents,
        paid_cents=invoice.paid_cents if invoice else 0,
        refunded_cents=invoice.refunded_cents if invoice else 0,
        balance_cents=invoice.balance_cents if invoice else 0,
        waitlist_position=registration.waitlist_position,
        waitlist_offer_expires_at=_get_open_offer_expiry(registration),
        offered_spot_count=registration.offered_spot_count
        if state is RegistrationState.OFFERED
        else None,
        waitlist_outcome=waitlist_outcome,
        waitlist_warning=waitlist_warning,
        hold_expires_at=registration.hold_expires_at if state is RegistrationState.HELD else None,
        cancel_deadline=get_cancel_deadline(offering),
        can_cancel=can_cancel,
        cancel_disabled_reason=None if has_ended else cancel_disabled_reason,
        cancel_credit_cents=cancellation.credit_cents,
        cancel_refund_cents=cancellation.refund_cents,
        cancel_lost_discount_cents=cancellation.lost_discount_cents,
        can_withdraw=can_cancel and len(participants) > 1,
        can_transfer=can_cancel
        and state is RegistrationState.CONFIRMED
        and offering.group_id is not None,
        can_resume=can_resume(principal, registration),
        can_accept_offer=can_accept_offer(principal, registration),
        can_decline=is_declinable(registration)
        and can_manage_registration(principal, registration),
        is_cancelled_by_branch=offering.cancelled_at is not None,
        created_at=registration.created_at,
    )


def _build_plan(offering: AnyOffering) -> PlanResponse:
    return PlanResponse(
        opens_at=offering.registration_opens_at if is_awaiting_opening(offering) else None
    )


def get_waitlist_outcome(registration: AnyRegistration) -> WaitlistOutcome | None:
    match get_effective_state(registration):
        case RegistrationState.OFFER_EXPIRED:
            return WaitlistOutcome.OFFER_EXPIRED
        case RegistrationState.WAITING if (
            registration.offering.registration_closes_at <= get_current_time()
        ):
            return WaitlistOutcome.CLOSED
        case _:
            return None


def build_schedule_item(principal: Principal, entry: AgendaEntry) -> ScheduleItem:
    participants = filter_visible_participants(principal, entry.participants)
    return ScheduleItem(
        registration_id=entry.registration_id,
        session_id=entry.occurrence.id,
        kind=entry.kind,
        ref_id=entry.offering_id,
        status=get_effective_status(entry),
        title=entry.title,
        category=entry.category,
        branch=entry.branch,
        starts_at=entry.occurrence.starts_at,
        ends_at=entry.occurrence.ends_at,
        room=entry.occurrence.room,
        participants=[build_participant(item) for item in participants],
        spot_count=entry.spot_count,
        waitlist_position=entry.waitlist_position,
        waitlist_offer_expires_at=_get_open_offer_expiry(entry),
    )


def build_occurrence_responses(occurrences: Sequence[AnyOccurrence]) -> list[Meeting]:
    """List the scheduled occurrences, or all of them when every one is cancelled."""
    scheduled = [item for item in occurrences if item.cancelled_at is None]
    return [
        Meeting(
            id=occurrence.id,
            starts_at=occurrence.starts_at,
            ends_at=occurrence.ends_at,
            room=occurrence.room,
            instructor=occurrence.instructor,
        )
        for occurrence in scheduled or occurrences
    ]


def build_participant(participant: AnyParticipant) -> ParticipantResponse:
    return ParticipantResponse(
        id=participant.person_id,
        first_name=participant.person.first_name,
        last_name=participant.person.last_name,
        color_index=participant.person.color_index,
        quantity=participant.quantity,
    )


def build_participants(
    principal: Principal, registration: AnyRegistration
) -> list[ParticipantResponse]:
    participants = filter_visible_participants(principal, registration.sorted_participants)
    return [build_participant(item) for item in participants]


def _build_registration_participant(
    participant: AnyParticipant, credit_basis: CreditBasis | None
) -> RegistrationParticipant:
    withdrawal = calculate_withdrawal(credit_basis, {participant.person_id: participant.quantity})
    return RegistrationParticipant(
        **vars(build_participant(participant)),
        withdrawal_credit_cents=withdrawal.credit_cents,
        withdrawal_refund_cents=withdrawal.refund_cents,
        withdrawal_lost_discount_cents=withdrawal.lost_discount_cents,
    )


def _get_open_offer_expiry(registration: RegistrationStateView) -> datetime | None:
    return registration.waitlist_offer_expires_at if has_open_offer(registration) else None


def _get_issued_invoice(registration: RegistrationDetails) -> InvoiceView | None:
    invoice = registration.invoice
    return invoice if invoice and invoice.status is not InvoiceStatus.DRAFT else None


def _can_open_invoice(
    principal: Principal, registration: RegistrationDetails, invoice: InvoiceView
) -> bool:
    return invoice.user_id == principal.user_id or (
        principal.is_household_head and can_manage_registration(principal, registration)
    )


def _get_cancel_disabled_reason(
    principal: Principal, registration: RegistrationDetails
) -> str | None:
    if not can_manage_registration(principal, registration):
        return str(get_not_managed_message(principal))
    violation = find_member_cancellation_violation(registration) or find_scanned_ticket_violation(
        registration.tickets
    )
    return str(violation.message) if violation else None


def build_eligibility(
    offering: Offering,
    person: Person,
    violation: RuleViolation | None,
    waitlist_warning: str | None = None,
) -> PersonEligibility:
    return PersonEligibility(
        id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        color_index=person.color_index,
        relationship=person.relationship,
        age=calculate_age(person.date_of_birth, offering.start_date),
        is_eligible=violation is None,
        reason_code=violation.code if violation else None,
        reason=str(violation.message) if violation else None,
        waitlist_warning=waitlist_warning,
    )
