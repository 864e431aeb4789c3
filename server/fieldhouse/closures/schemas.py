from datetime import datetime
from uuid import UUID

from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.core.schemas import ResponseModel


class AffectedSession(ResponseModel):
    registration_id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    first_names: list[str]
    # False for a session that was in progress, which ends early.
    is_cancelled: bool


class ClosureResponse(ResponseModel):
    id: UUID
    branch: BranchResponse
    # Null when the whole branch is closed.
    space_name: str | None
    starts_at: datetime
    ends_at: datetime
    reason: str
    # Only those of the people whom the caller manages, in order of time.
    affected_sessions: list[AffectedSession]
