"""The rules for saving a branch, which span the branch, billing and household domains."""

from dataclasses import asdict, dataclass

from babel.numbers import get_currency_precision, is_currency
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.uniqueness import ensure_unique_name
from fieldhouse.billing.models import Invoice
from fieldhouse.branches.features import Feature
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.phones import normalize_phone


@dataclass(frozen=True, kw_only=True)
class BranchDetails:
    name: str
    address: str
    phone: str
    timezone: str
    currency: str
    hours: str
    features: list[Feature]


async def create_branch(session: AsyncSession, *, details: BranchDetails) -> Branch:
    branch = Branch()
    await update_branch(session, branch=branch, details=details)
    session.add(branch)
    return branch


async def update_branch(session: AsyncSession, *, branch: Branch, details: BranchDetails) -> None:
    await ensure_unique_name(session, Branch.name, details.name, excluded_id=branch.id)
    currency = details.currency.upper()
    if violation := await _find_currency_violation(session, branch, currency):
        raise InvalidInputError({"currency": violation})
    phone = normalize_phone(details.phone, timezone=details.timezone)
    for name, value in (asdict(details) | {"currency": currency, "phone": phone}).items():
        setattr(branch, name, value)


async def _find_currency_violation(
    session: AsyncSession, branch: Branch, currency: str
) -> LazyText | None:
    # Amounts are stored in hundredths.
    if not is_currency(currency) or get_currency_precision(currency) != 2:
        return _("Enter the code of a currency that has cents, like USD or CAD.")
    shared_currency = await session.scalar(
        select(Branch.currency).where(Branch.id != branch.id).limit(1)
    )
    if shared_currency not in (None, currency):
        return _(
            "The other branches use {currency}, so this one must too.", currency=shared_currency
        )
    has_invoices = select(exists().where(Invoice.branch_id == branch.id))
    if currency != branch.currency and await session.scalar(has_invoices):
        return _("The currency can't change once the branch has invoices.")
    return None
