"""Health details and contacts of a roster, for the people who are assigned to its occurrence."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.attendance.occurrences import StaffOccurrence
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import _
from fieldhouse.health.caregivers import PickupAdult, get_caregivers
from fieldhouse.health.models import ContactLink, Medication
from fieldhouse.health.records import get_health_records
from fieldhouse.households.ages import calculate_age

ACCESS_MARGIN = timedelta(days=1)


@dataclass(frozen=True)
class AccessWindow:
    opens_at: datetime
    closes_at: datetime


@dataclass(frozen=True, kw_only=True)
class SafetySheet:
    person_id: UUID
    age: int
    allergies: list[str]
    medications: list[Medication]
    conditions: str
    emergency_contacts: list[ContactLink]
    pickup_adults: list[PickupAdult]

    @property
    def has_health_alert(self) -> bool:
        return bool(self.allergies or self.medications or self.conditions)


@dataclass(frozen=True)
class SafetySheetSet:
    sheets: list[SafetySheet]
    expires_at: datetime


def get_access_window(staff_occurrence: StaffOccurrence) -> AccessWindow | None:
    """Return when the caller may read the safety sheets, or None if they never may."""
    if not (staff_occurrence.is_assigned and staff_occurrence.has_roster):
        return None
    occurrence = staff_occurrence.occurrence
    return AccessWindow(occurrence.starts_at - ACCESS_MARGIN, occurrence.ends_at + ACCESS_MARGIN)


async def download_safety_sheets(
    session: AsyncSession, *, staff_occurrence: StaffOccurrence, user_id: UUID
) -> SafetySheetSet:
    """Return the roster's sheets and log the download, or raise ForbiddenError."""
    window = get_access_window(staff_occurrence)
    if window is None:
        raise ForbiddenError(_("Only people assigned to this session can open its safety sheets."))
    if not window.opens_at <= get_current_time() < window.closes_at:
        raise ForbiddenError(
            _("Safety sheets are available from a day before the session until a day after it.")
        )
    session.add(SafetySheetDownload(occurrence_id=staff_occurrence.occurrence.id, user_id=user_id))
    return SafetySheetSet(await _load_sheets(session, staff_occurrence), window.closes_at)


async def _load_sheets(
    session: AsyncSession, staff_occurrence: StaffOccurrence
) -> list[SafetySheet]:
    occurrence = staff_occurrence.occurrence
    occurrence_date = get_local_date(occurrence.starts_at, occurrence.offering.branch.timezone)
    entries = await list_roster_entries(session, [occurrence.id])
    persons = [entry.person for entry in entries]
    person_ids = [person.id for person in persons]
    health_records = await get_health_records(session, person_ids)
    caregivers = await get_caregivers(session, persons)
    return [
        SafetySheet(
            person_id=person.id,
            age=calculate_age(person.date_of_birth, occurrence_date),
            allergies=health_records[person.id].allergies,
            medications=health_records[person.id].medications,
            conditions=health_records[person.id].conditions,
            emergency_contacts=[
                link for link in caregivers[person.id].contacts if link.is_emergency
            ],
            pickup_adults=caregivers[person.id].pickup_adults,
        )
        for person in persons
    ]
