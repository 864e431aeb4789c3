"""Settings, read from the environment."""

from enum import StrEnum
from pathlib import Path
from typing import Annotated, TypeVar

from authlib.common.security import is_secure_transport
from pydantic import (
    AfterValidator,
    AnyUrl,
    BeforeValidator,
    EmailStr,
    Field,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

APP_REDIRECT_URI = "fieldhouse://auth/callback"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def normalize_public_url(url: str) -> str:
    if not is_secure_transport(url):
        raise ValueError("must start with https://, or with http://localhost:PORT")
    return url.rstrip("/")


def split_comma_separated(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    # Not PostgresDsn, which rejects the empty host of a Unix socket URL.
    database_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]


class Settings(DatabaseSettings):
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    # For each API process, like the pool.
    max_requests_in_flight: Annotated[int, Field(ge=1)] = 1200
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: Annotated[str, AfterValidator(normalize_public_url)]
    upload_directory: Path
    broker_url: str | None = None
    # The import path, as `module:name`, of the operator's PaymentGateway class or factory.
    payment_gateway: str | None = None
    privacy_policy_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])] | None = None
    oauth_redirect_uris: Annotated[
        tuple[str, ...], NoDecode, BeforeValidator(split_comma_separated)
    ] = (APP_REDIRECT_URI,)


class MailSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class MailSettings(EnvironmentSettings):
    mail_server: str
    mail_port: Annotated[int, Field(ge=1, le=65535)] = 587
    mail_security: MailSecurity = MailSecurity.STARTTLS
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr
    mail_from_name: str = "Fieldhouse"


class WorkerSettings(MailSettings, Settings):
    """Only the worker connects to the mail server."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid or missing settings:", *problems])) from None
