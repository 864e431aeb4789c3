"""Distribution of a locked offering's free spots among its waitlist entries."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons
from fieldhouse.notifications.notices import Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.registrations import notifications, waitlist_notifications
from fieldhouse.registrations.cancellation_policy import is_late_promotion
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Order, Registration, SkipReason
from fieldhouse.registrations.occupancy import NEEDS_SPOTS
from fieldhouse.registrations.participation import find_participation_violations
from fieldhouse.registrations.states import RegistrationState

WAITLIST_OFFER_DURATION = timedelta(hours=24)
# The entries read beyond the number of free spots, in case some are skipped.
SPARE_CANDIDATE_COUNT = 25
CANDIDATE_GROWTH_FACTOR = 4


def requires_checkout(offering: AnyOffering) -> bool:
    """Whether a spot needs forms or payment before it is confirmed."""
    return offering.kind is OfferingKind.PROGRAM or offering.price_cents > 0


def collect_person_ids(entries: Iterable[Registration]) -> set[UUID]:
    return {person_id for entry in entries for person_id in entry.person_ids}


async def list_candidates(
    session: AsyncSession, offering: Offering, *, free_spot_count: int
) -> list[Registration]:
    """Return the start of the waitlist: enough entries to take the free spots, or else all.

    It locks no person, so promote_waitlist checks the entries again.
    """
    limit = free_spot_count + SPARE_CANDIDATE_COUNT
    while True:
        entries = await list_offering_registrations(session, offering, NEEDS_SPOTS, limit=limit)
        if len(entries) < limit:
            return entries
        persons = await list_persons(session, collect_person_ids(entries))
        violations = await find_participation_violations(session, offering, persons)
        if _count_remaining_spots(entries, violations, free_spot_count) == 0:
            return entries
        limit *= CANDIDATE_GROWTH_FACTOR


async def promote_waitlist(
    session: AsyncSession,
    offering: Offering,
    entries: Sequence[Registration],
    *,
    persons: Mapping[UUID, Person],
    free_spot_count: int,
) -> int:
    """Promote `entries` in order and return the spots left. `persons` must be locked."""
    entry_persons = [persons[person_id] for person_id in collect_person_ids(entries)]
    violations = await find_participation_violations(session, offering, entry_persons)
    notices = []
    for entry in entries:
        if free_spot_count == 0:
            break
        added_spot_count = _count_added_spots(entry, violations, free_spot_count)
        if added_spot_count > 0:
            free_spot_count -= added_spot_count
            spot_count = (entry.offered_spot_count or 0) + added_spot_count
            notices.append(_promote_entry(entry, spot_count))
        elif entry.person_ids <= violations.keys() and entry.skip_reason is None:
            entry.skip_reason = SkipReason.INELIGIBLE
            notices += waitlist_notifications.build_skipped_notices(entry, violations)
    await send_notices(session, notices)
    return free_spot_count


def _count_remaining_spots(
    entries: Sequence[Registration], violations: Mapping[UUID, RuleViolation], free_spot_count: int
) -> int:
    for entry in entries:
        free_spot_count -= _count_added_spots(entry, violations, free_spot_count)
    return free_spot_count


def _count_added_spots(
    entry: Registration, violations: Mapping[UUID, RuleViolation], free_spot_count: int
) -> int:
    """Return how many of the free spots go to the entry's eligible participants."""
    eligible_spot_count = sum(
        item.quantity for item in entry.participants if item.person_id not in violations
    )
    spot_count = min(eligible_spot_count - (entry.offered_spot_count or 0), free_spot_count)
    if entry.skip_reason is SkipReason.PARTIAL_OFFER_DECLINED and spot_count < entry.spot_count:
        return 0
    return max(spot_count, 0)


def _promote_entry(entry: Registration, spot_count: int) -> Notice:
    if spot_count < entry.spot_count or requires_checkout(entry.offering):
        return _make_offer(entry, spot_count)
    set_state(entry, RegistrationState.CONFIRMED)
    entry.promoted_at = get_current_time()
    if is_late_promotion(entry):
        return waitlist_notifications.build_late_promotion_notice(entry)
    return notifications.build_promoted_notice(entry)


def _make_offer(entry: Registration, spot_count: int) -> Notice:
    """Offer `spot_count` spots. Enlarging a partial offer resets waitlist_offer_expires_at."""
    if entry.state is RegistrationState.WAITING:
        set_state(entry, RegistrationState.OFFERED)
        # An offer has its own hold and payment, whatever became of the entry's first order.
        entry.order = Order(household_id=entry.household_id)
    expires_at = min(
        get_current_time() + WAITLIST_OFFER_DURATION, entry.offering.registration_closes_at
    )
    entry.waitlist_offer_expires_at = expires_at
    if spot_count < entry.spot_count:
        entry.offered_spot_count = spot_count
        return waitlist_notifications.build_partial_offer_notice(entry, expires_at)
    entry.offered_spot_count = None
    return notifications.build_offer_notice(entry, expires_at)
