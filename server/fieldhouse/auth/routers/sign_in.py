"""The hosted sign-in page, which is the OAuth authorization endpoint."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from fieldhouse.auth.dependencies import ClientAddress
from fieldhouse.auth.models import User
from fieldhouse.auth.oauth.server import OAuthResponse, authorize_user, find_authorization_error
from fieldhouse.auth.sign_in import ACCOUNT_THROTTLE, verify_credentials
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.hosted_pages import Pages

router = APIRouter(prefix="/auth", include_in_schema=False)


@router.get("/authorize")
async def show_sign_in_form(
    request: Request, pages: Pages, settings: CurrentSettings, session: DatabaseSession
) -> Response:
    oauth_error = await session.run_sync(find_authorization_error, settings, request.query_params)
    if oauth_error:
        return redirect_to_client(pages, oauth_error)
    return pages.render_page("sign_in", email="")


@router.post("/authorize")
async def submit_sign_in_form(
    request: Request,
    pages: Pages,
    settings: CurrentSettings,
    session: DatabaseSession,
    client_address: ClientAddress,
    email: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> Response:
    oauth_error = await session.run_sync(find_authorization_error, settings, request.query_params)
    if oauth_error:
        return redirect_to_client(pages, oauth_error)
    try:
        user = await verify_credentials(
            session,
            User,
            email=email,
            password=password,
            client_address=client_address,
            account_throttle=ACCOUNT_THROTTLE,
        )
    except ApplicationError as error:
        return pages.render_page("sign_in", error=error, email=email)
    response = await session.run_sync(authorize_user, settings, request.query_params, user.id)
    return redirect_to_client(pages, response)


def redirect_to_client(pages: Pages, response: OAuthResponse) -> Response:
    """Redirect to the app, or show an error page if the client or redirect URI is unknown."""
    if response.location is not None:
        return RedirectResponse(response.location, HTTPStatus.SEE_OTHER, pages.security_headers)
    page = pages.render_page("invalid_request")
    page.status_code = HTTPStatus.BAD_REQUEST
    return page
