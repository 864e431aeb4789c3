"""Closing a branch or a space, and the list of closures."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Form

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import LocalDateTimeField, TextField
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import (
    ListAction,
    RecordAction,
)
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.timetable.queries import list_occurrence_rows
from fieldhouse.admin.timetable.query_dates import get_selected_date, read_query_date
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import CLOSURE_COVERS_OCCURRENCE
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.timetable.closing.closures import apply_closure
from fieldhouse.timetable.closing.impact import (
    ClosureImpact,
    list_affected_offering_ids,
    preview_impact,
)
from fieldhouse.timetable.closing.refunds import calculate_refund_total
from fieldhouse.timetable.locking import lock_branch_spaces
from fieldhouse.timetable.spaces import list_spaces


@dataclass(frozen=True, kw_only=True)
class ClosurePreview:
    impact: ClosureImpact
    space_names: dict[UUID, str]
    # Signed up or waiting, by offering id.
    person_counts: Counter[UUID]
    household_count: int
    refund_cents: int


class ClosureForm(Form):
    space_id = RecordField("What closes", is_required=False, blank_label="The whole branch")
    starts_at = LocalDateTimeField("Closed from")
    ends_at = LocalDateTimeField("Closed until")
    reason = TextField(
        "Reason",
        max_length=200,
        is_required=False,
        description="Members see it.",
        render_kw={"autofocus": True},
    )
    should_credit_occurrences = BooleanField(
        "Refund each program's share for the missed meetings",
        description="Leave it off if you plan make-up meetings. Rentals and events are refunded.",
    )


class AddClosure(ListAction[Closure, ClosureForm]):
    slug = "new"
    label = "Close the branch or a space"
    submit_label = "Close and tell everyone"
    form_class = ClosureForm
    refund_permission = Permission.MANAGE_CATALOG
    success_message = "Closed. Members see it on Home from a week before."
    template = "timetable/closure_form.html"
    uses_selected_branch = True

    @cached_property
    def preview(self) -> Preview[ClosureForm, ClosurePreview]:
        return Preview(self.create_plan, self.summarize_plan, self.lock_plan)

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def get_initial_data(self) -> dict[str, Any]:
        first_date = get_selected_date(self.context)
        last_date = read_query_date(self.context, "last_date") or first_date
        return {
            "space_id": self.context.request.query_params.get("space"),
            "starts_at": datetime.combine(first_date, time.min),
            "ends_at": datetime.combine(last_date + timedelta(days=1), time.min),
        }

    async def prepare_form(self, form: ClosureForm) -> None:
        spaces = await list_spaces(self.session, self.context.get_selected_branch().id)
        form.space_id.set_choices(create_record_choices(spaces))

    async def list_offering_ids(self, form: ClosureForm) -> Sequence[UUID]:
        return await list_affected_offering_ids(self.session, self._build_closure(form))

    async def lock_plan(self, form: ClosureForm) -> None:
        await lock_branch_spaces(self.session, self.context.get_selected_branch().id)

    async def create_plan(self, form: ClosureForm) -> ClosurePreview:
        closure = self._build_closure(form)
        impact = await preview_impact(self.session, closure)
        registrations = impact.submitted_registrations
        person_counts: Counter[UUID] = Counter()
        for registration in registrations:
            person_counts[registration.offering_id] += registration.spot_count
        spaces = await list_spaces(self.session, closure.branch_id)
        return ClosurePreview(
            impact=impact,
            space_names={space.id: space.name for space in spaces},
            person_counts=person_counts,
            household_count=len({item.household_id for item in registrations}),
            refund_cents=await calculate_refund_total(
                self.session, impact, should_credit_occurrences=form.should_credit_occurrences.data
            ),
        )

    def summarize_plan(self, plan: ClosurePreview) -> object:
        return [(occurrence.id, outcome) for occurrence, outcome in plan.impact.outcomes.items()]

    async def submit(self, form: ClosureForm) -> None:
        closure = self._build_closure(form)
        self.refunds = await apply_closure(
            self.session,
            closure,
            should_credit_occurrences=form.should_credit_occurrences.data,
            kept_occurrence_ids={
                item.id
                for item in self.preview.plan.impact.outcomes
                if str(item.id) not in self.preview.selected_keys
            },
        )
        await self.add_record(closure)

    def _build_closure(self, form: ClosureForm) -> Closure:
        branch = self.context.get_selected_branch()
        return Closure(
            branch_id=branch.id,
            space_id=form.space_id.data,
            starts_at=form.starts_at.get_instant(branch.timezone),
            ends_at=form.ends_at.get_instant(branch.timezone),
            reason=form.reason.data,
        )


class DeleteClosure(RecordAction[Closure, Form]):
    slug = "delete"
    label = "Delete closure"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return "The time can be booked again and the notice leaves Home. Cancellations stay."

    async def submit(self, form: Form) -> None:
        await self.delete_record()


class ClosureView(RecordView[Closure]):
    model = Closure
    slug = "closures"
    title = "Closures"
    group = Group.CALENDAR
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/closure_list.html"
    details_template = "timetable/closure_details.html"
    load_options = (joinedload(Closure.branch), joinedload(Closure.space))
    ordering = (Closure.starts_at, Closure.id)
    filters = (
        ConditionFilter(
            "When",
            {"Current": Closure.ends_at > CURRENT_TIME, "Past": Closure.ends_at <= CURRENT_TIME},
        ),
        BranchFilter(Closure.branch_id),
    )
    pages = (AddClosure,)
    actions = (DeleteClosure,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Closure.branch_id)

    async def load_details(self, context: AdminContext, record: Closure) -> dict[str, Any]:
        session = context.session
        return {
            "affected_rows": await list_occurrence_rows(
                session, Occurrence.closure_id == record.id
            ),
            "kept_rows": await list_occurrence_rows(
                session,
                match_scheduled_between(record.starts_at, record.ends_at),
                Occurrence.starts_at > CURRENT_TIME,
                exists().where(Closure.id == record.id, CLOSURE_COVERS_OCCURRENCE),
            ),
        }
