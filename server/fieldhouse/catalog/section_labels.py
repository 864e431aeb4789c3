from enum import StrEnum

from fieldhouse.core.i18n import _


class SectionUnit(StrEnum):
    """The display name of a space's sections."""

    LANE = "lane"
    COURT = "court"
    HALF = "half"
    SECTION = "section"


_SINGULAR_LABELS = {
    SectionUnit.LANE: _("Lane"),
    SectionUnit.COURT: _("Court"),
    SectionUnit.HALF: _("Half"),
    SectionUnit.SECTION: _("Section"),
}
_PLURAL_LABELS = {
    SectionUnit.LANE: _("Lanes"),
    SectionUnit.COURT: _("Courts"),
    SectionUnit.HALF: _("Halves"),
    SectionUnit.SECTION: _("Sections"),
}


def format_sections(unit: SectionUnit, first_section: int, last_section: int) -> str:
    """Format an inclusive range as in "Lane 3" or "Lanes 1–2"."""
    if first_section == last_section:
        return f"{_SINGULAR_LABELS[unit]} {first_section}"
    return f"{_PLURAL_LABELS[unit]} {first_section}–{last_section}"


def format_section_count(section_count: int, unit: SectionUnit) -> str:
    """Format a count as in "6 lanes"."""
    labels = _SINGULAR_LABELS if section_count == 1 else _PLURAL_LABELS
    return f"{section_count} {labels[unit]}".lower()


def format_room(
    space_name: str, unit: SectionUnit, first_section: int | None, last_section: int | None
) -> str:
    """Format a space as in "Lap Pool", or a part of it as in "Lap Pool (Lanes 1–2)"."""
    if first_section is None or last_section is None:
        return space_name
    return f"{space_name} ({format_sections(unit, first_section, last_section)})"
