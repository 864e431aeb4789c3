"""Writes that the kernel refuses. A limit on file size stands in for a full disk."""

import resource
from contextlib import contextmanager

import pytest

from tests.support.errors import get_error

MAX_WRITABLE_BYTES = 300_000


@contextmanager
def limit_file_size():
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_WRITABLE_BYTES, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


async def upload_pdf(client, size):
    with limit_file_size():
        return await client.post("/uploads", files={"file": ("a.pdf", b"%PDF-" + bytes(size))})


# Starlette buffers a file over 1 MB in the temporary directory.
@pytest.mark.parametrize("size", [500_000, 2_000_000])
async def test_full_disk_returns_507(client, size):
    assert get_error(await upload_pdf(client, size)) == (507, "storage_full")


async def test_full_disk_leaves_no_partial_file(client, settings):
    expected_paths = set(settings.upload_directory.iterdir())

    await upload_pdf(client, 500_000)

    assert set(settings.upload_directory.iterdir()) == expected_paths
