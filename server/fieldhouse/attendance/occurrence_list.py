"""Which occurrences the list of a staff member or volunteer shows."""

from datetime import timedelta

from sqlalchemy import and_, bindparam, select, union_all

from fieldhouse.attendance.occurrences import HAS_ROSTER
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind, StaffAssignment
from fieldhouse.catalog.scheduling import MAX_OCCURRENCE_DURATION, match_overlapping
from fieldhouse.core.database import hide_from_planner
from fieldhouse.core.search import match_ids
from fieldhouse.registrations.occupancy import CURRENT_TIME

# The list's range before and after the current time.
ASSIGNED_LIST_RANGE = timedelta(days=8)
BRANCH_LIST_RANGE = timedelta(days=2)

# An event has tickets instead of a roster. It is listed so that an incident can refer to it.
_HAS_LISTED_KIND = HAS_ROSTER | (Offering.kind == OfferingKind.EVENT)

_ASSIGNED_START = hide_from_planner(CURRENT_TIME - ASSIGNED_LIST_RANGE)
_ASSIGNED_END = hide_from_planner(CURRENT_TIME + ASSIGNED_LIST_RANGE)
_BRANCH_START = hide_from_planner(CURRENT_TIME - BRANCH_LIST_RANGE)
_BRANCH_END = hide_from_planner(CURRENT_TIME + BRANCH_LIST_RANGE)

_IS_AT_BRANCH = Offering.branch_id == bindparam("branch_id")
_IS_IN_BRANCH_RANGE = match_overlapping(_BRANCH_START, _BRANCH_END)
_BRANCH_OFFERING_IDS = select(Offering.id).where(
    _HAS_LISTED_KIND,
    _IS_AT_BRANCH,
    Offering.starts_at < _BRANCH_END,
    Offering.ends_at > _BRANCH_START,
)
# Each part has its own index, so that the time does not grow with the number of branches.
_CURRENT_IDS = union_all(
    select(StaffAssignment.occurrence_id).where(
        StaffAssignment.user_id == bindparam("user_id"),
        StaffAssignment.starts_at > _ASSIGNED_START - MAX_OCCURRENCE_DURATION,
        StaffAssignment.starts_at < _ASSIGNED_END,
    ),
    select(Occurrence.id)
    .where(match_ids(Occurrence.offering_id, _BRANCH_OFFERING_IDS), _IS_IN_BRANCH_RANGE)
    .correlate(None),
    # A cancelled occurrence can lie outside its offering's span.
    select(Occurrence.id)
    .join(Occurrence.offering)
    .where(Occurrence.cancelled_at.is_not(None), _IS_IN_BRANCH_RANGE, _IS_AT_BRANCH)
    .correlate(None),
)

# For a query that joins Occurrence.offering. It does not replace IS_IN_SCOPE.
IS_LISTED = and_(
    match_ids(Occurrence.id, _CURRENT_IDS), Occurrence.ends_at > _ASSIGNED_START, _HAS_LISTED_KIND
)
