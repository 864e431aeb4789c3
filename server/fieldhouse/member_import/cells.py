"""Parsers for single cells. Each raises InvalidCellError."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email
from openpyxl.cell.cell import ERROR_CODES

from fieldhouse.auth.users import normalize_email
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.schemas import MAX_NAME_LENGTH
from fieldhouse.households.models import Relationship
from fieldhouse.households.numbers import NUMBER_FORMAT_MESSAGE, is_valid_number
from fieldhouse.member_import.columns import normalize_label
from fieldhouse.member_import.full_names import split_full_name
from fieldhouse.member_import.problems import InvalidCellError, quote_value
from fieldhouse.member_import.tables import UNCALCULATED_FORMULA, Cell

# Undoes a word processor's punctuation and removes invisible padding.
_CHARACTER_REPLACEMENTS = str.maketrans("\u2018\u2019\u2011\u2013\u2014", "''---", "\0\u200b\ufeff")
_UNREADABLE_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\ufffd]")
_EMPTY_VALUE_LABELS = {"", "na", "none", "null"}
_RELATIONSHIPS_BY_LABEL = {
    **dict.fromkeys(["self", "head", "headofhousehold", "primary"], Relationship.SELF),
    **dict.fromkeys(["spouse", "partner", "husband", "wife"], Relationship.SPOUSE),
    **dict.fromkeys(["child", "son", "daughter"], Relationship.CHILD),
    "other": Relationship.OTHER,
}


def parse_text(cell: Cell) -> str:
    text = unicodedata.normalize("NFC", str(cell)).translate(_CHARACTER_REPLACEMENTS)
    text = " ".join(text.split())
    if match := _UNREADABLE_CHARACTER.search(text):
        raise InvalidCellError(
            f"The cell has an unreadable character (U+{ord(match[0]):04X}). Type it again."
        )
    if text == UNCALCULATED_FORMULA:
        raise InvalidCellError(
            "The cell's formula has no stored result. "
            "Open the file in your spreadsheet program and save it again."
        )
    if text in ERROR_CODES:
        raise InvalidCellError(f"The cell holds the formula error {text}.")
    return text


def parse_required_text(cell: Cell) -> str:
    if text := parse_text(cell):
        return text
    raise InvalidCellError("This is required.")


def parse_optional_text(cell: Cell) -> str | None:
    """Return None for an empty cell and for a placeholder such as N/A or a dash."""
    text = parse_text(cell)
    return None if normalize_label(text) in _EMPTY_VALUE_LABELS else text


def parse_name(cell: Cell) -> str:
    """Return "" for an empty cell and for a placeholder. Na, None and Null are real names."""
    name = parse_text(cell)
    if not normalize_label(name) or name.upper() == "N/A":
        return ""
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidCellError(f"Use {MAX_NAME_LENGTH} characters or fewer.")
    return name


def parse_full_name(cell: Cell) -> tuple[str, str]:
    if name := parse_name(cell):
        return split_full_name(name)
    raise InvalidCellError("This is required.")


def parse_number(cell: Cell) -> str:
    """Parse a member or household number, which stays text to keep its leading zeros."""
    text = parse_optional_text(cell)
    if text is None:
        return ""
    # Exports write '0040117 or ="0040117" to stop a spreadsheet program from dropping the zeros.
    number = text.removeprefix("'").removeprefix('="').removesuffix('"')
    if re.fullmatch(r"[\d.,]+e\+\d+", number, re.IGNORECASE):
        raise InvalidCellError(
            f"A spreadsheet program rounded this number to {quote_value(number)}. "
            "Export the file again with this column formatted as text."
        )
    if not is_valid_number(number):
        raise InvalidCellError(f"{quote_value(number)} isn't valid. {NUMBER_FORMAT_MESSAGE}")
    return number


def find_relationship(label: str) -> Relationship | None:
    return _RELATIONSHIPS_BY_LABEL.get(normalize_label(label))


def parse_relationship(cell: Cell) -> Relationship | None:
    label = parse_optional_text(cell)
    if label is None:
        return None
    if relationship := find_relationship(label):
        return relationship
    raise InvalidCellError(f"{quote_value(label)} isn't one of: {', '.join(Relationship)}.")


def parse_email(cell: Cell) -> str | None:
    text = parse_optional_text(cell)
    if text is None:
        return None
    try:
        address = validate_email(text, check_deliverability=False, allow_display_name=True)
        return normalize_email(address.normalized)
    except (EmailNotValidError, InvalidInputError):
        raise InvalidCellError(
            f"{quote_value(text)} isn't one email address, like name@example.com."
        ) from None
