from datetime import date
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, true
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.exports import ExportFormat, create_export_response
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import redirect_to
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.member_import.mapping_page import VALUE_STEP_PARAMETER, MapFile
from fieldhouse.admin.member_import.pages import (
    ConfirmImport,
    DiscardImport,
    InviteImportedAdults,
    UploadMemberFile,
)
from fieldhouse.member_import.columns import TEMPLATE_COLUMNS
from fieldhouse.member_import.models import MemberImport


class MemberImportView(RecordView[MemberImport]):
    model = MemberImport
    slug = "member-import"
    title = "Member import"
    group = Group.MEMBERS
    permission = Permission.MANAGE_BRANCH
    list_template = "member_import/list.html"
    details_template = "member_import/details.html"
    ordering = (MemberImport.created_at.desc(), MemberImport.id.desc())
    pages = (UploadMemberFile,)
    actions = (ConfirmImport, MapFile, InviteImportedAdults, DiscardImport)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        if context.account.has_all_branches:
            return true()
        branch_ids = [branch.id for branch in context.branches]
        is_in_scope: ColumnElement[bool] = MemberImport.branch_ids.contained_by(branch_ids)
        return is_in_scope

    def get_branch_id(self, record: MemberImport) -> UUID | None:
        return record.branch_ids[0] if record.branch_ids else None

    async def load_details(self, context: AdminContext, record: MemberImport) -> dict[str, Any]:
        return {"parse_date": date.fromisoformat}

    async def show_details(self, context: CurrentContext, record_id: UUID) -> Response:
        if VALUE_STEP_PARAMETER in context.request.query_params:
            page = MapFile(context, self, await self.get_record(context, record_id))
            if page.is_available() and await page.has_unknown_values():
                url = build_record_url(self.slug, record_id, page.slug)
                return redirect_to(f"{url}?{VALUE_STEP_PARAMETER}=1")
        return await super().show_details(context, record_id)

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/exports/template", self.download_template)

    async def download_template(self) -> Response:
        return await create_export_response("members", TEMPLATE_COLUMNS, [], ExportFormat.CSV)
