"""The resized copy of an upload that the app shows as a cover photo."""

from pathlib import Path

import aiofiles.os
from starlette.responses import FileResponse, Response

from fieldhouse.core.config import Settings
from fieldhouse.core.file_limits import StorageFullError, convert_full_storage_error
from fieldhouse.uploads.images import create_thumbnail, store_thumbnail
from fieldhouse.uploads.models import MediaType, Upload
from fieldhouse.uploads.storage import get_upload_path

# The app's largest cover is about 400 by 200 points, at three pixels a point.
COVER_WIDTH = 1200
COVER_HEIGHT = 640


def get_cover_path(settings: Settings, upload: Upload) -> Path:
    return settings.upload_directory / f"{upload.id}.cover.jpeg"


async def serve_cover(settings: Settings, upload: Upload) -> Response:
    """Return the resized copy of the image `upload`, which the first request creates."""
    path = get_cover_path(settings, upload)
    if not await aiofiles.os.path.exists(path):
        upload_path = get_upload_path(settings, upload)
        try:
            with convert_full_storage_error():
                await store_thumbnail(upload_path, path, COVER_WIDTH, COVER_HEIGHT)
        except StorageFullError:
            content = await create_thumbnail(upload_path, COVER_WIDTH, COVER_HEIGHT)
            return Response(content, media_type=MediaType.JPEG)
    return FileResponse(path, media_type=MediaType.JPEG)
