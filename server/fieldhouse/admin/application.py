"""Assembly of the back office on SQLAdmin."""

from http import HTTPStatus
from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from sqladmin.authentication import login_required
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.authentication import AdminAuthentication
from fieldhouse.admin.core.context import get_context
from fieldhouse.admin.core.lookups import LookupView
from fieldhouse.admin.core.middleware import AdminRequestMiddleware
from fieldhouse.admin.core.rendering import configure_templates, render_page
from fieldhouse.admin.core.urls import BASE_PATH
from fieldhouse.admin.core.views import Section
from fieldhouse.admin.dashboard.page import render_dashboard
from fieldhouse.admin.registry import VIEWS
from fieldhouse.core.database import create_session_factory, is_database_unavailable
from fieldhouse.core.errors import ApplicationError, ServerBusyError


class BackOffice(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        return await render_dashboard(get_context(request))


async def render_error(request: Request, error: Exception) -> Response:
    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    message = "Something went wrong on our side. Please try again."
    if is_database_unavailable(error):
        error = ServerBusyError()
    if isinstance(error, ApplicationError):
        status_code, message = error.status_code, str(error.message)
    return await render_page(
        request, "sqladmin/error.html", status_code, status_code=status_code, message=message
    )


def mount_back_office(app: FastAPI) -> None:
    back_office = BackOffice(
        app,
        # SQLAdmin turns autoflush off in the factory that it is given, so it gets its own.
        session_maker=create_session_factory(app.state.engine),
        base_url=BASE_PATH,
        templates_dir=str(Path(__file__).parent / "templates"),
        middlewares=[Middleware(AdminRequestMiddleware, app.state.session_factory)],
        authentication_backend=AdminAuthentication(app.state.settings, app.state.payment_gateway),
    )
    configure_templates(back_office.templates.env)
    back_office.templates.env.globals["sections"] = list(Section)
    back_office.admin.state.templates = back_office.templates
    back_office.admin.add_exception_handler(ApplicationError, render_error)
    back_office.admin.add_exception_handler(Exception, render_error)

    # SQLAdmin stores its state on the view class, so each app registers subclasses. It also derives
    # `identity` from the model, which would allow only one view of each.
    back_office.add_view(type(LookupView.__name__, (LookupView,), {}))
    for view in VIEWS:
        back_office.add_view(type(view.__name__, (view,), {"identity": view.slug}))
