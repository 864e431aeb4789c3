"""Write the API's OpenAPI document to openapi.json."""

import json
from pathlib import Path

from dev.settings import create_development_settings
from fieldhouse.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_app(create_development_settings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
