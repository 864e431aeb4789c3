"""Duplicating a program, class or event, and repeating a program to make a group."""

from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any

from wtforms import Form

from fieldhouse.admin.core.fields import DateField, IntegerField, RowsField, TextField, TimeField
from fieldhouse.admin.core.form_page import FormT
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.timetable.copy_previews import (
    CopyPreview,
    create_copy_preview,
    save_selected_copies,
)
from fieldhouse.admin.timetable.field_groups import LocationFields, create_weekdays_field
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, GroupUnit, Offering
from fieldhouse.core.clock import get_local_date
from fieldhouse.timetable.copying.plans import CopyRequest
from fieldhouse.timetable.copying.requests import (
    build_duplicate_request,
    build_repeat_requests,
    get_local_start,
    load_source,
    resolve_repeat_group,
)

MAX_WEEK_COUNT = 52
_REPEAT_DESCRIPTION = (
    "This program and its copies become one group, which members order from one grid."
)


class DuplicateForm(LocationFields):
    title = TextField("Title", max_length=120)
    first_date = DateField("First date", description="Later dates move by the same amount.")
    new_start_time = TimeField("Starts")


class DuplicateListing(RecordAction[Offering | ClassSeries, DuplicateForm]):
    slug = "duplicate"
    label = "Duplicate"
    submit_label = "Save as draft"
    form_class = DuplicateForm
    template = "timetable/duplicate_form.html"

    @cached_property
    def preview(self) -> CopyPreview[DuplicateForm]:
        return create_copy_preview(self.context, self.record.branch_id, self.build_requests)

    @property
    def branch(self) -> Branch:
        return self.context.get_branch(self.record.branch_id)

    def get_description(self) -> str:
        return "The copy has the same text, prices, forms and staff, and nobody signed up."

    async def get_initial_data(self) -> dict[str, Any]:
        source = await load_source(self.session, self.record)
        local_start, occurrence = get_local_start(source), source.first_occurrence
        return {
            "title": self.record.title,
            "first_date": local_start.date(),
            "new_start_time": local_start.time(),
            "space_id": occurrence.space_id,
            "first_section": occurrence.first_section,
            "last_section": occurrence.last_section,
        }

    async def prepare_form(self, form: DuplicateForm) -> None:
        await form.load_choices(self.session, self.record.branch_id)

    async def build_requests(self, form: DuplicateForm) -> Sequence[CopyRequest]:
        request = await build_duplicate_request(
            self.session,
            await load_source(self.session, self.record),
            title=form.title.data,
            local_start=datetime.combine(form.first_date.data, form.new_start_time.data),
            location=form.get_location(),
        )
        return [request]

    async def submit(self, form: DuplicateForm) -> None:
        listings = await save_selected_copies(self, self.preview, self.branch)
        self.return_url = build_record_url(self.view.slug, listings[0].id)


def _create_repeat_preview(
    page: RecordAction[Offering, FormT],
    unit: GroupUnit,
    list_offsets: Callable[[FormT, datetime], list[timedelta]],
) -> CopyPreview[FormT]:
    """`list_offsets` returns each copy's distance from the program's first local start."""

    async def build_requests(form: FormT) -> Sequence[CopyRequest]:
        source = await load_source(page.session, page.record)
        group = await resolve_repeat_group(page.session, page.record, unit)
        return build_repeat_requests(source, group, list_offsets(form, get_local_start(source)))

    return create_copy_preview(
        page.context, page.record.branch_id, build_requests, edited_program=page.record
    )


class WeeklyRepeatForm(Form):
    copy_count = IntegerField("How many more", minimum=1, maximum=MAX_WEEK_COUNT)
    week_interval = IntegerField(
        "Weeks from one start to the next", minimum=1, maximum=MAX_WEEK_COUNT
    )


class RepeatWeekly(RecordAction[Offering, WeeklyRepeatForm]):
    slug = "repeat"
    label = "Repeat"
    submit_label = "Save as drafts"
    template = "timetable/repeat_form.html"
    form_class = WeeklyRepeatForm

    @cached_property
    def preview(self) -> CopyPreview[WeeklyRepeatForm]:
        return _create_repeat_preview(self, GroupUnit.WEEK, self._list_offsets)

    @property
    def branch(self) -> Branch:
        return self.context.get_branch(self.record.branch_id)

    def get_description(self) -> str:
        return _REPEAT_DESCRIPTION

    async def get_initial_data(self) -> dict[str, Any]:
        end_date = get_local_date(self.record.ends_at, self.branch.timezone)
        return {"week_interval": (end_date - self.record.start_date) // timedelta(weeks=1) + 1}

    async def submit(self, form: WeeklyRepeatForm) -> None:
        await save_selected_copies(self, self.preview, self.branch)
        self.record.group = self.preview.plan[0].request.group

    def _list_offsets(self, form: WeeklyRepeatForm, local_start: datetime) -> list[timedelta]:
        interval = timedelta(weeks=form.week_interval.data)
        return [interval * number for number in range(1, form.copy_count.data + 1)]


class StartTimeRow(Form):
    weekdays = create_weekdays_field("One copy starts on each of")
    start_time = TimeField("At")


class OtherTimesForm(Form):
    times = RowsField(
        "Other times", StartTimeRow, max_row_count=12, add_label="Add a time", min_entries=1
    )


class RepeatAtOtherTimes(RecordAction[Offering, OtherTimesForm]):
    slug = "repeat-times"
    label = "Repeat"
    submit_label = "Save as drafts"
    template = "timetable/repeat_form.html"
    form_class = OtherTimesForm
    is_in_header = False

    @cached_property
    def preview(self) -> CopyPreview[OtherTimesForm]:
        return _create_repeat_preview(self, GroupUnit.TIME, self._list_offsets)

    @property
    def branch(self) -> Branch:
        return self.context.get_branch(self.record.branch_id)

    def get_description(self) -> str:
        return _REPEAT_DESCRIPTION

    async def submit(self, form: OtherTimesForm) -> None:
        await save_selected_copies(self, self.preview, self.branch)
        self.record.group = self.preview.plan[0].request.group

    def _list_offsets(self, form: OtherTimesForm, local_start: datetime) -> list[timedelta]:
        offsets = {
            timedelta(days=(weekday - local_start.isoweekday()) % 7)
            + (datetime.combine(local_start.date(), row["start_time"]) - local_start)
            for row in form.times.data
            for weekday in row["weekdays"]
        }
        return sorted(offsets)
