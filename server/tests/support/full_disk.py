"""Writes that the kernel refuses. A limit on file size stands in for a full disk."""

import resource
from contextlib import contextmanager
from io import BytesIO

from PIL import Image

MAX_WRITABLE_BYTES = 300_000


@contextmanager
def limit_file_size():
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_WRITABLE_BYTES, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


def create_noise_image(size):
    """Return a PNG that cannot be compressed, so that each copy exceeds MAX_WRITABLE_BYTES."""
    file = BytesIO()
    Image.effect_noise(size, 100).save(file, "PNG")
    return file.getvalue()
