from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.models import User
from fieldhouse.auth.responses import load_user_response
from fieldhouse.auth.schemas import UserResponse, UserUpdate
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.versioning import lock_for_edit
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
    return await load_user_response(
        session, principal, settings=settings, has_payment_gateway=gateway is not None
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
