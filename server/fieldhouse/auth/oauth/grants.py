"""Storage and policy for Authlib's grants and revocation endpoint."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from authlib.oauth2 import rfc6749, rfc7009, rfc7636
from authlib.oauth2.rfc6749 import InvalidGrantError, InvalidRequestError, OAuth2Request
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from fieldhouse.auth.models import AuthorizationCode, RefreshToken, RefreshTokenFamily, User
from fieldhouse.auth.oauth.client import AppClient
from fieldhouse.auth.oauth.request import OAuthRequest
from fieldhouse.auth.opaque_tokens import hash_token
from fieldhouse.auth.refresh_tokens import is_superseded, lock_refresh_token, store_refresh_token
from fieldhouse.auth.users import USER_IS_ENABLED
from fieldhouse.core.clock import get_current_time

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)
PUBLIC_CLIENT_AUTH_METHODS = ["none"]
CODE_CHALLENGE_METHODS = ["S256"]


def find_enabled_user(session: Session, user_id: UUID) -> User | None:
    return session.scalar(select(User).where(User.id == user_id, USER_IS_ENABLED))


class S256CodeChallenge(rfc7636.CodeChallenge):
    """PKCE without the `plain` method, which Authlib accepts by default."""

    SUPPORTED_CODE_CHALLENGE_METHOD = CODE_CHALLENGE_METHODS

    def get_authorization_code_challenge_method(self, authorization_code: AuthorizationCode) -> str:
        return "S256"


class AuthorizationCodeGrant(rfc6749.AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    request: OAuthRequest

    def validate_authorization_request(self) -> str:
        redirect_uri = super().validate_authorization_request()
        if not self.request.payload.state:
            raise InvalidRequestError("Missing 'state' in request.", redirect_uri=redirect_uri)
        return redirect_uri

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        self.request.session.add(
            AuthorizationCode(
                token_hash=hash_token(code),
                user_id=request.user.id,
                redirect_uri=request.form["redirect_uri"],
                code_challenge=request.form["code_challenge"],
                expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        return self.request.session.scalar(
            select(AuthorizationCode)
            .with_for_update(of=AuthorizationCode)
            .where(
                AuthorizationCode.token_hash == hash_token(code),
                AuthorizationCode.expires_at > get_current_time(),
            )
        )

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        """Keep the code until it expires, so that `authenticate_user` can detect its reuse."""

    def save_token(self, token: dict[str, Any]) -> None:
        family = store_refresh_token(
            self.request.session, token=token["refresh_token"], user=self.request.user
        )
        self.request.authorization_code.issued_family_id = family.id

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User | None:
        """Runs after the PKCE check, so a code without its verifier cannot end a session."""
        session = self.request.session
        user = find_enabled_user(session, authorization_code.user_id)
        if user is not None and authorization_code.issued_family_id is not None:
            # RFC 6749, 4.1.2. The user's other devices refresh their access tokens and go on.
            user.auth_subject = str(uuid4())
            session.delete(authorization_code)
            session.execute(
                delete(RefreshTokenFamily).filter_by(id=authorization_code.issued_family_id)
            )
            return None
        return user


class RefreshTokenGrant(rfc6749.RefreshTokenGrant[AppClient, User, RefreshToken]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    INCLUDE_NEW_REFRESH_TOKEN = True
    request: OAuthRequest

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshToken | None:
        token = lock_refresh_token(self.request.session, refresh_token)
        if token is not None and is_superseded(token):
            self.request.session.delete(token.family)
            return None
        return token

    def authenticate_user(self, refresh_token: RefreshToken) -> User:
        user = find_enabled_user(self.request.session, refresh_token.family.user_id)
        if user is None:
            raise InvalidGrantError
        return user

    def revoke_old_credential(self, refresh_token: RefreshToken) -> None:
        """Keep `refresh_token` for a retry; the first use of a successor supersedes it."""


class RevocationEndpoint(rfc7009.RevocationEndpoint[AppClient, User, RefreshToken]):
    CLIENT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    SUPPORTED_TOKEN_TYPES = ("refresh_token",)

    def __init__(self, session: Session) -> None:
        super().__init__()
        self.session = session

    def query_token(self, token_string: str, token_type_hint: str) -> RefreshToken | None:
        return lock_refresh_token(self.session, token_string)

    def revoke_token(self, token: RefreshToken, request: OAuth2Request[AppClient, User]) -> None:
        self.session.delete(token.family)
