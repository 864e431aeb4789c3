"""The booking rules that depend on dues: arrears, and days that the membership does not cover."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import Date, DateTime, bindparam, cast, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice, InvoiceStatus, RevenueCategory
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.core.formatting import format_day
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.membership import read_schedule
from fieldhouse.memberships.models import Subscription
from fieldhouse.memberships.schedule import Schedule
from fieldhouse.memberships.terms import MEMBER_SINCE

# Every adult can see this message, so it has no amount.
DUES_OVERDUE = RuleViolation(
    "dues_overdue", _("Membership dues are overdue. You can book again once they're paid.")
)

IS_UNPAID_DUES = (Invoice.revenue_category == RevenueCategory.MEMBERSHIPS) & (
    Invoice.status == InvoiceStatus.OPEN
)

_BRANCH_DATE = cast(
    func.timezone(Branch.timezone, bindparam("now", type_=DateTime(timezone=True))), Date
)
_IS_IN_ARREARS = exists().where(
    Invoice.household_id == Household.id,
    IS_UNPAID_DUES,
    Invoice.due_date + Branch.dues_grace_days < _BRANCH_DATE,
)
_SELECT_ACCESS = (
    select(Household.id, _IS_IN_ARREARS, MEMBER_SINCE, Subscription)
    .join(Household.branch)
    .outerjoin(Subscription, Subscription.household_id == Household.id)
    .where(match_any_id(Household.id, "household_ids"))
)


async def find_dues_violations(
    session: AsyncSession, households: Collection[Household], *, covered_on: date | None = None
) -> dict[UUID, RuleViolation]:
    """Return a violation, by id, for each household in arrears or not covered on `covered_on`."""
    households_by_id = {household.id: household for household in households}
    rows = await session.execute(
        _SELECT_ACCESS, {"household_ids": list(households_by_id), "now": get_current_time()}
    )
    violations = {}
    for household_id, is_in_arrears, starts_on, subscription in rows:
        schedule = read_schedule(households_by_id[household_id], subscription)
        if covered_on and (violation := _find_coverage_violation(schedule, starts_on, covered_on)):
            violations[household_id] = violation
        elif is_in_arrears:
            violations[household_id] = DUES_OVERDUE
    return violations


def _find_coverage_violation(
    schedule: Schedule, starts_on: date | None, day: date
) -> RuleViolation | None:
    if starts_on and day < starts_on:
        message = _("Your membership starts on {day}.", day=format_day(starts_on))
        return RuleViolation("membership_not_started", message)
    match schedule.get_status(day):
        case MembershipStatus.ON_HOLD:
            return RuleViolation("membership_on_hold", _("Your membership is on hold that day."))
        case MembershipStatus.EXPIRED:
            return RuleViolation("membership_ended", _("Your membership ends before that day."))
        case MembershipStatus.ACTIVE:
            return None
