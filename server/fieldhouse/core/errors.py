"""The errors that services raise. Clients branch on `code` and display `message`."""

from collections.abc import Mapping
from typing import ClassVar

from fieldhouse.core.i18n import LazyText, _


class ApplicationError(Exception):
    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: LazyText,
        *,
        field_errors: Mapping[str, LazyText] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers = headers


class UnauthenticatedError(ApplicationError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__(
            "unauthenticated", _("Please sign in again."), headers={"WWW-Authenticate": "Bearer"}
        )


class ForbiddenError(ApplicationError):
    status_code = 403

    def __init__(self, message: LazyText | None = None) -> None:
        super().__init__("forbidden", message or _("Your account doesn't have access to this."))


class NotFoundError(ApplicationError):
    """The record does not exist or belongs to someone else; the response is the same for both."""

    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", _("We couldn't find that. It may have been removed."))


class ConflictError(ApplicationError):
    status_code = 409


class EditConflictError(ConflictError):
    """The record has changed since the version on which the edit is based."""

    def __init__(self) -> None:
        super().__init__(
            "edit_conflict", _("Someone else has just changed this. Check it and try again.")
        )


class RequestTooLargeError(ApplicationError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__("request_too_large", _("That is too much to send at once."))


class RequestTimeoutError(ApplicationError):
    status_code = 408

    def __init__(self) -> None:
        super().__init__(
            "request_timeout",
            _("That took too long to send. Check your connection and try again."),
            headers={"Connection": "close"},
        )


class InvalidInputError(ApplicationError):
    """`field_errors` is keyed by dotted camelCase path, such as `medications.0.name`."""

    status_code = 422

    def __init__(self, field_errors: Mapping[str, LazyText]) -> None:
        messages = list(field_errors.values())
        summary = messages[0] if len(messages) == 1 else _("Please check the marked fields.")
        super().__init__("invalid_input", summary, field_errors=field_errors)


class ServerBusyError(ApplicationError):
    """The app retries the request after Retry-After seconds, with the same idempotency key."""

    status_code = 503

    def __init__(self) -> None:
        super().__init__(
            "server_busy",
            _("Fieldhouse is busy right now. Please try again in a moment."),
            headers={"Retry-After": "1"},
        )
