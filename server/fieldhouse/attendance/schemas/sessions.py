from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from fieldhouse.attendance.models import Mark
from fieldhouse.core.schemas import RequestModel, ResponseModel

MAX_MARKS_PER_BATCH = 200


class MarkInput(RequestModel):
    client_id: UUID
    session_id: UUID
    person_id: UUID
    mark: Mark
    # Not a BoundedDatetime: one mark from a device with a wrong clock must not fail its batch.
    taken_at: AwareDatetime
    # Also records a pickup at `taken_at`, by this adult from the person's safety sheet.
    pickup_adult_id: UUID | None = None


class MarkBatch(RequestModel):
    marks: list[MarkInput] = Field(max_length=MAX_MARKS_PER_BATCH)


class SubmissionInput(RequestModel):
    submitted_at: AwareDatetime


class AccessWindowResponse(ResponseModel):
    opens_at: datetime
    closes_at: datetime


class SessionResponse(ResponseModel):
    id: UUID
    title: str
    room: str | None
    starts_at: datetime
    ends_at: datetime
    timezone: str
    is_assigned: bool
    # False for an event.
    has_roster: bool
    participant_count: int
    marked_count: int
    submitted_at: datetime | None
    edit_deadline: datetime
    # Null when the caller is not assigned or has_roster is false.
    safety_sheet_window: AccessWindowResponse | None


class PickupResponse(ResponseModel):
    adult_name: str
    picked_up_at: datetime
    released_by_name: str


class AttendanceResponse(ResponseModel):
    session_id: UUID
    person_id: UUID
    mark: Mark
    taken_by: UUID
    taken_at: datetime
    pickup: PickupResponse | None


class RosterPerson(ResponseModel):
    id: UUID
    first_name: str
    last_name: str


class RosterResponse(ResponseModel):
    session: SessionResponse
    persons: list[RosterPerson]
    attendance: list[AttendanceResponse]


class MarkRejection(ResponseModel):
    client_id: UUID
    code: str
    message: str


class MarkBatchResponse(ResponseModel):
    """Every mark of the batch that is not in `rejections` was accepted."""

    attendance: list[AttendanceResponse]
    rejections: list[MarkRejection]
