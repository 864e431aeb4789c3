from datetime import datetime
from uuid import UUID

from fieldhouse.core.schemas import ResponseModel


class BranchSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str


class BranchResponse(BranchSummary):
    address: str
    phone: str
    hours: str


class BranchUpdateResponse(ResponseModel):
    id: UUID
    branch_id: UUID
    branch: BranchSummary
    title: str
    summary: str
    body: str
    posted_at: datetime
