"""Invoicing and confirmation of a locked hold, whose participants' persons must be loaded."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.invoices import LineItem, create_invoice
from fieldhouse.billing.models import Invoice
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.notifications import notify_confirmed
from fieldhouse.registrations.pricing import calculate_line_cents, calculate_total_cents
from fieldhouse.registrations.states import RegistrationState


async def invoice_registration(
    session: AsyncSession, registration: Registration, *, user_id: UUID | None, is_draft: bool
) -> Invoice:
    """Create the invoice at the offering's current price, due on its start date."""
    offering = registration.offering
    invoice = await create_invoice(
        session,
        household_id=registration.household_id,
        branch=offering.branch,
        user_id=user_id,
        description=offering.title,
        line_items=[
            LineItem(
                _describe_line(registration, participant),
                calculate_line_cents(registration, participant),
                offering.start_date,
            )
            for participant in registration.sorted_participants
        ],
        due_date=offering.start_date,
        is_draft=is_draft,
    )
    registration.invoice_id = invoice.id
    registration.agreed_price_cents = offering.price_cents
    return invoice


async def confirm_without_payment(
    session: AsyncSession, registration: Registration, *, user_id: UUID | None
) -> None:
    """Confirm the hold, with an open invoice unless its total is zero."""
    total_cents = calculate_total_cents(registration)
    if total_cents > 0:
        await invoice_registration(session, registration, user_id=user_id, is_draft=False)
    set_state(registration, RegistrationState.CONFIRMED)
    await notify_confirmed(session, registration, balance_cents=total_cents)


def _describe_line(registration: Registration, participant: Participant) -> str:
    description = f"{registration.offering.title}: {participant.person.first_name}"
    return description if participant.quantity == 1 else f"{description} × {participant.quantity}"
