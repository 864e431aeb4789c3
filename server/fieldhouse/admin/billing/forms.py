from typing import Any

from wtforms import BooleanField, Form, HiddenField, RadioField
from wtforms.validators import DataRequired, Optional

from fieldhouse.admin.core.choice_fields import (
    CheckboxesField,
    RecordField,
    coerce_id,
    create_enum_choices,
)
from fieldhouse.admin.core.fields import DateField, MoneyField, TextField
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.billing.models import DESK_PAYMENT_METHODS, PaymentMethod

SHOWN_ON_INVOICE = "The member sees this on the invoice."


class ChildcareField(RecordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            "Childcare for",
            is_required=False,
            blank_label="Not childcare",
            description="Once paid, the charge is on the family's childcare statement.",
            **kwargs,
        )


class InvoiceForm(Form):
    # The invoice's amounts at the time that the form was rendered.
    revision = HiddenField()


class PaymentForm(InvoiceForm):
    amount = MoneyField("Amount", minimum_cents=1)
    method = RadioField(
        "Paid with",
        choices=create_enum_choices(DESK_PAYMENT_METHODS),
        coerce=PaymentMethod,
        default=PaymentMethod.CASH,
    )
    note = TextField(
        "Note",
        max_length=200,
        is_required=False,
        description="Such as the check number. Members don't see it.",
    )


class HouseholdPaymentForm(PaymentForm):
    invoice_ids = CheckboxesField(
        "Invoices", [DataRequired("Choose at least one invoice.")], coerce=coerce_id
    )


class LineForm(InvoiceForm):
    description = TextField("What it's for", description=SHOWN_ON_INVOICE)
    amount = MoneyField("Amount", minimum_cents=1)
    child_id = ChildcareField()


class CreditForm(InvoiceForm):
    share = RadioField("Who it's for", [Optional()])
    amount = MoneyField("Amount", minimum_cents=1)
    reason = TextField("Reason", description=SHOWN_ON_INVOICE)


class RefundForm(CreditForm):
    keep_spots = BooleanField(
        "Let them keep their spot",
        description="Otherwise whoever is refunded in full loses their spot or ticket. "
        "A part refund cancels nothing.",
    )


class VoidForm(InvoiceForm):
    keep_spots = BooleanField(
        "Let them keep their spot",
        description="Otherwise the registration is cancelled, and its tickets no longer admit.",
    )


class ChargeForm(Form):
    description = TextField("What it's for", description=SHOWN_ON_INVOICE)
    amount = MoneyField("Amount", minimum_cents=1)
    child_id = ChildcareField()
    due_date = DateField("Due date")
    branch_id = BranchField()
