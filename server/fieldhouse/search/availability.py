from enum import StrEnum

from fieldhouse.catalog.eligibility import (
    find_branch_feature_violation,
    find_registration_window_violation,
)
from fieldhouse.catalog.listed_views import AnyListedOffering


class Availability(StrEnum):
    """What registering would do. Each value but `open` is the code of the matching 409."""

    OPEN = "open"
    FULL = "full"
    NOT_OPEN = "registration_not_open"
    STARTED = "already_started"
    ENDED = "already_ended"
    CANCELLED = "offering_cancelled"
    UNAVAILABLE = "feature_unavailable"


def calculate_spots_left(offering: AnyListedOffering, taken_spot_count: int) -> int:
    return max(offering.capacity - taken_spot_count, 0)


def get_availability(offering: AnyListedOffering, taken_spot_count: int) -> Availability:
    if violation := find_registration_window_violation(offering):
        return Availability(violation.code)
    if find_branch_feature_violation(offering):
        return Availability.UNAVAILABLE
    return Availability.OPEN if taken_spot_count < offering.capacity else Availability.FULL
