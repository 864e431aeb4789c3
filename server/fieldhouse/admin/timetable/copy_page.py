"""The base class of the pages that copy listings after a preview of every conflict."""

from abc import abstractmethod
from collections.abc import Sequence
from typing import Any

from fieldhouse.admin.core.form_page import FormT
from fieldhouse.admin.core.preview_page import PreviewPage
from fieldhouse.admin.timetable.drafts import build_drafts_url
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.timetable.copying.plans import CopyRequest, PlannedCopy, plan_copies
from fieldhouse.timetable.copying.saving import save_copies
from fieldhouse.timetable.locking import lock_branch_spaces


def _get_copy_key(copy: PlannedCopy) -> str:
    return f"{copy.request.source.listing.id}:{copy.request.offset.total_seconds():.0f}"


class CopyPage(PreviewPage[FormT, list[PlannedCopy]]):
    template = "timetable/copy_form.html"
    submit_label = "Save as drafts"

    @property
    @abstractmethod
    def branch(self) -> Branch:
        """The branch of the sources and their copies."""

    @abstractmethod
    async def build_requests(self, form: FormT) -> Sequence[CopyRequest]:
        """Return at least one request, or raise an ApplicationError."""

    def get_success_url(self, listings: Sequence[Offering | ClassSeries]) -> str:
        return build_drafts_url(self.branch.id)

    async def load_template_values(self) -> dict[str, Any]:
        return {"get_copy_key": _get_copy_key}

    async def lock_plan(self, form: FormT) -> None:
        await lock_branch_spaces(self.session, self.branch.id)

    async def create_plan(self, form: FormT) -> list[PlannedCopy]:
        return await plan_copies(self.session, self.branch, await self.build_requests(form))

    def summarize_plan(self, plan: list[PlannedCopy]) -> object:
        return [
            (_get_copy_key(copy), [item.starts_at for item in copy.occurrences]) for copy in plan
        ]

    async def submit(self, form: FormT) -> None:
        copies = [copy for copy in self.plan if _get_copy_key(copy) in self.selected_keys]
        listings = await save_copies(self.session, self.branch, copies)
        drafts = "1 draft" if len(listings) == 1 else f"{len(listings)} drafts"
        self.audit_entry.details = drafts
        self.success_message = f"Saved {drafts}. Members see nothing until you publish."
        self.return_url = self.get_success_url(listings)
