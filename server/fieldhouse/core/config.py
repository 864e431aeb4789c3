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
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from fieldhouse.core.app_versions import VERSION_PATTERN
from fieldhouse.core.database_url import parse_database_url

APP_REDIRECT_URI = "fieldhouse://auth/callback"

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])]
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def normalize_public_url(url: str) -> str:
    if not is_secure_transport(url):
        raise ValueError("must start with https://, or with http://localhost:PORT")
    return url.rstrip("/")


def validate_database_url(url: str) -> str:
    parse_database_url(url)
    return url


def split_comma_separated(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(validate_database_url)]


class SecretKeySettings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]


class Settings(SecretKeySettings):
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    # For each API process, like the pool.
    max_requests_in_flight: Annotated[int, Field(ge=1)] = 1200
    public_url: Annotated[str, AfterValidator(normalize_public_url)]
    upload_directory: Path
    broker_url: str | None = None
    # The import path, as `module:name`, of the operator's PaymentGateway class or factory.
    payment_gateway: str | None = None
    privacy_policy_url: HttpsUrl | None = None
    app_store_url: HttpsUrl | None = None
    play_store_url: HttpsUrl | None = None
    minimum_app_version: Annotated[str, Field(pattern=VERSION_PATTERN)] | None = None
    oauth_redirect_uris: Annotated[
        tuple[str, ...], NoDecode, BeforeValidator(split_comma_separated)
    ] = (APP_REDIRECT_URI,)

    @field_validator("minimum_app_version")
    @classmethod
    def require_store_urls(cls, version: str | None, info: ValidationInfo) -> str | None:
        if version and not (info.data.get("app_store_url") and info.data.get("play_store_url")):
            raise ValueError("needs APP_STORE_URL and PLAY_STORE_URL")
        return version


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
