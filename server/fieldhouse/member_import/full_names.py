"""Splitting of a full name into a first name and a last name."""

from fieldhouse.member_import.columns import normalize_label
from fieldhouse.member_import.problems import InvalidCellError, quote_value

_SUFFIX_LABELS = {"jr", "sr", "ii", "iii", "iv"}
# The words that start a last name of several words.
_PARTICLE_LABELS = {"da", "de", "del", "della", "di", "dos", "du", "la", "st", "van", "von"}


def split_full_name(name: str) -> tuple[str, str]:
    """Split "Last, First" at its comma, and "First Last" before its last word or its particle.

    A suffix such as "Jr." joins the last name. A single word is a first name.
    """
    words = name.split()
    has_suffix = len(words) > 2 and normalize_label(words[-1]) in _SUFFIX_LABELS
    suffix = words.pop() if has_suffix else ""
    match [part.strip() for part in " ".join(words).split(",") if part.strip()]:
        case [last_name, first_name]:
            pass
        case [text]:
            first_name, last_name = _split_words(text.split())
        case _:
            raise InvalidCellError(
                f"{quote_value(name)} can't be split. Write it as “First Last” or “Last, First”."
            )
    return first_name, f"{last_name} {suffix}".strip()


def _split_words(words: list[str]) -> tuple[str, str]:
    last_index = max(len(words) - 1, 1)
    particle_indexes = (
        index for index in range(1, last_index) if normalize_label(words[index]) in _PARTICLE_LABELS
    )
    index = next(particle_indexes, last_index)
    return " ".join(words[:index]), " ".join(words[index:])
