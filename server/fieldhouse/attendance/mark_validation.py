"""Checks a batch of queued marks against the caller's occurrences and their rosters."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import validate_change_time
from fieldhouse.attendance.models import Mark
from fieldhouse.attendance.occurrences import StaffOccurrence, find_staff_occurrences
from fieldhouse.attendance.pickup_adults import get_pickup_adults
from fieldhouse.attendance.rosters import RosterEntry, list_roster_entries
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.health.caregivers import PickupAdult


@dataclass(frozen=True, kw_only=True)
class QueuedMark:
    client_id: UUID
    session_id: UUID
    person_id: UUID
    mark: Mark
    # By the device's clock.
    taken_at: datetime
    pickup_adult_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class ValidMark:
    client_id: UUID
    occurrence: Occurrence
    entry: RosterEntry
    mark: Mark
    taken_at: datetime
    pickup_adult: PickupAdult | None


@dataclass(frozen=True)
class MarkValidator:
    staff_occurrences: dict[UUID, StaffOccurrence]
    # By offering id and person id.
    roster_entries: dict[tuple[UUID, UUID], RosterEntry]
    pickup_adults: dict[UUID, list[PickupAdult]]

    def validate_mark(self, mark: QueuedMark) -> ValidMark:
        """Raise ConflictError with the reason when `mark` must be rejected."""
        staff_occurrence = self.staff_occurrences.get(mark.session_id)
        if staff_occurrence is None:
            raise ConflictError(
                "session_unavailable",
                _("This session was cancelled, or you're no longer assigned to it."),
            )
        occurrence = staff_occurrence.occurrence
        entry = self.roster_entries.get((occurrence.offering_id, mark.person_id))
        if entry is None:
            raise ConflictError("not_on_roster", _("This person is no longer on the roster."))
        return ValidMark(
            client_id=mark.client_id,
            occurrence=occurrence,
            entry=entry,
            mark=mark.mark,
            taken_at=validate_change_time(occurrence, mark.taken_at),
            pickup_adult=self._get_pickup_adult(mark) if mark.pickup_adult_id else None,
        )

    def _get_pickup_adult(self, mark: QueuedMark) -> PickupAdult:
        if not self.staff_occurrences[mark.session_id].is_assigned:
            raise ConflictError(
                "not_assigned", _("Only people assigned to this session can record a pickup.")
            )
        for adult in self.pickup_adults[mark.person_id]:
            if adult.id == mark.pickup_adult_id:
                return adult
        raise ConflictError(
            "pickup_not_authorized",
            _("This adult is no longer an authorized pickup. Tell the front desk right away."),
        )


async def load_mark_validator(
    session: AsyncSession, principal: Principal, marks: Sequence[QueuedMark]
) -> MarkValidator:
    """Load what validating `marks` needs, in a fixed number of statements."""
    person_ids = {mark.person_id for mark in marks}
    staff_occurrences = await find_staff_occurrences(
        session, principal, {mark.session_id for mark in marks}
    )
    offering_ids = {item.occurrence.offering_id for item in staff_occurrences.values()}
    roster_entries = {
        (entry.registration.offering_id, entry.person.id): entry
        for entry in await list_roster_entries(session, offering_ids)
        if entry.person.id in person_ids
    }
    persons = {entry.person for entry in roster_entries.values()}
    return MarkValidator(
        staff_occurrences, roster_entries, await get_pickup_adults(session, persons)
    )
