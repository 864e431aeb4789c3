"""The later pickup time of a participant who has bought an extra such as aftercare."""

from datetime import datetime
from uuid import UUID

from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import convert_local_time, get_local_date
from fieldhouse.pricing.program_prices import get_pickup_time
from fieldhouse.registrations.models import Participant


def find_aftercare_end(
    offering: Offering, occurrence: Occurrence, participant: Participant | None
) -> datetime | None:
    """Return the latest pickup time of the participant's extras, if it is after the end."""
    if participant is None or occurrence.cancelled_at is not None:
        return None
    timezone = offering.branch.timezone
    day = get_local_date(occurrence.ends_at, timezone)
    end_times = [
        convert_local_time(day, pickup_time, timezone)
        for extra in offering.extras
        if UUID(extra["id"]) in participant.extra_ids and (pickup_time := get_pickup_time(extra))
    ]
    return max((end_time for end_time in end_times if end_time > occurrence.ends_at), default=None)
