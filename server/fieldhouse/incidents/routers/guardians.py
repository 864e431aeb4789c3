"""The routes through which a guardian learns what a child's safety needs from them."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.incidents import guardian_summaries
from fieldhouse.incidents.safety_alerts import load_safety_alerts
from fieldhouse.incidents.schemas import (
    GuardianSummaryDetail,
    GuardianSummaryResponse,
    SafetyAlerts,
)

router = APIRouter(tags=["family"])


@router.get("/household/safety-alerts", tags=["registrations", "notifications"])
async def get_safety_alerts(principal: CurrentPrincipal, session: DatabaseSession) -> SafetyAlerts:
    return await load_safety_alerts(session, principal)


async def _load_summary_detail(
    session: AsyncSession, principal: Principal, summary_id: UUID
) -> GuardianSummaryDetail:
    summary = await guardian_summaries.get_summary(session, principal, summary_id)
    incident = summary.incident
    return GuardianSummaryDetail(
        **dict(GuardianSummaryResponse.model_validate(summary)),
        type=incident.type,
        occurred_at=incident.occurred_at,
        session_title=incident.occurrence.offering.title if incident.occurrence else None,
        branch=incident.branch,
    )


@router.get("/guardian-summaries/{id}")
async def get_guardian_summary(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> GuardianSummaryDetail:
    return await _load_summary_detail(session, principal, id)


@router.put("/guardian-summaries/{id}/acknowledgement")
@register_result_loader(_load_summary_detail)
async def acknowledge_guardian_summary(
    id: UUID, write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> GuardianSummaryDetail:
    if await write.claim_key(session):
        await guardian_summaries.acknowledge_summary(session, principal, id)
        write.record_result(id)
    return await _load_summary_detail(session, principal, id)
