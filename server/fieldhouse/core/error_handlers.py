"""Conversion of every exception to the `{code, message, fieldErrors?}` body."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from fieldhouse.core.errors import (
    ApplicationError,
    EditConflictError,
    InvalidInputError,
    NotFoundError,
    RequestTimeoutError,
    RequestTooLargeError,
)
from fieldhouse.core.file_limits import StorageFullError, is_storage_full
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.core.logging_config import REQUEST_ID_HEADER, get_request_id
from fieldhouse.core.schemas import ErrorResponse, InvalidValueError


def create_error_response(
    status_code: int,
    code: str,
    message: LazyText,
    *,
    field_errors: Mapping[str, LazyText] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=str(message))
    if field_errors:
        body.field_errors = {path: str(text) for path, text in field_errors.items()}
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def describe_validation_error(error: Mapping[str, Any]) -> LazyText:
    """Describe one Pydantic error. Pydantic's own message can echo the input, so it is not used."""
    context = error.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, InvalidValueError):
        return cause.message
    match error["type"]:
        case "missing":
            return _("This is required.")
        case "string_too_short" | "too_short" if context["min_length"] == 1:
            return _("This is required.")
        case "string_too_long":
            return _("Use {limit} characters or fewer.", limit=context["max_length"])
        case "too_long":
            return _("Add no more than {limit}.", limit=context["max_length"])
        case "greater_than_equal":
            return _("Enter {limit} or more.", limit=context["ge"])
        case "less_than_equal":
            return _("Enter {limit} or less.", limit=context["le"])
        case _:
            return _("This isn't a valid value.")


async def handle_application_error(_request: Request, error: ApplicationError) -> JSONResponse:
    return create_error_response(
        error.status_code,
        error.code,
        error.message,
        field_errors=error.field_errors,
        headers=error.headers,
    )


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = {
        ".".join(map(str, item["loc"][1:] or item["loc"])): describe_validation_error(item)
        for item in error.errors()
    }
    return await handle_application_error(request, InvalidInputError(field_errors))


async def handle_stale_data(request: Request, _error: StaleDataError) -> JSONResponse:
    """Another transaction changed a row between this request's unlocked read and its flush."""
    return await handle_application_error(request, EditConflictError())


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.NOT_FOUND:
        return await handle_application_error(request, NotFoundError())
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return await handle_application_error(request, RequestTooLargeError())
    if error.status_code == HTTPStatus.REQUEST_TIMEOUT:
        return await handle_application_error(request, RequestTimeoutError())
    # FastAPI reports a failure to buffer an uploaded file as a malformed body.
    if is_storage_full(error.__cause__):
        return await handle_application_error(request, StorageFullError())
    return create_error_response(
        error.status_code,
        "invalid_request",
        _("We couldn't process that request."),
        headers=error.headers,
    )


async def handle_client_disconnect(_request: Request, _error: Exception) -> Response:
    """The client left while sending its body. Only the request log shows this status."""
    return Response(status_code=HTTPStatus.BAD_REQUEST)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return create_error_response(
        500,
        "server_error",
        _("Something went wrong on our side. Please try again."),
        # This handler runs outside RequestLogMiddleware, which otherwise sets REQUEST_ID_HEADER.
        headers={REQUEST_ID_HEADER: get_request_id()},
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApplicationError)(handle_application_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(StaleDataError)(handle_stale_data)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(Exception)(handle_unexpected_error)
