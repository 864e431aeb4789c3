"""Programs and events built from the rows of the statements in offering_search."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.occurrence_summaries import OccurrenceSummary, summarize_occurrences
from fieldhouse.core.clock import get_local_date
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.lifecycle import get_effective_status
from fieldhouse.registrations.responses import build_participants
from fieldhouse.registrations.resumption import can_accept_offer, can_resume
from fieldhouse.registrations.wizard_steps import list_wizard_steps
from fieldhouse.search.availability import calculate_spots_left, get_availability
from fieldhouse.search.offerings import RegistrationRow, list_registrations_by_offering
from fieldhouse.search.schemas.offerings import EventResponse, OfferingRegistration, Program

OfferingRow = Row[*tuple[Any, ...]]
# The fields of OfferingSummary. A model would be validated again as part of its subclass.
SummaryFields = dict[str, Any]


async def load_programs(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> list[Program]:
    summaries = await _load_summaries(session, principal, rows)
    return [_build_program(row, summary) for row, summary in zip(rows, summaries, strict=True)]


async def load_events(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> list[EventResponse]:
    summaries = await _load_summaries(session, principal, rows)
    return [
        EventResponse(
            **summary,
            title=row.Offering.title,
            sold=row.taken_spot_count,
            checkout_steps=list_wizard_steps(row.Offering, has_forms=False),
        )
        for row, summary in zip(rows, summaries, strict=True)
    ]


async def _load_summaries(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> list[SummaryFields]:
    offering_ids = [row.Offering.id for row in rows]
    occurrence_summaries = await summarize_occurrences(session, offering_ids)
    registrations = await list_registrations_by_offering(session, principal, offering_ids)
    return [
        _build_summary(
            principal, row, occurrence_summaries[row.Offering.id], registrations[row.Offering.id]
        )
        for row in rows
    ]


def _build_summary(
    principal: Principal,
    row: OfferingRow,
    occurrence_summary: OccurrenceSummary,
    registration_rows: Sequence[RegistrationRow],
) -> SummaryFields:
    offering: Offering = row.Offering
    return {
        "id": offering.id,
        "branch_id": offering.branch_id,
        "branch": offering.branch,
        "category": offering.category,
        "description": offering.description,
        "what_to_bring": offering.what_to_bring,
        "room": occurrence_summary.room,
        "starts_at": offering.starts_at,
        "ends_at": offering.ends_at,
        "meeting_count": occurrence_summary.occurrence_count,
        "meeting_patterns": occurrence_summary.patterns,
        "min_age": offering.min_age,
        "max_age": offering.max_age,
        "min_age_months": offering.min_age_months,
        "max_age_months": offering.max_age_months,
        "price_cents": offering.get_price_cents(principal.membership_type_id),
        "capacity": offering.capacity,
        "spots_left": calculate_spots_left(offering, row.taken_spot_count),
        "waitlist_count": row.waitlist_count,
        "availability": get_availability(offering, row.taken_spot_count),
        "registration_opens_at": offering.registration_opens_at,
        "cancel_deadline": get_cancel_deadline(offering),
        "registrations": [_build_registration(principal, item) for item in registration_rows],
    }


def _build_registration(principal: Principal, row: RegistrationRow) -> OfferingRegistration:
    registration, waitlist_position = row
    return OfferingRegistration(
        id=registration.id,
        status=get_effective_status(registration),
        participants=build_participants(registration),
        waitlist_position=waitlist_position,
        can_resume=can_resume(principal, registration),
        can_accept_offer=can_accept_offer(principal, registration),
    )


def _build_program(row: OfferingRow, summary: SummaryFields) -> Program:
    offering: Offering = row.Offering
    photo_url = f"/programs/{offering.id}/photos/{offering.photo_id}" if offering.photo_id else None
    return Program(
        **summary,
        name=offering.title,
        start_date=offering.start_date,
        end_date=get_local_date(offering.ends_at, offering.branch.timezone),
        enrolled=row.taken_spot_count,
        checkout_steps=list_wizard_steps(offering, has_forms=bool(row.form_ids)),
        form_ids=sorted(row.form_ids or []),
        membership_types_allowed=sorted(row.membership_type_names or []),
        photo_url=photo_url,
    )
