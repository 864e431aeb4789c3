import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.core.schemas import (
    BoundedDate,
    EditRequest,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    Text,
)
from fieldhouse.uploads.models import MediaType
from fieldhouse.uploads.schemas import UploadIdFromUrl

# In Unicode code points. The app's forms get this limit through the OpenAPI file.
MAX_HEALTH_TEXT_LENGTH = 500
MAX_HEALTH_LIST_LENGTH = 20
MAX_OTHER_PERSON_COUNT = 50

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


class ContactRightsInput(RequestModel):
    """With neither right, the contact is not linked to the person."""

    person_id: UUID
    is_emergency: bool
    is_pickup: bool


class ContactInput(RequestModel):
    # An adult of the household. Without it, `name` and `phone` are required.
    adult_person_id: UUID | None = None
    name: Name | None = None
    phone: Phone | None = None
    relationship: Name
    is_emergency: bool
    is_pickup: bool
    # The other people who share these rights. An update unlinks those whom the list leaves out.
    other_person_ids: list[UUID] | None = Field(None, max_length=MAX_OTHER_PERSON_COUNT)
    other_rights: list[ContactRightsInput] = Field([], max_length=MAX_OTHER_PERSON_COUNT)


class ContactUpdate(ContactInput, EditRequest):
    pass


class ContactRemoval(EditRequest):
    other_person_ids: list[UUID] = Field([], max_length=MAX_OTHER_PERSON_COUNT)


class ContactSummary(ResponseModel):
    id: UUID
    person_id: UUID
    name: str
    phone: str
    relationship: str
    is_emergency: bool
    is_pickup: bool


class ContactRightsResponse(ResponseModel):
    person_id: UUID
    is_emergency: bool
    is_pickup: bool


class ContactResponse(ContactSummary):
    version: int
    # The same for every person to whom the contact is linked, unlike `id`.
    contact_id: UUID
    adult_person_id: UUID | None
    # Whether the do-not-release list overrides the contact's rights.
    is_restricted: bool
    # The other people for whom the relationship and the rights are the same.
    other_person_ids: list[UUID]
    other_rights: list[ContactRightsResponse]


class KnownAdult(ResponseModel):
    """An adult of the household, or a contact of another of its members."""

    adult_person_id: UUID | None
    name: str
    phone: str | None
    relationship: str | None
    is_linked: bool


class PickupAdultResponse(ResponseModel):
    id: UUID
    name: str
    phone: str | None
    # Null for the head of the household.
    relationship: str | None


class CaregiversResponse(ResponseModel):
    is_minor: bool
    is_phone_missing: bool
    contacts: list[ContactSummary]
    # Those whom the do-not-release list names.
    restricted_contacts: list[ContactSummary]
    pickup_adults: list[PickupAdultResponse]


class PickupRestrictionInput(RequestModel):
    # An adult of the household. Without it, `name` is required.
    adult_person_id: UUID | None = None
    name: Name | None = None
    note: HealthText = ""
    other_person_ids: list[UUID] = Field([], max_length=MAX_OTHER_PERSON_COUNT)


class PickupRestrictionResponse(ResponseModel):
    id: UUID
    name: str
    note: str
    # Such an entry can be removed only in the back office.
    is_from_desk: bool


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
