"""A report's values, as text for the page and as cells for an export."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel.numbers import format_compact_currency

from fieldhouse.admin.core.exports import convert_cents
from fieldhouse.admin.core.rendering import LOCALE, format_date
from fieldhouse.core.formatting import format_currency

MIN_ABBREVIATED_CENTS = 1_000_000


@dataclass(frozen=True)
class Money:
    cents: int


@dataclass(frozen=True)
class Percentage:
    percent: Decimal


Value = str | date | int | Decimal | Money | Percentage | None


def calculate_percentage(part: int, whole: int) -> Percentage | None:
    return Percentage(Decimal(100 * part) / whole) if whole > 0 else None


def format_value(value: Value, currency: str) -> str:
    match value:
        case None:
            return "—"
        case Money(cents):
            return str(format_currency(cents, currency))
        case Percentage(percent):
            return f"{round(percent)}%"
        case date():
            return format_date(value)
        case str():
            return value
        case _:
            return f"{value:,}"


def format_headline(value: Value, currency: str) -> str:
    if isinstance(value, Money) and abs(value.cents) >= MIN_ABBREVIATED_CENTS:
        return abbreviate_money(value.cents, currency)
    return format_value(value, currency)


def abbreviate_money(cents: int, currency: str) -> str:
    """Format `cents` to three significant digits, as in "$1.84M"."""
    amount = Decimal(f"{convert_cents(cents):.3g}")
    return format_compact_currency(amount, currency, locale=LOCALE, fraction_digits=2)


def convert_to_cell(value: Value) -> object:
    match value:
        case Money(cents):
            return convert_cents(cents)
        case Percentage(percent):
            return round(percent, 2)
        case _:
            return value
