"""The signed-in admin's own password and sign-out."""

from fastapi import APIRouter
from starlette.responses import Response

from fieldhouse.admin.accounts.forms import OwnPasswordForm
from fieldhouse.admin.accounts.management import set_admin_password
from fieldhouse.admin.accounts.sign_in import ADMIN_THROTTLE
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.form_page import FORM_METHODS, FormPage
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import redirect_to
from fieldhouse.admin.core.sessions import end_session, start_session
from fieldhouse.admin.core.urls import SIGN_IN_URL
from fieldhouse.admin.core.views import View
from fieldhouse.auth.passwords import verify_password
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


class ChangeOwnPassword(FormPage[OwnPasswordForm]):
    label = "Change password"
    form_class = OwnPasswordForm
    success_message = "Password changed."

    def get_description(self) -> str:
        return "You stay signed in here and are signed out everywhere else."

    async def submit(self, form: OwnPasswordForm) -> None:
        account = self.context.account
        await ADMIN_THROTTLE.ensure_below_limit(self.session, account.email)
        if not await verify_password(form.current_password.data, account.password_hash):
            # Roll back the audit entry, so that only the ADMIN_THROTTLE count is committed.
            await self.roll_back()
            await ADMIN_THROTTLE.record_attempt(self.session, account.email)
            await self.session.commit()
            raise InvalidInputError({"current_password": _("That isn't your current password.")})
        await set_admin_password(self.session, account=account, password=form.password.data)
        await start_session(self.session, self.context.request, account_id=account.id)


async def change_password(context: CurrentContext) -> Response:
    return await ChangeOwnPassword(context).handle_request()


async def sign_out(context: CurrentContext) -> Response:
    await end_session(context.session, context.request)
    await context.session.commit()
    return redirect_to(SIGN_IN_URL)


class OwnAccountView(View):
    slug = "account"
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/password", change_password, methods=FORM_METHODS)
        router.add_api_route("/sign-out", sign_out, methods=["POST"])
