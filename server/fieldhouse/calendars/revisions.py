"""When each event of a feed last changed, found by comparing it with the previous request's.

An event combines an occurrence, its offering, space and branch, a registration and its people, so
no single row's version covers it.
"""

from collections.abc import Mapping
from datetime import UTC, datetime

from fieldhouse.auth.models import CalendarSubscription, EventRevision
from fieldhouse.core.clock import get_current_time

# SEQUENCE counts seconds from here to an event's last change. It therefore also increases for an
# event that leaves the feed and returns, and it fits RFC 5545's 32 bits until 2094.
SEQUENCE_EPOCH = datetime(2026, 1, 1, tzinfo=UTC)


def update_revisions(
    subscription: CalendarSubscription, digests_by_uid: Mapping[str, str]
) -> dict[str, EventRevision]:
    """Store and return the revision of each event in the feed. Lock `subscription` first."""
    current_sequence = max(0, int((get_current_time() - SEQUENCE_EPOCH).total_seconds()))
    revisions = {}
    for uid, digest in digests_by_uid.items():
        previous = subscription.event_revisions.get(uid)
        if previous is None:
            sequence = current_sequence
        elif previous["digest"] == digest:
            sequence = previous["sequence"]
        else:
            sequence = max(current_sequence, previous["sequence"] + 1)
        revisions[uid] = EventRevision(digest=digest, sequence=sequence)
    subscription.event_revisions = revisions
    return revisions
