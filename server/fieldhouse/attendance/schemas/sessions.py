from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from fieldhouse.attendance.models import AttendanceEventType, Mark
from fieldhouse.core.schemas import RequestModel, ResponseModel, Text
from fieldhouse.health.schemas import PickupAdultResponse

MAX_MARKS_PER_BATCH = 200
MAX_PERSONS_PER_PICKUP = 50

ShortText = Annotated[Text, StringConstraints(min_length=1, max_length=250)]


class MarkInput(RequestModel):
    client_id: UUID
    session_id: UUID
    person_id: UUID
    # Null clears the mark. A pickup and an undo ignore it.
    mark: Mark | None
    # Not a BoundedDatetime: one mark from a device with a wrong clock must not fail its batch.
    taken_at: AwareDatetime
    # For a bulk mark, which replaces no mark and skips a reported absence.
    only_if_unmarked: bool = False
    # Either one records a pickup at `taken_at`. Unless the id is that of an authorized adult, the
    # pickup is flagged and stored under the name.
    pickup_adult_id: UUID | None = None
    pickup_adult_name: ShortText | None = None
    # Undoes the pickup `undone_pickup_id`, by default the newest. A pickup's id is its client id.
    undo_reason: ShortText | None = None
    undone_pickup_id: UUID | None = None


class MarkBatch(RequestModel):
    marks: list[MarkInput] = Field(max_length=MAX_MARKS_PER_BATCH)


class PickupAdultQuery(RequestModel):
    person_id: list[UUID] = Field(min_length=1, max_length=MAX_PERSONS_PER_PICKUP)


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
    # A session that was cancelled on its own day stays listed, so that children can be sent home.
    cancelled_at: datetime | None
    # Marks and pickups are accepted from `opens_at` until `edit_deadline`.
    opens_at: datetime
    edit_deadline: datetime
    can_send_message: bool
    # Null when the caller is not assigned or has_roster is false.
    safety_sheet_window: AccessWindowResponse | None


class PickupResponse(ResponseModel):
    id: UUID
    adult_name: str
    picked_up_at: datetime
    released_by_name: str
    # Whether the adult was not authorized.
    is_flagged: bool


class AttendanceResponse(ResponseModel):
    session_id: UUID
    person_id: UUID
    # Increases with every change of this record.
    revision: int
    # Null after the mark was cleared.
    mark: Mark | None
    taken_by: UUID
    taken_at: datetime
    pickup: PickupResponse | None


class NamedPerson(ResponseModel):
    id: UUID
    first_name: str
    last_name: str


class RosterPerson(NamedPerson):
    # Equal for siblings, who can be released together.
    household_id: UUID
    is_minor: bool
    # False for someone who has withdrawn or been cancelled since the session began.
    is_enrolled: bool
    extras: list[str]
    # The later pickup time that an extra gives the person.
    aftercare_ends_at: datetime | None
    # Null without a reported absence. It can be empty.
    absence_note: str | None


class ClassSpotsResponse(ResponseModel):
    free_spot_count: int
    waitlist: list[NamedPerson]


class RosterResponse(ResponseModel):
    session: SessionResponse
    persons: list[RosterPerson]
    attendance: list[AttendanceResponse]
    # Null unless the caller is staff and assigned to this class, and the class is not over.
    class_spots: ClassSpotsResponse | None


class AttendanceEventResponse(ResponseModel):
    id: UUID
    type: AttendanceEventType
    mark: Mark | None
    occurred_at: datetime
    user_name: str
    adult_name: str | None
    is_flagged: bool
    reason: str | None


class PickupListResponse(ResponseModel):
    person_id: UUID
    adults: list[PickupAdultResponse]


class MarkRejection(ResponseModel):
    client_id: UUID
    code: str
    message: str


class MarkBatchResponse(ResponseModel):
    """Every mark of the batch that is not in `rejections` was accepted."""

    attendance: list[AttendanceResponse]
    rejections: list[MarkRejection]
