"""Charges that the front desk adds to a household."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.invoices import LineItem, create_invoice
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.notifications import notify_invoice_issued
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


async def issue_desk_charge(
    session: AsyncSession,
    *,
    household_id: UUID,
    branch: Branch,
    description: str,
    amount_cents: int,
    due_date: date,
) -> Invoice:
    if due_date < get_current_date(branch.timezone):
        raise InvalidInputError({"dueDate": _("Choose today or a later date.")})
    invoice = await create_invoice(
        session,
        household_id=household_id,
        branch=branch,
        user_id=None,
        description=description,
        line_items=[LineItem(description, amount_cents)],
        due_date=due_date,
    )
    await notify_invoice_issued(session, invoice=invoice)
    return invoice
