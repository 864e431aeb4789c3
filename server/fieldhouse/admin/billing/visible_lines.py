"""The invoice lines that an admin may see."""

from collections.abc import Sequence

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import InvoiceLine, LineType

_DISCOUNT_TYPES = {LineType.SIBLING_DISCOUNT, LineType.PROMO_DISCOUNT, LineType.FINANCIAL_AID}


def list_visible_lines(
    context: AdminContext, lines: Sequence[InvoiceLine | LineItem]
) -> Sequence[InvoiceLine | LineItem]:
    """Combine every discount into one line, unless the admin may see financial aid."""
    discounts = [line for line in lines if line.type in _DISCOUNT_TYPES]
    if not discounts or context.has_permission(Permission.MANAGE_FINANCIAL_AID):
        return lines
    discount = LineItem("Discount", sum(line.amount_cents for line in discounts), discounts[0].date)
    return [*(line for line in lines if line.type not in _DISCOUNT_TYPES), discount]
