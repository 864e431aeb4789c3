from fastapi import APIRouter
from sqlalchemy.orm import joinedload

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.features import list_features
from fieldhouse.auth.models import User
from fieldhouse.auth.schemas import UserResponse, UserUpdate
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.phones import get_phone_region
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.queries import list_persons
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
    settings: CurrentSettings,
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
            user, household.membership_type, has_payment_gateway=gateway is not None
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


@router.patch("/me", status_code=204, tags=["updates", "catalog", "family"])
@register_result_loader(load_empty_result)
async def update_me(
    body: UserUpdate, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    user = await session.get_one(User, principal.user_id)
    await lock_for_edit(session, user, body.version)
    if body.home_branch_id is not None:
        if await session.get(Branch, body.home_branch_id) is None:
            raise NotFoundError
        user.home_branch_id = body.home_branch_id
    if body.language is not None:
        user.language = body.language
        user.has_chosen_language = True
