"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PostgresDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: str
    upload_directory: Path


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid or missing settings:", *problems])) from None
