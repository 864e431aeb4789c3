from typing import Annotated

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import HouseholdHeadPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.memberships.changes import apply_change, ensure_plan_matches_preview
from fieldhouse.memberships.membership import load_membership, lock_membership
from fieldhouse.memberships.planning import plan_change
from fieldhouse.memberships.responses import build_preview, load_membership_response
from fieldhouse.memberships.schemas import (
    MembershipChangeInput,
    MembershipChangeQuery,
    MembershipPreview,
    MembershipResponse,
)

router = APIRouter()


@router.get("/membership", tags=["billing", "family"])
async def get_membership(
    principal: CurrentPrincipal, session: DatabaseSession
) -> MembershipResponse:
    return await load_membership_response(session, principal)


@router.get("/membership/preview", tags=["registrations"])
async def preview_membership_change(
    query: Annotated[MembershipChangeQuery, Query()],
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> MembershipPreview:
    membership = await load_membership(session, principal.household_id)
    return await build_preview(
        session, principal, membership, plan_change(membership, query.to_request())
    )


@router.post("/membership/changes", tags=["billing", "catalog", "family", "me", "notifications"])
@register_result_loader(load_membership_response)
async def change_membership(
    body: MembershipChangeInput,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> MembershipResponse:
    if await write.claim_key(session):
        membership = await lock_membership(session, principal.household_id)
        plan = plan_change(membership, body.to_request())
        ensure_plan_matches_preview(
            membership,
            plan,
            effective_on=body.expected_effective_on,
            charge_cents=body.expected_charge_cents,
        )
        await apply_change(session, membership, plan, actor=principal.actor)
    return await load_membership_response(session, principal)
