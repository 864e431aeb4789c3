"""The action that sets a branch's weekly hours."""

from datetime import time
from typing import Any

from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.timetable.rental_setup import OpeningHoursForm, group_opening_rows
from fieldhouse.branches.models import Branch
from fieldhouse.branches.weekly_hours import build_weekly_period, set_weekly_hours


class EditWeeklyHours(RecordAction[Branch, OpeningHoursForm]):
    slug = "hours"
    label = "Edit opening hours"
    form_class = OpeningHoursForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        description = (
            "The app uses these to tell members whether the branch is open. A day without hours is"
            " closed. Hours can run past midnight, and 12:00 AM until 12:00 AM is the whole day."
        )
        if self.record.weekly_hours or not self.record.hours:
            return description
        current_text = "; ".join(self.record.hours.splitlines())
        return f"{description} They replace the text that members see now: {current_text}"

    async def get_initial_data(self) -> dict[str, Any]:
        periods = [
            (
                period["weekday"],
                time.fromisoformat(period["opens_at"]),
                time.fromisoformat(period["closes_at"]),
            )
            for period in self.record.weekly_hours
        ]
        return {"periods": group_opening_rows(periods)}

    async def submit(self, form: OpeningHoursForm) -> None:
        periods = [
            build_weekly_period(weekday, row["opens_at"], row["closes_at"])
            for row in form.periods.data
            for weekday in row["weekdays"]
        ]
        set_weekly_hours(self.record, periods)
