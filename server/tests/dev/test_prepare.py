import socket

import psycopg
import pytest

from dev.databases import (
    create_temporary_database,
    drop_database,
    get_database_comment,
    get_database_name,
    replace_database_name,
    set_database_comment,
)
from dev.prepare import prepare_database
from dev.settings import create_development_settings


@pytest.fixture
def outdated_database_urls(clock):
    """Yield the URL of a database loaded 15 days ago, and the URL that its archive will have."""
    with create_temporary_database() as database_url:
        set_database_comment(database_url, "Sample data loaded on 2026-12-28")
        archive_url = replace_database_name(
            database_url, f"{get_database_name(database_url)}_20261228"
        )
        yield database_url, archive_url
        drop_database(archive_url)


def test_outdated_sample_data_is_archived_and_reloaded(outdated_database_urls, tmp_path):
    database_url, archive_url = outdated_database_urls

    prepare_database(
        create_development_settings(database_url=database_url, upload_directory=tmp_path)
    )

    assert get_database_comment(database_url) == "Sample data loaded on 2027-01-12"
    assert get_database_comment(archive_url) == "Sample data loaded on 2026-12-28"


def test_sample_data_is_loaded_once(tmp_path):
    with create_temporary_database() as database_url:
        settings = create_development_settings(database_url=database_url, upload_directory=tmp_path)

        prepare_database(settings)
        prepare_database(settings)

        with psycopg.connect(database_url) as connection:
            assert connection.execute("SELECT count(*) FROM branches").fetchone() == (3,)


def test_unreachable_postgresql_exits_with_an_instruction():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        closed_port = listener.getsockname()[1]
    settings = create_development_settings(database_url=f"postgresql://127.0.0.1:{closed_port}/app")

    with pytest.raises(SystemExit, match="start it, or set DATABASE_URL"):
        prepare_database(settings)
