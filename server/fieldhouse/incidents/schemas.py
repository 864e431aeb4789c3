from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import (
    BoundedDatetime,
    EditRequest,
    Name,
    RequestModel,
    ResponseModel,
    Text,
)
from fieldhouse.incidents.models import IncidentStatus, IncidentType
from fieldhouse.uploads.schemas import UploadIdFromUrl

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
    description: Annotated[Text, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH)]
    upload_ids: list[UploadIdFromUrl] = Field([], alias="photoUrls", max_length=MAX_PHOTO_COUNT)


class FollowUpInput(EditRequest):
    text: Annotated[Text, StringConstraints(max_length=MAX_TEXT_LENGTH)] = ""
    status: IncidentStatus | None = None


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
    photo_urls: list[str]
    reported_at: datetime
    can_follow_up: bool
    # Empty unless can_follow_up is true.
    notes: list[IncidentNoteResponse]
