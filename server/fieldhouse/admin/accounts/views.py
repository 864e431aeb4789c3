from typing import Any

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import selectinload
from wtforms import Form

from fieldhouse.admin.accounts.forms import AccountForm, NewAccountForm, PasswordForm
from fieldhouse.admin.accounts.management import (
    create_admin_account,
    disable_admin_account,
    set_admin_password,
    update_admin_account,
)
from fieldhouse.admin.core.choice_fields import create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AdminAccount


class AddAccount(ListAction[AdminAccount, NewAccountForm]):
    slug = "new"
    label = "Add admin"
    form_class = NewAccountForm
    success_message = "Admin added. Give them the password; they can change it after signing in."

    async def prepare_form(self, form: NewAccountForm) -> None:
        form.branch_ids.set_choices(create_record_choices(self.context.branches))

    async def submit(self, form: NewAccountForm) -> None:
        account = await create_admin_account(
            self.session,
            name=form.name.data,
            email=form.email.data,
            password=form.password.data,
            role=form.role.data,
            has_all_branches=form.has_all_branches.data,
            branches=list(map(self.context.get_branch, set(form.branch_ids.data))),
        )
        await self.add_record(account)


class EditAccount(RecordAction[AdminAccount, AccountForm]):
    slug = "edit"
    label = "Edit admin"
    form_class = AccountForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def get_initial_data(self) -> dict[str, Any]:
        branch_ids = [branch.id for branch in self.record.branches]
        return await super().get_initial_data() | {"branch_ids": branch_ids}

    async def prepare_form(self, form: AccountForm) -> None:
        form.branch_ids.set_choices(create_record_choices(self.context.branches))

    async def submit(self, form: AccountForm) -> None:
        await update_admin_account(
            self.session,
            account=self.record,
            acting_account=self.context.account,
            name=form.name.data,
            email=form.email.data,
            role=form.role.data,
            has_all_branches=form.has_all_branches.data,
            branches=list(map(self.context.get_branch, set(form.branch_ids.data))),
        )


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
        await disable_admin_account(self.session, account=self.record)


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


class AdminAccountView(RecordView[AdminAccount]):
    model = AdminAccount
    slug = "admins"
    title = "Admins"
    group = Group.SETUP
    permission = Permission.MANAGE_INSTALLATION
    list_template = "accounts/list.html"
    details_template = "accounts/details.html"
    load_options = (selectinload(AdminAccount.branches),)
    ordering = (AdminAccount.name, AdminAccount.id)
    pages = (AddAccount,)
    actions = (EditAccount, SetPassword, DisableAccount, EnableAccount)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return true()
