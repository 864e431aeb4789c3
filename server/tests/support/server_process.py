"""The production API in a child process."""

import os
import re
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx

POLL_INTERVAL_SECONDS = 0.1
MAX_POLL_COUNT = 1200


def create_environment(database_url, upload_directory):
    return {
        **{name: value for name, value in os.environ.items() if re.match("PG|PATH$|HOME$", name)},
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
        "PUBLIC_URL": "https://center.example.org",
        "UPLOAD_DIRECTORY": str(upload_directory),
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition):
    for _ in range(MAX_POLL_COUNT):
        if condition():
            return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"condition is still false after {MAX_POLL_COUNT} polls")


def wait_until_healthy(client, process):
    for _ in range(MAX_POLL_COUNT):
        assert process.poll() is None, f"the server exited with code {process.returncode}"
        try:
            client.get("/healthz").raise_for_status()
        except httpx.ConnectError:
            time.sleep(POLL_INTERVAL_SECONDS)
        else:
            return
    raise TimeoutError(f"no response from {client.base_url}")


@contextmanager
def run_server(environment, *, python=sys.executable, **process_options):
    """Run `python -m fieldhouse serve` and yield an HTTP client for it."""
    port = find_free_port()
    command = [python, "-m", "fieldhouse", "serve", f"--port={port}", "--workers=1"]
    with (
        subprocess.Popen(command, env=environment, **process_options) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=120, trust_env=False) as client,
    ):
        try:
            wait_until_healthy(client, process)
            yield client
        finally:
            process.terminate()
