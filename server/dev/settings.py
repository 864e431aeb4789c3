from pathlib import Path
from typing import Any

from dev.databases import get_database_url
from fieldhouse.config import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / "var"


def create_development_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": get_database_url(),
        "secret_key": "development-secret-key-not-for-production",
        "public_url": "http://localhost:8000",
        "upload_directory": DATA_DIRECTORY / "uploads",
    }
    return Settings(**(values | overrides))
