from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity
from fieldhouse.member_import.changes import Outcome


class ImportStatus(StrEnum):
    """The worker acts on CHECKING, IMPORTING and INVITING; an admin on the others."""

    CHECKING = "checking"
    # The file has problems that another mapping may resolve.
    NEEDS_MAPPING = "needs_mapping"
    READY = "ready"
    IMPORTING = "importing"
    IMPORTED = "imported"
    INVITING = "inviting"
    INVITED = "invited"
    FAILED = "failed"


class MemberImport(Entity):
    """One member file, from its upload to its invitations."""

    __tablename__ = "member_imports"
    __table_args__ = (Index(None, "created_at", "id"),)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    file_name: Mapped[str]
    # Emptied once the file is imported or refused.
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    # The branches of the admin who uploaded the file. Null means all branches.
    branch_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.CHECKING)
    # The fields of the file's Layout. Empty before it is read and after it is imported or refused.
    layout: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, server_default="{}")
    # The fields of the admin's FileMapping.
    mapping: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, server_default="{}")
    # The number of rows for each of MemberRow.choices.
    choice_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict, server_default="{}")
    # The progress of the current step. Null while its row count is unknown.
    progress_percent: Mapped[int | None]
    # The number of rows for each Outcome.
    outcome_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    preview_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # The first of problem_count problems.
    problems: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    problem_count: Mapped[int] = mapped_column(default=0)
    # Of invitee_count persons, those whom the worker has not tried to invite yet.
    pending_invitee_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, deferred=True, deferred_raiseload=True
    )
    invitee_count: Mapped[int] = mapped_column(default=0)
    invitation_count: Mapped[int] = mapped_column(default=0)
    # The logins that lose their password because the file replaces their address.
    reset_login_count: Mapped[int] = mapped_column(default=0, server_default="0")

    def describe_outcomes(self) -> str:
        counts = self.outcome_counts
        return ", ".join(
            f"{counts[outcome]:,} {outcome}" for outcome in Outcome if counts.get(outcome)
        )

    def __str__(self) -> str:
        return self.file_name
