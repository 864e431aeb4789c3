"""The commands of `python -m fieldhouse`."""

import os
from logging.config import dictConfig

import click
import uvicorn
from celery.signals import setup_logging
from sqlalchemy.exc import DBAPIError

from fieldhouse.admin.accounts.commands import create_admin, reset_admin_password
from fieldhouse.core.config import DatabaseSettings, Settings, WorkerSettings, load_settings
from fieldhouse.core.logging_config import LOGGING_CONFIG
from fieldhouse.member_import.commands import import_members
from fieldhouse.migrations.checks import (
    DatabaseOutageError,
    count_pending_migrations,
    ensure_current_schema,
)
from fieldhouse.migrations.runner import migrate_database
from fieldhouse.production import create_production_worker

DEFAULT_WORKER_COUNT = min(os.cpu_count() or 1, 4)


@click.group()
def cli() -> None:
    """Run and administer the Fieldhouse server. Settings come from the environment."""


cli.add_command(create_admin)
cli.add_command(reset_admin_password)
cli.add_command(import_members)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    database_url = load_settings(DatabaseSettings).database_url
    if count_pending_migrations(database_url):
        try:
            migrate_database(database_url)
        except DBAPIError as error:
            raise click.ClickException(f"The migration failed: {error.orig}") from None
    click.echo("The database schema is up to date.")


def prepare_service(settings: Settings) -> None:
    """Exit unless the database and the upload directory are usable. An outage only warns."""
    try:
        ensure_current_schema(settings.database_url)
    except DatabaseOutageError as error:
        click.echo(f"Warning: {error.message}", err=True)
    try:
        settings.upload_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise click.ClickException(f"Cannot create UPLOAD_DIRECTORY: {error}") from None
    if not os.access(settings.upload_directory, os.W_OK):
        raise click.ClickException(f"UPLOAD_DIRECTORY is not writable: {settings.upload_directory}")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", type=click.IntRange(1, 65535), default=8000, show_default=True)
@click.option(
    "--workers",
    "worker_count",
    type=click.IntRange(1),
    default=DEFAULT_WORKER_COUNT,
    show_default="one for each core, at most 4",
)
def serve_api(host: str, port: int, worker_count: int) -> None:
    """Serve the API, the sign-in pages and the back office."""
    # Checked here so that a missing setting is reported once and not by each child process.
    prepare_service(load_settings(Settings))
    uvicorn.run(
        "fieldhouse.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # With the default of 5 seconds, Uvicorn kills workers that start slowly on a busy host.
        timeout_worker_healthcheck=60,
        log_config=LOGGING_CONFIG,
        # RequestLogMiddleware replaces Uvicorn's access log, which has client addresses and full
        # URLs.
        access_log=False,
    )


def configure_worker_logging(**_signal_arguments: object) -> None:
    dictConfig(LOGGING_CONFIG)


@cli.command("worker")
@click.option("--concurrency", type=click.IntRange(1), default=8, show_default=True)
def run_worker(concurrency: int) -> None:
    """Run the background jobs and their scheduler."""
    prepare_service(load_settings(WorkerSettings))
    setup_logging.connect(configure_worker_logging)
    # Without `quiet`, Celery prints the broker's URL, whose options can hold a password.
    worker = create_production_worker().Worker(beat=True, concurrency=concurrency, quiet=True)
    worker.start()
    raise SystemExit(worker.exitcode)
