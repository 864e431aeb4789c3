from uuid import UUID

from fieldhouse.schemas import ResponseModel


class BranchSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str


class BranchResponse(BranchSummary):
    address: str
    phone: str
    hours: str
