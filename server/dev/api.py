"""The development API. UVICORN_HOST=0.0.0.0 opens it to a phone on the same network."""

import os

import uvicorn
from fastapi import FastAPI

from dev.fake_payment_gateway import create_development_gateway
from dev.settings import API_PORT, create_development_settings
from fieldhouse.core.config import Settings
from fieldhouse.main import create_app


def create_development_app(settings: Settings | None = None) -> FastAPI:
    return create_app(
        settings or create_development_settings(), payment_gateway=create_development_gateway()
    )


if __name__ == "__main__":
    uvicorn.run(
        "dev.api:create_development_app",
        factory=True,
        host=os.environ.get("UVICORN_HOST") or "127.0.0.1",
        port=API_PORT,
        reload=True,
        reload_dirs=["fieldhouse", "dev"],
        access_log=False,
    )
