from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import (
    LocalDateTimeField,
    MultilineField,
    TextField,
    convert_to_local,
)
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import (
    ListAction,
    RecordAction,
    describe_deletion,
)
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.messages.pages import NotifyMembers
from fieldhouse.announcements.broadcasts import cancel_update_broadcast, revise_unsent_broadcast
from fieldhouse.announcements.models import Announcement
from fieldhouse.branches.models import BranchUpdate
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


class BranchUpdateForm(Form):
    branch_id = BranchField()
    title = TextField("Title", max_length=120)
    body = MultilineField(
        "Message", max_length=5000, description="The first line is the preview in the app."
    )
    posted_at = LocalDateTimeField(
        "Post at", is_required=False, description="Branch time. Leave it empty to post now."
    )
    urgent_until = LocalDateTimeField(
        "Urgent until",
        is_required=False,
        description="Until then, the update is a notice at the top of the app's Home screen.",
    )

    def get_posted_at(self, timezone: str) -> datetime:
        return self.posted_at.get_instant(timezone) if self.posted_at.data else get_current_time()


def _apply_form(context: AdminContext, form: BranchUpdateForm, update: BranchUpdate) -> None:
    branch = context.get_branch(form.branch_id.data)
    form.populate_obj(update)
    update.posted_at = form.get_posted_at(branch.timezone)
    if form.urgent_until.data:
        update.urgent_until = form.urgent_until.get_instant(branch.timezone)
        if update.urgent_until <= update.posted_at:
            raise InvalidInputError(
                {"urgent_until": _("Choose a time after the update is posted.")}
            )


class PostUpdate(ListAction[BranchUpdate, BranchUpdateForm]):
    slug = "new"
    label = "Post update"
    form_class = BranchUpdateForm
    success_message = "Update saved."

    async def submit(self, form: BranchUpdateForm) -> None:
        update = BranchUpdate()
        _apply_form(self.context, form, update)
        await self.add_record(update)


class EditUpdate(RecordAction[BranchUpdate, BranchUpdateForm]):
    slug = "edit"
    label = "Edit update"
    form_class = BranchUpdateForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def get_initial_data(self) -> dict[str, Any]:
        timezone = self.record.branch.timezone
        return await super().get_initial_data() | {
            "posted_at": convert_to_local(self.record.posted_at, timezone),
            "urgent_until": convert_to_local(self.record.urgent_until, timezone),
        }

    async def submit(self, form: BranchUpdateForm) -> None:
        _apply_form(self.context, form, self.record)
        await revise_unsent_broadcast(self.session, self.record)


class DeleteUpdate(RecordAction[BranchUpdate, Form]):
    slug = "delete"
    label = "Delete update"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return describe_deletion(self.record)

    async def submit(self, form: Form) -> None:
        await cancel_update_broadcast(self.session, self.record.id)
        await self.delete_record()


class BranchUpdateView(RecordView[BranchUpdate]):
    model = BranchUpdate
    slug = "updates"
    title = "Updates"
    group = Group.MESSAGES
    permission = Permission.SEND_MESSAGES
    list_template = "branches/update_list.html"
    details_template = "branches/update_details.html"
    load_options = (joinedload(BranchUpdate.branch),)
    ordering = (BranchUpdate.posted_at.desc(), BranchUpdate.id.desc())
    search_columns = (BranchUpdate.title,)
    filters = (BranchFilter(BranchUpdate.branch_id),)
    pages = (PostUpdate,)
    actions = (EditUpdate, NotifyMembers, DeleteUpdate)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(BranchUpdate.branch_id)

    async def load_details(self, context: AdminContext, record: BranchUpdate) -> dict[str, Any]:
        statement = select(Announcement).filter_by(update_id=record.id)
        return {"message": await context.session.scalar(statement)}
