"""The events of a user's feed, as plain values that another thread can read."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import blake2b

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.agenda import stream_agenda
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import list_visible_participants
from fieldhouse.registrations.states import RegistrationStatus

# A calendar deletes every event that leaves the feed, so recent occurrences stay in it.
HISTORY_DURATION = timedelta(days=60)
DIGEST_BYTE_COUNT = 8

_TENTATIVE_LABELS = {
    RegistrationStatus.WAITLISTED: _("Waitlisted"),
    RegistrationStatus.REQUESTED: _("Requested"),
}


@dataclass(frozen=True, kw_only=True)
class FeedEvent:
    uid: str
    starts_at: datetime
    ends_at: datetime
    summary: str
    status: str
    location: str
    description: str

    def calculate_digest(self) -> str:
        times = (self.starts_at.timestamp(), self.ends_at.timestamp())
        values = (*times, self.summary, self.status, self.location, self.description)
        return blake2b(repr(values).encode(), digest_size=DIGEST_BYTE_COUNT).hexdigest()


async def list_feed_events(session: AsyncSession, principal: Principal) -> list[FeedEvent]:
    ends_after = get_current_time() - HISTORY_DURATION
    return [
        _build_event(principal, row.Registration, row.Occurrence)
        async for row in stream_agenda(session, principal, ends_after=ends_after)
    ]


def _build_event(
    principal: Principal, registration: Registration, occurrence: Occurrence
) -> FeedEvent:
    offering = registration.offering
    location_parts = [occurrence.room, offering.branch.name, offering.branch.address]
    items = offering.what_to_bring
    return FeedEvent(
        uid=f"{registration.id}-{occurrence.id}",
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        summary=_build_summary(principal, registration),
        status="TENTATIVE" if registration.status in _TENTATIVE_LABELS else "CONFIRMED",
        location=", ".join(filter(None, location_parts)),
        description=str(_("What to bring: {items}", items=items)) if items else "",
    )


def _build_summary(principal: Principal, registration: Registration) -> str:
    participants = list_visible_participants(principal, registration)
    names = sorted(participant.person.first_name for participant in participants)
    summary = f"{registration.offering.title} ({', '.join(names)})"
    # Several calendar apps do not display STATUS.
    label = _TENTATIVE_LABELS.get(registration.status)
    return f"{label}: {summary}" if label else summary
