from typing import Annotated

from fastapi import APIRouter, File, UploadFile

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.throttling import Throttle
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.uploads.schemas import UploadResponse
from fieldhouse.uploads.storage import store_upload

UPLOAD_THROTTLE = Throttle("upload", max_attempt_count=100)

router = APIRouter()


@router.post("/uploads", status_code=201)
async def upload_file(
    file: Annotated[UploadFile, File(json_schema_extra={"maxLength": MAX_FILE_BYTES})],
    principal: CurrentPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> UploadResponse:
    await UPLOAD_THROTTLE.consume_attempt(session, str(principal.user_id))
    # The commit returns the connection to the pool while the image waits to be processed.
    await session.commit()
    upload = await store_upload(session, settings, file=file.file, uploader_id=principal.user_id)
    return UploadResponse(url=f"/uploads/{upload.id}")
