import datetime
from uuid import UUID

from fieldhouse.core.schemas import BoundedDatetime, RequestModel, ResponseModel
from fieldhouse.health.schemas import (
    ContactSummary,
    HealthText,
    MedicationResponse,
    PickupAdultResponse,
    PickupRestrictionResponse,
    RequiredHealthText,
)
from fieldhouse.uploads.models import MediaType


class DoseInput(RequestModel):
    person_id: UUID
    medication: RequiredHealthText
    dose: HealthText
    given_at: BoundedDatetime
    # Marks the caller's own entry as a mistake. Send the entry's other fields unchanged.
    retraction_reason: RequiredHealthText | None = None


class DoseResponse(ResponseModel):
    id: UUID
    person_id: UUID
    medication: str
    dose: str
    given_at: datetime.datetime
    given_by_user_id: UUID
    given_by_name: str
    retraction_reason: str | None


class GuardianResponse(ResponseModel):
    person_id: UUID
    name: str
    phone: str | None
    is_pickup: bool


class FormAnswerResponse(ResponseModel):
    label: str
    answer: str | bool


class SheetImmunization(ResponseModel):
    id: UUID
    vaccine: str
    date: datetime.date
    file_url: str | None
    file_media_type: MediaType | None


class SafetySheetResponse(ResponseModel):
    person_id: UUID
    age: int
    # A data URI, so that the photo is stored and erased with its sheet.
    photo_uri: str | None
    has_health_alert: bool
    has_pickup_alert: bool
    # Whether the person is a minor for whom no adult's phone number is on file.
    is_phone_missing: bool
    allergies: list[str]
    medications: list[MedicationResponse]
    conditions: str
    # These four lists leave out the adults whom `pickup_restrictions` names.
    guardians: list[GuardianResponse]
    other_contacts: list[ContactSummary]
    emergency_contacts: list[ContactSummary]
    pickup_adults: list[PickupAdultResponse]
    pickup_restrictions: list[PickupRestrictionResponse]
    form_answers: list[FormAnswerResponse]
    immunizations: list[SheetImmunization]
    # The last 7 days, at any session, newest first.
    doses: list[DoseResponse]


class SafetySheetSetResponse(ResponseModel):
    sheets: list[SafetySheetResponse]
    # When the device must erase its copy.
    expires_at: datetime.datetime
