"""A PostgreSQL cluster with TLS, and PgBouncer in front of it, both on loopback."""

import os
import shutil
import socket
import subprocess
from contextlib import suppress

import pytest

from benchmarks.faults.cluster import run_cluster
from fieldhouse.migrations.runner import migrate_database
from tests.support.server_process import find_free_port, wait_until
from tests.support.tls import write_certificate

PGBOUNCER_CONFIG = """
[databases]
postgres = host=127.0.0.1 port={database_port}

[pgbouncer]
listen_addr = 127.0.0.1
listen_port = {port}
unix_socket_dir =
pool_mode = session
auth_type = scram-sha-256
auth_file = {users_path}
"""


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        data_directory = cluster.directory / "data"
        write_certificate(data_directory / "server.crt", data_directory / "server.key")
        shutil.chown(data_directory / "server.key", data_directory.stat().st_uid)
        (data_directory / "postgresql.auto.conf").write_text("ssl = on\nfsync = off\n")
        cluster.crash_server()
        cluster.start_server()
        migrate_database(cluster.database_url)
        yield cluster


def is_listening(port):
    with suppress(ConnectionError), socket.create_connection(("127.0.0.1", port)):
        return True


@pytest.fixture(scope="session")
def pgbouncer_url(cluster):
    # Debian installs it outside a normal user's PATH.
    program = shutil.which("pgbouncer", path=os.environ["PATH"] + os.pathsep + "/usr/sbin")
    assert program, "pgbouncer is not installed; see docs/testing.md"
    port = find_free_port()
    users_path = cluster.directory / "pgbouncer-users.txt"
    users_path.write_text(f'"fieldhouse" "{cluster.password}"\n')
    config_path = cluster.directory / "pgbouncer.ini"
    config_path.write_text(
        PGBOUNCER_CONFIG.format(database_port=cluster.port, port=port, users_path=users_path)
    )
    with subprocess.Popen([program, "--quiet", config_path], user=cluster.user) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield cluster.database_url.replace(f":{cluster.port}/", f":{port}/")
        finally:
            process.kill()
