"""The records that a test receives from one route and passes to another."""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic import ConfigDict

from fieldhouse.core.schemas import ApiModel, ResponseModel


class Options(ApiModel):
    """A route's request body. An omitted field keeps the default of dev.factories."""

    model_config = ConfigDict(extra="forbid")

    def get_overrides(self, *, exclude: set[str] | None = None) -> dict[str, Any]:
        return self.model_dump(exclude=exclude, exclude_unset=True)


class BaseRecord(ResponseModel):
    id: UUID


class BranchRecord(BaseRecord):
    name: str
    timezone: str


class HouseholdRecord(BaseRecord):
    name: str
    number: str


class PersonRecord(BaseRecord):
    first_name: str
    member_number: str
    date_of_birth: date


class UserRecord(BaseRecord):
    email: str
    person_id: UUID
    home_branch_id: UUID


class AdminRecord(BaseRecord):
    email: str


class SpaceRecord(BaseRecord):
    name: str
    branch_id: UUID


class OfferingRecord(BaseRecord):
    title: str


class RegistrationRecord(BaseRecord):
    household_id: UUID


class TicketRecord(BaseRecord):
    code: str
