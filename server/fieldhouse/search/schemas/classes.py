from datetime import datetime
from uuid import UUID

from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.catalog.models import Category
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.households.schemas import PersonSummary
from fieldhouse.registrations.schemas.registrations import WaitlistOutcome
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.search.availability import Availability
from fieldhouse.weekly_bookings.schemas import WeeklyBookingSummary


class ClassBooking(ResponseModel):
    registration_id: UUID
    person: PersonSummary
    status: RegistrationStatus
    waitlist_position: int | None
    waitlist_outcome: WaitlistOutcome | None
    waitlist_warning: str | None
    can_decline: bool
    can_cancel: bool
    cancel_disabled_reason: str | None


class ClassSession(ResponseModel):
    id: UUID
    branch_id: UUID
    branch: BranchSummary
    title: str
    description: str
    category: Category
    what_to_bring: str
    instructor: str | None
    # Not null when `instructor` is a substitute. Empty if no instructor was named before.
    regular_instructor: str | None
    room: str | None
    starts_at: datetime
    ends_at: datetime
    duration_min: int
    min_age: int | None
    max_age: int | None
    # Each limit is in years or in months, never both.
    min_age_months: int | None
    max_age_months: int | None
    capacity: int
    booked: int
    spots_left: int
    waitlist_count: int
    availability: Availability
    registration_opens_at: datetime | None
    cancel_deadline: datetime
    is_past_cancel_deadline: bool
    # The active bookings of the people whom the caller manages.
    bookings: list[ClassBooking]
    is_favorite: bool
    is_instructor_favorite: bool
    can_book_weekly: bool
    # Those of the people whom the caller manages that cover this date.
    weekly_bookings: list[WeeklyBookingSummary]


class UsualClass(ResponseModel):
    """The fields of ClassSession that a booking needs."""

    id: UUID
    title: str
    branch: BranchSummary
    starts_at: datetime
    spots_left: int
    is_past_cancel_deadline: bool
    can_book_weekly: bool
    # The people who were booked for its earlier dates.
    person_ids: list[UUID]


class ClassFilterOptions(ResponseModel):
    categories: list[Category]
    instructors: list[str]
