"""Recognition of names in text that someone typed, which holds no reference to a person."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from fieldhouse.core.text import fold_text

ANONYMOUS_NAME = "Deleted member"

_WORD = re.compile(r"[\w\u0300-\u036f]+")
_PHRASE_START = re.compile(r"(^|[^\w\s]|\b(for|and|the|para|y|de|familia)\s)\s*$", re.IGNORECASE)
_PHRASE_END = re.compile(r"\s*($|[^\w\s-])|\s+(-|(and|y|family|household)\b)", re.IGNORECASE)

Span = tuple[int, int]


@dataclass(frozen=True, kw_only=True)
class NameRedactor:
    # Replaced wherever they occur, in any spelling.
    full_names: Collection[str]
    # A single name can be an ordinary word, so it is replaced only where it is a whole phrase:
    # in "Booked for May" but not in "Tue, May 4".
    single_names: Collection[str]
    # Whether a single name is also replaced inside a phrase, as in "Summer locker".
    matches_inside_phrases: bool = False
    # A name inside one of `titles` is not redacted.
    titles: Collection[str] = ()

    def redact_text(self, text: str) -> str:
        spans = _find_spans(text, self.full_names) + [
            (start, end)
            for start, end in _find_spans(text, self.single_names)
            if _is_standalone_name(text, start, end)
            or (self.matches_inside_phrases and not self._is_ordinary_word(text, start, end))
        ]
        title_spans = _find_spans(text, self.titles)
        redacted_text, position = "", 0
        # Of two spans with one start, the longer one comes first.
        for start, end in sorted(spans, key=lambda span: (span[0], -span[1])):
            is_in_title = any(first <= start and end <= last for first, last in title_spans)
            if start >= position and not is_in_title:
                redacted_text += text[position:start] + ANONYMOUS_NAME
                position = end
        return redacted_text + text[position:]

    def _is_ordinary_word(self, text: str, start: int, end: int) -> bool:
        """Whether `titles` use the name as a word, and `text` uses it as they do.

        That is in lower case, or before a capitalized word: "the summer", "Summer Camp deposit".
        """
        name = text[start:end]
        is_title_word = any(_find_spans(title, [name]) for title in self.titles)
        return is_title_word and (name.islower() or text[end:].lstrip()[:1].isupper())


def build_name_key(name: str) -> str:
    return "".join(_WORD.findall(fold_text(name)))


def _is_standalone_name(text: str, start: int, end: int) -> bool:
    is_whole_phrase = _PHRASE_START.search(text[:start]) and _PHRASE_END.match(text, end)
    return bool(is_whole_phrase) and not text[start:end].islower()


def _find_spans(text: str, names: Collection[str]) -> list[Span]:
    words = [(fold_text(match[0]), match.span()) for match in _WORD.finditer(text)]
    return [span for name in names for span in _iterate_spans(words, build_name_key(name))]


def _iterate_spans(words: list[tuple[str, Span]], key: str) -> Iterator[Span]:
    """Yield the span of each run of `words` that spells `key`."""
    for first_index, (_first_word, (start, _end)) in enumerate(words):
        remainder = key
        for word, (_start, end) in words[first_index : first_index + len(key)]:
            if not remainder.startswith(word):
                break
            remainder = remainder.removeprefix(word)
            if not remainder:
                yield start, end
                break
