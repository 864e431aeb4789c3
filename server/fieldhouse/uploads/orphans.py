"""Deletion of files without an Upload row, which a crash or a failed transaction leaves."""

import asyncio
import re
from collections.abc import Collection
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.uploads.cleanup import ATTACHMENT_GRACE_PERIOD
from fieldhouse.uploads.models import Upload

_UPLOAD_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


async def delete_orphaned_files(session: AsyncSession, settings: Settings) -> None:
    upload_ids = set(map(str, await session.scalars(select(Upload.id))))
    await asyncio.to_thread(_delete_unknown_files, settings.upload_directory, upload_ids)


def _delete_unknown_files(directory: Path, upload_ids: Collection[str]) -> None:
    ids_by_path = {
        path: match[0]
        for path in directory.glob("*")
        if (match := _UPLOAD_ID_PATTERN.match(path.name)) and path.is_file()
    }
    unknown_paths = [path for path, upload_id in ids_by_path.items() if upload_id not in upload_ids]
    # A database that knows none of the files is another one, or has not been restored yet.
    if len(unknown_paths) == len(ids_by_path):
        return
    cutoff = (get_current_time() - ATTACHMENT_GRACE_PERIOD).timestamp()
    for path in unknown_paths:
        if path.stat().st_mtime < cutoff:
            path.unlink(missing_ok=True)
