from datetime import datetime
from uuid import UUID

from fieldhouse.core.schemas import ResponseModel


class BranchSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str


class BranchResponse(BranchSummary):
    address: str
    phone: str
    hours: str


class WeeklyPeriodResponse(ResponseModel):
    # The ISO weekday on which it opens: Monday is 1.
    weekday: int
    # Local times as HH:MM. A closing time that is not after the opening is on the next day.
    opens_at: str
    closes_at: str


class BranchDetail(BranchResponse):
    # Empty while the branch has only the free text in `hours`.
    weekly_hours: list[WeeklyPeriodResponse]


class UrgentUpdate(ResponseModel):
    id: UUID
    title: str
    summary: str
    urgent_until: datetime


class BranchUpdateResponse(ResponseModel):
    id: UUID
    branch_id: UUID
    branch: BranchSummary
    title: str
    summary: str
    body: str
    posted_at: datetime
