from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import (
    BoundedDatetime,
    EditRequest,
    Name,
    RequestModel,
    ResponseModel,
    Text,
)
from fieldhouse.households.schemas import PersonSummary
from fieldhouse.incidents.guardian_summaries import MAX_SUMMARY_LENGTH
from fieldhouse.incidents.models import IncidentStatus, IncidentType
from fieldhouse.uploads.schemas import UploadIdFromUrl

MAX_PERSON_COUNT = 50
MAX_PHOTO_COUNT = 5
MAX_TEXT_LENGTH = 500


class IncidentQuery(PageQuery):
    status: IncidentStatus | None = None


class IncidentInput(RequestModel):
    # Required of a volunteer.
    occurrence_id: UUID | None = Field(None, alias="sessionId")
    type: IncidentType
    occurred_at: BoundedDatetime
    location: Name
    people_involved: Annotated[Text, StringConstraints(max_length=MAX_TEXT_LENGTH)] = ""
    # From the session's roster. `people_involved` names everyone else.
    person_ids: list[UUID] = Field([], max_length=MAX_PERSON_COUNT)
    description: Annotated[Text, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH)]
    upload_ids: list[UploadIdFromUrl] = Field([], alias="photoUrls", max_length=MAX_PHOTO_COUNT)


class FollowUpInput(EditRequest):
    text: Annotated[Text, StringConstraints(max_length=MAX_TEXT_LENGTH)] = ""
    status: IncidentStatus | None = None
    # Further people to link, from the session's roster.
    person_ids: list[UUID] = Field([], max_length=MAX_PERSON_COUNT)


class GuardianSummaryInput(RequestModel):
    person_id: UUID
    text: Annotated[Text, StringConstraints(min_length=1, max_length=MAX_SUMMARY_LENGTH)]


class GuardianSummaryResponse(ResponseModel):
    id: UUID
    person: PersonSummary
    text: str
    # False if no guardian could sign in when it was sent.
    has_reader: bool
    sent_at: datetime
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None


class GuardianSummaryDetail(GuardianSummaryResponse):
    type: IncidentType
    occurred_at: datetime
    session_title: str | None
    branch: BranchResponse


class SafetyAlerts(ResponseModel):
    # Children with a current registration and no adult's phone number on file.
    children_without_phone: list[PersonSummary]
    unacknowledged_summaries: list[GuardianSummaryResponse]


class InvolvedPerson(ResponseModel):
    id: UUID
    name: str
    # The description without other people's names. Null unless the caller can send a summary.
    summary_draft: str | None


class IncidentSummary(ResponseModel):
    id: UUID
    branch_id: UUID
    timezone: str
    reporter_id: UUID
    reporter_name: str
    type: IncidentType
    occurred_at: datetime
    location: str
    description: str
    status: IncidentStatus


class IncidentNoteResponse(ResponseModel):
    id: int
    author_id: UUID | None
    author_name: str
    text: str
    new_status: IncidentStatus | None
    created_at: datetime = Field(alias="at")


class IncidentResponse(IncidentSummary):
    version: int
    session_id: UUID | None
    session_title: str | None
    people_involved: str
    persons: list[InvolvedPerson]
    photo_urls: list[str]
    reported_at: datetime
    can_follow_up: bool
    # Both are empty unless can_follow_up is true.
    notes: list[IncidentNoteResponse]
    guardian_summaries: list[GuardianSummaryResponse]
