"""Detection of invoices whose amounts changed after their form was rendered.

The submission key covers one form that is sent twice. A revision covers a second tab or admin.
"""

from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Invoice
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _


def get_revision(invoices: Iterable[Invoice]) -> str:
    return ",".join(
        f"{invoice.total_cents}:{invoice.paid_cents}:{invoice.refunded_cents}"
        for invoice in sorted(invoices, key=lambda invoice: invoice.id)
    )


async def lock_unchanged_invoices(
    session: AsyncSession, invoices: Sequence[Invoice], *, revision: str | None
) -> Sequence[Invoice]:
    """Lock and reload `invoices`. Raise ConflictError unless their amounts match `revision`.

    Without a `revision`, the amounts must match those that `invoices` were loaded with.
    """
    revision = revision or get_revision(invoices)
    locked_invoices = await lock_invoices(session, [invoice.id for invoice in invoices])
    if revision != get_revision(locked_invoices):
        raise ConflictError(
            "invoice_changed",
            _("The amounts changed while you had this page open. Check them and try again."),
        )
    return locked_invoices
