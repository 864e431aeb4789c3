import io

import psycopg
from alembic import command

from dev.databases import create_temporary_database
from fieldhouse.migrations.runner import create_alembic_config, migrate_database


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_downgrade_to_base_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(create_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            assert connection.execute(query).fetchall() == [("alembic_version",)]
