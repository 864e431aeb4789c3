from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import update

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import Options, UserRecord
from dev.factories.memberships import create_subscription
from fieldhouse.auth.models import User
from fieldhouse.billing.models import Invoice
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.months import add_months
from fieldhouse.households.models import Person
from fieldhouse.memberships.dues import advance_memberships
from fieldhouse.memberships.membership import lock_membership

router = APIRouter()


class DuesOptions(Options):
    user: UserRecord
    is_overdue: bool = False


@router.post("/dues", status_code=204)
async def start_dues(options: DuesOptions, session: DatabaseSession) -> None:
    """Bill the sample price from next month. With `is_overdue`, this month is in arrears."""
    user = await load_record(session, User, options.user)
    person = await session.get_one(Person, user.person_id)
    membership = await lock_membership(session, person.household_id)
    household = membership.household
    starts_on = add_months(membership.today, 0 if options.is_overdue else 1, day=1)
    membership.subscription = await create_subscription(
        session, household, next_period_on=starts_on
    )
    if options.is_overdue:
        await advance_memberships(session, [membership])
        due_date = membership.today - timedelta(days=household.branch.dues_grace_days + 1)
        await session.execute(
            update(Invoice).filter_by(household_id=household.id).values(due_date=due_date)
        )
