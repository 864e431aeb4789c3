"""The booking rules that depend on dues: arrears, and days that the membership does not cover."""

from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, DateTime, Row, bindparam, cast, exists, func, select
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

_CURRENT_TIME = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))
_BRANCH_DATE = cast(func.timezone(Branch.timezone, _CURRENT_TIME), Date)
_IS_IN_ARREARS = exists().where(
    Invoice.household_id == Household.id,
    IS_UNPAID_DUES,
    Invoice.due_date + Branch.dues_grace_days < _BRANCH_DATE,
)
# The columns that `find_dues_violation` reads. Add others and a condition on Household.
SELECT_DUES_STATUS = (
    select(_IS_IN_ARREARS.label("is_in_arrears"), MEMBER_SINCE.label("member_since"), Subscription)
    .select_from(Household)
    .join(Household.branch)
    .outerjoin(Subscription, Subscription.household_id == Household.id)
)
_SELECT_ACCESS = SELECT_DUES_STATUS.add_columns(Household.id).where(
    match_any_id(Household.id, "household_ids")
)


async def find_dues_violations(
    session: AsyncSession, households: Collection[Household], *, covered_on: date | None = None
) -> dict[UUID, RuleViolation]:
    """Return a violation, by id, for each household in arrears or not covered on `covered_on`."""
    households_by_id = {household.id: household for household in households}
    rows = await session.execute(_SELECT_ACCESS, {"household_ids": list(households_by_id)})
    return {
        row.id: violation
        for row in rows
        if (violation := find_dues_violation(households_by_id[row.id], row, covered_on=covered_on))
    }


def find_dues_violation(
    household: Household, status: Row[*tuple[Any, ...]], *, covered_on: date | None
) -> RuleViolation | None:
    """`status` is the household's row of SELECT_DUES_STATUS."""
    if covered_on:
        schedule = read_schedule(household, status.Subscription)
        if violation := _find_coverage_violation(schedule, status.member_since, covered_on):
            return violation
    return DUES_OVERDUE if status.is_in_arrears else None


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
