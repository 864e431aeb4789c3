"""Admission of members, for the front desk and the staff app's scanner."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.memberships.access import find_dues_violations
from fieldhouse.visits.models import IS_COUNTED_VISIT, DenialReason, Visit

DUPLICATE_SCAN_WINDOW = timedelta(minutes=10)

_DENIALS_BY_STATUS = {
    MembershipStatus.ON_HOLD: DenialReason.ON_HOLD,
    MembershipStatus.EXPIRED: DenialReason.EXPIRED,
}
# `dues_overdue` is absent: arrears block new bookings, and only raise an alert at the door.
_DENIALS_BY_VIOLATION_CODE = {
    "membership_not_started": DenialReason.NOT_STARTED,
    "membership_on_hold": DenialReason.ON_HOLD,
    "membership_ended": DenialReason.EXPIRED,
}


@dataclass(frozen=True)
class CheckIn:
    # With household and membership type loaded.
    person: Person
    # The person's visit within DUPLICATE_SCAN_WINDOW.
    visit: Visit | None
    # Set only without `visit`.
    denial: DenialReason | None = None


async def find_card_holder(session: AsyncSession, code: str) -> Person | None:
    return await session.scalar(select(Person).filter_by(member_number=code, removed_at=None))


async def get_current_visits(
    session: AsyncSession, *, person_ids: Collection[UUID], branch: Branch
) -> dict[UUID | None, Visit]:
    """Return the visits to `branch` within DUPLICATE_SCAN_WINDOW, by person id."""
    visits = await session.scalars(
        select(Visit).where(
            Visit.person_id.in_(person_ids),
            Visit.branch_id == branch.id,
            Visit.visited_at > get_current_time() - DUPLICATE_SCAN_WINDOW,
            IS_COUNTED_VISIT,
        )
    )
    return {visit.person_id: visit for visit in visits}


async def get_check_in(session: AsyncSession, *, person: Person, branch: Branch) -> CheckIn:
    """Return the current state of `person` at the door, without recording a visit."""
    visits = await get_current_visits(session, person_ids=[person.id], branch=branch)
    if visit := visits.get(person.id):
        return CheckIn(person, visit)
    return CheckIn(person, None, await _find_denial(session, person.household, branch))


async def check_in_person(
    session: AsyncSession, *, person_id: UUID, branch: Branch, is_override: bool = False
) -> CheckIn:
    """Record a visit, unless it is a duplicate or is denied without `is_override`."""
    # The person's lock makes concurrent scans of one card see each other's visit.
    person = (await lock_persons(session, [person_id]))[person_id]
    if person.removed_at:
        raise NotFoundError
    check_in = await get_check_in(session, person=person, branch=branch)
    if check_in.visit or (check_in.denial and not is_override):
        return check_in
    visit = Visit(branch_id=branch.id, person_id=person.id, overridden_denial=check_in.denial)
    session.add(visit)
    await session.flush()
    return CheckIn(person, visit)


async def _find_denial(
    session: AsyncSession, household: Household, branch: Branch
) -> DenialReason | None:
    violations = await find_dues_violations(
        session, [household], covered_on=get_current_date(branch.timezone)
    )
    violation = violations.get(household.id)
    if violation and violation.code in _DENIALS_BY_VIOLATION_CODE:
        return _DENIALS_BY_VIOLATION_CODE[violation.code]
    return _DENIALS_BY_STATUS.get(household.membership_status)
