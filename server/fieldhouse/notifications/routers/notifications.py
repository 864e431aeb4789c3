from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery, fetch_page
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.notifications import read_state
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.schemas import NotificationResponse, UnreadCountResponse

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


@router.get("/notifications/unread-count")
async def get_unread_count(
    principal: CurrentPrincipal, session: DatabaseSession
) -> UnreadCountResponse:
    unread_count = await read_state.count_unread(session, user_id=principal.user_id)
    return UnreadCountResponse(unread_count=unread_count)


@router.post("/notifications/read", status_code=204)
@register_result_loader(load_empty_result)
async def mark_all_notifications_read(
    write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await read_state.mark_all_read(session, user_id=principal.user_id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await read_state.mark_read(session, user_id=principal.user_id, notification_id=id)
