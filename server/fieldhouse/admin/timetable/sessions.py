from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, false, func, select, true
from starlette.requests import Request

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.timetable.queries import SELECT_SESSIONS, SessionRow, load_session_rows
from fieldhouse.admin.timetable.session_actions import (
    AssignStaff,
    CancelClass,
    CancelMeeting,
    ChangeSession,
)
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import Registration

# Exceeds every session's duration and every zone's offset. It gives the index a lower bound.
_START_TIME_MARGIN = timedelta(hours=26)

_TYPE_CONDITIONS = {
    "All": true(),
    "Classes": Offering.kind == OfferingKind.CLASS,
    "Programs": Offering.kind == OfferingKind.PROGRAM,
    "Events": Offering.kind == OfferingKind.EVENT,
    "Rentals": Offering.kind == OfferingKind.RENTAL,
}


class StartDateFilter:
    """Sessions from a branch-local date on. Without a date, those that have not ended."""

    template = "timetable/start_date_filter.html"
    title = "From"
    parameter_name = "from"
    default_value: Any = ""

    async def lookups(
        self, request: Request, model: Any, run_query: Callable[[Select[Any]], Any]
    ) -> list[tuple[str, str]]:
        return []

    async def get_filtered_query(self, query: Select[Any], value: Any, model: Any) -> Select[Any]:
        if not value:
            now = get_current_time()
            return query.where(
                Occurrence.starts_at > now - _START_TIME_MARGIN,
                Occurrence.ends_at > now,
                # Lets a filter by type or branch use an index of the offerings. Beyond the lines
                # above, it excludes only the cancelled meetings of a program that has ended.
                Offering.ends_at > now,
            )
        try:
            first_date = date.fromisoformat(value)
            lower_bound = datetime.combine(first_date, time.min, UTC) - _START_TIME_MARGIN
        except (ValueError, OverflowError):
            return query.where(false())
        local_date = func.timezone(Branch.timezone, Occurrence.starts_at).cast(Date)
        return query.where(Occurrence.starts_at > lower_bound, local_date >= first_date)


class SessionView(RecordView[Occurrence], model=Occurrence):
    slug = "sessions"
    name_plural = "Sessions"
    category = Section.SCHEDULE
    icon = "calendar-time"
    list_template = "timetable/session_list.html"
    details_template = "timetable/session_details.html"
    ordering = (Occurrence.starts_at, Occurrence.id)
    search_columns = (Offering.title, Occurrence.instructor)
    column_filters = (
        StartDateFilter(),
        ConditionFilter("Type", _TYPE_CONDITIONS),
        BranchFilter(Offering.branch_id),
    )
    actions = (ChangeSession, AssignStaff, CancelClass, CancelMeeting)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id)

    def get_branch_id(self, record: Occurrence) -> UUID:
        return record.offering.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return SELECT_SESSIONS.where(self.get_scope(context))

    async def load_rows(
        self, context: AdminContext, records: Sequence[Occurrence]
    ) -> Sequence[SessionRow]:
        return await load_session_rows(context.session, records)

    async def load_details(self, context: AdminContext, record: Occurrence) -> dict[str, Any]:
        [row] = await load_session_rows(context.session, [record])
        rental_registration_id = None
        if record.offering.kind is OfferingKind.RENTAL:
            rental_registration_id = await context.session.scalar(
                select(Registration.id).filter_by(offering_id=record.offering_id)
            )
        return {"row": row, "rental_registration_id": rental_registration_id}
