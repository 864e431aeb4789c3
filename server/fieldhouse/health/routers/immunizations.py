from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.schemas import EditRequest
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.health import immunizations
from fieldhouse.health.immunizations import ImmunizationDetails, get_immunization
from fieldhouse.health.schemas import ImmunizationInput, ImmunizationResponse, ImmunizationUpdate
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.uploads.schemas import FILE_RESPONSES
from fieldhouse.uploads.storage import serve_upload

router = APIRouter(tags=["family"])


async def _load_immunization_response(
    session: AsyncSession, principal: Principal, immunization_id: UUID
) -> ImmunizationResponse:
    immunization = await get_immunization(session, principal, immunization_id)
    return ImmunizationResponse.model_validate(immunization)


@router.post(
    "/persons/{person_id}/immunizations",
    status_code=201,
    dependencies=[Depends(publish_own_sheet_changes)],
)
@register_result_loader(_load_immunization_response)
async def create_immunization(
    person_id: ManagedPersonId,
    body: ImmunizationInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ImmunizationResponse:
    if await write.claim_key(session):
        immunization = await immunizations.add_immunization(
            session,
            person_id=person_id,
            details=ImmunizationDetails(**dict(body)),
            author_id=principal.user_id,
            timezone=principal.timezone,
        )
        write.record_result(immunization.id)
    return await _load_immunization_response(session, principal, *write.result_ids)


@router.put("/immunizations/{immunization_id}", dependencies=[Depends(publish_own_sheet_changes)])
@register_result_loader(_load_immunization_response)
async def update_immunization(
    immunization_id: UUID,
    body: ImmunizationUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ImmunizationResponse:
    if await write.claim_key(session):
        immunization = await get_immunization(session, principal, immunization_id)
        await lock_for_edit(session, immunization, body.version)
        await immunizations.update_immunization(
            session,
            immunization=immunization,
            details=ImmunizationDetails(
                vaccine=body.vaccine, date=body.date, upload_id=body.upload_id
            ),
            author_id=principal.user_id,
            timezone=principal.timezone,
        )
        await session.flush()
        write.record_result(immunization_id)
    return await _load_immunization_response(session, principal, immunization_id)


@router.delete(
    "/immunizations/{immunization_id}",
    status_code=204,
    dependencies=[Depends(publish_own_sheet_changes)],
)
@register_result_loader(load_empty_result)
async def delete_immunization(
    immunization_id: UUID,
    query: Annotated[EditRequest, Query()],
    principal: CurrentPrincipal,
    write: OptionalKeyWrite,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    immunization = await get_immunization(session, principal, immunization_id)
    await lock_for_edit(session, immunization, query.version)
    await session.delete(immunization)


@router.get(
    "/immunizations/{immunization_id}/files/{upload_id}",
    response_class=FileResponse,
    responses=FILE_RESPONSES,
)
async def download_immunization_file(
    immunization_id: UUID,
    upload_id: UUID,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> FileResponse:
    upload = (await get_immunization(session, principal, immunization_id)).upload
    if upload is None or upload.id != upload_id:
        raise NotFoundError
    return serve_upload(settings, upload)
