"""Checks of every route that the back office mounts, so a new page cannot be left open."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from fieldhouse.admin.core.views import RecordView, View
from fieldhouse.admin.registry import VIEWS
from fieldhouse.branches.models import Branch
from fieldhouse.main import create_app

RECORD_VIEW_SLUGS = [view.slug for view in VIEWS if isinstance(view, RecordView)]


@pytest.fixture
def endpoints(app):
    """The method and a matching path of each route."""
    [mount] = [route for route in app.routes if getattr(route, "name", None) == "admin"]
    return [
        (method, "/admin" + re.sub(r"{.*?}", str(uuid4()), route.path))
        for route in iter_route_contexts(mount.routes)
        for method in route.methods - {"HEAD"}
    ]


async def test_only_sign_in_answers_without_a_session(create_admin_client, endpoints):
    client = await create_admin_client()

    responses = [await client.request(method, path) for method, path in endpoints]

    open_paths = {
        response.url.path
        for response in responses
        if response.headers.get("location", "").partition("?")[0] != "/admin/login"
    }
    assert open_paths == {"/admin/login"}


@pytest.mark.parametrize("data", [{}, {"csrf_token": "wrong"}, {"csrf_token": "é"}])
async def test_every_write_needs_the_csrf_token(global_admin_client, endpoints, data):
    responses = [
        await global_admin_client.request(method, path, data=data)
        for method, path in endpoints
        if method != "GET"
    ]

    assert {response.status_code for response in responses} == {403}


def test_view_without_a_permission_is_not_mounted(settings, monkeypatch):
    class UnprotectedView(View):
        slug = "unprotected"

    monkeypatch.setattr("fieldhouse.admin.application.VIEWS", [UnprotectedView()])

    with pytest.raises(AttributeError, match="permission"):
        create_app(settings)


async def test_view_without_a_scope_selects_nothing(session, branch):
    class UnscopedView(RecordView[Branch]):
        model = Branch
        slug = "unscoped"

    records = await session.scalars(UnscopedView().select_records(context=None))

    assert records.all() == []


@pytest.mark.parametrize("slug", RECORD_VIEW_SLUGS)
async def test_list_opens_on_an_empty_database(global_admin_client, slug):
    response = await global_admin_client.get(f"/admin/{slug}/list", follow_redirects=True)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("details/not-an-id", 404),
        ("unknown-page", 404),
        ("list?page=many", 400),
        (f"list?page={10**30}", 200),
        ("list?page=-1", 200),
        ("list?search=%00%5C", 200),
        ("list?branch=not-an-id&status=unknown&sortBy=unknown", 200),
    ],
)
async def test_malformed_url_gives_no_server_error(admin_client, path, expected_status):
    response = await admin_client.get(f"/admin/households/{path}", follow_redirects=True)

    assert response.status_code == expected_status
