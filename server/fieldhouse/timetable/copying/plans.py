"""Copies of listings, which are planned in memory for a preview and then saved."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind, ProgramGroup
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.copying.conflicts import Conflict, load_calendar_index
from fieldhouse.timetable.copying.records import copy_occurrence
from fieldhouse.timetable.copying.sources import CopySource, StaffedOccurrences
from fieldhouse.timetable.patterns import Location

MAX_COPY_COUNT = 800
MAX_COPIED_OCCURRENCE_COUNT = 10_000


@dataclass(frozen=True, kw_only=True)
class CopyRequest:
    source: CopySource
    title: str
    # Added to the wall-clock time of each occurrence and of the cancellation deadline.
    offset: timedelta
    # Added to the time at which registration opens.
    opening_offset: timedelta
    # None keeps each occurrence's own location.
    location: Location | None = None
    # A stored or an unsaved group.
    group: ProgramGroup | None = None


@dataclass(frozen=True)
class PlannedCopy:
    request: CopyRequest
    # The dates that can be scheduled. Each of the others has a conflict.
    occurrences: StaffedOccurrences
    conflicts: list[Conflict] = field(default_factory=list)

    @property
    def kind(self) -> OfferingKind:
        listing = self.request.source.listing
        return listing.kind if isinstance(listing, Offering) else OfferingKind.CLASS

    @property
    def key(self) -> str:
        """Identifies the copy within its plan."""
        return f"{self.request.source.listing.id}:{self.request.offset.total_seconds():.0f}"


async def plan_copies(
    session: AsyncSession, branch: Branch, requests: Sequence[CopyRequest]
) -> list[PlannedCopy]:
    """Check each date against the calendar and the copies before it. `requests` is not empty."""
    occurrence_count = sum(len(request.source.occurrences) for request in requests)
    if len(requests) > MAX_COPY_COUNT or occurrence_count > MAX_COPIED_OCCURRENCE_COUNT:
        raise ConflictError(
            "too_many_copies",
            _("That's too much to copy at once. Choose a shorter range of dates."),
        )
    copies = [PlannedCopy(item, _copy_occurrences(item, branch.timezone)) for item in requests]
    index = await load_calendar_index(
        session,
        branch,
        starts_at=min(item.starts_at for copy in copies for item in copy.occurrences),
        ends_at=max(item.ends_at for copy in copies for item in copy.occurrences),
    )
    for copy in copies:
        title, listing = copy.request.title, copy.request.source.listing
        meets_on_holidays = copy.kind is OfferingKind.EVENT or listing.meets_on_holidays
        for occurrence in list(copy.occurrences):
            conflict = index.find_conflict(occurrence, title, meets_on_holidays=meets_on_holidays)
            if conflict is None:
                index.add_occurrence(occurrence, title)
            else:
                copy.conflicts.append(conflict)
                del copy.occurrences[occurrence]
    return copies


def _copy_occurrences(request: CopyRequest, timezone: str) -> StaffedOccurrences:
    occurrences: StaffedOccurrences = {}
    for source, user_ids in request.source.occurrences.items():
        occurrence = copy_occurrence(source, request.offset, timezone)
        if request.location is not None:
            occurrence.space_id = request.location.space_id
            occurrence.first_section = request.location.first_section
            occurrence.last_section = request.location.last_section
        occurrences[occurrence] = user_ids
    return occurrences
