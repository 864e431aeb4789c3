from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from wtforms import BooleanField, Form

from fieldhouse.admin.core.fields import IntegerField, MoneyField, RowsField, TextField, TimeField
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.catalog.models import Offering
from fieldhouse.households.models import MembershipType
from fieldhouse.pricing.deposits import get_due_date
from fieldhouse.pricing.program_prices import (
    ExtraDetails,
    PriceRules,
    get_pickup_time,
    set_price_rules,
)
from fieldhouse.registrations.locking import lock_offering

MAX_EXTRA_COUNT = 10


class ProgramExtraRow(Form):
    name = TextField("Name", max_length=60)
    price_cents = MoneyField("Price per person")
    pickup_time = TimeField("Pickup by", is_required=False)


class PriceRulesForm(Form):
    """EditPriceRules adds a price field for each membership type."""

    sibling_discount_percent = IntegerField(
        "Sibling discount (percent)",
        maximum=100,
        is_required=False,
        description="For each of a household's children in this program after the first.",
    )
    extras = RowsField(
        "Extras",
        ProgramExtraRow,
        max_row_count=MAX_EXTRA_COUNT,
        add_label="Add extra",
        description=(
            "Such as aftercare or lunch. They aren't discounted, and rosters show them. "
            "Give aftercare a pickup time, so that its children aren't flagged as late before then."
        ),
    )
    deposit_cents = MoneyField("Deposit per spot", minimum_cents=1, is_required=False)
    balance_due_days = IntegerField(
        "Balance due (days before the start)",
        maximum=365,
        is_required=False,
        description="From that date, members pay in full when they register.",
    )
    is_childcare = BooleanField(
        "This is childcare", description="Its payments go on the yearly childcare statement."
    )
    include_group = BooleanField("Save this for every program in the group")


async def load_price_rule_values(session: AsyncSession, offering: Offering) -> dict[str, Any]:
    """Return the values of the template billing/price_rules.html."""
    membership_types = await _list_membership_types(session) if offering.membership_prices else []
    return {
        "priced_membership_types": [
            item for item in membership_types if str(item.id) in offering.membership_prices
        ],
        "balance_due_date": get_due_date(offering),
    }


async def _list_membership_types(session: AsyncSession) -> Sequence[MembershipType]:
    return (await session.scalars(select(MembershipType).order_by(MembershipType.name))).all()


def _get_field_name(membership_type_id: UUID | str) -> str:
    return f"membership_{membership_type_id}"


class EditPriceRules(RecordAction[Offering, PriceRulesForm]):
    slug = "prices"
    label = "Edit prices"
    form_class = PriceRulesForm
    template = "billing/price_rules_form.html"
    is_in_header = False
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True
    membership_types: Sequence[MembershipType]

    def get_description(self) -> str:
        return "Everyone who is already registered keeps the price and dates they agreed to."

    async def get_initial_data(self) -> dict[str, Any]:
        prices = {_get_field_name(id): cents for id, cents in self.record.membership_prices.items()}
        extras = [{**extra, "pickup_time": get_pickup_time(extra)} for extra in self.record.extras]
        return await super().get_initial_data() | prices | {"extras": extras}

    async def create_form(self, form_data: FormData | None) -> PriceRulesForm:
        class FormWithPrices(PriceRulesForm):
            pass

        self.membership_types = await _list_membership_types(self.session)
        attributes = {"inputmode": "decimal", "placeholder": f"{self.record.price_cents / 100:.2f}"}
        for membership_type in self.membership_types:
            field = MoneyField(membership_type.name, is_required=False, render_kw=attributes)
            setattr(FormWithPrices, _get_field_name(membership_type.id), field)
        return FormWithPrices(form_data, data=await self.get_initial_data())

    async def prepare_form(self, form: PriceRulesForm) -> None:
        if self.record.group_id is None:
            del form.include_group

    async def list_offering_ids(self, form: PriceRulesForm) -> Sequence[UUID]:
        if not form.data.get("include_group"):
            return [self.record.id]
        offering_ids = await self.session.scalars(
            select(Offering.id).filter_by(group_id=self.record.group_id).order_by(Offering.id)
        )
        return offering_ids.all()

    async def lock_parents(self, form: PriceRulesForm) -> None:
        for offering_id in await self.list_offering_ids(form):
            await lock_offering(self.session, offering_id)

    async def submit(self, form: PriceRulesForm) -> None:
        prices = {item.id: form[_get_field_name(item.id)].data for item in self.membership_types}
        rules = PriceRules(
            membership_prices={id: cents for id, cents in prices.items() if cents is not None},
            extras=[ExtraDetails(**row) for row in form.extras.data],
            sibling_discount_percent=form.sibling_discount_percent.data or 0,
            deposit_cents=form.deposit_cents.data,
            balance_due_days=form.balance_due_days.data,
            is_childcare=form.is_childcare.data,
        )
        for offering_id in await self.list_offering_ids(form):
            set_price_rules(await self.session.get_one(Offering, offering_id), rules)
