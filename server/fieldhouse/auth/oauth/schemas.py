"""Bodies of the token endpoints. OAuth 2 prescribes their snake_case names."""

from typing import Annotated, Literal

from pydantic import BaseModel, StringConstraints

from fieldhouse.auth.oauth.client import CLIENT_ID
from fieldhouse.core.schemas import ErrorResponse, Text

Parameter = Annotated[Text, StringConstraints(max_length=1000)]


class ClientRequest(BaseModel):
    client_id: Parameter = CLIENT_ID


class TokenRequest(ClientRequest):
    grant_type: Parameter
    code: Parameter | None = None
    code_verifier: Parameter | None = None
    redirect_uri: Parameter | None = None
    refresh_token: Parameter | None = None


class RefreshRequest(ClientRequest):
    grant_type: Literal["refresh_token"] = "refresh_token"
    refresh_token: Parameter


class RevocationRequest(ClientRequest):
    token: Parameter
    token_type_hint: Parameter | None = None


class TokenResponse(BaseModel):
    token_type: Literal["Bearer"]
    access_token: str
    expires_in: int
    refresh_token: str


class OAuthErrorResponse(ErrorResponse):
    # The same value as `code`, under the name that OAuth clients read.
    error: str
