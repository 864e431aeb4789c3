from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, SQLColumnExpression, select, true
from sqlalchemy.orm import joinedload
from starlette.datastructures import QueryParams
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext, require_permission
from fieldhouse.admin.core.exports import get_export_format
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.lists import slice_page
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import identify_record
from fieldhouse.admin.core.scoped_fields import load_scoped_fields
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.registrations.registering import HouseholdChoiceForm, RegisterMember
from fieldhouse.admin.registrations.roster_export import create_roster_export
from fieldhouse.admin.registrations.roster_loading import list_attendance_occurrences, load_roster
from fieldhouse.admin.timetable.queries import load_occupancies
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.registrations.occupancy import CURRENT_TIME

# The columns of the attendance table. The exports have every occurrence.
OCCURRENCES_PER_PAGE = 10


async def _build_offering_url(context: AdminContext, offering: Offering) -> str:
    if offering.kind is OfferingKind.PROGRAM:
        return build_record_url("programs", offering.id)
    if offering.kind is OfferingKind.EVENT:
        return build_record_url("events", offering.id)
    result = await context.session.scalars(select(Occurrence.id).filter_by(offering_id=offering.id))
    return build_record_url("sessions", result.one())


class RosterView(RecordView[Offering]):
    """With `?household=<number>`, the list is the first step of registering that household."""

    model = Offering
    slug = "rosters"
    title = "Rosters"
    group = Group.REGISTRATIONS
    permission = Permission.USE_FRONT_DESK
    list_template = "registrations/roster_list.html"
    details_template = "registrations/roster_details.html"
    load_options = (joinedload(Offering.branch),)
    ordering = (Offering.starts_at, Offering.id)
    search_columns = (Offering.title,)
    filters = (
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
                "Cancelled": Offering.cancelled_at.is_not(None),
            },
        ),
        BranchFilter(Offering.branch_id),
    )
    actions = (RegisterMember,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        has_roster = IS_PUBLISHED & (Offering.kind != OfferingKind.RENTAL)
        return context.match_branch(Offering.branch_id) & has_roster

    def get_ordering(self, parameters: QueryParams) -> Sequence[SQLColumnExpression[Any]]:
        is_latest_first = parameters.get("when") in ("past", "cancelled")
        return (Offering.ends_at.desc(), Offering.id) if is_latest_first else self.ordering

    async def load_details(self, context: AdminContext, record: Offering) -> dict[str, Any]:
        occurrences = await list_attendance_occurrences(context.session, record)
        page = slice_page(
            occurrences[::-1], context.request.query_params.get("page", ""), OCCURRENCES_PER_PAGE
        )
        return {
            "roster": await load_roster(context.session, record, page.records),
            "occurrence_page": page,
            "offering_url": await _build_offering_url(context, record),
        }

    async def load_list_values(
        self, context: AdminContext, records: Sequence[Offering]
    ) -> dict[str, Any]:
        occupancies = await load_occupancies(context.session, [item.id for item in records])
        form = HouseholdChoiceForm(context.request.query_params)
        await load_scoped_fields(form, context)
        return {
            "rows": [(offering, occupancies[offering.id]) for offering in records],
            "household": form.household.record,
        }

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route(
            "/{record_id:uuid}/exports/roster",
            self.export_roster,
            dependencies=[require_permission(Permission.EXPORT_DATA)],
        )

    async def export_roster(self, context: CurrentContext, record_id: UUID) -> Response:
        export_format = get_export_format(context.request)
        offering = await self.get_record(context, record_id)
        occurrences = await list_attendance_occurrences(context.session, offering)
        roster = await load_roster(context.session, offering, occurrences)
        context.add_audit_entry("Export roster", **identify_record(self, offering))
        await context.session.commit()
        return await create_roster_export(offering, roster, export_format)
