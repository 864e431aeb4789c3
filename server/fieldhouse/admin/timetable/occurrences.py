from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, and_, false, func, select, true, union_all

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, ListFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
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
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.search import match_every_word, match_word
from fieldhouse.registrations.models import Registration

# Exceeds any UTC offset. Gives the starts_at index a lower bound.
_START_TIME_MARGIN = timedelta(hours=26)

_TYPE_CONDITIONS = {
    "All": true(),
    "Classes": Offering.kind == OfferingKind.CLASS,
    "Programs": Offering.kind == OfferingKind.PROGRAM,
    "Events": Offering.kind == OfferingKind.EVENT,
    "Rentals": Offering.kind == OfferingKind.RENTAL,
}


class StartDateFilter(ListFilter):
    """Occurrences from a branch-local date on. Without a date, those that have not ended."""

    template = "timetable/start_date_filter.html"
    title = "From"
    parameter_name = "from"

    def match_value(self, value: str) -> ColumnElement[bool]:
        if not value:
            now = get_current_time()
            return and_(
                Occurrence.starts_at > now - MAX_OCCURRENCE_DURATION, Occurrence.ends_at > now
            )
        try:
            first_date = date.fromisoformat(value)
            lower_bound = datetime.combine(first_date, time.min, UTC) - _START_TIME_MARGIN
        except (ValueError, OverflowError):
            return false()
        local_date = func.timezone(Branch.timezone, Occurrence.starts_at).cast(Date)
        return and_(Occurrence.starts_at > lower_bound, local_date >= first_date)


class OccurrenceView(RecordView[Occurrence]):
    model = Occurrence
    slug = "sessions"
    title = "Sessions"
    group = Group.CALENDAR
    permission = Permission.USE_FRONT_DESK
    list_template = "timetable/occurrence_list.html"
    details_template = "timetable/occurrence_details.html"
    ordering = (Occurrence.starts_at, Occurrence.id)
    search_columns = (Offering.title, Occurrence.instructor)
    filters = (
        StartDateFilter(),
        ConditionFilter("Type", _TYPE_CONDITIONS),
        BranchFilter(Offering.branch_id),
    )
    actions = (
        ChangeOccurrence,
        AssignSubstitute,
        AssignStaff,
        CancelClass,
        CancelProgramOccurrence,
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def get_branch_id(self, record: Occurrence) -> UUID:
        return record.offering.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return SELECT_OCCURRENCES.where(self.get_scope(context))

    def apply_search(self, statement: Select[Any], term: str) -> Select[Any]:
        """Match each column in its own subquery: an OR across two tables can use no index.

        The subqueries repeat the list's filters, so that a frequent word skips past occurrences.
        """
        ids = statement.with_only_columns(Occurrence.id).order_by(None).correlate(None)

        def match_any_column(word: str) -> ColumnElement[bool]:
            matches = (ids.where(match_word([column], word)) for column in self.search_columns)
            return Occurrence.id.in_(union_all(*matches))

        return statement.where(match_every_word(term, match_any_column))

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
