"""Fixed-window rate limits, stored in the database so that all API processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import ThrottleCounter
from fieldhouse.auth.opaque_tokens import hash_token
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.i18n import _

THROTTLE_WINDOW = timedelta(minutes=10)


class ThrottledError(ApplicationError):
    status_code = 429

    def __init__(self, retry_after: timedelta) -> None:
        seconds = ceil(retry_after.total_seconds())
        super().__init__(
            "throttled",
            _("Too many attempts. Try again in {minutes} min.", minutes=ceil(seconds / 60)),
            headers={"Retry-After": str(seconds)},
        )


@dataclass(frozen=True)
class Throttle:
    """A limit on the attempts of each subject, such as an email or IP address, in one window."""

    name: str
    max_attempt_count: int

    async def ensure_below_limit(self, session: AsyncSession, subject: str) -> None:
        """Raise ThrottledError if `subject` has no attempts left."""
        now = get_current_time()
        expires_at = await session.scalar(
            select(ThrottleCounter.expires_at).where(
                ThrottleCounter.key == self._create_key(subject),
                ThrottleCounter.attempt_count >= self.max_attempt_count,
                ThrottleCounter.expires_at > now,
            )
        )
        if expires_at is not None:
            raise ThrottledError(expires_at - now)

    async def record_attempt(self, session: AsyncSession, subject: str) -> bool:
        """Count one attempt atomically and return whether it is within the limit."""
        now = get_current_time()
        new_expires_at = now + THROTTLE_WINDOW
        is_expired = ThrottleCounter.expires_at <= now
        result = await session.execute(
            insert(ThrottleCounter)
            .values(key=self._create_key(subject), attempt_count=1, expires_at=new_expires_at)
            .on_conflict_do_update(
                index_elements=[ThrottleCounter.key],
                set_={
                    "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                    "expires_at": case(
                        (is_expired, new_expires_at), else_=ThrottleCounter.expires_at
                    ),
                },
            )
            .returning(ThrottleCounter.attempt_count)
        )
        return result.scalar_one() <= self.max_attempt_count

    async def consume_attempt(self, session: AsyncSession, subject: str) -> None:
        """Count one attempt, and raise ThrottledError if it exceeds the limit."""
        if not await self.record_attempt(session, subject):
            await self.ensure_below_limit(session, subject)

    async def clear_attempts(self, session: AsyncSession, subject: str) -> None:
        await session.execute(
            delete(ThrottleCounter).where(ThrottleCounter.key == self._create_key(subject))
        )

    def _create_key(self, subject: str) -> str:
        return f"{self.name}:{hash_token(subject)}"
