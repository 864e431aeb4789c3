"""Writing a file to the upload directory and serving it from there."""

import os
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.responses import FileResponse

from fieldhouse.core.config import Settings
from fieldhouse.core.file_limits import (
    MAX_FILE_BYTES,
    FileTooLargeError,
    UnsupportedFileError,
    convert_full_storage_error,
)
from fieldhouse.core.i18n import _
from fieldhouse.uploads.images import strip_metadata
from fieldhouse.uploads.models import MediaType, Upload

_CHUNK_BYTES = 256 * 1024
_SIGNATURES = {
    MediaType.JPEG: b"\xff\xd8\xff",
    MediaType.PNG: b"\x89PNG\r\n\x1a\n",
    MediaType.PDF: b"%PDF-",
}


def get_upload_path(settings: Settings, upload: Upload) -> Path:
    return settings.upload_directory / upload.filename


def _detect_media_type(file: IO[bytes]) -> MediaType | None:
    file.seek(0)
    header = file.read(max(map(len, _SIGNATURES.values())))
    for media_type, signature in _SIGNATURES.items():
        if header.startswith(signature):
            return media_type
    return None


async def _write_file(source: IO[bytes], path: Path) -> None:
    source.seek(0)
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb") as destination:
        while chunk := source.read(_CHUNK_BYTES):
            await destination.write(chunk)


async def _write_content(source: IO[bytes], path: Path, media_type: MediaType) -> None:
    if media_type == MediaType.PDF:
        await _write_file(source, path)
    else:
        with TemporaryFile() as stripped_file:
            await strip_metadata(source, stripped_file, media_type)
            await _write_file(stripped_file, path)


async def remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


async def store_upload(
    session: AsyncSession, settings: Settings, *, file: IO[bytes], uploader_id: UUID | None
) -> Upload:
    """Validate and store `file`. It is deleted after a day unless a record holds it by then."""
    if file.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise FileTooLargeError
    media_type = _detect_media_type(file)
    if media_type is None:
        raise UnsupportedFileError("unsupported_file_type", _("Choose a JPEG, PNG or PDF file."))
    upload = Upload(id=uuid4(), uploader_id=uploader_id, media_type=media_type)
    path = get_upload_path(settings, upload)
    with convert_full_storage_error():
        try:
            await _write_content(file, path, media_type)
        except OSError:
            await remove_file(path)
            raise
    session.add(upload)
    await session.flush()
    return upload


async def store_photo(session: AsyncSession, settings: Settings, *, file: IO[bytes]) -> Upload:
    """Store an image that the branch uploads, which therefore has no uploader."""
    if _detect_media_type(file) not in (MediaType.JPEG, MediaType.PNG):
        raise UnsupportedFileError("unsupported_file_type", _("Choose a JPEG or PNG photo."))
    return await store_upload(session, settings, file=file, uploader_id=None)


def serve_upload(settings: Settings, upload: Upload) -> FileResponse:
    """Return the file. The caller has checked access to the record that holds `upload`."""
    return FileResponse(
        get_upload_path(settings, upload),
        media_type=upload.media_type,
        filename=upload.filename,
        content_disposition_type="inline",
    )
