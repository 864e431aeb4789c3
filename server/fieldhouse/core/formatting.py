"""Dates and amounts for member-facing text, in the language in which the text is rendered."""

from datetime import date, datetime, time
from decimal import Decimal
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import dates, numbers

from fieldhouse.core.clock import get_local_date
from fieldhouse.core.i18n import Language, LazyText, _, get_language

_NOON_HOUR = 12
_LOCALES = {Language.ENGLISH: "en_US", Language.SPANISH: "es_US"}
_DAY_PATTERNS = {Language.ENGLISH: "MMM d", Language.SPANISH: "d MMM"}
_FULL_DATE_PATTERNS = {Language.ENGLISH: "MMM d, y", Language.SPANISH: "d MMM y"}
_WEEKDAY_PATTERNS = {Language.ENGLISH: "EEE, MMM d", Language.SPANISH: "EEE d MMM"}

# A cancellation formats the same few dates for each of hundreds of recipients.
_format_cached_date = lru_cache(maxsize=1024)(dates.format_date)


def _format_date(day: date, patterns: dict[Language, str]) -> LazyText:
    return LazyText(
        lambda: _format_cached_date(day, patterns[get_language()], _LOCALES[get_language()])
    )


def format_day(day: date) -> LazyText:
    """Format `day` as in "Jan 23"."""
    return _format_date(day, _DAY_PATTERNS)


def format_full_date(day: date) -> LazyText:
    """Format `day` as in "Jan 23, 2027"."""
    return _format_date(day, _FULL_DATE_PATTERNS)


def format_date_time(instant: datetime, timezone: str) -> LazyText:
    """Format `instant` in `timezone` as in "Tue, Jan 12 at 10:30 AM"."""
    day = _format_date(get_local_date(instant, timezone), _WEEKDAY_PATTERNS)
    return _("{day} at {time}", day=day, time=format_time(instant, timezone))


def format_time(instant: datetime, timezone: str) -> str:
    """Format `instant` in `timezone` as in "10:30 AM", as the app does in every language."""
    return format_wall_clock_time(instant.astimezone(ZoneInfo(timezone)))


def format_wall_clock_time(local_time: time | datetime) -> str:
    # Babel takes ten times as long, and a roster export formats tens of thousands of times.
    period = "AM" if local_time.hour < _NOON_HOUR else "PM"
    return f"{local_time.hour % _NOON_HOUR or _NOON_HOUR}:{local_time.minute:02} {period}"


def format_currency(amount_cents: int, currency: str) -> LazyText:
    """Format `amount_cents` as in "$45.00"."""
    return LazyText(lambda: _render_currency(amount_cents, currency, get_language()))


@lru_cache(maxsize=1024)
def _render_currency(amount_cents: int, currency: str, language: Language) -> str:
    return numbers.format_currency(Decimal(amount_cents) / 100, currency, locale=_LOCALES[language])
