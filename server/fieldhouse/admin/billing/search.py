from sqlalchemy import ColumnElement, select, union_all

from fieldhouse.admin.models import INVOICE_SEARCH_COLUMNS
from fieldhouse.billing.models import Invoice
from fieldhouse.core.search import match_search
from fieldhouse.households.search import match_household_search


def match_invoice_search(term: str) -> ColumnElement[bool]:
    """Return the condition that an invoice, its household or a person in it matches `term`."""
    invoice_ids = select(Invoice.id).correlate(None)
    return Invoice.id.in_(
        union_all(
            invoice_ids.where(match_search(INVOICE_SEARCH_COLUMNS, term)),
            invoice_ids.join(Invoice.household).where(match_household_search(term)),
        )
    )
