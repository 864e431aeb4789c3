"""Creation and removal of development and test databases on the server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

LINUX_SOCKET_PATH = Path("/var/run/postgresql/.s.PGSQL.5432")


def get_database_url() -> str:
    if database_url := os.environ.get("DATABASE_URL"):
        return database_url
    # Linux packages accept the operating system's user on the socket, but need a password on TCP.
    if LINUX_SOCKET_PATH.exists():
        return f"postgresql:///fieldhouse?host={LINUX_SOCKET_PATH.parent}"
    return "postgresql://127.0.0.1:5432/fieldhouse"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("database_url must end with a database name")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names unless it exists."""
    name = get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        try:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        except psycopg.errors.InsufficientPrivilege:
            # Only a superuser can FORCE out an autovacuum worker, which a plain DROP cancels.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [get_database_name(database_url)],
            )
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


def rename_database(database_url: str, new_name: str) -> None:
    names = sql.Identifier(get_database_name(database_url)), sql.Identifier(new_name)
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} RENAME TO {}").format(*names))


def get_database_comment(database_url: str) -> str:
    """Return an empty string if the database has no comment or does not exist."""
    with _connect_to_server(database_url) as connection:
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [get_database_name(database_url)],
        ).fetchone()
    return str(row[0]) if row and row[0] else ""


def set_database_comment(database_url: str, comment: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(name, comment))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new empty database, and drop the database afterwards."""
    database_url = replace_database_name(get_database_url(), f"fieldhouse_test_{uuid4().hex[:12]}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )
