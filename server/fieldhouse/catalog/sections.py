"""The numbered sections of a space, such as a pool's lanes."""

from collections.abc import Iterable

from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.views import AnyOccurrence

MAX_SECTION_COUNT = 24


def has_space_conflict(first: Occurrence, second: Occurrence) -> bool:
    """The rule of ex_occurrences_space_overlap, for occurrences that need not be stored."""
    return (
        first.space_id is not None
        and first.space_id == second.space_id
        and first.starts_at < second.ends_at
        and second.starts_at < first.ends_at
        and (first.first_section or 1) <= (second.last_section or MAX_SECTION_COUNT)
        and (second.first_section or 1) <= (first.last_section or MAX_SECTION_COUNT)
    )


def list_used_sections(occurrence: AnyOccurrence, section_count: int) -> range:
    last_section = occurrence.last_section or section_count
    return range(occurrence.first_section or 1, last_section + 1)


def list_free_sections(section_count: int, occurrences: Iterable[AnyOccurrence]) -> set[int]:
    """Return the numbers from 1 to `section_count` that none of `occurrences` uses."""
    used_sections = (list_used_sections(occurrence, section_count) for occurrence in occurrences)
    return set(range(1, section_count + 1)).difference(*used_sections)


def find_adjacent_sections(free_sections: set[int], section_count: int) -> range | None:
    """Return the lowest run of `section_count` consecutive numbers in `free_sections`."""
    runs = (range(first, first + section_count) for first in sorted(free_sections))
    return next((run for run in runs if free_sections.issuperset(run)), None)
