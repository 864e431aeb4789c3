"""A rental that the front desk makes for a household. The `space` parameter selects the space."""

from functools import cached_property
from typing import Any

from sqlalchemy import exists, select
from wtforms import Form

from fieldhouse.admin.core.choice_fields import CheckboxesField, EnumField, coerce_id
from fieldhouse.admin.core.fields import DateField, IntegerField, TextField, TimeField
from fieldhouse.admin.core.filters import match_id
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import ListAction
from fieldhouse.admin.core.rendering import format_local_datetime, format_local_time
from fieldhouse.admin.core.scoped_fields import HouseholdField
from fieldhouse.admin.timetable.field_groups import MAX_CAPACITY
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.scheduling import lock_spaces
from fieldhouse.catalog.sections import MAX_SECTION_COUNT
from fieldhouse.catalog.space_models import Space
from fieldhouse.checkout.rental_decisions import rent_at_front_desk
from fieldhouse.closures.queries import find_closure, list_closures, load_holiday_names
from fieldhouse.core.clock import convert_local_time
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.search import NATURAL_ORDER
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons
from fieldhouse.registrations.models import Registration
from fieldhouse.rentals.models import PaymentOption, RentalTerms
from fieldhouse.rentals.queries import HAS_RENTALS, SELECT_TERMS
from fieldhouse.rentals.quotes import Quote, calculate_quote
from fieldhouse.rentals.requesting import RentalRequest, find_rental_eligibility_violation
from fieldhouse.rentals.schemas import MAX_HOUR_COUNT, MAX_PURPOSE_LENGTH
from fieldhouse.rentals.slots import choose_free_sections, list_availability


class DeskRentalForm(Form):
    household = HouseholdField("Household")
    day = DateField("Date")
    headcount = IntegerField("People", minimum=1, maximum=MAX_CAPACITY)
    start_time = TimeField("Starts")
    hour_count = IntegerField("Hours", minimum=1, maximum=MAX_HOUR_COUNT, default=1)
    section_count = IntegerField(
        "Lanes or sections",
        minimum=1,
        maximum=MAX_SECTION_COUNT,
        is_required=False,
        description="How many. If empty, the whole space.",
    )
    purpose = TextField("What it's for", max_length=MAX_PURPOSE_LENGTH)
    extra_ids = CheckboxesField("Extras", coerce=coerce_id)
    payment_option = EnumField("Due now", PaymentOption)


