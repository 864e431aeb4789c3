from typing import Annotated
from uuid import UUID

from pydantic import AnyUrl, StringConstraints

from fieldhouse.auth.models import Role
from fieldhouse.branches.features import Feature
from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.core.i18n import Language
from fieldhouse.core.schemas import EditRequest, Phone, RequestModel, ResponseModel, Text
from fieldhouse.households.models import MembershipStatus, Relationship
from fieldhouse.households.schemas import PersonSummary

Token = Annotated[Text, StringConstraints(max_length=4096)]


class HouseholdMember(PersonSummary):
    member_number: str
    relationship: Relationship


class UserResponse(ResponseModel):
    id: UUID
    version: int
    auth_subject: str
    person_id: UUID
    first_name: str
    last_name: str
    email: str
    language: Language
    has_chosen_language: bool
    roles: list[Role]
    features: list[Feature]
    household_id: UUID
    is_household_head: bool
    can_book_for_dependents: bool
    membership_type: str
    membership_status: MembershipStatus
    home_branch_id: UUID
    home_branch: BranchResponse
    staff_branch: BranchResponse | None
    # The ISO 3166 country of a phone number that has no calling code.
    phone_region: str | None
    privacy_policy_url: AnyUrl | None
    # The people whom the user may see and book for, themselves included.
    household_members: list[HouseholdMember]


class UserUpdate(EditRequest):
    home_branch_id: UUID | None = None
    language: Language | None = None


class AccountResponse(ResponseModel):
    # The version of the user's person, which holds `phone`.
    version: int
    phone: str | None
    email: str
    # The address to which an unexpired confirmation link was sent.
    pending_email: str | None
    # A data URI.
    photo_uri: str | None


class PhoneUpdate(EditRequest):
    phone: Phone


class CurrentDevice(RequestModel):
    refresh_token: Token
    device_token: Token | None = None
