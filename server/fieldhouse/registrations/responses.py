"""Responses built from the rows of select_registration_details and select_agenda."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.clock import get_current_time
from fieldhouse.errors import NotFoundError
from fieldhouse.registrations.cancellation import check_member_cancellation, get_cancel_deadline
from fieldhouse.registrations.lifecycle import ENDED_STATUSES, get_effective_status
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import (
    NOT_MANAGED_MESSAGE,
    can_manage_registration,
    select_registration_details,
)
from fieldhouse.registrations.schemas.registrations import (
    Meeting,
    ParticipantResponse,
    RegistrationResponse,
    ScheduleItem,
)


async def load_registration_responses(
    session: AsyncSession, principal: Principal, registration_ids: Collection[UUID]
) -> list[RegistrationResponse]:
    """Return the responses in household order, or raise NotFoundError if none is visible."""
    rows = await session.execute(
        select_registration_details(principal).where(Registration.id.in_(registration_ids))
    )
    responses = [
        build_registration_response(principal, registration, waitlist_position)
        for registration, waitlist_position in rows
    ]
    if not responses:
        raise NotFoundError
    return sorted(responses, key=lambda response: response.participants[0].color_index)


async def load_registration_response(
    session: AsyncSession, principal: Principal, registration_id: UUID
) -> RegistrationResponse:
    [response] = await load_registration_responses(session, principal, [registration_id])
    return response


def build_registration_response(
    principal: Principal, registration: Registration, waitlist_position: int | None
) -> RegistrationResponse:
    offering = registration.offering
    status = get_effective_status(registration)
    is_expired = status is not registration.status
    has_ended = status in ENDED_STATUSES or offering.ends_at <= get_current_time()
    cancel_disabled_reason = _get_cancel_disabled_reason(principal, registration)
    participants = _build_participants(registration)
    return RegistrationResponse(
        id=registration.id,
        household_id=registration.household_id,
        kind=offering.kind,
        ref_id=offering.id,
        status=status,
        title=offering.title,
        category=offering.category,
        branch=offering.branch,
        starts_at=offering.starts_at,
        ends_at=offering.ends_at,
        meetings=build_meetings(offering),
        what_to_bring=offering.what_to_bring,
        participant_ids=[participant.id for participant in participants],
        participants=participants,
        waitlist_position=waitlist_position,
        waitlist_offer_expires_at=None if is_expired else registration.waitlist_offer_expires_at,
        hold_expires_at=None if is_expired else registration.hold_expires_at,
        cancel_deadline=get_cancel_deadline(offering),
        can_cancel=not has_ended and cancel_disabled_reason is None,
        cancel_disabled_reason=None if has_ended else cancel_disabled_reason,
        is_cancelled_by_branch=offering.cancelled_at is not None,
        created_at=registration.created_at,
    )


def build_schedule_item(
    registration: Registration, occurrence: Occurrence, waitlist_position: int | None
) -> ScheduleItem:
    offering = registration.offering
    return ScheduleItem(
        registration_id=registration.id,
        session_id=occurrence.id,
        kind=offering.kind,
        ref_id=offering.id,
        status=registration.status,
        title=offering.title,
        category=offering.category,
        branch=offering.branch,
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        room=occurrence.space.name if occurrence.space else None,
        participants=_build_participants(registration),
        spot_count=registration.spot_count,
        waitlist_position=waitlist_position,
        waitlist_offer_expires_at=registration.waitlist_offer_expires_at,
    )


def build_meetings(offering: Offering) -> list[Meeting]:
    """List the scheduled meetings, or all of them when every one is cancelled."""
    scheduled = [item for item in offering.occurrences if item.cancelled_at is None]
    return [
        Meeting(
            id=occurrence.id,
            starts_at=occurrence.starts_at,
            ends_at=occurrence.ends_at,
            room=occurrence.space.name if occurrence.space else None,
            instructor=occurrence.instructor,
        )
        for occurrence in scheduled or offering.occurrences
    ]


def _get_cancel_disabled_reason(principal: Principal, registration: Registration) -> str | None:
    if not can_manage_registration(principal, registration):
        return str(NOT_MANAGED_MESSAGE)
    violation = check_member_cancellation(registration)
    return str(violation.message) if violation else None


def _build_participants(registration: Registration) -> list[ParticipantResponse]:
    return [
        ParticipantResponse(
            id=participant.person_id,
            first_name=participant.person.first_name,
            last_name=participant.person.last_name,
            color_index=participant.person.color_index,
            quantity=participant.quantity,
        )
        for participant in sorted(
            registration.participants, key=lambda item: item.person.color_index
        )
    ]
