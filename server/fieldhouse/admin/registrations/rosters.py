from collections.abc import Sequence
from typing import Any

from sqladmin import expose
from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import joinedload
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.exports import get_export_format
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.record_pages import identify_record
from fieldhouse.admin.core.scoped_fields import load_scoped_fields
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.registrations.registering import HouseholdChoiceForm, RegisterMember
from fieldhouse.admin.registrations.roster_export import create_roster_export
from fieldhouse.admin.registrations.roster_loading import load_roster
from fieldhouse.admin.timetable.queries import Occupancy, load_occupancies
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.registrations.occupancy import CURRENT_TIME


async def _build_offering_url(context: AdminContext, offering: Offering) -> str:
    if offering.kind is OfferingKind.PROGRAM:
        return build_record_url("programs", offering.id)
    if offering.kind is OfferingKind.EVENT:
        return build_record_url("events", offering.id)
    result = await context.session.scalars(select(Occurrence.id).filter_by(offering_id=offering.id))
    return build_record_url("sessions", result.one())


class RosterView(RecordView[Offering], model=Offering):
    """With `?household=<number>`, the list is the first step of registering that household."""

    slug = "rosters"
    name_plural = "Rosters"
    category = Section.FRONT_DESK
    icon = "list-check"
    list_template = "registrations/roster_list.html"
    details_template = "registrations/roster_details.html"
    load_options = (joinedload(Offering.branch),)
    ordering = (Offering.starts_at, Offering.id)
    search_columns = (Offering.title,)
    column_filters = (
        ConditionFilter(
            "Type",
            {
                "All": true(),
                "Programs": Offering.kind == OfferingKind.PROGRAM,
                "Classes": Offering.kind == OfferingKind.CLASS,
                "Events": Offering.kind == OfferingKind.EVENT,
            },
        ),
        ConditionFilter(
            "When",
            {
                "Upcoming": (Offering.ends_at > CURRENT_TIME) & Offering.cancelled_at.is_(None),
                "Past": Offering.ends_at <= CURRENT_TIME,
            },
        ),
        BranchFilter(Offering.branch_id),
    )
    actions = (RegisterMember,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Offering.branch_id) & (Offering.kind != OfferingKind.RENTAL)

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        if request.query_params.get("when") == "past":
            return stmt.order_by(Offering.ends_at.desc(), Offering.id)
        return super().sort_query(stmt, request)

    async def load_details(self, context: AdminContext, record: Offering) -> dict[str, Any]:
        return {
            "roster": await load_roster(context.session, record),
            "offering_url": await _build_offering_url(context, record),
        }

    async def load_rows(
        self, context: AdminContext, records: Sequence[Offering]
    ) -> Sequence[tuple[Offering, Occupancy]]:
        occupancies = await load_occupancies(context.session, [item.id for item in records])
        return [(offering, occupancies[offering.id]) for offering in records]

    async def list_context(self, request: Request) -> dict[str, Any]:
        form = HouseholdChoiceForm(request.query_params)
        await load_scoped_fields(form, get_context(request))
        return {"household": form.household.record}

    @expose("/{pk:uuid}/exports/roster")
    async def export_roster(self, request: Request) -> Response:
        context, export_format = get_context(request), get_export_format(request)
        offering = await self.get_record(request)
        roster = await load_roster(context.session, offering)
        context.add_audit_entry("Export roster", **identify_record(self, offering))
        await context.session.commit()
        return await create_roster_export(offering, roster, export_format)
