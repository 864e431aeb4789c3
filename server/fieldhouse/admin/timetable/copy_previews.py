"""Previewing the conflicts of copied listings, and saving the selected copies."""

from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.form_page import FormPage, FormT
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.timetable.drafts import build_drafts_url
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.timetable.copying.plans import CopyRequest, PlannedCopy, plan_copies
from fieldhouse.timetable.copying.saving import save_copies
from fieldhouse.timetable.locking import lock_branch_spaces

CopyPreview = Preview[FormT, list[PlannedCopy]]


def create_copy_preview(
    context: AdminContext,
    branch_id: UUID,
    build_requests: Callable[[FormT], Awaitable[Sequence[CopyRequest]]],
    *,
    edited_program: Offering | None = None,
) -> CopyPreview[FormT]:
    """`build_requests` returns at least one request, or raises an ApplicationError.

    `edited_program` is a source that the page changes, so it is locked after the spaces.
    """

    async def create_plan(form: FormT) -> list[PlannedCopy]:
        branch = context.get_branch(branch_id)
        return await plan_copies(context.session, branch, await build_requests(form))

    async def lock_plan(form: FormT) -> None:
        await lock_branch_spaces(context.session, branch_id)
        if edited_program is not None:
            await lock_for_edit(context.session, edited_program)

    return Preview(create_plan, _summarize_copies, lock_plan)


async def save_selected_copies(
    page: FormPage[FormT], preview: CopyPreview[FormT], branch: Branch
) -> Sequence[Offering | ClassSeries]:
    """Save the copies as drafts, report their count on `page` and redirect to the drafts."""
    copies = [copy for copy in preview.plan if copy.key in preview.selected_keys]
    listings = await save_copies(page.session, branch, copies)
    drafts = "1 draft" if len(listings) == 1 else f"{len(listings)} drafts"
    page.audit_entry.details = drafts
    page.success_message = f"Saved {drafts}. Members see nothing until you publish."
    page.return_url = build_drafts_url(branch.id)
    return listings


def _summarize_copies(copies: list[PlannedCopy]) -> object:
    return [(copy.key, [item.starts_at for item in copy.occurrences]) for copy in copies]
