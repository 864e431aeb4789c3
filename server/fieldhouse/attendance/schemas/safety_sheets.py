from datetime import datetime
from uuid import UUID

from fieldhouse.core.schemas import ResponseModel
from fieldhouse.health.schemas import ContactSummary, MedicationResponse, PickupAdultResponse


class SafetySheetResponse(ResponseModel):
    person_id: UUID
    age: int
    has_health_alert: bool
    allergies: list[str]
    medications: list[MedicationResponse]
    conditions: str
    emergency_contacts: list[ContactSummary]
    pickup_adults: list[PickupAdultResponse]


class SafetySheetSetResponse(ResponseModel):
    sheets: list[SafetySheetResponse]
    # When the device must erase its copy.
    expires_at: datetime
