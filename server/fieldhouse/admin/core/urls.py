"""Paths of back office pages. They have no host, so they hold behind any proxy."""

from urllib.parse import urlencode, urlsplit
from uuid import UUID

BASE_PATH = "/admin"
START_URL = f"{BASE_PATH}/"
SIGN_IN_URL = f"{BASE_PATH}/login"


def get_view_slug(url: str) -> str:
    return urlsplit(url).path.removeprefix(START_URL).partition("/")[0]


def build_view_url(view_slug: str, page_slug: str = "list", **query: object) -> str:
    """Return the path of a view's list, or of one of its `pages`."""
    path = f"{BASE_PATH}/{view_slug}/{page_slug}"
    return f"{path}?{urlencode(query)}" if query else path


def build_record_url(view_slug: str, record_id: UUID, action_slug: str | None = None) -> str:
    """Return the path of a record's details, or of one of its view's `actions`."""
    if action_slug is None:
        return f"{BASE_PATH}/{view_slug}/details/{record_id}"
    return f"{BASE_PATH}/{view_slug}/{record_id}/{action_slug}"
