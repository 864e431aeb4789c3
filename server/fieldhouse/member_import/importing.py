"""The two steps of an import, shared by the command line and the worker."""

from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.member_import.changes import ImportPlan, Outcome
from fieldhouse.member_import.invitations import filter_invitee_ids
from fieldhouse.member_import.login_resets import (
    apply_address_changes,
    can_reset_login,
    describe_login_change,
    list_outdated_logins,
)
from fieldhouse.member_import.models import ImportStatus, MemberImport
from fieldhouse.member_import.planning import plan_import
from fieldhouse.member_import.writing import ProgressCallback, write_plan
from fieldhouse.memberships.terms import record_transfers
from fieldhouse.notifications.account_changes import notify_if_memberships_change
from fieldhouse.privacy.deletion_requests import transfer_pending_requests

MAX_PREVIEW_ROW_COUNT = 200
# The key of the advisory lock under which one import runs at a time.
IMPORT_LOCK_KEY = func.hashtext("member_import")
# UPDATED rows are listed first, because they overwrite stored values.
_PREVIEW_ORDER = [Outcome.UPDATED, Outcome.SKIPPED, Outcome.NEW, Outcome.UNCHANGED]


async def preview_import(
    session: AsyncSession, member_import: MemberImport, secret_key: SecretStr
) -> ImportPlan:
    """Record what the file would change and make it READY, or raise InvalidFileError."""
    plan = await plan_import(session, member_import, secret_key, lock=False)
    branch_ids = member_import.branch_ids
    users = await list_outdated_logins(session, plan, lock=False)
    member_import.reset_login_count = sum(can_reset_login(user, branch_ids) for user in users)
    login_notes = {user.person_id: describe_login_change(user, branch_ids) for user in users}
    changes = sorted(
        plan.persons,
        key=lambda change: (change.id not in login_notes, _PREVIEW_ORDER.index(change.outcome)),
    )
    member_import.preview_rows = [
        {
            "row_number": change.row.row_number,
            "name": change.row.details.full_name,
            "split_last_name": change.row.details.last_name if change.row.is_name_split else "",
            "date_of_birth": change.row.details.date_of_birth.isoformat(),
            "member_number": change.row.member_number,
            "household_number": change.row.household_number,
            "outcome": change.outcome,
            "description": change.describe_outcome(),
            "choices": change.row.choices,
            "login_note": login_notes.get(change.id),
        }
        for change in changes[:MAX_PREVIEW_ROW_COUNT]
    ]
    member_import.outcome_counts = plan.count_outcomes()
    member_import.choice_counts = plan.count_choices()
    member_import.status = ImportStatus.READY
    return plan


async def apply_import(
    session: AsyncSession,
    member_import: MemberImport,
    secret_key: SecretStr,
    *,
    report_progress: ProgressCallback | None = None,
) -> ImportPlan:
    """Write the file's people and make it IMPORTED, or raise InvalidFileError before any write.

    The file is validated again, because the stored records may have changed since its preview.
    """
    await session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
    plan = await plan_import(session, member_import, secret_key, lock=True)
    changed_ids = [change.id for change in plan.households if change.values and not change.is_new]
    # The notices are sent at the end of the block, so they go to the corrected addresses.
    async with notify_if_memberships_change(session, changed_ids):
        await write_plan(session, plan, report_progress=report_progress)
        await record_transfers(session)
        await transfer_pending_requests(session)
        member_import.reset_login_count = await apply_address_changes(
            session, plan, branch_ids=member_import.branch_ids
        )
    invitee_ids = await filter_invitee_ids(
        session, [change.id for change in plan.persons], branch_ids=member_import.branch_ids
    )
    member_import.pending_invitee_ids = invitee_ids
    member_import.invitee_count = len(invitee_ids)
    member_import.outcome_counts = plan.count_outcomes()
    finish_import(member_import, ImportStatus.IMPORTED)
    return plan


def finish_import(member_import: MemberImport, status: ImportStatus) -> None:
    """Set `status` and drop the copies of personal data."""
    member_import.status = status
    member_import.content = b""
    member_import.preview_rows = []
    member_import.layout = {}
