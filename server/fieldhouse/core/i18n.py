"""Translation of the text that members read.

Each domain keeps its catalog in `locale/<language>.po`. Text is lazy because its language is
known only when it is rendered: an error uses the request's, a notification its recipient's.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from babel.messages.pofile import read_po


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


_current_language = ContextVar("current_language", default=Language.ENGLISH)


def get_language() -> Language:
    return _current_language.get()


@contextmanager
def use_language(language: Language) -> Iterator[None]:
    token = _current_language.set(language)
    try:
        yield
    finally:
        _current_language.reset(token)


def negotiate_language(accept_language: str) -> Language:
    """Return the first supported language of an Accept-Language header, or English."""
    codes = (entry.strip()[:2].lower() for entry in accept_language.split(","))
    return next((Language(code) for code in codes if code in list(Language)), Language.ENGLISH)


@cache
def load_translations(language: Language) -> dict[str, str]:
    translations: dict[str, str] = {}
    for path in sorted(Path(__file__).parents[1].glob(f"**/locale/{language}.po")):
        with path.open("rb") as file:
            messages = [message for message in read_po(file) if message.id and message.string]
        translations.update({str(message.id): str(message.string) for message in messages})
    return translations


@dataclass(frozen=True)
class LazyText:
    """Text that `str()` renders in the current language."""

    render: Callable[[], str]

    def __str__(self) -> str:
        return self.render()


def _(message: str, /, **values: object) -> LazyText:
    """Mark `message` for translation; `values` fill its `{placeholders}` and may be lazy too."""
    return LazyText(
        lambda: load_translations(get_language()).get(message, message).format(**values)
    )


def join_translations(text: LazyText, languages: Sequence[Language], separator: str) -> LazyText:
    """Return `text` in each of `languages`, whatever the current language is."""

    def render_translation(language: Language) -> str:
        with use_language(language):
            return str(text)

    return LazyText(lambda: separator.join(map(render_translation, languages)))
