from collections import defaultdict
from collections.abc import Sequence
from datetime import date, time
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, select, true

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, ListFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.occurrence_models import (
    OCCURRENCE_BRANCH_ID,
    OCCURRENCE_KIND,
    OCCURRENCE_SEARCH_TEXT,
)
from fieldhouse.admin.timetable.occurrence_actions import (
    AssignStaff,
    CancelClass,
    CancelProgramOccurrence,
    ChangeOccurrence,
)
from fieldhouse.admin.timetable.queries import (
    SELECT_OCCURRENCES,
    load_occurrence_rows,
)
from fieldhouse.admin.timetable.substitutes import AssignSubstitute
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import MAX_OCCURRENCE_DURATION
from fieldhouse.core.clock import convert_local_time, get_current_time
from fieldhouse.core.search import match_stored_text
from fieldhouse.registrations.models import Registration

_TYPE_CONDITIONS = {
    "All": true(),
    "Classes": OCCURRENCE_KIND == OfferingKind.CLASS,
    "Programs": OCCURRENCE_KIND == OfferingKind.PROGRAM,
    "Events": OCCURRENCE_KIND == OfferingKind.EVENT,
    "Rentals": OCCURRENCE_KIND == OfferingKind.RENTAL,
}


class StartDateFilter(ListFilter):
    """Occurrences from a branch-local date on. Without a date, those that have not ended."""

    template = "timetable/start_date_filter.html"
    title = "From"
    parameter_name = "from"

    def match_value(self, context: AdminContext, value: str) -> ColumnElement[bool]:
        if not value:
            now = get_current_time()
            return and_(
                Occurrence.starts_at > now - MAX_OCCURRENCE_DURATION, Occurrence.ends_at > now
            )
        try:
            return _match_from_local_date(context.branches, date.fromisoformat(value))
        except (ValueError, OverflowError):
            return false()


def _match_from_local_date(branches: Sequence[Branch], first_date: date) -> ColumnElement[bool]:
    """Compare with constant times, so that the index on starts_at applies."""
    branch_ids_by_midnight = defaultdict(list)
    for branch in branches:
        midnight = convert_local_time(first_date, time.min, branch.timezone)
        branch_ids_by_midnight[midnight].append(branch.id)
    if not branch_ids_by_midnight:
        return false()
    earliest_midnight, *later_midnights = sorted(branch_ids_by_midnight)
    return and_(
        Occurrence.starts_at >= earliest_midnight,
        *(
            (Occurrence.starts_at >= midnight)
            | OCCURRENCE_BRANCH_ID.not_in(branch_ids_by_midnight[midnight])
            for midnight in later_midnights
        ),
    )


class OccurrenceView(RecordView[Occurrence]):
    model = Occurrence
    slug = "sessions"
    title = "Sessions"
    group = Group.CALENDAR
    permission = Permission.USE_FRONT_DESK
    list_template = "timetable/occurrence_list.html"
    details_template = "timetable/occurrence_details.html"
    ordering = (Occurrence.starts_at, Occurrence.id)
    # `match_search` reads their copy in OCCURRENCE_SEARCH_TEXT.
    search_columns = (Offering.title, Occurrence.instructor)
    filters = (
        StartDateFilter(),
        ConditionFilter("Type", _TYPE_CONDITIONS),
        BranchFilter(OCCURRENCE_BRANCH_ID),
    )
    actions = (
        ChangeOccurrence,
        AssignSubstitute,
        AssignStaff,
        CancelClass,
        CancelProgramOccurrence,
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(OCCURRENCE_BRANCH_ID)

    def get_branch_id(self, record: Occurrence) -> UUID:
        return record.offering.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return SELECT_OCCURRENCES.where(self.get_scope(context))

    def select_listed_ids(self, context: AdminContext) -> Select[Any]:
        return select(Occurrence.id).where(self.get_scope(context))

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_stored_text(OCCURRENCE_SEARCH_TEXT, term)

    async def load_list_values(
        self, context: AdminContext, records: Sequence[Occurrence]
    ) -> dict[str, Any]:
        return {"rows": await load_occurrence_rows(context.session, records)}

    async def load_details(self, context: AdminContext, record: Occurrence) -> dict[str, Any]:
        [row] = await load_occurrence_rows(context.session, [record])
        rental_registration_id = None
        if record.offering.kind is OfferingKind.RENTAL:
            rental_registration_id = await context.session.scalar(
                select(Registration.id).filter_by(offering_id=record.offering_id)
            )
        return {"row": row, "rental_registration_id": rental_registration_id}
