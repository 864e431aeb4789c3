from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload
from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.choice_fields import EnumField, RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.fields import MultilineField
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.admin.core.views import RecordView
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.errors import InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.incidents.follow_up import record_follow_up
from fieldhouse.incidents.guardian_summaries import MAX_SUMMARY_LENGTH, list_summaries, send_summary
from fieldhouse.incidents.involvement import load_involvement
from fieldhouse.incidents.models import Incident, IncidentPhoto, IncidentStatus
from fieldhouse.uploads.storage import serve_upload

IS_UNRESOLVED = Incident.status.in_([IncidentStatus.OPEN, IncidentStatus.IN_REVIEW])


class FollowUpForm(Form):
    status = EnumField("Status", IncidentStatus)
    text = MultilineField(
        "Note", is_required=False, description="The branch's staff can read it in the app."
    )


class FollowUp(RecordAction[Incident, FollowUpForm]):
    slug = "follow-up"
    label = "Follow up"
    submit_label = "Save follow-up"
    form_class = FollowUpForm
    success_message = "Follow-up saved."
    is_edit = True

    def describe_change(self, form: FollowUpForm) -> str:
        return f"Status: {format_label(form.status.data)}"

    async def submit(self, form: FollowUpForm) -> None:
        if form.status.data is self.record.status and not form.text.data:
            raise InvalidInputError({"text": _("Write a note or change the status.")})
        await record_follow_up(
            self.session,
            incident=self.record,
            author_id=None,
            author_name=self.context.account.name,
            text=form.text.data,
            status=form.status.data,
        )


class SummaryForm(Form):
    person_id = RecordField("Child")
    text = MultilineField(
        "Summary",
        max_length=MAX_SUMMARY_LENGTH,
        description="Guardians read this text, never the report or its notes. Name nobody else.",
    )


class SendSummary(RecordAction[Incident, SummaryForm]):
    slug = "summary"
    label = "Send summary to guardians"
    form_class = SummaryForm
    success_message = "Summary sent."
    is_in_header = False

    async def get_initial_data(self) -> dict[str, Any]:
        involvement = await load_involvement(self.session, self.record)
        for person in involvement.persons:
            if str(person.id) == self.context.request.query_params.get("child"):
                return {"person_id": person.id, "text": involvement.draft_summary(person)}
        return {}

    async def prepare_form(self, form: SummaryForm) -> None:
        involvement = await load_involvement(self.session, self.record)
        children = [person for person in involvement.persons if involvement.is_child(person)]
        form.person_id.set_choices(create_record_choices(children))

    async def submit(self, form: SummaryForm) -> None:
        await send_summary(
            self.session,
            incident=self.record,
            person_id=form.person_id.data,
            text=form.text.data,
            actor=FRONT_DESK_ACTOR,
        )


class IncidentView(RecordView[Incident]):
    model = Incident
    slug = "incidents"
    title = "Incidents"
    group = Group.STAFF
    permission = Permission.READ_INCIDENTS
    list_template = "staff/incident_list.html"
    details_template = "staff/incident_details.html"
    load_options = (
        joinedload(Incident.branch),
        joinedload(Incident.reporter).joinedload(User.person),
        joinedload(Incident.occurrence).joinedload(Occurrence.offering),
    )
    ordering = (Incident.occurred_at.desc(), Incident.id.desc())
    filters = (
        ConditionFilter(
            "Status", {"Open": IS_UNRESOLVED, "Closed": Incident.status == IncidentStatus.CLOSED}
        ),
        BranchFilter(Incident.branch_id),
    )
    actions = (FollowUp, SendSummary)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Incident.branch_id)

    async def load_details(self, context: AdminContext, record: Incident) -> dict[str, Any]:
        await context.session.refresh(record, ["notes", "photos"])
        return {
            "involvement": await load_involvement(context.session, record),
            "summaries": await list_summaries(context.session, record.id),
        }

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/{record_id:uuid}/photos/{upload_id:uuid}", self.serve_photo)

    async def serve_photo(
        self, context: CurrentContext, record_id: UUID, upload_id: UUID
    ) -> Response:
        incident = await self.get_record(context, record_id)
        photo = await context.session.get(
            IncidentPhoto, (incident.id, upload_id), options=[joinedload(IncidentPhoto.upload)]
        )
        if photo is None:
            raise NotFoundError
        return serve_upload(context.settings, photo.upload)
