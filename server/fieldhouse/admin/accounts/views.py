from typing import Any

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import selectinload
from starlette.requests import Request
from wtforms import Form

from fieldhouse.admin.accounts.forms import AccountForm, NewAccountForm, PasswordForm
from fieldhouse.admin.accounts.management import create_admin_account, set_admin_password
from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.record_pages import CreatePage, EditAction, RecordAction
from fieldhouse.admin.core.sessions import end_all_sessions
from fieldhouse.admin.core.uniqueness import ensure_unique
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.models import AdminAccount
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


class AddAccount(CreatePage[AdminAccount, NewAccountForm]):
    label = "Add admin"
    form_class = NewAccountForm
    success_message = "Admin added. Give them the password; they can change it after signing in."

    async def prepare_form(self, form: NewAccountForm) -> None:
        form.branch_ids.set_choices(create_record_choices(self.context.branches))

    async def create_record(self, form: NewAccountForm) -> AdminAccount:
        return await create_admin_account(
            self.session,
            name=form.name.data,
            email=form.email.data,
            password=form.password.data,
            has_all_branches=form.has_all_branches.data,
            branches=list(map(self.context.get_branch, set(form.branch_ids.data))),
        )


class EditAccount(EditAction[AdminAccount, AccountForm]):
    label = "Edit admin"
    form_class = AccountForm

    async def get_initial_data(self) -> dict[str, Any]:
        branch_ids = [branch.id for branch in self.record.branches]
        return await super().get_initial_data() | {"branch_ids": branch_ids}

    async def prepare_form(self, form: AccountForm) -> None:
        form.branch_ids.set_choices(create_record_choices(self.context.branches))

    async def submit(self, form: AccountForm) -> None:
        account = self.record
        if account is self.context.account and not form.has_all_branches.data:
            message = _("You can't reduce your own access. Ask another admin of all branches.")
            raise InvalidInputError({"has_all_branches": message})
        email = normalize_email(form.email.data)
        await ensure_unique(self.session, AdminAccount.email, email, excluded_id=account.id)
        account.name = form.name.data
        account.email = email
        account.has_all_branches = form.has_all_branches.data
        account.branches = list(map(self.context.get_branch, set(form.branch_ids.data)))


class SetPassword(RecordAction[AdminAccount, PasswordForm]):
    slug = "password"
    label = "Set password"
    form_class = PasswordForm
    success_message = "Password set."

    def is_available(self) -> bool:
        return self.record is not self.context.account

    def get_description(self) -> str:
        return f"{self.record} will be signed out everywhere."

    async def submit(self, form: PasswordForm) -> None:
        await set_admin_password(self.session, account=self.record, password=form.password.data)


class DisableAccount(RecordAction[AdminAccount, Form]):
    slug = "disable"
    label = "Disable admin"
    form_class = Form
    success_message = "Admin disabled."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.is_active and self.record is not self.context.account

    def get_description(self) -> str:
        return f"{self.record} will be signed out at once and can't sign in until enabled again."

    async def submit(self, form: Form) -> None:
        self.record.is_active = False
        await end_all_sessions(self.session, account_id=self.record.id)


class EnableAccount(RecordAction[AdminAccount, Form]):
    slug = "enable"
    label = "Enable admin"
    form_class = Form
    success_message = "Admin enabled."

    def is_available(self) -> bool:
        return not self.record.is_active

    def get_description(self) -> str:
        return f"{self.record} will be able to sign in with their old password."

    async def submit(self, form: Form) -> None:
        self.record.is_active = True


class AdminAccountView(RecordView[AdminAccount], model=AdminAccount):
    slug = "admins"
    name_plural = "Admins"
    category = Section.SETUP
    icon = "shield-lock"
    list_template = "accounts/list.html"
    details_template = "accounts/details.html"
    load_options = (selectinload(AdminAccount.branches),)
    ordering = (AdminAccount.name, AdminAccount.id)
    pages = (AddAccount,)
    actions = (EditAccount, SetPassword, DisableAccount, EnableAccount)

    def is_accessible(self, request: Request) -> bool:
        return get_context(request).account.has_all_branches

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return true()
