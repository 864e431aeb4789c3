"""Selling a membership: household, people, dues, first payment and invitation at once."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import ListAction
from fieldhouse.admin.core.rendering import format_date, format_label
from fieldhouse.admin.memberships.duplicates import DuplicateWarning, list_duplicate_warnings
from fieldhouse.admin.memberships.sale_form import SaleForm
from fieldhouse.auth.invitations import invite_person
from fieldhouse.auth.users import normalize_email
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import Invoice, PaymentMethod
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.phones import normalize_phone
from fieldhouse.households.members import PersonDetails, add_person, create_household
from fieldhouse.households.models import Household, Person
from fieldhouse.memberships.descriptions import describe_price
from fieldhouse.memberships.notifications import build_invoice_notice
from fieldhouse.memberships.price_list import PriceList, load_price_list
from fieldhouse.memberships.sales import SalePlan, plan_sale, sell_membership
from fieldhouse.memberships.schedule import find_next_period
from fieldhouse.notifications.sending import send_notices


@dataclass(frozen=True)
class SalePreview:
    sale_plan: SalePlan
    # The head is first. `email` and `phone` are the head's.
    people: list[PersonDetails]
    email: str | None
    phone: str | None
    details: list[tuple[str, str]]
    warnings: list[DuplicateWarning]


class SellMembership(ListAction[Household, SaleForm]):
    slug = "sell-membership"
    label = "Sell membership"
    success_message = "Membership sold."
    form_class = SaleForm
    template = "memberships/sale_form.html"

    @cached_property
    def preview(self) -> Preview[SaleForm, SalePreview]:
        return Preview(self.create_plan, self.summarize_plan)

    async def get_initial_data(self) -> dict[str, Any]:
        return {"starts_on": get_current_date(self.context.default_timezone)}

    async def prepare_form(self, form: SaleForm) -> None:
        prices = await load_price_list(self.session)
        today = get_current_date(self.context.default_timezone)
        choices = [
            (type_id, f"{membership_type}, {describe_price(price, self.context.currency)}")
            for type_id, membership_type in prices.types.items()
            if (
                price := prices.find_price(type_id, today)
                or prices.find_upcoming_price(type_id, today)
            )
        ]
        form.membership_type_id.set_choices(choices)
        if not choices:
            form.membership_type_id.description = "First give a membership type a price, in Setup."

    async def create_plan(self, form: SaleForm) -> SalePreview:
        branch = self.context.get_branch(form.branch_id.data)
        people = form.read_people(branch.timezone)
        email = normalize_email(form.email.data) if form.email.data else None
        phone = (
            normalize_phone(form.phone.data, timezone=branch.timezone) if form.phone.data else None
        )
        if form.should_invite.data and email is None:
            raise InvalidInputError({"email": _("Enter an email, or don't send the invitation.")})
        prices = await load_price_list(self.session)
        plan = plan_sale(
            prices,
            type_id=form.membership_type_id.data,
            member_count=len(people),
            starts_on=form.starts_on.data,
            today=get_current_date(branch.timezone),
        )
        warnings = await list_duplicate_warnings(self.context, people, email)
        details = self._describe_sale(form, people, plan, prices)
        return SalePreview(plan, people, email, phone, details, warnings)

    def summarize_plan(self, plan: SalePreview) -> object:
        return plan.details, plan.warnings

    async def submit(self, form: SaleForm) -> None:
        household = await create_household(
            self.session,
            name=form.name.data,
            branch_id=form.branch_id.data,
            membership_type_id=form.membership_type_id.data,
        )
        head, *_others = [
            await add_person(self.session, household_id=household.id, details=details)
            for details in self.preview.plan.people
        ]
        head.email, head.phone = self.preview.plan.email, self.preview.plan.phone
        if form.should_invite.data:
            await self._invite_head(head)
        invoice = await sell_membership(self.session, household.id, self.preview.plan.sale_plan)
        if invoice.total_cents:
            await self._collect_payment(invoice, form.payment_method)
        await self.add_record(household)

    def _describe_sale(
        self, form: SaleForm, people: Sequence[PersonDetails], plan: SalePlan, prices: PriceList
    ) -> list[tuple[str, str]]:
        period, format_money = plan.first_period, self.context.format_money
        dates = f"{format_date(period.starts_on)} to {format_date(period.ends_on)}"
        method = form.payment_method
        total_term = f"To collect now ({format_label(method).lower()})" if method else "To invoice"
        details = [
            ("Membership", prices.types[plan.schedule.type_id].name),
            ("People", ", ".join(details.full_name for details in people)),
            ("First dues", f"{format_money(period.dues_cents)} for {dates}"),
            ("Joining fee", format_money(period.price.joining_fee_cents)),
            (total_term, format_money(plan.total_cents)),
        ]
        if next_period := find_next_period(plan.schedule, prices):
            price = describe_price(next_period.price, self.context.currency)
            details.append(("Then", f"{price} from {format_date(next_period.starts_on)}"))
        return details

    async def _invite_head(self, head: Person) -> None:
        try:
            await invite_person(
                self.session, person_id=head.id, public_url=self.context.settings.public_url
            )
        except ConflictError as error:
            raise InvalidInputError({"email": error.message}) from error
        self.success_message = f"Membership sold. Invitation sent to {head.email}."

    async def _collect_payment(self, invoice: Invoice, method: PaymentMethod | None) -> None:
        if method is None:
            await send_notices(self.session, [build_invoice_notice(invoice)])
            return
        await record_desk_payment(
            self.session,
            invoices=[invoice],
            method=method,
            amount_cents=invoice.total_cents,
            clerk_id=self.context.account.id,
        )
