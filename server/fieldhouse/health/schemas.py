import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.core.schemas import (
    BoundedDate,
    EditRequest,
    Name,
    RequestModel,
    ResponseModel,
    Text,
)
from fieldhouse.uploads.models import MediaType
from fieldhouse.uploads.schemas import UploadIdFromUrl

# In Unicode code points. The app's forms get this limit through the OpenAPI file.
MAX_HEALTH_TEXT_LENGTH = 500
MAX_HEALTH_LIST_LENGTH = 20

HealthText = Annotated[Text, StringConstraints(max_length=MAX_HEALTH_TEXT_LENGTH)]
RequiredHealthText = Annotated[HealthText, StringConstraints(min_length=1)]


class MedicationInput(RequestModel):
    name: RequiredHealthText
    dose: HealthText


class HealthRecordUpdate(EditRequest):
    """An omitted part keeps its stored value."""

    allergies: list[RequiredHealthText] | None = Field(None, max_length=MAX_HEALTH_LIST_LENGTH)
    medications: list[MedicationInput] | None = Field(None, max_length=MAX_HEALTH_LIST_LENGTH)
    conditions: HealthText | None = None


class MedicationResponse(ResponseModel):
    name: str
    dose: str


class HealthRecordResponse(ResponseModel):
    person_id: UUID
    allergies: list[str]
    medications: list[MedicationResponse]
    conditions: str
    version: int
    # Null until the record is first saved.
    updated_at: datetime.datetime | None


class ContactScope(RequestModel):
    # Other people of the household to whom the same change applies.
    other_person_ids: list[UUID] = Field([], max_length=50)


class ContactInput(ContactScope):
    name: Name
    phone: Annotated[Text, StringConstraints(min_length=1, max_length=40)]
    relationship: Name
    is_emergency: bool
    is_pickup: bool


class ContactUpdate(ContactInput, EditRequest):
    pass


class ContactRemoval(ContactScope, EditRequest):
    pass


class ContactSummary(ResponseModel):
    id: UUID
    person_id: UUID
    name: str
    phone: str
    relationship: str
    is_emergency: bool
    is_pickup: bool


class ContactResponse(ContactSummary):
    version: int
    # The siblings who have an identical contact. The app preselects them in an edit.
    other_person_ids: list[UUID]


class ImmunizationInput(RequestModel):
    vaccine: RequiredHealthText
    date: BoundedDate
    upload_id: UploadIdFromUrl | None = Field(None, alias="fileUrl")


class ImmunizationUpdate(ImmunizationInput, EditRequest):
    pass


class ImmunizationResponse(ResponseModel):
    id: UUID
    version: int
    person_id: UUID
    vaccine: str
    date: datetime.date
    file_url: str | None
    file_media_type: MediaType | None
