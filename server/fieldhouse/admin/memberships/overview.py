"""The Dues section of a household's page, and the prices of the membership type pages."""

from typing import Any

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.households.models import Household
from fieldhouse.memberships.access import find_dues_violations
from fieldhouse.memberships.charges import Charge, find_next_charge
from fieldhouse.memberships.membership import load_membership
from fieldhouse.memberships.planning import list_available_actions
from fieldhouse.memberships.price_changes import get_latest_branch_date
from fieldhouse.memberships.price_list import load_price_list
from fieldhouse.memberships.terms import find_start_date


def describe_charge(context: AdminContext, charge: Charge | None) -> str:
    if charge is None:
        return "None"
    amount = context.format_money(charge.total_cents)
    return f"{amount}, invoiced {format_date(charge.period.starts_on)}"


async def load_dues_overview(context: AdminContext, household: Household) -> dict[str, Any]:
    membership = await load_membership(context.session, household.id)
    return {
        "schedule": membership.schedule,
        "types": membership.prices.types,
        "starts_on": await find_start_date(context.session, household.id),
        "next_charge": describe_charge(context, find_next_charge(membership, membership.schedule)),
        "is_in_arrears": bool(await find_dues_violations(context.session, [household])),
        "can_change": bool(list_available_actions(membership)),
    }


async def load_price_overview(context: AdminContext) -> dict[str, Any]:
    return {
        "prices": await load_price_list(context.session),
        "today": await get_latest_branch_date(context.session),
    }
