"""The list and details that programs and events share."""

from collections.abc import Sequence
from typing import Any, ClassVar

from sqladmin import expose
from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import joinedload, selectinload
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.timetable.queries import (
    Occupancy,
    list_admitted_membership_types,
    list_session_rows,
    load_occupancies,
)
from fieldhouse.catalog.meeting_summaries import MeetingSummary, summarize_meetings
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.uploads.storage import serve_upload

_IS_SCHEDULED = Offering.cancelled_at.is_(None)
_STATUS_CONDITIONS = {
    "Current": and_(_IS_SCHEDULED, Offering.ends_at > CURRENT_TIME),
    "Ended": and_(_IS_SCHEDULED, Offering.ends_at <= CURRENT_TIME),
    "Cancelled": ~_IS_SCHEDULED,
}


class OfferingView(RecordView[Offering]):
    kind: ClassVar[OfferingKind]

    category = Section.SCHEDULE
    list_template = "timetable/offering_list.html"
    details_template = "timetable/offering_details.html"
    load_options = (
        joinedload(Offering.branch),
        joinedload(Offering.photo),
        selectinload(Offering.forms),
    )
    ordering = (Offering.starts_at, Offering.id)
    search_columns = (Offering.title,)
    column_filters = (
        ConditionFilter("Status", _STATUS_CONDITIONS),
        BranchFilter(Offering.branch_id),
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return and_(Offering.kind == self.kind, context.match_branch(Offering.branch_id))

    async def load_rows(
        self, context: AdminContext, records: Sequence[Offering]
    ) -> Sequence[tuple[Offering, Occupancy, MeetingSummary]]:
        offering_ids = [offering.id for offering in records]
        occupancies = await load_occupancies(context.session, offering_ids)
        summaries = await summarize_meetings(context.session, offering_ids)
        return [(item, occupancies[item.id], summaries[item.id]) for item in records]

    async def load_details(self, context: AdminContext, record: Offering) -> dict[str, Any]:
        return {
            "rows": await list_session_rows(context.session, Occurrence.offering_id == record.id),
            "membership_types": await list_admitted_membership_types(context.session, record),
        }

    @expose("/{pk:uuid}/files/photo")
    async def serve_photo(self, request: Request) -> Response:
        offering = await self.get_record(request)
        if offering.photo is None:
            raise NotFoundError
        return serve_upload(get_context(request).settings, offering.photo)
