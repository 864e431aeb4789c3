from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, true
from sqlalchemy.orm import joinedload
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField, IntegerField
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.registrations.weekly_bookings import select_weekly_bookings
from fieldhouse.admin.timetable.copy_actions import DuplicateListing
from fieldhouse.admin.timetable.drafts import DeleteDraft, PublishListing
from fieldhouse.admin.timetable.field_groups import (
    ListingFields,
    SkippedDatesField,
    WeeklyScheduleFields,
    create_capacity_field,
)
from fieldhouse.admin.timetable.listing_fields import NewListingFields
from fieldhouse.admin.timetable.queries import list_admitted_membership_types, list_occurrence_rows
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.timetable.class_series import (
    create_class_series,
    extend_class_series,
    update_class_series,
)
from fieldhouse.timetable.locking import list_remaining_class_date_ids
from fieldhouse.weekly_bookings.models import WeeklyBooking

_HAS_UPCOMING_DATE = exists().where(
    Offering.series_id == ClassSeries.id,
    Offering.cancelled_at.is_(None),
    Offering.ends_at > CURRENT_TIME,
)


class ClassForm(ListingFields):
    booking_window_days = IntegerField(
        "Booking opens (days before)",
        minimum=1,
        maximum=365,
        is_required=False,
        description="If empty, every date can be booked now.",
    )


class NewClassForm(ClassForm, WeeklyScheduleFields, NewListingFields):
    capacity = create_capacity_field()


class ExtensionForm(Form):
    last_date = DateField("New last date")
    skipped_dates = SkippedDatesField()


class AddClass(ListAction[ClassSeries, NewClassForm]):
    slug = "new"
    label = "Add class"
    form_class = NewClassForm
    template = "timetable/new_offering_form.html"
    uses_selected_branch = True

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: NewClassForm) -> None:
        await form.load_choices(self.session, self.context.get_selected_branch().id)
        del form["end_date"]

    async def submit(self, form: NewClassForm) -> None:
        self.success_message = form.describe_result("Class")
        series = await create_class_series(
            self.session,
            branch=self.context.get_selected_branch(),
            listing=form.get_listing(),
            schedule=form.get_schedule(),
            capacity=form.capacity.data,
            is_draft=form.is_draft.data,
            booking_window_days=form.booking_window_days.data,
        )
        await self.add_record(series)


class EditClass(RecordAction[ClassSeries, ClassForm]):
    slug = "edit"
    label = "Edit class"
    form_class = ClassForm
    template = "timetable/offering_form.html"
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return "This applies to every upcoming date. Everyone who has booked keeps their spot."

    async def prepare_form(self, form: ClassForm) -> None:
        await form.load_choices(self.session, self.record.branch_id)

    async def list_offering_ids(self, form: ClassForm) -> Sequence[UUID]:
        return await list_remaining_class_date_ids(self.session, self.record.id)

    async def submit(self, form: ClassForm) -> None:
        await update_class_series(
            self.session,
            series_id=self.record.id,
            listing=form.get_listing(),
            booking_window_days=form.booking_window_days.data,
        )


class ExtendClass(RecordAction[ClassSeries, ExtensionForm]):
    slug = "extend"
    label = "Extend class"
    form_class = ExtensionForm
    success_message = "Dates added."

    def get_description(self) -> str:
        return (
            f"“{self.record}” is scheduled through {format_date(self.record.last_date)}. "
            "The new dates get its usual time, room, instructor, staff and capacity."
        )

    def describe_change(self, form: ExtensionForm) -> str:
        return f"Through {format_date(form.last_date.data)}"

    async def submit(self, form: ExtensionForm) -> None:
        await extend_class_series(
            self.session,
            series_id=self.record.id,
            last_date=form.last_date.data,
            skipped_dates=form.skipped_dates.get_dates(),
        )


class ClassView(RecordView[ClassSeries]):
    model = ClassSeries
    slug = "classes"
    title = "Classes"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/class_list.html"
    details_template = "timetable/class_details.html"
    load_options = (joinedload(ClassSeries.branch), joinedload(ClassSeries.space))
    ordering = (ClassSeries.title, ClassSeries.start_time, ClassSeries.id)
    search_columns = (ClassSeries.title, ClassSeries.instructor)
    filters = (
        ConditionFilter(
            "Status", {"Current": _HAS_UPCOMING_DATE, "Ended": ~_HAS_UPCOMING_DATE, "All": true()}
        ),
        BranchFilter(ClassSeries.branch_id),
    )
    pages = (AddClass,)
    actions = (PublishListing, EditClass, ExtendClass, DuplicateListing, DeleteDraft)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(ClassSeries.branch_id)

    async def load_details(self, context: AdminContext, record: ClassSeries) -> dict[str, Any]:
        weekly_bookings = await context.session.scalars(
            select_weekly_bookings(context)
            .where(WeeklyBooking.series_id == record.id)
            .order_by(WeeklyBooking.weekday, WeeklyBooking.sequence)
        )
        return {
            "rows": await list_occurrence_rows(
                context.session, Offering.series_id == record.id, Offering.ends_at > CURRENT_TIME
            ),
            "membership_types": await list_admitted_membership_types(context.session, record),
            "weekly_bookings": weekly_bookings.all(),
        }
