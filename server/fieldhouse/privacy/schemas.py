from datetime import datetime

from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.households.schemas import PersonSummary


class DeletionRequestResponse(ResponseModel):
    branch: BranchSummary
    requested_at: datetime


class DeletionBlockerResponse(ResponseModel):
    code: str
    message: str
    # The path of the deep link at which the member can resolve it.
    target: str | None


class DeletionStatusResponse(ResponseModel):
    pending_request: DeletionRequestResponse | None
    covered_persons: list[PersonSummary]
    blockers: list[DeletionBlockerResponse]
