import pytest

from dev import databases
from dev.settings import create_development_settings


@pytest.fixture
def socket_path(monkeypatch, tmp_path):
    path = tmp_path / ".s.PGSQL.5432"
    monkeypatch.setattr(databases, "LINUX_SOCKET_PATH", path)
    monkeypatch.delenv("DATABASE_URL", raising=False)
    return path


def test_default_url_uses_an_existing_socket(socket_path):
    socket_path.touch()

    database_url = create_development_settings().database_url

    assert str(database_url) == f"postgresql:///fieldhouse?host={socket_path.parent}"


@pytest.mark.usefixtures("socket_path")
def test_default_url_uses_tcp_without_a_socket():
    assert databases.get_database_url() == "postgresql://127.0.0.1:5432/fieldhouse"
