"""Validation of a requested change, and the schedule that it gives. Nothing here writes."""

from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum
from uuid import UUID

from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_full_date
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.core.months import add_months
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.descriptions import describe_size_limit
from fieldhouse.memberships.holds import list_longest_holds
from fieldhouse.memberships.membership import Membership
from fieldhouse.memberships.schedule import ONE_DAY, Hold, Schedule


class MembershipAction(StrEnum):
    CHANGE_TYPE = "change_type"
    HOLD = "hold"
    CANCEL = "cancel"
    RENEW = "renew"
    UNDO_TYPE_CHANGE = "undo_type_change"
    # For a hold that has started, it removes the months after the current one.
    UNDO_HOLD = "undo_hold"
    UNDO_CANCELLATION = "undo_cancellation"


@dataclass(frozen=True)
class ChangeRequest:
    action: MembershipAction
    # For CHANGE_TYPE, and optionally RENEW.
    membership_type_id: UUID | None = None
    # For HOLD.
    starts_on: date | None = None
    month_count: int | None = None


@dataclass(frozen=True)
class ChangePlan:
    schedule: Schedule
    # The first day on which the membership differs.
    effective_on: date
    # It states no amount, because every adult is notified with it.
    summary: LazyText


def list_available_actions(membership: Membership) -> list[MembershipAction]:
    schedule = membership.schedule
    if membership.member_count == 0:
        return []
    if schedule.status is MembershipStatus.EXPIRED:
        has_price = any(item.effective_on <= membership.today for item in membership.prices.prices)
        return [MembershipAction.RENEW] if has_price else []
    if schedule.is_cancelled:
        return [MembershipAction.UNDO_CANCELLATION]
    can_hold = schedule.is_billed and schedule.hold is None and not schedule.is_suspended
    availability = {
        MembershipAction.CHANGE_TYPE: schedule.is_billed,
        MembershipAction.HOLD: can_hold and list_longest_holds(membership),
        MembershipAction.CANCEL: True,
        MembershipAction.UNDO_TYPE_CHANGE: schedule.next_type_id,
        MembershipAction.UNDO_HOLD: schedule.hold and schedule.hold.months[-1] > membership.today,
    }
    return [action for action, is_available in availability.items() if is_available]


def get_type_change_date(membership: Membership) -> date:
    """Return the start of the first period that has not been billed."""
    return membership.schedule.renews_on or membership.today


def plan_change(membership: Membership, request: ChangeRequest) -> ChangePlan:
    if request.action not in list_available_actions(membership):
        raise ConflictError(
            "membership_action_unavailable", _("That isn't available for this membership now.")
        )
    schedule = membership.schedule
    match request.action:
        case MembershipAction.CHANGE_TYPE:
            return _plan_type_change(membership, request.membership_type_id)
        case MembershipAction.HOLD:
            return _plan_hold(membership, request.starts_on, request.month_count)
        case MembershipAction.CANCEL:
            return _plan_cancellation(membership)
        case MembershipAction.RENEW:
            return _plan_renewal(membership, request.membership_type_id or schedule.type_id)
        case MembershipAction.UNDO_TYPE_CHANGE:
            return _plan_continuation(membership, replace(schedule, next_type_id=None))
        case MembershipAction.UNDO_HOLD:
            return _plan_hold_removal(membership)
        case MembershipAction.UNDO_CANCELLATION:
            next_period_on = schedule.next_period_on if schedule.is_billed else None
            schedule = replace(schedule, is_cancelled=False, next_period_on=next_period_on)
            return _plan_continuation(membership, schedule)


def _validate_type(membership: Membership, type_id: UUID | None) -> UUID:
    prices = membership.prices
    if type_id is None or prices.find_price(type_id, get_type_change_date(membership)) is None:
        raise InvalidInputError({"membershipTypeId": _("Choose one of the listed memberships.")})
    if not membership.fits_type(type_id):
        raise InvalidInputError({"membershipTypeId": describe_size_limit(prices.types[type_id])})
    return type_id


def _plan_type_change(membership: Membership, requested_type_id: UUID | None) -> ChangePlan:
    type_id = _validate_type(membership, requested_type_id)
    if type_id == membership.schedule.type_id:
        raise InvalidInputError({"membershipTypeId": _("You already have this membership.")})
    effective_on = get_type_change_date(membership)
    summary = _(
        "Your membership changes to {type} on {day}.",
        type=membership.prices.types[type_id].name,
        day=format_full_date(effective_on),
    )
    return ChangePlan(replace(membership.schedule, next_type_id=type_id), effective_on, summary)


def _plan_hold(
    membership: Membership, starts_on: date | None, month_count: int | None
) -> ChangePlan:
    limits = {hold.starts_on: hold.month_count for hold in list_longest_holds(membership)}
    if starts_on is None or starts_on not in limits:
        raise InvalidInputError({"startsOn": _("Choose one of the listed months.")})
    if month_count is None or not 1 <= month_count <= limits[starts_on]:
        message = _("Choose a number of months from 1 to {limit}.", limit=limits[starts_on])
        raise InvalidInputError({"monthCount": message})
    hold = Hold(starts_on, month_count)
    summary = _(
        "Your membership will be on hold from {first} through {last}.",
        first=format_full_date(starts_on),
        last=format_full_date(hold.ends_on),
    )
    return ChangePlan(replace(membership.schedule, hold=hold), starts_on, summary)


def _plan_hold_removal(membership: Membership) -> ChangePlan:
    schedule = membership.schedule
    if schedule.current_hold is None:
        return _plan_continuation(membership, replace(schedule, hold=None))
    held_months = tuple(month for month in schedule.held_months if month <= membership.today)
    removed_count = len(schedule.held_months) - len(held_months)
    hold = Hold(schedule.current_hold.starts_on, schedule.current_hold.month_count - removed_count)
    return ChangePlan(
        replace(schedule.shift_next_period(-removed_count), hold=hold, held_months=held_months),
        hold.resumes_on,
        _("Your membership resumes on {day}.", day=format_full_date(hold.resumes_on)),
    )


def _plan_cancellation(membership: Membership) -> ChangePlan:
    # A household without dues has no paid period, so its membership ends with the month.
    next_period_on = membership.schedule.next_period_on or add_months(membership.today, 1, day=1)
    schedule = replace(membership.schedule, is_cancelled=True, next_period_on=next_period_on)
    effective_on = schedule.renews_on or next_period_on
    summary = _("Your membership ends on {day}.", day=format_full_date(effective_on - ONE_DAY))
    return ChangePlan(schedule, effective_on, summary)


def _plan_renewal(membership: Membership, requested_type_id: UUID) -> ChangePlan:
    type_id = _validate_type(membership, requested_type_id)
    schedule = membership.schedule
    status = MembershipStatus.ON_HOLD if schedule.current_hold else MembershipStatus.ACTIVE
    schedule = replace(schedule, status=status, is_cancelled=False)
    if schedule.is_billed:
        # The branch set EXPIRED within a billed period, which is not billed again.
        schedule = replace(schedule, next_type_id=None if type_id == schedule.type_id else type_id)
    else:
        schedule = replace(schedule, type_id=type_id).start_billing(membership.today)
    type_name = membership.prices.types[schedule.type_id].name
    summary = _("Your {type} membership starts again today.", type=type_name)
    return ChangePlan(schedule, membership.today, summary)


def _plan_continuation(membership: Membership, schedule: Schedule) -> ChangePlan:
    type_name = membership.prices.types[schedule.type_id].name
    summary = _("Your {type} membership continues as before.", type=type_name)
    return ChangePlan(schedule, membership.today, summary)
