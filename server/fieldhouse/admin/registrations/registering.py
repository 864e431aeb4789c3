"""Registration at the front desk: the household is chosen first, as a query parameter."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy.orm import defaultload
from starlette.responses import Response
from wtforms import BooleanField, Form
from wtforms.validators import DataRequired

from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id, create_record_choices
from fieldhouse.admin.core.fields import IntegerField
from fieldhouse.admin.core.lookups import select_persons
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.scoped_fields import HouseholdField, load_scoped_fields
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.timetable.queries import load_occupancies
from fieldhouse.catalog.eligibility import find_front_desk_window_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.order_rules import MAX_TICKETS_PER_PERSON
from fieldhouse.registrations.participation import (
    find_participation_violations,
    list_household_registrations,
)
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
    join_waitlist = BooleanField("Join the waitlist if there aren't enough spots")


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
        form.person_ids.set_choices(create_record_choices(await self._list_persons()))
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

    async def submit(self, form: RegistrationForm) -> None:
        quantities = dict.fromkeys(form.person_ids.data, 1)
        quantities[form.person_ids.data[0]] += form.data.get("guest_count") or 0
        registrations = await register_at_front_desk(
            self.session,
            offering_id=self.record.id,
            household_id=self.household_id,
            quantities=quantities,
            join_waitlist=form.join_waitlist.data,
        )
        household = await self.session.get_one(Household, self.household_id)
        self.audit_entry.details = f"Household {household.number}"
        self.success_message = " ".join(map(_describe_result, registrations))
        # A class has one registration for each person, and the roster shows them all.
        if len(registrations) == 1:
            self.return_url = build_record_url("registrations", registrations[0].id)

    async def _list_persons(self) -> Sequence[Person]:
        persons = await self.session.scalars(
            select_persons(self.context)
            .where(Person.household_id == self.household_id)
            .options(defaultload(Person.household).joinedload(Household.membership_type))
            .order_by(Person.color_index)
        )
        return persons.all()
