from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId, ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health import records
from fieldhouse.health.schemas import HealthRecordResponse, HealthRecordUpdate
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader

router = APIRouter(tags=["family"])


async def _load_health_record_response(
    session: AsyncSession, principal: Principal, person_id: UUID
) -> HealthRecordResponse:
    ensure_persons_are_managed(principal, [person_id])
    health_records = await records.get_health_records(session, [person_id])
    return HealthRecordResponse.model_validate(health_records[person_id])


@router.get("/persons/{person_id}/health")
async def get_health_record(
    person_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> HealthRecordResponse:
    return await _load_health_record_response(session, principal, person_id)


@router.patch("/persons/{person_id}/health", dependencies=[Depends(publish_own_sheet_changes)])
@register_result_loader(_load_health_record_response)
async def update_health_record(
    person_id: ManagedPersonId,
    body: HealthRecordUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> HealthRecordResponse:
    if await write.claim_key(session):
        await records.update_health_record(session, person_id=person_id, **body.model_dump())
        write.record_result(person_id)
    return await _load_health_record_response(session, principal, person_id)
