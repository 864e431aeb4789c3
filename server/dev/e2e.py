"""The API for end-to-end tests: a new database with the sample data, and the /dev routes."""

import uvicorn
from fastapi import FastAPI

from dev.api import create_development_app
from dev.databases import get_database_name, get_database_url, replace_database_name
from dev.e2e_routes.router import router
from dev.prepare import prepare_database
from dev.settings import API_PORT, DATA_DIRECTORY, create_development_settings
from fieldhouse.core.config import Settings


def create_e2e_app(settings: Settings) -> FastAPI:
    app = create_development_app(settings)
    app.include_router(router)
    return app


def main() -> None:
    database_url = get_database_url()
    settings = create_development_settings(
        database_url=replace_database_name(database_url, f"{get_database_name(database_url)}_e2e"),
        minimum_app_version="1.0.0",
        app_store_url="https://apps.example.org/fieldhouse",
        play_store_url="https://play.example.org/fieldhouse",
        upload_directory=DATA_DIRECTORY / "e2e" / "uploads",
    )
    prepare_database(settings, reset=True)
    uvicorn.run(create_e2e_app(settings), port=API_PORT, log_level="warning")


if __name__ == "__main__":
    main()
