"""The sections of a household's page. Registrations and invoices of other branches are left out."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.memberships.overview import load_dues_overview
from fieldhouse.admin.registrations.views import IS_ACTIVE
from fieldhouse.admin.registrations.weekly_bookings import select_weekly_bookings
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.billing.queries import calculate_balance
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Household, Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.weekly_bookings.models import WeeklyBooking

MAX_REGISTRATION_COUNT = 25
MAX_INVOICE_COUNT = 10


async def load_household_overview(context: AdminContext, household: Household) -> dict[str, Any]:
    members = await context.session.execute(
        select(Person, User)
        .outerjoin(User, User.person_id == Person.id)
        .where(Person.household_id == household.id, Person.removed_at.is_(None))
        .order_by(Person.color_index)
    )
    is_visible_invoice = (
        (Invoice.household_id == household.id)
        & (Invoice.status != InvoiceStatus.DRAFT)
        & context.match_branch(Invoice.branch_id)
    )
    is_open = Invoice.status == InvoiceStatus.OPEN
    invoices = await context.session.scalars(
        select(Invoice)
        .options(joinedload(Invoice.branch))
        .where(is_visible_invoice)
        .order_by(is_open.desc(), Invoice.issued_at.desc(), Invoice.serial_number.desc())
        .limit(MAX_INVOICE_COUNT)
    )
    balance = await calculate_balance(context.session, is_visible_invoice)
    weekly_bookings = await context.session.scalars(
        select_weekly_bookings(context)
        .where(Person.household_id == household.id)
        .order_by(Person.color_index, WeeklyBooking.weekday, WeeklyBooking.id)
    )
    return {
        "members": members.all(),
        "dues": await load_dues_overview(context, household),
        "registrations": await _list_upcoming_registrations(context, household),
        "weekly_bookings": weekly_bookings.all(),
        "invoices": invoices.all(),
        "balance_cents": balance.balance_cents,
    }


async def _list_upcoming_registrations(
    context: AdminContext, household: Household
) -> Sequence[Registration]:
    registrations = await context.session.scalars(
        select(Registration)
        .join(Registration.offering)
        .options(
            contains_eager(Registration.offering).joinedload(Offering.branch),
            selectinload(Registration.participants).joinedload(Participant.person),
        )
        .where(
            Registration.household_id == household.id,
            IS_ACTIVE,
            Offering.ends_at > get_current_time(),
            context.match_branch(Offering.branch_id),
        )
        .order_by(Offering.starts_at, Registration.id)
        .limit(MAX_REGISTRATION_COUNT)
    )
    return registrations.all()
