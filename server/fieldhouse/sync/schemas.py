from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from fieldhouse.auth.schemas import UserResponse
from fieldhouse.availability.schemas import BranchHours
from fieldhouse.billing.schemas.invoices import BalanceResponse
from fieldhouse.branches.schemas import BranchUpdateResponse, UrgentUpdate
from fieldhouse.closures.schemas import ClosureResponse
from fieldhouse.core.schemas import RequestModel, ResponseModel, Text
from fieldhouse.incidents.schemas import SafetyAlerts
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.search.schemas.classes import UsualClass
from fieldhouse.staff_home.schemas import StaffCountsResponse

MAX_PART_COUNT = 50

Digest = Annotated[Text, StringConstraints(max_length=64)]


class SyncPart(StrEnum):
    """Each value is the JSON name of a field of SyncResponse."""

    ME = "me"
    UPCOMING_REGISTRATIONS = "upcomingRegistrations"
    BALANCE = "balance"
    UNREAD_COUNT = "unreadCount"
    LATEST_UPDATES = "latestUpdates"
    URGENT_UPDATES = "urgentUpdates"
    USUAL_CLASSES = "usualClasses"
    CLOSURES = "closures"
    OPENING_HOURS = "openingHours"
    SAFETY_ALERTS = "safetyAlerts"
    STAFF_COUNTS = "staffCounts"


class SyncQuery(RequestModel):
    # The parts to read; all of them when empty.
    part: list[SyncPart] = Field(default_factory=list, max_length=MAX_PART_COUNT)
    # The digests of the parts that the client already has, in any order.
    digest: list[Digest] = Field(default_factory=list, max_length=MAX_PART_COUNT)


class SyncResponse(ResponseModel):
    """A part is null when it was not requested or is unchanged."""

    # By part name, for each part that is not null.
    digests: dict[str, str]
    me: UserResponse | None = None
    upcoming_registrations: list[RegistrationResponse] | None = None
    balance: BalanceResponse | None = None
    unread_count: int | None = None
    latest_updates: list[BranchUpdateResponse] | None = None
    urgent_updates: list[UrgentUpdate] | None = None
    usual_classes: list[UsualClass] | None = None
    closures: list[ClosureResponse] | None = None
    opening_hours: BranchHours | None = None
    safety_alerts: SafetyAlerts | None = None
    staff_counts: StaffCountsResponse | None = None
