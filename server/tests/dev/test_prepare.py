import socket

import psycopg
import pytest

from dev.databases import create_temporary_database
from dev.prepare import prepare_database
from dev.settings import create_development_settings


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
