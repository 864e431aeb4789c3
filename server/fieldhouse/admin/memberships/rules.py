from wtforms import Form

from fieldhouse.admin.core.fields import IntegerField
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.branches.models import Branch
from fieldhouse.core.months import MONTHS_PER_YEAR


class DuesRulesForm(Form):
    dues_grace_days = IntegerField(
        "Grace period in days",
        maximum=365,
        description="Dues that are unpaid this long after their due date block new bookings.",
    )
    max_hold_months = IntegerField(
        "Months on hold in a year",
        maximum=MONTHS_PER_YEAR,
        description="Counted over any 12 months. With 0, members can't put a membership on hold.",
    )


class EditDuesRules(RecordAction[Branch, DuesRulesForm]):
    slug = "dues-rules"
    label = "Edit dues rules"
    form_class = DuesRulesForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def submit(self, form: DuesRulesForm) -> None:
        form.populate_obj(self.record)
