"""Charges that the front desk adds to a household."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.invoices import LineItem, create_invoice, describe_participant_line
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.notifications import notify_invoice_issued
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person


def build_charge_line(description: str, amount_cents: int, child: Person | None) -> LineItem:
    """A charge for the care of `child` is part of their share and of the childcare statement."""
    if child is None:
        return LineItem(description, amount_cents)
    return LineItem(describe_participant_line(description, child), amount_cents, person_id=child.id)


async def issue_desk_charge(
    session: AsyncSession,
    *,
    household_id: UUID,
    branch: Branch,
    description: str,
    amount_cents: int,
    due_date: date,
    child: Person | None = None,
) -> Invoice:
    if due_date < get_current_date(branch.timezone):
        raise InvalidInputError({"dueDate": _("Choose today or a later date.")})
    invoice = await create_invoice(
        session,
        household_id=household_id,
        branch=branch,
        user_id=None,
        description=description,
        line_items=[build_charge_line(description, amount_cents, child)],
        due_date=due_date,
    )
    await notify_invoice_issued(session, invoice=invoice)
    return invoice
