"""Every route refuses a request without credentials unless it is listed here."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /healthz",
    "GET /openapi.json",
    "GET /auth/authorize",
    "POST /auth/authorize",
    "GET /auth/forgot-password",
    "POST /auth/forgot-password",
    "GET /auth/change-password",
    "POST /auth/change-password",
    "GET /branches",
    # These take a token in the URL or in the form.
    "GET /auth/password",
    "POST /auth/password",
    "GET /auth/email",
    "POST /auth/email",
    "POST /auth/token",
    "POST /auth/refresh",
    "POST /auth/revoke",
    "GET /calendars/{token}.ics",
    "GET /unsubscribe",
    "POST /unsubscribe",
}
MOUNTS_AND_WEBSOCKETS = {
    "/static",
    # tests/admin/core/test_routes.py walks its routes.
    "/admin",
    # tests/notifications/test_live_connection.py checks that it needs a token.
    "/notifications/live",
}


@pytest.fixture
def routes(app):
    return list(iter_route_contexts(app.routes))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_only_the_listed_routes_are_public(create_client, routes, headers):
    client = create_client()

    responses = {
        f"{method} {route.path}": await client.request(
            method, re.sub(r"{.*?}", str(uuid4()), route.path), headers=headers
        )
        for route in routes
        for method in (route.methods or set()) - {"HEAD"}
    }

    assert {route for route, item in responses.items() if item.status_code != 401} == PUBLIC_ROUTES


def test_every_mount_and_websocket_is_listed(routes):
    paths = {route.original_route.path for route in routes if not route.methods}

    assert paths == MOUNTS_AND_WEBSOCKETS
