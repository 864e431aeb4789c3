from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.features import list_features
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.auth.schemas import UserResponse
from fieldhouse.core.config import Settings
from fieldhouse.core.database import match_any_id
from fieldhouse.core.phones import get_phone_region
from fieldhouse.households.models import Household, Person

# One row for each person whom the user manages.
_SELECT_PROFILE = (
    select(
        User,
        Person.id,
        Person.first_name,
        Person.last_name,
        Person.color_index,
        Person.member_number,
        Person.relationship,
    )
    .join_from(User, Person, match_any_id(Person.id, "person_ids"))
    .options(
        joinedload(User.home_branch, innerjoin=True),
        joinedload(User.staff_branch),
        joinedload(User.person, innerjoin=True)
        .joinedload(Person.household, innerjoin=True)
        .joinedload(Household.membership_type, innerjoin=True),
    )
    .where(User.id == bindparam("user_id"))
    .order_by(Person.color_index)
)


async def load_user_response(
    session: AsyncSession, principal: Principal, *, settings: Settings, has_payment_gateway: bool
) -> UserResponse:
    result = await session.execute(
        _SELECT_PROFILE,
        {"user_id": principal.user_id, "person_ids": list(principal.managed_person_ids)},
    )
    members = result.all()
    user = members[0].User
    person = user.person
    household = person.household
    return UserResponse(
        id=user.id,
        version=user.version,
        auth_subject=user.auth_subject,
        person_id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        email=user.email,
        language=user.language,
        has_chosen_language=user.has_chosen_language,
        roles=user.roles,
        features=list_features(
            user, household.membership_type, has_payment_gateway=has_payment_gateway
        ),
        household_id=household.id,
        is_household_head=principal.is_household_head,
        can_book_for_dependents=principal.is_household_head or user.can_book_for_dependents,
        membership_type=household.membership_type.name,
        membership_status=household.membership_status,
        home_branch_id=user.home_branch_id,
        home_branch=user.home_branch,
        staff_branch=user.staff_branch,
        phone_region=get_phone_region(principal.timezone),
        privacy_policy_url=settings.privacy_policy_url,
        household_members=members,
    )
