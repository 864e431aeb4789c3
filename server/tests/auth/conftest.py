from dataclasses import dataclass

import pytest
from httpx import URL, AsyncClient
from passlib.context import CryptContext
from sqlalchemy import select

from dev.factories.users import DEFAULT_PASSWORD
from fieldhouse.auth import passwords
from fieldhouse.mail.models import OutboxMessage

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
CLIENT_PARAMETERS = {"client_id": "fieldhouse-app", "redirect_uri": "fieldhouse://auth/callback"}
AUTHORIZATION_PARAMETERS = CLIENT_PARAMETERS | {
    "response_type": "code",
    "state": "state-1",
    "code_challenge": CODE_CHALLENGE,
    "code_challenge_method": "S256",
}


@dataclass
class OAuthClient:
    """The requests of the app and its browser, signing in as `email` by default."""

    http: AsyncClient
    email: str

    async def open_sign_in_page(self, *, headers=None, **overrides):
        parameters = AUTHORIZATION_PARAMETERS | overrides
        return await self.http.get("/auth/authorize", params=parameters, headers=headers)

    async def submit_credentials(self, *, email=None, password=DEFAULT_PASSWORD, **overrides):
        return await self.http.post(
            "/auth/authorize",
            params=AUTHORIZATION_PARAMETERS | overrides,
            data={"email": self.email if email is None else email, "password": password},
        )

    async def request_code(self):
        response = await self.submit_credentials()
        return URL(response.headers["location"]).params["code"]

    async def redeem_code(self, code, **overrides):
        form = {"grant_type": "authorization_code", "code": code, "code_verifier": CODE_VERIFIER}
        return await self.http.post("/auth/token", data=CLIENT_PARAMETERS | form | overrides)

    async def request_tokens(self):
        return (await self.redeem_code(await self.request_code())).json()

    async def refresh_tokens(self, refresh_token):
        form = {"grant_type": "refresh_token", "refresh_token": refresh_token}
        return await self.http.post("/auth/refresh", data=CLIENT_PARAMETERS | form)

    async def rotate_token(self, refresh_token):
        return (await self.refresh_tokens(refresh_token)).json()["refresh_token"]

    async def revoke_token(self, token):
        return await self.http.post("/auth/revoke", data=CLIENT_PARAMETERS | {"token": token})

    async def get_profile(self, access_token):
        return await self.http.get("/me", headers={"Authorization": f"Bearer {access_token}"})


@pytest.fixture(autouse=True)
def password_context(monkeypatch):
    """Hash at bcrypt's lowest cost."""
    context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__default_rounds=4)
    monkeypatch.setattr(passwords, "PASSWORD_CONTEXT", context)
    return context


@pytest.fixture
def browser(create_client):
    return create_client()


@pytest.fixture
def oauth(browser, head):
    return OAuthClient(browser, head.email)


@pytest.fixture
def list_mail(session):
    async def list_mail():
        return (await session.scalars(select(OutboxMessage))).all()

    return list_mail
