from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldhouse.core.app_versions import parse_version
from fieldhouse.core.config import Settings

VERSION_HEADER = "X-App-Version"
PLATFORM_HEADER = "X-App-Platform"
UPDATE_URL_HEADER = "X-App-Update-URL"


class AppVersionMiddleware:
    """Name the store page in each response to an app below MINIMUM_APP_VERSION.

    The request is still served, so that the app can show cards and tickets.
    """

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        update_url = self._find_update_url(scope)
        if update_url is None:
            await self.app(scope, receive, send)
            return

        async def send_with_update_url(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)[UPDATE_URL_HEADER] = update_url
            await send(message)

        await self.app(scope, receive, send_with_update_url)

    def _find_update_url(self, scope: Scope) -> str | None:
        if scope["type"] != "http" or self.settings.minimum_app_version is None:
            return None
        headers = Headers(scope=scope)
        version = parse_version(headers.get(VERSION_HEADER, ""))
        if not version or version >= parse_version(self.settings.minimum_app_version):
            return None
        is_ios = headers.get(PLATFORM_HEADER) == "ios"
        return str(self.settings.app_store_url if is_ios else self.settings.play_store_url)
