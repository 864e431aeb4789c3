from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from wtforms import Form

from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import DateField, IntegerField, MoneyField, TextField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.pricing.models import PromoCode
from fieldhouse.pricing.promo_codes import PromoCodeDetails, set_promo_code_details
from fieldhouse.registrations.promo_codes import count_promo_code_uses

MAX_USE_LIMIT = 1_000_000


class PromoCodeForm(Form):
    branch_id = BranchField()
    code = TextField("Code", max_length=30, description="Case and spaces don't matter.")
    percent = IntegerField("Percent off", minimum=1, maximum=100, is_required=False)
    amount_cents = MoneyField("Or an amount off each spot", minimum_cents=1, is_required=False)
    starts_on = DateField("First day")
    ends_on = DateField("Last day")
    use_limit = IntegerField(
        "Most uses",
        minimum=1,
        maximum=MAX_USE_LIMIT,
        is_required=False,
        description="One order is one use. Leave it empty for no limit.",
    )
    offering_ids = CheckboxesField(
        "Programs", coerce=coerce_id, description="With none checked, it works for every program."
    )


async def _list_program_choices(
    session: AsyncSession, branch_id: UUID, stored_ids: Sequence[UUID] = ()
) -> list[tuple[Any, str]]:
    is_current = Offering.cancelled_at.is_(None) & (Offering.ends_at > get_current_time())
    programs = await session.scalars(
        select(Offering)
        .where(Offering.kind == OfferingKind.PROGRAM, Offering.branch_id == branch_id)
        .where(is_current | Offering.id.in_(stored_ids))
        .options(joinedload(Offering.branch))
        .order_by(Offering.title, Offering.starts_at)
    )
    return [(program.id, f"{program}, {format_date(program.start_date)}") for program in programs]


class AddPromoCode(ListAction[PromoCode, PromoCodeForm]):
    slug = "new"
    label = "Add promo code"
    form_class = PromoCodeForm
    success_message = "Promo code added."
    template = "branch_form.html"

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def get_initial_data(self) -> dict[str, Any]:
        return {"starts_on": get_current_date(self.context.default_timezone)}

    async def prepare_form(self, form: PromoCodeForm) -> None:
        del form.branch_id
        branch = self.context.get_selected_branch()
        form.offering_ids.set_choices(await _list_program_choices(self.session, branch.id))

    async def submit(self, form: PromoCodeForm) -> None:
        promo_code = PromoCode()
        details = PromoCodeDetails(branch_id=self.context.get_selected_branch().id, **form.data)
        await set_promo_code_details(self.session, promo_code, details)
        await self.add_record(promo_code)


class EditPromoCode(RecordAction[PromoCode, PromoCodeForm]):
    slug = "edit"
    label = "Edit promo code"
    form_class = PromoCodeForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return "Those who have used it keep their discount. To stop it, change its last day."

    async def get_initial_data(self) -> dict[str, Any]:
        return {name: value or None for name, value in (await super().get_initial_data()).items()}

    async def prepare_form(self, form: PromoCodeForm) -> None:
        choices = await _list_program_choices(
            self.session, self.record.branch_id, self.record.offering_ids
        )
        form.offering_ids.set_choices(choices)

    async def submit(self, form: PromoCodeForm) -> None:
        await set_promo_code_details(self.session, self.record, PromoCodeDetails(**form.data))


class PromoCodeView(RecordView[PromoCode]):
    model = PromoCode
    slug = "promo-codes"
    title = "Promo codes"
    group = Group.BILLING
    permission = Permission.MANAGE_CATALOG
    list_template = "billing/promo_code_list.html"
    details_template = "billing/promo_code_details.html"
    load_options = (joinedload(PromoCode.branch),)
    ordering = (PromoCode.ends_on.desc(), PromoCode.code)
    search_columns = (PromoCode.code,)
    filters = (BranchFilter(PromoCode.branch_id),)
    pages = (AddPromoCode,)
    actions = (EditPromoCode,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(PromoCode.branch_id)

    async def load_list_values(
        self, context: AdminContext, records: Sequence[PromoCode]
    ) -> dict[str, Any]:
        promo_code_ids = [record.id for record in records]
        return {"use_counts": await count_promo_code_uses(context.session, promo_code_ids)}

    async def load_details(self, context: AdminContext, record: PromoCode) -> dict[str, Any]:
        programs = await context.session.scalars(
            select(Offering)
            .where(Offering.id.in_(record.offering_ids))
            .options(joinedload(Offering.branch))
            .order_by(Offering.starts_at)
        )
        return {"programs": programs.all(), **await self.load_list_values(context, [record])}
