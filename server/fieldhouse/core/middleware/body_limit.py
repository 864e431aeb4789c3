from collections.abc import Awaitable, Callable

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from fieldhouse.core.error_handlers import create_error_response
from fieldhouse.core.errors import RequestTooLargeError
from fieldhouse.core.file_limits import MAX_FILE_BYTES, FileTooLargeError

MAX_BODY_BYTES = 256 * 1024
# A file, plus the multipart framing and the form's other fields.
MAX_FILE_BODY_BYTES = MAX_FILE_BYTES + MAX_BODY_BYTES
FILE_PATH_PREFIXES = ("/uploads", "/admin/")


class BodyLimitMiddleware:
    """Answer 413 to a body over its path's limit, unread when Content-Length declares its size."""

    def __init__(
        self, app: ASGIApp, render_error_page: Callable[[Request, Exception], Awaitable[Response]]
    ) -> None:
        self.app = app
        self.render_error_page = render_error_page

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        accepts_file = path.startswith(FILE_PATH_PREFIXES)
        max_bytes = MAX_FILE_BODY_BYTES if accepts_file else MAX_BODY_BYTES
        # Checked here, because Starlette's middleware would send a plain-text 413, not the JSON
        # error.
        headers = Headers(scope=scope)
        if int(headers.get("content-length", 0)) > max_bytes:
            error = FileTooLargeError() if accepts_file else RequestTooLargeError()
            if accepts_file and "text/html" in headers.get("accept", ""):
                response = await self.render_error_page(Request(scope), error)
            else:
                response = create_error_response(error.status_code, error.code, error.message)
            await response(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
