from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField, TextField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import DeleteRecord, ListAction, RecordAction
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.timetable.queries import list_occurrence_rows
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.closures.models import Holiday
from fieldhouse.timetable.holidays import validate_holiday_dates


class HolidayForm(Form):
    branch_id = BranchField()
    name = TextField("Name", description="Members see it with the branch's hours.")
    first_date = DateField("Date")
    last_date = DateField("Through", is_required=False, description="For a break of several days.")
    is_closed = BooleanField(
        "The branch is closed",
        default=True,
        description="Uncheck it if the branch keeps its usual hours.",
    )

    def apply_values(self, holiday: Holiday) -> None:
        last_date = self.last_date.data or self.first_date.data
        validate_holiday_dates(self.first_date.data, last_date)
        self.populate_obj(holiday)
        holiday.last_date = last_date


class AddHoliday(ListAction[Holiday, HolidayForm]):
    slug = "new"
    label = "Add holiday"
    form_class = HolidayForm
    success_message = "Holiday added. New and copied schedules skip it."

    async def get_initial_data(self) -> dict[str, Any]:
        return {"branch_id": self.context.request.query_params.get("branch")}

    async def submit(self, form: HolidayForm) -> None:
        holiday = Holiday()
        form.apply_values(holiday)
        await self.add_record(holiday)


class EditHoliday(RecordAction[Holiday, HolidayForm]):
    slug = "edit"
    label = "Edit holiday"
    form_class = HolidayForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def submit(self, form: HolidayForm) -> None:
        form.apply_values(self.record)


class HolidayView(RecordView[Holiday]):
    model = Holiday
    slug = "holidays"
    title = "Holidays"
    record_name = "holiday"
    group = Group.CALENDAR
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/holiday_list.html"
    details_template = "timetable/holiday_details.html"
    load_options = (joinedload(Holiday.branch),)
    ordering = (Holiday.first_date.desc(), Holiday.id)
    filters = (BranchFilter(Holiday.branch_id),)
    pages = (AddHoliday,)
    actions = (EditHoliday, DeleteRecord)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Holiday.branch_id)

    async def load_details(self, context: AdminContext, record: Holiday) -> dict[str, Any]:
        is_on_holiday = match_scheduled_between(record.starts_at, record.ends_at)
        is_at_branch = Offering.branch_id == record.branch_id
        return {"rows": await list_occurrence_rows(context.session, is_at_branch, is_on_holiday)}
