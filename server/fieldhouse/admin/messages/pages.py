"""The forms that preview and send a message."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from wtforms import Form, SelectField

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MultilineField, TextField, create_validators
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.members.call_lists import list_unreached_persons
from fieldhouse.admin.messages.audience_choices import (
    AudienceChoice,
    find_audience_branch_id,
    list_audience_choices,
)
from fieldhouse.announcements.audiences import Reach, calculate_reach, list_deliveries
from fieldhouse.announcements.broadcasts import calculate_branch_reach
from fieldhouse.announcements.models import MAX_BODY_LENGTH, Announcement, AudienceKind
from fieldhouse.announcements.sending import Delivery, send_announcement
from fieldhouse.branches.models import Branch, BranchUpdate
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Person

MAX_SUBJECT_LENGTH = 120
MAX_PREVIEWED_PERSON_COUNT = 20


class TranslationForm(Form):
    spanish_subject = TextField(
        "Subject in Spanish", max_length=MAX_SUBJECT_LENGTH, is_required=False
    )
    spanish_body = MultilineField(
        "Message in Spanish",
        max_length=MAX_BODY_LENGTH,
        is_required=False,
        description="For members who use the app in Spanish. Without it, they get the English.",
    )


class MessageForm(TranslationForm):
    audience = SelectField(
        "To", create_validators(True), description="For one date of a class, start from its roster."
    )
    subject = TextField("Subject", max_length=MAX_SUBJECT_LENGTH)
    body = MultilineField("Message", max_length=MAX_BODY_LENGTH)


@dataclass(frozen=True)
class MessagePlan:
    # Not in the session until it is sent.
    announcement: Announcement
    # Empty for a branch, whose households the worker selects.
    deliveries: list[Delivery]
    reach: Reach
    first_unreached_persons: list[Person]


def _summarize_message(plan: MessagePlan) -> object:
    announcement = plan.announcement
    return (
        announcement.audience_name,
        announcement.subject,
        announcement.body,
        plan.reach.reached_count,
    )


async def _plan_message(
    context: AdminContext, announcement: Announcement, record_id: UUID
) -> MessagePlan:
    announcement.author_name = context.account.name
    if announcement.audience_kind is AudienceKind.BRANCH:
        deliveries = []
        branch = context.get_branch(record_id)
        reach = await calculate_branch_reach(context.session, context.settings, branch)
    else:
        deliveries = await list_deliveries(context.session, announcement.audience_kind, record_id)
        reach = await calculate_reach(context.session, announcement, deliveries)
    if not (reach.reached_count or reach.unreached_person_ids):
        raise InvalidInputError({"audience": _("There is nobody to send this to.")})
    person_ids = reach.unreached_person_ids[:MAX_PREVIEWED_PERSON_COUNT]
    persons = await list_unreached_persons(context.session, person_ids)
    return MessagePlan(announcement, deliveries, reach, persons)


async def _send_message(session: AsyncSession, plan: MessagePlan) -> str:
    """Send or queue the announcement of `plan`, and return the success message."""
    if plan.announcement.audience_kind is AudienceKind.BRANCH:
        plan.announcement.is_pending = True
        session.add(plan.announcement)
        return "Message queued."
    await send_announcement(session, plan.announcement, plan.deliveries)
    return "Message sent."


class WriteMessage(ListAction[Announcement, MessageForm]):
    slug = "new"
    label = "New message"
    submit_label = "Send message"
    form_class = MessageForm
    template = "messages/new_form.html"
    # Assigned by create_form.
    branch: Branch
    choices_by_key: dict[str, AudienceChoice]

    def __init__(self, context: AdminContext, view: RecordView[Announcement]) -> None:
        super().__init__(context, view)
        self.requested_key = context.request.query_params.get("audience", "")
        # A link that names an audience opens at the audience's branch.
        self.uses_selected_branch = not self.requested_key

    @cached_property
    def preview(self) -> Preview[MessageForm, MessagePlan]:
        return Preview(self.create_plan, _summarize_message)

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def create_form(self, form_data: FormData | None) -> MessageForm:
        audience_branch_id = await find_audience_branch_id(self.context, self.requested_key)
        self.branch = self.context.get_selected_branch(default_id=audience_branch_id)
        choices = await list_audience_choices(self.session, self.branch, self.requested_key)
        self.choices_by_key = {choice.key: choice for choice in choices}
        options = [(choice.key, choice.label) for choice in choices]
        form = MessageForm(form_data, audience=self.requested_key)
        form.audience.choices = [("", "Choose…"), *options]
        return form

    async def create_plan(self, form: MessageForm) -> MessagePlan:
        values: dict[str, Any] = form.data
        choice = self.choices_by_key[values.pop("audience")]
        announcement = Announcement(
            branch_id=self.branch.id,
            audience_kind=choice.kind,
            audience_name=choice.name,
            **values,
        )
        return await _plan_message(self.context, announcement, choice.record_id)

    async def submit(self, form: MessageForm) -> None:
        self.success_message = await _send_message(self.session, self.preview.plan)
        await self.add_record(self.preview.plan.announcement)


class NotifyMembers(RecordAction[BranchUpdate, TranslationForm]):
    slug = "notify"
    label = "Notify members"
    submit_label = "Send message"
    form_class = TranslationForm
    template = "messages/form.html"
    is_in_header = False

    @cached_property
    def preview(self) -> Preview[TranslationForm, MessagePlan]:
        return Preview(self.create_plan, _summarize_message, self.lock_plan)

    async def create_plan(self, form: TranslationForm) -> MessagePlan:
        update = self.record
        if await self.session.scalar(select(Announcement.id).filter_by(update_id=update.id)):
            raise ConflictError("already_notified", _("This update already has a message."))
        announcement = Announcement(
            branch_id=update.branch_id,
            audience_kind=AudienceKind.BRANCH,
            audience_name=self.context.get_branch(update.branch_id).name,
            update_id=update.id,
            subject=update.title,
            body=update.body,
            sent_at=max(update.posted_at, get_current_time()),
            **form.data,
        )
        return await _plan_message(self.context, announcement, update.branch_id)

    async def lock_plan(self, form: TranslationForm) -> None:
        await lock_for_edit(self.session, self.record)

    async def submit(self, form: TranslationForm) -> None:
        self.success_message = await _send_message(self.session, self.preview.plan)
