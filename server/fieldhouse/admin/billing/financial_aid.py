from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import contains_eager
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField, IntegerField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.scoped_fields import HouseholdField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.households.models import Household
from fieldhouse.households.search import match_household_search
from fieldhouse.pricing.aid import grant_aid, update_aid
from fieldhouse.pricing.models import AidGrant

EFFECT_TEXT = (
    "It comes off programs, events and dues that are invoiced from now until the end date. "
    "Extras, rentals and existing invoices don't change."
)


class AidForm(Form):
    household = HouseholdField("Household")
    percent = IntegerField("Aid (percent)", minimum=1, maximum=100)
    ends_on = DateField("Last day")


class GrantAid(ListAction[AidGrant, AidForm]):
    slug = "new"
    label = "Grant aid"
    form_class = AidForm
    success_message = "Financial aid granted."

    def get_description(self) -> str:
        return EFFECT_TEXT

    async def submit(self, form: AidForm) -> None:
        grant = await grant_aid(
            self.session,
            household_id=form.household.record.id,
            percent=form.percent.data,
            ends_on=form.ends_on.data,
        )
        await self.add_record(grant)


class EditAid(RecordAction[AidGrant, AidForm]):
    slug = "edit"
    label = "Edit aid"
    form_class = AidForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return f"For {self.record.household}. {EFFECT_TEXT}"

    async def get_initial_data(self) -> dict[str, Any]:
        return {"percent": self.record.percent, "ends_on": self.record.ends_on}

    async def prepare_form(self, form: AidForm) -> None:
        del form.household

    async def submit(self, form: AidForm) -> None:
        update_aid(self.record, percent=form.percent.data, ends_on=form.ends_on.data)


class DeleteAid(RecordAction[AidGrant, Form]):
    slug = "delete"
    label = "Delete aid"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return (
            f"{self.record.household} will no longer get {self.record.percent}% off."
            " Existing invoices don't change."
        )

    async def submit(self, form: Form) -> None:
        await self.delete_record()


class FinancialAidView(RecordView[AidGrant]):
    model = AidGrant
    slug = "financial-aid"
    title = "Financial aid"
    group = Group.BILLING
    permission = Permission.MANAGE_FINANCIAL_AID
    list_template = "billing/aid_list.html"
    details_template = "billing/aid_details.html"
    load_options = (contains_eager(AidGrant.household).joinedload(Household.branch),)
    ordering = (Household.name, AidGrant.id)
    search_columns = (Household.name, Household.number)
    filters = (BranchFilter(Household.branch_id),)
    pages = (GrantAid,)
    actions = (EditAid, DeleteAid)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Household.branch_id)

    def get_branch_id(self, record: AidGrant) -> UUID:
        return record.household.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(AidGrant.household)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_household_search(term)
