"""The check that precedes attaching uploads to a record."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.file_limits import UnsupportedFileError
from fieldhouse.core.i18n import _
from fieldhouse.uploads.models import MediaType, Upload


async def get_own_uploads(
    session: AsyncSession,
    *,
    upload_ids: Sequence[UUID],
    uploader_id: UUID,
    images_only: bool = False,
) -> list[Upload]:
    """Return the distinct uploads in order, or raise NotFoundError if one is not the uploader's."""
    uploads = list(
        await session.scalars(
            select(Upload)
            .where(Upload.id.in_(upload_ids), Upload.uploader_id == uploader_id)
            # FOR KEY SHARE blocks delete_unattached_uploads until the record is committed.
            .with_for_update(read=True, key_share=True)
        )
    )
    if len(uploads) < len(set(upload_ids)):
        raise NotFoundError
    if images_only and any(upload.media_type == MediaType.PDF for upload in uploads):
        raise UnsupportedFileError("unsupported_file_type", _("Choose a JPEG or PNG photo."))
    return sorted(uploads, key=lambda upload: upload_ids.index(upload.id))
