from wtforms import Form

from fieldhouse.admin.core.fields import IntegerField
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.branches.models import Branch


class WeeklyBookingLimitForm(Form):
    weekly_booking_percent = IntegerField(
        "Share of a class, in percent",
        maximum=100,
        description=(
            "“Book every week” takes at most this share of a class's spots, rounded down."
            " When more members ask, they take turns. With 0, members can't book every week."
        ),
    )


class EditWeeklyBookingLimit(RecordAction[Branch, WeeklyBookingLimitForm]):
    slug = "weekly-booking-limit"
    label = "Limit weekly bookings"
    form_class = WeeklyBookingLimitForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def submit(self, form: WeeklyBookingLimitForm) -> None:
        form.populate_obj(self.record)
