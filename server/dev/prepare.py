"""Ensure that the development database exists, is migrated and holds the sample data."""

import asyncio
from contextlib import suppress
from datetime import date, timedelta

import click
import psycopg
from sqlalchemy import make_url, select

from dev.databases import (
    create_database,
    drop_database,
    get_database_comment,
    get_database_name,
    rename_database,
    set_database_comment,
)
from dev.sample_data.loaders import load_sample_data
from dev.settings import create_development_settings
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.core.database import open_session_factory
from fieldhouse.migrations.runner import migrate_database

# The sample classes end three weeks after the load date, so older data must be reloaded.
MAX_SAMPLE_DATA_AGE = timedelta(days=14)
LOAD_DATE_PREFIX = "Sample data loaded on "


def prepare_database(settings: Settings, *, reset: bool = False) -> None:
    database_url = str(settings.database_url)
    try:
        if reset:
            drop_database(database_url)
        _archive_outdated_database(database_url)
        create_database(database_url)
    except psycopg.errors.ObjectInUse as error:
        raise SystemExit(
            f"Close other PostgreSQL clients and try again: {error.diag.message_primary}."
        ) from None
    except psycopg.OperationalError as error:
        raise SystemExit(_describe_connection_error(database_url, error)) from None
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            f"Cannot create the database {make_url(database_url)}: set DATABASE_URL to a user"
            " with the CREATEDB privilege."
        ) from None
    migrate_database(database_url)
    asyncio.run(_load_sample_data_if_empty(settings))


def _describe_connection_error(database_url: str, error: psycopg.OperationalError) -> str:
    # libpq reports no SQLSTATE for a failed connection.
    if "does not exist" in str(error):
        suggested_fix = "create your role with `sudo -u postgres createuser --createdb $USER`"
    elif "password" in str(error) or "authentication failed" in str(error):
        suggested_fix = "check the user and password"
    else:
        suggested_fix = "start it"
    return (
        f"Cannot connect to PostgreSQL at {make_url(database_url)}: {suggested_fix}, or set"
        " DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/fieldhouse."
    )


def _archive_outdated_database(database_url: str) -> None:
    """Rename a database whose sample data is older than MAX_SAMPLE_DATA_AGE."""
    comment = get_database_comment(database_url)
    if not comment.startswith(LOAD_DATE_PREFIX):
        return
    load_date = date.fromisoformat(comment.removeprefix(LOAD_DATE_PREFIX))
    if get_current_time().date() - load_date > MAX_SAMPLE_DATA_AGE:
        archive_name = f"{get_database_name(database_url)}_{load_date:%Y%m%d}"
        rename_database(database_url, archive_name)
        click.echo(f"Loading current sample data. The previous database is now {archive_name}.")


async def _load_sample_data_if_empty(settings: Settings) -> None:
    async with (
        open_session_factory(str(settings.database_url)) as session_factory,
        session_factory() as session,
    ):
        if await session.scalar(select(Branch.id).limit(1)) is None:
            await load_sample_data(session, settings)
            await session.commit()
            _record_load_date(str(settings.database_url))


def _record_load_date(database_url: str) -> None:
    # COMMENT ON DATABASE requires ownership. So does archiving, the only use of the load date.
    with suppress(psycopg.errors.InsufficientPrivilege):
        set_database_comment(database_url, f"{LOAD_DATE_PREFIX}{get_current_time().date()}")


@click.command(help=__doc__)
@click.option("--reset", is_flag=True, help="Drop the database first.")
def main(reset: bool) -> None:
    prepare_database(create_development_settings(), reset=reset)


if __name__ == "__main__":
    main()
