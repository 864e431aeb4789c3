"""The audited forms of the check-in page."""

import re
from typing import Any
from uuid import UUID

from wtforms import Form, ValidationError

from fieldhouse.admin.check_in.urls import build_check_in_url
from fieldhouse.admin.core.choice_fields import EnumField, create_enum_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MoneyField, TextField
from fieldhouse.admin.core.form_page import FormPage, FormT
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.billing.models import DESK_PAYMENT_METHODS, PaymentMethod
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Person
from fieldhouse.visits.check_in import check_in_person
from fieldhouse.visits.corrections import undo_visit
from fieldhouse.visits.day_passes import find_last_fee_cents, sell_day_pass
from fieldhouse.visits.models import Visit


class CheckInAction(FormPage[FormT]):
    def __init__(self, context: AdminContext, branch: Branch, person: Person | None = None) -> None:
        super().__init__(context)
        self.branch = branch
        # Copied, because a rollback expires `person`.
        self.person_id = person.id if person else None
        self.person_name = person.full_name if person else ""
        self.return_url = build_check_in_url(branch.id)
        self.return_label = "Check-in"

    def get_audit_values(self, form: FormT) -> dict[str, Any]:
        return {
            "branch_id": self.branch.id,
            "view_slug": "people" if self.person_id else None,
            "record_id": self.person_id,
            "record_label": self.person_name,
        }


def _reject_scanned_code(field: TextField, message: str) -> None:
    """A barcode scanner types into the focused field and submits the form with Enter."""
    if re.fullmatch(r"[A-Za-z-]*\d[\dA-Za-z-]*", field.data):
        raise ValidationError(f"This looks like a scanned card. {message}")


class OverrideForm(Form):
    reason = TextField(
        "Why are you letting them in?", max_length=200, render_kw={"autofocus": True}
    )

    def validate_reason(self, field: TextField) -> None:
        _reject_scanned_code(field, "Type the reason.")


class OverrideDenial(CheckInAction[OverrideForm]):
    label = "Admit anyway"
    form_class = OverrideForm
    success_message = ""
    person_id: UUID

    def get_description(self) -> str:
        return (
            f"{self.person_name} will be checked in for this visit only. The audit log keeps your"
            " name and the reason."
        )

    async def submit(self, form: OverrideForm) -> None:
        check_in = await check_in_person(
            self.session, person_id=self.person_id, branch=self.branch, is_override=True
        )
        denial = check_in.visit.overridden_denial if check_in.visit else None
        self.audit_entry.details = f"{format_label(denial or 'active')}: {form.reason.data}"
        self.return_url = build_check_in_url(self.branch.id, person=self.person_id)


class DayPassForm(Form):
    guest_name = TextField("Guest's name", render_kw={"autofocus": True})
    fee_cents = MoneyField("Fee", description="Enter 0 for a free pass.")
    method = EnumField("Paid by", PaymentMethod, choices=create_enum_choices(DESK_PAYMENT_METHODS))

    def validate_guest_name(self, field: TextField) -> None:
        _reject_scanned_code(field, "Type the guest's name.")


class SellDayPass(CheckInAction[DayPassForm]):
    label = "Sell a day pass"
    submit_label = "Record payment and check in"
    form_class = DayPassForm

    async def get_initial_data(self) -> dict[str, Any]:
        return {"fee_cents": await find_last_fee_cents(self.session, self.branch)}

    async def submit(self, form: DayPassForm) -> None:
        await sell_day_pass(
            self.session, branch=self.branch, clerk_id=self.context.account.id, **form.data
        )
        fee = self.context.format_money(form.fee_cents.data)
        self.audit_entry.details = fee
        self.success_message = f"{form.guest_name.data} is checked in with a {fee} day pass."


class UndoVisit(CheckInAction[Form]):
    label = "Undo check-in"
    form_class = Form
    is_destructive = True
    success_message = "Check-in undone."

    def __init__(self, context: AdminContext, visit: Visit) -> None:
        super().__init__(context, context.get_branch(visit.branch_id), visit.person)
        self.visit_id = visit.id
        self.visitor_name = visit.visitor_name
        self.has_fee = visit.invoice_id is not None

    def is_available(self) -> bool:
        return not self.has_fee or self.context.has_permission(Permission.ISSUE_REFUNDS)

    def get_description(self) -> str:
        description = f"This visit by {self.visitor_name} will no longer count."
        if self.has_fee:
            return f"{description} The day pass is cancelled too, so hand back what they paid."
        return description

    async def submit(self, form: Form) -> None:
        self.refunds = await undo_visit(
            self.session, visit_id=self.visit_id, clerk_id=self.context.account.id
        )
