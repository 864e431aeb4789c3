"""The built wheel works without the source tree. It is installed offline into a new venv."""

import site
import subprocess
import sys
import venv
from pathlib import Path
from zipfile import ZipFile

import pytest
from hatchling.builders.wheel import WheelBuilder

from dev.databases import create_temporary_database
from tests.support.server_process import create_environment, run_server

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    builder = WheelBuilder(str(SERVER_DIRECTORY))
    (path,) = builder.build(directory=str(tmp_path_factory.mktemp("dist")))
    return path


@pytest.fixture(scope="module")
def installed_client(wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    python = directory / "bin" / "python"
    pip_command = [sys.executable, "-m", "pip", "--python", python]
    subprocess.run([*pip_command, "install", "--no-deps", "--no-index", wheel_path], check=True)
    # The dependencies come from the environment that runs the tests.
    (site_packages,) = directory.glob("lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text("\n".join(site.getsitepackages()))

    with create_temporary_database() as database_url:
        environment = create_environment(database_url, directory / "uploads")
        migrate_command = [python, "-m", "fieldhouse", "migrate"]
        subprocess.run(migrate_command, env=environment, cwd=directory, check=True)
        with run_server(environment, python=python, cwd=directory) as client:
            yield client


def test_wheel_has_every_file_of_the_package_and_no_other(wheel_path):
    expected = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in SERVER_DIRECTORY.glob("fieldhouse/**/[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/admin/login", "Fieldhouse back office"), ("/static/brand.css", "Montserrat")],
)
def test_installed_server_serves_templates_and_static_files(installed_client, path, expected):
    assert expected in installed_client.get(path).text


def test_installed_server_queries_the_migrated_schema(installed_client):
    assert installed_client.get("/calendars/unknown.ics").status_code == 404


def test_installed_server_has_its_translations(installed_client):
    response = installed_client.get("/me", headers={"Accept-Language": "es"})

    assert "sesión" in response.json()["message"]
