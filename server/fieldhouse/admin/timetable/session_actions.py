"""Actions on one session, which can extend to the later ones of its class or program."""

from dataclasses import asdict
from enum import StrEnum
from typing import Any, TypeVar

from sqlalchemy import select
from wtforms import RadioField

from fieldhouse.admin.billing.refunds import send_and_report_refunds
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_local_datetime
from fieldhouse.admin.timetable.field_groups import (
    BranchForm,
    CancellationForm,
    MeetingFields,
    StaffFields,
    create_capacity_field,
)
from fieldhouse.catalog.models import Occurrence, OfferingKind, StaffAssignment
from fieldhouse.core.clock import get_local_date
from fieldhouse.timetable.cancellation import cancel_class_dates, cancel_program_meeting
from fieldhouse.timetable.locking import is_changeable
from fieldhouse.timetable.meeting_changes import change_meetings
from fieldhouse.timetable.patterns import get_meeting_details
from fieldhouse.timetable.staffing import assign_staff


class Scope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class ScopeForm(BranchForm):
    scope = RadioField(
        "Apply to",
        choices=[(Scope.SINGLE, "Only this date"), (Scope.FOLLOWING, "This and all later dates")],
        default=Scope.SINGLE,
    )

    @property
    def includes_following(self) -> bool:
        return self.data.get("scope") == Scope.FOLLOWING


ScopeFormT = TypeVar("ScopeFormT", bound=ScopeForm)


class SessionAction(RecordAction[Occurrence, ScopeFormT]):
    template = "timetable/session_form.html"
    # A rental changes only through its request.
    kinds: tuple[OfferingKind, ...] = (OfferingKind.CLASS, OfferingKind.PROGRAM, OfferingKind.EVENT)
    # The kinds for which the form offers to include the later dates.
    repeating_kinds: tuple[OfferingKind, ...] = (OfferingKind.CLASS, OfferingKind.PROGRAM)

    @property
    def timezone(self) -> str:
        return self.record.offering.branch.timezone

    def is_available(self) -> bool:
        return self.record.offering.kind in self.kinds and is_changeable(self.record)

    def describe_change(self, form: ScopeFormT) -> str:
        start_time = format_local_datetime(self.record.starts_at, self.timezone)
        return f"{start_time} and all later dates" if form.includes_following else start_time

    async def get_initial_data(self) -> dict[str, Any]:
        return {"scope": self.context.request.query_params.get("scope", Scope.SINGLE)}

    async def prepare_form(self, form: ScopeFormT) -> None:
        await form.load_choices(self.session, self.record.offering.branch_id)
        if self.record.offering.kind not in self.repeating_kinds:
            del form["scope"]


class SessionForm(ScopeForm, MeetingFields):
    day = DateField("Date")
    capacity = create_capacity_field()


class ChangeSession(SessionAction[SessionForm]):
    slug = "edit"
    label = "Change session"
    submit_label = "Save changes"
    form_class = SessionForm
    success_message = "Changes saved."

    def get_description(self) -> str:
        return "Everyone who is signed up or waiting is told of a new time, room or instructor."

    async def get_initial_data(self) -> dict[str, Any]:
        return await super().get_initial_data() | {
            **asdict(get_meeting_details(self.record, self.timezone)),
            "day": get_local_date(self.record.starts_at, self.timezone),
            "capacity": self.record.offering.capacity,
        }

    async def prepare_form(self, form: SessionForm) -> None:
        form.scope.description = "Later dates receive only what you change here."
        await super().prepare_form(form)
        if self.record.offering.kind is not OfferingKind.CLASS:
            del form["capacity"]

    async def submit(self, form: SessionForm) -> None:
        await change_meetings(
            self.session,
            occurrence_id=self.record.id,
            meeting=form.get_meeting(),
            day=form.day.data,
            capacity=form.data.get("capacity"),
            include_following=form.includes_following,
        )


class StaffAssignmentForm(ScopeForm, StaffFields):
    pass


class AssignStaff(SessionAction[StaffAssignmentForm]):
    slug = "assign-staff"
    label = "Assign staff"
    form_class = StaffAssignmentForm
    success_message = "Staff saved."

    async def get_initial_data(self) -> dict[str, Any]:
        user_ids = await self.session.scalars(
            select(StaffAssignment.user_id).filter_by(occurrence_id=self.record.id)
        )
        return await super().get_initial_data() | {"staff_user_ids": list(user_ids)}

    async def submit(self, form: StaffAssignmentForm) -> None:
        await assign_staff(
            self.session,
            occurrence_id=self.record.id,
            user_ids=form.staff_user_ids.data,
            include_following=form.includes_following,
        )


class SessionCancellationForm(ScopeForm, CancellationForm):
    pass


class CancelClass(SessionAction[SessionCancellationForm]):
    slug = "cancel-class"
    label = "Cancel class"
    form_class = SessionCancellationForm
    success_message = "Class cancelled. Everyone in it has been told."
    is_destructive = True
    kinds = (OfferingKind.CLASS,)

    def get_description(self) -> str:
        return "Everyone who is booked or waiting is told. This can't be undone."

    async def submit(self, form: SessionCancellationForm) -> None:
        refunds = await cancel_class_dates(
            self.session,
            occurrence_id=self.record.id,
            reason=form.reason.data,
            include_following=form.includes_following,
        )
        await send_and_report_refunds(self.context, refunds)


class CancelMeeting(SessionAction[SessionCancellationForm]):
    slug = "cancel-meeting"
    label = "Cancel meeting"
    form_class = SessionCancellationForm
    success_message = "Meeting cancelled. Everyone in the program has been told."
    is_destructive = True
    kinds = (OfferingKind.PROGRAM,)
    repeating_kinds = ()

    def get_description(self) -> str:
        return (
            "Everyone is told and stays signed up for the other meetings, so nothing is refunded. "
            "To make up for it, add a meeting on the program's page, or refund part of each "
            "registration's invoice."
        )

    async def submit(self, form: SessionCancellationForm) -> None:
        await cancel_program_meeting(
            self.session, occurrence_id=self.record.id, reason=form.reason.data
        )
