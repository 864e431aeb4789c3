"""The currency of a branch, which its first invoice makes permanent."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice
from fieldhouse.branches.administration import validate_currency
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


async def change_branch_currency(session: AsyncSession, *, branch: Branch, currency: str) -> None:
    code = await validate_currency(session, currency, branch_id=branch.id)
    if code == branch.currency:
        return
    if await session.scalar(select(exists().where(Invoice.branch_id == branch.id))):
        message = _("The currency can't change once the branch has invoices.")
        raise InvalidInputError({"currency": message})
    branch.currency = code
