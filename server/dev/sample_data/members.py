"""The center's membership types, households and logins."""

from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import load_account
from dev.factories.households import (
    create_child,
    create_household,
    create_membership_type,
    create_person,
)
from dev.factories.users import create_password_hash, create_user
from dev.sample_data.branches import create_sample_branches
from dev.sample_data.center import TIMEZONE, SampleCenter, SampleHousehold
from dev.sample_data.household_specs import LOGIN_HOUSEHOLDS, OTHER_HOUSEHOLDS, HouseholdSpec
from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.config import Settings
from fieldhouse.households.models import MembershipType

MAX_HOUSEHOLD_SIZES = {"Family": 8, "Adult": 1, "Senior": 2}
FIRST_HOUSEHOLD_NUMBER = 4001


async def create_sample_center(session: AsyncSession, settings: Settings) -> SampleCenter:
    branches = await create_sample_branches(session)
    membership_types = {
        name: await create_membership_type(session, name=name, max_household_size=size)
        for name, size in MAX_HOUSEHOLD_SIZES.items()
    }
    specs = [*LOGIN_HOUSEHOLDS, *OTHER_HOUSEHOLDS]
    whitfields, okafors, ortegas, lindqvists, *other_households = [
        await _create_sample_household(
            session, spec, number, branches[spec.branch], membership_types[spec.membership_type]
        )
        for number, spec in enumerate(specs, FIRST_HOUSEHOLD_NUMBER)
    ]
    marcus = await create_user(session, whitfields.adults[1])
    ava, theo = whitfields.children
    return SampleCenter(
        settings=settings,
        today=get_current_date(TIMEZONE),
        riverside=branches["Riverside"],
        northgate=branches["Northgate"],
        lakeview=branches["Lakeview"],
        membership_types=membership_types,
        whitfields=whitfields.household,
        dana=_assign_login(whitfields.head, "householdHead"),
        marcus=_assign_login(marcus, "adultMember"),
        ava=ava,
        theo=theo,
        other_head=_assign_login(okafors.head, "otherHouseholdHead"),
        staff=_assign_login(ortegas.head, "staff", role=Role.STAFF),
        volunteer=_assign_login(lindqvists.head, "volunteer", role=Role.VOLUNTEER),
        households=other_households,
    )


async def _create_sample_household(
    session: AsyncSession,
    spec: HouseholdSpec,
    number: int,
    branch: Branch,
    membership_type: MembershipType,
) -> SampleHousehold:
    household = await create_household(
        session, branch, membership_type=membership_type, name=spec.last_name, number=f"H-{number}"
    )
    adults = [
        await create_person(session, household, first_name=first_name, age=age)
        for first_name, age in spec.adults.items()
    ]
    children = [
        await create_child(session, household, first_name=first_name, age=age)
        for first_name, age in spec.children.items()
    ]
    birthday_offsets = Random(number)
    for position, person in enumerate([*adults, *children], 1):
        person.member_number = f"00{number}{position:02}"
        # The factory sets every birthday half a year away, so an offset of up to 150 days keeps the
        # age.
        person.date_of_birth += timedelta(days=birthday_offsets.randint(0, 150))
    head = adults[0]
    head.email = f"member{number}@example.org"
    head.phone = f"(312) 555-{100 + number % 100:04}"
    user = await create_user(session, head, password_hash=None)
    return SampleHousehold(household, user, adults, children)


def _assign_login(user: User, account_key: str, *, role: Role | None = None) -> User:
    account = load_account(account_key)
    user.email = user.person.email = account.email
    user.password_hash = create_password_hash(account.password)
    if role is not None:
        user.roles = [Role.MEMBER, role]
        user.staff_branch_id = user.home_branch_id
    return user
