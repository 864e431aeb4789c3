"""A space's day as consecutive segments, each with its number of free sections."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from itertools import pairwise

from fieldhouse.availability.opening import Period
from fieldhouse.catalog.models import Occurrence, OfferingKind
from fieldhouse.catalog.publication import is_published
from fieldhouse.catalog.sections import list_free_sections
from fieldhouse.catalog.space_models import Space


@dataclass(frozen=True, kw_only=True)
class Segment:
    starts_at: datetime
    ends_at: datetime
    is_closed: bool
    free_section_count: int
    # The published classes, programs and events in the space. A rental has no entry.
    titles: list[str]


def build_timeline(
    space: Space, window: Period, open_periods: Sequence[Period], occurrences: Sequence[Occurrence]
) -> list[Segment]:
    """Return segments that cover `window`. Each of `occurrences` needs its offering loaded."""
    periods: list[Period | Occurrence] = [window, *open_periods, *occurrences]
    boundaries = {
        instant
        for period in periods
        for instant in (period.starts_at, period.ends_at)
        if window.starts_at <= instant <= window.ends_at
    }
    segments: list[Segment] = []
    for starts_at, ends_at in pairwise(sorted(boundaries)):
        is_open = any(item.starts_at <= starts_at < item.ends_at for item in open_periods)
        uses = [item for item in occurrences if item.starts_at <= starts_at < item.ends_at]
        segment = Segment(
            starts_at=starts_at,
            ends_at=ends_at,
            is_closed=not is_open,
            free_section_count=len(list_free_sections(space.section_count, uses)) if is_open else 0,
            titles=_list_public_titles(uses) if is_open else [],
        )
        if segments and replace(segments[-1], starts_at=starts_at, ends_at=ends_at) == segment:
            segments[-1] = replace(segments[-1], ends_at=ends_at)
        else:
            segments.append(segment)
    return segments


def _list_public_titles(occurrences: Sequence[Occurrence]) -> list[str]:
    offerings = (occurrence.offering for occurrence in occurrences)
    return sorted(
        {
            offering.title
            for offering in offerings
            if offering.kind is not OfferingKind.RENTAL and is_published(offering)
        }
    )
