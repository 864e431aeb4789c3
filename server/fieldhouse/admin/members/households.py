from typing import Any

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload
from wtforms import Form

from fieldhouse.admin.billing.charges import ChargeHousehold
from fieldhouse.admin.billing.household_payments import RecordHouseholdPayment
from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.members.forms import HouseholdForm, NewHouseholdForm, PersonForm
from fieldhouse.admin.members.household_overview import load_household_overview
from fieldhouse.admin.members.person_input import add_person_from_form
from fieldhouse.admin.memberships.billing_start import StartBranchBilling, StartHouseholdBilling
from fieldhouse.admin.memberships.changes import ChangeMembership
from fieldhouse.admin.memberships.sales import SellMembership
from fieldhouse.auth.transfers import transfer_household
from fieldhouse.core.uniqueness import ensure_unique
from fieldhouse.households.members import create_household
from fieldhouse.households.membership import update_household
from fieldhouse.households.models import Household, MembershipStatus, MembershipType
from fieldhouse.households.search import match_household_search
from fieldhouse.memberships.terms import record_transfers
from fieldhouse.notifications.account_changes import notify_if_memberships_change
from fieldhouse.privacy.deletion_requests import transfer_pending_requests
from fieldhouse.privacy.household_deletion import HISTORY_MESSAGE, delete_household, has_history


async def _load_membership_types(session: AsyncSession, form: HouseholdForm) -> None:
    membership_types = await session.scalars(select(MembershipType).order_by(MembershipType.name))
    form.membership_type_id.set_choices(create_record_choices(membership_types))


class AddHousehold(ListAction[Household, NewHouseholdForm]):
    slug = "new"
    label = "Add household"
    form_class = NewHouseholdForm
    template = "members/household_form.html"
    success_message = "Household added. Add its other people, and invite the adults to the app."

    async def prepare_form(self, form: NewHouseholdForm) -> None:
        del form.relationship
        await _load_membership_types(self.session, form)

    async def submit(self, form: NewHouseholdForm) -> None:
        if form.number.data:
            await ensure_unique(self.session, Household.number, form.number.data)
        household = await create_household(
            self.session,
            name=form.name.data,
            branch_id=form.branch_id.data,
            membership_type_id=form.membership_type_id.data,
            membership_status=form.membership_status.data,
            number=form.number.data,
        )
        await add_person_from_form(self.session, form, household)
        await self.add_record(household)


class EditHousehold(RecordAction[Household, HouseholdForm]):
    slug = "edit"
    label = "Edit household"
    form_class = HouseholdForm
    is_in_header = False
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def is_available(self) -> bool:
        return not self.record.is_closed

    async def prepare_form(self, form: HouseholdForm) -> None:
        form.number.description = ""
        await _load_membership_types(self.session, form)

    async def submit(self, form: HouseholdForm) -> None:
        async with notify_if_memberships_change(self.session, [self.record.id]):
            await transfer_household(self.session, self.record, branch_id=form.branch_id.data)
            await update_household(self.session, household=self.record, **form.data)
        await record_transfers(self.session, Household.id == self.record.id)
        await transfer_pending_requests(self.session)


class AddPerson(RecordAction[Household, PersonForm]):
    slug = "add-person"
    label = "Add person"
    form_class = PersonForm
    is_in_header = False

    def is_available(self) -> bool:
        return not self.record.is_closed

    async def get_initial_data(self) -> dict[str, Any]:
        return {"last_name": self.record.head.last_name} if self.record.head else {}

    async def prepare_form(self, form: PersonForm) -> None:
        if self.record.head is None:
            del form.relationship

    async def submit(self, form: PersonForm) -> None:
        person = await add_person_from_form(self.session, form, self.record)
        self.success_message = f"{person} added."


class DeleteHousehold(RecordAction[Household, Form]):
    slug = "delete"
    label = "Delete household"
    form_class = Form
    success_message = "Household deleted."
    permission = Permission.MANAGE_BRANCH
    template = "members/household_deletion_form.html"
    is_destructive = True
    is_in_header = False

    async def load_template_values(self) -> dict[str, Any]:
        is_refused = await has_history(self.session, household_id=self.record.id)
        return {"refusal": str(HISTORY_MESSAGE) if is_refused else None}

    async def submit(self, form: Form) -> None:
        await delete_household(self.session, household_id=self.record.id)
        self.return_url = self.view.url


class HouseholdView(RecordView[Household]):
    model = Household
    slug = "households"
    title = "Households"
    group = Group.MEMBERS
    permission = Permission.USE_FRONT_DESK
    list_template = "members/household_list.html"
    details_template = "members/household_details.html"
    load_options = (
        joinedload(Household.branch),
        joinedload(Household.membership_type),
        selectinload(Household.head),
    )
    ordering = (Household.name, Household.id)
    search_columns = (Household.name, Household.number)
    filters = (
        ConditionFilter(
            "Status",
            {
                "All": true(),
                "Active": Household.membership_status == MembershipStatus.ACTIVE,
                "On hold": Household.membership_status == MembershipStatus.ON_HOLD,
                "Expired": Household.membership_status == MembershipStatus.EXPIRED,
            },
        ),
        BranchFilter(Household.branch_id),
    )
    pages = (SellMembership, AddHousehold, StartBranchBilling)
    actions = (
        EditHousehold,
        AddPerson,
        ChangeMembership,
        StartHouseholdBilling,
        ChargeHousehold,
        RecordHouseholdPayment,
        DeleteHousehold,
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Household.branch_id)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_household_search(term)

    async def load_details(self, context: AdminContext, record: Household) -> dict[str, Any]:
        return await load_household_overview(context, record)
