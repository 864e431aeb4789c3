"""Who may take part in an offering, and when it accepts registrations."""

from dataclasses import dataclass

from fieldhouse.branches.features import Feature
from fieldhouse.catalog.age_limits import (
    describe_age_limits,
    format_month_count,
    get_month_limits,
    has_month_limit,
)
from fieldhouse.catalog.listed_views import AnyListedOffering
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import is_published
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_date_time, format_day
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.ages import ADULT_AGE, calculate_age, calculate_age_in_months
from fieldhouse.households.models import Household, MembershipStatus, MembershipType, Person

# An age below this many years is stated in months where a limit is in months.
_MONTH_DISPLAY_AGE_LIMIT = 4

_FEATURE_BY_KIND = {
    OfferingKind.CLASS: Feature.CLASSES,
    OfferingKind.PROGRAM: Feature.PROGRAMS,
    OfferingKind.EVENT: Feature.EVENTS,
    OfferingKind.RENTAL: Feature.RENTALS,
}


@dataclass(frozen=True)
class RuleViolation:
    """Why an action is not allowed. A read shows `message`; a write raises it."""

    code: str
    message: LazyText


_UNPUBLISHED = RuleViolation("unpublished", _("This hasn't been published yet."))
_OFFERING_CANCELLED = RuleViolation("offering_cancelled", _("The branch has cancelled this."))
_ALREADY_STARTED = RuleViolation("already_started", _("This has already started."))
_ALREADY_ENDED = RuleViolation("already_ended", _("This has already ended."))


def raise_violation(violation: RuleViolation | None) -> None:
    """Raise ConflictError for `violation` unless it is None."""
    if violation is not None:
        raise ConflictError(violation.code, violation.message)


def find_registration_window_violation(offering: AnyOffering) -> RuleViolation | None:
    """`offering.branch` must be loaded, here and in the other checks of this module."""
    now = get_current_time()
    if offering.cancelled_at is not None:
        return _OFFERING_CANCELLED
    if not is_published(offering):
        return _UNPUBLISHED
    if offering.registration_closes_at <= now:
        return _ALREADY_ENDED if offering.kind is OfferingKind.EVENT else _ALREADY_STARTED
    if offering.registration_opens_at is not None and now < offering.registration_opens_at:
        opening_time = format_date_time(offering.registration_opens_at, offering.branch.timezone)
        return RuleViolation(
            "registration_not_open", _("Registration opens {time}.", time=opening_time)
        )
    return None


def is_awaiting_opening(offering: AnyOffering) -> bool:
    """Whether `offering` is a program that can be planned, because its registration opens later."""
    violation = find_registration_window_violation(offering)
    is_not_open = violation is not None and violation.code == "registration_not_open"
    return is_not_open and offering.kind is OfferingKind.PROGRAM


def find_front_desk_window_violation(offering: Offering) -> RuleViolation | None:
    """The front desk may also register before the opening time and after the start."""
    if offering.cancelled_at is not None:
        return _OFFERING_CANCELLED
    if not is_published(offering):
        return _UNPUBLISHED
    if offering.ends_at <= get_current_time():
        return _ALREADY_ENDED
    return None


def find_branch_feature_violation(offering: AnyListedOffering) -> RuleViolation | None:
    if _FEATURE_BY_KIND[offering.kind] not in offering.branch.features:
        return RuleViolation("feature_unavailable", _("This branch doesn't take these bookings."))
    return None


def is_included_in_type(offering: Offering, membership_type: MembershipType) -> bool:
    allowed_type_ids = offering.membership_type_ids
    is_type_allowed = not allowed_type_ids or membership_type.id in allowed_type_ids
    return is_type_allowed and _FEATURE_BY_KIND[offering.kind] in membership_type.features


def find_membership_violation(offering: Offering, household: Household) -> RuleViolation | None:
    """`household.membership_type` must be loaded."""
    membership_type = household.membership_type
    if household.membership_status is not MembershipStatus.ACTIVE:
        return RuleViolation(
            "membership_inactive", _("Your membership isn't active. Please contact your branch.")
        )
    if violation := find_branch_feature_violation(offering):
        return violation
    if not is_included_in_type(offering, membership_type):
        return RuleViolation(
            "membership_type_excluded",
            _("This isn't included in your {type} membership.", type=membership_type.name),
        )
    return None


def find_age_violation(offering: Offering, person: Person) -> RuleViolation | None:
    age = calculate_age(person.date_of_birth, offering.start_date)
    age_in_months = calculate_age_in_months(person.date_of_birth, offering.start_date)
    min_months, max_months = get_month_limits(offering)
    if min_months <= age_in_months <= max_months:
        return None
    message = describe_age_limits(offering)
    if has_month_limit(offering) and age < _MONTH_DISPLAY_AGE_LIMIT:
        message = _(
            "Will be {age} old on {day}. {limits}",
            age=format_month_count(age_in_months),
            day=format_day(offering.start_date),
            limits=message,
        )
    elif offering.kind is OfferingKind.PROGRAM and age < ADULT_AGE:
        # The age limit applies on the offering's start date, so the message states that date.
        message = _(
            "Will be {age} on {day}. {limits}",
            age=age,
            day=format_day(offering.start_date),
            limits=message,
        )
    return RuleViolation("age_ineligible", message)


def find_eligibility_violation(offering: Offering, person: Person) -> RuleViolation | None:
    """`person.household.membership_type` must be loaded."""
    if person.removed_at is not None:
        return RuleViolation("person_removed", _("This person is no longer in the household."))
    return find_membership_violation(offering, person.household) or find_age_violation(
        offering, person
    )
