from enum import StrEnum

from pydantic import JsonValue

from fieldhouse.core.schemas import ResponseModel


class OutcomeStatus(StrEnum):
    APPLIED = "applied"
    # The write was applied, but its record has since been removed or left the caller's scope.
    RESULT_UNAVAILABLE = "result_unavailable"
    # The write was not applied and never will be.
    NOT_APPLIED = "not_applied"


class OutcomeResponse(ResponseModel):
    status: OutcomeStatus
    # Both are null unless the status is `applied`.
    operation_id: str | None = None
    # The operation's response body, built from the current state of its records.
    result: JsonValue = None