class AddRental(ListAction[Registration, DeskRentalForm]):
    slug = "new"
    label = "Add rental"
    form_class = DeskRentalForm
    success_message = "Rental added. Take the payment from its invoice."
    template = "registrations/desk_rental_form.html"

    @cached_property
    def preview(self) -> Preview[DeskRentalForm, Quote]:
        return Preview(self.create_plan, self.summarize_plan, self.lock_plan)

    async def load_template_values(self) -> dict[str, Any]:
        terms = await self._find_terms()
        if terms is None:
            return {"terms": None}
        spaces = await self.session.scalars(
            select(Space)
            .join_from(RentalTerms, Space)
            .where(Space.branch_id == terms.space.branch_id)
            .order_by(Space.name.collate(NATURAL_ORDER))
        )
        has_terms = exists().where(RentalTerms.space_id == Space.id, Space.branch_id == Branch.id)
        branches = await self.session.scalars(
            select(Branch)
            .where(self.context.match_branch(Branch.id), HAS_RENTALS, has_terms)
            .order_by(Branch.name)
        )
        return {"terms": terms, "spaces": spaces.all(), "rental_branches": branches.all()}

    async def prepare_form(self, form: DeskRentalForm) -> None:
        form.extra_ids.set_choices([])
        terms = await self._find_terms()
        if terms is None:
            return
        format_money = self.context.format_money
        form.extra_ids.set_choices(
            [(item.id, f"{item}, {format_money(item.price_cents)}") for item in terms.extras]
        )
        if not terms.extras:
            del form["extra_ids"]
        if terms.section_hourly_cents is None:
            del form["section_count"]

    async def lock_plan(self, form: DeskRentalForm) -> None:
        await lock_spaces(self.session, [(await self._get_terms()).space_id])

    async def create_plan(self, form: DeskRentalForm) -> Quote:
        terms = await self._get_terms()
        await self._get_renter(form, terms)
        quote = calculate_quote(
            terms,
            starts_at=convert_local_time(
                form.day.data, form.start_time.data, terms.space.branch.timezone
            ),
            hour_count=form.hour_count.data,
            extra_ids=form.data.get("extra_ids", []),
            section_count=form.data.get("section_count"),
        )
        await self._validate_time(form, terms.space, quote)
        return quote

    def summarize_plan(self, plan: Quote) -> object:
        return plan.total_cents, plan.deposit_cents

    async def submit(self, form: DeskRentalForm) -> None:
        terms, quote = await self._get_terms(), self.preview.plan
        request = RentalRequest(
            user_id=None,
            person_id=(await self._get_renter(form, terms)).id,
            space_id=terms.space_id,
            starts_at=quote.starts_at,
            hour_count=quote.hour_count,
            section_count=form.data.get("section_count"),
            purpose=form.purpose.data,
            headcount=form.headcount.data,
            extra_ids=[extra.id for extra in quote.extras],
            payment_option=form.payment_option.data,
            expected_total_cents=quote.total_cents,
            expected_due_on_approval_cents=quote.due_on_approval_cents[form.payment_option.data],
            card_id=None,
        )
        registration = await rent_at_front_desk(self.session, request)
        await self.add_record(registration)

    async def _find_terms(self) -> RentalTerms | None:
        """Return the terms of the first space that matches the `space` and `branch` parameters."""
        parameters = self.context.request.query_params
        requested_id = parameters.get("space", "")
        statement = (
            SELECT_TERMS.where(
                self.context.match_branch(Space.branch_id),
                match_id(Space.branch_id, parameters.get("branch", "")),
                match_id(Space.id, requested_id),
            )
            .order_by(Branch.name, Space.name.collate(NATURAL_ORDER))
            .limit(1)
        )
        terms = (await self.session.scalars(statement)).unique().one_or_none()
        if requested_id and terms is None:
            raise NotFoundError
        return terms

    async def _get_terms(self) -> RentalTerms:
        terms = await self._find_terms()
        if terms is None:
            raise NotFoundError
        return terms

    async def _get_renter(self, form: DeskRentalForm, terms: RentalTerms) -> Person:
        """Return the household's head, or raise InvalidInputError if they cannot rent."""
        head_id = form.household.record.primary_person_id
        heads = await list_persons(self.session, [head_id] if head_id else [])
        if not heads or await find_rental_eligibility_violation(self.session, terms, heads[0]):
            message = _("This household needs an active, paid-up membership with rentals.")
            raise InvalidInputError({"household": message})
        return heads[0]

    async def _validate_open(self, form: DeskRentalForm, space: Space, quote: Quote) -> None:
        """Raise InvalidInputError that names the holiday or closure covering the rental."""
        day = form.day.data
        if holiday_names := await load_holiday_names(self.session, space.branch_id, day, day):
            message = _("That date is a holiday ({name}).", name=holiday_names[day])
            raise InvalidInputError({"day": message})
        closures = await list_closures(
            self.session, space.branch_id, quote.starts_at, quote.ends_at
        )
        if closure := find_closure(closures, space.id, quote.starts_at, quote.ends_at):
            reopens_at = format_local_datetime(closure.ends_at, space.branch.timezone)
            message = _("{space} is closed until {time}.", space=space.name, time=reopens_at)
            raise InvalidInputError({"day": message})

    async def _validate_time(self, form: DeskRentalForm, space: Space, quote: Quote) -> None:
        await self._validate_open(form, space, quote)
        section_count = form.data.get("section_count")
        try:
            await choose_free_sections(
                self.session,
                space,
                starts_at=quote.starts_at,
                hour_count=quote.hour_count,
                section_count=section_count,
            )
        except ConflictError as error:
            [day] = await list_availability(
                self.session,
                space.id,
                first_date=form.day.data,
                day_count=1,
                section_count=section_count,
            )
            times = ", ".join(
                format_local_time(slot.starts_at, space.branch.timezone)
                for slot in day.slots
                if slot.is_free
            )
            if times:
                message = _("That time isn't free. Free hours start at {times}.", times=times)
            else:
                message = _("This space has no free hours on that date.")
            raise InvalidInputError({"startTime": message}) from error
