"""Queueing of mail in the caller's transaction, so that a rolled-back change sends nothing."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.i18n import Language, LazyText, use_language
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.sender import PdfAttachment


@dataclass(frozen=True)
class MailAction:
    """The link that a mail shows as its button."""

    label: LazyText
    url: str


def enqueue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    language: Language,
    subject: LazyText | str,
    body: LazyText | str,
    action: MailAction | None = None,
    attachment: PdfAttachment | None = None,
    named_person_ids: Collection[UUID] = (),
    is_urgent: bool = False,
    is_bulk: bool = False,
    unsubscribe_url: str | None = None,
) -> None:
    with use_language(language):
        session.add(
            OutboxMessage(
                recipient=recipient,
                language=language,
                # A header cannot hold a line break, and a subject can include users' text.
                subject=" ".join(str(subject).split()),
                body=str(body),
                action_label=str(action.label) if action else None,
                action_url=action.url if action else None,
                attachment_name=attachment.file_name if attachment else None,
                attachment_pdf=attachment.content if attachment else None,
                named_person_ids=list(named_person_ids),
                is_urgent=is_urgent,
                is_bulk=is_bulk,
                unsubscribe_url=unsubscribe_url,
            )
        )


async def has_undeliverable_mail(session: AsyncSession, recipient: str) -> bool:
    condition = exists().where(
        OutboxMessage.recipient == recipient, OutboxMessage.failed_at.is_not(None)
    )
    return bool(await session.scalar(select(condition)))
