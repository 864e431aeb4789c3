"""The lists and details of programs and events."""

from collections.abc import Sequence
from typing import Any, ClassVar
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import joinedload, selectinload
from starlette.responses import Response

from fieldhouse.admin.billing.program_prices import EditPriceRules, load_price_rule_values
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.timetable.artwork import ChooseArtwork, describe_motif
from fieldhouse.admin.timetable.copy_actions import (
    DuplicateListing,
    RepeatAtOtherTimes,
    RepeatWeekly,
)
from fieldhouse.admin.timetable.drafts import DeleteDraft, PublishListing
from fieldhouse.admin.timetable.offering_pages import (
    AddOccurrences,
    AddOffering,
    CancelOffering,
    EditOffering,
    RemovePhoto,
    UploadPhoto,
)
from fieldhouse.admin.timetable.queries import (
    list_admitted_membership_types,
    list_occurrence_rows,
    load_occupancies,
)
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.occurrence_summaries import summarize_occurrences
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

    model = Offering
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/offering_list.html"
    details_template = "timetable/offering_details.html"
    load_options = (
        joinedload(Offering.branch),
        joinedload(Offering.photo),
        selectinload(Offering.forms),
    )
    ordering = (Offering.starts_at, Offering.id)
    search_columns = (Offering.title,)
    filters = (
        ConditionFilter("Status", _STATUS_CONDITIONS),
        BranchFilter(Offering.branch_id),
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return and_(Offering.kind == self.kind, context.match_branch(Offering.branch_id))

    async def load_list_values(
        self, context: AdminContext, records: Sequence[Offering]
    ) -> dict[str, Any]:
        offering_ids = [offering.id for offering in records]
        occupancies = await load_occupancies(context.session, offering_ids)
        summaries = await summarize_occurrences(context.session, offering_ids)
        return {"rows": [(item, occupancies[item.id], summaries[item.id]) for item in records]}

    async def load_details(self, context: AdminContext, record: Offering) -> dict[str, Any]:
        return {
            "rows": await list_occurrence_rows(
                context.session, Occurrence.offering_id == record.id
            ),
            "membership_types": await list_admitted_membership_types(context.session, record),
            "motif_label": describe_motif(record),
            **await load_price_rule_values(context.session, record),
        }

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/{record_id:uuid}/files/photo", self.serve_photo)

    async def serve_photo(self, context: CurrentContext, record_id: UUID) -> Response:
        offering = await self.get_record(context, record_id)
        if offering.photo is None:
            raise NotFoundError
        return serve_upload(context.settings, offering.photo)


class ProgramView(OfferingView):
    kind = OfferingKind.PROGRAM
    slug = "programs"
    title = "Programs"
    pages = (AddOffering,)
    actions = (
        PublishListing,
        EditOffering,
        EditPriceRules,
        DuplicateListing,
        RepeatWeekly,
        RepeatAtOtherTimes,
        AddOccurrences,
        ChooseArtwork,
        UploadPhoto,
        RemovePhoto,
        CancelOffering,
        DeleteDraft,
    )


class EventView(OfferingView):
    kind = OfferingKind.EVENT
    slug = "events"
    title = "Events"
    pages = (AddOffering,)
    actions = (
        PublishListing,
        EditOffering,
        DuplicateListing,
        UploadPhoto,
        RemovePhoto,
        CancelOffering,
        DeleteDraft,
    )
