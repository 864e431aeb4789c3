from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import ASGIApp

# A smaller body fits one packet.
MIN_BYTE_COUNT = 1400

# A page can hold a CSRF token beside text from its URL, which its compressed size reveals (BREACH).
_EXCLUDED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", "text/html")


class CompressionMiddleware(GZipMiddleware):
    """Compress at the level that takes the least CPU time, which is what limits the server."""

    def __init__(self, app: ASGIApp) -> None:
        super().__init__(
            app,
            minimum_size=MIN_BYTE_COUNT,
            compresslevel=1,
            exclude_content_types=_EXCLUDED_CONTENT_TYPES,
        )
