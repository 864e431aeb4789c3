from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.checkout.schemas.requests import MAX_PARTICIPANTS
from fieldhouse.core.schemas import RequestModel, ResponseModel
from fieldhouse.households.schemas import PersonSummary


class WeeklyBookingCreate(RequestModel):
    # The first date. Its weekday is the one that repeats.
    class_id: UUID
    # In order of priority.
    person_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PARTICIPANTS)]


class WeeklyDateStatus(StrEnum):
    PENDING = "pending"
    BOOKED = "booked"
    WAITLISTED = "waitlisted"
    SKIPPED = "skipped"
    NOT_BOOKED = "not_booked"
    CLASS_CANCELLED = "class_cancelled"


class WeeklyDate(ResponseModel):
    class_id: UUID
    starts_at: datetime
    status: WeeklyDateStatus
    # When a pending date is booked.
    books_at: datetime
    can_skip: bool
    # False for a date whose booking was cancelled, which the member can book as usual.
    can_restore: bool


class WeeklyBookingSummary(ResponseModel):
    id: UUID
    person: PersonSummary
    # The ISO number: Monday is 1. A single date can be moved to another weekday.
    weekday: int
    is_paused: bool


class WeeklyBookingResponse(WeeklyBookingSummary):
    title: str
    branch: BranchSummary
    # Every scheduled date that has not started, in order.
    dates: list[WeeklyDate]
