"""Claiming and closing a key. Both insert its row, so the primary key lets only one succeed."""

from collections.abc import Mapping, Sequence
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


@dataclass(kw_only=True, eq=False)
class IdempotentWrite:
    """One request's use of a key."""

    user_id: UUID
    key: str
    operation: str
    fingerprint: str
    _stored_key: IdempotencyKey = field(init=False, repr=False)
    _is_new: bool = field(init=False, repr=False)
    _recorded_ids: list[UUID] = field(init=False, repr=False)

    async def claim_key(self, session: AsyncSession, *expected_ids: UUID) -> bool:
        """Return True to apply the write, or False when an identical request has applied it.

        Call it in the write's transaction, before taking any lock. A rollback frees the key.
        `expected_ids` are the result ids until record_result is called. If it records the same
        ids, the key needs no UPDATE.
        """
        await self.insert_keys(session, {self: expected_ids})
        return self.validate_claim()

    @staticmethod
    async def insert_keys(
        session: AsyncSession, expected_ids: Mapping["IdempotentWrite", Sequence[UUID]]
    ) -> None:
        """Claim the keys of different users in one statement. Then call each validate_claim."""
        # Sorted, so that two concurrent calls cannot deadlock.
        writes = sorted(expected_ids, key=lambda write: write.user_id)
        rows = [
            _build_row(item.user_id, item.key, item.operation, item.fingerprint, expected_ids[item])
            for item in writes
        ]
        inserted_keys = {item.user_id: item for item in await session.scalars(_INSERT_KEY, rows)}
        for write in writes:
            write._is_new = write.user_id in inserted_keys
            write._recorded_ids = []
            write._stored_key = inserted_keys.get(write.user_id) or await session.get_one(
                IdempotencyKey, (write.user_id, write.key)
            )

    def validate_claim(self) -> bool:
        """Return the result of claim_key, or raise if the key is closed or another request's."""
        if self._stored_key.operation is None:
            raise ConflictError(
                "idempotency_key_closed",
                _("This reached us too late, so nothing has changed. Please try again."),
            )
        is_same_request = self._stored_key.fingerprint in (self.fingerprint, None)
        if self._stored_key.operation != self.operation or not is_same_request:
            raise KeyReusedError
        return self._is_new

    def record_result(self, *result_ids: UUID) -> None:
        """Store ids for the result loader. Call it before the claim's transaction commits.

        The first call replaces the `expected_ids` of claim_key, and each later call appends.
        """
        self._recorded_ids = [*self._recorded_ids, *result_ids]
        self._stored_key.result_ids = self._recorded_ids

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
    inserted_key = await session.scalar(_INSERT_KEY, _build_row(user_id, key, None, None, []))
    return inserted_key or await session.get_one(IdempotencyKey, (user_id, key))


async def delete_expired_keys(session: AsyncSession) -> None:
    cutoff = get_current_time() - KEY_RETENTION
    await session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))


def _build_row(
    user_id: UUID,
    key: str,
    operation: str | None,
    fingerprint: str | None,
    result_ids: Sequence[UUID],
) -> dict[str, object]:
    return {
        "user_id": user_id,
        "key": key,
        "operation": operation,
        "fingerprint": fingerprint,
        "result_ids": list(result_ids),
        "created_at": get_current_time(),
    }
