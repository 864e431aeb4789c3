from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from fieldhouse.core.i18n import negotiate_language, use_language


class LanguageMiddleware:
    """Render each response in the language of the request's Accept-Language header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(raw=scope.get("headers", []))
        with use_language(negotiate_language(headers.get("accept-language", ""))):
            await self.app(scope, receive, send)
