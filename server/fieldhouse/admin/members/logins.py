"""Members' logins for the app, with their roles."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, true
from sqlalchemy.orm import contains_eager, joinedload
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.members.forms import RoleForm, SignInEmailForm
from fieldhouse.auth.administration import assign_role, change_sign_in_email, disable_user
from fieldhouse.auth.models import Role, User
from fieldhouse.auth.password_reset import RESET_ACCOUNT_THROTTLE, send_password_reset
from fieldhouse.calendars.notifications import notify_if_calendar_link_ends
from fieldhouse.core.i18n import use_language
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import PERSON_SEARCH_COLUMNS, match_person_search
from fieldhouse.notifications.account_changes import notify_if_access_changes


def can_manage_login(context: AdminContext, user: User) -> bool:
    """A staff login reads its branch's rosters and incidents, so it needs MANAGE_STAFF there."""
    return user.staff_branch_id is None or (
        context.has_branch(user.staff_branch_id) and context.has_permission(Permission.MANAGE_STAFF)
    )


def _can_change_login(context: AdminContext, user: User) -> bool:
    return user.is_active and can_manage_login(context, user)


class ChangeRole(RecordAction[User, RoleForm]):
    slug = "role"
    label = submit_label = "Change role"
    form_class = RoleForm
    success_message = "Role changed."
    permission = Permission.MANAGE_STAFF
    submit_label = "Save changes"
    is_edit = True

    def is_available(self) -> bool:
        return _can_change_login(self.context, self.record)

    async def get_initial_data(self) -> dict[str, Any]:
        user = self.record
        return {
            "role": next((role for role in user.roles if role is not Role.MEMBER), Role.MEMBER),
            "staff_branch_id": user.staff_branch_id or user.person.household.branch_id,
        }

    def describe_change(self, form: RoleForm) -> str:
        return f"New role: {form.role.data}"

    async def submit(self, form: RoleForm) -> None:
        async with notify_if_access_changes(self.session, self.record):
            assign_role(self.record, role=form.role.data, staff_branch_id=form.staff_branch_id.data)


class ChangeEmail(RecordAction[User, SignInEmailForm]):
    slug = "email"
    label = submit_label = "Change email"
    form_class = SignInEmailForm
    success_message = "Email changed."
    submit_label = "Save changes"
    is_edit = True

    def is_available(self) -> bool:
        return _can_change_login(self.context, self.record)

    def get_description(self) -> str:
        return (
            f"Check that you are speaking with {self.record.person}. They will be signed out"
            " everywhere and sign in with the new address."
        )

    async def lock_parents(self, form: SignInEmailForm) -> None:
        await lock_for_edit(self.session, self.record.person)

    async def submit(self, form: SignInEmailForm) -> None:
        async with notify_if_calendar_link_ends(self.session, user_id=self.record.id):
            await change_sign_in_email(self.session, user=self.record, email=form.email.data)


class SendPasswordReset(RecordAction[User, Form]):
    slug = "password-reset"
    label = "Send password reset"
    form_class = Form
    success_message = "Password reset sent."

    def is_available(self) -> bool:
        return (
            _can_change_login(self.context, self.record) and self.record.password_hash is not None
        )

    def get_description(self) -> str:
        return f"{self.record.email} will get a link to choose a new password."

    async def submit(self, form: Form) -> None:
        email, public_url = self.record.email, self.context.settings.public_url
        # Past RESET_ACCOUNT_THROTTLE, send_password_reset sends nothing and raises no error, so
        # that the public page does not reveal which addresses have an account.
        await RESET_ACCOUNT_THROTTLE.ensure_below_limit(self.session, email)
        with use_language(self.record.language):
            await send_password_reset(self.session, email=email, public_url=public_url)


class DisableLogin(RecordAction[User, Form]):
    slug = "disable"
    label = "Disable login"
    form_class = Form
    success_message = "Login disabled."
    is_destructive = True

    def is_available(self) -> bool:
        return _can_change_login(self.context, self.record)

    def get_description(self) -> str:
        return (
            f"{self.record.person} will be signed out of the app at once and can't sign in until"
            " you enable the login again. Their registrations stay."
        )

    async def submit(self, form: Form) -> None:
        await disable_user(self.session, user=self.record)


class EnableLogin(RecordAction[User, Form]):
    slug = "enable"
    label = "Enable login"
    form_class = Form
    success_message = "Login enabled."

    def is_available(self) -> bool:
        return not self.record.is_active and can_manage_login(self.context, self.record)

    def get_description(self) -> str:
        return f"{self.record.person} will be able to sign in to the app again."

    async def submit(self, form: Form) -> None:
        self.record.is_active = True


class LoginView(RecordView[User]):
    model = User
    slug = "logins"
    title = "Logins and roles"
    group = Group.MEMBERS
    permission = Permission.USE_FRONT_DESK
    list_template = "members/login_list.html"
    details_template = "members/login_details.html"
    load_options = (
        contains_eager(User.person).contains_eager(Person.household),
        joinedload(User.staff_branch),
    )
    ordering = (Person.last_name, Person.first_name, Person.id)
    search_columns = PERSON_SEARCH_COLUMNS
    filters = (
        ConditionFilter(
            "Show",
            {
                "All": true(),
                "Staff and volunteers": User.staff_branch_id.is_not(None),
                "Invited": User.is_active & User.password_hash.is_(None),
                "Disabled": ~User.is_active,
            },
        ),
        BranchFilter(Household.branch_id),
    )
    actions = (ChangeRole, ChangeEmail, SendPasswordReset, DisableLogin, EnableLogin)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Household.branch_id) & Person.removed_at.is_(None)

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(User.person).join(Person.household)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_person_search(term)

    def get_branch_id(self, record: User) -> UUID:
        return record.person.household.branch_id

    async def load_details(self, context: AdminContext, record: User) -> dict[str, Any]:
        return {"can_manage": can_manage_login(context, record)}
