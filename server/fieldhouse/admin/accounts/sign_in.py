"""The sign-in page, which is the only one that needs no session."""

from urllib.parse import urlencode

from fastapi import APIRouter
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.csrf import SAFE_METHODS, verify_csrf_token
from fieldhouse.admin.core.dependencies import UncommittedSession
from fieldhouse.admin.core.rendering import redirect_to, render_page
from fieldhouse.admin.core.sessions import start_session
from fieldhouse.admin.core.urls import SIGN_IN_URL, START_URL
from fieldhouse.admin.models import AdminAccount
from fieldhouse.auth.dependencies import get_client_address
from fieldhouse.auth.sign_in import verify_credentials
from fieldhouse.auth.throttling import Throttle
from fieldhouse.core.errors import ApplicationError, ForbiddenError
from fieldhouse.core.i18n import _

ADMIN_THROTTLE = Throttle("admin_sign_in_account", max_attempt_count=10)

router = APIRouter()


@router.get("/login")
async def show_sign_in(request: Request) -> Response:
    return render_page(request, "accounts/sign_in.html")


@router.post("/login")
async def sign_in(request: Request, session: UncommittedSession) -> Response:
    form = await request.form()
    email = str(form.get("email", ""))
    try:
        await verify_csrf_token(request)
        account = await verify_credentials(
            session,
            AdminAccount,
            email=email,
            password=str(form.get("password", "")),
            client_address=await get_client_address(request),
            account_throttle=ADMIN_THROTTLE,
        )
        if not account.is_active:
            raise ForbiddenError(_("This account is disabled. Ask another admin to enable it."))
    except ApplicationError as error:
        return render_page(
            request, "accounts/sign_in.html", error.status_code, error=error, email=email
        )
    await start_session(session, request, account_id=account.id)
    await session.commit()
    next_url = request.query_params.get("next", "")
    return redirect_to(next_url if next_url.startswith(START_URL) else START_URL)


async def redirect_to_sign_in(request: Request, _error: Exception) -> Response:
    if request.method not in SAFE_METHODS:
        request.session["has_rejected_form"] = True
    next_url = f"{request.url.path}?{request.url.query}".removesuffix("?")
    if next_url == START_URL or "GET" not in request.scope["route"].methods:
        return redirect_to(SIGN_IN_URL)
    return redirect_to(f"{SIGN_IN_URL}?{urlencode({'next': next_url})}")
