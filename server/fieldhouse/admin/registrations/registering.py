"""Registration at the front desk: the household is chosen first, as a query parameter."""

from collections import defaultdict
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy.orm import defaultload
from starlette.responses import Response
from wtforms import BooleanField, Form, HiddenField
from wtforms.validators import DataRequired

from fieldhouse.admin.billing.visible_lines import list_visible_lines
from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id, create_record_choices
from fieldhouse.admin.core.fields import IntegerField, TextField
from fieldhouse.admin.core.lookups import select_persons
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.scoped_fields import HouseholdField, load_scoped_fields
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.timetable.queries import load_occupancies
from fieldhouse.catalog.eligibility import find_front_desk_window_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.core.errors import EditConflictError
from fieldhouse.households.models import Household, Person
from fieldhouse.pricing.quotes import ItemPrice
from fieldhouse.registrations.invoicing import build_line_items
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.order_rules import MAX_TICKETS_PER_PERSON
from fieldhouse.registrations.participation import (
    find_participation_violations,
    list_household_registrations,
)
from fieldhouse.registrations.pricing import QuoteItem, Selection, quote_items
from fieldhouse.registrations.promo_codes import get_usable_promo_code
from fieldhouse.registrations.resumption import is_unfinished
from fieldhouse.registrations.states import RegistrationStatus


class HouseholdChoiceForm(Form):
    household = HouseholdField("Household")


class RegistrationForm(Form):
    person_ids = CheckboxesField(
        "Who is taking part", [DataRequired("Choose at least one person.")], coerce=coerce_id
    )
    guest_count = IntegerField(
        "Guest tickets",
        maximum=MAX_TICKETS_PER_PERSON - 1,
        is_required=False,
        description="The first person chosen holds them.",
    )
    # Each value is "<person id>/<extra id>".
    extras = CheckboxesField("Extras")
    promo_code = TextField("Promo code", max_length=30, is_required=False)
    join_waitlist = BooleanField("Join the waitlist if there aren't enough spots")
    # The total that the page stated, once it differs from the price of the spots.
    quoted_cents = HiddenField()

    @property
    def quantities(self) -> dict[UUID, int]:
        quantities = dict.fromkeys(self.person_ids.data, 1)
        quantities[self.person_ids.data[0]] += self.data.get("guest_count") or 0
        return quantities

    @property
    def extra_ids(self) -> defaultdict[UUID, list[UUID]]:
        extra_ids = defaultdict(list)
        for value in self.data.get("extras") or ():
            person_id, extra_id = map(UUID, value.split("/"))
            extra_ids[person_id].append(extra_id)
        return extra_ids


def _describe_result(registration: Registration) -> str:
    names = ", ".join(item.person.first_name for item in registration.sorted_participants)
    is_waitlisted = registration.status is RegistrationStatus.WAITLISTED
    return f"Added {names} to the waitlist." if is_waitlisted else f"Registered {names}."


class RegisterMember(RecordAction[Offering, RegistrationForm]):
    slug = "register"
    label = "Register a member"
    submit_label = "Register"
    form_class = RegistrationForm
    template = "registrations/register_form.html"
    household_id: UUID

    def is_available(self) -> bool:
        return find_front_desk_window_violation(self.record) is None

    async def handle_request(self) -> Response:
        request = self.context.request
        form = HouseholdChoiceForm(request.query_params)
        await load_scoped_fields(form, self.context)
        if request.query_params and form.validate():
            self.household_id = form.household.record.id
            return await super().handle_request()
        status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
        return render_page(
            request, "registrations/household_choice.html", status, page=self, form=form
        )

    async def prepare_form(self, form: RegistrationForm) -> None:
        persons = await self._list_persons()
        form.person_ids.set_choices(create_record_choices(persons))
        form.extras.set_choices(
            [
                (
                    f"{person.id}/{extra['id']}",
                    f"{extra['name']}, {self.context.format_money(extra['price_cents'])}",
                )
                for person in persons
                for extra in self.record.extras
            ]
        )
        if self.record.kind is not OfferingKind.PROGRAM or self.record.is_free:
            del form.promo_code
        if self.record.kind is not OfferingKind.EVENT:
            del form.guest_count

    async def load_template_values(self) -> dict[str, Any]:
        registrations = await list_household_registrations(
            self.session, offering_ids=[self.record.id], household_id=self.household_id
        )
        violations = await find_participation_violations(
            self.session,
            self.record,
            await self._list_persons(),
            # Holds and waitlist offers are omitted, so their participants stay eligible.
            existing_registrations=[item for item in registrations if not is_unfinished(item)],
            is_for_front_desk=True,
        )
        household = await self.session.get_one(Household, self.household_id)
        [occupancy] = (await load_occupancies(self.session, [self.record.id])).values()
        return {"household": household, "occupancy": occupancy, "violations": violations}

    async def ensure_no_conflict(self, form: RegistrationForm) -> None:
        """Raise EditConflictError unless the page has stated the total."""
        price = await self._quote_form(form)
        spot_cents = sum(participant.price.base_cents for participant in price.participants)
        if str(price.total_cents) != (form.quoted_cents.data or str(spot_cents)):
            raise EditConflictError

    async def render_conflict(self, form: RegistrationForm) -> Response:
        price = await self._quote_form(form)
        form.quoted_cents.data = str(price.total_cents)
        lines = [
            line for item in price.participants for line in build_line_items(self.record, item)
        ]
        return await self.render_form(
            form,
            HTTPStatus.OK,
            quoted_lines=list_visible_lines(self.context, lines),
            quoted_cents=price.total_cents,
        )

    async def submit(self, form: RegistrationForm) -> None:
        registrations = await register_at_front_desk(
            self.session,
            offering_id=self.record.id,
            household_id=self.household_id,
            quantities=form.quantities,
            extra_ids=form.extra_ids,
            promo_code=form.data.get("promo_code", ""),
            join_waitlist=form.join_waitlist.data,
        )
        household = await self.session.get_one(Household, self.household_id)
        self.audit_entry.details = f"Household {household.number}"
        self.success_message = " ".join(map(_describe_result, registrations))
        # A class has one registration for each person, and the roster shows them all.
        if len(registrations) == 1:
            self.return_url = build_record_url("registrations", registrations[0].id)

    async def _quote_form(self, form: RegistrationForm) -> ItemPrice:
        code = form.data.get("promo_code")
        promo_code = (
            await get_usable_promo_code(self.session, code, [self.record]) if code else None
        )
        selections = [
            Selection(person, form.quantities[person.id], form.extra_ids[person.id])
            for person in await self._list_persons()
            if person.id in form.quantities
        ]
        quote = await quote_items(
            self.session,
            household_id=self.household_id,
            items=[QuoteItem(self.record, selections, promo_code)],
        )
        return quote.items[0]

    async def _list_persons(self) -> Sequence[Person]:
        persons = await self.session.scalars(
            select_persons(self.context)
            .where(Person.household_id == self.household_id)
            .options(defaultload(Person.household).joinedload(Household.membership_type))
            .order_by(Person.color_index)
        )
        return persons.all()
