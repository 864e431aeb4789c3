from dataclasses import dataclass

from authlib.oauth2.rfc6749 import ClientMixin

CLIENT_ID = "fieldhouse-app"


@dataclass(frozen=True)
class AppClient(ClientMixin):
    """The phone app: a public client, with no secret and no scopes."""

    redirect_uris: tuple[str, ...]

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in {"authorization_code", "refresh_token"}
