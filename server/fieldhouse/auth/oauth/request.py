from collections.abc import Mapping

from authlib.oauth2.rfc6749 import OAuth2Request
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from sqlalchemy.orm import Session

from fieldhouse.auth.models import User
from fieldhouse.auth.oauth.client import AppClient


class OAuthRequest(OAuth2Request[AppClient, User]):
    """A request's parameters, and the database session in which the grants process them."""

    def __init__(self, session: Session, uri: str, parameters: Mapping[str, str]) -> None:
        super().__init__("POST", uri)
        self.session = session
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data
