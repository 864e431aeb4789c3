"""Claiming and closing a key. Both insert its row, so the primary key lets only one succeed."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ApplicationError, ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.idempotency.models import IdempotencyKey

# Longer than the app's MAX_PENDING_WRITE_AGE_MS, because a deleted key reads as not applied.
KEY_RETENTION = timedelta(days=90)

# ON CONFLICT blocks until a concurrent transaction that inserted the same key has ended.
_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey)


class KeyReusedError(ApplicationError):
    status_code = 422

    def __init__(self) -> None:
        super().__init__(
            "idempotency_key_reused",
            _("An earlier version of this was already sent, so these changes weren't saved."),
        )


@dataclass(kw_only=True)
class IdempotentWrite:
    """One request's use of a key."""

    user_id: UUID
    key: str
    operation: str
    fingerprint: str
    _stored_key: IdempotencyKey = field(init=False, repr=False)

    async def claim_key(self, session: AsyncSession) -> bool:
        """Return True to apply the write, or False when an identical request has applied it.

        Call it in the write's transaction, before taking any lock. A rollback frees the key.
        """
        self._stored_key, is_new = await _insert_or_get_key(
            session, self.user_id, self.key, operation=self.operation, fingerprint=self.fingerprint
        )
        if self._stored_key.operation is None:
            raise ConflictError(
                "idempotency_key_closed",
                _("This reached us too late, so nothing has changed. Please try again."),
            )
        is_same_request = self._stored_key.fingerprint in (self.fingerprint, None)
        if self._stored_key.operation != self.operation or not is_same_request:
            raise KeyReusedError
        return is_new

    def record_result(self, *result_ids: UUID) -> None:
        """Append ids for the result loader. Call it before the claim's transaction commits."""
        self._stored_key.result_ids = [*self.result_ids, *result_ids]

    async def release_key(self, session: AsyncSession) -> None:
        """Undo the claim of a request that succeeds without changing anything."""
        await session.delete(self._stored_key)

    @property
    def has_stored_fingerprint(self) -> bool:
        """False for a key that a migration stored, which `claim_key` matches with any body."""
        return self._stored_key.fingerprint is not None

    @property
    def result_ids(self) -> list[UUID]:
        """The ids that this request or the identical earlier one recorded."""
        return self._stored_key.result_ids


async def get_or_close_key(session: AsyncSession, *, user_id: UUID, key: str) -> IdempotencyKey:
    """Return the row of `key`. An unknown key is closed, so that a late request is refused."""
    stored_key, _is_new = await _insert_or_get_key(
        session, user_id, key, operation=None, fingerprint=None
    )
    return stored_key


async def delete_expired_keys(session: AsyncSession) -> None:
    cutoff = get_current_time() - KEY_RETENTION
    await session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))


async def _insert_or_get_key(
    session: AsyncSession,
    user_id: UUID,
    key: str,
    *,
    operation: str | None,
    fingerprint: str | None,
) -> tuple[IdempotencyKey, bool]:
    """Return the row of `key` and whether this call inserted it."""
    inserted_key = await session.scalar(
        _INSERT_KEY,
        {
            "user_id": user_id,
            "key": key,
            "operation": operation,
            "fingerprint": fingerprint,
            "result_ids": [],
            "created_at": get_current_time(),
        },
    )
    if inserted_key is not None:
        return inserted_key, True
    return await session.get_one(IdempotencyKey, (user_id, key)), False
