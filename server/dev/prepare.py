"""Create the development database if it is missing, migrate it and load the sample data once."""

import asyncio

import click
import psycopg
from sqlalchemy import make_url, select

from dev.databases import create_database, drop_database
from dev.sample_data.loaders import load_sample_data
from dev.settings import create_development_settings
from fieldhouse.branches.models import Branch
from fieldhouse.config import Settings
from fieldhouse.database import open_session_factory
from fieldhouse.migrations.runner import migrate_database


def prepare_database(settings: Settings, *, reset: bool = False) -> None:
    database_url = str(settings.database_url)
    try:
        if reset:
            drop_database(database_url)
        create_database(database_url)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set"
            " DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/fieldhouse."
        ) from None
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            f"Cannot create the database {make_url(database_url)}: set DATABASE_URL to a user"
            " with the CREATEDB privilege."
        ) from None
    migrate_database(database_url)
    asyncio.run(_load_sample_data_if_empty(settings))


async def _load_sample_data_if_empty(settings: Settings) -> None:
    async with (
        open_session_factory(str(settings.database_url)) as session_factory,
        session_factory() as session,
    ):
        if await session.scalar(select(Branch.id).limit(1)) is None:
            await load_sample_data(session, settings)
            await session.commit()


@click.command(help=__doc__)
@click.option("--reset", is_flag=True, help="Drop the database first.")
def main(reset: bool) -> None:
    prepare_database(create_development_settings(), reset=reset)


if __name__ == "__main__":
    main()
