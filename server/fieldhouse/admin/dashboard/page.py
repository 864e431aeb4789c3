from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.rendering import render_page


async def render_dashboard(context: AdminContext) -> Response:
    return await render_page(context.request, "dashboard/page.html")
