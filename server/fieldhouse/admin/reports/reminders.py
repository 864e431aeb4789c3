from typing import Any

from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.form_page import FormPage
from fieldhouse.reports.reminders import ReminderPreview, preview_reminders, send_overdue_reminders
from fieldhouse.reports.unpaid import UnpaidFilter

NOBODY_TO_REMIND_MESSAGE = "Nobody is left to remind today."


class SendReminders(FormPage[Form]):
    form_class = Form
    label = "Send reminders"
    reminder_preview: ReminderPreview

    def __init__(self, context: AdminContext, unpaid_filter: UnpaidFilter, return_url: str) -> None:
        super().__init__(context)
        self.unpaid_filter = unpaid_filter
        self.return_url = return_url
        self.return_label = "Unpaid"

    async def prepare_form(self, form: Form) -> None:
        self.reminder_preview = await preview_reminders(self.session, self.unpaid_filter)

    def get_description(self) -> str:
        if not self.reminder_preview.household_count:
            return NOBODY_TO_REMIND_MESSAGE
        households = _format_household_count(self.reminder_preview.household_count)
        amount = self.context.format_money(self.reminder_preview.overdue_cents)
        return (
            f"We'll remind {households} of {amount} overdue, in the app and by email. An invoice"
            " is left out if it has had a reminder today or a payment is being processed."
        )

    def get_audit_values(self, form: Form) -> dict[str, Any]:
        branch_ids = self.unpaid_filter.branch_ids
        return {
            "branch_id": branch_ids[0] if len(branch_ids) == 1 else None,
            "details": _format_household_count(self.reminder_preview.household_count),
        }

    async def submit(self, form: Form) -> None:
        household_count = await send_overdue_reminders(self.session, self.unpaid_filter)
        self.success_message = "Reminders sent." if household_count else NOBODY_TO_REMIND_MESSAGE


def _format_household_count(count: int) -> str:
    return "1 household" if count == 1 else f"{count:,} households"
