"""Allocation of an offering's spots to new and resumed registrations."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import check_registration_window, raise_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.clock import get_current_time
from fieldhouse.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.i18n import _
from fieldhouse.registrations.lifecycle import (
    RegistrationRequest,
    build_draft,
    set_participants,
    set_status,
)
from fieldhouse.registrations.models import Registration, RegistrationStatus
from fieldhouse.registrations.participation import (
    ensure_participation,
    list_household_registrations,
)
from fieldhouse.registrations.reconciliation import (
    OfferingState,
    lock_offering,
    reconcile_offering,
    requires_checkout,
)

HOLD_DURATION = timedelta(minutes=15)


async def allocate_spots(session: AsyncSession, request: RegistrationRequest) -> list[Registration]:
    """Confirm, hold or waitlist the requested people, or refuse all of them.

    A class gets one registration for each person, a program or event one for all. A repeated
    `idempotency_key` returns the registrations of its first use.
    """
    offering = await lock_offering(session, request.offering_id)
    _validate_request(offering, request)
    state = await reconcile_offering(session, offering, person_ids=request.quantities)

    existing = await list_household_registrations(
        session, offering_id=offering.id, household_id=request.household_id
    )
    if repeated := [item for item in existing if item.idempotency_key == request.idempotency_key]:
        return repeated

    raise_violation(check_registration_window(offering))
    persons = [state.locked_persons[person_id] for person_id in request.quantities]
    await ensure_participation(session, offering, persons, existing_registrations=existing)
    if sum(request.quantities.values()) > state.free_spot_count and not request.join_waitlist:
        raise _create_full_error(state)

    registrations = _prepare_drafts(offering, request, existing)
    for registration in registrations:
        _take_spots_or_waitlist(state, registration)
    session.add_all(registrations)
    await session.flush()
    return registrations


def find_draft(registrations: Sequence[Registration], user_id: UUID | None) -> Registration | None:
    """Return the user's draft; a user has at most one for an offering."""
    drafts = (item for item in registrations if item.status is RegistrationStatus.DRAFT)
    return next((draft for draft in drafts if draft.created_by_user_id == user_id), None)


def _validate_request(offering: Offering, request: RegistrationRequest) -> None:
    if offering.kind is OfferingKind.RENTAL:
        raise NotFoundError
    if offering.kind is not OfferingKind.EVENT and max(request.quantities.values()) > 1:
        raise InvalidInputError({"participants": _("Each person can take only one spot.")})


def _prepare_drafts(
    offering: Offering, request: RegistrationRequest, existing: Sequence[Registration]
) -> list[Registration]:
    if offering.kind is OfferingKind.CLASS:
        return [build_draft(offering, request, {person_id: 1}) for person_id in request.quantities]
    draft = find_draft(existing, request.user_id)
    if draft is None:
        return [build_draft(offering, request, request.quantities)]
    draft.idempotency_key = request.idempotency_key
    set_participants(draft, request.quantities)
    return [draft]


def _take_spots_or_waitlist(state: OfferingState, registration: Registration) -> None:
    if registration.spot_count > state.free_spot_count:
        set_status(registration, RegistrationStatus.WAITLISTED)
        state.last_waitlist_sequence += 1
        registration.waitlist_sequence = state.last_waitlist_sequence
        return
    state.free_spot_count -= registration.spot_count
    if requires_checkout(state.offering):
        set_status(registration, RegistrationStatus.PENDING_PAYMENT)
        registration.hold_expires_at = get_current_time() + HOLD_DURATION
    else:
        set_status(registration, RegistrationStatus.CONFIRMED)


def _create_full_error(state: OfferingState) -> ConflictError:
    if state.free_spot_count > 0:
        return ConflictError(
            "full", _("There aren't enough spots left for everyone. You can join the waitlist.")
        )
    return ConflictError(
        "full", _("{title} is full. You can join the waitlist.", title=state.offering.title)
    )
