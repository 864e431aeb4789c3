from wtforms import BooleanField, Form, ValidationError

from fieldhouse.admin.core.choice_fields import CheckboxesField, UnselectedEnumField, coerce_id
from fieldhouse.admin.core.fields import EmailField, PasswordField, TextField
from fieldhouse.admin.models import AdminRole
from fieldhouse.auth.passwords import MIN_PASSWORD_LENGTH


class AccountForm(Form):
    name = TextField("Name")
    email = EmailField()
    role = UnselectedEnumField(
        "Role",
        AdminRole,
        description=(
            "Front desk checks in, registers and takes payments. A program manager also runs the"
            " catalog, staff, incidents and messages. Finance has the desk, refunds, financial aid"
            " and the payment export. An administrator can do everything."
        ),
    )
    has_all_branches = BooleanField(
        "All branches",
        description="An administrator then also manages admins, membership types and new branches.",
    )
    branch_ids = CheckboxesField("Or only these branches", coerce=coerce_id)

    def validate_branch_ids(self, field: CheckboxesField) -> None:
        if bool(field.data) == self.has_all_branches.data:
            raise ValidationError("Choose either all branches or some of these.")


class PasswordForm(Form):
    password = PasswordField(
        "New password", description=f"At least {MIN_PASSWORD_LENGTH} characters."
    )
    password_confirmation = PasswordField("Repeat the new password")

    def validate_password_confirmation(self, field: PasswordField) -> None:
        if field.data != self.password.data:
            raise ValidationError("The two passwords don't match.")


class NewAccountForm(AccountForm, PasswordForm):
    pass


class OwnPasswordForm(PasswordForm):
    current_password = PasswordField("Your current password", autocomplete="current-password")
