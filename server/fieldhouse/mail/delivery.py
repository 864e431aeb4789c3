"""Delivery of the outbox, at least once: a crash between sending and committing resends a mail."""

import logging
from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import SessionFactory
from fieldhouse.mail.models import MailPause, OutboxMessage
from fieldhouse.mail.rendering import render_mail
from fieldhouse.mail.sender import (
    MailConnection,
    MailRefusedError,
    MailSender,
    MailServerUnavailableError,
)

BATCH_SIZE = 100
# The delay doubles after each failure, so the attempts span about 34 hours.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12
PAUSE_DURATION = timedelta(minutes=1)
AMBIGUOUS_REPLY_DELAY = timedelta(minutes=15)
FAILED_MAIL_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


async def deliver_mail(
    session_factory: SessionFactory, *, sender: MailSender, public_url: str
) -> None:
    """Send up to BATCH_SIZE due messages, each in its own transaction, unless mail is paused."""
    async with sender.open_connection() as connection:
        for _ in range(BATCH_SIZE):
            # During a pause no message is due, which ends the run.
            async with session_factory.begin() as session:
                message = await _lock_next_message(session)
                if message is None:
                    return
                await _deliver_message(session, connection, message, public_url)


async def _deliver_message(
    session: AsyncSession, connection: MailConnection, message: OutboxMessage, public_url: str
) -> None:
    try:
        await connection.send_mail(render_mail(message, public_url=public_url))
    except MailServerUnavailableError as error:
        if await _concerns_only_message(session, message, error):
            _record_failure(message, error.reason, is_permanent=False)
        else:
            await _pause_delivery(session, message, error)
    except MailRefusedError as error:
        _record_failure(message, error.reason, is_permanent=error.is_permanent)
    except Exception as error:
        # The exception's text is omitted because it can contain the recipient's address.
        _record_failure(message, type(error).__name__, is_permanent=False)
    else:
        await session.delete(message)
        await session.execute(delete(MailPause))


async def delete_old_failed_mail(session: AsyncSession) -> None:
    cutoff = get_current_time() - FAILED_MAIL_RETENTION
    await session.execute(delete(OutboxMessage).where(OutboxMessage.failed_at < cutoff))


async def _lock_next_message(session: AsyncSession) -> OutboxMessage | None:
    now = get_current_time()
    messages = await session.scalars(
        select(OutboxMessage)
        .where(
            OutboxMessage.failed_at.is_(None),
            OutboxMessage.next_attempt_at <= now,
            ~exists().where(MailPause.resumes_at > now),
        )
        .order_by(
            OutboxMessage.is_urgent.desc(), OutboxMessage.is_bulk, OutboxMessage.next_attempt_at
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return messages.first()


async def _concerns_only_message(
    session: AsyncSession, message: OutboxMessage, error: MailServerUnavailableError
) -> bool:
    """Return whether an ambiguous reply is repeated although other mail has ended its pause."""
    is_repeated = error.is_ambiguous and message.failure_reason == error.reason
    return is_repeated and await session.scalar(select(MailPause.id)) is None


async def _pause_delivery(
    session: AsyncSession, message: OutboxMessage, error: MailServerUnavailableError
) -> None:
    """A pause does not count as an attempt, so it loses no mail however long it lasts."""
    logger.warning("Mail server unavailable: %s", error.reason)
    values = {"reason": error.reason, "resumes_at": get_current_time() + PAUSE_DURATION}
    await session.execute(
        insert(MailPause)
        .values(values)
        .on_conflict_do_update(index_elements=[MailPause.id], set_=values)
    )
    if error.is_ambiguous:
        # Another mail goes first after the pause, in case the reply concerned only this one.
        message.next_attempt_at = get_current_time() + AMBIGUOUS_REPLY_DELAY
        message.failure_reason = error.reason


def _record_failure(message: OutboxMessage, reason: str, *, is_permanent: bool) -> None:
    message.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**message.attempt_count
    message.attempt_count += 1
    message.failure_reason = reason
    logger.warning("Mail %s failed on attempt %d: %s", message.id, message.attempt_count, reason)
    if is_permanent or message.attempt_count >= MAX_ATTEMPT_COUNT:
        message.failed_at = get_current_time()
