import re

import psycopg
import pytest
from click.testing import CliRunner

from dev.databases import create_temporary_database
from fieldhouse.cli import cli
from fieldhouse.core.config import WorkerSettings

API_VARIABLES = {"DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "UPLOAD_DIRECTORY"}


def run_command(command, **environment):
    unset_variables = {name.upper(): None for name in WorkerSettings.model_fields}
    return CliRunner().invoke(cli, [command], env=unset_variables | environment)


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
