from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned


class Center(Entity, Versioned):
    """The legal entity behind every branch. The table has at most one row."""

    __tablename__ = "centers"
    __table_args__ = (Index("uq_centers_single_row", text("(true)"), unique=True),)

    legal_name: Mapped[str]
    address: Mapped[str]
    tax_id: Mapped[str]

    def __str__(self) -> str:
        return self.legal_name
