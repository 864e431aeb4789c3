"""The events of a user's feed, as plain values that another thread can read."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import blake2b

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.agenda import AgendaEntry, stream_agenda
from fieldhouse.registrations.lifecycle import get_effective_status
from fieldhouse.registrations.queries import filter_visible_participants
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
        _build_event(principal, entry)
        async for entry in stream_agenda(session, principal, ends_after=ends_after)
    ]


def _build_event(principal: Principal, entry: AgendaEntry) -> FeedEvent:
    occurrence, items = entry.occurrence, entry.what_to_bring
    location_parts = [occurrence.room, entry.branch.name, entry.branch.address]
    return FeedEvent(
        uid=f"{entry.registration_id}-{occurrence.id}",
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        summary=_build_summary(principal, entry),
        status="TENTATIVE" if get_effective_status(entry) in _TENTATIVE_LABELS else "CONFIRMED",
        location=", ".join(filter(None, location_parts)),
        description=str(_("What to bring: {items}", items=items)) if items else "",
    )


def _build_summary(principal: Principal, entry: AgendaEntry) -> str:
    participants = filter_visible_participants(principal, entry.participants)
    names = sorted(participant.person.first_name for participant in participants)
    summary = f"{entry.title} ({', '.join(names)})"
    # Several calendar apps do not display STATUS.
    label = _TENTATIVE_LABELS.get(get_effective_status(entry))
    return f"{label}: {summary}" if label else summary
