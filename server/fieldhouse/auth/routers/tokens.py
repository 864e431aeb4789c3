"""The OAuth token and revocation endpoints."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute

from fieldhouse.auth.oauth.schemas import (
    OAuthErrorResponse,
    RefreshRequest,
    RevocationRequest,
    TokenRequest,
    TokenResponse,
)
from fieldhouse.auth.oauth.server import (
    OAuthResponse,
    process_revocation_request,
    process_token_request,
)
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.i18n import _


def create_oauth_error_response(error: str) -> JSONResponse:
    body = OAuthErrorResponse(error=error, code=error, message=str(_("Please sign in again.")))
    return JSONResponse(body.model_dump(exclude_none=True), HTTPStatus.BAD_REQUEST)


def create_json_response(response: OAuthResponse) -> JSONResponse:
    # The error is returned, not raised, so that the revocation of a reused token is committed.
    if response.status_code != HTTPStatus.OK:
        return create_oauth_error_response(response.body["error"])
    return JSONResponse(response.body)


class OAuthRoute(APIRoute):
    """Report a malformed form as `invalid_request`, as RFC 6749 requires, instead of as a 422."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_oauth_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return create_oauth_error_response("invalid_request")

        return handle_oauth_request


router = APIRouter(
    prefix="/auth", route_class=OAuthRoute, responses={400: {"model": OAuthErrorResponse}}
)


@router.post("/token", response_model=TokenResponse)
async def issue_tokens(
    form: Annotated[TokenRequest, Form()], settings: CurrentSettings, session: DatabaseSession
) -> Response:
    parameters = form.model_dump(exclude_none=True)
    return create_json_response(await session.run_sync(process_token_request, settings, parameters))


@router.post("/refresh", response_model=TokenResponse)
async def refresh_tokens(
    form: Annotated[RefreshRequest, Form()], settings: CurrentSettings, session: DatabaseSession
) -> Response:
    return await issue_tokens(TokenRequest(**form.model_dump()), settings, session)


@router.post("/revoke")
async def revoke_token(
    form: Annotated[RevocationRequest, Form()], settings: CurrentSettings, session: DatabaseSession
) -> Response:
    parameters = form.model_dump(exclude_none=True)
    return create_json_response(
        await session.run_sync(process_revocation_request, settings, parameters)
    )
