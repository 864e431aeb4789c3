"""Waivers and questionnaires, and their published versions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity


class QuestionType(StrEnum):
    TEXT = "text"
    YES_NO = "yes_no"
    CHOICE = "choice"


class Question(TypedDict):
    # Unique within a form version, and the key of the answer. It contains no dot.
    id: str
    type: QuestionType
    label: str
    is_required: bool
    # Empty unless the type is CHOICE.
    options: list[str]


class Form(Entity):
    """A waiver or questionnaire. Its text is in FormVersion; see publish_form_version."""

    __tablename__ = "forms"

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    title: Mapped[str]
    # Whether a signature also covers the person's other registrations for a year.
    is_annual: Mapped[bool] = mapped_column(default=False)
    # The current version, or 0 before the first is published.
    version: Mapped[int] = mapped_column(default=0)

    branch: Mapped[Branch] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.title


class FormVersion(Entity):
    __tablename__ = "form_versions"
    __table_args__ = (UniqueConstraint("form_id", "version"),)

    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id", ondelete="CASCADE"))
    version: Mapped[int]
    # Plain text with a blank line between paragraphs.
    body: Mapped[str]
    questions: Mapped[list[Question]] = mapped_column(JSONB)
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)

    form: Mapped[Form] = relationship(lazy="raise")

    def __str__(self) -> str:
        return f"Version {self.version}"
