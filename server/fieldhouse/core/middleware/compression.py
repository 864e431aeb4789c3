from functools import cached_property

from isal import isal_zlib
from starlette.datastructures import Headers
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, IdentityResponder
from starlette.types import ASGIApp, Receive, Scope, Send

# A smaller body fits one packet.
MIN_BYTE_COUNT = 1400

# A page can hold a CSRF token beside text from its URL, which its compressed size reveals (BREACH).
_EXCLUDED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", "text/html")
_GZIP_WINDOW_BITS = 16 + isal_zlib.MAX_WBITS


class _GzipResponder(IdentityResponder):
    content_encoding = "gzip"

    @cached_property
    def _compressor(self) -> "isal_zlib.Compress":
        return isal_zlib.compressobj(level=1, wbits=_GZIP_WINDOW_BITS)

    async def apply_compression(self, body: bytes, *, more_body: bool) -> bytes:
        flush_mode = isal_zlib.Z_SYNC_FLUSH if more_body else isal_zlib.Z_FINISH
        return self._compressor.compress(body) + self._compressor.flush(flush_mode)


class CompressionMiddleware:
    """Send gzip through ISA-L, which takes a quarter of the CPU time of zlib's fastest level."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        accepts_gzip = "gzip" in Headers(scope=scope).get("accept-encoding", "")
        responder_class = _GzipResponder if accepts_gzip else IdentityResponder
        responder = responder_class(
            self.app, MIN_BYTE_COUNT, exclude_content_types=_EXCLUDED_CONTENT_TYPES
        )
        await responder(scope, receive, send)
