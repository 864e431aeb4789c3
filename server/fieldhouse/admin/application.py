"""Assembly of the back office, which has its own session cookie and HTML error pages."""

from http import HTTPStatus

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.middleware.sessions import SessionMiddleware
from starlette.requests import ClientDisconnect, Request
from starlette.responses import Response

from fieldhouse.admin.accounts.sign_in import redirect_to_sign_in
from fieldhouse.admin.accounts.sign_in import router as sign_in_router
from fieldhouse.admin.core.dependencies import require_permission
from fieldhouse.admin.core.middleware import AdminRequestMiddleware
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.urls import BASE_PATH
from fieldhouse.admin.registry import VIEWS
from fieldhouse.core.database import is_database_unavailable
from fieldhouse.core.error_handlers import handle_client_disconnect
from fieldhouse.core.errors import ApplicationError, ServerBusyError, UnauthenticatedError


async def render_error(request: Request, error: Exception) -> Response:
    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    message = "Something went wrong on our side. Please try again."
    if is_database_unavailable(error):
        error = ServerBusyError()
    if isinstance(error, ApplicationError):
        status_code, message = error.status_code, str(error.message)
    elif isinstance(error, HTTPException):
        status_code, message = error.status_code, error.detail
    elif isinstance(error, RequestValidationError):
        status_code, message = HTTPStatus.BAD_REQUEST, "That address isn't valid."
    page = render_page(request, "error.html", status_code, status_code=status_code, message=message)
    if isinstance(error, ApplicationError | HTTPException):
        page.headers.update(error.headers or {})
    return page


def mount_back_office(app: FastAPI) -> None:
    settings = app.state.settings
    app.state.admin_views = VIEWS
    back_office = FastAPI(openapi_url=None)
    back_office.state = app.state
    back_office.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="fieldhouse_admin",
        path=BASE_PATH,
        # The cookie ends with the browser session; AdminSession.expires_at enforces the lifetime.
        max_age=None,
        https_only=settings.public_url.startswith("https://"),
    )
    back_office.add_middleware(AdminRequestMiddleware)
    for error_class in (ApplicationError, HTTPException, RequestValidationError, Exception):
        back_office.add_exception_handler(error_class, render_error)
    back_office.add_exception_handler(UnauthenticatedError, redirect_to_sign_in)
    back_office.add_exception_handler(ClientDisconnect, handle_client_disconnect)

    back_office.include_router(sign_in_router)
    for view in VIEWS:
        back_office.include_router(view.router, dependencies=[require_permission(view.permission)])
    app.mount(BASE_PATH, back_office, name="admin")
