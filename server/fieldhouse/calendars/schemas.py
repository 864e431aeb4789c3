from fieldhouse.core.schemas import ResponseModel


class CalendarSubscriptionResponse(ResponseModel):
    # Null while the user has no subscription.
    url: str | None
