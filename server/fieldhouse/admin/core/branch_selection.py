"""The branch that an admin of several branches last selected."""

from starlette.datastructures import FormData
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.rendering import redirect_to


def is_branch_switch(form_data: FormData) -> bool:
    """Return whether a branch chip sent `form_data`, to show the input again without saving it."""
    return "switch_branch" in form_data


def store_selected_branch(context: AdminContext) -> None:
    context.request.session["branch_id"] = str(context.get_selected_branch().id)


def restore_selected_branch(context: AdminContext) -> Response | None:
    """Store the `branch` query parameter, or without one return a redirect to the stored branch.

    The redirect puts the branch in the URL, so that another tab cannot change a form's branch.
    """
    request, branch_id = context.request, str(context.get_selected_branch().id)
    if "branch" in request.query_params:
        store_selected_branch(context)
    stored_id = request.session.get("branch_id")
    if stored_id == branch_id or stored_id not in set(map(str, context.branch_ids)):
        return None
    url = request.url.include_query_params(branch=stored_id)
    return redirect_to(f"{url.path}?{url.query}")
