"""Publishing and deleting drafts, one at a time or in bulk."""

from datetime import datetime
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from starlette.responses import Response
from wtforms import Form
from wtforms.validators import DataRequired

from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id, create_record_choices
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.fields import LocalDateTimeField
from fieldhouse.admin.core.form_page import FORM_METHODS
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_local_datetime
from fieldhouse.admin.core.urls import BASE_PATH
from fieldhouse.admin.core.views import View
from fieldhouse.admin.timetable.branch_page import BranchPage
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.catalog.publication import is_published
from fieldhouse.timetable.drafts import (
    delete_unpublished_listings,
    list_unpublished_listings,
    publish_listings,
)


class PublicationForm(Form):
    publishes_at = LocalDateTimeField(
        "Publish at", is_required=False, description="Branch time. Leave it empty to publish now."
    )

    def get_publishing_time(self, timezone: str) -> datetime | None:
        return self.publishes_at.get_instant(timezone) if self.publishes_at.data else None

    def describe_result(self, timezone: str) -> str:
        publishes_at = self.get_publishing_time(timezone)
        if publishes_at is None:
            return "Published in the app."
        return f"Set to publish on {format_local_datetime(publishes_at, timezone)}."


class PublishListing(RecordAction[Offering | ClassSeries, PublicationForm]):
    slug = "publish"
    label = "Publish"
    form_class = PublicationForm

    def is_available(self) -> bool:
        return not is_published(self.record)

    async def submit(self, form: PublicationForm) -> None:
        branch = self.record.branch
        await publish_listings(
            self.session,
            branch_id=branch.id,
            listing_ids=[self.record.id],
            publishes_at=form.get_publishing_time(branch.timezone),
        )
        self.success_message = form.describe_result(branch.timezone)


class DeleteDraft(RecordAction[Offering | ClassSeries, Form]):
    slug = "delete"
    label = "Delete draft"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def is_available(self) -> bool:
        return not is_published(self.record)

    def get_description(self) -> str:
        return f"Delete “{self.record}” and free its rooms? This can't be undone."

    async def submit(self, form: Form) -> None:
        await delete_unpublished_listings(
            self.session, branch_id=self.record.branch_id, listing_ids=[self.record.id]
        )
        self.return_url = self.view.url


class DraftSelectionForm(PublicationForm):
    listing_ids = CheckboxesField(
        "Drafts", [DataRequired("Select at least one draft.")], coerce=coerce_id
    )

    def describe_selection(self) -> str:
        return f"{len(self.listing_ids.data)} selected"


class PublishDrafts(BranchPage[DraftSelectionForm]):
    label = "Publish drafts"
    submit_label = "Publish selected"
    form_class = DraftSelectionForm
    template = "timetable/drafts.html"

    async def get_initial_data(self) -> dict[str, Any]:
        listings = await list_unpublished_listings(self.session, self.branch.id)
        return {"listing_ids": [item.id for item in listings if item.is_draft]}

    async def prepare_form(self, form: DraftSelectionForm) -> None:
        listings = await list_unpublished_listings(self.session, self.branch.id)
        form.listing_ids.set_choices(create_record_choices(listings))

    async def load_template_values(self) -> dict[str, Any]:
        return {"listings": await list_unpublished_listings(self.session, self.branch.id)}

    async def submit(self, form: DraftSelectionForm) -> None:
        self.audit_entry.details = form.describe_selection()
        await publish_listings(
            self.session,
            branch_id=self.branch.id,
            listing_ids=form.listing_ids.data,
            publishes_at=form.get_publishing_time(self.branch.timezone),
        )
        self.success_message = form.describe_result(self.branch.timezone)
        self.return_url = build_drafts_url(self.branch.id)


class DeleteDrafts(BranchPage[DraftSelectionForm]):
    label = "Delete drafts"
    submit_label = "Delete selected"
    form_class = DraftSelectionForm
    template = "timetable/drafts.html"
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return "Deleting a draft frees its rooms. This can't be undone."

    async def prepare_form(self, form: DraftSelectionForm) -> None:
        listings = await list_unpublished_listings(self.session, self.branch.id)
        form.listing_ids.set_choices(create_record_choices(listings))
        del form["publishes_at"]

    async def load_template_values(self) -> dict[str, Any]:
        return {"listings": await list_unpublished_listings(self.session, self.branch.id)}

    async def submit(self, form: DraftSelectionForm) -> None:
        self.audit_entry.details = form.describe_selection()
        await delete_unpublished_listings(
            self.session, branch_id=self.branch.id, listing_ids=form.listing_ids.data
        )
        self.return_url = build_drafts_url(self.branch.id)


def build_drafts_url(branch_id: UUID) -> str:
    return f"{BASE_PATH}/{DraftView.slug}?branch={branch_id}"


class DraftView(View):
    slug = "drafts"
    title = "Drafts"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("", self.serve_publication, methods=FORM_METHODS)
        router.add_api_route("/delete", self.serve_deletion, methods=FORM_METHODS)

    async def serve_publication(self, context: CurrentContext) -> Response:
        return await PublishDrafts(context).handle_request()

    async def serve_deletion(self, context: CurrentContext) -> Response:
        return await DeleteDrafts(context).handle_request()
