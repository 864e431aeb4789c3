import logging
import time
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.routing import Mount
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldhouse.core.logging_config import REQUEST_ID_HEADER, assign_request_id

logger = logging.getLogger("fieldhouse.requests")


def _get_route_template(scope: Scope) -> str:
    route = scope.get("route")
    path = "/*" if route is None or isinstance(route, Mount) else route.path_format
    return f"{scope.get('root_path', '')}{path}"


class RequestLogMiddleware:
    """Give each request an id, return it as X-Request-ID, and log one line for the request.

    The line has the route's template, because paths and query strings hold tokens and names.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = assign_request_id()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_ms = 1000 * (time.perf_counter() - start_time)
            route = _get_route_template(scope)
            logger.info("%s %s %d %dms", scope["method"], route, status_code, duration_ms)
