from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import defer
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.status.summary import load_status_summary
from fieldhouse.mail.models import OutboxMessage

_IS_UNDELIVERABLE = OutboxMessage.failed_at.is_not(None)
_WITHOUT_ATTACHMENT = defer(OutboxMessage.attachment_pdf)


class ResendMail(ListAction[OutboxMessage, Form]):
    slug = "resend"
    label = "Send all again"
    form_class = Form
    success_message = "The mail is waiting to be sent again."

    def get_description(self) -> str:
        return (
            "Every undeliverable mail is sent again to the same address. Do this after fixing a"
            " problem with the mail server."
        )

    async def submit(self, form: Form) -> None:
        statement = select(OutboxMessage).where(_IS_UNDELIVERABLE).options(_WITHOUT_ATTACHMENT)
        for message in await self.session.scalars(statement.with_for_update(skip_locked=True)):
            message.restart_delivery()


class DiscardMail(ListAction[OutboxMessage, Form]):
    slug = "discard"
    label = "Discard all"
    form_class = Form
    success_message = "Undeliverable mail discarded."
    is_destructive = True

    def get_description(self) -> str:
        return "Discard every undeliverable mail? This can't be undone."

    async def submit(self, form: Form) -> None:
        await self.session.execute(delete(OutboxMessage).where(_IS_UNDELIVERABLE))


class SystemStatusView(RecordView[OutboxMessage]):
    model = OutboxMessage
    slug = "status"
    title = "System status"
    group = Group.SETUP
    # Mail belongs to no branch.
    permission = Permission.MANAGE_INSTALLATION
    list_template = "status/page.html"
    load_options = (_WITHOUT_ATTACHMENT,)
    ordering = (OutboxMessage.failed_at.desc(), OutboxMessage.id)
    pages = (ResendMail, DiscardMail)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return _IS_UNDELIVERABLE

    async def load_list_values(
        self, context: AdminContext, records: Sequence[OutboxMessage]
    ) -> dict[str, Any]:
        return {"status": await load_status_summary(context.session)}
