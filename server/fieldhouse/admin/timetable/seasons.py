from collections.abc import Sequence
from functools import cached_property

from fastapi import APIRouter
from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.form_page import FORM_METHODS
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import View
from fieldhouse.admin.timetable.branch_page import BranchPage
from fieldhouse.admin.timetable.copy_previews import (
    CopyPreview,
    create_copy_preview,
    save_selected_copies,
)
from fieldhouse.timetable.copying.plans import CopyRequest
from fieldhouse.timetable.copying.requests import build_season_requests


class SeasonForm(Form):
    first_date = DateField("Copy from")
    last_date = DateField("Through")
    new_first_date = DateField(
        "New season starts", description="Everything keeps its weekday and time."
    )


class CopySeason(BranchPage[SeasonForm]):
    label = "Copy a season"
    submit_label = "Save as drafts"
    form_class = SeasonForm
    template = "timetable/season_form.html"

    @cached_property
    def preview(self) -> CopyPreview[SeasonForm]:
        return create_copy_preview(self.context, self.branch.id, self.build_requests)

    async def build_requests(self, form: SeasonForm) -> Sequence[CopyRequest]:
        return await build_season_requests(self.session, self.branch, **form.data)

    async def submit(self, form: SeasonForm) -> None:
        await save_selected_copies(self, self.preview, self.branch)


class SeasonView(View):
    slug = "seasons"
    title = "Copy a season"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("", self.serve_form, methods=FORM_METHODS)

    async def serve_form(self, context: CurrentContext) -> Response:
        return await CopySeason(context).handle_request()
