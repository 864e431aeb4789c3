from typing import Any

from fastapi import APIRouter
from sqlalchemy import select

from dev.e2e_routes.factories import serialize_record
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.mail.models import OutboxMessage

router = APIRouter()


@router.get("/mail")
async def list_mail(recipient: str, session: DatabaseSession) -> list[dict[str, Any]]:
    """Return the mail queued for `recipient`, newest first. No worker drains this outbox."""
    messages = await session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.recipient == recipient)
        .order_by(OutboxMessage.created_at.desc())
    )
    return [serialize_record(message) for message in messages]
