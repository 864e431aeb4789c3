from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import contains_eager
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.households.models import Person
from fieldhouse.households.search import PERSON_SEARCH_COLUMNS, match_person_search
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.weekly_bookings.changes import stop_weekly_booking
from fieldhouse.weekly_bookings.models import WeeklyBooking
from fieldhouse.weekly_bookings.notifications import notify_stopped


def select_weekly_bookings(context: AdminContext) -> Select[WeeklyBooking]:
    """Select those of the admin's classes that have not ended, with `person` and `series`."""
    return (
        select(WeeklyBooking)
        .join(WeeklyBooking.series)
        .join(WeeklyBooking.person)
        .join(Person.household)
        .options(
            contains_eager(WeeklyBooking.series).joinedload(ClassSeries.branch),
            contains_eager(WeeklyBooking.person),
        )
        .where(
            context.match_branch(ClassSeries.branch_id),
            Person.removed_at.is_(None),
            exists().where(Offering.series_id == ClassSeries.id, Offering.ends_at > CURRENT_TIME),
        )
    )


class StopWeeklyBooking(RecordAction[WeeklyBooking, Form]):
    slug = "stop"
    label = "Stop weekly booking"
    form_class = Form
    success_message = "Weekly booking stopped."
    is_destructive = True

    def __init__(
        self, context: AdminContext, view: RecordView[WeeklyBooking], record: WeeklyBooking
    ) -> None:
        super().__init__(context, view, record)
        self.return_url, self.return_label = view.url, view.title

    def get_description(self) -> str:
        return (
            f"{self.record.person} will no longer be booked into {self.record.series.title} every"
            " week, and is told so. Dates that are already booked stay booked."
        )

    async def submit(self, form: Form) -> None:
        await notify_stopped(self.session, self.record)
        await stop_weekly_booking(self.session, self.record)


class WeeklyBookingView(RecordView[WeeklyBooking]):
    model = WeeklyBooking
    slug = "weekly-bookings"
    title = "Weekly bookings"
    group = Group.REGISTRATIONS
    permission = Permission.USE_FRONT_DESK
    list_template = "registrations/weekly_booking_list.html"
    ordering = (Person.last_name, Person.first_name, WeeklyBooking.weekday, WeeklyBooking.id)
    search_columns = PERSON_SEARCH_COLUMNS
    filters = (BranchFilter(ClassSeries.branch_id),)
    actions = (StopWeeklyBooking,)

    def select_records(self, context: AdminContext) -> Select[Any]:
        return select_weekly_bookings(context)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_person_search(term)

    def get_branch_id(self, record: WeeklyBooking) -> UUID:
        return record.series.branch_id
