"""Actions on one occurrence, which can extend to the later ones of its class or program."""

from collections.abc import Sequence
from dataclasses import asdict
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form, RadioField

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_local_datetime
from fieldhouse.admin.timetable.field_groups import (
    CancellationForm,
    OccurrenceFields,
    StaffFields,
    create_capacity_field,
)
from fieldhouse.catalog.models import Occurrence, OfferingKind, StaffAssignment
from fieldhouse.core.clock import get_local_date
from fieldhouse.timetable.locking import (
    is_changeable,
    list_remaining_class_date_ids,
    lock_occurrences,
)
from fieldhouse.timetable.occurrence_cancellation import (
    cancel_class_dates,
    cancel_program_occurrence,
)
from fieldhouse.timetable.occurrence_changes import change_occurrences
from fieldhouse.timetable.patterns import get_occurrence_details
from fieldhouse.timetable.staffing import assign_staff


class Scope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class ScopeForm(Form):
    scope = RadioField(
        "Apply to",
        choices=[(Scope.SINGLE, "Only this date"), (Scope.FOLLOWING, "This and all later dates")],
        default=Scope.SINGLE,
    )

    @property
    def includes_following(self) -> bool:
        return self.data.get("scope") == Scope.FOLLOWING


def is_editable(occurrence: Occurrence) -> bool:
    """Return False for a rental's occurrence, which only its registration changes."""
    return occurrence.offering.kind is not OfferingKind.RENTAL and is_changeable(occurrence)


def _get_initial_scope(context: AdminContext) -> str:
    return context.request.query_params.get("scope", Scope.SINGLE)


def describe_dates(occurrence: Occurrence, *, includes_following: bool) -> str:
    start_time = format_local_datetime(occurrence.starts_at, occurrence.offering.branch.timezone)
    return f"{start_time} and all later dates" if includes_following else start_time


async def list_scope_offering_ids(
    session: AsyncSession, occurrence: Occurrence, form: ScopeForm
) -> Sequence[UUID]:
    series_id = occurrence.offering.series_id
    if form.includes_following and series_id is not None:
        return await list_remaining_class_date_ids(session, series_id)
    return [occurrence.offering_id]


class OccurrenceForm(ScopeForm, OccurrenceFields):
    day = DateField("Date")
    capacity = create_capacity_field()


class ChangeOccurrence(RecordAction[Occurrence, OccurrenceForm]):
    slug = "edit"
    label = "Change session"
    form_class = OccurrenceForm
    template = "timetable/occurrence_form.html"
    permission = Permission.MANAGE_CATALOG
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def is_available(self) -> bool:
        return is_editable(self.record)

    def describe_change(self, form: OccurrenceForm) -> str:
        return describe_dates(self.record, includes_following=form.includes_following)

    def get_description(self) -> str:
        return "Everyone who is signed up or waiting is told of a new time, room or instructor."

    async def get_initial_data(self) -> dict[str, Any]:
        timezone = self.record.offering.branch.timezone
        details = get_occurrence_details(self.record, timezone)
        end_date = get_local_date(self.record.ends_at, timezone)
        return {
            "scope": _get_initial_scope(self.context),
            **asdict(details),
            "end_date": end_date if details.end_day_offset else None,
            "day": get_local_date(self.record.starts_at, timezone),
            "capacity": self.record.offering.capacity,
        }

    async def prepare_form(self, form: OccurrenceForm) -> None:
        form.scope.description = (
            "Later dates receive only what you change here. "
            "If you change nothing, they receive what is different about this date."
        )
        await form.load_choices(self.session, self.record.offering.branch_id)
        if self.record.offering.kind is OfferingKind.EVENT:
            del form["scope"]
        if self.record.offering.kind is OfferingKind.CLASS:
            del form["end_date"]
        else:
            del form["capacity"]

    async def lock_parents(self, form: OccurrenceForm) -> None:
        await lock_occurrences(
            self.session, self.record.id, include_following=form.includes_following
        )

    async def list_offering_ids(self, form: OccurrenceForm) -> Sequence[UUID]:
        return await list_scope_offering_ids(self.session, self.record, form)

    async def submit(self, form: OccurrenceForm) -> None:
        result = await change_occurrences(
            self.session,
            occurrence_id=self.record.id,
            details=form.get_occurrence_details(form.day.data),
            day=form.day.data,
            capacity=form.data.get("capacity"),
            include_following=form.includes_following,
        )
        if not result.has_changes:
            self.success_message = "Nothing needed changing."
        elif result.has_remaining_overrides:
            self.success_message += (
                " This date's earlier changes still apply only to it. To pass them on, save it"
                " for all later dates again."
            )


