from typing import Any

from fieldhouse.admin.billing.childcare_field import (
    find_selected_child,
    list_household_children,
    prepare_child_field,
)
from fieldhouse.admin.billing.forms import ChargeForm
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.billing.desk_charges import issue_desk_charge
from fieldhouse.core.clock import get_current_date
from fieldhouse.households.models import Household


class ChargeHousehold(RecordAction[Household, ChargeForm]):
    slug = "add-charge"
    label = "Add charge"
    form_class = ChargeForm
    success_message = "Charge added."
    is_in_header = False

    def is_available(self) -> bool:
        return not self.record.is_closed

    def get_description(self) -> str:
        return "This creates an invoice and tells the head of the household. No card is charged."

    async def get_initial_data(self) -> dict[str, Any]:
        branch = self.record.branch
        return {"branch_id": branch.id, "due_date": get_current_date(branch.timezone)}

    async def prepare_form(self, form: ChargeForm) -> None:
        prepare_child_field(form, await list_household_children(self.session, self.record))

    def describe_change(self, form: ChargeForm) -> str:
        return self.context.format_money(form.amount.data)

    async def submit(self, form: ChargeForm) -> None:
        branch = self.context.get_branch(form.branch_id.data)
        invoice = await issue_desk_charge(
            self.session,
            household_id=self.record.id,
            branch=branch,
            description=form.description.data,
            amount_cents=form.amount.data,
            due_date=form.due_date.data,
            child=await find_selected_child(self.session, form),
        )
        self.audit_entry.branch_id = branch.id
        self.return_url = build_record_url("invoices", invoice.id)
