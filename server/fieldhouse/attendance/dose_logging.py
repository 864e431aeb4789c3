"""Logging a dose that was given at an occurrence, and retracting a mistaken entry."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import validate_change_time
from fieldhouse.attendance.notifications import get_day_target
from fieldhouse.attendance.occurrences import (
    StaffOccurrence,
    find_formerly_assigned_occurrences,
    get_staff_occurrence,
)
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.attendance.sheet_updates import publish_sheet_changes
from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.health.doses import LOAD_GIVER
from fieldhouse.health.models import Dose
from fieldhouse.households.queries import lock_persons
from fieldhouse.idempotency.keys import KeyReusedError
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType


@dataclass(frozen=True, kw_only=True)
class DoseEntry:
    id: UUID
    person_id: UUID
    medication: str
    dose: str
    # By the device's clock.
    given_at: datetime
    retraction_reason: str | None


async def log_dose(
    session: AsyncSession, principal: Principal, *, occurrence_id: UUID, entry: DoseEntry
) -> Dose:
    """Store `entry` once, retract it if it has a reason, and tell the household of either."""
    staff_occurrence = await _get_assigned_occurrence(session, principal, occurrence_id)
    occurrence = staff_occurrence.occurrence
    roster_entries = await list_roster_entries(
        session, [occurrence_id], person_ids=[entry.person_id], include_unlisted=True
    )
    if not roster_entries:
        raise NotFoundError
    person = (await lock_persons(session, [entry.person_id]))[entry.person_id]

    is_new = await session.get(Dose, entry.id) is None
    if is_new:
        session.add(
            Dose(
                id=entry.id,
                person_id=person.id,
                occurrence_id=occurrence_id,
                medication=entry.medication,
                dose=entry.dose,
                given_at=validate_change_time(staff_occurrence, entry.given_at),
                given_by_user_id=principal.user_id,
            )
        )
    dose = await session.get_one(Dose, entry.id, options=[LOAD_GIVER], populate_existing=True)
    if dose.given_by_user_id != principal.user_id:
        raise ForbiddenError(_("Only the person who logged a dose can correct it."))
    if (dose.person_id, dose.medication, dose.dose) != (person.id, entry.medication, entry.dose):
        raise KeyReusedError

    was_in_effect = not is_new and dose.retracted_at is None
    if entry.retraction_reason and dose.retracted_at is None:
        dose.retracted_at, dose.retraction_reason = get_current_time(), entry.retraction_reason
    is_in_effect = dose.retracted_at is None
    if is_in_effect != was_in_effect:
        notice = Notice(
            type=NotificationType.DOSE_LOGGED,
            audience=Audience(household_id=person.household_id, person_ids=[person.id]),
            title=(
                _("{name} was given medication", name=person.first_name)
                if is_in_effect
                else _("A dose for {name} was logged by mistake", name=person.first_name)
            ),
            # The medication is not named, because the text can reach a lock screen or a mail.
            body=_(
                "Logged by {staff} at {title} for {time}.",
                staff=dose.given_by_user.person.first_name,
                title=occurrence.offering.title,
                time=format_date_time(dose.given_at, occurrence.offering.branch.timezone),
            ),
            target=get_day_target(roster_entries[0]),
        )
        await send_notices(session, [notice], actor=principal.actor)
        await publish_sheet_changes(session, person.household_id)
    return dose


async def _get_assigned_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> StaffOccurrence:
    """Include former assignments, because a device can sync a dose after its assignment ends."""
    if occurrences := await find_formerly_assigned_occurrences(session, principal, [occurrence_id]):
        return occurrences[occurrence_id]
    staff_occurrence = await get_staff_occurrence(session, principal, occurrence_id)
    if not staff_occurrence.is_assigned:
        raise ForbiddenError(_("Only people assigned to this session can log a dose."))
    return staff_occurrence
