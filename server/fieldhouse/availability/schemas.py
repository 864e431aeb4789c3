from datetime import datetime
from uuid import UUID

from fieldhouse.branches.schemas import BranchDetail
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.core.schemas import BoundedDate, RequestModel, ResponseModel


class BranchDayQuery(RequestModel):
    date: BoundedDate


class PeriodResponse(ResponseModel):
    starts_at: datetime
    ends_at: datetime


class BranchClosure(PeriodResponse):
    id: UUID
    # Null when the whole branch is closed.
    space_id: UUID | None
    reason: str


class ClosedHoliday(PeriodResponse):
    name: str


class BranchHours(ResponseModel):
    branch: BranchDetail
    # The weekly hours minus `closures` and `holidays`, from the start of today until `known_until`.
    open_periods: list[PeriodResponse]
    known_until: datetime
    # Those of the whole branch.
    closures: list[BranchClosure]
    holidays: list[ClosedHoliday]


class TimelineSegment(PeriodResponse):
    is_closed: bool
    free_section_count: int
    # The published classes, programs and events. Rentals and drafts take sections without a title.
    titles: list[str]


class SpaceTimeline(ResponseModel):
    id: UUID
    name: str
    section_count: int
    section_unit: SectionUnit
    # The price of the whole space. Null when it is not for rent.
    hourly_cents: int | None
    # They cover the day's `window` without gaps.
    segments: list[TimelineSegment]


class BranchDay(ResponseModel):
    # From the first opening to the last closing. Null without hours or on a closed holiday.
    window: PeriodResponse | None
    holiday_name: str | None
    closures: list[BranchClosure]
    spaces: list[SpaceTimeline]
    # Usual check-ins by local hour, 0 to 23, in percent of the peak. Empty when there are too few.
    busyness: list[int]
