from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity


class MediaType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


class Upload(Entity):
    """A file in the upload directory. A record holds it through a foreign key to `uploads.id`."""

    __tablename__ = "uploads"

    # Null for a file uploaded in the back office.
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    media_type: Mapped[MediaType]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def filename(self) -> str:
        return f"{self.id}.{self.media_type.name.lower()}"

    def __str__(self) -> str:
        return self.filename
