"""Size limits of uploaded files, and the errors for a file that exceeds them."""

from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.i18n import _

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_IMAGE_MEGAPIXELS = 60


class FileTooLargeError(ApplicationError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__(
            "file_too_large",
            _("That file is too large. Choose one up to {limit} MB.", limit=MAX_FILE_MEGABYTES),
        )


class ImageTooLargeError(ApplicationError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__(
            "image_too_large",
            _(
                "That photo is too large. Choose one up to {limit} megapixels.",
                limit=MAX_IMAGE_MEGAPIXELS,
            ),
        )


class UnsupportedFileError(ApplicationError):
    status_code = 415
