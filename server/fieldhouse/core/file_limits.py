"""Size limits of uploaded files, and the errors for a file that exceeds them."""

import errno
import logging
from collections.abc import Iterator
from contextlib import contextmanager

from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.i18n import _

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_IMAGE_MEGAPIXELS = 60

logger = logging.getLogger(__name__)


class FileTooLargeError(ApplicationError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__(
            "file_too_large",
            _("That file is too large. Choose one up to {limit} MB.", limit=MAX_FILE_MEGABYTES),
        )


class ImageTooLargeError(ApplicationError):
    status_code = 413

    def __init__(self, megapixel_limit: int = MAX_IMAGE_MEGAPIXELS) -> None:
        super().__init__(
            "image_too_large",
            _(
                "That photo has more than {limit} megapixels. Upload a screenshot of it or a"
                " smaller copy.",
                limit=megapixel_limit,
            ),
        )


class UnsupportedFileError(ApplicationError):
    status_code = 415


class StorageFullError(ApplicationError):
    status_code = 507

    def __init__(self) -> None:
        super().__init__(
            "storage_full",
            _("The center's server is out of space, so that file wasn't saved. Try again later."),
        )


def is_storage_full(error: BaseException | None) -> bool:
    """Return whether `error` reports a full disk, an exhausted quota or a limit on file size."""
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


@contextmanager
def convert_full_storage_error() -> Iterator[None]:
    """Log an OSError for which `is_storage_full` holds, and raise StorageFullError instead."""
    try:
        yield
    except OSError as error:
        if not is_storage_full(error):
            raise
        logger.error("Cannot write a file: %s", error.strerror)
        raise StorageFullError from error
