from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ManagedPersonId
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.health import immunizations
from fieldhouse.health.immunizations import ImmunizationDetails, get_immunization
from fieldhouse.health.schemas import ImmunizationInput, ImmunizationResponse
from fieldhouse.uploads.schemas import FILE_RESPONSES
from fieldhouse.uploads.storage import serve_upload

router = APIRouter(tags=["family"])


@router.post("/persons/{person_id}/immunizations", status_code=201)
async def create_immunization(
    person_id: ManagedPersonId,
    body: ImmunizationInput,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ImmunizationResponse:
    immunization = await immunizations.add_immunization(
        session,
        person_id=person_id,
        details=ImmunizationDetails(**dict(body)),
        author_id=principal.user_id,
        timezone=principal.timezone,
    )
    return ImmunizationResponse.model_validate(immunization)


@router.put("/immunizations/{immunization_id}")
async def update_immunization(
    immunization_id: UUID,
    body: ImmunizationInput,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ImmunizationResponse:
    immunization = await get_immunization(session, principal, immunization_id)
    await immunizations.update_immunization(
        session,
        immunization=immunization,
        details=ImmunizationDetails(**dict(body)),
        author_id=principal.user_id,
        timezone=principal.timezone,
    )
    return ImmunizationResponse.model_validate(immunization)


@router.delete("/immunizations/{immunization_id}", status_code=204)
async def delete_immunization(
    immunization_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await session.delete(await get_immunization(session, principal, immunization_id))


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
