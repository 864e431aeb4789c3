from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.dependencies import DatabaseSession
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.schemas import NotificationResponse
from fieldhouse.pagination import Page, PageQuery, fetch_page

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[NotificationResponse]:
    page = await fetch_page(
        session,
        select(Notification).where(Notification.user_id == principal.user_id),
        query=query,
        sort_key=(Notification.created_at, Notification.id),
        descending=True,
    )
    return Page[NotificationResponse](items=page.entities, next_cursor=page.next_cursor)
