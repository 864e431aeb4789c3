"""Creation and editing of branches. billing.currency changes an existing branch's currency."""

from dataclasses import dataclass
from uuid import UUID

from babel.numbers import get_currency_precision, is_currency
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.features import Feature
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.phones import normalize_phone
from fieldhouse.core.uniqueness import ensure_unique_name


@dataclass(frozen=True, kw_only=True)
class BranchDetails:
    name: str
    address: str
    phone: str
    timezone: str
    hours: str
    features: list[Feature]


async def create_branch(session: AsyncSession, *, details: BranchDetails, currency: str) -> Branch:
    branch = Branch(currency=await validate_currency(session, currency))
    await update_branch(session, branch=branch, details=details)
    session.add(branch)
    return branch


async def update_branch(session: AsyncSession, *, branch: Branch, details: BranchDetails) -> None:
    await ensure_unique_name(session, Branch.name, details.name, excluded_id=branch.id)
    branch.phone = normalize_phone(details.phone, timezone=details.timezone)
    branch.name = details.name
    branch.address = details.address
    branch.timezone = details.timezone
    if not branch.weekly_hours:
        branch.hours = details.hours
    branch.features = details.features


async def validate_currency(
    session: AsyncSession, currency: str, *, branch_id: UUID | None = None
) -> str:
    """Return `currency` in upper case. It must match that of every branch but `branch_id`."""
    code = currency.upper()
    # Amounts are stored in hundredths.
    if not is_currency(code) or get_currency_precision(code) != 2:
        message = _("Enter the code of a currency that has cents, like USD or CAD.")
        raise InvalidInputError({"currency": message})
    shared_code = await session.scalar(
        select(Branch.currency).where(Branch.id != branch_id).limit(1)
    )
    if shared_code not in (None, code):
        message = _(
            "The other branches use {currency}, so this one must too.", currency=shared_code
        )
        raise InvalidInputError({"currency": message})
    return code
