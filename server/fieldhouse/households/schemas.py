from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fieldhouse.auth.household_invitations import LoginStatus
from fieldhouse.auth.users import MAX_EMAIL_LENGTH
from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.core.schemas import (
    MAX_NAME_LENGTH,
    BoundedDate,
    EditRequest,
    Name,
    RequestModel,
    ResponseModel,
    Text,
)
from fieldhouse.health.schemas import (
    ContactResponse,
    HealthRecordResponse,
    ImmunizationResponse,
    KnownAdult,
    PickupAdultResponse,
    PickupRestrictionResponse,
)
from fieldhouse.households.models import MembershipStatus, Relationship
from fieldhouse.uploads.schemas import UploadIdFromUrl


class PersonSummary(ResponseModel):
    id: UUID
    first_name: str
    last_name: str
    color_index: int


class PersonResponse(PersonSummary):
    household_id: UUID
    member_number: str
    date_of_birth: date
    age: int
    is_minor: bool
    relationship: Relationship
    gender: str | None
    has_emergency_contact: bool


class PersonDetailResponse(PersonResponse):
    # Covers the person's details and permissions. Their other records have their own.
    version: int
    # Null unless the caller can set it: for another adult with a login, as the head.
    can_book_for_dependents: bool | None
    can_edit: bool
    can_change_photo: bool
    can_remove: bool
    # Null unless the head is viewing another adult.
    login_status: LoginStatus | None
    # A data URI.
    photo_uri: str | None
    # For a minor, the other minors whom the caller manages.
    siblings: list[PersonSummary]
    health: HealthRecordResponse
    contacts: list[ContactResponse]
    known_adults: list[KnownAdult]
    # Who may pick the person up, with the head included and `pickup_restrictions` applied.
    pickup_adults: list[PickupAdultResponse]
    pickup_restrictions: list[PickupRestrictionResponse]
    # Whether the person is a minor for whom no adult's phone number is on file.
    is_phone_missing: bool
    immunizations: list[ImmunizationResponse]


class HouseholdResponse(ResponseModel):
    id: UUID
    number: str
    name: str
    primary_person_id: UUID | None
    branch: BranchResponse
    membership_type: str
    membership_status: MembershipStatus
    max_size: int
    can_add_person: bool
    # The people whom the caller may see.
    persons: list[PersonResponse]


class PersonInput(RequestModel):
    first_name: Name
    # Empty for a person with one name.
    last_name: Annotated[Text, StringConstraints(max_length=MAX_NAME_LENGTH)] = ""
    date_of_birth: BoundedDate
    relationship: Relationship
    gender: Name | None = None


class PersonUpdate(PersonInput, EditRequest):
    pass


class PermissionsInput(EditRequest):
    can_book_for_dependents: bool


class PhotoInput(RequestModel):
    file_url: UploadIdFromUrl


class EmailInput(RequestModel):
    email: Annotated[Text, StringConstraints(max_length=MAX_EMAIL_LENGTH)]
