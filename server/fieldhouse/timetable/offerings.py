"""Creation and editing of programs and events."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import (
    ensure_spaces_are_free,
    schedule_offerings,
    update_offering_span,
)
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.signature_requests import request_missing_signatures
from fieldhouse.timetable.holidays import skip_holidays
from fieldhouse.timetable.listings import ListingDetails, set_listing_details
from fieldhouse.timetable.locking import (
    is_changeable,
    lock_branch_spaces,
    lock_offerings,
    lock_participants,
)
from fieldhouse.timetable.notifications import (
    notify_deadline_changed,
    notify_occurrences_added,
    notify_price_changed,
)
from fieldhouse.timetable.patterns import Schedule, build_occurrences
from fieldhouse.timetable.rescheduling import move_offering
from fieldhouse.timetable.staffing import replace_assignments
from fieldhouse.timetable.validation import (
    ensure_occurrences_are_disjoint,
    ensure_participants_are_free,
    ensure_spaces_are_open,
    validate_future_start,
    validate_registration_period,
    validate_sections,
)


@dataclass(frozen=True, kw_only=True)
class OfferingDetails:
    listing: ListingDetails
    capacity: int
    price_cents: int = 0
    registration_opens_at: datetime | None = None
    cancel_deadline: datetime | None = None
    form_ids: Collection[UUID] = ()


async def create_offering(
    session: AsyncSession,
    *,
    kind: OfferingKind,
    branch: Branch,
    details: OfferingDetails,
    schedule: Schedule,
    is_draft: bool = False,
) -> Offering:
    await lock_branch_spaces(session, branch.id)
    meets_on_holidays = kind is OfferingKind.EVENT or details.listing.meets_on_holidays
    occurrences = await _build_valid_occurrences(
        session, branch, schedule, meets_on_holidays=meets_on_holidays
    )
    offering = Offering(
        kind=kind,
        branch_id=branch.id,
        capacity=details.capacity,
        is_draft=is_draft,
        occurrences=occurrences,
    )
    update_offering_span(offering)
    await _apply_details(session, offering, details)
    await schedule_offerings(session, [offering])
    await replace_assignments(
        session, occurrences, branch_id=branch.id, user_ids=schedule.staff_user_ids
    )
    return offering


async def update_offering(
    session: AsyncSession, *, offering_id: UUID, details: OfferingDetails
) -> None:
    """Confirmed registrations keep their spots and price. Free spots go to the waitlist."""
    [offering] = await lock_offerings(session, Offering.id == offering_id)
    previous_deadline, previous_price_cents = get_cancel_deadline(offering), offering.price_cents
    previous_form_ids = {form.id for form in offering.forms}
    await _apply_details(session, offering, details)
    if get_cancel_deadline(offering) != previous_deadline:
        await notify_deadline_changed(session, offering, previous_deadline)
    if offering.price_cents != previous_price_cents:
        await notify_price_changed(session, offering, previous_price_cents)
    if added_form_ids := {form.id for form in offering.forms} - previous_form_ids:
        await request_missing_signatures(
            session, Offering.id == offering_id, Form.id.in_(added_form_ids)
        )
    await change_capacity(session, offering_id=offering_id, capacity=details.capacity)


async def add_occurrences(session: AsyncSession, *, offering_id: UUID, schedule: Schedule) -> None:
    offering = await session.get_one(Offering, offering_id)
    await lock_branch_spaces(session, offering.branch_id)
    [offering] = await lock_offerings(session, Offering.id == offering_id)
    if not is_changeable(offering):
        raise ConflictError("program_closed", _("This program has ended or was cancelled."))
    await lock_participants(session, [offering])

    occurrences = await _build_valid_occurrences(
        session, offering.branch, schedule, meets_on_holidays=offering.meets_on_holidays
    )
    ensure_occurrences_are_disjoint([*offering.occurrences, *occurrences], offering.branch.timezone)
    await ensure_spaces_are_free(session, occurrences)
    offering.occurrences.extend(occurrences)
    await move_offering(session, offering)
    validate_registration_period(offering)
    await session.flush()
    await ensure_participants_are_free(session, offering)
    await replace_assignments(
        session, occurrences, branch_id=offering.branch_id, user_ids=schedule.staff_user_ids
    )
    await notify_occurrences_added(session, offering, occurrences)


async def _build_valid_occurrences(
    session: AsyncSession, branch: Branch, schedule: Schedule, *, meets_on_holidays: bool
) -> list[Occurrence]:
    details = schedule.details
    await validate_sections(session, details.space_id, details.first_section, details.last_section)
    if not meets_on_holidays:
        schedule = replace(schedule, dates=await skip_holidays(session, branch, schedule.dates))
    occurrences = build_occurrences(schedule, branch.timezone)
    validate_future_start(occurrences[0])
    ensure_occurrences_are_disjoint(occurrences, branch.timezone)
    await ensure_spaces_are_open(session, occurrences, branch)
    return occurrences


async def _apply_details(
    session: AsyncSession, offering: Offering, details: OfferingDetails
) -> None:
    forms = await session.scalars(
        select(Form).where(Form.id.in_(details.form_ids), Form.branch_id == offering.branch_id)
    )
    set_listing_details(offering, details.listing)
    offering.forms = list(forms)
    offering.price_cents = details.price_cents
    offering.registration_opens_at = details.registration_opens_at
    offering.cancel_deadline = details.cancel_deadline
    validate_registration_period(offering)
