"""Deletion of files that no record holds."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.core.database import Base, import_models
from fieldhouse.core.sweep_failures import skip_failed_record
from fieldhouse.uploads.covers import get_cover_path
from fieldhouse.uploads.models import Upload
from fieldhouse.uploads.storage import get_upload_path, remove_file

# The time that a member has between uploading a file and saving its form.
ATTACHMENT_GRACE_PERIOD = timedelta(days=1)


def _build_unreferenced_conditions() -> list[ColumnElement[bool]]:
    import_models()
    return [
        ~exists().where(foreign_key.parent == Upload.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "uploads.id"
    ]


async def delete_unattached_uploads(session: AsyncSession, settings: Settings) -> None:
    """Delete each upload past the grace period to which no foreign key refers, with its file."""
    uploads = await session.scalars(
        select(Upload)
        .where(
            Upload.created_at < get_current_time() - ATTACHMENT_GRACE_PERIOD,
            *_build_unreferenced_conditions(),
        )
        .with_for_update(skip_locked=True)
    )
    for upload in uploads:
        with skip_failed_record(Upload, upload.id):
            # An earlier run can have removed the file and then failed to commit.
            await remove_file(get_upload_path(settings, upload))
            await remove_file(get_cover_path(settings, upload))
            await session.delete(upload)
