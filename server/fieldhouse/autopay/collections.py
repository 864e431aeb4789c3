"""Access to InvoiceCollection rows. The lock on an invoice also guards its collection."""

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.models import InvoiceCollection
from fieldhouse.billing.models import Invoice

# The number of records for which one transaction of a job sends notices.
NOTICE_BATCH_SIZE = 500


async def lock_invoice_batch(session: AsyncSession, statement: Select[Invoice]) -> Select[Invoice]:
    """Lock a batch of the invoices of `statement`, and return `statement` limited to them.

    Executing the result reads the joined rows anew, which the locking statement does not do.
    """
    invoice_ids = await session.scalars(
        statement.with_only_columns(Invoice.id)
        # Keeps a household's invoices together, so that their notices are merged.
        .order_by(Invoice.due_date, Invoice.household_id)
        .limit(NOTICE_BATCH_SIZE)
        .with_for_update(of=Invoice, key_share=True, skip_locked=True)
    )
    return statement.where(Invoice.id.in_(invoice_ids.all())).order_by(Invoice.serial_number)


async def load_collections(
    session: AsyncSession, invoices: Sequence[Invoice]
) -> list[InvoiceCollection]:
    """Return the collection of each of the locked `invoices`, and create the missing ones."""
    invoice_ids = [invoice.id for invoice in invoices]
    stored_collections = await session.scalars(
        select(InvoiceCollection)
        .where(InvoiceCollection.invoice_id.in_(invoice_ids))
        .execution_options(populate_existing=True)
    )
    collection_by_invoice_id = {item.invoice_id: item for item in stored_collections}
    collections = [
        collection_by_invoice_id.get(invoice_id) or InvoiceCollection(invoice_id=invoice_id)
        for invoice_id in invoice_ids
    ]
    session.add_all(collections)
    return collections
