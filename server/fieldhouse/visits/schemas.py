from datetime import datetime

from fieldhouse.core.schemas import ResponseModel
from fieldhouse.visits.models import DenialReason


class CheckInResponse(ResponseModel):
    """Staff learn that a balance is overdue, but not its amount."""

    holder_name: str
    # A data URI.
    photo_uri: str | None
    membership_type: str
    timezone: str
    # Exactly one of `visited_at` and `denial` is set.
    visited_at: datetime | None
    denial: DenialReason | None
    has_overdue_balance: bool
    unsigned_form_titles: list[str]
