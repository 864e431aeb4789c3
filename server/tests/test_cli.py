import re

import psycopg
import pytest
from click.testing import CliRunner

from dev.databases import create_temporary_database, replace_database_name
from fieldhouse.cli import cli, prepare_service
from fieldhouse.core.config import WorkerSettings
from fieldhouse.core.database_url import parse_database_url
from tests.support.server_process import create_environment, find_free_port

API_VARIABLES = {"DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "UPLOAD_DIRECTORY"}


def run_command(command, **environment):
    unset_variables = {name.upper(): None for name in WorkerSettings.model_fields}
    return CliRunner().invoke(cli, command, env=unset_variables | environment)


@pytest.mark.parametrize(
    ("command", "expected"),
    [
        ("migrate", {"DATABASE_URL"}),
        ("serve", API_VARIABLES),
        ("worker", API_VARIABLES | {"MAIL_SERVER", "MAIL_FROM"}),
    ],
)
def test_command_refuses_to_start_and_names_each_missing_setting(command, expected):
    result = run_command(command)

    assert result.exit_code == 1
    assert set(re.findall(r"(\w+): Field required", result.output)) == expected


def test_short_secret_key_is_refused_without_being_printed():
    result = run_command("serve", SECRET_KEY="short-secret")

    assert re.search(r"SECRET_KEY: .*at least 32", result.output)
    assert "short-secret" not in result.output


def test_public_url_without_https_is_refused():
    result = run_command("serve", PUBLIC_URL="http://example.org", AUTHLIB_INSECURE_TRANSPORT=None)

    assert re.search(r"PUBLIC_URL: .*must start with https://", result.output)


def test_migrate_creates_the_schema():
    with create_temporary_database() as database_url:
        run_command("migrate", DATABASE_URL=database_url)

        with psycopg.connect(database_url) as connection:
            assert connection.execute("SELECT count(*) FROM users").fetchone() == (0,)


def test_migrate_names_a_missing_database_in_one_line(database_url):
    result = run_command("migrate", DATABASE_URL=replace_database_name(database_url, "missing"))

    assert result.output == (
        'Error: Cannot use the database at DATABASE_URL: database "missing" does not exist\n'
    )


@pytest.mark.parametrize(
    "command",
    [
        "create-admin --email a@example.org --password long-enough",
        "reset-admin-password --email a@example.org --password long-enough",
        "import-members pyproject.toml",
        "serve",
        "worker",
    ],
)
def test_command_before_migrate_says_to_run_it(command, tmp_path):
    with create_temporary_database() as database_url:
        environment = create_environment(database_url, tmp_path)
        result = run_command(command, **environment, MAIL_SERVER="mail", MAIL_FROM="a@example.org")

    assert result.output == (
        "Error: The database schema is not up to date. Run `python -m fieldhouse migrate` first.\n"
    )


def test_schema_of_a_newer_release_is_refused():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

        result = run_command("migrate", DATABASE_URL=database_url)

    assert "from a newer release" in result.output


@pytest.mark.parametrize(
    ("database_url", "expected"),
    [
        ("mysql://user:hunter2@db/center", "must start with postgresql://"),
        ("postgresql://user:hunter2@db/center?ssl_mode=require", "ssl_mode is not a libpq option"),
        ("postgresql://user:hunter2@db/center?requirepeer=root", "options: requirepeer"),
        ("postgresql://user:hunter2%zz@db/center", "percent-encode"),
        ("postgresql://user:hunter2/x@db/center", "percent-encode"),
    ],
)
def test_invalid_database_url_is_refused_without_its_password(database_url, expected):
    result = run_command("migrate", DATABASE_URL=database_url)

    assert expected in result.output
    assert "hunter2" not in result.output


def test_password_may_hold_an_unescaped_at_sign():
    assert parse_database_url("postgresql://user:p@ss@db/center")["password"] == "p@ss"


def test_service_creates_the_upload_directory_for_the_first_backup(settings, tmp_path):
    prepare_service(settings.model_copy(update={"upload_directory": tmp_path / "uploads"}))

    assert (tmp_path / "uploads").is_dir()


def test_service_starts_during_a_database_outage(settings, capsys):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/center"

    prepare_service(settings.model_copy(update={"database_url": database_url}))

    assert capsys.readouterr().err.startswith("Warning: Cannot use the database")


def test_minimum_app_version_needs_the_store_urls():
    result = run_command("serve", MINIMUM_APP_VERSION="1.2.0")

    assert re.search(r"MINIMUM_APP_VERSION: .*needs APP_STORE_URL", result.output)
