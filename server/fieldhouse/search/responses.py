"""Programs and events built from the rows of the statements in offerings.py."""

from collections.abc import Mapping, Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.catalog.age_limits import get_month_limits
from fieldhouse.catalog.eligibility import is_awaiting_opening
from fieldhouse.catalog.models import Offering, ProgramGroup
from fieldhouse.catalog.motifs import get_motif
from fieldhouse.catalog.occurrence_summaries import build_occurrence_summary
from fieldhouse.core.clock import get_local_date
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.lifecycle import get_effective_status
from fieldhouse.registrations.responses import build_participants
from fieldhouse.registrations.resumption import can_accept_offer, can_resume
from fieldhouse.registrations.wizard_steps import list_wizard_steps
from fieldhouse.search.availability import Availability, calculate_spots_left, get_availability
from fieldhouse.search.groups import list_group_programs
from fieldhouse.search.offerings import OfferingRow, RegistrationRow, list_registrations_by_offering
from fieldhouse.search.schemas.offerings import (
    EventResponse,
    OfferingRegistration,
    Program,
    ProgramGroupSummary,
)

# The fields of OfferingSummary. A model would be validated again as part of its subclass.
SummaryFields = dict[str, Any]
RegistrationsByOffering = Mapping[UUID, Sequence[RegistrationRow]]


async def load_programs(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> list[Program]:
    group_rows = await list_group_programs(
        session, {row.Offering.group_id for row in rows} - {None}
    )
    registrations = await _list_registrations(
        session, principal, [*rows, *chain(*group_rows.values())]
    )
    groups = {
        group_id: _build_group_summary(principal, items, registrations)
        for group_id, items in group_rows.items()
    }
    summaries = _build_summaries(principal, rows, registrations)
    return [
        _build_program(row, summary, groups.get(row.Offering.group_id))
        for row, summary in zip(rows, summaries, strict=True)
    ]


async def load_group(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> tuple[ProgramGroupSummary, list[Program]]:
    """Return the summary of the group of `rows`, and its programs, which do not repeat it."""
    registrations = await _list_registrations(session, principal, rows)
    summaries = _build_summaries(principal, rows, registrations)
    programs = [_build_program(row, item, None) for row, item in zip(rows, summaries, strict=True)]
    return _build_group_summary(principal, rows, registrations), programs


async def load_events(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> list[EventResponse]:
    registrations = await _list_registrations(session, principal, rows)
    summaries = _build_summaries(principal, rows, registrations)
    return [
        EventResponse(
            **summary,
            title=row.Offering.title,
            sold=row.taken_spot_count,
            checkout_steps=list_wizard_steps(row.Offering, has_forms=False),
        )
        for row, summary in zip(rows, summaries, strict=True)
    ]


async def _list_registrations(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> RegistrationsByOffering:
    return await list_registrations_by_offering(
        session, principal, {row.Offering.id for row in rows}
    )


def _build_group_summary(
    principal: Principal, rows: Sequence[OfferingRow], registrations: RegistrationsByOffering
) -> ProgramGroupSummary:
    group: ProgramGroup = rows[0].Offering.group
    offerings: list[Offering] = [row.Offering for row in rows]
    availabilities = {get_availability(row.Offering, row.taken_spot_count) for row in rows}
    prices = [item.price_cents for item in offerings]
    patterns = chain(*(build_occurrence_summary(row.patterns).patterns for row in rows))
    youngest = min(offerings, key=lambda item: get_month_limits(item)[0])
    oldest = max(offerings, key=lambda item: get_month_limits(item)[1])
    opening_times = [item.registration_opens_at for item in offerings if is_awaiting_opening(item)]
    return ProgramGroupSummary(
        id=group.id,
        title=group.title,
        unit=group.unit,
        description=group.description,
        program_count=len(offerings),
        starts_at=min(item.starts_at for item in offerings),
        ends_at=max(item.ends_at for item in offerings),
        min_age=youngest.min_age,
        min_age_months=youngest.min_age_months,
        max_age=oldest.max_age,
        max_age_months=oldest.max_age_months,
        min_price_cents=min(prices),
        max_price_cents=max(prices),
        weekdays=sorted({weekday for item in patterns for weekday in item.weekdays}),
        availability=min(availabilities, key=list(Availability).index),
        registration_opens_at=min(filter(None, opening_times), default=None),
        registrations=[
            _build_registration(principal, row)
            for item in offerings
            for row in registrations[item.id]
        ],
    )


def _build_summaries(
    principal: Principal, rows: Sequence[OfferingRow], registrations: RegistrationsByOffering
) -> list[SummaryFields]:
    branches = {
        branch: BranchResponse.model_validate(branch)
        for branch in {row.Offering.branch for row in rows}
    }
    return [
        _build_summary(
            principal, row, branches[row.Offering.branch], registrations[row.Offering.id]
        )
        for row in rows
    ]


def _build_summary(
    principal: Principal,
    row: OfferingRow,
    branch: BranchResponse,
    registration_rows: Sequence[RegistrationRow],
) -> SummaryFields:
    offering: Offering = row.Offering
    occurrence_summary = build_occurrence_summary(row.patterns)
    return {
        "id": offering.id,
        "branch_id": offering.branch_id,
        "branch": branch,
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
        participants=build_participants(principal, registration),
        waitlist_position=waitlist_position,
        can_resume=can_resume(principal, registration),
        can_accept_offer=can_accept_offer(principal, registration),
        offered_spot_count=registration.offered_spot_count,
    )


def _build_program(
    row: OfferingRow, summary: SummaryFields, group: ProgramGroupSummary | None
) -> Program:
    offering: Offering = row.Offering
    photo_url = f"/programs/{offering.id}/photos/{offering.photo_id}" if offering.photo_id else None
    return Program(
        **summary,
        group=group,
        name=offering.title,
        start_date=offering.start_date,
        end_date=get_local_date(offering.ends_at, offering.branch.timezone),
        enrolled=row.taken_spot_count,
        checkout_steps=list_wizard_steps(offering, has_forms=bool(row.form_ids)),
        form_ids=sorted(row.form_ids or []),
        membership_types_allowed=sorted(row.membership_type_names or []),
        photo_url=photo_url,
        motif=get_motif(offering),
    )
