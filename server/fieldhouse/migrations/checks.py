"""The checks that a command makes before it uses the database. Each failure exits with one line."""

import asyncio

import click
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError

from fieldhouse.core.database import create_engine, is_database_unavailable
from fieldhouse.migrations.runner import create_alembic_config


class DatabaseOutageError(click.ClickException):
    """The connection failed for a reason that can end without a change of settings."""


async def _read_revision(database_url: str) -> str | None:
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        return await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(
                sync_connection
            ).get_current_revision()
        )


def count_pending_migrations(database_url: str) -> int:
    """Connect with the driver of the API and the jobs, which proves that they can use the URL."""
    try:
        revision = asyncio.run(_read_revision(database_url))
    except (DBAPIError, OSError, ValueError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        error_class = (
            DatabaseOutageError if is_database_unavailable(error) else click.ClickException
        )
        raise error_class(f"Cannot use the database at DATABASE_URL: {cause}") from None

    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    newest_first = [*(script.revision for script in scripts.walk_revisions()), None]
    if revision not in newest_first:
        raise click.ClickException(
            f"The database has schema revision {revision}, which is from a newer release."
            " Install that release, or restore a backup."
        )
    return newest_first.index(revision)


def ensure_current_schema(database_url: str) -> None:
    if count_pending_migrations(database_url):
        raise click.ClickException(
            "The database schema is not up to date. Run `python -m fieldhouse migrate` first."
        )
