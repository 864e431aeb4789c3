from wtforms import BooleanField, RadioField

from fieldhouse.admin.core.choice_fields import RecordField, create_enum_choices
from fieldhouse.admin.core.fields import (
    DateField,
    EmailField,
    RowsField,
    TextField,
    create_validators,
)
from fieldhouse.admin.core.form_page import add_error_to_form
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.members.forms import IdentityForm, RelativeForm
from fieldhouse.billing.models import DESK_PAYMENT_METHODS, PaymentMethod
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.members import (
    PersonDetails,
    ensure_not_duplicate,
    validate_date_of_birth,
)
from fieldhouse.households.models import Relationship

_PAY_LATER = "later"


class SaleForm(IdentityForm):
    """sale_form.html sets the order of the fields."""

    name = TextField("Household name", description="Usually the family name.")
    branch_id = BranchField()
    email = EmailField(is_required=False, description="Receipts and the invitation go here.")
    phone = TextField("Phone", max_length=40, is_required=False)
    people = RowsField("Other people", RelativeForm, max_row_count=19, add_label="Add person")
    membership_type_id = RecordField("Membership type")
    starts_on = DateField("Start date", description="A partial first month is prorated by days.")
    payment = RadioField(
        "First payment",
        create_validators(True),
        choices=[*create_enum_choices(DESK_PAYMENT_METHODS), (_PAY_LATER, "Pay later")],
    )
    should_invite = BooleanField("Invite the head to the app", default=True)

    @property
    def payment_method(self) -> PaymentMethod | None:
        return None if self.payment.data == _PAY_LATER else PaymentMethod(self.payment.data)

    def read_people(self, timezone: str) -> list[PersonDetails]:
        """Return the head and the other people, or raise InvalidInputError."""
        head = PersonDetails(
            first_name=self.first_name.data,
            last_name=self.last_name.data,
            date_of_birth=self.date_of_birth.data,
            relationship=Relationship.SELF,
        )
        validate_date_of_birth(head, stored=None, timezone=timezone)
        people = [head]
        for row in self.people:
            details = PersonDetails(**row.data)
            try:
                validate_date_of_birth(details, stored=None, timezone=timezone)
                ensure_not_duplicate(details, people)
            except InvalidInputError as error:
                add_error_to_form(row.form, error)
            except ConflictError as error:
                row.form.first_name.errors = [str(error.message)]
            people.append(details)
        if any(row.errors for row in self.people):
            raise InvalidInputError({"people": _("Please check the marked fields.")})
        return people
