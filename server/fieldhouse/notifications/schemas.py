from datetime import datetime
from uuid import UUID

from fieldhouse.notifications.types import NotificationType
from fieldhouse.schemas import ResponseModel


class NotificationResponse(ResponseModel):
    id: UUID
    user_id: UUID
    type: NotificationType
    title: str
    body: str
    target: str
    created_at: datetime
    read_at: datetime | None
