from io import BytesIO
from typing import Any

from PIL import Image
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.core.config import Settings
from fieldhouse.uploads.models import Upload
from fieldhouse.uploads.storage import store_upload


def create_file_content(
    file_format: str = "JPEG", *, size: tuple[int, int] = (40, 30), **save_options: Any
) -> bytes:
    """Return a JPEG, PNG or PDF file of one color."""
    file = BytesIO()
    Image.new("RGB", size, "steelblue").save(file, file_format, **save_options)
    return file.getvalue()


async def create_upload(
    session: AsyncSession, settings: Settings, uploader: User, *, content: bytes | None = None
) -> Upload:
    file = BytesIO(content or create_file_content())
    return await store_upload(session, settings, file=file, uploader_id=uploader.id)
