"""The yearly statement of childcare payments."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.masking import EMPTY_MASK, InvoiceMask
from fieldhouse.billing.notifications import describe_payment_method
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.formatting import format_currency, format_full_date
from fieldhouse.core.i18n import _
from fieldhouse.documents.childcare import ChildcarePayment, list_childcare_payments
from fieldhouse.documents.content import Document, Table, load_issuer
from fieldhouse.households.models import Household, Person
from fieldhouse.notifications.notices import format_contact_line


@dataclass(frozen=True)
class Statement:
    year: int
    entries: list[ChildcarePayment]

    @property
    def total_cents(self) -> int:
        return sum(entry.amount_cents for entry in self.entries)

    @property
    def currency(self) -> str:
        return self.entries[0].payment.currency

    @property
    def children(self) -> list[Person]:
        return sorted({entry.child for entry in self.entries}, key=lambda child: child.color_index)

    @property
    def child_names(self) -> list[str]:
        return [child.first_name for child in self.children]


async def list_statements(
    session: AsyncSession, *, household_id: UUID, payer_id: UUID | None = None
) -> list[Statement]:
    """Return a statement for each year with a childcare payment, newest first."""
    entries = await list_childcare_payments(session, household_id=household_id, payer_id=payer_id)
    entries.sort(key=lambda entry: (entry.payment_date, entry.invoice.serial_number))
    return [
        Statement(year, [entry for entry in entries if entry.payment_date.year == year])
        for year in sorted({entry.payment_date.year for entry in entries}, reverse=True)
    ]


async def build_statement_document(
    session: AsyncSession,
    statements: list[Statement],
    *,
    year: int,
    addressee_id: UUID | None,
    mask: InvoiceMask = EMPTY_MASK,
) -> Document:
    """Describe the statement of `year` for the person `addressee_id`, or raise NotFoundError."""
    statement = next((item for item in statements if item.year == year), None)
    if statement is None:
        raise NotFoundError
    addressee = await session.get_one(Person, addressee_id)
    household = await session.get_one(Household, addressee.household_id)
    branch = statement.entries[-1].invoice.branch
    return Document(
        title=_("Childcare statement {year}", year=year),
        file_name=f"childcare-statement-{year}.pdf",
        issuer=await load_issuer(session, branch),
        total_label=_("Total paid in {year}", year=year),
        total=format_currency(statement.total_cents, statement.currency),
        details=[
            (_("Prepared for"), addressee.full_name),
            (_("Account number"), household.number),
            (_("Issued on"), format_full_date(get_current_date(branch.timezone))),
        ],
        tables=[_build_child_table(statement, child, mask) for child in statement.children],
        notes=[
            _(
                "Payments for childcare programs, by the date they were made. "
                "Refunds up to the issue date are deducted from their payments."
            ),
            format_contact_line(branch),
        ],
        named_person_ids=[addressee.id, *(child.id for child in statement.children)],
    )


def _build_child_table(statement: Statement, child: Person, mask: InvoiceMask) -> Table:
    entries = [entry for entry in statement.entries if entry.child is child]
    total = format_currency(sum(entry.amount_cents for entry in entries), statement.currency)
    return Table(
        title=child.full_name,
        headings=[_("Date paid"), _("Description"), _("Paid with"), _("Amount")],
        rows=[
            [
                format_full_date(entry.payment_date),
                mask.get_description(entry.invoice),
                describe_payment_method(entry.payment),
                format_currency(entry.amount_cents, statement.currency),
            ]
            for entry in entries
        ],
        totals=[(_("Total for {name}", name=child.first_name), total)],
    )
