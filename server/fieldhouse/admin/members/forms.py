from wtforms import Form, ValidationError

from fieldhouse.admin.core.choice_fields import EnumField, RecordField, create_enum_choices
from fieldhouse.admin.core.fields import DateField, EmailField, TextField
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.auth.models import Role
from fieldhouse.households.models import MembershipStatus, Relationship

NUMBER_DESCRIPTION = "Leave it empty to have one assigned."


class HouseholdForm(Form):
    name = TextField("Household name", description="Usually the family name.")
    branch_id = BranchField()
    membership_type_id = RecordField("Membership type")
    membership_status = EnumField("Membership status", MembershipStatus)
    number = TextField(
        "Household number", max_length=40, is_required=False, description=NUMBER_DESCRIPTION
    )


class PersonForm(Form):
    """A head has no relationship to choose, so their page deletes that field."""

    first_name = TextField("First name")
    last_name = TextField("Last name")
    date_of_birth = DateField("Date of birth")
    relationship = EnumField(
        "Relationship to the head",
        Relationship,
        choices=create_enum_choices([Relationship.CHILD, Relationship.SPOUSE, Relationship.OTHER]),
    )
    gender = TextField("Gender", is_required=False)
    email = EmailField(is_required=False, description="An invitation to the app goes here.")
    phone = TextField("Phone", max_length=40, is_required=False)
    member_number = TextField(
        "Member number", max_length=40, is_required=False, description=NUMBER_DESCRIPTION
    )

    def validate_member_number(self, field: TextField) -> None:
        # The member card's barcode encodes only ASCII.
        if not (field.data.isascii() and field.data.isprintable()):
            raise ValidationError("Use digits and unaccented letters, as on the member card.")


class NewHouseholdForm(HouseholdForm, PersonForm):
    pass


class RoleForm(Form):
    role = EnumField("Role", Role, description="Staff and volunteers keep their member features.")
    staff_branch_id = BranchField(
        "Works at", is_required=False, description="Needed for staff and volunteers."
    )


class SignInEmailForm(Form):
    email = EmailField("Sign-in email")
