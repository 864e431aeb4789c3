from datetime import datetime

from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.core.schemas import ResponseModel


class DeletionRequestResponse(ResponseModel):
    branch: BranchSummary
    requested_at: datetime


class DeletionStatusResponse(ResponseModel):
    pending_request: DeletionRequestResponse | None
