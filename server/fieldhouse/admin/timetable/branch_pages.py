"""The base class of the pages that add a program, class or event."""

from typing import TypeVar

from fieldhouse.admin.core.record_pages import CreatePage, RecordT
from fieldhouse.admin.timetable.field_groups import BranchForm
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import NotFoundError

BranchFormT = TypeVar("BranchFormT", bound=BranchForm)


class BranchCreatePage(CreatePage[RecordT, BranchFormT]):
    """Creates a record in the branch of the `branch` query parameter, by default the first."""

    template = "timetable/offering_form.html"

    @property
    def branch(self) -> Branch:
        requested_id = self.context.request.query_params.get("branch")
        for branch in self.context.branches:
            if requested_id in (None, str(branch.id)):
                return branch
        raise NotFoundError

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: BranchFormT) -> None:
        await form.load_choices(self.session, self.branch.id)
