from typing import Annotated

from fastapi import APIRouter, File, UploadFile

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.uploads.limits import MAX_FILE_BYTES
from fieldhouse.uploads.schemas import UploadResponse
from fieldhouse.uploads.storage import store_upload

router = APIRouter()


@router.post("/uploads", status_code=201)
async def upload_file(
    file: Annotated[UploadFile, File(json_schema_extra={"maxLength": MAX_FILE_BYTES})],
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> UploadResponse:
    # Return the connection used for authentication to the pool while the image is queued.
    await session.rollback()
    upload = await store_upload(session, settings, file=file.file, uploader_id=principal.user_id)
    return UploadResponse(url=f"/uploads/{upload.id}")
