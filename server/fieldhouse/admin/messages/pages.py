"""The forms that preview and send a message."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select
from starlette.datastructures import FormData
from wtforms import Form, SelectField

from fieldhouse.admin.core.fields import MultilineField, TextField, create_validators
from fieldhouse.admin.core.form_page import FormT
from fieldhouse.admin.core.preview_page import PreviewPage
from fieldhouse.admin.core.record_pages import CreatePage, RecordAction
from fieldhouse.admin.members.call_lists import list_unreached_persons
from fieldhouse.admin.messages.audience_choices import (
    AudienceChoice,
    format_choice,
    list_audience_choices,
)
from fieldhouse.announcements.audiences import Reach, calculate_reach, list_deliveries
from fieldhouse.announcements.broadcasts import calculate_branch_reach
from fieldhouse.announcements.models import MAX_BODY_LENGTH, Announcement, AudienceKind
from fieldhouse.announcements.sending import Delivery, send_announcement
from fieldhouse.branches.models import BranchUpdate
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


class MessagePage(PreviewPage[FormT, MessagePlan]):
    template = "messages/form.html"
    submit_label = "Send message"

    def summarize_plan(self, plan: MessagePlan) -> object:
        announcement = plan.announcement
        return (
            announcement.audience_name,
            announcement.subject,
            announcement.body,
            plan.reach.reached_count,
        )

    async def plan_message(self, announcement: Announcement, record_id: UUID) -> MessagePlan:
        announcement.author_name = self.context.account.name
        if announcement.audience_kind is AudienceKind.BRANCH:
            deliveries = []
            branch = self.context.get_branch(record_id)
            reach = await calculate_branch_reach(self.session, self.context.settings, branch)
        else:
            deliveries = await list_deliveries(self.session, announcement.audience_kind, record_id)
            reach = await calculate_reach(self.session, announcement, deliveries)
        if not (reach.reached_count or reach.unreached_person_ids):
            raise InvalidInputError({"audience": _("There is nobody to send this to.")})
        person_ids = reach.unreached_person_ids[:MAX_PREVIEWED_PERSON_COUNT]
        persons = await list_unreached_persons(self.session, person_ids)
        return MessagePlan(announcement, deliveries, reach, persons)

    async def send_message(self) -> Announcement:
        announcement = self.plan.announcement
        if announcement.audience_kind is AudienceKind.BRANCH:
            announcement.is_pending = True
            self.session.add(announcement)
            self.success_message = "Message queued."
        else:
            await send_announcement(self.session, announcement, self.plan.deliveries)
            self.success_message = "Message sent."
        return announcement


class WriteMessage(MessagePage[MessageForm], CreatePage[Announcement, MessageForm]):
    label = "New message"
    form_class = MessageForm
    # Assigned by create_form.
    choices_by_key: dict[str, AudienceChoice]

    async def create_form(self, form_data: FormData | None) -> MessageForm:
        requested_key = self.context.request.query_params.get("audience", "")
        choices = await list_audience_choices(self.context, requested_key)
        self.choices_by_key = {choice.key: choice for choice in choices}
        options = [(choice.key, format_choice(self.context, choice)) for choice in choices]
        form = MessageForm(form_data, audience=requested_key)
        form.audience.choices = [("", "Choose…"), *options]
        return form

    async def create_plan(self, form: MessageForm) -> MessagePlan:
        values: dict[str, Any] = form.data
        choice = self.choices_by_key[values.pop("audience")]
        announcement = Announcement(
            branch_id=choice.branch_id,
            audience_kind=choice.kind,
            audience_name=choice.name,
            **values,
        )
        return await self.plan_message(announcement, choice.record_id)

    async def lock_plan(self, form: MessageForm) -> None:
        """Take no lock: a message changes no registration."""

    async def create_record(self, form: MessageForm) -> Announcement:
        return await self.send_message()


class NotifyMembers(MessagePage[TranslationForm], RecordAction[BranchUpdate, TranslationForm]):
    slug = "notify"
    label = "Notify members"
    form_class = TranslationForm
    is_in_header = False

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
        return await self.plan_message(announcement, update.branch_id)

    async def lock_plan(self, form: TranslationForm) -> None:
        await lock_for_edit(self.session, self.record)

    async def submit(self, form: TranslationForm) -> None:
        await self.send_message()
