"""The worker's jobs for uploaded files, and the admin's requests that start them."""

import logging
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import SessionFactory
from fieldhouse.member_import.cells import find_relationship
from fieldhouse.member_import.columns import Column
from fieldhouse.member_import.importing import (
    IMPORT_LOCK_KEY,
    apply_import,
    finish_import,
    preview_import,
)
from fieldhouse.member_import.mapping import FileMapping, Layout
from fieldhouse.member_import.models import ImportStatus, MemberImport
from fieldhouse.member_import.problems import InvalidFileError, Problem

MAX_STORED_PROBLEM_COUNT = 500
UNFINISHED_IMPORT_LIFETIME = timedelta(days=7)
MAPPABLE_STATUSES = (ImportStatus.NEEDS_MAPPING, ImportStatus.READY)

logger = logging.getLogger(__name__)


async def _advance_status(
    session: AsyncSession, import_id: UUID, *, source: ImportStatus, target: ImportStatus
) -> None:
    """Do nothing unless the status is `source`, so that a retried request starts no second run."""
    await session.execute(
        update(MemberImport)
        .where(MemberImport.id == import_id, MemberImport.status == source)
        .values(status=target, progress_percent=None)
    )


async def request_preview(session: AsyncSession, *, import_id: UUID, mapping: FileMapping) -> None:
    await session.execute(
        update(MemberImport)
        .where(MemberImport.id == import_id, MemberImport.status.in_(MAPPABLE_STATUSES))
        .values(
            status=ImportStatus.CHECKING,
            mapping=mapping.model_dump(mode="json"),
            problems=[],
            problem_count=0,
        )
    )


async def request_import(session: AsyncSession, *, import_id: UUID) -> None:
    await _advance_status(
        session, import_id, source=ImportStatus.READY, target=ImportStatus.IMPORTING
    )


async def request_invitations(session: AsyncSession, *, import_id: UUID) -> None:
    await _advance_status(
        session, import_id, source=ImportStatus.IMPORTED, target=ImportStatus.INVITING
    )


async def process_next_import(session_factory: SessionFactory, secret_key: SecretStr) -> None:
    """Preview or apply the oldest waiting file.

    The new status commits with the people, so the next run retries a run that was killed.
    """
    async with session_factory.begin() as session:
        # An advisory lock, because a row lock would block progress updates from another connection.
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
            return
        member_import = await session.scalar(
            select(MemberImport)
            .where(MemberImport.status.in_([ImportStatus.CHECKING, ImportStatus.IMPORTING]))
            .options(undefer(MemberImport.content))
            .order_by(MemberImport.created_at)
            .limit(1)
        )
        if member_import is not None:
            await _run_step(session, member_import, session_factory, secret_key)


async def _run_step(
    session: AsyncSession,
    member_import: MemberImport,
    session_factory: SessionFactory,
    secret_key: SecretStr,
) -> None:
    import_id = member_import.id

    async def report_progress(percent: int) -> None:
        async with session_factory.begin() as progress_session:
            await progress_session.execute(
                update(MemberImport).filter_by(id=import_id).values(progress_percent=percent)
            )

    try:
        async with session.begin_nested():
            try:
                if member_import.status == ImportStatus.CHECKING:
                    await preview_import(session, member_import, secret_key)
                else:
                    await apply_import(
                        session, member_import, secret_key, report_progress=report_progress
                    )
            except InvalidFileError as error:
                # Nothing was written, and a rollback would discard member_import.layout.
                _record_problems(member_import, error.problems)
                if _can_mapping_help(member_import, error.problems):
                    member_import.status = ImportStatus.NEEDS_MAPPING
                else:
                    finish_import(member_import, ImportStatus.FAILED)
    except Exception:
        # Mark the import FAILED, or every run would retry it and block the later imports.
        logger.exception("Member import %s failed", import_id)
        problem = Problem("Something went wrong on our side. Please upload the file again.")
        _record_problems(member_import, [problem])
        finish_import(member_import, ImportStatus.FAILED)


def _record_problems(member_import: MemberImport, problems: list[Problem]) -> None:
    member_import.problems = [asdict(problem) for problem in problems[:MAX_STORED_PROBLEM_COUNT]]
    member_import.problem_count = len(problems)
    member_import.outcome_counts = {}


def _can_mapping_help(member_import: MemberImport, problems: list[Problem]) -> bool:
    """False for an unreadable file, and for one with only standard headings and known values."""
    file_columns = Layout.model_validate(member_import.layout).file_columns
    relationships = (
        value
        for item in file_columns
        if item.column is Column.RELATIONSHIP
        for value in item.values
    )
    return (
        any(item.heading != item.column for item in file_columns)
        or any(item.column in (Column.HOME_BRANCH, Column.MEMBERSHIP_TYPE) for item in problems)
        or not all(map(find_relationship, relationships))
    )


async def delete_unfinished_imports(session: AsyncSession) -> None:
    """Delete old refused and unconfirmed imports, which hold values from their files."""
    await session.execute(
        delete(MemberImport).where(
            MemberImport.status.in_([*MAPPABLE_STATUSES, ImportStatus.FAILED]),
            MemberImport.created_at < get_current_time() - UNFINISHED_IMPORT_LIFETIME,
        )
    )
