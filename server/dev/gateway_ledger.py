"""The state of FakePaymentGateway, in a SQLite file that several processes share."""

import os
import sqlite3
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from fieldhouse.billing.gateway import FailureReason
from fieldhouse.core.clock import get_current_time

_SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = OFF;
CREATE TABLE IF NOT EXISTS charges (
    reference TEXT PRIMARY KEY, amount_cents INTEGER NOT NULL, failure_reason TEXT
);
CREATE TABLE IF NOT EXISTS refunds (
    reference TEXT PRIMARY KEY, charge_reference TEXT NOT NULL, amount_cents INTEGER NOT NULL
);
CREATE INDEX IF NOT EXISTS refunds_by_charge ON refunds (charge_reference);
CREATE TABLE IF NOT EXISTS charge_requests (
    reference TEXT PRIMARY KEY, received_at TEXT NOT NULL, is_merchant_initiated INTEGER NOT NULL
);
-- The searchable references. refunds.reference is an idempotency key, which can expire.
CREATE TABLE IF NOT EXISTS refund_references (reference TEXT PRIMARY KEY);
CREATE TABLE IF NOT EXISTS deleted_tokens (token TEXT PRIMARY KEY);
CREATE TABLE IF NOT EXISTS options (name TEXT PRIMARY KEY, value TEXT);
CREATE VIEW IF NOT EXISTS charge_totals AS
    SELECT reference, amount_cents, failure_reason, (
        SELECT coalesce(sum(amount_cents), 0) FROM refunds
        WHERE charge_reference = charges.reference
    ) AS refunded_cents
    FROM charges ORDER BY rowid;
"""


@dataclass(frozen=True)
class LedgerCharge:
    # The id of the Payment.
    reference: str
    amount_cents: int
    failure_reason: str | None
    refunded_cents: int


@dataclass(frozen=True)
class ChargeRequest:
    received_at: datetime
    is_merchant_initiated: bool


class GatewayLedger:
    def __init__(self, path: Path) -> None:
        self._path = path
        # A SQLite connection must not cross a fork, and Celery forks its workers.
        self._connection_by_process_id: dict[int, sqlite3.Connection] = {}

    def list_charges(self) -> list[LedgerCharge]:
        """Return the successful charges, oldest first."""
        rows = self._execute("SELECT * FROM charge_totals WHERE failure_reason IS NULL")
        return [LedgerCharge(*row) for row in rows]

    def calculate_net_cents(self) -> int:
        return sum(charge.amount_cents - charge.refunded_cents for charge in self.list_charges())

    def find_charge(self, reference: str) -> LedgerCharge | None:
        rows = self._execute("SELECT * FROM charge_totals WHERE reference = ?", [reference])
        return LedgerCharge(*rows[0]) if rows else None

    def insert_charge(
        self, reference: str, amount_cents: int, failure_reason: FailureReason | None
    ) -> LedgerCharge:
        """Insert a charge unless `reference` exists, and return the stored one."""
        self._execute(
            "INSERT OR IGNORE INTO charges VALUES (?, ?, ?)",
            [reference, amount_cents, failure_reason],
        )
        [row] = self._execute("SELECT * FROM charge_totals WHERE reference = ?", [reference])
        return LedgerCharge(*row)

    def insert_charge_request(self, reference: str, *, is_merchant_initiated: bool) -> None:
        self._execute(
            "INSERT OR IGNORE INTO charge_requests VALUES (?, ?, ?)",
            [reference, get_current_time().isoformat(), is_merchant_initiated],
        )

    def find_charge_request(self, reference: str) -> ChargeRequest | None:
        rows = self._execute("SELECT * FROM charge_requests WHERE reference = ?", [reference])
        if not rows:
            return None
        [(_reference, received_at, is_merchant_initiated)] = rows
        return ChargeRequest(datetime.fromisoformat(received_at), bool(is_merchant_initiated))

    def insert_refund(self, reference: str, charge_reference: str, amount_cents: int) -> bool:
        """Insert a refund if the charge covers it, and return whether `reference` is stored."""
        self._execute(
            """
            INSERT OR IGNORE INTO refunds SELECT ?, reference, ? FROM charge_totals
            WHERE reference = ? AND failure_reason IS NULL AND amount_cents - refunded_cents >= ?
            """,
            [reference, amount_cents, charge_reference, amount_cents],
        )
        self._execute(
            "REPLACE INTO refund_references SELECT reference FROM refunds WHERE reference = ?",
            [reference],
        )
        return self.has_refund(reference)

    def has_refund(self, reference: str) -> bool:
        statement = "SELECT 1 FROM refund_references WHERE reference = ?"
        return bool(self._execute(statement, [reference]))

    def expire_refund_keys(self) -> None:
        """Discard the idempotency keys, so that a repeated reference refunds again."""
        self._execute("UPDATE refunds SET reference = hex(randomblob(16))")

    def delete_token(self, token: str) -> None:
        self._execute("INSERT OR IGNORE INTO deleted_tokens VALUES (?)", [token])

    def is_token_deleted(self, token: str) -> bool:
        return bool(self._execute("SELECT 1 FROM deleted_tokens WHERE token = ?", [token]))

    def set_option(self, name: str, value: str | None) -> None:
        self._execute("REPLACE INTO options VALUES (?, ?)", [name, value])

    def get_option(self, name: str) -> str | None:
        rows = self._execute("SELECT value FROM options WHERE name = ?", [name])
        return rows[0][0] if rows else None

    def clear(self) -> None:
        for (table,) in self._execute("SELECT name FROM sqlite_master WHERE type = 'table'"):
            self._execute(f"DELETE FROM {table}")

    def _execute(self, statement: str, parameters: Sequence[object] = ()) -> list[Any]:
        process_id = os.getpid()
        if process_id not in self._connection_by_process_id:
            self._connection_by_process_id[process_id] = self._open_connection()
        return self._connection_by_process_id[process_id].execute(statement, parameters).fetchall()

    def _open_connection(self) -> sqlite3.Connection:
        self._path.parent.mkdir(parents=True, exist_ok=True)
        connection = sqlite3.connect(
            self._path, timeout=30, isolation_level=None, check_same_thread=False
        )
        connection.executescript(_SCHEMA)
        return connection
