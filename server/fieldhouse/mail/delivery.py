"""Delivery of the outbox, at least once: a crash between sending and committing resends a mail."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import SessionFactory
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.rendering import render_mail
from fieldhouse.mail.sender import MailSender, MailServerUnavailableError

BATCH_SIZE = 100
# The delay doubles after each failure, so the attempts span about 34 hours.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12

logger = logging.getLogger(__name__)


async def deliver_mail(
    session_factory: SessionFactory, *, sender: MailSender, public_url: str
) -> None:
    """Send up to BATCH_SIZE due messages, each in its own transaction."""
    for _ in range(BATCH_SIZE):
        async with session_factory.begin() as session:
            message = await _lock_next_message(session)
            if message is None:
                return
            try:
                await sender.send_mail(render_mail(message, public_url=public_url))
            except MailServerUnavailableError as error:
                # An outage does not count as an attempt, so it loses no mail however long it lasts.
                logger.warning("Mail server unavailable: %s", error)
                return
            except Exception as error:
                await _record_failure(session, message, error)
            else:
                await session.delete(message)


async def _lock_next_message(session: AsyncSession) -> OutboxMessage | None:
    messages = await session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.is_bulk, OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return messages.first()


async def _record_failure(session: AsyncSession, message: OutboxMessage, error: Exception) -> None:
    message.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**message.attempt_count
    message.attempt_count += 1
    # The exception's text is omitted because it can contain the recipient's address.
    logger.warning(
        "Mail %s failed on attempt %d: %s", message.id, message.attempt_count, type(error).__name__
    )
    if message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Mail %s discarded after %d attempts", message.id, message.attempt_count)
        await session.delete(message)
