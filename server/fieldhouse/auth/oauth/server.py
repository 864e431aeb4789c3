"""The authorization server, and one function for each of its endpoints."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from authlib.oauth2.rfc6749 import AuthorizationServer, OAuth2Error, OAuth2Request
from sqlalchemy.orm import Session

from fieldhouse.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from fieldhouse.auth.models import User
from fieldhouse.auth.oauth.client import CLIENT_ID, AppClient
from fieldhouse.auth.oauth.grants import (
    AuthorizationCodeGrant,
    RefreshTokenGrant,
    RevocationEndpoint,
    S256CodeChallenge,
    find_enabled_user,
)
from fieldhouse.auth.oauth.request import OAuthRequest
from fieldhouse.auth.opaque_tokens import generate_token
from fieldhouse.auth.refresh_tokens import store_refresh_token
from fieldhouse.core.config import Settings

Parameters = Mapping[str, str]


@dataclass(frozen=True)
class OAuthResponse:
    status_code: int
    body: dict[str, Any]
    # The redirect to the client, which carries a code or an error.
    location: str | None


class OAuthServer(AuthorizationServer[AppClient, User, OAuthResponse]):
    # Every redirect URI is first-party, so errors can redirect before authentication.
    defer_anonymous_errors = False

    def __init__(self, session: Session, settings: Settings) -> None:
        super().__init__()
        self.session = session
        self.settings = settings
        self.register_grant(AuthorizationCodeGrant, [S256CodeChallenge()])
        self.register_grant(RefreshTokenGrant)
        self.register_endpoint(RevocationEndpoint(session))
        self.register_token_generator("default", self.create_token_pair)

    def create_token_pair(self, *, user: User, **_grant_details: object) -> dict[str, Any]:
        return {
            "token_type": "Bearer",
            "access_token": create_access_token(self.settings, user.auth_subject),
            "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
            "refresh_token": generate_token(),
        }

    def save_token(self, token: dict[str, Any], request: OAuth2Request[AppClient, User]) -> None:
        store_refresh_token(
            self.session,
            token=token["refresh_token"],
            user=request.user,
            parent=request.refresh_token,
        )

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient(self.settings.oauth_redirect_uris) if client_id == CLIENT_ID else None

    def create_oauth2_request(self, request: Parameters) -> OAuthRequest:
        return OAuthRequest(self.session, self.settings.public_url, request)

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> OAuthResponse:
        return OAuthResponse(
            status_code=status or 200,
            body=body if isinstance(body, dict) else {},
            location=dict(headers).get("Location"),
        )

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Authlib requires this hook; nothing subscribes to its signals."""


def find_authorization_error(
    session: Session, settings: Settings, parameters: Parameters
) -> OAuthResponse | None:
    """Validate an authorization request and return its error response, if any."""
    server = OAuthServer(session, settings)
    try:
        server.get_consent_grant(parameters)
    except OAuth2Error as error:
        return server.handle_error_response(parameters, error)
    return None


def authorize_user(
    session: Session, settings: Settings, parameters: Parameters, user_id: UUID
) -> OAuthResponse:
    """Answer a valid authorization request with a code, or `access_denied` for a disabled user."""
    server = OAuthServer(session, settings)
    grant = server.get_consent_grant(parameters)
    return server.create_authorization_response(
        parameters, find_enabled_user(session, user_id), grant
    )


def process_token_request(
    session: Session, settings: Settings, parameters: Parameters
) -> OAuthResponse:
    return OAuthServer(session, settings).create_token_response(parameters)


def process_revocation_request(
    session: Session, settings: Settings, parameters: Parameters
) -> OAuthResponse:
    return OAuthServer(session, settings).create_endpoint_response("revocation", parameters)
