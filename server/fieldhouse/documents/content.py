"""The content of a document, independent of its layout."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.documents.models import Center

DocumentText = LazyText | str


@dataclass(frozen=True)
class Issuer:
    name: str
    lines: Sequence[DocumentText]


@dataclass(frozen=True, kw_only=True)
class Table:
    title: DocumentText
    # Every table has four columns: a short one, two for text, and an amount.
    headings: Sequence[DocumentText]
    rows: Sequence[Sequence[DocumentText]]
    # Each is a label with an amount.
    totals: Sequence[tuple[DocumentText, DocumentText]]


@dataclass(frozen=True, kw_only=True)
class Document:
    title: DocumentText
    # ASCII, so that it needs no encoding in a header.
    file_name: str
    issuer: Issuer
    total_label: DocumentText
    total: DocumentText
    # Each is a label with a value.
    details: Sequence[tuple[DocumentText, DocumentText]]
    tables: Sequence[Table]
    notes: Sequence[DocumentText]
    named_person_ids: Collection[UUID]


async def load_issuer(session: AsyncSession, branch: Branch) -> Issuer:
    """Return the center's legal details, or those of `branch` until an admin has entered them."""
    center = await session.scalar(select(Center))
    if center is None:
        return Issuer(branch.name, [branch.address])
    return Issuer(center.legal_name, [center.address, _("Tax ID {tax_id}", tax_id=center.tax_id)])
