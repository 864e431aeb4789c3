"""Dates and amounts for member-facing text, in the language in which the text is rendered."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

from fieldhouse.i18n import Language, LazyText, get_language

_LOCALES = {Language.ENGLISH: "en_US", Language.SPANISH: "es_US"}
_DAY_PATTERNS = {Language.ENGLISH: "MMM d", Language.SPANISH: "d MMM"}
_DATE_TIME_PATTERNS = {
    Language.ENGLISH: "EEE, MMM d 'at' h:mm a",
    Language.SPANISH: "EEE d MMM, h:mm a",
}


def format_day(day: date) -> LazyText:
    """Format `day` as in "Jan 23"."""
    return LazyText(
        lambda: dates.format_date(day, _DAY_PATTERNS[get_language()], _LOCALES[get_language()])
    )


def format_date_time(instant: datetime, timezone: str) -> LazyText:
    """Format `instant` in `timezone` as in "Tue, Jan 12 at 10:30 AM"."""
    return LazyText(
        lambda: dates.format_datetime(
            instant,
            _DATE_TIME_PATTERNS[get_language()],
            tzinfo=ZoneInfo(timezone),
            locale=_LOCALES[get_language()],
        )
    )


def format_time(instant: datetime, timezone: str) -> LazyText:
    """Format `instant` in `timezone` as in "10:30 AM"."""
    return LazyText(
        lambda: dates.format_datetime(
            instant, "h:mm a", tzinfo=ZoneInfo(timezone), locale=_LOCALES[get_language()]
        )
    )


def format_currency(amount_cents: int, currency: str) -> LazyText:
    """Format `amount_cents` as in "$45.00"."""
    return LazyText(
        lambda: numbers.format_currency(
            Decimal(amount_cents) / 100, currency, locale=_LOCALES[get_language()]
        )
    )
