"""The rules for changing a household, which span the household and privacy domains."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.uniqueness import ensure_unique
from fieldhouse.households.membership import change_membership_type
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.privacy.deletion_requests import transfer_pending_requests


async def update_household(
    session: AsyncSession,
    *,
    household: Household,
    name: str,
    number: str,
    branch_id: UUID,
    membership_type_id: UUID,
    membership_status: MembershipStatus,
) -> None:
    """An empty `number` keeps the current one."""
    await change_membership_type(
        session, household_id=household.id, membership_type_id=membership_type_id
    )
    if number not in ("", household.number):
        await ensure_unique(session, Household.number, number, excluded_id=household.id)
        household.number = number
    household.name = name
    household.membership_status = membership_status
    household.branch_id = branch_id
    await transfer_pending_requests(session)
