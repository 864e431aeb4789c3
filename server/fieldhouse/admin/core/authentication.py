"""Sign-in, and the check that SQLAdmin runs before every other page."""

from sqladmin.authentication import AuthenticationBackend
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.csrf import SAFE_METHODS, verify_csrf_token
from fieldhouse.admin.core.rendering import redirect_to, render_page
from fieldhouse.admin.core.sessions import find_signed_in_account, start_session
from fieldhouse.admin.core.urls import BASE_PATH, SIGN_IN_URL, START_URL
from fieldhouse.admin.models import AdminAccount
from fieldhouse.auth.dependencies import get_client_address
from fieldhouse.auth.sign_in import verify_credentials
from fieldhouse.auth.throttling import Throttle
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.core.config import Settings
from fieldhouse.core.errors import ApplicationError, ForbiddenError
from fieldhouse.core.i18n import _

ADMIN_THROTTLE = Throttle("admin_sign_in_account", max_attempt_count=10)


class AdminAuthentication(AuthenticationBackend):
    def __init__(self, settings: Settings, payment_gateway: PaymentGateway | None) -> None:
        super().__init__(
            settings.secret_key.get_secret_value(),
            session_cookie="fieldhouse_admin",
            path=BASE_PATH,
            # The cookie ends with the browser session; the database row enforces the lifetime.
            max_age=None,
            https_only=settings.public_url.startswith("https://"),
        )
        self.settings = settings
        self.payment_gateway = payment_gateway

    async def login(self, request: Request) -> Response:
        session = request.state.database_session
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
            return await render_page(
                request, "sqladmin/login.html", error.status_code, error=error, email=email
            )
        await start_session(session, request, account_id=account.id)
        await session.commit()
        return redirect_to(START_URL)

    async def logout(self, request: Request) -> Response:
        """Ignore SQLAdmin's sign-out route, which is a GET and so carries no CSRF token."""
        return redirect_to(START_URL)

    async def authenticate(self, request: Request) -> Response | bool:
        session = request.state.database_session
        account = await find_signed_in_account(session, request)
        if account is None:
            if request.method not in SAFE_METHODS:
                request.session["has_rejected_form"] = True
            return redirect_to(SIGN_IN_URL)
        context = AdminContext(
            request=request,
            session=session,
            settings=self.settings,
            payment_gateway=self.payment_gateway,
            account=account,
        )
        await context.load_branches()
        request.state.admin_context = context
        # Releases the connection before a slow body is read or SQLAdmin opens its own session.
        await session.commit()
        await verify_csrf_token(request)
        return True
