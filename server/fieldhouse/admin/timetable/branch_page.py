from typing import Any

from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.form_page import FormPage, FormT
from fieldhouse.admin.core.rendering import redirect_to
from fieldhouse.admin.core.urls import START_URL, build_view_url
from fieldhouse.branches.models import Branch


class BranchPage(FormPage[FormT]):
    """A form about the whole catalog of the branch in the `branch` query parameter."""

    uses_selected_branch = True

    def __init__(self, context: AdminContext) -> None:
        super().__init__(context)
        if context.branches:
            self.return_url = build_view_url("programs", branch=self.branch.id)
        self.return_label = "Programs"

    @property
    def branch(self) -> Branch:
        return self.context.get_selected_branch()

    def is_available(self) -> bool:
        return bool(self.context.branches)

    def respond_unavailable(self) -> Response:
        # The start page lists the setup steps, the first of which adds a branch.
        return redirect_to(START_URL)

    def get_audit_values(self, form: FormT) -> dict[str, Any]:
        return {"branch_id": self.branch.id}
