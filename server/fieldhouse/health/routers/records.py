from fastapi import APIRouter, Depends

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.household_access import ManagedPersonId
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health import records
from fieldhouse.health.schemas import HealthRecordResponse, HealthRecordUpdate

router = APIRouter(tags=["family"])


@router.get("/persons/{person_id}/health")
async def get_health_record(
    person_id: ManagedPersonId, session: DatabaseSession
) -> HealthRecordResponse:
    health_records = await records.get_health_records(session, [person_id])
    return HealthRecordResponse.model_validate(health_records[person_id])


@router.patch("/persons/{person_id}/health", dependencies=[Depends(publish_own_sheet_changes)])
async def update_health_record(
    person_id: ManagedPersonId, body: HealthRecordUpdate, session: DatabaseSession
) -> HealthRecordResponse:
    record = await records.update_health_record(session, person_id=person_id, **body.model_dump())
    return HealthRecordResponse.model_validate(record)
