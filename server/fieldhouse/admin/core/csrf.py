"""The synchronizer token that every state-changing request must carry."""

from secrets import compare_digest

from starlette.requests import Request

from fieldhouse.auth.opaque_tokens import generate_token
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import _

SAFE_METHODS = frozenset({"GET", "HEAD"})


def get_csrf_token(request: Request) -> str:
    if "csrf_token" not in request.session:
        request.session["csrf_token"] = generate_token()
    return str(request.session["csrf_token"])


async def verify_csrf_token(request: Request) -> None:
    if request.method in SAFE_METHODS:
        return
    token = str((await request.form()).get("csrf_token", ""))
    if not (token.isascii() and compare_digest(token, get_csrf_token(request))):
        raise ForbiddenError(_("This form has expired. Reload the page and try again."))
