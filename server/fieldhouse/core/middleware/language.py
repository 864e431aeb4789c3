from starlette.datastructures import Headers, QueryParams
from starlette.types import ASGIApp, Receive, Scope, Send

from fieldhouse.core.i18n import negotiate_language, use_language


class LanguageMiddleware:
    """Render each response in the language of `ui_locales` or of the Accept-Language header.

    The app adds the `ui_locales` query parameter to the sign-in page, whose headers are the
    browser's.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(raw=scope.get("headers", []))
        query = QueryParams(scope.get("query_string", b""))
        languages = query.get("ui_locales") or headers.get("accept-language", "")
        with use_language(negotiate_language(languages)):
            await self.app(scope, receive, send)
