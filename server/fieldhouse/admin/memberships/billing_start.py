"""Starting the dues of existing households, after a review of the count and the total."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement
from wtforms import Form

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.form_page import FormPage
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.core.reviews import Review, ReviewWarning
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.core.months import add_months
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.enrollment import preview_billing, start_billing, validate_billing_start
from fieldhouse.memberships.price_list import load_price_list

_DATE_HINT = "The first invoice is issued on this date. A partial month is prorated."


class BillingStartForm(Form):
    starts_on = DateField("Bill from", description=_DATE_HINT)


class BranchBillingStartForm(Form):
    branch_id = BranchField()
    membership_type_id = RecordField("Membership type", is_required=False, blank_label="All types")
    starts_on = DateField("Bill from", description=_DATE_HINT)


def _get_default_start(timezone: str) -> dict[str, Any]:
    return {"starts_on": add_months(get_current_date(timezone), 1, day=1)}


async def _start_after_review(
    page: FormPage[Any], selection: ColumnElement[bool], *, branch: Branch, starts_on: date
) -> None:
    validate_billing_start(starts_on, today=get_current_date(branch.timezone))
    preview = await preview_billing(page.session, selection, starts_on=starts_on)
    if preview.household_count == 0:
        message = _(
            "There is nobody to bill. A household must be active, have no dues yet, and have a"
            " membership type with a price on that date."
        )
        raise ConflictError("nobody_to_bill", message)
    details = [
        ("Branch", branch.name),
        ("Households", f"{preview.household_count:,}"),
        ("First invoices on", format_date(starts_on)),
        ("Total of first invoices", page.context.format_money(preview.total_cents)),
    ]
    warning = ReviewWarning(
        f"Households left out because their type has no price: {preview.unpriced_count:,}."
    )
    await page.require_review(Review(details, [warning] if preview.unpriced_count else []))
    await start_billing(page.session, selection, starts_on=starts_on)
    summary = (
        f"Billing starts on {format_date(starts_on)}. Households: {preview.household_count:,}."
    )
    page.audit_entry.details = page.success_message = summary


class StartBranchBilling(ListAction[Household, BranchBillingStartForm]):
    slug = "start-billing"
    label = "Start billing"
    form_class = BranchBillingStartForm
    template = "review_form.html"
    permission = Permission.MANAGE_BRANCH

    def get_description(self) -> str:
        return (
            "Start dues for every active household of a branch that has none yet. You see the count"
            " and the total first. Each head is told the price and the date."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        return _get_default_start(self.context.default_timezone)

    async def prepare_form(self, form: BranchBillingStartForm) -> None:
        prices = await load_price_list(self.session)
        form.membership_type_id.set_choices(create_record_choices(prices.types.values()))

    def get_audit_values(self, form: BranchBillingStartForm) -> dict[str, Any]:
        return {"branch_id": form.branch_id.data}

    async def submit(self, form: BranchBillingStartForm) -> None:
        branch = self.context.get_branch(form.branch_id.data)
        selection = Household.branch_id == branch.id
        if form.membership_type_id.data:
            selection &= Household.membership_type_id == form.membership_type_id.data
        await _start_after_review(self, selection, branch=branch, starts_on=form.starts_on.data)


class StartHouseholdBilling(RecordAction[Household, BillingStartForm]):
    slug = "start-billing"
    label = "Start billing"
    form_class = BillingStartForm
    template = "review_form.html"
    permission = Permission.MANAGE_BRANCH
    is_in_header = False

    def is_available(self) -> bool:
        return self.record.membership_status is MembershipStatus.ACTIVE

    async def get_initial_data(self) -> dict[str, Any]:
        return _get_default_start(self.record.branch.timezone)

    async def submit(self, form: BillingStartForm) -> None:
        await _start_after_review(
            self,
            Household.id == self.record.id,
            branch=self.record.branch,
            starts_on=form.starts_on.data,
        )
