from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import get_currency_precision, is_currency
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form, SelectField, ValidationError

from fieldhouse.admin.branches.features import create_features_field
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MultilineField, TextField, create_validators
from fieldhouse.admin.core.record_pages import CreatePage, EditAction
from fieldhouse.admin.core.uniqueness import ensure_unique_name
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.billing.models import Invoice
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.phones import normalize_phone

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
        description="Shown in the app. Use one line for each range of days.",
    )
    features = create_features_field("Members can book")

    def validate_currency(self, field: TextField) -> None:
        field.data = field.data.upper()
        # Amounts are stored in hundredths.
        if not is_currency(field.data) or get_currency_precision(field.data) != 2:
            raise ValidationError("Enter the code of a currency that has cents, like USD or CAD.")


async def _validate_branch(session: AsyncSession, form: BranchForm, branch_id: UUID | None) -> None:
    """Check `form` against the other branches and normalize its phone number."""
    await ensure_unique_name(session, Branch.name, form.name.data, excluded_id=branch_id)
    currency = await session.scalar(select(Branch.currency).where(Branch.id != branch_id).limit(1))
    if currency not in (None, form.currency.data):
        message = _("The other branches use {currency}, so this one must too.", currency=currency)
        raise InvalidInputError({"currency": message})
    form.phone.data = normalize_phone(form.phone.data, timezone=form.timezone.data)


class AddBranch(CreatePage[Branch, BranchForm]):
    label = "Add branch"
    form_class = BranchForm
    success_message = "Branch added."

    def is_available(self) -> bool:
        return self.context.account.has_all_branches

    async def get_initial_data(self) -> dict[str, str]:
        return {"currency": self.context.currency}

    async def create_record(self, form: BranchForm) -> Branch:
        await _validate_branch(self.session, form, None)
        return Branch(**form.data)


class EditBranch(EditAction[Branch, BranchForm]):
    label = "Edit branch"
    form_class = BranchForm

    async def submit(self, form: BranchForm) -> None:
        branch = self.record
        await _validate_branch(self.session, form, branch.id)
        has_invoices = select(exists().where(Invoice.branch_id == branch.id))
        if form.currency.data != branch.currency and await self.session.scalar(has_invoices):
            message = _("The currency can't change once the branch has invoices.")
            raise InvalidInputError({"currency": message})
        has_offerings = select(exists().where(Offering.branch_id == branch.id))
        if form.timezone.data != branch.timezone and await self.session.scalar(has_offerings):
            self.success_message = (
                "Changes saved. Sessions already on the schedule now show in the new time zone,"
                " so check their times."
            )
        await super().submit(form)


class BranchView(RecordView[Branch], model=Branch):
    slug = "branches"
    name_plural = "Branches"
    category = Section.SETUP
    icon = "building-community"
    list_template = "branches/list.html"
    details_template = "branches/details.html"
    ordering = (Branch.name,)
    pages = (AddBranch,)
    actions = (EditBranch,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Branch.id)

    def get_branch_id(self, record: Branch) -> UUID:
        return record.id
