"""The invoice lines that an admin may see."""

from collections.abc import Sequence

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import DISCOUNT_LINE_TYPES, InvoiceLine


def list_visible_lines(
    context: AdminContext, lines: Sequence[InvoiceLine | LineItem]
) -> Sequence[InvoiceLine | LineItem]:
    """Combine every discount into one line, unless the admin may see financial aid."""
    discounts = [line for line in lines if line.type in DISCOUNT_LINE_TYPES]
    if not discounts or context.has_permission(Permission.MANAGE_FINANCIAL_AID):
        return lines
    discount = LineItem("Discount", sum(line.amount_cents for line in discounts), discounts[0].date)
    return [*(line for line in lines if line.type not in DISCOUNT_LINE_TYPES), discount]
