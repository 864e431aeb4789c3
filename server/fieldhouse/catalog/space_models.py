"""The rooms, courts and pools of a branch."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned


class SpaceType(StrEnum):
    GYM = "gym"
    POOL = "pool"
    COURT = "court"
    ROOM = "room"


class Space(Entity, Versioned):
    __tablename__ = "spaces"
    __table_args__ = (
        UniqueConstraint("branch_id", "name"),
        CheckConstraint("section_count > 0", name="positive_section_count"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    type: Mapped[SpaceType]
    name: Mapped[str]
    # Sections are numbered from 1. A space with one section is undivided.
    section_count: Mapped[int] = mapped_column(default=1, server_default="1")
    section_unit: Mapped[SectionUnit] = mapped_column(
        default=SectionUnit.SECTION, server_default=SectionUnit.SECTION
    )

    branch: Mapped[Branch] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.name
