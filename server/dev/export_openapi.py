"""Write the OpenAPI documents of the API and of the end-to-end tests' /dev routes."""

import json
from pathlib import Path

from fastapi import FastAPI

from dev.e2e_routes.router import router as e2e_router
from dev.settings import DATA_DIRECTORY, create_development_settings
from fieldhouse.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
E2E_OPENAPI_PATH = DATA_DIRECTORY / "e2e-openapi.json"


def write_document(app: FastAPI, path: Path) -> None:
    path.parent.mkdir(exist_ok=True)
    path.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    write_document(create_app(create_development_settings()), OPENAPI_PATH)
    e2e_app = FastAPI(title="The routes of server/dev/e2e_routes")
    e2e_app.include_router(e2e_router)
    write_document(e2e_app, E2E_OPENAPI_PATH)
