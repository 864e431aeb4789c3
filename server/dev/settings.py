import os
from pathlib import Path
from typing import Any

from dev.databases import get_database_url
from fieldhouse.core.config import APP_REDIRECT_URI, Settings

DATA_DIRECTORY = Path(__file__).parent.parent / "var"
API_PORT = int(os.environ.get("API_PORT") or 8000)
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT") or 5173)
PUBLIC_URL = os.environ.get("PUBLIC_URL")

if PUBLIC_URL:
    # A phone reaches the development server over plain HTTP, which Authlib allows only on loopback.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"


def create_development_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": get_database_url(),
        "secret_key": "development-secret-key-not-for-production",
        "public_url": PUBLIC_URL or f"http://localhost:{API_PORT}",
        "upload_directory": DATA_DIRECTORY / "uploads",
        "oauth_redirect_uris": [
            APP_REDIRECT_URI,
            f"http://localhost:{PREVIEW_PORT}/preview-callback.html",
        ],
    }
    return Settings(**(values | overrides))
