"""The people whom a receipt names."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, cast, func, null, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.billing.models import InvoiceLine, Payment
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Household, Person
from fieldhouse.households.names import format_full_name

# A desk payment without a purchaser counts as the head's.
_PAYER_ID = func.coalesce(
    select(User.person_id).where(User.id == bindparam("user_id")).scalar_subquery(),
    select(Household.primary_person_id)
    .where(Household.id == bindparam("household_id"))
    .scalar_subquery(),
)
_NAME_COLUMNS = (Person.id, Person.first_name, Person.last_name, Person.color_index)
_SELECT_NAMES = union(
    select(InvoiceLine.invoice_id, *_NAME_COLUMNS)
    .join(Person, Person.id == InvoiceLine.person_id)
    .where(match_any_id(InvoiceLine.invoice_id, "invoice_ids")),
    select(cast(null(), Uuid), *_NAME_COLUMNS).where(Person.id == _PAYER_ID),
).order_by("color_index")


@dataclass(frozen=True)
class ReceiptNames:
    # Empty for a guest.
    payer: str
    participants_by_invoice_id: dict[UUID, str]
    person_ids: set[UUID]


async def load_receipt_names(
    session: AsyncSession, payment: Payment, invoice_ids: Collection[UUID]
) -> ReceiptNames:
    parameters = {
        "invoice_ids": list(invoice_ids),
        "user_id": payment.user_id,
        "household_id": payment.household_id,
    }
    rows = (await session.execute(_SELECT_NAMES, parameters)).all()
    names: dict[UUID | None, list[str]] = defaultdict(list)
    for row in rows:
        names[row.invoice_id].append(format_full_name(row.first_name, row.last_name))
    return ReceiptNames(
        payer=", ".join(names[None]),
        participants_by_invoice_id={
            invoice_id: ", ".join(names[invoice_id]) for invoice_id in invoice_ids
        },
        person_ids={row.id for row in rows},
    )
