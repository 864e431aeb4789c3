from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.database import Base


class FavoriteKind(StrEnum):
    CLASS = "class"
    INSTRUCTOR = "instructor"


class Favorite(Base):
    """Stored by name, so that it applies to every series, branch and season."""

    __tablename__ = "favorites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[FavoriteKind] = mapped_column(primary_key=True)
    # The class title or the instructor's name, through the SQL function fold_text.
    folded_name: Mapped[str] = mapped_column(primary_key=True)
