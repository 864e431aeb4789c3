"""Rendering of the cell formats that spell an identifier, such as `"M"0000000` or `000-0000`."""

import re

# Quoted text, a color or locale, an escaped or padding character, or any other single character.
_TOKEN = re.compile(r'"[^"]*"|\[[^\]]*\]|[\\_*].|General|.', re.DOTALL)
_PLACEHOLDERS = {"0", "#", "?", "@", "General"}
# A format with one of these shows a quantity, whose digits are used as they are.
_QUANTITY_TOKENS = {",", ".", "%", "E", "e"}
_CONDITION = re.compile(r"\[[<>=]")


def _split_section(number_format: str) -> list[str]:
    """Return the tokens of the first section, which applies to positive numbers."""
    tokens = _TOKEN.findall(number_format)
    return tokens[: tokens.index(";")] if ";" in tokens else tokens


def _get_literal(token: str) -> str:
    return "" if token[0] in "[_*" else token.strip('"').removeprefix("\\")


def format_integer(value: int, number_format: str) -> str:
    digits = str(value)
    tokens = _split_section(number_format)
    indexes = [index for index, token in enumerate(tokens) if token in _PLACEHOLDERS]
    is_quantity = value < 0 or not _QUANTITY_TOKENS.isdisjoint(tokens)
    if is_quantity or not indexes or _CONDITION.search(number_format):
        return digits
    parts = [_get_literal(token) for token in tokens]
    # Placeholders are filled from the right, and the leftmost takes all remaining digits.
    for index in reversed(indexes):
        split_index = 0 if index == indexes[0] else -1
        parts[index] = digits[split_index:] or ("0" if tokens[index] == "0" else "")
        digits = digits[:split_index]
    return "".join(parts)


def format_text(value: str, number_format: str) -> str:
    if "@" not in number_format or ";" in number_format:
        return value
    tokens = _split_section(number_format)
    return "".join(value if token == "@" else _get_literal(token) for token in tokens)
