"""Starting the dues of existing households, after a preview of the count and the total."""

from datetime import date
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.fields import DateField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.core.months import add_months
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.enrollment import (
    BillingPreview,
    preview_billing,
    start_billing,
    validate_billing_start,
)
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


async def _plan_billing(
    session: AsyncSession, branch: Branch, selection: ColumnElement[bool], starts_on: date
) -> BillingPreview:
    validate_billing_start(starts_on, today=get_current_date(branch.timezone))
    plan = await preview_billing(session, selection, starts_on=starts_on)
    if plan.household_count == 0:
        message = _(
            "There is nobody to bill. A household must be active, have no dues yet, and have a"
            " membership type with a price on that date."
        )
        raise ConflictError("nobody_to_bill", message)
    return plan


def _describe_start(starts_on: date, plan: BillingPreview) -> str:
    return f"Billing starts on {format_date(starts_on)}. Households: {plan.household_count:,}."


class StartBranchBilling(ListAction[Household, BranchBillingStartForm]):
    slug = "start-billing"
    label = "Start billing"
    template = "memberships/billing_start_form.html"
    permission = Permission.MANAGE_BRANCH
    form_class = BranchBillingStartForm

    @cached_property
    def preview(self) -> Preview[BranchBillingStartForm, BillingPreview]:
        return Preview(self.create_plan, summarize_plan=repr)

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

    def get_branch(self, form: BranchBillingStartForm) -> Branch:
        return self.context.get_branch(form.branch_id.data)

    async def create_plan(self, form: BranchBillingStartForm) -> BillingPreview:
        return await _plan_billing(
            self.session,
            self.get_branch(form),
            self._match_households(form),
            form.starts_on.data,
        )

    async def submit(self, form: BranchBillingStartForm) -> None:
        starts_on = form.starts_on.data
        await start_billing(self.session, self._match_households(form), starts_on=starts_on)
        self.success_message = _describe_start(starts_on, self.preview.plan)
        self.audit_entry.details = self.success_message

    def _match_households(self, form: BranchBillingStartForm) -> ColumnElement[bool]:
        selection = Household.branch_id == self.get_branch(form).id
        if form.membership_type_id.data:
            selection &= Household.membership_type_id == form.membership_type_id.data
        return selection


class StartHouseholdBilling(RecordAction[Household, BillingStartForm]):
    slug = "start-billing"
    label = "Start billing"
    template = "memberships/billing_start_form.html"
    permission = Permission.MANAGE_BRANCH
    form_class = BillingStartForm
    is_in_header = False

    @cached_property
    def preview(self) -> Preview[BillingStartForm, BillingPreview]:
        return Preview(self.create_plan, summarize_plan=repr)

    def is_available(self) -> bool:
        return self.record.membership_status is MembershipStatus.ACTIVE

    async def get_initial_data(self) -> dict[str, Any]:
        return _get_default_start(self.record.branch.timezone)

    def get_branch(self, form: BillingStartForm) -> Branch:
        return self.record.branch

    async def create_plan(self, form: BillingStartForm) -> BillingPreview:
        return await _plan_billing(
            self.session, self.record.branch, Household.id == self.record.id, form.starts_on.data
        )

    async def submit(self, form: BillingStartForm) -> None:
        starts_on = form.starts_on.data
        await start_billing(self.session, Household.id == self.record.id, starts_on=starts_on)
        self.success_message = _describe_start(starts_on, self.preview.plan)
        self.audit_entry.details = self.success_message
