from uuid import UUID
from zoneinfo import available_timezones

from sqlalchemy import ColumnElement, exists, select
from wtforms import Form, SelectField

from fieldhouse.admin.branches.features import create_features_field
from fieldhouse.admin.branches.hours import EditWeeklyHours
from fieldhouse.admin.branches.weekly_booking_limit import EditWeeklyBookingLimit
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MultilineField, TextField, create_validators
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.memberships.rules import EditDuesRules
from fieldhouse.billing.currency import change_branch_currency
from fieldhouse.branches.administration import BranchDetails, create_branch, update_branch
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering

TIMEZONE_CHOICES = [(name, name.replace("_", " ")) for name in sorted(available_timezones())]


class BranchForm(Form):
    name = TextField("Name")
    address = TextField("Address", max_length=200)
    phone = TextField("Phone", max_length=40)
    timezone = SelectField(
        "Time zone", create_validators(True), choices=[("", "Choose…"), *TIMEZONE_CHOICES]
    )
    currency = TextField(
        "Currency", max_length=3, default="USD", description="Every branch uses the same one."
    )
    hours = MultilineField(
        "Opening hours",
        max_length=500,
        is_required=False,
        description="Shown in the app until you enter weekly hours with Edit opening hours.",
    )
    features = create_features_field("Members can book")

    def get_details(self) -> BranchDetails:
        return BranchDetails(
            name=self.name.data,
            address=self.address.data,
            phone=self.phone.data,
            timezone=self.timezone.data,
            hours=self.data.get("hours", ""),
            features=self.features.data,
        )


class AddBranch(ListAction[Branch, BranchForm]):
    slug = "new"
    label = "Add branch"
    form_class = BranchForm
    success_message = "Branch added."
    permission = Permission.MANAGE_INSTALLATION

    async def get_initial_data(self) -> dict[str, str]:
        return {"currency": self.context.currency}

    async def submit(self, form: BranchForm) -> None:
        branch = await create_branch(
            self.session, details=form.get_details(), currency=form.currency.data
        )
        await self.add_record(branch)


class EditBranch(RecordAction[Branch, BranchForm]):
    slug = "edit"
    label = "Edit branch"
    form_class = BranchForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def prepare_form(self, form: BranchForm) -> None:
        if self.record.weekly_hours:
            del form["hours"]

    async def submit(self, form: BranchForm) -> None:
        branch = self.record
        has_offerings = select(exists().where(Offering.branch_id == branch.id))
        if form.timezone.data != branch.timezone and await self.session.scalar(has_offerings):
            self.success_message = (
                "Changes saved. Sessions already on the schedule now show in the new time zone,"
                " so check their times."
            )
        await change_branch_currency(self.session, branch=branch, currency=form.currency.data)
        await update_branch(self.session, branch=branch, details=form.get_details())


class BranchView(RecordView[Branch]):
    model = Branch
    slug = "branches"
    title = "Branches"
    group = Group.SETUP
    permission = Permission.MANAGE_BRANCH
    list_template = "branches/list.html"
    details_template = "branches/details.html"
    ordering = (Branch.name,)
    pages = (AddBranch,)
    actions = (EditBranch, EditWeeklyHours, EditDuesRules, EditWeeklyBookingLimit)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Branch.id)

    def get_branch_id(self, record: Branch) -> UUID:
        return record.id
