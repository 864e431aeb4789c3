from fastapi import APIRouter
from sqlalchemy import select

from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.mail.models import OutboxMessage

router = APIRouter()


class MailRecord(ResponseModel):
    subject: str
    body: str
    action_url: str | None


@router.get("/mail", response_model=list[MailRecord])
async def list_mail(recipient: str, session: DatabaseSession) -> list[OutboxMessage]:
    """Return the mail queued for `recipient`, newest first. No worker drains this outbox."""
    messages = await session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.recipient == recipient)
        .order_by(OutboxMessage.created_at.desc())
    )
    return list(messages)
