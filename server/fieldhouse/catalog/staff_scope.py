"""The occurrences that a staff member or volunteer may see. Pass `get_scope_parameters`."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_

from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering, StaffAssignment

_HAS_ASSIGNMENT = exists().where(
    StaffAssignment.occurrence_id == Occurrence.id, StaffAssignment.user_id == bindparam("user_id")
)
# For a query that joins Occurrence.offering.
IS_IN_SCOPE = and_(
    or_(Offering.branch_id == bindparam("branch_id"), _HAS_ASSIGNMENT), ~Offering.is_draft
)


def get_scope_parameters(principal: Principal) -> dict[str, UUID | bool | None]:
    """A volunteer has no `branch_id`, and so sees only assigned occurrences."""
    is_staff = Role.STAFF in principal.roles
    branch_id = principal.staff_branch_id if is_staff else None
    return {"user_id": principal.user_id, "branch_id": branch_id, "is_staff": is_staff}
