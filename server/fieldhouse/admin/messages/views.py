from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.members.call_lists import list_unreached_persons
from fieldhouse.admin.messages.pages import WriteMessage
from fieldhouse.announcements.models import Announcement


class MessageView(RecordView[Announcement]):
    model = Announcement
    slug = "messages"
    title = "Messages"
    group = Group.MESSAGES
    permission = Permission.SEND_MESSAGES
    list_template = "messages/list.html"
    details_template = "messages/details.html"
    load_options = (joinedload(Announcement.branch),)
    ordering = (Announcement.sent_at.desc(), Announcement.id.desc())
    search_columns = (Announcement.subject, Announcement.audience_name)
    filters = (BranchFilter(Announcement.branch_id),)
    pages = (WriteMessage,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Announcement.branch_id)

    async def load_details(self, context: AdminContext, record: Announcement) -> dict[str, Any]:
        return {
            "persons": await list_unreached_persons(context.session, record.unreached_person_ids)
        }
