from urllib.parse import urlencode
from uuid import UUID

from fieldhouse.admin.core.urls import BASE_PATH


def build_check_in_url(branch_id: UUID, path: str = "", **query: object) -> str:
    """Return the path of the check-in page, or of `path` below it, for one branch's door."""
    return f"{BASE_PATH}/check-in{path}?{urlencode({'branch': branch_id, **query})}"
