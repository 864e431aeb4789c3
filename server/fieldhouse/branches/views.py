from dataclasses import dataclass
from uuid import UUID

from fieldhouse.branches.models import Branch
from fieldhouse.core.json_views import build_json_object


@dataclass(frozen=True)
class BranchView:
    id: UUID
    name: str
    timezone: str
    currency: str
    address: str
    phone: str
    hours: str


BRANCH_JSON = build_json_object(BranchView, Branch)
