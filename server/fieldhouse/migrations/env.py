"""Alembic's environment. The database is the `database_url` attribute, or DATABASE_URL."""

import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine, make_url

import fieldhouse
from fieldhouse.database import Base


def import_models() -> None:
    for path in Path(fieldhouse.__file__).parent.glob("*/models.py"):
        import_module(f"fieldhouse.{path.parent.name}.models")


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    with create_engine(url, poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
