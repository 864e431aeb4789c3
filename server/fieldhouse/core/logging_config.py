"""Log output of the API and the worker, with request ids and without personal data."""

import logging
import time
import traceback
from contextvars import ContextVar
from typing import Any
from uuid import uuid4

REQUEST_ID_HEADER = "X-Request-ID"
REPEAT_INTERVAL_SECONDS = 60

# During an outage, these log the same message for every request, job or reconnection.
_REPETITIVE_LOGGER_NAMES = (
    "celery.worker.consumer.consumer",
    "fieldhouse.core.middleware.overload",
    "fieldhouse.notifications.events",
    "fieldhouse.scheduler",
    "fieldhouse.worker",
)

_request_id = ContextVar("request_id", default="-")

# The attributes of a database error that name schema objects and never hold a row's values.
_DATABASE_ERROR_ATTRIBUTES = ("sqlstate", "table_name", "column_name", "constraint_name")


def assign_request_id() -> str:
    """Give the current task, which serves one request or runs one job, a new id."""
    request_id = uuid4().hex
    _request_id.set(request_id)
    return request_id


def get_request_id() -> str:
    return _request_id.get()


def _describe_exception(error: BaseException) -> str:
    parts = [f"{type(error).__module__}.{type(error).__qualname__}"]
    for name in _DATABASE_ERROR_ATTRIBUTES:
        if value := getattr(error, name, None):
            parts.append(f"{name}={value}")
    if isinstance(error, OSError) and isinstance(error.errno, int):
        parts.append(f"errno={error.errno}")
    return " ".join(parts)


def _format_exception(error: BaseException, seen_ids: set[int]) -> list[str]:
    """Return the stack and the type of `error`, after those of the exceptions that led to it."""
    if id(error) in seen_ids:
        return []
    seen_ids.add(id(error))
    causes = [error.__cause__ or error.__context__]
    if isinstance(error, BaseExceptionGroup):
        causes.extend(error.exceptions)
    stack = "".join(traceback.format_tb(error.__traceback__))
    return [
        *(text for cause in causes if cause for text in _format_exception(cause, seen_ids)),
        f"Traceback (most recent call last):\n{stack}{_describe_exception(error)}",
    ]


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, which can quote a database row, an address or a request's input."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage().rstrip()
        if record.name == "asyncio":
            # The later lines of `message` are a task's repr, which includes its exception's
            # message.
            message = message.partition("\n")[0]
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        lines = [f"{timestamp} {record.levelname} [{get_request_id()}] {record.name}: {message}"]
        if record.exc_info and record.exc_info[1]:
            lines += _format_exception(record.exc_info[1], set())
        return "\n".join(lines)


def _exclude_websocket_handshakes(record: logging.LogRecord) -> bool:
    """Drop Uvicorn's handshake records, which have the client address and the URL."""
    return '"WebSocket ' not in str(record.msg)


class RepeatFilter(logging.Filter):
    """Passes each distinct message once in REPEAT_INTERVAL_SECONDS."""

    def __init__(self) -> None:
        super().__init__()
        self._messages: set[str] = set()
        self._interval_ends_at = 0.0

    def filter(self, record: logging.LogRecord) -> bool:
        if time.monotonic() >= self._interval_ends_at:
            self._messages.clear()
            self._interval_ends_at = time.monotonic() + REPEAT_INTERVAL_SECONDS
        message = record.getMessage()
        is_new = message not in self._messages
        self._messages.add(message)
        return is_new


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "fieldhouse": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": [_exclude_websocket_handshakes]},
        **{name: {"filters": [RepeatFilter()]} for name in _REPETITIVE_LOGGER_NAMES},
    },
}
