"""Masking of invoice descriptions for a member on a child's do-not-release list.

A masked invoice stays visible and payable, but does not name the child's program.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import Invoice, RevenueCategory
from fieldhouse.billing.payment_views import PaidInvoiceView
from fieldhouse.billing.queries import (
    IS_DESK_CHARGE,
    IS_FOR_HIDDEN_PERSON,
    get_visibility_parameters,
)
from fieldhouse.core.i18n import LazyText, _

MASKED_DESCRIPTION = _("Household charge")


@dataclass(frozen=True)
class InvoiceMask:
    invoice_ids: frozenset[UUID] = frozenset()

    def get_description(self, invoice: Invoice | PaidInvoiceView) -> str:
        return str(MASKED_DESCRIPTION) if invoice.id in self.invoice_ids else invoice.description


EMPTY_MASK = InvoiceMask()


def get_masked_description(invoice: Invoice) -> LazyText | str:
    """Return the description for a masked notice. Dues name no program and keep theirs."""
    is_dues = invoice.revenue_category is RevenueCategory.MEMBERSHIPS
    return invoice.description if is_dues else MASKED_DESCRIPTION


async def load_invoice_mask(session: AsyncSession, principal: Principal) -> InvoiceMask:
    if not principal.hidden_person_ids:
        return EMPTY_MASK
    # The desk types the description of its charge, so it can name any member's program.
    invoice_ids = await session.scalars(
        select(Invoice.id).where(
            Invoice.household_id == principal.household_id,
            or_(IS_FOR_HIDDEN_PERSON, IS_DESK_CHARGE),
        ),
        get_visibility_parameters(principal),
    )
    return InvoiceMask(frozenset(invoice_ids))
