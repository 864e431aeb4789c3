from typing import Any

from wtforms import Form

from fieldhouse.admin.core.choice_fields import EnumField
from fieldhouse.admin.core.fields import DateField, MoneyField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.households.models import MembershipType
from fieldhouse.memberships.models import BillingInterval, MembershipPrice
from fieldhouse.memberships.price_changes import (
    PRICE_NOTICE_PERIOD,
    count_billed_households,
    get_latest_branch_date,
    set_price,
)
from fieldhouse.memberships.price_list import load_price_list


class PriceForm(Form):
    amount_cents = MoneyField("Price")
    interval = EnumField("Billed", BillingInterval)
    joining_fee_cents = MoneyField("Joining fee", description="Charged once, when it is sold.")
    effective_on = DateField(
        "Applies from",
        description="Periods that start on or after this date get the price. If households already"
        f" pay for this type, a new price needs {PRICE_NOTICE_PERIOD.days} days' notice.",
    )


class SetPrice(RecordAction[MembershipType, PriceForm]):
    slug = "set-price"
    label = "Set price"
    submit_label = "Save price"
    success_message = "Price saved."
    form_class = PriceForm
    permission = Permission.MANAGE_INSTALLATION
    is_edit = True

    def get_description(self) -> str:
        return (
            "Households that pay dues for this type are notified of a new price. Other households"
            " are not billed. It replaces any price that hasn't started yet."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        today = await get_latest_branch_date(self.session)
        is_billed = await count_billed_households(self.session, self.record.id) > 0
        earliest_date = today + PRICE_NOTICE_PERIOD if is_billed else today
        prices = (await load_price_list(self.session)).list_prices(self.record.id)
        if not prices:
            return {"amount_cents": 0, "joining_fee_cents": 0, "effective_on": earliest_date}
        return {
            "amount_cents": prices[0].amount_cents,
            "interval": prices[0].interval,
            "joining_fee_cents": prices[0].joining_fee_cents,
            "effective_on": max(prices[0].effective_on, earliest_date),
        }

    async def submit(self, form: PriceForm) -> None:
        price = MembershipPrice(membership_type_id=self.record.id, **form.data)
        if notified_count := await set_price(self.session, price):
            self.success_message = f"Price saved. Households being notified: {notified_count:,}."
        self.record.increment_version()
