from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from fieldhouse.core.schemas import EditRequest, RequestModel, ResponseModel, Text
from fieldhouse.notifications.types import NotificationCategory, NotificationType


class NotificationResponse(ResponseModel):
    id: UUID
    user_id: UUID
    type: NotificationType
    title: str
    body: str
    target: str
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ResponseModel):
    unread_count: int


class NotificationPreferenceResponse(ResponseModel):
    category: NotificationCategory
    version: int
    is_alert_enabled: bool
    is_mail_enabled: bool


class NotificationPreferenceUpdate(EditRequest):
    is_alert_enabled: bool | None = None
    is_mail_enabled: bool | None = None


class DeviceRegistration(RequestModel):
    token: Annotated[Text, StringConstraints(min_length=1, max_length=500)]


class LiveMessage(ResponseModel):
    """A WebSocket message. Changes made before `ready` are not sent."""

    type: Literal[
        "ready",
        "notification_created",
        "notifications_read",
        "order_changed",
        "dues_settled",
        "roster_changed",
        "safety_sheets_changed",
    ]
    # Set on `roster_changed` and `safety_sheets_changed`.
    session_id: UUID | None = None
    notification: NotificationResponse | None = None
    # Whether `notification` is unread and the user's toggles allow a device alert for it.
    should_alert: bool = False
    # The client spreads its refetch over this time, which grows with the number notified at once.
    refetch_window_seconds: float = 0
    # Set on `ready`, so that a client can tell whether it missed a notification. An age, unlike a
    # timestamp, does not depend on the client's clock.
    last_notification_age_seconds: float | None = None
