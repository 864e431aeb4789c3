"""Detection of invoices whose amounts changed after their form was rendered.

The submission key covers one form that is sent twice. A revision covers a second tab or admin.
"""

from collections.abc import Iterable

from fieldhouse.admin.billing.forms import InvoiceForm
from fieldhouse.billing.models import Invoice
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _


def get_revision(invoices: Iterable[Invoice]) -> str:
    return ",".join(
        f"{invoice.total_cents}:{invoice.paid_cents}:{invoice.refunded_cents}"
        for invoice in sorted(invoices, key=lambda invoice: invoice.id)
    )


def ensure_revision_is_current(form: InvoiceForm, invoices: Iterable[Invoice]) -> None:
    """Raise ConflictError unless `form` showed the amounts that the locked `invoices` have."""
    if form.revision.data != get_revision(invoices):
        raise ConflictError(
            "invoice_changed",
            _("The amounts changed while you had this page open. Check them and try again."),
        )
