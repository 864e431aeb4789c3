from typing import Any

from wtforms import Form, ValidationError
from wtforms.form import BaseForm

from fieldhouse.admin.core.choice_fields import EnumField, RecordField, create_enum_choices
from fieldhouse.admin.core.fields import DateField, EmailField, TextField
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.auth.models import Role
from fieldhouse.households.models import MembershipStatus, Relationship
from fieldhouse.households.numbers import NUMBER_FORMAT_MESSAGE, is_valid_number


class NumberField(TextField):
    """An optional member or household number."""

    def __init__(self, label: str, **kwargs: Any) -> None:
        description = "Leave it empty to have one assigned."
        super().__init__(label, is_required=False, description=description, **kwargs)

    def pre_validate(self, form: BaseForm) -> None:
        if self.data and not is_valid_number(self.data):
            raise ValidationError(NUMBER_FORMAT_MESSAGE)


class HouseholdForm(Form):
    name = TextField("Household name", description="Usually the family name.")
    branch_id = BranchField()
    membership_type_id = RecordField("Membership type")
    membership_status = EnumField("Membership status", MembershipStatus)
    number = NumberField("Household number")


class IdentityForm(Form):
    first_name = TextField("First name")
    last_name = TextField(
        "Last name", is_required=False, description="Leave it empty for someone with one name."
    )
    date_of_birth = DateField("Date of birth")


class RelativeForm(IdentityForm):
    relationship = EnumField(
        "Relationship to the head",
        Relationship,
        choices=create_enum_choices([Relationship.CHILD, Relationship.SPOUSE, Relationship.OTHER]),
    )


class PersonForm(RelativeForm):
    """A head has no relationship to choose, so their page deletes that field."""

    gender = TextField("Gender", is_required=False)
    email = EmailField(
        is_required=False,
        description="An invitation to the app goes here. Changing it withdraws an open invitation;"
        " someone with a password keeps their sign-in email.",
    )
    phone = TextField("Phone", max_length=40, is_required=False)
    member_number = NumberField("Member number")


class NewHouseholdForm(HouseholdForm, PersonForm):
    pass


class RoleForm(Form):
    role = EnumField("Role", Role, description="Staff and volunteers keep their member features.")
    staff_branch_id = BranchField(
        "Works at", is_required=False, description="Needed for staff and volunteers."
    )


class SignInEmailForm(Form):
    email = EmailField("Sign-in email")