class StaffAssignmentForm(ScopeForm, StaffFields):
    pass


class AssignStaff(RecordAction[Occurrence, StaffAssignmentForm]):
    slug = "assign-staff"
    label = submit_label = "Assign staff"
    form_class = StaffAssignmentForm
    success_message = "Staff saved."
    template = "timetable/occurrence_form.html"
    permission = Permission.MANAGE_CATALOG
    submit_label = "Save changes"
    is_edit = True

    def is_available(self) -> bool:
        return is_editable(self.record)

    def describe_change(self, form: StaffAssignmentForm) -> str:
        return describe_dates(self.record, includes_following=form.includes_following)

    async def get_initial_data(self) -> dict[str, Any]:
        user_ids = await self.session.scalars(
            select(StaffAssignment.user_id).filter_by(occurrence_id=self.record.id)
        )
        return {"scope": _get_initial_scope(self.context), "staff_user_ids": list(user_ids)}

    async def prepare_form(self, form: StaffAssignmentForm) -> None:
        await form.load_choices(self.session, self.record.offering.branch_id)
        if self.record.offering.kind is OfferingKind.EVENT:
            del form["scope"]

    async def lock_parents(self, form: StaffAssignmentForm) -> None:
        await lock_occurrences(
            self.session, self.record.id, include_following=form.includes_following
        )

    async def list_offering_ids(self, form: StaffAssignmentForm) -> Sequence[UUID]:
        return await list_scope_offering_ids(self.session, self.record, form)

    async def submit(self, form: StaffAssignmentForm) -> None:
        await assign_staff(
            self.session,
            occurrence_id=self.record.id,
            user_ids=form.staff_user_ids.data,
            include_following=form.includes_following,
        )


class ClassCancellationForm(ScopeForm, CancellationForm):
    pass


class CancelClass(RecordAction[Occurrence, ClassCancellationForm]):
    slug = "cancel-class"
    label = "Cancel class"
    form_class = ClassCancellationForm
    refund_permission = Permission.MANAGE_CATALOG
    success_message = "Class cancelled."
    is_destructive = True
    template = "timetable/occurrence_form.html"
    permission = Permission.MANAGE_CATALOG

    def is_available(self) -> bool:
        return self.record.offering.kind is OfferingKind.CLASS and is_changeable(self.record)

    def describe_change(self, form: ClassCancellationForm) -> str:
        return describe_dates(self.record, includes_following=form.includes_following)

    async def get_initial_data(self) -> dict[str, Any]:
        return {"scope": _get_initial_scope(self.context)}

    def get_description(self) -> str:
        return "Everyone who is booked or waiting is told. This can't be undone."

    async def list_offering_ids(self, form: ClassCancellationForm) -> Sequence[UUID]:
        return await list_scope_offering_ids(self.session, self.record, form)

    async def submit(self, form: ClassCancellationForm) -> None:
        self.refunds = await cancel_class_dates(
            self.session,
            occurrence_id=self.record.id,
            reason=form.reason.data,
            include_following=form.includes_following,
        )


class CancelProgramOccurrence(RecordAction[Occurrence, CancellationForm]):
    slug = "cancel-meeting"
    label = "Cancel meeting"
    form_class = CancellationForm
    success_message = "Meeting cancelled."
    is_destructive = True
    template = "timetable/occurrence_form.html"
    permission = Permission.MANAGE_CATALOG

    def is_available(self) -> bool:
        return self.record.offering.kind is OfferingKind.PROGRAM and is_changeable(self.record)

    def describe_change(self, form: CancellationForm) -> str:
        return describe_dates(self.record, includes_following=False)

    def get_description(self) -> str:
        return (
            "Everyone is told and stays signed up for the other meetings, so nothing is refunded. "
            "To make up for it, add a meeting on the program's page, or refund part of each "
            "registration's invoice."
        )

    async def submit(self, form: CancellationForm) -> None:
        await cancel_program_occurrence(
            self.session, occurrence_id=self.record.id, reason=form.reason.data
        )
