"""The field that marks a charge of the front desk as care for a child."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.billing.forms import ChargeForm, LineForm
from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.billing.models import Invoice, InvoiceLine
from fieldhouse.billing.queries import IS_DESK_CHARGE
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_date
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations.models import Registration


def prepare_child_field(form: ChargeForm | LineForm, children: list[Person]) -> None:
    if children:
        form.child_id.set_choices(create_record_choices(children))
    else:
        del form.child_id


async def find_selected_child(session: AsyncSession, form: ChargeForm | LineForm) -> Person | None:
    child_id = form.data.get("child_id")
    return await session.get_one(Person, child_id) if child_id else None


async def list_household_children(session: AsyncSession, household: Household) -> list[Person]:
    persons = await session.scalars(
        select(Person)
        .filter_by(household_id=household.id, removed_at=None)
        .order_by(Person.color_index)
    )
    today = get_current_date(household.branch.timezone)
    return [person for person in persons if is_minor(person.date_of_birth, today)]


async def list_invoice_children(session: AsyncSession, invoice: Invoice) -> list[Person]:
    """Return the persons with a share of `invoice`, or none unless it is for childcare."""
    is_childcare_program = (
        select(Registration.id)
        .join(Registration.offering)
        .where(Registration.invoice_id == invoice.id, Offering.is_childcare)
        .exists()
    )
    person_ids = (
        select(InvoiceLine.person_id)
        .join(Invoice)
        .where(Invoice.id == invoice.id, is_childcare_program | IS_DESK_CHARGE)
    )
    persons = await session.scalars(
        select(Person)
        .where(Person.id.in_(person_ids), Person.removed_at.is_(None))
        .order_by(Person.color_index)
    )
    return list(persons)
