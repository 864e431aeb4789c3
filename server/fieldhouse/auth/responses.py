from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.features import list_features
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.auth.schemas import UserResponse
from fieldhouse.core.config import Settings
from fieldhouse.core.phones import get_phone_region
from fieldhouse.households.queries import list_persons


async def load_user_response(
    session: AsyncSession, principal: Principal, *, settings: Settings, has_payment_gateway: bool
) -> UserResponse:
    user = await session.get_one(
        User,
        principal.user_id,
        options=[joinedload(User.home_branch), joinedload(User.staff_branch)],
    )
    members = await list_persons(session, principal.managed_person_ids)
    person = next(member for member in members if member.id == user.person_id)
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
