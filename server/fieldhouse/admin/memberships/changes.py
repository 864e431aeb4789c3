"""The app's membership changes, for a member who asks at the front desk."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property

from wtforms import Form, RadioField, SelectField

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.fields import IntegerField, create_validators
from fieldhouse.admin.core.previews import Preview
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.admin.memberships.overview import describe_charge
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.checkout.uncovered_bookings import is_paid, list_newly_uncovered_registrations
from fieldhouse.households.models import Household
from fieldhouse.memberships.changes import apply_change
from fieldhouse.memberships.charges import find_next_charge
from fieldhouse.memberships.holds import list_longest_holds
from fieldhouse.memberships.membership import Membership, load_membership, lock_membership
from fieldhouse.memberships.planning import (
    ChangePlan,
    ChangeRequest,
    MembershipAction,
    list_available_actions,
    plan_change,
)

_ACTION_LABELS = {
    MembershipAction.CHANGE_TYPE: "Change type",
    MembershipAction.HOLD: "Put on hold",
    MembershipAction.CANCEL: "Cancel the membership",
    MembershipAction.RENEW: "Renew",
    MembershipAction.UNDO_TYPE_CHANGE: "Undo the type change",
    MembershipAction.UNDO_HOLD: "Undo or shorten the hold",
    MembershipAction.UNDO_CANCELLATION: "Undo the cancellation",
}


def _coerce_date(value: object) -> date | None:
    return date.fromisoformat(str(value)) if value else None


class ChangeForm(Form):
    """The page deletes the fields that none of the available actions reads."""

    action = RadioField("Change", create_validators(True), coerce=MembershipAction)
    membership_type_id = RecordField("New type", is_required=False)
    starts_on = SelectField("Hold starts", create_validators(False), coerce=_coerce_date)
    month_count = IntegerField("Months on hold", minimum=1, maximum=12, is_required=False)


@dataclass(frozen=True)
class ChangePreview:
    membership: Membership
    change: ChangePlan
    details: list[tuple[str, str]]
    warnings: list[str]


class ChangeMembership(RecordAction[Household, ChangeForm]):
    slug = "change-membership"
    label = "Change membership"
    success_message = "Membership changed."
    form_class = ChangeForm
    template = "memberships/change_form.html"
    is_in_header = False

    @cached_property
    def preview(self) -> Preview[ChangeForm, ChangePreview]:
        return Preview(self.create_plan, self.summarize_plan, self.lock_plan)

    def is_available(self) -> bool:
        return not self.record.is_closed

    async def prepare_form(self, form: ChangeForm) -> None:
        membership = await load_membership(self.session, self.record.id)
        actions = list_available_actions(membership)
        form.action.choices = [(action, _ACTION_LABELS[action]) for action in actions]
        if len(actions) == 1 and form.action.data is None:
            [form.action.data] = actions
        form.membership_type_id.set_choices(create_record_choices(membership.prices.types.values()))
        start_dates = [hold.starts_on for hold in list_longest_holds(membership)]
        form.starts_on.choices = [
            ("", "Choose…"),
            *((day, format_date(day)) for day in start_dates),
        ]
        if MembershipAction.HOLD not in actions:
            del form.starts_on, form.month_count
        if {MembershipAction.CHANGE_TYPE, MembershipAction.RENEW}.isdisjoint(actions):
            del form.membership_type_id

    def describe_change(self, form: ChangeForm) -> str:
        return _ACTION_LABELS[form.action.data]

    async def lock_plan(self, form: ChangeForm) -> None:
        await lock_membership(self.session, self.record.id)

    async def create_plan(self, form: ChangeForm) -> ChangePreview:
        membership = await load_membership(self.session, self.record.id)
        plan = plan_change(membership, ChangeRequest(**form.data))
        affected = await list_newly_uncovered_registrations(self.session, membership, plan.schedule)
        details = [
            ("The member is told", str(plan.summary)),
            (
                "Next charge",
                describe_charge(self.context, find_next_charge(membership, plan.schedule)),
            ),
        ]
        warnings = [
            f"{item} on {format_date(item.offering.start_date)} will be cancelled."
            for item in affected
            if not is_paid(item)
        ]
        return ChangePreview(membership, plan, details, warnings)

    def summarize_plan(self, plan: ChangePreview) -> object:
        return plan.details, plan.warnings

    async def submit(self, form: ChangeForm) -> None:
        await apply_change(
            self.session,
            self.preview.plan.membership,
            self.preview.plan.change,
            actor=FRONT_DESK_ACTOR,
        )
